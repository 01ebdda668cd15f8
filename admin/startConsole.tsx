import { browserLocalPersistence } from 'firebase/auth';
import { createRoot } from 'react-dom/client';
import { AuthPage } from './components/AuthPage';
import { ConsoleLayout } from './ConsoleLayout';
import type { Session } from './session/session';
import { finishSignIn, redirectToSignIn, createAuth, type SignInSettings } from './session/signIn';
import { SignInGate } from './session/SignInGate';
import './styles/index.css';

interface ConsoleSettings extends Pick<Session, 'apiUrl' | 'getMediaUrl'> {
  signIn: SignInSettings | null;
}

export async function startConsole({ signIn, ...addresses }: ConsoleSettings): Promise<void> {
  document.title = 'Console · Aplomb';
  const root = createRoot(document.body.appendChild(document.createElement('div')));
  if (!signIn) {
    return root.render(
      <AuthPage title="Sign-in is not set up">
        <p>
          This console was built without its sign-in settings. Ask whoever looks after Aplomb to add them and deploy it
          again.
        </p>
      </AuthPage>,
    );
  }
  const auth = createAuth(signIn, browserLocalPersistence);
  const { failed } = await finishSignIn(auth);
  root.render(
    <SignInGate auth={auth} failed={failed} onSignIn={() => redirectToSignIn(signIn)} {...addresses}>
      <ConsoleLayout />
    </SignInGate>,
  );
}
