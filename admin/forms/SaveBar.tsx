import { useFormState } from 'react-hook-form';
import { differingFields } from '../../src/domain/admin/changes';
import type { FieldProblem } from '../../src/domain/admin/problems';
import { Button } from '../components/Button';
import { ConfirmButton } from '../components/ConfirmButton';
import { Notice } from '../components/Notice';
import { formatCount, formatFieldNames } from '../formats';
import type { ItemEditing } from './useItemEditing';

function ConflictNotice({ editing: { base, latest, isChanged, mergeWithLatest, discard } }: { editing: ItemEditing }) {
  const action = isChanged ? (
    <Button variant="primary" onClick={() => void mergeWithLatest()}>
      {latest ? 'Keep both our changes' : 'Keep my version'}
    </Button>
  ) : (
    <Button variant="primary" onClick={discard}>
      Show it as it is now
    </Button>
  );
  return (
    <Notice tone="danger" actions={action}>
      <strong>{latest ? `${latest.updatedBy} saved` : 'Another editor removed'} this while you had it open.</strong>
      {base && latest && ` They changed: ${formatFieldNames(differingFields(base.item, latest.item))}.`}
      {latest && isChanged && ' Where you both changed the same text or list, yours would replace theirs.'}
    </Notice>
  );
}

function getStatusText({ base, isChanged }: ItemEditing, [first, ...others]: FieldProblem[]): string {
  if (isChanged) return 'Not saved yet. Your changes are kept in this browser.';
  if (!base) return 'Nothing to save yet.';
  if (!first) return 'Saved.';
  return `Saved, but not ready to publish. ${first.message}${others.length > 0 ? `, and ${formatCount(others.length, 'more thing')}` : ''}.`;
}

export function SaveBar({ editing, problems }: { editing: ItemEditing; problems: FieldProblem[] }) {
  const { isChanged, hasConflict, isBusy, error } = editing;
  const { errors, isSubmitted } = useFormState();
  const hasValidationErrors = isSubmitted && Object.keys(errors).length > 0;
  return (
    <div className="savebar">
      {hasConflict && <ConflictNotice editing={editing} />}
      {error && !hasConflict && <Notice tone="danger">{error.message}</Notice>}
      {hasValidationErrors && <Notice tone="danger">Mend the fields marked in red, then save again.</Notice>}
      <div className="row">
        <p className="hint" role="status">
          {getStatusText(editing, problems)}
        </p>
        <ConfirmButton
          variant="text"
          disabled={!isChanged}
          dialogTitle="Discard your changes?"
          message="The form goes back to what was last saved."
          confirmLabel="Discard"
          onConfirm={editing.discard}
        >
          Discard changes
        </ConfirmButton>
        <Button variant="primary" type="submit" busy={isBusy} disabled={!isChanged || hasConflict}>
          Save draft
        </Button>
      </div>
    </div>
  );
}
