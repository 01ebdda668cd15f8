import { useState } from 'react';
import { formatItemKey } from '../../src/domain/admin/item';
import type { ItemDiff } from '../../src/domain/admin/protocol';
import { Card, Page } from '../components/Page';
import { useDraftIndex } from '../draftIndex';
import { usePublicationDiffQuery } from '../queries';
import { DiffList } from './DiffList';
import { RestoreButton } from './RestoreButton';

export function PublicationPage({ number }: { number: number }) {
  const { items } = useDraftIndex();
  const [offset, setOffset] = useState(0);
  const query = usePublicationDiffQuery(number, { offset });
  const renderAction = (diff: ItemDiff) =>
    diff.type === 'removed' &&
    !items.has(formatItemKey(diff)) && <RestoreButton item={diff} publication={number - 1} />;
  return (
    <Page title={`Publication ${number}`} parent="history">
      <Card title="What it changed">
        <DiffList query={query} offset={offset} onOffsetChange={setOffset} renderAction={renderAction} />
      </Card>
    </Page>
  );
}
