import { use } from 'react';
import { MAX_PROGRAMME_DAYS } from '../../src/domain/catalogue/programme';
import { Button, IconButton } from '../components/Button';
import { ConfirmButton } from '../components/ConfirmButton';
import { formatDuration } from '../formats';
import { ProblemsContext } from '../forms/Field';
import { moveItem, getTotalSeconds, type ExercisesById } from './plan';

interface DaysProps {
  plan: string[][];
  /** Zero-based index of the selected day. */
  day: number;
  onChange: (plan: string[][], day: number) => void;
}

export function DayChips({
  plan,
  day,
  exercises,
  onSelect,
  onChange,
}: DaysProps & { exercises: ExercisesById; onSelect: (day: number) => void }) {
  const invalidFields = new Set(use(ProblemsContext).map(({ field }) => field));
  return (
    <>
      <div className="days" role="radiogroup" aria-label="Day to work on">
        {plan.map((ids, index) => (
          <label key={index} className="chip" data-tone={invalidFields.has(`plan.${index}`) ? 'danger' : undefined}>
            <input type="radio" name="day" checked={index === day} onChange={() => onSelect(index)} />
            Day {index + 1}{' '}
            <small>
              {invalidFields.has(`plan.${index}`) ? 'Unfinished' : formatDuration(getTotalSeconds(ids, exercises))}
            </small>
          </label>
        ))}
      </div>
      <Button
        icon="add"
        disabled={plan.length >= MAX_PROGRAMME_DAYS}
        onClick={() => onChange([...plan, []], plan.length)}
      >
        Add a day
      </Button>
    </>
  );
}

export function DayActions({ plan, day, onChange }: DaysProps) {
  const moveTo = (targetIndex: number) => onChange(moveItem(plan, day, targetIndex), targetIndex);
  const copyDay = () => onChange(plan.toSpliced(day, 0, [...(plan[day] ?? [])]), day + 1);
  return (
    <div className="tools">
      <IconButton icon="left" label="Move this day earlier" disabled={day === 0} onClick={() => moveTo(day - 1)} />
      <IconButton
        icon="right"
        label="Move this day later"
        disabled={day === plan.length - 1}
        onClick={() => moveTo(day + 1)}
      />
      <IconButton icon="copy" label="Copy this day" disabled={plan.length >= MAX_PROGRAMME_DAYS} onClick={copyDay} />
      <ConfirmButton
        variant="round"
        icon="bin"
        title="Remove this day"
        disabled={plan.length === 1}
        dialogTitle={`Remove day ${day + 1}?`}
        message="The days after it move up by one. Learners who are already past the new last day will have finished the goal."
        confirmLabel="Remove day"
        onConfirm={() => onChange(plan.toSpliced(day, 1), day)}
      />
    </div>
  );
}
