import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useRun } from '../../context/PlaybackContext';
import { useTheme } from '../../context/ThemeContext';
import { countdownOf } from '../../domain/player/classRun';
import { useFormats } from '../../i18n/I18nProvider';
import { Dial } from './Dial';

const STROKE_SHARE = 0.065;
const INSET_SHARE = 0.04;
const FIGURE_SHARE = 0.31;

export function Countdown({ diameter }: { diameter: number }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const time = useRun((run) => formats.clock(countdownOf(run).seconds));
  return (
    <Dial
      accessible
      role="timer"
      aria-label={t('player.timeLeft', { time })}
      diameter={diameter}
      figure={time}
      figureShare={FIGURE_SHARE}
    >
      <Ring diameter={diameter} />
    </Dial>
  );
}

/** Redraws each time it has a whole point to lose, which looks smooth and needs no animation running. */
function Ring({ diameter }: { diameter: number }) {
  const { colors } = useTheme();
  const centre = diameter / 2;
  const strokeWidth = diameter * STROKE_SHARE;
  const r = centre - diameter * INSET_SHARE - strokeWidth / 2;
  const length = 2 * Math.PI * r;
  const spent = useRun((run) => Math.floor(length * (1 - countdownOf(run).share)));
  const resting = useRun((run) => run.restLeftSec > 0);
  const circle = { cx: centre, cy: centre, r, strokeWidth, fill: 'none' };
  return (
    <Svg aria-hidden width={diameter} height={diameter} style={styles.fromTop}>
      <Circle {...circle} stroke={colors.tint} />
      <Circle
        {...circle}
        stroke={resting ? colors.success : colors.accent}
        strokeLinecap="round"
        strokeDasharray={[length, length]}
        strokeDashoffset={spent}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({ fromTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] } });
