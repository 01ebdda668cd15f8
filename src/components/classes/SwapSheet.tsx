import { useTranslation } from 'react-i18next';
import type { Slot } from '../../domain/adaptation/adaptClass';
import { resolveVariant } from '../../domain/adaptation/resolveVariant';
import { listAlternatives } from '../../domain/adaptation/substitutes';
import type { Exercise } from '../../domain/catalogue/exercise';
import { localize } from '../../domain/language';
import { usePlanningContext } from '../../hooks/classes/useClassPlan';
import { useMark } from '../../hooks/library/useMark';
import { useLanguage } from '../../i18n/I18nProvider';
import { showToast } from '../../services/toast';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { ExerciseRow } from '../library/ExerciseRow';
import { LessonNotice } from './LessonNotice';

const MAX_ALTERNATIVE_COUNT = 4;

interface SwapSheetProps {
  slot: Slot;
  /** The whole class, none of which is offered again. */
  slots: readonly Slot[];
  onSwap: (replacement: Exercise) => void;
  onClose: () => void;
}

export function SwapSheet({ slot: { original, exercise }, slots, onSwap, onClose }: SwapSheetProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const context = usePlanningContext();
  const [hidden, setHidden] = useMark('hiddenExercises', exercise.id);
  const [originalHidden, setOriginalHidden] = useMark('hiddenExercises', original.id);
  const name = localize(exercise.title, language);
  const excludedIds = slots.flatMap((slot) => [slot.original.id, slot.exercise.id]);
  const alternatives = listAlternatives(original, { excludedIds, maxCount: MAX_ALTERNATIVE_COUNT }, context);
  const canUndo = resolveVariant(original, context).concerns.length === 0 && (originalHidden || exercise !== original);

  function selectReplacement(replacement: Exercise) {
    onSwap(replacement);
    onClose();
  }

  function undoSwap() {
    if (originalHidden) setOriginalHidden(false);
    selectReplacement(original);
  }

  function hideExercise() {
    setHidden(true);
    onClose();
    showToast(t('classes.swap.hidden', { name }));
  }

  return (
    <Sheet visible title={name} onClose={onClose}>
      {original.kind === 'lesson' && <LessonNotice lesson={original} />}
      {(canUndo || !hidden) && (
        <ListGroup>
          {canUndo && (
            <ListRow
              icon="arrow-undo-outline"
              title={t('classes.swap.undo', { name: localize(original.title, language) })}
              trailing={null}
              onPress={undoSwap}
            />
          )}
          {!hidden && (
            <ListRow
              icon="eye-off-outline"
              title={t('classes.swap.hide')}
              subtitle={t('classes.swap.hideHint')}
              trailing={null}
              onPress={hideExercise}
            />
          )}
        </ListGroup>
      )}
      {alternatives.length > 0 ? (
        <ListGroup title={t('classes.swap.choose')}>
          {alternatives.map((alternative) => (
            <ExerciseRow
              key={alternative.id}
              exercise={alternative}
              trailing={null}
              onPress={() => selectReplacement(alternative)}
            />
          ))}
        </ListGroup>
      ) : (
        <Notice tone="muted" message={t('classes.swap.none')} />
      )}
    </Sheet>
  );
}
