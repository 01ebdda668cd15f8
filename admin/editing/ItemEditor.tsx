import { useEffect, useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { getItemTitle, type ItemKind } from '../../src/domain/admin/item';
import { validateItem } from '../../src/domain/admin/problems';
import type { DraftEntry } from '../../src/domain/admin/protocol';
import { ITEM_NAMES } from '../../src/domain/admin/valueNames';
import { Page } from '../components/Page';
import { QueryBoundary } from '../components/QueryBoundary';
import { useDraftIndex } from '../draftIndex';
import { formatDateTime } from '../formats';
import { EditorContext } from '../forms/editorContext';
import { useEntryQuery } from '../queries';
import { createRandomKey } from '../randomKey';
import { buildHref, isNewItemId, NEW_ITEM } from '../route';
import { useSession } from '../session/session';
import { createFormStorage } from './formStorage';
import { ItemActions } from './ItemActions';
import { MissingItemPage } from './MissingItemPage';
import { SaveBar } from './SaveBar';
import { UsedByCard } from './UsedByCard';
import { useItemEditing } from './useItemEditing';

export interface EditorProps {
  id: string;
  focusedField: string | undefined;
}

interface ItemEditorProps extends EditorProps {
  kind: ItemKind;
  removalWarning: string;
  children: ReactNode;
}

function ItemForm(props: ItemEditorProps & { latest: DraftEntry | null }) {
  const { kind, id, latest, focusedField, removalWarning, children } = props;
  const reference = { kind, id };
  const draftIndex = useDraftIndex();
  const editing = useItemEditing(reference, latest);
  const { form, item, base } = editing;
  // Publish validation starts after the first save.
  const problems = base ? validateItem(item, draftIndex) : [];

  useEffect(() => {
    if (focusedField) document.getElementsByName(focusedField)[0]?.focus();
  }, [focusedField]);

  if (!isNewItemId(id) && !base && !editing.isChanged) return <MissingItemPage reference={reference} />;
  return (
    <Page
      title={base ? getItemTitle(base.item) : `New ${ITEM_NAMES[kind]}`}
      description={
        latest
          ? `${latest.item.id} · saved by ${latest.updatedBy} on ${formatDateTime(latest.updatedAt)}`
          : 'You can save it unfinished. Learners see nothing until you publish.'
      }
      parent={kind}
      actions={latest && <ItemActions entry={latest} editing={editing} removalWarning={removalWarning} />}
    >
      <FormProvider {...form}>
        <EditorContext value={{ item, problems, savedVersion: base?.version }}>
          <form className="stack" noValidate onSubmit={(event) => void editing.save(event)}>
            {children}
            <UsedByCard reference={reference} />
            <SaveBar editing={editing} problems={problems} />
          </form>
        </EditorContext>
      </FormProvider>
    </Page>
  );
}

export function ItemEditor(props: ItemEditorProps) {
  const { kind, id } = props;
  const { uid } = useSession();
  const query = useEntryQuery({ kind, id });
  // Each new item gets a route of its own, so that two tabs can write two items. Format 1 stored one under `NEW_ITEM`.
  const [needsOwnRoute] = useState(() => id === NEW_ITEM && !createFormStorage(uid, kind).read(id));

  useEffect(() => {
    if (needsOwnRoute) location.replace(buildHref(kind, `${NEW_ITEM}-${createRandomKey()}`));
  }, [kind, needsOwnRoute]);

  if (needsOwnRoute) return null;
  return <QueryBoundary query={query}>{(latest) => <ItemForm {...props} latest={latest} />}</QueryBoundary>;
}
