import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlaybackState } from '../../../context/PlaybackContext';
import { getCountdown, isResting } from '../../../domain/player/playbackState';
import { useFormats } from '../../../i18n/I18nProvider';
import { Text } from '../../common/Text';

/** Already large enough to read from two metres, so it does not follow the system's text size. */
export function Countdown() {
  const { t } = useTranslation();
  const formats = useFormats();
  const time = usePlaybackState((state) => formats.clock(getCountdown(state).seconds));
  const color = usePlaybackState((state) => (isResting(state) ? 'success' : 'text'));
  return (
    <View accessible role="timer" aria-label={t('player.timeLeft', { time })}>
      <Text preset="figure" color={color} allowFontScaling={false} style={styles.time}>
        {time}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ time: { fontSize: 38, lineHeight: 48 } });
