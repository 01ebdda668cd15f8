import { useMutation } from '@tanstack/react-query';
import * as v from 'valibot';
import { mergeEdits } from '../../src/domain/admin/merge';
import { DRAFT_SCHEMAS, type Item, type ItemKind } from '../../src/domain/admin/draft';
import { createItemId } from '../../src/domain/admin/itemId';
import type { DraftEntry } from '../../src/domain/admin/protocol';
import { hasErrorCode } from '../client';
import { useDraftCache } from '../queries';
import { buildHref, NEW_ITEM } from '../route';
import { useSession } from '../session/session';
import { usePersistedForm } from './usePersistedForm';

export interface EditTarget {
  kind: ItemKind;
  /** The item's id, or `NEW_ITEM`. */
  id: string;
  /** All items of its kind. */
  entries: readonly DraftEntry[];
  emptyItem: Item;
}

export function useItemEditing({ kind, id, entries, emptyItem }: EditTarget) {
  const { client } = useSession();
  const cache = useDraftCache();
  const latest = entries.find(({ item }) => item.id === id) ?? null;
  const { form, values, base, isChanged, rebase, close } = usePersistedForm(kind, id, latest, emptyItem);

  /** The refetch updates `latest`, which sets `hasConflict`. */
  const onError = (error: Error) => hasErrorCode(error, 'conflict', 'forbidden') && cache.refetch();

  const saveMutation = useMutation({
    mutationFn: async (item: Item) => {
      const itemId = id === NEW_ITEM ? createItemId(item.title.en, new Set(entries.map((entry) => entry.item.id))) : id;
      const [entry] = await client.save(kind, [{ item: { ...item, id: itemId }, basedOn: base?.version ?? null }]);
      if (!entry) throw new Error('Nothing was saved. Try again.');
      return entry;
    },
    // The form is not reset, so input typed during the request is preserved.
    onSuccess: (entry) => {
      cache.replace(kind, entry.item.id, entry);
      if (id === NEW_ITEM) close({ base: entry, values: { ...form.getValues(), id: entry.item.id } });
      else rebase(entry);
    },
    onError,
  });

  const removeMutation = useMutation({
    mutationFn: (version: string) => client.remove(kind, id, version),
    onSuccess: () => {
      cache.replace(kind, id);
      close();
    },
    onError,
  });

  const isBusy = saveMutation.isPending || removeMutation.isPending;
  return {
    form,
    values,
    base,
    latest,
    isChanged,
    isBusy,
    error: saveMutation.error ?? removeMutation.error,
    /** Another editor saved or removed the item after `base` was loaded. */
    hasConflict: !isBusy && latest?.version !== base?.version,
    save: form.handleSubmit((item) => {
      removeMutation.reset();
      saveMutation.mutate(item, { onSuccess: (entry) => location.replace(buildHref(kind, entry.item.id)) });
    }),
    remove: () => {
      if (base) removeMutation.mutate(base.version, { onSuccess: () => location.replace(buildHref(kind)) });
    },
    discard: () => {
      saveMutation.reset();
      removeMutation.reset();
      rebase(latest, latest?.item ?? emptyItem);
    },
    mergeWithLatest: form.handleSubmit((local) => {
      saveMutation.reset();
      rebase(latest, base && latest ? v.parse(DRAFT_SCHEMAS[kind], mergeEdits(base.item, local, latest.item)) : local);
    }),
  };
}

export type ItemEditing = ReturnType<typeof useItemEditing>;
