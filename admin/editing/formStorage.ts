import * as v from 'valibot';
import { DRAFT_SCHEMAS } from '../../src/domain/admin/draftSchemas';
import { assignElementKeys } from '../../src/domain/admin/elementKeys';
import type { Item, ItemKind } from '../../src/domain/admin/item';
import type { DraftEntry } from '../../src/domain/admin/protocol';
import { createEmptyItem, hasUnsavedChanges } from './formValues';

export interface FormSnapshot {
  values: Item;
  /** The saved version that `values` is an edit of, or null for a new item. */
  base: Pick<DraftEntry, 'item' | 'version'> | null;
  /** What was sent since `base` without a successful response. The server may have stored any of them. */
  sentItems: Item[];
}

function createSnapshotSchema(kind: ItemKind) {
  const item: v.GenericSchema<unknown, Item> = DRAFT_SCHEMAS[kind];
  return v.pipe(
    v.string(),
    v.parseJson(),
    v.object({
      // Unsaved values may be invalid.
      values: v.looseObject({ id: v.string() }),
      base: v.nullable(v.object({ item, version: v.string() })),
      sentItems: v.optional(v.array(item), []),
    }),
    // A format 1 form lacks element keys and the newer fields.
    v.transform(({ values, base: storedBase, sentItems }): FormSnapshot => {
      const base = storedBase && { ...storedBase, item: assignElementKeys(storedBase.item) };
      const completeValues = assignElementKeys({ ...createEmptyItem(kind), ...values }, base ? [base.item] : []);
      return { values: completeValues, base, sentItems };
    }),
  );
}

/** Persists unsaved forms in localStorage by `uid`, so they survive a reload and a sign-out. All tabs share them. */
export function createFormStorage(uid: string, kind: ItemKind) {
  const prefix = `aplomb.console.unsaved.1/${uid}/${kind}/`;
  const SnapshotSchema = createSnapshotSchema(kind);

  function read(id: string): FormSnapshot | undefined {
    const stored = v.safeParse(SnapshotSchema, localStorage.getItem(prefix + id));
    return stored.success ? stored.output : undefined;
  }

  const remove = (id: string) => localStorage.removeItem(prefix + id);

  return {
    read,
    remove,
    /** Removes the form instead if it has nothing to save. */
    write(id: string, snapshot: FormSnapshot) {
      if (!hasUnsavedChanges(snapshot.values, snapshot.base?.item ?? createEmptyItem(kind))) return remove(id);
      localStorage.setItem(prefix + id, JSON.stringify(snapshot));
    },
    list: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length))
        .flatMap((id) => {
          const snapshot = read(id);
          return snapshot ? [{ id, values: snapshot.values }] : [];
        }),
    /** Calls `listener` when another tab writes or removes the form `id`. */
    subscribe(id: string, listener: () => void) {
      const handleStorage = ({ key }: StorageEvent) => key === prefix + id && listener();
      addEventListener('storage', handleStorage);
      return () => removeEventListener('storage', handleStorage);
    },
  };
}
