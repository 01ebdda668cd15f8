import { makeRedirectUri, ResponseType } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import * as v from 'valibot';
import { chooseAccount } from './chooseAccount';
import type { OpenIdProvider } from './openIdProvider';

/** A web client cannot exchange a code without a secret, so it asks for the token itself. */
export async function googleIdToken(provider: OpenIdProvider): Promise<string | null> {
  const grant = await chooseAccount(provider, {
    redirectUri: makeRedirectUri(),
    responseType: ResponseType.IdToken,
    usePKCE: false,
    extraParams: { nonce: randomUUID() },
  });
  return grant && v.parse(v.string(), grant.params.id_token);
}
