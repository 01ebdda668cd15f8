import * as v from 'valibot';
import type { Item, ItemKind } from '../../src/domain/admin/draft';

/** Unsaved values may be invalid, so only `id` and `title.en` are checked. */
const FormValuesSchema = v.custom<Item>((values) =>
  v.is(v.object({ id: v.string(), title: v.object({ en: v.string() }) }), values),
);

const StoredFormSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    values: FormValuesSchema,
    /** The saved version that `values` is based on, or null for a new item. */
    base: v.nullable(v.object({ item: FormValuesSchema, version: v.string() })),
  }),
);
export type StoredForm = v.InferOutput<typeof StoredFormSchema>;

/** Persists unsaved forms in localStorage by `uid`, so they survive a reload and a sign-out. */
export function createFormStorage(uid: string, kind: ItemKind) {
  const prefix = `aplomb.console.unsaved.1/${uid}/${kind}/`;

  function read(id: string): StoredForm | undefined {
    const stored = v.safeParse(StoredFormSchema, localStorage.getItem(prefix + id));
    return stored.success ? stored.output : undefined;
  }

  return {
    read,
    write: (id: string, storedForm: StoredForm) => localStorage.setItem(prefix + id, JSON.stringify(storedForm)),
    remove: (id: string) => localStorage.removeItem(prefix + id),
    list: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length))
        .flatMap((id) => {
          const storedForm = read(id);
          return storedForm ? [{ id, values: storedForm.values }] : [];
        }),
  };
}
