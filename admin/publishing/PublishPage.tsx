import { useIsFetching, useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { countChanges } from '../../src/domain/admin/changes';
import { ITEM_KINDS } from '../../src/domain/admin/item';
import type { ItemDiff, Review } from '../../src/domain/admin/protocol';
import { ConfirmButton } from '../components/ConfirmButton';
import { InlineError } from '../components/InlineError';
import { Notice } from '../components/Notice';
import { Card, EmptyCard, Page } from '../components/Page';
import { QueryBoundary } from '../components/QueryBoundary';
import { UnsavedNotice } from '../editing/UnsavedNotice';
import { formatChangeCounts, formatCount } from '../formats';
import { DRAFT_DIFF_KEY, useDraftDiffQuery, useRestoreMutation, useReviewQuery } from '../queries';
import { useSession } from '../session/session';
import { CommandCopier } from './CommandCopier';
import { DiffList } from './DiffList';
import { ProblemList } from './ProblemList';
import { RestoreButton } from './RestoreButton';
import { RevertButton } from './RevertButton';

function UndoAction({ diff }: { diff: ItemDiff }) {
  const { kind, id, title, type, version = null } = diff;
  const mutation = useRestoreMutation();
  if (type === 'added') return null;
  if (type === 'removed') return <RestoreButton item={diff} />;
  return (
    <>
      <InlineError error={mutation.error} />
      <RevertButton
        title={title}
        disabled={mutation.isPending}
        onConfirm={() => mutation.mutate({ kind, id, basedOn: version })}
      />
    </>
  );
}

interface ReviewProps {
  review: Review;
  refetchReview: () => Promise<unknown>;
}

function ChangesCard({ review, refetchReview }: ReviewProps) {
  const [offset, setOffset] = useState(0);
  const query = useDraftDiffQuery({ reviewed: review.version, offset });
  // The diff also fails when the review is stale, so a retry refetches both.
  const refetch = () => Promise.all([refetchReview(), query.refetch()]);

  return (
    <Card title="What will change" description={formatChangeCounts(countChanges(review.changes))}>
      <DiffList
        query={{ ...query, refetch }}
        offset={offset}
        onOffsetChange={setOffset}
        renderAction={(diff) => <UndoAction diff={diff} />}
      />
    </Card>
  );
}

function ReviewCards({ review, refetchReview }: ReviewProps) {
  const { changes, problems, leftOut } = review;
  return (
    <>
      {problems.length > 0 && (
        <Card
          title={`${formatCount(problems.length, 'thing')} to mend first`}
          description="Other changes depend on these, so nothing can be published yet."
        >
          <ProblemList label="things to mend" problems={problems} />
        </Card>
      )}
      {leftOut.length > 0 && (
        <Card
          title="Left out until finished"
          description="These stay in the draft. Where there is a live version, learners keep that."
        >
          <ProblemList label="unfinished items" problems={leftOut} />
        </Card>
      )}
      {changes.length > 0 ? (
        <ChangesCard key={changes.length} review={review} refetchReview={refetchReview} />
      ) : (
        <EmptyCard icon="done" title="Nothing to publish" description="Learners see everything that is finished." />
      )}
    </>
  );
}

export function PublishPage() {
  const { client } = useSession();
  const query = useReviewQuery();
  const isDiffFetching = useIsFetching({ queryKey: DRAFT_DIFF_KEY }) > 0;
  const publishMutation = useMutation({ mutationFn: client.publish });
  const { version, changes = [], problems = [], sizeError } = query.data ?? {};

  const publishButton = changes.length > 0 && (
    <ConfirmButton
      variant="primary"
      icon="publish"
      busy={publishMutation.isPending}
      disabled={problems.length > 0 || Boolean(sizeError) || query.isFetching || isDiffFetching}
      dialogTitle="Publish to all learners?"
      message={`${formatChangeCounts(countChanges(changes))}. You can roll back from History.`}
      confirmLabel="Publish now"
      onConfirm={() => publishMutation.mutate(version)}
    >
      Publish {formatCount(changes.length, 'change')}
    </ConfirmButton>
  );
  return (
    <Page
      title="Publish"
      description="What any editor has saved and finished goes to learners together."
      actions={publishButton}
    >
      {publishMutation.error && <Notice tone="danger">{publishMutation.error.message}</Notice>}
      {publishMutation.data && (
        <Notice tone="success">
          Publication {publishMutation.data.number} is live. Learners get it the next time they open the app.
        </Notice>
      )}
      {sizeError && <Notice tone="danger">{sizeError}</Notice>}
      <UnsavedNotice kinds={ITEM_KINDS} />
      <QueryBoundary query={query}>
        {(review) => <ReviewCards review={review} refetchReview={query.refetch} />}
      </QueryBoundary>
      <CommandCopier />
    </Page>
  );
}
