import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { getTitleText, type Item, type ItemReference } from '../../src/domain/admin/item';
import { createItemId } from '../../src/domain/admin/itemId';
import type { DraftEntry, Save } from '../../src/domain/admin/protocol';
import { trackTranslations } from '../../src/domain/admin/translations';
import { useDraftIndex } from '../draftIndex';
import { getEntryQueryKey } from '../queries';
import { buildHref, isNewItemId } from '../route';
import { useSession } from '../session/session';
import { toFormValues } from './formValues';
import { isOwnSave, usePersistedForm } from './usePersistedForm';

/** `latest` is the item's newest known version on the server, or null if it is new or removed. */
export function useItemEditing(reference: ItemReference, latest: DraftEntry | null) {
  const { kind, id } = reference;
  const { client } = useSession();
  const { labels } = useDraftIndex();
  const queryClient = useQueryClient();
  const queryKey = getEntryQueryKey(reference);
  const refetchLatest = () => queryClient.invalidateQueries({ queryKey });
  const persisted = usePersistedForm(reference, latest, () => void refetchLatest());
  const { form, values, base, sentItems, isChanged } = persisted;

  function setLatest(entry: DraftEntry | null) {
    void queryClient.cancelQueries({ queryKey });
    // Unlike `setQueryData`, this leaves no cached copy behind if the editor has left the page.
    queryClient.setQueriesData({ queryKey }, entry);
  }

  /** Also asks the server, because the overview may predate a colleague's new item. */
  async function findUnusedId(title: string): Promise<string> {
    const usedIds = new Set([...labels.values()].filter((label) => label.kind === kind).map((label) => label.id));
    let candidateId = createItemId(kind, title, usedIds);
    while (await client.getEntry({ kind, id: candidateId })) {
      candidateId = createItemId(kind, title, usedIds.add(candidateId));
    }
    return candidateId;
  }

  async function prepareFirstSave(item: Item): Promise<Save> {
    for (const sentId of new Set(sentItems.map((sent) => sent.id))) {
      const entry = await client.getEntry({ kind, id: sentId });
      if (entry && isOwnSave(entry, sentItems)) return { item: { ...item, id: sentId }, basedOn: entry.version };
    }
    return { item: { ...item, id: await findUnusedId(getTitleText(item).en) }, basedOn: null };
  }

  const mutationOptions = { mutationKey: queryKey, onError: refetchLatest };
  const saveMutation = useMutation({
    ...mutationOptions,
    async mutationFn(item: Item) {
      const save = isNewItemId(id) ? await prepareFirstSave(item) : { item, basedOn: base?.version ?? null };
      persisted.recordSent(save.item);
      const [entry] = await client.save(kind, [save]);
      if (!entry) throw new Error('Nothing was saved. Try again.');
      return entry;
    },
    onSuccess(entry) {
      if (!isNewItemId(id)) setLatest(entry);
      persisted.recordSaved(entry);
    },
  });
  const removeMutation = useMutation({
    ...mutationOptions,
    mutationFn: (version: string) => client.remove(kind, id, version),
    onSuccess: () => persisted.reset(latest),
  });
  const revertMutation = useMutation({
    ...mutationOptions,
    mutationFn: (version: string) => client.restore({ kind, id, basedOn: version }),
    onSuccess(entry) {
      setLatest(entry);
      persisted.reset(entry);
    },
  });
  const mutations = [saveMutation, removeMutation, revertMutation];
  const clearErrors = () => mutations.forEach((mutation) => mutation.reset());

  const isBusy = useIsMutating({ mutationKey: queryKey }) > 0;
  const isStale = !isBusy && latest?.version !== base?.version;

  // A form with nothing to save follows the server, and discards the record of a save whose response was lost.
  const needsReload = !isChanged && !isBusy && (isStale || sentItems.length > 0);
  const loadLatest = useEffectEvent(() => persisted.reset(latest));
  useEffect(() => {
    if (needsReload) loadLatest();
  }, [needsReload, latest]);

  return {
    form,
    /** The form's values, trimmed and with their outdated translations marked. */
    item: trackTranslations(toFormValues(values), base?.item),
    base,
    latest,
    isChanged,
    isBusy,
    /** Another editor saved or removed the item after `base` was loaded. */
    hasConflict: isStale && isChanged,
    // A save can fail after the server has stored it, which leaves nothing unsaved.
    error: (isChanged ? saveMutation.error : null) ?? removeMutation.error ?? revertMutation.error,
    save: form.handleSubmit((item) => {
      // Validation is asynchronous, so a double click can get here twice before the next render.
      if (queryClient.isMutating({ mutationKey: queryKey })) return;
      clearErrors();
      saveMutation.mutate(item, { onSuccess: (entry) => location.replace(buildHref(kind, entry.item.id)) });
    }),
    remove(version: string) {
      clearErrors();
      removeMutation.mutate(version, { onSuccess: () => location.replace(buildHref(kind)) });
    },
    revert(version: string) {
      clearErrors();
      revertMutation.mutate(version);
    },
    /** Makes `latest` the base, and replaces the form with `item` or with the latest item. */
    rebase(item?: Item) {
      clearErrors();
      persisted.reset(latest, item);
    },
  };
}

export type ItemEditing = ReturnType<typeof useItemEditing>;
