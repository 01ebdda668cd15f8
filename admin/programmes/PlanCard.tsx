import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { computeMinutesPerDay } from '../../src/domain/admin/content';
import { listDays, splitDays, type Day } from '../../src/domain/admin/days';
import { LEVEL_NAMES, PHASE_NAMES } from '../../src/domain/admin/valueNames';
import { MAX_CLASS_EXERCISES } from '../../src/domain/catalogue/programme';
import { Card } from '../components/Page';
import { useDraftIndex } from '../draftIndex';
import { formatCount, formatDuration } from '../formats';
import { useErrorLookup, type FormValues } from '../forms/Field';
import { ItemPicker } from '../forms/ItemPicker';
import { TranslationInputs } from '../forms/Translations';
import { DayExerciseList } from './DayExerciseList';
import { createEmptyDay, DayActions, DayChips } from './Days';

const DAY_FIELDS = ['plan', 'dayTitles', 'dayKeys'] as const;

/** `focusedField` selects the day that it belongs to, as in `plan.18` or `dayTitles.18.en`. */
export function PlanCard({ focusedField }: { focusedField: string | undefined }) {
  const { exercises, exercisesById } = useDraftIndex();
  const { setValue, trigger } = useFormContext<FormValues>();
  const getErrorMessage = useErrorLookup();
  const isGoal = useWatch<FormValues, 'kind'>({ name: 'kind' }) === 'goal';
  const [plan, dayTitles, dayKeys] = useWatch<FormValues, typeof DAY_FIELDS>({ name: DAY_FIELDS });
  const days = listDays({ plan, dayTitles, dayKeys });
  const [requestedIndex, setRequestedIndex] = useState(Number(focusedField?.split('.')[1]) || 0);
  const selectedIndex = Math.max(0, Math.min(requestedIndex, days.length - 1));
  const day = days[selectedIndex] ?? createEmptyDay();
  const hasDays = isGoal || days.length > 1;
  const errorMessage = getErrorMessage('days') ?? getErrorMessage(`plan.${selectedIndex}`) ?? getErrorMessage('plan');
  const minutes = formatCount(computeMinutesPerDay(plan, exercisesById), 'minute');

  function changeDays(nextDays: Day[], nextIndex: number) {
    const values = splitDays(nextDays);
    for (const name of DAY_FIELDS) setValue(name, values[name]);
    void trigger(DAY_FIELDS);
    setRequestedIndex(nextIndex);
  }

  const changeDay = (change: Partial<Day>) =>
    changeDays(days.toSpliced(selectedIndex, 1, { ...day, ...change }), selectedIndex);
  const daysProps = { days, selectedIndex, onChange: changeDays };
  return (
    <Card title="Plan" description={`Its card in the app says ${minutes}${isGoal ? ' a day' : ''}.`}>
      {hasDays && <DayChips {...daysProps} onSelect={setRequestedIndex} />}
      {(hasDays || getErrorMessage('dayTitles')) && (
        <TranslationInputs
          name={`dayTitles.${selectedIndex}`}
          label={`Title of day ${selectedIndex + 1}`}
          value={day.title}
          onChange={(title) => changeDay({ title })}
        />
      )}
      {errorMessage && <p className="error-text">{errorMessage}</p>}
      <div className="planner">
        <DayExerciseList
          title={hasDays ? `Day ${selectedIndex + 1}` : 'The class'}
          actions={hasDays && <DayActions {...daysProps} day={day} />}
          ids={day.exerciseIds}
          onChange={(exerciseIds) => changeDay({ exerciseIds })}
        />
        <div className="picker">
          <h3>Add an exercise</h3>
          <ItemPicker
            searchLabel="Find an exercise"
            name={`plan.${selectedIndex}`}
            summaries={exercises}
            getDescription={({ phase, level, durationSec }) =>
              [PHASE_NAMES[phase], LEVEL_NAMES[level], formatDuration(durationSec)].join(' · ')
            }
            isFull={day.exerciseIds.length >= MAX_CLASS_EXERCISES}
            onPick={(id) => changeDay({ exerciseIds: [...day.exerciseIds, id] })}
          />
        </div>
      </div>
    </Card>
  );
}
