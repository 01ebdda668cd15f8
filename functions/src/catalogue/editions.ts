import type { Firestore } from 'firebase-admin/firestore';
import { toAuthoredCatalogue } from '../../../src/domain/admin/content';
import { createEdition } from '../../../src/domain/catalogue/edition';
import type { Language } from '../../../src/domain/language';
import { pack, type Packed } from '../http/packed';
import { createLiveReader, type Live } from './liveReader';

export function createEditionCache(db: Firestore): (language: Language) => Promise<Packed> {
  const readLive = createLiveReader(db);
  let cached: { live: Live; editions: Partial<Record<Language, Promise<Packed>>> } | undefined;
  return async (language) => {
    const live = await readLive();
    if (cached?.live !== live) cached = { live, editions: {} };
    cached.editions[language] ??= pack(
      'json',
      JSON.stringify(createEdition(toAuthoredCatalogue(live.items), language)),
    );
    return cached.editions[language];
  };
}
