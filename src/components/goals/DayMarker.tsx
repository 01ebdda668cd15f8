import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import type { GoalDay } from '../../domain/goals/goalDays';
import { Icon } from '../common/Icon';

/** A tick, a lock, a play mark, a clock or an empty ring, at the start of a day's row. */
export function DayMarker({ day: { status, isLocked } }: { day: GoalDay }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (status === 'done') {
    return (
      <View role="img" aria-label={t('goals.dayDone')} style={[styles.marker, styles.done]}>
        <Icon name="checkmark" color="onAccent" />
      </View>
    );
  }
  if (isLocked) {
    return (
      <View role="img" aria-label={t('common.premium')} style={[styles.marker, styles.locked]}>
        <Icon name="lock-closed" color="premium" size="sm" />
      </View>
    );
  }
  return (
    <View style={[styles.marker, styles[status]]}>
      {status === 'due' && <Icon name="play" color="onAccent" size="sm" />}
      {status === 'upcoming' && <Icon name="time-outline" color="accent" />}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  marker: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  done: { backgroundColor: colors.success },
  locked: { backgroundColor: colors.premiumTint },
  due: { backgroundColor: colors.accent },
  upcoming: { backgroundColor: colors.tint },
  ahead: { borderWidth: 2, borderColor: colors.border },
}));
