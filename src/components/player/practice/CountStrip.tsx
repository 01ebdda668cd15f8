import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePlaybackState } from '../../../context/PlaybackContext';
import { makeStyles } from '../../../context/ThemeContext';
import type { Exercise } from '../../../domain/catalogue/exercise';
import { COUNTS_PER_PHRASE, getCount, hasCounts } from '../../../domain/player/counts';
import { Text } from '../../common/Text';
import { useAnnouncement } from '../../common/useAnnouncement';

const COUNTS = Array.from({ length: COUNTS_PER_PHRASE }, (_, index) => index + 1);
const DISC_DIAMETER = 32;

/** The eight counts, with the current one marked. A screen reader hears it only while stepping. */
export function CountStrip({ exercise }: { exercise: Exercise }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const currentCount = usePlaybackState((state) => getCount(exercise, state.positionSec));
  const isPaused = usePlaybackState((state) => state.isPaused);
  const label = currentCount === null ? undefined : t('practice.count', { number: currentCount });
  useAnnouncement(isPaused ? label : undefined);
  if (!hasCounts(exercise)) return null;
  return (
    <View accessible role="img" aria-label={label} aria-hidden={!label} style={styles.strip}>
      {COUNTS.map((count) => (
        <View key={count} style={[styles.disc, count === currentCount && styles.current]}>
          <Text preset="strong" color={count === currentCount ? 'onAccent' : 'muted'} allowFontScaling={false}>
            {count}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  strip: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: space.xl },
  disc: {
    width: DISC_DIAMETER,
    height: DISC_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  current: { backgroundColor: colors.accent },
}));
