import { formatItemKey, getItemLabel } from '../../src/domain/admin/item';
import type { DraftEntry } from '../../src/domain/admin/protocol';
import { ITEM_NAMES } from '../../src/domain/admin/valueNames';
import { ConfirmButton } from '../components/ConfirmButton';
import { useDraftIndex } from '../draftIndex';
import { formatList } from '../formats';
import { RevertButton } from '../publishing/RevertButton';
import type { ItemEditing } from './useItemEditing';

interface ItemActionsProps {
  entry: DraftEntry;
  editing: ItemEditing;
  removalWarning: string;
}

export function ItemActions({ entry, editing, removalWarning }: ItemActionsProps) {
  const { items, labels } = useDraftIndex();
  const label = getItemLabel(entry.item);
  const summary = items.get(formatItemKey(label));
  const userTitles = summary?.usedBy.map((key) => `“${labels.get(key)?.title}”`) ?? [];
  const warning =
    userTitles.length > 0
      ? `It is used by ${formatList(userTitles)}. You will have to take it out of there before you can publish.`
      : removalWarning;
  return (
    <div className="tools">
      {summary?.change === 'changed' && (
        <RevertButton title={label.title} disabled={editing.isBusy} onConfirm={() => editing.revert(entry.version)} />
      )}
      <ConfirmButton
        variant="danger"
        icon="bin"
        dialogTitle={`Remove “${label.title}”?`}
        message={`${warning} You can restore it at the bottom of the list of ${label.kind}.`}
        confirmLabel={`Remove ${ITEM_NAMES[label.kind]}`}
        disabled={editing.isBusy}
        onConfirm={() => editing.remove(entry.version)}
      >
        Remove
      </ConfirmButton>
    </div>
  );
}
