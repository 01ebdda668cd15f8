import { QueryClientProvider } from '@tanstack/react-query';
import type { Auth, User } from 'firebase/auth';
import { useCallback, useMemo, useState, useSyncExternalStore, type ReactNode } from 'react';
import { createAdminClient } from '../client';
import { Button } from '../components/Button';
import { AuthPage } from '../components/AuthPage';
import { Notice } from '../components/Notice';
import { createQueryClient } from '../queries';
import { SessionContext, type Session } from './session';

interface SessionProviderProps extends Pick<Session, 'apiUrl' | 'getMediaUrl'> {
  auth: Auth;
  children: ReactNode;
}

function SessionProvider({ auth, user, apiUrl, getMediaUrl, children }: SessionProviderProps & { user: User }) {
  const [queryClient] = useState(createQueryClient);
  const session = useMemo(
    (): Session => ({
      uid: user.uid,
      email: user.email,
      apiUrl,
      getMediaUrl,
      client: createAdminClient(apiUrl, () => user.getIdToken()),
      refreshIdToken: () => user.getIdToken(true),
      signOut: () => void auth.signOut(),
    }),
    [auth, user, apiUrl, getMediaUrl],
  );
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}

export function SignInGate({
  failed,
  onSignIn,
  ...providerProps
}: SessionProviderProps & { failed: boolean; onSignIn: () => void }) {
  const { auth } = providerProps;
  const subscribe = useCallback((onChange: () => void) => auth.onAuthStateChanged(onChange), [auth]);
  const user = useSyncExternalStore(subscribe, () => auth.currentUser);
  if (user) return <SessionProvider key={user.uid} user={user} {...providerProps} />;
  return (
    <AuthPage title="The console">
      <p>Write, translate and publish the exercises, programmes and terms that learners see in the app.</p>
      {failed && <Notice tone="danger">You were not signed in. Check your connection and try again.</Notice>}
      <Button variant="primary" onClick={onSignIn}>
        Continue with Google
      </Button>
    </AuthPage>
  );
}
