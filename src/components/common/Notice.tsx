import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radius, space, toneTints, type Tone } from '../../theme/tokens';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Column } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useIsLargeText } from './windowLayout';

const ICONS: Record<Tone, IconName> = {
  accent: 'information-circle',
  muted: 'information-circle',
  premium: 'sparkles',
  success: 'checkmark-circle',
  danger: 'alert-circle',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
  onDismiss?: () => void;
}

/** A message that stays in the page for as long as it is true. */
export function Notice({ message, title, tone = 'accent', icon = ICONS[tone], action, onDismiss }: NoticeProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join('. ') : undefined);
  return (
    <View style={[styles.notice, { backgroundColor: colors[toneTints[tone]] }]}>
      {!isLargeText && <Icon name={icon} color={tone} />}
      <Column gap="sm" fill>
        <Column gap="xxs" accessible role={isAlert ? 'alert' : 'status'} aria-live={isAlert ? undefined : 'polite'}>
          {title ? <Text preset="strong">{title}</Text> : null}
          <Text preset="caption">{message}</Text>
        </Column>
        {action && (
          <Button {...action} variant="secondary" compact style={[styles.action, { backgroundColor: colors.card }]} />
        )}
      </Column>
      {onDismiss && (
        <IconButton icon="close" label={t('common.actions.dismiss')} onPress={onDismiss} style={styles.dismiss} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
  },
  action: { alignSelf: 'flex-start', maxWidth: '100%' },
  dismiss: { margin: -space.md },
});
