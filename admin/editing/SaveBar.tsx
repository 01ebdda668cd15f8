import { useFormState } from 'react-hook-form';
import type { FieldProblem } from '../../src/domain/admin/problems';
import { Button } from '../components/Button';
import { ConfirmButton } from '../components/ConfirmButton';
import { Notice } from '../components/Notice';
import { formatCount } from '../formats';
import { ConflictNotice } from './ConflictNotice';
import type { ItemEditing } from './useItemEditing';

function getStatusText({ base, isChanged, isBusy }: ItemEditing, [first, ...others]: FieldProblem[]): string {
  if (isBusy) return 'Saving…';
  if (isChanged) return 'Not saved yet. Your changes are kept in this browser.';
  if (!base) return 'Nothing to save yet.';
  if (!first) return 'Saved.';
  const remainder = others.length > 0 ? `, and ${formatCount(others.length, 'more thing')}` : '';
  return `Saved, but not ready to publish. ${first.message}${remainder}.`;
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
          disabled={!isChanged || isBusy}
          dialogTitle="Discard your changes?"
          message="The form goes back to what was last saved."
          confirmLabel="Discard"
          onConfirm={() => editing.rebase()}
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
