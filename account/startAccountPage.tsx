import { inMemoryPersistence } from 'firebase/auth';
import { createRoot } from 'react-dom/client';
import { createAuth, redirectToSignIn, type SignInSettings } from '../admin/session/signIn';
import { getInitialState } from './deletion';
import { DeletionFlow } from './DeletionFlow';
import { Layout } from './Layout';
import { UnavailableStep } from './steps';
import './styles.css';

interface AccountPageSettings {
  apiUrl: string;
  signIn: SignInSettings | null;
  contactEmail?: string;
}

async function createContent({ apiUrl, signIn }: AccountPageSettings) {
  if (!signIn) return <UnavailableStep />;
  // The session is not stored: the computer may be shared, and the editors' console has the same origin.
  const initialState = await getInitialState(createAuth(signIn, inMemoryPersistence));
  return <DeletionFlow apiUrl={apiUrl} initialState={initialState} onSignIn={() => redirectToSignIn(signIn)} />;
}

/** Renders the web page on which a learner deletes their account without the app. */
export async function startAccountPage(settings: AccountPageSettings): Promise<void> {
  const root = createRoot(document.body.appendChild(document.createElement('div')));
  root.render(<Layout contactEmail={settings.contactEmail}>{await createContent(settings)}</Layout>);
}
