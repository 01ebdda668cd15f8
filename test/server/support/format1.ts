import stored from '../../fixtures/server-format-1.json';

/** Loads a format 1 database with at least one document per collection. The fixture must never be regenerated. */
export async function loadFormat1(db) {
  const batch = db.batch();
  for (const [path, data] of Object.entries(stored)) {
    batch.set(db.doc(path), { ...data, ...(data.bytes && { bytes: Buffer.from(data.bytes, 'base64') }) });
  }
  await batch.commit();
}
