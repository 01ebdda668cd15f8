import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePlayback, useRun } from '../../context/PlaybackContext';
import { makeStyles } from '../../context/ThemeContext';
import { isDone } from '../../domain/classes/attempt';
import type { ClassRun } from '../../domain/player/classRun';

/** As many as fit between the header's buttons on the narrowest phone. */
const MOST_IN_A_ROW = 24;
const MOST_ROWS = 4;
const MOST_LARGE_DOTS = 12;
const DIAMETERS = { large: 8, small: 4 };
const CURRENT_LENGTH = 2.5;
const GAP_SHARE = 0.75;

function markOf({ steps, stepIndex }: ClassRun, index: number) {
  if (index === stepIndex) return 'current';
  const step = steps[index];
  return step && isDone(step) ? 'done' : 'open';
}

/** One dot an exercise. A long class has smaller dots, in rows of equal length. */
export function ProgressDots() {
  const { t } = useTranslation();
  const styles = useStyles();
  const indexes = [...usePlayback().exercises.keys()];
  const total = indexes.length;
  const number = useRun((run) => run.stepIndex + 1);

  const diameter = total > MOST_LARGE_DOTS ? DIAMETERS.small : DIAMETERS.large;
  const gap = diameter * GAP_SHARE;
  const rowCount = Math.min(MOST_ROWS, Math.ceil(total / MOST_IN_A_ROW));
  const perRow = Math.ceil(total / rowCount);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('player.progress')}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={number}
      aria-valuetext={t('player.place', { number, total })}
      style={[styles.rows, { gap }]}
    >
      {indexes.slice(0, rowCount).map((row) => (
        <View key={row} style={[styles.row, perRow <= MOST_IN_A_ROW && { gap }]}>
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
  const mark = useRun((run) => markOf(run, index));
  const width = mark === 'current' ? diameter * CURRENT_LENGTH : diameter;
  return <View style={[styles.dot, mark === 'open' && styles.open, { width, height: diameter }]} />;
}

const useStyles = makeStyles(({ colors, radius }) => ({
  rows: { alignSelf: 'center', maxWidth: '100%' },
  row: { flexDirection: 'row' },
  dot: { flexShrink: 1, borderRadius: radius.pill, backgroundColor: colors.accent },
  open: { backgroundColor: colors.outline, opacity: 0.45 },
}));
