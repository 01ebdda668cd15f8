import type { Firestore } from 'firebase-admin/firestore';
import { toAuthoredCatalogue } from '../../../src/domain/admin/content';
import { indexEdition } from '../../../src/domain/catalogue/catalogue';
import { createEdition, type AuthoredCatalogue } from '../../../src/domain/catalogue/edition';
import type { Language } from '../../../src/domain/language';
import { getFreeMediaIds } from '../../../src/domain/mediaAccess';
import { pack, type Packed } from '../http/packed';
import { createLiveReader, type Live } from './liveReader';

/** The public responses about the live catalogue. Each is computed once for each publication. */
export function createEditionCache(db: Firestore) {
  const readLive = createLiveReader(db);
  let cached: { live: Live; responses: Record<string, Promise<Packed>> } | undefined;

  async function getResponse(key: string, createBody: (catalogue: AuthoredCatalogue) => object): Promise<Packed> {
    const live = await readLive();
    if (cached?.live !== live) cached = { live, responses: {} };
    return (cached.responses[key] ??= pack('json', JSON.stringify(createBody(toAuthoredCatalogue(live.items)))));
  }

  return {
    getEdition: (language: Language) => getResponse(language, (catalogue) => createEdition(catalogue, language)),
    getFreeMedia: () =>
      getResponse('freeMedia', (catalogue) => ({
        mediaIds: [...getFreeMediaIds(indexEdition(createEdition(catalogue, 'en')))],
      })),
  };
}
