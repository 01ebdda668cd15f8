import { StackActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { localize } from '../../domain/language';
import type { StepProgress } from '../../domain/progress/steps';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useStepProgress } from '../../hooks/progress/useStepProgress';
import { useLanguage } from '../../i18n/I18nProvider';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { TermDetails } from '../glossary/TermDetails';
import { StepStatus } from './StepStatus';

/** What `step` is, the mistake that its lesson shows, and the steps to learn before it. */
export function StepOverview({ step }: { step: StepProgress }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const prerequisites = useStepProgress().filter(({ term }) => step.term.prerequisiteIds.includes(term.id));
  return (
    <>
      <TermDetails term={step.term} />
      <StepStatus step={step} />
      {step.lesson.mistake ? (
        <Notice icon="alert-circle" title={t('steps.mistake')} message={step.lesson.mistake} />
      ) : null}
      {prerequisites.length > 0 && (
        <ListGroup title={t('steps.prerequisites')}>
          {prerequisites.map((prerequisite) => (
            <ListRow
              key={prerequisite.term.id}
              title={localize(prerequisite.term.name, language)}
              badge={<StepStatus step={prerequisite} />}
              onPress={() => navigation.dispatch(StackActions.push('Step', { termId: prerequisite.term.id }))}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
