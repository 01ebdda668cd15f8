import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Slot } from '../../domain/adaptation/adaptClass';
import type { Exercise } from '../../domain/catalogue/exercise';
import { getClassOutline } from '../../domain/classes/outline';
import type { PlannedClass } from '../../domain/classes/plan';
import { localize } from '../../domain/language';
import { useLanguage } from '../../i18n/I18nProvider';
import { IconButton } from '../common/IconButton';
import { ExerciseSheet } from '../library/ExerciseSheet';
import { RowList } from '../library/RowList';
import { OutlineHeading } from './OutlineHeading';
import { SlotRow } from './SlotRow';
import { SwapSheet } from './SwapSheet';

export type SwapHandler = (original: Exercise, replacement: Exercise) => void;

interface SlotListProps {
  planned: PlannedClass;
  header: ReactNode;
  onSwap: SwapHandler;
}

/** A class's exercises in order, each of which can be previewed, swapped or hidden. */
export function SlotList({ planned: { plan, slots, status }, header, onSwap }: SlotListProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [openExercise, setOpenExercise] = useState<Exercise | null>(null);
  const [swapSlot, setSwapSlot] = useState<Slot | null>(null);
  const outline = getClassOutline(slots.map(({ exercise }) => exercise));
  const canSwap = plan.source !== 'single';
  const isLocked = (exercise: Exercise) => status === 'locked' && !exercise.isFree;

  return (
    <>
      <RowList
        header={header}
        data={slots}
        renderItem={({ item: slot, index }) => {
          const outlineEntry = outline.find(({ startIndex }) => startIndex === index);
          return (
            <>
              {outlineEntry && <OutlineHeading entry={outlineEntry} />}
              <SlotRow
                slot={slot}
                locked={isLocked(slot.exercise)}
                onPress={() => setOpenExercise(slot.exercise)}
                accessory={
                  canSwap && (
                    <IconButton
                      icon="swap-horizontal"
                      color="accent"
                      label={t('classes.swap.open', { name: localize(slot.exercise.title, language) })}
                      onPress={() => setSwapSlot(slot)}
                    />
                  )
                }
              />
            </>
          );
        }}
      />
      {openExercise && (
        <ExerciseSheet
          exercise={openExercise}
          locked={isLocked(openExercise)}
          inClass
          onClose={() => setOpenExercise(null)}
        />
      )}
      {swapSlot && (
        <SwapSheet
          slot={swapSlot}
          slots={slots}
          onSwap={(replacement) => onSwap(swapSlot.original, replacement)}
          onClose={() => setSwapSlot(null)}
        />
      )}
    </>
  );
}
