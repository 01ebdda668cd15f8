import type { ReactNode } from 'react';
import type { Publication } from '../../src/domain/admin/protocol';
import { Badge } from '../components/Badge';
import { Button } from '../components/Button';
import { ConfirmButton } from '../components/ConfirmButton';
import { QueryBoundary } from '../components/QueryBoundary';
import { Notice } from '../components/Notice';
import { EmptyCard, Page } from '../components/Page';
import { Table } from '../components/Table';
import { formatCount, formatChangeCounts, formatDateTime } from '../formats';
import { usePublicationMutation, useHistory } from '../queries';
import { useSession } from '../session/session';

function PublicationRow({ publication, children }: { publication: Publication; children: ReactNode }) {
  const { number, publishedAt, publishedBy, restores, exercises, programmes } = publication;
  return (
    <tr>
      <th scope="row">
        <strong>Publication {number}</strong>
        <p className="hint">{restores ? `Rolled back to publication ${restores}` : formatChangeCounts(publication)}</p>
      </th>
      <td>
        {formatDateTime(publishedAt)}
        <p className="hint">{publishedBy}</p>
      </td>
      <td>
        {formatCount(exercises, 'exercise')}
        <p className="hint">{formatCount(programmes, 'programme')}</p>
      </td>
      <td>{children}</td>
    </tr>
  );
}

export function HistoryPage() {
  const { client } = useSession();
  const history = useHistory();
  const rollbackMutation = usePublicationMutation(client.rollBack);

  const rollBackTo = ({ number, publishedAt }: Publication) => (
    <ConfirmButton
      aria-label={`Roll back to publication ${number}`}
      disabled={rollbackMutation.isPending}
      dialogTitle={`Roll back to publication ${number}?`}
      message={`Learners will see the catalogue as it was on ${formatDateTime(publishedAt)}. The draft stays as it is, so mend it before you publish again.`}
      confirmLabel="Roll back now"
      onConfirm={() => rollbackMutation.mutate(number)}
    >
      Roll back
    </ConfirmButton>
  );
  return (
    <Page title="History" description="Every publication is kept, and any of them can be brought back.">
      {rollbackMutation.error && <Notice tone="danger">{rollbackMutation.error.message}</Notice>}
      {rollbackMutation.isSuccess && (
        <Notice tone="success">Learners now see the catalogue of publication {rollbackMutation.variables}.</Notice>
      )}
      <QueryBoundary query={history}>
        {(publications) =>
          publications.length === 0 ? (
            <EmptyCard
              icon="history"
              title="Nothing has been published yet"
              description="Each publication will be listed here."
            />
          ) : (
            <Table label="Table of publications" columns={['Publication', 'When', 'Holds', 'Status']}>
              {publications.map((publication, index) => (
                <PublicationRow key={publication.number} publication={publication}>
                  {index === 0 ? <Badge tone="success">Live</Badge> : rollBackTo(publication)}
                </PublicationRow>
              ))}
            </Table>
          )
        }
      </QueryBoundary>
      {history.hasNextPage && (
        <Button busy={history.isFetching} onClick={() => void history.fetchNextPage()}>
          Show earlier ones
        </Button>
      )}
    </Page>
  );
}
