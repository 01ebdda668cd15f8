import type { AdminClient } from '../../admin/client';
import { splitIntoBatches } from '../../src/domain/admin/batches';
import { ITEM_KINDS } from '../../src/domain/admin/item';
import type { AuthoredCatalogue } from '../../src/domain/catalogue/edition';

/** Makes the draft and the live catalogue exactly this one, whatever editors had made of them. */
export async function replaceCatalogue(client: AdminClient, catalogue: AuthoredCatalogue) {
  for (const kind of ITEM_KINDS) {
    const versions = new Map((await client.list(kind)).map(({ item, version }) => [item.id, version]));
    const saves = catalogue[kind].map((item) => ({ item, basedOn: versions.get(item.id) ?? null }));
    for (const { item } of saves) versions.delete(item.id);
    for (const [id, version] of versions) await client.remove(kind, id, version);
    for (const batch of splitIntoBatches(saves)) await client.save(kind, batch);
  }
  return client.publish();
}
