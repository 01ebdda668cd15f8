import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { Adapters } from './ports';

/** Everything outside the server's own code. */
export interface Backend extends Adapters {
  db: Firestore;
  auth: Pick<Auth, 'verifyIdToken' | 'deleteUser'>;
  /** A function, because a secret has a value only while a request is handled. */
  getMediaTokenSecret: () => string;
  now: () => number;
  /** How long a request to each group of routes may take. */
  timeoutsMs: { learner: number; admin: number };
}

/** The identity in a request's verified ID token. */
export interface Caller {
  uid: string;
  authProviderId: string;
  email: string | null;
  displayName: string | null;
}
