import { tally, type Change } from '../../src/domain/admin/changes';
import { ITEM_KINDS } from '../../src/domain/admin/draft';
import type { Problem } from '../../src/domain/admin/problems';
import { ChangeBadge } from '../components/Badge';
import { ConfirmButton } from '../components/ConfirmButton';
import { QueryBoundary } from '../components/QueryBoundary';
import { Notice } from '../components/Notice';
import { Card, EmptyCard, Page } from '../components/Page';
import { formatCount, formatFieldNames, formatChangeCounts } from '../formats';
import { UnsavedNotice } from '../forms/UnsavedNotice';
import { ITEM_NAMES } from '../labels';
import { usePublicationMutation, useReview } from '../queries';
import { buildHref } from '../route';
import { useSession } from '../session/session';
import { CommandCopier } from './CommandCopier';

function Problems({ problems }: { problems: Problem[] }) {
  return (
    <Card
      title={`${formatCount(problems.length, 'thing')} to mend first`}
      description="Nothing is published until the whole draft is sound."
    >
      <ul className="list">
        {problems.map(({ kind, id, title, field, message }, index) => (
          <li key={index} className="item">
            <div>
              <a href={buildHref(kind, id, field)}>{title}</a> <span className="hint">{ITEM_NAMES[kind]}</span>
              <p className="error-text">{message}</p>
            </div>
          </li>
        ))}
      </ul>
    </Card>
  );
}

function Changes({ changes }: { changes: Change[] }) {
  return (
    <Card title="What will change" description={formatChangeCounts(tally(changes))}>
      <ul className="list">
        {changes.map(({ kind, id, title, type, fields }) => (
          <li key={buildHref(kind, id)} className="item">
            <div>
              {type === 'removed' ? <strong>{title}</strong> : <a href={buildHref(kind, id)}>{title}</a>}{' '}
              <span className="hint">{ITEM_NAMES[kind]}</span>
              <p className="hint">{formatFieldNames(fields)}</p>
            </div>
            <ChangeBadge type={type} />
          </li>
        ))}
      </ul>
    </Card>
  );
}

export function PublishPage() {
  const { client } = useSession();
  const review = useReview({ refetchOnMount: 'always' });
  const publishMutation = usePublicationMutation(client.publish);
  const { version, changes = [], problems = [] } = review.data ?? {};

  const publish = changes.length > 0 && (
    <ConfirmButton
      variant="primary"
      icon="publish"
      busy={publishMutation.isPending}
      disabled={problems.length > 0 || review.isFetching}
      dialogTitle="Publish to all learners?"
      message={`${formatChangeCounts(tally(changes))}. You can roll back from History.`}
      confirmLabel="Publish now"
      onConfirm={() => publishMutation.mutate(version)}
    >
      Publish {formatCount(changes.length, 'change')}
    </ConfirmButton>
  );
  return (
    <Page
      title="Publish"
      description="Everything that any editor has saved goes to learners together."
      actions={publish}
    >
      {publishMutation.error && <Notice tone="danger">{publishMutation.error.message}</Notice>}
      {publishMutation.data && (
        <Notice tone="success">
          Publication {publishMutation.data.number} is live. Learners get it the next time they open the app.
        </Notice>
      )}
      <UnsavedNotice kinds={ITEM_KINDS} />
      <QueryBoundary query={review}>
        {() => (
          <>
            {problems.length > 0 && <Problems problems={problems} />}
            {changes.length > 0 ? (
              <Changes changes={changes} />
            ) : (
              <EmptyCard
                icon="done"
                title="Nothing to publish"
                description="Learners see everything that is in the draft."
              />
            )}
          </>
        )}
      </QueryBoundary>
      <CommandCopier />
    </Page>
  );
}
