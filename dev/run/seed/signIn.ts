import axios from 'axios';
import * as v from 'valibot';
import { LOCAL } from '../../addresses';
import { issueIdToken } from '../../server/openId';

const SignedInSchema = v.object({ localId: v.string(), idToken: v.string() });

/** Signs in to the same account that choosing `email` on the sign-in page does. */
export async function signInAs(email: string): Promise<{ uid: string; idToken: string }> {
  const { authEmulatorUrl, firebase } = LOCAL.signIn;
  const { data } = await axios.post<unknown>(
    `${authEmulatorUrl}/identitytoolkit.googleapis.com/v1/accounts:signInWithIdp?key=${firebase.apiKey}`,
    { requestUri: LOCAL.app, postBody: `providerId=google.com&id_token=${await issueIdToken(email)}` },
  );
  const { localId, idToken } = v.parse(SignedInSchema, data);
  return { uid: localId, idToken };
}
