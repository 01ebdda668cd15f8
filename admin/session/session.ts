import { createContext, use } from 'react';
import type { AdminClient } from '../client';

export interface Session {
  uid: string;
  email: string | null;
  apiUrl: string;
  client: AdminClient;
  /** Null if no media host is configured. `draftVersion` selects the draft text of a voice track. */
  getMediaUrl: ((mediaId: string, token: string, draftVersion?: string) => string) | null;
  refreshIdToken: () => Promise<string>;
  signOut: () => void;
}

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession must be called inside SessionContext');
  return session;
}
