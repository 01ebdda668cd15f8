import { MAX_SAVE_BYTES, MAX_SAVES } from './protocol';

/** Leaves room for the request's envelope and separators. */
const MAX_BATCH_BYTES = MAX_SAVE_BYTES - 10_000;

/** Splits `saves` into batches that each fit one request and one Firestore commit. */
export function splitIntoBatches<Save>(saves: readonly Save[]): Save[][] {
  const encoder = new TextEncoder();
  const batches: { saves: Save[]; byteCount: number }[] = [];
  for (const save of saves) {
    const byteCount = encoder.encode(JSON.stringify(save)).length;
    const batch = batches.at(-1);
    if (batch && batch.saves.length < MAX_SAVES && batch.byteCount + byteCount <= MAX_BATCH_BYTES) {
      batch.saves.push(save);
      batch.byteCount += byteCount;
    } else {
      batches.push({ saves: [save], byteCount });
    }
  }
  return batches.map((batch) => batch.saves);
}
