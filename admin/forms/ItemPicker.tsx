import { useState } from 'react';
import type { ItemSummary } from '../../src/domain/admin/overview';
import { IconButton } from '../components/Button';
import { SearchBox } from '../components/SearchBox';
import { formatNumber } from '../formats';
import { useSearch } from '../lists/useSearch';

const MAX_RESULTS = 30;

interface ItemPickerProps<Summary> {
  searchLabel: string;
  /** The `name` of the search input, which a link to a problem focuses. */
  name: string;
  summaries: readonly Summary[];
  getDescription: (summary: Summary) => string;
  /** Lists nothing until something is typed, and clears the search after a pick. */
  isCompact?: boolean;
  isFull?: boolean;
  onPick: (id: string) => void;
}

export function ItemPicker<Summary extends ItemSummary>(props: ItemPickerProps<Summary>) {
  const { searchLabel, name, summaries, getDescription, isCompact, isFull, onPick } = props;
  const [text, setText] = useState('');
  const results = useSearch(summaries, text);

  function pickItem(id: string) {
    onPick(id);
    if (!isCompact) return;
    setText('');
    document.getElementsByName(name)[0]?.focus();
  }

  return (
    <>
      <SearchBox label={searchLabel} name={name} value={text} onChange={setText} />
      {(text || !isCompact) && (
        <>
          <ul className="list results" aria-label={`Results: ${searchLabel}`}>
            {results.slice(0, MAX_RESULTS).map((summary) => (
              <li key={summary.id} className="item">
                <div>
                  <strong>{summary.title}</strong>
                  <p className="hint">{getDescription(summary)}</p>
                </div>
                <IconButton
                  icon="add"
                  label={`Add ${summary.title}`}
                  disabled={isFull}
                  onClick={() => pickItem(summary.id)}
                />
              </li>
            ))}
          </ul>
          <p className="hint" role="status">
            {results.length === 0 && (summaries.length === 0 ? 'There is nothing to add yet.' : 'Nothing matches.')}
            {results.length > MAX_RESULTS && `Search to reach the other ${formatNumber(results.length - MAX_RESULTS)}.`}
          </p>
        </>
      )}
    </>
  );
}
