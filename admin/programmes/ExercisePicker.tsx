import { useState } from 'react';
import { titleOf } from '../../src/domain/admin/draft';
import { IconButton } from '../components/Button';
import { SearchBox } from '../components/SearchBox';
import { useExerciseSearch } from '../exercises/useExerciseSearch';
import { formatDuration } from '../formats';
import { LEVEL_NAMES, PHASE_NAMES } from '../labels';
import type { Draft } from '../queries';

const MAX_RESULTS = 30;

export function ExercisePicker({
  entries,
  isFull,
  onPick,
}: {
  entries: Draft['exercises'];
  isFull: boolean;
  onPick: (id: string) => void;
}) {
  const [text, setText] = useState('');
  const results = useExerciseSearch(entries, text);
  return (
    <div className="picker">
      <h3>Add an exercise</h3>
      <SearchBox label="Find an exercise" value={text} onChange={setText} />
      <ul className="list" aria-label="Exercises to add">
        {results.slice(0, MAX_RESULTS).map((exercise) => (
          <li key={exercise.id} className="item">
            <div>
              <strong>{titleOf(exercise)}</strong>
              <p className="hint">
                {PHASE_NAMES[exercise.phase]} · {LEVEL_NAMES[exercise.level]} · {formatDuration(exercise.durationSec)}
              </p>
            </div>
            <IconButton
              icon="add"
              label={`Add ${titleOf(exercise)}`}
              disabled={isFull}
              onClick={() => onPick(exercise.id)}
            />
          </li>
        ))}
      </ul>
      <p className="hint" role="status">
        {results.length === 0 && (entries.length === 0 ? 'Write an exercise first.' : 'No exercise matches.')}
        {results.length > MAX_RESULTS && `Search to reach the other ${results.length - MAX_RESULTS}.`}
      </p>
    </div>
  );
}
