import format1 from '../../fixtures/server-format-1.json';
import format2 from '../../fixtures/server-format-2.json';

const FIXTURES = { 1: format1, 2: format2 };

/** Loads a database in `format` with at least one document per collection. A fixture must never be regenerated. */
export async function loadFixture(db, format) {
  const batch = db.batch();
  for (const [path, data] of Object.entries(FIXTURES[format])) {
    batch.set(db.doc(path), { ...data, ...(data.bytes && { bytes: Buffer.from(data.bytes, 'base64') }) });
  }
  await batch.commit();
}
