import { formatItemKey, type ItemReference } from '../../src/domain/admin/item';
import { ITEM_NAMES } from '../../src/domain/admin/valueNames';
import { EmptyCard, Page } from '../components/Page';
import { useDraftIndex } from '../draftIndex';
import { RestoreButton } from '../publishing/RestoreButton';

export function MissingItemPage({ reference }: { reference: ItemReference }) {
  const label = useDraftIndex().labels.get(formatItemKey(reference));
  return (
    <Page title={label?.title ?? `No such ${ITEM_NAMES[reference.kind]}`} parent={reference.kind}>
      <EmptyCard
        icon={label ? 'bin' : 'search'}
        title="It is not in the draft"
        description={label ? 'It has been removed.' : 'Check the address, or look for it in the list.'}
        actions={label && <RestoreButton item={label} />}
      />
    </Page>
  );
}
