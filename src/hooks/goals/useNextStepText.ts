import { useTranslation } from 'react-i18next';
import { addDays } from '../../domain/days';
import type { GoalStatus } from '../../domain/goals/goalStatus';
import { isDailyGoal } from '../../domain/goals/weeklyPace';
import { useFormats } from '../../i18n/I18nProvider';
import { useAppSelector } from '../../state/hooks';
import { selectToday } from '../../state/selectors/deviceStatus';
import { usePremiumAccess } from '../subscription/useEntitlement';

/** The sentence in which every screen says what comes next in `goal`. */
export function useNextStepText(goal: GoalStatus): string {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useAppSelector(selectToday);
  const isUnverified = usePremiumAccess() === 'unverified';
  if (goal.status === 'notStarted' || goal.status === 'completed') return t(`goals.nextStep.${goal.status}`);

  const { daysUntilDue } = goal;
  const day = goal.enrollment.currentDay;
  if (goal.isLocked) return t(isUnverified ? 'goals.nextStep.reconnect' : 'goals.nextStep.locked', { day });
  if (goal.status === 'paused') return t('goals.nextStep.paused', { day });
  if (daysUntilDue === 0) return t('goals.nextStep.today', { day });
  if (daysUntilDue > 1)
    return t('goals.nextStep.fromDate', { day, date: formats.date(addDays(today, daysUntilDue), 'full') });
  return t(isDailyGoal(goal.programme) ? 'goals.nextStep.tomorrow' : 'goals.nextStep.fromTomorrow', { day });
}
