import { useState } from 'react';
import { formatFieldValue, listDifferences } from '../../src/domain/admin/differences';
import type { Item } from '../../src/domain/admin/item';
import { mergeItems, type Conflict, type MergeSide, type Versions } from '../../src/domain/admin/merge';
import { Button } from '../components/Button';
import { ConfirmButton } from '../components/ConfirmButton';
import { Notice } from '../components/Notice';
import { useDraftIndex } from '../draftIndex';
import { formatCount, formatFieldLabel, formatList } from '../formats';
import type { ItemEditing } from './useItemEditing';

const SIDES = [
  { side: 'local', name: 'Yours' },
  { side: 'remote', name: 'Theirs' },
] as const;

interface ConflictChoiceProps {
  conflict: Conflict;
  selectedSide: MergeSide | undefined;
  onSelect: (side: MergeSide) => void;
}

function ConflictChoice({ conflict, selectedSide, onSelect }: ConflictChoiceProps) {
  const { getTitle } = useDraftIndex();
  const { field, language, path } = conflict;
  return (
    <fieldset className="field">
      <legend>{formatFieldLabel(conflict)}</legend>
      <div className="versions">
        {SIDES.map(({ side, name }) => (
          <label key={side}>
            <input
              type="radio"
              name={`conflict.${path}`}
              checked={side === selectedSide}
              onChange={() => onSelect(side)}
            />
            <strong>{name}</strong>
            <span lang={language}>{formatFieldValue(field, conflict[side], getTitle, language) || '(removed)'}</span>
          </label>
        ))}
      </div>
    </fieldset>
  );
}

interface MergeNoticeProps {
  versions: Versions<Item>;
  updatedBy: string;
  onMerge: (item: Item) => void;
}

function MergeNotice({ versions, updatedBy, onMerge }: MergeNoticeProps) {
  const { getTitle } = useDraftIndex();
  const [resolutions, setResolutions] = useState<Record<string, MergeSide>>({});
  const { item, conflicts } = mergeItems(versions, resolutions);
  const remoteChanges = listDifferences({ before: versions.base, after: versions.remote }, getTitle);

  const choices = conflicts.map((conflict) => (
    <ConflictChoice
      key={conflict.path}
      conflict={conflict}
      selectedSide={resolutions[conflict.path]}
      onSelect={(side) => setResolutions({ ...resolutions, [conflict.path]: side })}
    />
  ));
  const action =
    conflicts.length === 0 ? (
      <Button variant="primary" onClick={() => onMerge(item)}>
        Keep both our changes
      </Button>
    ) : (
      <ConfirmButton
        variant="primary"
        dialogTitle="Which version should stay?"
        message="Everything else that either of you changed is kept."
        details={choices}
        confirmLabel="Keep these"
        isConfirmDisabled={conflicts.some(({ path }) => !resolutions[path])}
        onConfirm={() => onMerge(item)}
      >
        Compare and choose
      </ConfirmButton>
    );
  return (
    <Notice tone="danger" actions={action}>
      <strong>{updatedBy} saved this while you had it open.</strong>
      {remoteChanges.length > 0 && ` They changed: ${formatList(remoteChanges.map(formatFieldLabel))}.`}
      {conflicts.length > 0 && ` You both changed ${formatCount(conflicts.length, 'thing')}.`}
    </Notice>
  );
}

export function ConflictNotice({ editing }: { editing: ItemEditing }) {
  const { item, base, latest } = editing;
  if (latest) {
    return (
      <MergeNotice
        key={latest.version}
        versions={{ base: (base ?? latest).item, local: item, remote: latest.item }}
        updatedBy={latest.updatedBy}
        onMerge={(merged) => editing.rebase(merged)}
      />
    );
  }
  const action = (
    <Button variant="primary" onClick={() => editing.rebase(item)}>
      Keep my version
    </Button>
  );
  return (
    <Notice tone="danger" actions={action}>
      <strong>Another editor removed this while you had it open.</strong>
    </Notice>
  );
}
