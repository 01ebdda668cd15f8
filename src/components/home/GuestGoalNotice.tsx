import { useTranslation } from 'react-i18next';
import { findEnrollment } from '../../domain/goals/enrollment';
import { localize } from '../../domain/language';
import { useCatalogue } from '../../hooks/catalogue/useCatalogue';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useEnrollments } from '../../hooks/goals/useGoals';
import { useLanguage } from '../../i18n/I18nProvider';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { guestGoalResolved } from '../../state/slices/session';
import { Notice } from '../common/Notice';

/** Reports that the account's goal has replaced the one chosen as a guest. Belongs inside a `HistoryGate`. */
export function GuestGoalNotice() {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const guestGoalId = useAppSelector((state) => state.session.guestGoalId);
  const goal = useCatalogue().goals.find(({ id }) => id === guestGoalId);
  const enrollments = useEnrollments();
  if (!goal || findEnrollment(enrollments, goal.id)?.state !== 'paused') return null;
  return (
    <Notice
      icon="pause-circle"
      title={t('home.notices.guestGoal.title', { goal: localize(goal.title, language) })}
      message={t('home.notices.guestGoal.message')}
      action={{
        label: t('home.notices.guestGoal.action'),
        onPress: () => navigation.navigate('GoalDetail', { programmeId: goal.id }),
      }}
      onDismiss={() => dispatch(guestGoalResolved())}
    />
  );
}
