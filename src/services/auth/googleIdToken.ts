import { applicationId } from 'expo-application';
import { exchangeCodeAsync, makeRedirectUri } from 'expo-auth-session';
import * as v from 'valibot';
import { chooseAccount } from './chooseAccount';
import type { OpenIdProvider } from './openIdProvider';

/** On a phone Google grants a code, which PKCE exchanges for the token. Gives null if the learner cancels. */
export async function googleIdToken(provider: OpenIdProvider): Promise<string | null> {
  const redirectUri = makeRedirectUri({ native: `${applicationId}:/oauthredirect` });
  const grant = await chooseAccount(provider, { redirectUri });
  if (!grant) return null;
  const { idToken } = await exchangeCodeAsync(
    {
      clientId: provider.clientId,
      redirectUri,
      code: v.parse(v.string(), grant.params.code),
      extraParams: { code_verifier: v.parse(v.string(), grant.codeVerifier) },
    },
    provider,
  );
  return v.parse(v.string(), idToken);
}
