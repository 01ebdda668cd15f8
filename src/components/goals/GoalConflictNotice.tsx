import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { findGoalConflict } from '../../domain/adaptation/goalConflict';
import { localize } from '../../domain/language';
import { useCatalogue } from '../../hooks/catalogue/useCatalogue';
import { useConcernNames } from '../../hooks/classes/useConcernNames';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useLanguage } from '../../i18n/I18nProvider';
import { useAppSelector } from '../../state/hooks';
import { selectConcerns } from '../../state/selectors/classes';
import { Notice } from '../common/Notice';

/** Warns if the goal conflicts with the learner's concerns, and links to an alternative if there is one. */
export function GoalConflictNotice({ goalId }: { goalId: string }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const catalogue = useCatalogue();
  const formatConcerns = useConcernNames();
  const concerns = useAppSelector(selectConcerns);
  const conflict = useMemo(() => {
    const goal = catalogue.getProgramme(goalId);
    return goal && findGoalConflict(goal, concerns, catalogue);
  }, [goalId, concerns, catalogue]);
  if (!conflict) return null;

  const { alternative } = conflict;
  return (
    <Notice
      tone="danger"
      icon="hand-left"
      title={t('goals.conflict.title')}
      message={t('goals.conflict.message', { concerns: formatConcerns(conflict.concerns) })}
      action={
        alternative && {
          label: t('goals.conflict.instead', { title: localize(alternative.title, language) }),
          onPress: () => navigation.replace('GoalDetail', { programmeId: alternative.id }),
        }
      }
    />
  );
}
