import { useRef, type ReactNode } from 'react';
import { IconButton } from '../components/Button';
import { Thumbnail } from '../components/Thumbnail';
import { useDraftIndex } from '../draftIndex';
import { formatCount, formatDuration } from '../formats';
import { buildHref } from '../route';
import { getTotalSeconds, moveElement } from './plan';

interface DayExerciseListProps {
  title: string;
  actions: ReactNode;
  ids: string[];
  onChange: (ids: string[]) => void;
}

export function DayExerciseList({ title, actions, ids, onChange }: DayExerciseListProps) {
  const { exercisesById, getTitle } = useDraftIndex();
  const heading = useRef<HTMLHeadingElement>(null);

  function removeAt(index: number) {
    onChange(ids.toSpliced(index, 1));
    heading.current?.focus({ preventScroll: true });
  }

  return (
    <div className="stack">
      <div className="heading">
        <div>
          <h3 ref={heading} tabIndex={-1}>
            {title}
          </h3>
          <p className="hint" role="status">
            {formatCount(ids.length, 'exercise')}, {formatDuration(getTotalSeconds(ids, exercisesById))}
          </p>
        </div>
        {actions}
      </div>
      {ids.length === 0 && <p className="empty-list">No exercises yet. Add them from the list.</p>}
      <ol className="list" aria-label={`Exercises: ${title}`}>
        {ids.map((id, index) => {
          const exercise = exercisesById.get(id);
          const name = getTitle({ kind: 'exercises', id });
          const idsThroughIndex = ids.slice(0, index + 1);
          // An index-independent key preserves keyboard focus when the row moves.
          const key = `${id} ${idsThroughIndex.filter((earlier) => earlier === id).length}`;
          return (
            <li key={key} className="item">
              <Thumbnail mediaId={exercise?.pictureId} />
              <div>
                <a href={buildHref('exercises', id)}>{name}</a>
                {exercise ? (
                  <p className="hint">
                    {formatDuration(exercise.durationSec)} ·{' '}
                    {formatDuration(getTotalSeconds(idsThroughIndex, exercisesById))} so far
                  </p>
                ) : (
                  <p className="error-text">This exercise has been removed</p>
                )}
              </div>
              <div className="tools">
                <IconButton
                  icon="up"
                  label={`Move ${name} up`}
                  disabled={index === 0}
                  onClick={() => onChange(moveElement(ids, index, index - 1))}
                />
                <IconButton
                  icon="down"
                  label={`Move ${name} down`}
                  disabled={index === ids.length - 1}
                  onClick={() => onChange(moveElement(ids, index, index + 1))}
                />
                <IconButton icon="remove" label={`Take out ${name}`} onClick={() => removeAt(index)} />
              </div>
            </li>
          );
        })}
      </ol>
    </div>
  );
}
