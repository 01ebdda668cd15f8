import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { roles } from '../src/firestore/layout';

export async function setEditor(app: App, email: string, editor: boolean): Promise<void> {
  const {
    users: [user],
  } = await getAuth(app).getUsers([{ email }]);
  if (!user) throw new Error(`Nobody has signed in as ${email}. Ask them to sign in to the console once.`);
  const role = roles(getFirestore(app)).doc(user.uid);
  await (editor ? role.set({ editor }) : role.delete());
}
