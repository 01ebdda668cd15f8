import { Fragment } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { streakMarks } from '../../domain/streakMarks';
import { Text } from '../common/Text';

/** The marks cannot grow far, as five share a line. The heading above them says the same at any size. */
const MAX_NUMBER_SCALE = 1.3;

/** A picture of the streak on its way from one mark to the next. */
export function StreakTrack({ days }: { days: number }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      {streakMarks(days).map((mark, index) => (
        <Fragment key={mark.days}>
          {index > 0 && (
            <View style={styles.stretch}>
              <View style={[styles.travelled, { width: `${mark.approach * 100}%` }]} />
            </View>
          )}
          <View style={[styles.mark, mark.reached && styles.reached]}>
            <Text preset="small" color={mark.reached ? 'onAccent' : 'muted'} maxFontSizeMultiplier={MAX_NUMBER_SCALE}>
              {mark.days}
            </Text>
          </View>
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  track: { flexDirection: 'row', alignItems: 'center', marginTop: space.xs },
  stretch: { flex: 1, height: space.xs, backgroundColor: colors.tint },
  travelled: { height: '100%', backgroundColor: colors.accent },
  mark: {
    minWidth: space.xxl,
    height: space.xxl,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.tint,
  },
  reached: { backgroundColor: colors.accent },
}));
