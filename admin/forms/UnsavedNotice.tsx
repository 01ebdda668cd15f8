import type { ItemKind } from '../../src/domain/admin/draft';
import { Notice } from '../components/Notice';
import { ITEM_NAMES } from '../labels';
import { buildHref } from '../route';
import { useSession } from '../session/session';
import { createFormStorage } from './formStorage';

export function UnsavedNotice({ kinds }: { kinds: readonly ItemKind[] }) {
  const { uid } = useSession();
  const forms = kinds.flatMap((kind) =>
    createFormStorage(uid, kind)
      .list()
      .map((form) => ({ kind, ...form })),
  );
  if (forms.length === 0) return null;
  return (
    <Notice tone="accent">
      <div className="row">
        You have changes that are not saved yet:
        {forms.map(({ kind, id, values }) => (
          <a key={buildHref(kind, id)} href={buildHref(kind, id)}>
            {values.title.en || `An untitled ${ITEM_NAMES[kind]}`}
          </a>
        ))}
      </div>
    </Notice>
  );
}
