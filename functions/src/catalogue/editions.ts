import type { Firestore } from 'firebase-admin/firestore';
import { createEdition } from '../../../src/domain/catalogue/edition';
import type { Language } from '../../../src/domain/language';
import { pack, type Packed } from '../http/packed';
import { followLive } from './followLive';

export function createEditionCache(db: Firestore): (language: Language) => Promise<Packed> {
  const liveEditions = followLive(db, (catalogue) => {
    const packed: Partial<Record<Language, Promise<Packed>>> = {};
    return (language: Language) =>
      (packed[language] ??= pack('json', JSON.stringify(createEdition(catalogue, language))));
  });
  return async (language) => (await liveEditions())(language);
}
