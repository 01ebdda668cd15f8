import { useState, type ReactNode } from 'react';
import type { ImportPlan, TextEdit } from '../../src/domain/admin/spreadsheet/importPlan';
import { LANGUAGE_NAMES } from '../../src/domain/admin/valueNames';
import { Badge } from '../components/Badge';
import { Button } from '../components/Button';
import { Differences } from '../components/Differences';
import { Notice } from '../components/Notice';
import { Card } from '../components/Page';
import { PagedList } from '../components/Pagination';
import { formatCount } from '../formats';

const getEditKey = ({ rowLabel, language }: TextEdit) => `${rowLabel} ${language}`;

function EditRow({ edit, children }: { edit: TextEdit; children?: ReactNode }) {
  return (
    <li className="change">
      <div className="heading">
        <div>
          <strong>{edit.title}</strong> <span className="hint">{edit.rowLabel}</span>
          {edit.conflict && <p className="error-text">{edit.conflict}</p>}
        </div>
        {edit.before === edit.after && <Badge tone="success">Still correct</Badge>}
        {children}
      </div>
      <Differences differences={[edit]} />
    </li>
  );
}

interface PreviewCardsProps {
  plan: ImportPlan;
  isSaving: boolean;
  onSave: (edits: TextEdit[]) => void;
  onCancel: () => void;
}

export function PreviewCards({ plan, isSaving, onSave, onCancel }: PreviewCardsProps) {
  const { rowCount, edits, skippedRows, missingColumns } = plan;
  const [acceptedConflicts, setAcceptedConflicts] = useState<TextEdit[]>([]);
  const conflicts = edits.filter(({ conflict }) => conflict);
  const cleanEdits = edits.filter(({ conflict }) => !conflict);
  const acceptedEdits = [...cleanEdits, ...acceptedConflicts];

  function renderConflict(edit: TextEdit) {
    const isAccepted = acceptedConflicts.includes(edit);
    const toggleConflict = () =>
      setAcceptedConflicts(
        isAccepted ? acceptedConflicts.filter((other) => other !== edit) : [...acceptedConflicts, edit],
      );
    return (
      <EditRow key={getEditKey(edit)} edit={edit}>
        <label className="chip">
          <input type="checkbox" checked={isAccepted} onChange={toggleConflict} />
          Use the file’s text
        </label>
      </EditRow>
    );
  }

  return (
    <>
      {missingColumns.map((language) => (
        <Notice key={language} tone="premium">
          The file has no column headed “{LANGUAGE_NAMES[language]}”, so that language was not read.
        </Notice>
      ))}
      {conflicts.length > 0 && (
        <Card
          title={formatCount(conflicts.length, 'conflict')}
          description="These also changed in the draft after the export. The draft’s text stays unless you choose the file’s."
        >
          <PagedList label="conflicts" rows={conflicts} renderRow={renderConflict} />
        </Card>
      )}
      {skippedRows.length > 0 && (
        <Card
          title={formatCount(skippedRows.length, 'skipped row')}
          description="You can save the rest now, mend these in the file, and import it again."
        >
          <PagedList
            label="skipped rows"
            rows={skippedRows}
            renderRow={({ rowLabel, reason }) => (
              <li key={rowLabel}>
                <strong>{rowLabel}</strong>
                <p className="error-text">{reason}</p>
              </li>
            )}
          />
        </Card>
      )}
      {cleanEdits.length > 0 && (
        <Card title={formatCount(cleanEdits.length, 'change')}>
          <PagedList
            label="changes"
            rows={cleanEdits}
            renderRow={(edit) => <EditRow key={getEditKey(edit)} edit={edit} />}
          />
        </Card>
      )}
      <div className="savebar">
        <div className="row">
          <p className="hint" role="status">
            Read {formatCount(rowCount, 'row')}.{' '}
            {edits.length > 0 ? 'Nothing is saved yet.' : 'None of them changes the draft.'}
          </p>
          <Button variant="text" disabled={isSaving} onClick={onCancel}>
            Cancel
          </Button>
          <Button
            variant="primary"
            busy={isSaving}
            disabled={acceptedEdits.length === 0}
            onClick={() => onSave(acceptedEdits)}
          >
            Save {formatCount(acceptedEdits.length, 'text')}
          </Button>
        </div>
      </div>
    </>
  );
}
