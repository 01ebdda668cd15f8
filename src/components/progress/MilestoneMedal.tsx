import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import type { Milestone, MilestoneMetric } from '../../domain/progress/milestones';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';

const SIZE = 56;

const ICONS: Record<MilestoneMetric, IconName> = {
  classes: 'musical-notes',
  hours: 'time',
  dayStreak: 'flame',
  weekStreak: 'calendar-clear',
  goals: 'flag',
  exercises: 'body',
};

/** Decorative: the text beside it names the milestone and its threshold. */
export function MilestoneMedal({ milestone: { metric, threshold, earnedBy } }: { milestone: Milestone }) {
  const styles = useStyles();
  const color = earnedBy ? 'onAccent' : 'muted';
  return (
    <View aria-hidden style={[styles.border, earnedBy && styles.earnedBorder]}>
      <View style={[styles.disc, earnedBy && styles.earnedDisc]}>
        <Icon name={ICONS[metric]} size="sm" color={color} />
        <Text preset="small" color={color} allowFontScaling={false}>
          {threshold}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  border: {
    width: SIZE,
    height: SIZE,
    padding: space.xxs,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.border,
  },
  earnedBorder: { borderColor: colors.accent },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.page,
  },
  earnedDisc: { backgroundColor: colors.accent },
}));
