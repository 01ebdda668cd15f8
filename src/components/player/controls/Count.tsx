import { View } from 'react-native';
import { usePlaybackState } from '../../../context/PlaybackContext';
import { makeStyles } from '../../../context/ThemeContext';
import type { Exercise } from '../../../domain/catalogue/exercise';
import { getCount } from '../../../domain/player/counts';
import { isResting } from '../../../domain/player/playbackState';
import { useAppSelector } from '../../../state/hooks';
import { selectSettings } from '../../../state/selectors/learner';
import { Text } from '../../common/Text';

/** The musical count, with the first of each phrase stressed. Hidden from screen readers, whose users hear the piano. */
export function Count({ exercise }: { exercise: Exercise }) {
  const styles = useStyles();
  const isEnabled = useAppSelector((state) => selectSettings(state).showCount);
  const count = usePlaybackState((state) =>
    isEnabled && !isResting(state) ? getCount(exercise, state.positionSec) : null,
  );
  if (count === null) return null;
  return (
    <View aria-hidden style={[styles.disc, count === 1 && styles.stressed]}>
      <Text preset="figure" color={count === 1 ? 'onAccent' : 'accent'} allowFontScaling={false}>
        {count}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size }) => ({
  disc: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.tint,
  },
  stressed: { backgroundColor: colors.accent },
}));
