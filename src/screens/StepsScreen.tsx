import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { HistoryGate } from '../components/account/HistoryGate';
import { Screen } from '../components/common/Screen';
import { GlossaryPlaceholder } from '../components/glossary/GlossaryPlaceholder';
import { TermGrid } from '../components/glossary/TermGrid';
import { StepsProgress } from '../components/steps/StepsProgress';
import { StepStatus } from '../components/steps/StepStatus';
import type { Term } from '../domain/catalogue/term';
import { listSteps } from '../domain/progress/steps';
import { useCatalogue } from '../hooks/catalogue/useCatalogue';
import { useStepProgress } from '../hooks/progress/useStepProgress';
import type { ScreenProps } from '../types/routes';

export function StepsScreen({ navigation, route }: ScreenProps<'Steps'>) {
  const termIds = route.params?.termIds;
  const { t } = useTranslation();
  const catalogue = useCatalogue();
  const progress = useStepProgress();
  // `TermGrid` scrolls to the top when `terms` changes, so the list does not depend on `progress`.
  const terms = useMemo(
    () =>
      listSteps(catalogue)
        .map(({ term }) => term)
        .filter(({ id }) => termIds?.includes(id) ?? true),
    [catalogue, termIds],
  );

  function renderStatus({ id }: Term) {
    const step = progress.find(({ term }) => term.id === id);
    return step && <StepStatus step={step} />;
  }

  return (
    <Screen title={t(termIds ? 'steps.new.title' : 'steps.title')} exit="back" scroll={false}>
      <HistoryGate>
        <TermGrid
          terms={terms}
          isGrouped
          renderNote={renderStatus}
          onSelect={({ id }) => navigation.push('Step', { termId: id })}
          header={termIds ? null : <StepsProgress steps={progress} />}
          empty={<GlossaryPlaceholder />}
        />
      </HistoryGate>
    </Screen>
  );
}
