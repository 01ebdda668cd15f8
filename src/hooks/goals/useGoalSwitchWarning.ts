import { useTranslation } from 'react-i18next';
import { localize } from '../../domain/language';
import { useLanguage } from '../../i18n/I18nProvider';
import { useCurrentGoal } from './useGoals';

/** Says which goal would be paused by taking up this one, or null if none would. */
export function useGoalSwitchWarning(goalId: string): string | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const current = useCurrentGoal();
  if (current.status !== 'active' || current.programme.id === goalId) return null;
  return t('goals.switch.message', {
    title: localize(current.programme.title, language),
    day: current.enrollment.currentDay,
  });
}
