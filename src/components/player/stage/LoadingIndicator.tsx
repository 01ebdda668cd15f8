import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { usePlaybackState } from '../../../context/PlaybackContext';
import { makeStyles, useTheme } from '../../../context/ThemeContext';
import { isStalled } from '../../../domain/player/playbackState';
import { Text } from '../../common/Text';
import { Announced } from '../Announced';

/** Most loads finish sooner, and a spinner would only flash. */
const SPINNER_DELAY_SEC = 0.4;
const MAX_TEXT_SCALE = 1.3;

export function LoadingIndicator() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const isVisible = usePlaybackState(
    (state) => state.mediaStatus === 'loading' && state.loadingSec >= SPINNER_DELAY_SEC,
  );
  const showsMessage = usePlaybackState(isStalled);
  if (!isVisible) return null;
  return (
    <View style={styles.card}>
      <ActivityIndicator size="large" color={colors.accent} aria-label={t('common.loading')} />
      {showsMessage && (
        <Announced role="alert" message={t('player.loading')}>
          <Text preset="strong" centered maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            {t('player.loading')}
          </Text>
        </Announced>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  card: {
    maxWidth: '100%',
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
}));
