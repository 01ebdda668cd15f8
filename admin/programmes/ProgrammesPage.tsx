import { findMissingTranslations } from '../../src/domain/admin/translationCoverage';
import type { AuthoredProgramme } from '../../src/domain/catalogue/programme';
import { PublicationStatus } from '../components/Badge';
import { NewItemLink } from '../components/NewItemLink';
import { EmptyCard, Page } from '../components/Page';
import { MissingLanguagesCell, ItemCell, Table } from '../components/Table';
import { formatCount } from '../formats';
import { UnsavedNotice } from '../forms/UnsavedNotice';
import { KIND_NAMES, LEVEL_NAMES } from '../labels';
import type { Draft } from '../queries';

function ProgrammeRow({ programme }: { programme: AuthoredProgramme }) {
  const { id, kind, level, days, minutesPerDay, isFree, published } = programme;
  return (
    <tr>
      <ItemCell kind="programmes" item={programme} description={`${KIND_NAMES[kind]} · ${LEVEL_NAMES[level]}`} />
      <td>
        {kind === 'goal' && `${formatCount(days, 'day')} of `}
        {minutesPerDay} min
      </td>
      <td>{isFree ? 'Free' : 'Premium'}</td>
      <MissingLanguagesCell missing={findMissingTranslations(programme)} />
      <td>
        <PublicationStatus kind="programmes" id={id} hidden={!published} />
      </td>
    </tr>
  );
}

export function ProgrammesPage({ draft }: { draft: Draft }) {
  const programmes = draft.programmes
    .map(({ item }) => item)
    .sort((a, b) => a.kind.localeCompare(b.kind) || a.rank - b.rank);
  return (
    <Page
      title="Programmes"
      description="A goal runs over days. A special is one class."
      actions={<NewItemLink kind="programmes" />}
    >
      <UnsavedNotice kinds={['programmes']} />
      {programmes.length === 0 ? (
        <EmptyCard
          icon="programmes"
          title="No programmes yet"
          description="Until the first one is published, the app has nothing to show."
        />
      ) : (
        <Table label="Table of programmes" columns={['Programme', 'Length', 'Access', 'Text', 'Status']}>
          {programmes.map((programme) => (
            <ProgrammeRow key={programme.id} programme={programme} />
          ))}
        </Table>
      )}
    </Page>
  );
}
