import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SavedLink } from '../components/classes/SavedLink';
import { CatalogueGate } from '../components/common/CatalogueGate';
import { ListGroup } from '../components/common/ListGroup';
import { Screen } from '../components/common/Screen';
import { ExerciseBrowser } from '../components/library/ExerciseBrowser';
import { ExerciseRow } from '../components/library/ExerciseRow';
import { ExerciseSheet } from '../components/library/ExerciseSheet';
import { canPlayExercise } from '../domain/access';
import type { Exercise } from '../domain/catalogue/exercise';
import { useCatalogue } from '../hooks/useCatalogue';
import { useHasPremium } from '../hooks/useEntitlement';

export function LibraryScreen() {
  const { t } = useTranslation();
  const premium = useHasPremium();
  const { exercises } = useCatalogue();
  const [viewing, setViewing] = useState<Exercise | null>(null);
  return (
    <Screen title={t('library.title')} scroll={exercises.length === 0}>
      <CatalogueGate>
        <ExerciseBrowser
          intro={
            <ListGroup>
              <SavedLink />
            </ListGroup>
          }
          renderRow={(exercise) => (
            <ExerciseRow
              exercise={exercise}
              locked={!canPlayExercise(exercise, premium)}
              onPress={() => setViewing(exercise)}
            />
          )}
        />
      </CatalogueGate>
      {viewing && (
        <ExerciseSheet
          exercise={viewing}
          locked={!canPlayExercise(viewing, premium)}
          onClose={() => setViewing(null)}
        />
      )}
    </Screen>
  );
}
