import { AuthPage } from '../components/AuthPage';
import { Button } from '../components/Button';
import { useSession } from './session';

export function NotAnEditorPage({ isChecking, onCheck }: { isChecking: boolean; onCheck: () => void }) {
  const { email, signOut } = useSession();
  return (
    <AuthPage title="The console is for editors">
      <p>You are signed in as {email}, who is not an editor. Ask whoever looks after Aplomb to make you one.</p>
      <div className="row">
        <Button variant="primary" busy={isChecking} onClick={onCheck}>
          Check again
        </Button>
        <Button onClick={signOut}>Sign out</Button>
      </div>
    </AuthPage>
  );
}

export function SessionExpiredPage() {
  const { signOut } = useSession();
  return (
    <AuthPage title="Your sign-in has expired">
      <p>Anything that you have not saved is kept in this browser, and will be there when you are back.</p>
      <Button variant="primary" onClick={signOut}>
        Sign in again
      </Button>
    </AuthPage>
  );
}
