import type { AdminClient } from '../../admin/client';
import { ITEM_KINDS } from '../../src/domain/admin/draft';
import { MAX_SAVES } from '../../src/domain/admin/protocol';
import type { AuthoredCatalogue } from '../../src/domain/catalogue/edition';

/** Makes the draft and the live catalogue exactly this one, whatever editors had made of them. */
export async function replaceCatalogue(client: AdminClient, catalogue: AuthoredCatalogue) {
  for (const kind of ITEM_KINDS) {
    const versions = new Map((await client.list(kind)).map(({ item, version }) => [item.id, version]));
    const saves = catalogue[kind].map((item) => ({ item, basedOn: versions.get(item.id) ?? null }));
    for (const { item } of saves) versions.delete(item.id);
    for (const [id, version] of versions) await client.remove(kind, id, version);
    while (saves.length > 0) await client.save(kind, saves.splice(0, MAX_SAVES));
  }
  return client.publish();
}
