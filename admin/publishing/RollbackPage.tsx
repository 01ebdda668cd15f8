import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { ConfirmButton } from '../components/ConfirmButton';
import { Notice } from '../components/Notice';
import { Card, EmptyCard, Page } from '../components/Page';
import { QueryBoundary } from '../components/QueryBoundary';
import { useHistoryQuery, usePublicationDiffQuery } from '../queries';
import { buildHref } from '../route';
import { useSession } from '../session/session';
import { DiffList } from './DiffList';

function RollbackDiff({ number, liveNumber }: { number: number; liveNumber: number | undefined }) {
  const [offset, setOffset] = useState(0);
  const query = usePublicationDiffQuery(number, { since: liveNumber, offset });
  return (
    <Card
      title="What will change"
      description={liveNumber && `Compared with publication ${liveNumber}, which is live.`}
    >
      <DiffList query={query} offset={offset} onOffsetChange={setOffset} />
    </Card>
  );
}

export function RollbackPage({ number }: { number: number }) {
  const { client } = useSession();
  const history = useHistoryQuery();
  const liveNumber = history.data?.[0]?.number;
  const mutation = useMutation({ mutationFn: () => client.rollBack(number, liveNumber) });

  const rollbackButton = liveNumber && !mutation.isSuccess && (
    <ConfirmButton
      variant="primary"
      icon="undo"
      busy={mutation.isPending}
      disabled={history.isFetching}
      dialogTitle={`Roll back to publication ${number}?`}
      message="Learners will get these changes. The draft stays as it is."
      confirmLabel="Roll back now"
      onConfirm={() => mutation.mutate()}
    >
      Roll back
    </ConfirmButton>
  );
  return (
    <Page title={`Roll back to publication ${number}`} parent="history" actions={rollbackButton}>
      {mutation.error && <Notice tone="danger">{mutation.error.message}</Notice>}
      {mutation.isSuccess ? (
        <EmptyCard
          icon="done"
          title={`Learners now see publication ${number}`}
          description="The draft still has the later changes. Mend or revert them before you publish again."
          actions={<a href={buildHref('publish')}>See what the draft would change</a>}
        />
      ) : (
        <QueryBoundary query={history}>
          {() => <RollbackDiff key={liveNumber} number={number} liveNumber={liveNumber} />}
        </QueryBoundary>
      )}
    </Page>
  );
}
