import { useIsMutating } from '@tanstack/react-query';
import { getTitleText, type ItemKind } from '../../src/domain/admin/item';
import { ITEM_NAMES } from '../../src/domain/admin/valueNames';
import { Notice } from '../components/Notice';
import { buildHref } from '../route';
import { useSession } from '../session/session';
import { createFormStorage } from './formStorage';

export function UnsavedNotice({ kinds }: { kinds: readonly ItemKind[] }) {
  const { uid } = useSession();
  const isSaving = useIsMutating() > 0;
  const forms = kinds.flatMap((kind) =>
    createFormStorage(uid, kind)
      .list()
      .map((form) => ({ kind, ...form })),
  );
  if (isSaving || forms.length === 0) return null;
  return (
    <Notice tone="accent">
      <div className="row">
        You have changes that are not saved yet:
        {forms.map(({ kind, id, values }) => (
          <a key={buildHref(kind, id)} href={buildHref(kind, id)}>
            {getTitleText(values).en || `An untitled ${ITEM_NAMES[kind]}`}
          </a>
        ))}
      </div>
    </Notice>
  );
}
