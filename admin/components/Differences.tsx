import { diffArrays } from 'diff';
import { Fragment } from 'react';
import type { Difference } from '../../src/domain/admin/differences';
import { formatFieldLabel } from '../formats';

/** Compares lists line by line, and other text word by word. */
function diffTokens({ before, after }: Difference) {
  const separator = before.includes('\n') || after.includes('\n') ? /(\n)/ : /(?=[\s,.])/;
  return diffArrays(before.split(separator), after.split(separator));
}

function DifferenceRow({ difference }: { difference: Difference }) {
  const parts = diffTokens(difference);
  const sides = [
    { side: 'before', name: 'Before', Mark: 'del', parts: parts.filter(({ added }) => !added) },
    { side: 'after', name: 'After', Mark: 'ins', parts: parts.filter(({ removed }) => !removed) },
  ] as const;
  return (
    <div>
      <dt>{formatFieldLabel(difference)}</dt>
      {sides.map(({ side, name, Mark, parts }) => (
        <dd key={side}>
          <span className="overline muted">{name}</span>
          {difference[side] ? (
            <p lang={difference.language}>
              {parts.map(({ value, added, removed }, index) => {
                const Wrapper = added || removed ? Mark : Fragment;
                return <Wrapper key={index}>{value.join('')}</Wrapper>;
              })}
            </p>
          ) : (
            <p className="muted">(nothing)</p>
          )}
        </dd>
      ))}
    </div>
  );
}

export function Differences({ differences }: { differences: readonly Difference[] }) {
  return (
    <dl className="differences">
      {differences.map((difference, index) => (
        <DifferenceRow key={index} difference={difference} />
      ))}
    </dl>
  );
}
