import { useTranslation } from 'react-i18next';
import { canPlayExercise } from '../../domain/access';
import type { Exercise } from '../../domain/catalogue/exercise';
import { MAX_CLASS_EXERCISES } from '../../domain/catalogue/programme';
import { insertByPhase } from '../../domain/classes/editing';
import { useCatalogue } from '../../hooks/catalogue/useCatalogue';
import { useClassLength } from '../../hooks/classes/useClassLength';
import { useHasPremium } from '../../hooks/subscription/useEntitlement';
import { showToast } from '../../services/toast';
import { Button } from '../common/Button';
import { haptics } from '../common/haptics';
import { Icon } from '../common/Icon';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';
import { ExerciseBrowser } from '../library/ExerciseBrowser';
import { ExerciseRow } from '../library/ExerciseRow';

interface ExercisePickerProps {
  exerciseIds: string[];
  onChange: (exerciseIds: string[]) => void;
  onDone: () => void;
}

/** The library with a tick for each exercise in a class. New ones are inserted in class order. */
export function ExercisePicker({ exerciseIds, onChange, onDone }: ExercisePickerProps) {
  const { t } = useTranslation();
  const premium = useHasPremium();
  const formatLength = useClassLength();
  const catalogue = useCatalogue();
  const chosen = catalogue.getExercises(exerciseIds);

  function toggleExercise(exercise: Exercise) {
    haptics.select();
    if (exerciseIds.includes(exercise.id)) onChange(exerciseIds.filter((id) => id !== exercise.id));
    else if (exerciseIds.length < MAX_CLASS_EXERCISES) onChange(insertByPhase(exerciseIds, exercise, catalogue));
    else showToast(t('saved.editor.tooMany', { limit: MAX_CLASS_EXERCISES }));
  }

  const footer = (
    <>
      {chosen.length > 0 && (
        <Text preset="caption" color="muted" centered>
          {formatLength(chosen)}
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
