import type { Firestore } from 'firebase-admin/firestore';
import type { Backend } from '../backend';
import { createDraftReader, type Draft } from './draftReader';
import { createLiveReader, type Live } from './liveReader';
import { createMediaChecker } from './mediaChecker';

/** Firestore with this function instance's caches of the catalogue. */
export interface CatalogueStore {
  db: Firestore;
  readDraft: () => Promise<Draft>;
  readLive: () => Promise<Live>;
  findMissingMedia: (mediaIds: string[]) => Promise<string[]>;
}

export function createCatalogueStore(backend: Backend): CatalogueStore {
  const { db } = backend;
  return {
    db,
    readDraft: createDraftReader(db),
    readLive: createLiveReader(db),
    findMissingMedia: createMediaChecker(backend),
  };
}
