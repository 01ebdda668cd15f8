import { useMutation } from '@tanstack/react-query';
import { useRef, type ChangeEvent } from 'react';
import type { DraftEntry } from '../../src/domain/admin/protocol';
import type { TextEdit } from '../../src/domain/admin/spreadsheet/importPlan';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { Card } from '../components/Page';
import { formatCount } from '../formats';
import { buildHref } from '../route';
import { useSession } from '../session/session';
import { PreviewCards } from './PreviewCards';
import { previewImport, saveTextEdits } from './roundTrip';

export function ImportCard() {
  const { client } = useSession();
  const fileInput = useRef<HTMLInputElement>(null);
  const previewMutation = useMutation({ mutationFn: (file: File) => previewImport(client, file) });
  const saveMutation = useMutation({
    mutationFn: ({ entries, edits }: { entries: DraftEntry[]; edits: TextEdit[] }) =>
      saveTextEdits(client, entries, edits),
    // After a failure too, because the preview no longer matches the draft.
    onSettled: () => previewMutation.reset(),
  });

  function handleFileChange({ target }: ChangeEvent<HTMLInputElement>) {
    const file = target.files?.[0];
    // Choosing the same file again must fire another change event.
    target.value = '';
    saveMutation.reset();
    if (file) previewMutation.mutate(file);
  }

  return (
    <>
      <Card
        title="Import"
        description="An .xlsx or CSV file from Excel, Numbers or Google Sheets. You see every change before anything is saved."
      >
        <input ref={fileInput} type="file" accept=".xlsx,.csv,.tsv" hidden onChange={handleFileChange} />
        <div className="row">
          <Button
            icon="spreadsheet"
            busy={previewMutation.isPending || saveMutation.isPending}
            onClick={() => fileInput.current?.click()}
          >
            Choose a file
          </Button>
          <p className="hint" role="status">
            {previewMutation.isPending ? 'Comparing it with the draft…' : previewMutation.variables?.name}
          </p>
        </div>
        {previewMutation.error && <Notice tone="danger">{previewMutation.error.message} Nothing was changed.</Notice>}
        {saveMutation.error && (
          <Notice tone="danger">
            The import stopped. {saveMutation.error.message} Choose the file again to see what is left to save.
          </Notice>
        )}
        {saveMutation.isSuccess && (
          <Notice tone="success" actions={<a href={buildHref('publish')}>Go to Publish</a>}>
            Saved {formatCount(saveMutation.variables.edits.length, 'text')} in the draft.
          </Notice>
        )}
      </Card>
      {previewMutation.data && (
        <PreviewCards
          plan={previewMutation.data}
          isSaving={saveMutation.isPending}
          onSave={(edits) => saveMutation.mutate({ entries: previewMutation.data.entries, edits })}
          onCancel={previewMutation.reset}
        />
      )}
    </>
  );
}
