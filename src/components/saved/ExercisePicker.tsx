import { useTranslation } from 'react-i18next';
import { canPlayExercise } from '../../domain/access';
import type { Exercise } from '../../domain/catalogue/exercise';
import { findInsertionIndex, getEntryExerciseIds } from '../../domain/classes/draft';
import { useCatalogue } from '../../hooks/catalogue/useCatalogue';
import type { DraftEditor } from '../../hooks/classes/useClassDraft';
import { useClassLength } from '../../hooks/classes/useClassLength';
import { useHasPremium } from '../../hooks/subscription/useEntitlement';
import { Button } from '../common/Button';
import { haptics } from '../common/haptics';
import { Icon } from '../common/Icon';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';
import { ExerciseBrowser } from '../library/ExerciseBrowser';
import { ExerciseRow } from '../library/ExerciseRow';
import { SuitabilityBadges } from './SuitabilityBadges';

/** The library with a tick for each exercise in a class. New ones are inserted in class order. */
export function ExercisePicker({ editor, onDone }: { editor: DraftEditor; onDone: () => void }) {
  const { draft, slots, updateDraft, insertExercise } = editor;
  const { t } = useTranslation();
  const premium = useHasPremium();
  const formatLength = useClassLength();
  const catalogue = useCatalogue();
  const { entries } = draft;
  const exerciseIds = getEntryExerciseIds(entries);
  const selectedExercises = slots.map(({ exercise }) => exercise);

  function toggleExercise({ id }: Exercise) {
    haptics.select();
    if (exerciseIds.includes(id)) updateDraft({ entries: entries.filter(({ exerciseId }) => exerciseId !== id) });
    else insertExercise(id, findInsertionIndex(entries, id, catalogue));
  }

  const footer = (
    <>
      {selectedExercises.length > 0 && (
        <Text preset="caption" color="muted" centered>
          {formatLength(selectedExercises)}
        </Text>
      )}
      <Button label={t('common.actions.done')} onPress={onDone} />
    </>
  );

  return (
    <Screen exit="back" onExit={onDone} title={t('saved.editor.add')} scroll={false} footer={footer}>
      <ExerciseBrowser
        renderRow={(exercise) => {
          const checked = exerciseIds.includes(exercise.id);
          return (
            <ExerciseRow
              exercise={exercise}
              locked={!canPlayExercise(exercise, premium)}
              note={<SuitabilityBadges exercise={exercise} />}
              role="checkbox"
              aria-checked={checked}
              onPress={() => toggleExercise(exercise)}
              trailing={
                <Icon
                  name={checked ? 'checkmark-circle' : 'add-circle-outline'}
                  color={checked ? 'accent' : 'muted'}
                  size="lg"
                />
              }
            />
          );
        }}
      />
    </Screen>
  );
}
