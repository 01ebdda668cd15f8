import { FirebaseAuthError } from 'firebase-admin/auth';
import * as logger from 'firebase-functions/logger';
import { DAY_MS } from '../../../src/domain/days';
import type { Language } from '../../../src/domain/language';
import type { Backend, Caller } from '../backend';
import type { Deletion } from '../firestore/documents';
import { deletions, entitlements, roles, subscriptionClaims, users } from '../firestore/layout';
import { DEFAULT_PROFILE_PREFERENCES } from '../sync/profilePreferences';
import { DELETION_EMAIL } from './deletionEmail';

/** How long a marker outlives the request, and a confirmation that cannot be sent is tried again. */
const MARKER_TTL_MS = 2 * DAY_MS;

/** Closes the account in one commit. Its marker lies outside the user's tree, which takes many commits to remove. */
function closeAccount({ db, now }: Backend, { uid, email }: Caller, language?: Language): Promise<Deletion> {
  return db.runTransaction(async (transaction) => {
    const user = await transaction.get(users(db).doc(uid));
    const earlier = (await transaction.get(deletions(db).doc(uid))).data();
    if (earlier) return earlier;
    const claims = await transaction.get(subscriptionClaims(db).where('uid', '==', uid));
    const deletion = {
      requestedAt: now(),
      finished: false,
      email,
      language: language ?? user.data()?.language ?? DEFAULT_PROFILE_PREFERENCES.language,
    };
    transaction.set(deletions(db).doc(uid), deletion);
    transaction.delete(user.ref).delete(entitlements(db).doc(uid)).delete(roles(db).doc(uid));
    for (const claim of claims.docs) transaction.delete(claim.ref);
    return deletion;
  });
}

/** Every step can be repeated. A failure is left to the next sweep. */
async function finishDeletion({ db, auth, mail, now }: Backend, uid: string, deletion: Deletion): Promise<void> {
  const { email, language, requestedAt } = deletion;
  try {
    await auth.deleteUser(uid).catch((error: unknown) => {
      if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) throw error;
    });
    await db.recursiveDelete(users(db).doc(uid));
    if (email && now() < requestedAt + MARKER_TTL_MS) await mail?.send({ to: email, ...DELETION_EMAIL[language] });
    await deletions(db)
      .doc(uid)
      .set({ ...deletion, finished: true, email: null });
  } catch (error) {
    logger.error(`The deletion of ${uid} did not finish`, error);
  }
}

/** `language` is the one that the app shows, which the server does not know of a learner who never chose one. */
export async function deleteAccount(backend: Backend, caller: Caller, language?: Language): Promise<void> {
  await finishDeletion(backend, caller.uid, await closeAccount(backend, caller, language));
}

export async function sweepDeletions(backend: Backend): Promise<void> {
  for (const marker of (await deletions(backend.db).get()).docs) {
    const deletion = marker.data();
    if (!deletion.finished) await finishDeletion(backend, marker.id, deletion);
    else if (backend.now() > deletion.requestedAt + MARKER_TTL_MS) await marker.ref.delete();
  }
}
