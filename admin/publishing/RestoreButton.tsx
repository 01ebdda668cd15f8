import { useQueryClient } from '@tanstack/react-query';
import type { ItemLabel } from '../../src/domain/admin/item';
import { Button } from '../components/Button';
import { InlineError } from '../components/InlineError';
import { getEntryQueryKey, useRestoreMutation } from '../queries';
import { buildHref } from '../route';

/** Puts a removed item back in the draft and opens it. Without `publication`, it restores the last draft. */
export function RestoreButton({ item: { kind, id, title }, publication }: { item: ItemLabel; publication?: number }) {
  const queryClient = useQueryClient();
  const mutation = useRestoreMutation();

  function openItem() {
    void queryClient.invalidateQueries({ queryKey: getEntryQueryKey({ kind, id }) });
    location.assign(buildHref(kind, id));
  }

  return (
    <>
      <InlineError error={mutation.error} />
      <Button
        icon="undo"
        aria-label={`Restore ${title}`}
        busy={mutation.isPending}
        onClick={() => mutation.mutate({ kind, id, publication, basedOn: null }, { onSuccess: openItem })}
      >
        Restore
      </Button>
    </>
  );
}
