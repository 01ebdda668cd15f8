import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { MAX_CLASS_EXERCISES } from '../../src/domain/catalogue/programme';
import { Card } from '../components/Page';
import { useFieldError, type Fields } from '../forms/Field';
import type { Draft } from '../queries';
import { DayActions, DayChips } from './Days';
import { ExercisePicker } from './ExercisePicker';
import { getTotalSeconds, type ExercisesById } from './plan';
import { DayExerciseList } from './DayExerciseList';

export function PlanCard({ entries, exercises }: { entries: Draft['exercises']; exercises: ExercisesById }) {
  const { setValue } = useFormContext<Fields>();
  const [kind, stored] = useWatch<Fields, ['kind', 'plan']>({ name: ['kind', 'plan'] });
  const plan = stored.length > 0 ? stored : [[]];
  const [selected, setSelected] = useState(0);
  const day = Math.min(selected, plan.length - 1);
  const ids = plan[day] ?? [];
  const hasDays = kind === 'goal' || plan.length > 1;
  const errorMessages = [useFieldError('days'), useFieldError(`plan.${day}`)].filter(
    (errorMessage) => errorMessage !== undefined,
  );

  function changePlan(next: string[][], nextDay = day) {
    const minutes = Math.round(getTotalSeconds(next.flat(), exercises) / next.length / 60);
    setValue('plan', next);
    setValue('days', next.length);
    setValue('minutesPerDay', Math.max(1, minutes));
    setSelected(nextDay);
  }

  const changeDay = (next: string[]) => changePlan(plan.with(day, next));
  return (
    <Card title="Plan">
      {hasDays && <DayChips plan={plan} day={day} exercises={exercises} onSelect={setSelected} onChange={changePlan} />}
      {errorMessages.map((errorMessage) => (
        <p key={errorMessage} className="error-text">
          {errorMessage}
        </p>
      ))}
      <div className="planner">
        <DayExerciseList
          title={hasDays ? `Day ${day + 1}` : 'The class'}
          actions={hasDays && <DayActions plan={plan} day={day} onChange={changePlan} />}
          ids={ids}
          exercises={exercises}
          onChange={changeDay}
        />
        <ExercisePicker
          entries={entries}
          isFull={ids.length >= MAX_CLASS_EXERCISES}
          onPick={(id) => changeDay([...ids, id])}
        />
      </div>
    </Card>
  );
}
