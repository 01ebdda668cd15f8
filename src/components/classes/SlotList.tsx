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

/** A class's exercises in order, each of which can be looked at, swapped or hidden. */
export function SlotList({ planned: { slots, status }, header, onSwap }: SlotListProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [viewing, setViewing] = useState<Exercise | null>(null);
  const [swapping, setSwapping] = useState<Slot | null>(null);
  const outline = getClassOutline(slots.map(({ exercise }) => exercise));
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
                onPress={() => setViewing(slot.exercise)}
                accessory={
                  <IconButton
                    icon="swap-horizontal"
                    color="accent"
                    label={t('classes.swap.open', { name: localize(slot.exercise.title, language) })}
                    onPress={() => setSwapping(slot)}
                  />
                }
              />
            </>
          );
        }}
      />
      {viewing && (
        <ExerciseSheet exercise={viewing} locked={isLocked(viewing)} inClass onClose={() => setViewing(null)} />
      )}
      {swapping && (
        <SwapSheet
          slot={swapping}
          slots={slots}
          onSwap={(replacement) => onSwap(swapping.original, replacement)}
          onClose={() => setSwapping(null)}
        />
      )}
    </>
  );
}
