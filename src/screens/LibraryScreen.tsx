import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CatalogueGate } from '../components/common/CatalogueGate';
import { Screen } from '../components/common/Screen';
import { ExerciseBrowser } from '../components/library/ExerciseBrowser';
import { ExerciseSheet } from '../components/library/ExerciseSheet';
import { LibraryRow } from '../components/library/LibraryRow';
import { LibraryShortcuts } from '../components/library/LibraryShortcuts';
import type { Exercise } from '../domain/catalogue/exercise';
import { useCatalogue } from '../hooks/catalogue/useCatalogue';

export function LibraryScreen() {
  const { t } = useTranslation();
  const { goals, specials } = useCatalogue();
  const hasCatalogue = goals.length + specials.length > 0;
  const [selectedExercise, setSelectedExercise] = useState<Exercise | null>(null);
  return (
    <Screen title={t('library.title')} scroll={!hasCatalogue}>
      <CatalogueGate>
        <ExerciseBrowser
          intro={<LibraryShortcuts />}
          renderRow={(exercise) => <LibraryRow exercise={exercise} onPress={() => setSelectedExercise(exercise)} />}
        />
      </CatalogueGate>
      {selectedExercise && <ExerciseSheet exercise={selectedExercise} onClose={() => setSelectedExercise(null)} />}
    </Screen>
  );
}
