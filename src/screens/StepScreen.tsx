import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ClassGone } from '../components/classes/ClassGone';
import { StartButton } from '../components/classes/StartButton';
import { Screen } from '../components/common/Screen';
import { SectionHeader } from '../components/common/SectionHeader';
import { ExerciseSheet } from '../components/library/ExerciseSheet';
import { LibraryRow } from '../components/library/LibraryRow';
import { RowList } from '../components/library/RowList';
import { StepOverview } from '../components/steps/StepOverview';
import { canPlayExercise } from '../domain/access';
import type { Exercise } from '../domain/catalogue/exercise';
import { localize } from '../domain/language';
import { listStepExercises } from '../domain/progress/steps';
import { sortForBrowsing } from '../domain/search/browseOrder';
import { useCatalogue } from '../hooks/catalogue/useCatalogue';
import { useStartClass } from '../hooks/classes/useStartClass';
import { useStepProgress } from '../hooks/progress/useStepProgress';
import { useHasPremium } from '../hooks/subscription/useEntitlement';
import { useLanguage } from '../i18n/I18nProvider';
import { useAppSelector } from '../state/hooks';
import { selectPreferences } from '../state/selectors/learner';
import type { ScreenProps } from '../types/routes';

export function StepScreen({ route }: ScreenProps<'Step'>) {
  const { termId } = route.params;
  const { t } = useTranslation();
  const language = useLanguage();
  const catalogue = useCatalogue();
  const hasPremium = useHasPremium();
  const startClass = useStartClass();
  const { level } = useAppSelector(selectPreferences);
  const step = useStepProgress().find(({ term }) => term.id === termId);
  const [selectedExercise, setSelectedExercise] = useState<Exercise | null>(null);
  if (!step) return <ClassGone />;

  const { term, lesson } = step;
  const footer = (
    <StartButton
      label={t('steps.startLesson')}
      locked={!canPlayExercise(lesson, hasPremium)}
      onPress={() => startClass({ source: 'single', exerciseId: lesson.id })}
    />
  );

  return (
    <Screen title={localize(term.name, language)} exit="back" scroll={false} footer={footer}>
      <RowList
        data={[lesson, ...sortForBrowsing(listStepExercises(termId, catalogue), level, hasPremium)]}
        renderItem={({ item }) => <LibraryRow exercise={item} onPress={() => setSelectedExercise(item)} />}
        header={
          <>
            <StepOverview step={step} />
            <SectionHeader title={t('steps.exercises')} />
          </>
        }
      />
      {selectedExercise && <ExerciseSheet exercise={selectedExercise} onClose={() => setSelectedExercise(null)} />}
    </Screen>
  );
}
