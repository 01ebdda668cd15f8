import axios from 'axios';
import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { LOCAL } from '../addresses';

/** The Auth emulator treats this token as an administrator's. */
const ADMIN_HEADERS = { Authorization: 'Bearer owner' };

/**
 * The Auth emulator sets `validSince` to the current time on every account that it imports, which would sign each device
 * out at a restart. The Admin SDK cannot set an earlier time, so this uses the REST API.
 */
export async function restoreSessions(app: App): Promise<void> {
  const url = `${LOCAL.signIn.authEmulatorUrl}/identitytoolkit.googleapis.com/v1/projects/${app.options.projectId}/accounts:update`;
  const { users } = await getAuth(app).listUsers();
  await Promise.all(
    users.map(({ uid }) => axios.post(url, { localId: uid, validSince: '1' }, { headers: ADMIN_HEADERS })),
  );
}
