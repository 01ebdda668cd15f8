import type { Publication } from '../../src/domain/admin/protocol';
import { Badge } from '../components/Badge';
import { Button } from '../components/Button';
import { EmptyCard, Page } from '../components/Page';
import { QueryBoundary } from '../components/QueryBoundary';
import { Table } from '../components/Table';
import { formatChangeCounts, formatCount, formatDateTime } from '../formats';
import { useHistoryQuery } from '../queries';
import { buildHref } from '../route';

function PublicationRow({ publication, isLive }: { publication: Publication; isLive: boolean }) {
  const { number, publishedAt, publishedBy, restores, exercises, programmes, terms } = publication;
  return (
    <tr>
      <th scope="row">
        <a href={buildHref('history', number)}>Publication {number}</a>
        <p className="hint">{restores ? `Rolled back to publication ${restores}` : formatChangeCounts(publication)}</p>
      </th>
      <td>
        {formatDateTime(publishedAt)}
        <p className="hint">{publishedBy}</p>
      </td>
      <td>
        {formatCount(exercises, 'exercise')}
        <p className="hint">
          {formatCount(programmes, 'programme')}, {formatCount(terms, 'term')}
        </p>
      </td>
      <td>
        {isLive ? (
          <Badge tone="success">Live</Badge>
        ) : (
          <a
            className="button secondary"
            href={buildHref('history', number, 'rollback')}
            aria-label={`Roll back to publication ${number}`}
          >
            Roll back
          </a>
        )}
      </td>
    </tr>
  );
}

export function HistoryPage() {
  const query = useHistoryQuery();
  return (
    <Page title="History" description="Every publication is kept. Open one to see what it changed.">
      <QueryBoundary query={query}>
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
                <PublicationRow key={publication.number} publication={publication} isLive={index === 0} />
              ))}
            </Table>
          )
        }
      </QueryBoundary>
      {query.hasNextPage && (
        <Button busy={query.isFetching} onClick={() => void query.fetchNextPage()}>
          Show earlier ones
        </Button>
      )}
    </Page>
  );
}
