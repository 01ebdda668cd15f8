import type { Account } from '../../domain/account';

/** `failed` covers both no network and a refusal. `unavailable` is a build without sign-in settings. */
export type SignInFailure = 'cancelled' | 'failed' | 'unavailable';
export type SignInResult = { ok: true; account: Account } | { ok: false; failure: SignInFailure };

export interface AuthService {
  signIn(): Promise<SignInResult>;
  signOut(): Promise<void>;
  /** A token for this account and no other, or null if its sign-in has ended. Rejects when offline. */
  idToken(uid: string): Promise<string | null>;
}

export const NO_SIGN_IN: AuthService = {
  signIn: () => Promise.resolve({ ok: false, failure: 'unavailable' }),
  signOut: () => Promise.resolve(),
  idToken: () => Promise.resolve(null),
};
