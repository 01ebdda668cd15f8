import { initializeApp, type FirebaseOptions } from 'firebase/app';
import {
  connectAuthEmulator,
  GoogleAuthProvider,
  initializeAuth,
  signInWithCredential,
  type Auth,
  type Persistence,
  type UserCredential,
} from 'firebase/auth';

export interface SignInSettings {
  firebase: FirebaseOptions;
  google: { clientId: string; authorizationEndpoint: string };
  authEmulatorUrl?: string;
}

/** The value is the return URL fragment. A response whose `state` has no stored key is rejected (CSRF protection). */
const getStateStorageKey = (state: string) => `aplomb.console.signIn/${state}`;

export function createAuth({ firebase, authEmulatorUrl }: SignInSettings, persistence: Persistence): Auth {
  const auth = initializeAuth(initializeApp(firebase), { persistence });
  if (authEmulatorUrl) connectAuthEmulator(auth, authEmulatorUrl, { disableWarnings: true });
  return auth;
}

export function redirectToSignIn({ google }: SignInSettings): void {
  const state = crypto.getRandomValues(new Uint32Array(4)).join('-');
  sessionStorage.setItem(getStateStorageKey(state), location.hash);
  const query = new URLSearchParams({
    client_id: google.clientId,
    redirect_uri: location.origin + location.pathname,
    response_type: 'id_token',
    scope: 'openid profile email',
    prompt: 'select_account',
    nonce: state,
    state,
  });
  location.assign(`${google.authorizationEndpoint}?${query}`);
}

/** Signs in with the OpenID response in the URL fragment, if there is one. */
export async function finishSignIn(auth: Auth): Promise<{ failed: boolean; credential?: UserCredential }> {
  const response = new URLSearchParams(location.hash.slice(1));
  const [state, idToken] = [response.get('state'), response.get('id_token')];
  await auth.authStateReady();
  if (state === null) return { failed: false };
  const returnTo = sessionStorage.getItem(getStateStorageKey(state));
  sessionStorage.removeItem(getStateStorageKey(state));
  history.replaceState(null, '', location.pathname + (returnTo ?? ''));
  if (returnTo === null || idToken === null) return { failed: true };
  return signInWithCredential(auth, GoogleAuthProvider.credential(idToken)).then(
    (credential) => ({ failed: false, credential }),
    () => ({ failed: true }),
  );
}
