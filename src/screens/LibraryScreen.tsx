import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CatalogueGate } from '../components/common/CatalogueGate';
import { Screen } from '../components/common/Screen';
import { ExerciseBrowser } from '../components/library/ExerciseBrowser';
import { ExerciseRow } from '../components/library/ExerciseRow';
import { ExerciseSheet } from '../components/library/ExerciseSheet';
import { HiddenBadge } from '../components/library/HiddenBadge';
import { LibraryShortcuts } from '../components/library/LibraryShortcuts';
import { canPlayExercise } from '../domain/access';
import type { Exercise } from '../domain/catalogue/exercise';
import { useCatalogue } from '../hooks/catalogue/useCatalogue';
import { useHasPremium } from '../hooks/subscription/useEntitlement';
import { useAppSelector } from '../state/hooks';
import { selectHiddenExerciseIds } from '../state/selectors/learner';

export function LibraryScreen() {
  const { t } = useTranslation();
  const premium = useHasPremium();
  const { goals, specials } = useCatalogue();
  const hasCatalogue = goals.length + specials.length > 0;
  const hiddenExerciseIds = useAppSelector(selectHiddenExerciseIds);
  const [selectedExercise, setSelectedExercise] = useState<Exercise | null>(null);
  return (
    <Screen title={t('library.title')} scroll={!hasCatalogue}>
      <CatalogueGate>
        <ExerciseBrowser
          intro={<LibraryShortcuts />}
          renderRow={(exercise) => (
            <ExerciseRow
              exercise={exercise}
              locked={!canPlayExercise(exercise, premium)}
              note={hiddenExerciseIds.has(exercise.id) && <HiddenBadge />}
              onPress={() => setSelectedExercise(exercise)}
            />
          )}
        />
      </CatalogueGate>
      {selectedExercise && <ExerciseSheet exercise={selectedExercise} onClose={() => setSelectedExercise(null)} />}
    </Screen>
  );
}
