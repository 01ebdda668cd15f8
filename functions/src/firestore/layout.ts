import type { DocumentData, Firestore, FirestoreDataConverter } from 'firebase-admin/firestore';
import * as v from 'valibot';
import type { ItemKind } from '../../../src/domain/admin/item';
import * as documents from './documents';

function createConverter<Value extends DocumentData>(
  schema: v.GenericSchema<unknown, Value>,
): FirestoreDataConverter<Value> {
  return { toFirestore: (value: DocumentData) => value, fromFirestore: (stored) => v.parse(schema, stored.data()) };
}

const DRAFT_COLLECTIONS: Record<ItemKind, string> = {
  exercises: 'draftExercises',
  programmes: 'draftProgrammes',
  terms: 'draftTerms',
};

export const users = (db: Firestore) => db.collection('users').withConverter(createConverter(documents.UserSchema));

export const records = (db: Firestore, uid: string) =>
  users(db).doc(uid).collection('records').withConverter(createConverter(documents.StoredRecordSchema));

export const goalProgress = (db: Firestore, uid: string) =>
  users(db).doc(uid).collection('goalProgress').withConverter(createConverter(documents.GoalProgressSchema));

export const entitlements = (db: Firestore) =>
  db.collection('entitlements').withConverter(createConverter(documents.AccountPurchasesSchema));

export const subscriptionClaims = (db: Firestore) =>
  db.collection('subscriptionClaims').withConverter(createConverter(documents.ClaimSchema));

export const roles = (db: Firestore) => db.collection('roles').withConverter(createConverter(documents.RoleSchema));

export const deletions = (db: Firestore) =>
  db.collection('deletions').withConverter(createConverter(documents.DeletionSchema));

export const drafts = (db: Firestore, kind: ItemKind) =>
  db.collection(DRAFT_COLLECTIONS[kind]).withConverter(createConverter(documents.StoredDraftSchema));

export const publications = (db: Firestore) =>
  db.collection('publications').withConverter(createConverter(documents.StoredPublicationSchema));

export const chunks = (db: Firestore, publication: number) =>
  publications(db).doc(String(publication)).collection('chunks').withConverter(createConverter(documents.ChunkSchema));

export const livePointer = (db: Firestore) =>
  db.doc('catalogue/live').withConverter(createConverter(documents.StoredPublicationSchema));

/** Format 1's record of the last import. The next import replaces it with `lastImportChunks`. */
export const lastImport = (db: Firestore) =>
  db.doc('catalogue/lastImport').withConverter(createConverter(documents.LastImportSchema));

export const lastImportChunks = (db: Firestore) =>
  lastImport(db).collection('chunks').withConverter(createConverter(documents.ChunkSchema));
