import { maybeCompleteAuthSession } from 'expo-web-browser';
import { FirebaseError, initializeApp, type FirebaseOptions } from 'firebase/app';
import {
  AuthErrorCodes,
  connectAuthEmulator,
  GoogleAuthProvider,
  initializeAuth,
  signInWithCredential,
} from 'firebase/auth';
import type { AuthService } from './AuthService';
import { googleIdToken } from './googleIdToken';
import type { OpenIdProvider } from './openIdProvider';
import { persistence } from './persistence';

export interface SignInSettings {
  firebase: FirebaseOptions;
  google: OpenIdProvider;
  authEmulatorUrl?: string;
}

const SIGN_IN_ENDED: string[] = [
  AuthErrorCodes.TOKEN_EXPIRED,
  AuthErrorCodes.USER_DISABLED,
  AuthErrorCodes.INVALID_AUTH,
  'auth/invalid-refresh-token',
];

export function createFirebaseAuth({ firebase, google, authEmulatorUrl }: SignInSettings): AuthService {
  // On the web the sign-in popup redirects to the app, and this posts the result to its opener. A no-op on phones.
  maybeCompleteAuthSession();
  const auth = initializeAuth(initializeApp(firebase), { persistence });
  if (authEmulatorUrl) connectAuthEmulator(auth, authEmulatorUrl, { disableWarnings: true });

  return {
    async signIn() {
      try {
        const idToken = await googleIdToken(google);
        if (idToken === null) return { ok: false, failure: 'cancelled' };
        const { user } = await signInWithCredential(auth, GoogleAuthProvider.credential(idToken));
        return { ok: true, account: { uid: user.uid, email: user.email, displayName: user.displayName } };
      } catch {
        return { ok: false, failure: 'failed' };
      }
    },
    signOut: () => auth.signOut(),
    async idToken(uid) {
      await auth.authStateReady();
      if (auth.currentUser?.uid !== uid) return null;
      try {
        return await auth.currentUser.getIdToken();
      } catch (error) {
        if (error instanceof FirebaseError && SIGN_IN_ENDED.includes(error.code)) return null;
        throw error;
      }
    },
  };
}
