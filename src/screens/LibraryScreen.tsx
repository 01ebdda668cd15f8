import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CatalogueGate } from '../components/common/CatalogueGate';
import { Screen } from '../components/common/Screen';
import { ExerciseBrowser } from '../components/library/ExerciseBrowser';
import { ExerciseRow } from '../components/library/ExerciseRow';
import { ExerciseSheet } from '../components/library/ExerciseSheet';
import { LibraryShortcuts } from '../components/library/LibraryShortcuts';
import { canPlayExercise } from '../domain/access';
import type { Exercise } from '../domain/catalogue/exercise';
import { useCatalogue } from '../hooks/catalogue/useCatalogue';
import { useHasPremium } from '../hooks/subscription/useEntitlement';

export function LibraryScreen() {
  const { t } = useTranslation();
  const premium = useHasPremium();
  const { goals, specials } = useCatalogue();
  const hasCatalogue = goals.length + specials.length > 0;
  const [viewing, setViewing] = useState<Exercise | null>(null);
  return (
    <Screen title={t('library.title')} scroll={!hasCatalogue}>
      {/* The glossary is bundled, so it is reachable before any catalogue has loaded. */}
      {!hasCatalogue && <LibraryShortcuts />}
      <CatalogueGate>
        <ExerciseBrowser
          intro={<LibraryShortcuts />}
          renderRow={(exercise) => (
            <ExerciseRow
              exercise={exercise}
              locked={!canPlayExercise(exercise, premium)}
              onPress={() => setViewing(exercise)}
            />
          )}
        />
      </CatalogueGate>
      {viewing && <ExerciseSheet exercise={viewing} onClose={() => setViewing(null)} />}
    </Screen>
  );
}
