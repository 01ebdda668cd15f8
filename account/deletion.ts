import axios from 'axios';
import { getAdditionalUserInfo, type Auth, type User } from 'firebase/auth';
import * as v from 'valibot';
import { finishSignIn } from '../admin/session/signIn';
import { ApiErrorSchema } from '../src/domain/apiError';
import type { Language } from '../src/domain/language';

/** The function's own timeout. Deleting a long history can take many seconds. */
const REQUEST_TIMEOUT_MS = 60_000;

export type DeletionState =
  | { step: 'signIn'; error?: 'signInFailed' | 'sessionExpired' | 'noAccount'; email?: string | null }
  | { step: 'confirm'; error?: 'deletionFailed'; user: User }
  | { step: 'deleted' };

/** Completes the sign-in whose response is in the URL, if there is one. */
export async function getInitialState(auth: Auth): Promise<DeletionState> {
  const { failed, credential } = await finishSignIn(auth);
  if (!credential) return { step: 'signIn', error: failed ? 'signInFailed' : undefined };
  const { user } = credential;
  if (!getAdditionalUserInfo(credential)?.isNewUser) return { step: 'confirm', user };
  // Firebase creates a user for an unknown Google account. Confirming its deletion would hide that the learner chose
  // the wrong account. The new user has no data, so a failure to remove it does not change the result.
  await user.delete().catch(() => undefined);
  return { step: 'signIn', error: 'noAccount', email: user.email };
}

function getApiErrorCode(error: unknown) {
  const body = v.safeParse(ApiErrorSchema, axios.isAxiosError(error) && error.response?.data);
  return body.success ? body.output.error.code : undefined;
}

export async function deleteAccount(apiUrl: string, user: User, language: Language): Promise<DeletionState> {
  try {
    const headers = { Authorization: `Bearer ${await user.getIdToken()}` };
    await axios.delete(`${apiUrl}/me`, {
      headers,
      params: { language },
      timeout: REQUEST_TIMEOUT_MS,
      validateStatus: (status) => status === 204,
    });
    return { step: 'deleted' };
  } catch (error) {
    const code = getApiErrorCode(error);
    // An earlier request succeeded, but its response was lost.
    if (code === 'account-deleted') return { step: 'deleted' };
    if (code === 'unauthenticated') return { step: 'signIn', error: 'sessionExpired' };
    return { step: 'confirm', error: 'deletionFailed', user };
  }
}
