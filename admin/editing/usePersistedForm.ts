import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { isSameContent } from '../../src/domain/admin/content';
import type { Item, ItemReference } from '../../src/domain/admin/item';
import type { DraftEntry } from '../../src/domain/admin/protocol';
import { useSession } from '../session/session';
import { createFormResolver } from './formResolver';
import { createFormStorage, type FormSnapshot } from './formStorage';
import { createEmptyItem, hasUnsavedChanges, toFormValues } from './formValues';

/** True if `entry` is the result of a save whose response did not reach the form. */
export function isOwnSave(entry: DraftEntry | null, sentItems: readonly Item[]): boolean {
  return sentItems.some((item) => isSameContent(item, entry?.item));
}

/**
 * A form that is written to localStorage on every edit, and that follows edits to the same item in other tabs.
 * `refetchLatest` is called when another tab may have saved.
 */
export function usePersistedForm({ kind, id }: ItemReference, latest: DraftEntry | null, refetchLatest: () => void) {
  const { uid } = useSession();
  const storage = useMemo(() => createFormStorage(uid, kind), [uid, kind]);
  const emptyItem = useMemo(() => createEmptyItem(kind), [kind]);
  const resolver = useMemo(() => createFormResolver(kind), [kind]);
  const createSnapshot = (base: FormSnapshot['base'], values = base?.item ?? emptyItem): FormSnapshot => ({
    values,
    base,
    sentItems: [],
  });

  const [initialSnapshot] = useState(() => storage.read(id) ?? createSnapshot(latest));
  const [origin, setOrigin] = useState<Omit<FormSnapshot, 'values'>>(initialSnapshot);
  const form = useForm<Item>({ defaultValues: toFormValues(initialSnapshot.values), resolver, mode: 'onTouched' });
  const values = useWatch({ control: form.control, compute: (all: Item) => all });

  const { sentItems } = origin;
  const base = isOwnSave(latest, sentItems) ? latest : origin.base;

  function loadSnapshot(snapshot: FormSnapshot) {
    setOrigin(snapshot);
    form.reset(toFormValues(snapshot.values));
  }

  const handleEdit = useEffectEvent((edited: Item) => storage.write(id, { values: edited, base, sentItems }));
  useEffect(
    // A reset has no field name. Writing it back would overwrite newer input from the tab that caused it.
    () => form.subscribe({ formState: { values: true }, callback: ({ name, values }) => name && handleEdit(values) }),
    [form],
  );

  const handleOtherTab = useEffectEvent(() => {
    const snapshot = storage.read(id);
    loadSnapshot(snapshot ?? createSnapshot(latest));
    if (snapshot?.base?.version !== latest?.version) refetchLatest();
  });
  useEffect(() => storage.subscribe(id, () => handleOtherTab()), [storage, id]);

  return {
    form,
    values,
    base,
    sentItems,
    isChanged: hasUnsavedChanges(values, base?.item ?? emptyItem),
    /** Replaces the form with `nextValues`, or with the item of `nextBase`. */
    reset(nextBase: FormSnapshot['base'], nextValues?: Item) {
      const snapshot = createSnapshot(nextBase, nextValues);
      storage.write(id, snapshot);
      loadSnapshot(snapshot);
    },
    recordSent(item: Item) {
      const snapshot = { values: form.getValues(), base, sentItems: [...sentItems, item] };
      storage.write(id, snapshot);
      setOrigin(snapshot);
    },
    /** Keeps what was typed during the request. A new item's form moves to its id. Also works after unmounting. */
    recordSaved(entry: DraftEntry) {
      const currentValues = storage.read(id)?.values ?? form.getValues();
      const snapshot = createSnapshot(entry, { ...currentValues, id: entry.item.id });
      storage.write(entry.item.id, snapshot);
      if (id === entry.item.id) setOrigin(snapshot);
      else storage.remove(id);
    },
  };
}
