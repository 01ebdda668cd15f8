import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePlaybackController, usePlaybackState } from '../../../context/PlaybackContext';
import { makeStyles } from '../../../context/ThemeContext';
import { isDone } from '../../../domain/classes/attempt';
import type { PlaybackState } from '../../../domain/player/playbackState';

/** As many as fit the narrowest phone. */
const MAX_DOTS_PER_ROW = 40;
const MAX_ROW_COUNT = 3;
const MAX_LARGE_DOT_COUNT = 12;
const DIAMETERS = { large: 8, small: 4 };
const CURRENT_WIDTH_RATIO = 2.5;
const GAP_RATIO = 0.75;

function getStepStatus({ steps, stepIndex }: PlaybackState, index: number) {
  if (index === stepIndex) return 'current';
  const step = steps[index];
  return step && isDone(step) ? 'done' : 'pending';
}

/** One dot per exercise. A long class has smaller dots, in rows of equal length. */
export function ProgressDots() {
  const { t } = useTranslation();
  const styles = useStyles();
  const indexes = [...usePlaybackController().playlist.exercises.keys()];
  const total = indexes.length;
  const number = usePlaybackState((state) => state.stepIndex + 1);

  if (total === 1) return null;

  const diameter = total > MAX_LARGE_DOT_COUNT ? DIAMETERS.small : DIAMETERS.large;
  const gap = diameter * GAP_RATIO;
  const rowCount = Math.min(MAX_ROW_COUNT, Math.ceil(total / MAX_DOTS_PER_ROW));
  const perRow = Math.ceil(total / rowCount);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('player.progress')}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={number}
      aria-valuetext={t('player.position', { number, total })}
      style={[styles.rows, { gap }]}
    >
      {indexes.slice(0, rowCount).map((row) => (
        <View key={row} style={[styles.row, perRow <= MAX_DOTS_PER_ROW && { gap }]}>
          {indexes.slice(row * perRow, (row + 1) * perRow).map((index) => (
            <Dot key={index} index={index} diameter={diameter} />
          ))}
        </View>
      ))}
    </View>
  );
}

function Dot({ index, diameter }: { index: number; diameter: number }) {
  const styles = useStyles();
  const status = usePlaybackState((state) => getStepStatus(state, index));
  const width = status === 'current' ? diameter * CURRENT_WIDTH_RATIO : diameter;
  return <View style={[styles.dot, status === 'pending' && styles.pending, { width, height: diameter }]} />;
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  rows: { alignSelf: 'center', maxWidth: '100%', marginTop: space.xs },
  row: { flexDirection: 'row' },
  dot: { flexShrink: 1, borderRadius: radius.pill, backgroundColor: colors.accent },
  pending: { backgroundColor: colors.outline, opacity: 0.45 },
}));
