import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, useWindowDimensions } from 'react-native';
import { usePlaybackController, usePlaybackState } from '../../../context/PlaybackContext';
import { makeStyles, useTheme } from '../../../context/ThemeContext';
import { isMediaUnavailable } from '../../../domain/player/playbackState';
import { useAppSelector } from '../../../state/hooks';
import { selectOnline } from '../../../state/selectors/deviceStatus';
import { Button } from '../../common/Button';
import { IconChip } from '../../common/IconChip';
import { Column } from '../../common/Stack';
import { MaxTextScaleContext, Text } from '../../common/Text';
import { Announced } from '../Announced';
import type { Rect } from './stageLayout';

/** Keeps both buttons in view on the smallest stage. */
const MAX_TEXT_SCALE = 1.4;
const ICON_MIN_HEIGHT = 380;
const ICONS = { failed: 'videocam-off-outline', offline: 'cloud-offline-outline' } as const;

/** Covers `rect` when the video has failed, or has been loading for too long. */
export function StreamFailure({ rect, canSkip }: { rect: Rect; canSkip: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const controller = usePlaybackController();
  const isVisible = usePlaybackState(isMediaUnavailable);
  const isLoading = usePlaybackState((state) => state.mediaStatus === 'loading');
  const failureCause = useAppSelector(selectOnline) ? 'failed' : 'offline';
  if (!isVisible) return null;

  const cause = isLoading ? 'slow' : failureCause;
  const title = t(`player.failure.${cause}.title`);
  const causeMessage = t(`player.failure.${cause}.message`);
  const message = canSkip ? `${causeMessage} ${t('player.failure.skipHint')}` : causeMessage;
  const hasIcon = rect.height >= ICON_MIN_HEIGHT * fontScale;
  return (
    <ScrollView style={[styles.panel, rect]} contentContainerStyle={styles.content}>
      {cause === 'slow' ? (
        <ActivityIndicator size={hasIcon ? 'large' : 'small'} color={colors.accent} aria-hidden />
      ) : (
        hasIcon && <IconChip icon={ICONS[cause]} size="xl" />
      )}
      <MaxTextScaleContext value={MAX_TEXT_SCALE}>
        <Announced role="alert" message={`${title}. ${message}`} style={styles.block}>
          <Text preset="heading" centered>
            {title}
          </Text>
          <Text preset={hasIcon ? 'body' : 'caption'} color="muted" centered>
            {message}
          </Text>
        </Announced>
        <Column style={styles.block}>
          <Button label={t('player.failure.retry')} variant="secondary" onPress={() => controller.retry()} />
          {canSkip && (
            <Button
              label={t('player.failure.skip')}
              variant="text"
              onPress={() => controller.dispatch({ type: 'skip' })}
            />
          )}
        </Column>
      </MaxTextScaleContext>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  panel: { position: 'absolute', borderRadius: radius.card, backgroundColor: colors.card },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.lg, padding: space.lg },
  block: { width: '100%', maxWidth: 320, gap: space.xs },
}));
