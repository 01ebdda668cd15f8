import type { Firestore } from 'firebase-admin/firestore';
import { roles } from '../firestore/layout';
import { ApiError } from '../ApiError';

/** Read on every request and never kept in a token, so that revoking takes effect at once. */
export async function requireEditor(db: Firestore, uid: string): Promise<void> {
  const role = (await roles(db).doc(uid).get()).data();
  if (!role?.editor) throw new ApiError('forbidden', 'This account is not an editor.');
}
