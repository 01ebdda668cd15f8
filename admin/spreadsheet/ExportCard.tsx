import { useMutation } from '@tanstack/react-query';
import { useId, useState, type ComponentProps } from 'react';
import { TRANSLATED_LANGUAGES } from '../../src/domain/admin/translations';
import { LANGUAGE_NAMES } from '../../src/domain/admin/valueNames';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { Card } from '../components/Page';
import { Select } from '../components/Select';
import { useDraftIndex } from '../draftIndex';
import { formatCount } from '../formats';
import { useSession } from '../session/session';
import type { FileFormat } from './files';
import { exportSpreadsheet } from './roundTrip';

function downloadBlob(blob: Blob, fileName: string) {
  const link = Object.assign(document.createElement('a'), { href: URL.createObjectURL(blob), download: fileName });
  link.click();
  URL.revokeObjectURL(link.href);
}

function LabelledSelect({ label, ...select }: ComponentProps<typeof Select> & { label: string }) {
  const id = useId();
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <Select id={id} {...select} />
    </div>
  );
}

export function ExportCard() {
  const { client } = useSession();
  const { programmes } = useDraftIndex();
  const [language, setLanguage] = useState<string | null>(null);
  const [programmeId, setProgrammeId] = useState<string | null>(null);
  const [rowFilter, setRowFilter] = useState<string | null>(null);
  const translations = TRANSLATED_LANGUAGES.filter((translated) => language === null || translated === language);
  const appliedRowFilter = translations.length > 0 ? rowFilter : null;

  const mutation = useMutation({
    async mutationFn(format: FileFormat) {
      const options = { translations, programmeId, onlyIncomplete: appliedRowFilter !== null };
      const { rowCount, blob } = await exportSpreadsheet(client, options, format);
      const nameParts = ['aplomb', programmeId, language, new Date().toISOString().slice(0, 10)];
      if (rowCount > 0) downloadBlob(blob, `${nameParts.filter(Boolean).join('-')}.${format}`);
      return rowCount;
    },
  });

  return (
    <Card
      title="Export"
      description="One row for each text. The reviewer changes the language columns, and types OK as the status of an outdated translation that is still correct."
    >
      <div className="columns">
        <LabelledSelect
          label="Language"
          nullLabel="All three"
          options={LANGUAGE_NAMES}
          value={language}
          onChange={setLanguage}
        />
        <LabelledSelect
          label="Programme"
          nullLabel="The whole catalogue"
          options={Object.fromEntries(programmes.map(({ id, title }) => [id, title]))}
          value={programmeId}
          onChange={setProgrammeId}
        />
        <LabelledSelect
          label="Texts"
          nullLabel="All"
          options={{ incomplete: 'Missing or outdated translations' }}
          disabled={translations.length === 0}
          value={appliedRowFilter}
          onChange={setRowFilter}
        />
      </div>
      {mutation.error && <Notice tone="danger">{mutation.error.message}</Notice>}
      <div className="row">
        <Button variant="primary" icon="download" busy={mutation.isPending} onClick={() => mutation.mutate('xlsx')}>
          Download .xlsx
        </Button>
        <Button variant="text" busy={mutation.isPending} onClick={() => mutation.mutate('csv')}>
          Download CSV
        </Button>
        <p className="hint" role="status">
          {mutation.isPending && 'Collecting the texts…'}
          {mutation.isSuccess &&
            (mutation.data > 0 ? `Exported ${formatCount(mutation.data, 'text')}.` : 'There are no such texts.')}
        </p>
      </div>
    </Card>
  );
}
