import { valibotResolver } from '@hookform/resolvers/valibot';
import { useEffect, useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { differingFields } from '../../src/domain/admin/changes';
import { DRAFT_SCHEMAS, type Item, type ItemKind } from '../../src/domain/admin/draft';
import { useSession } from '../session/session';
import { createFormStorage, type StoredForm } from './formStorage';

/** Persists the form's values and base version on every change. */
export function usePersistedForm(kind: ItemKind, id: string, saved: StoredForm['base'], emptyItem: Item) {
  const { uid } = useSession();
  const formStorage = useMemo(() => createFormStorage(uid, kind), [uid, kind]);
  const [initialForm] = useState(() => formStorage.read(id) ?? { values: saved?.item ?? emptyItem, base: saved });
  const [base, setBase] = useState(initialForm.base);
  const schema = DRAFT_SCHEMAS[kind] as v.GenericSchema<Item>;
  const form = useForm<Item>({
    defaultValues: initialForm.values,
    resolver: valibotResolver(schema),
    mode: 'onTouched',
  });

  const values = useWatch({ control: form.control, compute: (all: Item) => all });
  const parsed = v.safeParse(schema, values);
  const isChanged = !parsed.success || differingFields(base?.item ?? emptyItem, parsed.output).length > 0;

  useEffect(() => {
    if (isChanged) formStorage.write(id, { values, base });
    else formStorage.remove(id);
  }, [formStorage, id, isChanged, values, base]);

  return {
    form,
    values,
    base,
    isChanged,
    /** Sets `next` as the base version, and resets the form to `values` if given. */
    rebase: (next: StoredForm['base'], values?: Item) => {
      setBase(next);
      if (values) form.reset(values);
    },
    /** Deletes the stored form. `nextForm` is stored under its own item id, for a newly created item. */
    close: (nextForm?: StoredForm) => {
      formStorage.remove(id);
      if (nextForm) formStorage.write(nextForm.values.id, nextForm);
      setBase(null);
      form.reset(emptyItem);
    },
  };
}
