import { Page } from '../components/Page';
import { ExportCard } from './ExportCard';
import { ImportCard } from './ImportCard';

export function SpreadsheetPage() {
  return (
    <Page
      title="Spreadsheet"
      description="Send the texts to a teacher or translator, and bring their corrections back into the draft."
    >
      <ExportCard />
      <ImportCard />
    </Page>
  );
}
