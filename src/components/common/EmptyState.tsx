import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space, type Tone } from '../../theme/tokens';
import { Button, type Action } from './Button';
import type { IconName } from './Icon';
import { IconChip } from './IconChip';
import { Column } from './Stack';
import { Text } from './Text';
import { useIsLargeText, useIsShortWindow } from './windowLayout';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action & { busy?: boolean };
}

/** Fills the place of content that is not there, and says what to do next. */
export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps) {
  const isShortWindow = useIsShortWindow();
  const isLargeText = useIsLargeText();
  const isCompact = isShortWindow || isLargeText;
  return (
    <Column gap="lg" style={[styles.state, !isCompact && styles.padded]}>
      {!isCompact && <IconChip icon={icon} tone={tone} size="xl" />}
      <Column gap="sm" style={styles.words}>
        <Text preset="heading" role="heading" centered>
          {title}
        </Text>
        {message ? (
          <Text color="muted" centered>
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button {...action} variant="secondary" />}
    </Column>
  );
}

interface FailureProps {
  message?: string;
  onRetry?: () => void;
}

function FailureState({ kind, icon, message, onRetry }: FailureProps & { kind: 'offline' | 'error'; icon: IconName }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={icon}
      title={t(`common.${kind}.title`)}
      message={message ?? t(`common.${kind}.message`)}
      action={onRetry && { label: t('common.actions.retry'), onPress: onRetry }}
    />
  );
}

export function OfflineState(props: FailureProps) {
  return <FailureState kind="offline" icon="cloud-offline-outline" {...props} />;
}

export function ErrorState(props: FailureProps) {
  return <FailureState kind="error" icon="alert-circle-outline" {...props} />;
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  padded: { paddingVertical: space.xxl, paddingHorizontal: space.sm },
  words: { width: '100%', maxWidth: 340 },
});
