import { get } from 'react-hook-form';
import type { Day } from '../../src/domain/admin/days';
import type { DraftText } from '../../src/domain/admin/draftSchemas';
import { getTranslationStatus } from '../../src/domain/admin/translations';
import { MAX_PROGRAMME_DAYS } from '../../src/domain/catalogue/programme';
import { LANGUAGES } from '../../src/domain/language';
import { Button, IconButton } from '../components/Button';
import { ConfirmButton } from '../components/ConfirmButton';
import { useDraftIndex } from '../draftIndex';
import { EMPTY_TEXT } from '../editing/formValues';
import { formatDuration } from '../formats';
import { useEditorState } from '../forms/editorContext';
import { useErrorLookup } from '../forms/Field';
import { createRandomKey } from '../randomKey';
import { getTotalSeconds, moveElement } from './plan';

interface DaysProps {
  days: Day[];
  selectedIndex: number;
  onChange: (days: Day[], selectedIndex: number) => void;
}

export const createEmptyDay = (): Day => ({ key: createRandomKey(), title: EMPTY_TEXT, exerciseIds: [] });

function useDayStatusLookup() {
  const { exercisesById } = useDraftIndex();
  const { item } = useEditorState();
  const getErrorMessage = useErrorLookup();
  return ({ exerciseIds }: Day, index: number) => {
    if (getErrorMessage(`plan.${index}`) ?? getErrorMessage(`dayTitles.${index}`)) {
      return { tone: 'danger', text: 'Unfinished' };
    }
    const title: DraftText = get(item, `dayTitles.${index}`, EMPTY_TEXT);
    if (LANGUAGES.some((language) => getTranslationStatus(title, language) !== 'current')) {
      return { tone: 'premium', text: 'To translate' };
    }
    return { tone: undefined, text: formatDuration(getTotalSeconds(exerciseIds, exercisesById)) };
  };
}

export function DayChips(props: DaysProps & { onSelect: (index: number) => void }) {
  const { days, selectedIndex, onSelect, onChange } = props;
  const getDayStatus = useDayStatusLookup();
  return (
    <>
      <div className="days" role="radiogroup" aria-label="Day to work on">
        {days.map(getDayStatus).map(({ tone, text }, index) => (
          <label key={index} className="chip" data-tone={tone}>
            <input type="radio" name="day" checked={index === selectedIndex} onChange={() => onSelect(index)} />
            Day {index + 1} <small>{text}</small>
          </label>
        ))}
      </div>
      <Button
        icon="add"
        disabled={days.length >= MAX_PROGRAMME_DAYS}
        onClick={() => onChange([...days, createEmptyDay()], days.length)}
      >
        Add a day
      </Button>
    </>
  );
}

export function DayActions({ day, days, selectedIndex: index, onChange }: DaysProps & { day: Day }) {
  const moveDay = (targetIndex: number) => onChange(moveElement(days, index, targetIndex), targetIndex);
  const copyDay = () => onChange(days.toSpliced(index + 1, 0, { ...day, key: createRandomKey() }), index + 1);
  return (
    <div className="tools">
      <IconButton icon="left" label="Move this day earlier" disabled={index === 0} onClick={() => moveDay(index - 1)} />
      <IconButton
        icon="right"
        label="Move this day later"
        disabled={index === days.length - 1}
        onClick={() => moveDay(index + 1)}
      />
      <IconButton icon="copy" label="Copy this day" disabled={days.length >= MAX_PROGRAMME_DAYS} onClick={copyDay} />
      <ConfirmButton
        variant="round"
        icon="bin"
        title="Remove this day"
        disabled={days.length === 1}
        dialogTitle={`Remove day ${index + 1}?`}
        message="The days after it move up by one. Learners who are already past the new last day will have finished the goal."
        confirmLabel="Remove day"
        onConfirm={() => onChange(days.toSpliced(index, 1), index)}
      />
    </div>
  );
}
