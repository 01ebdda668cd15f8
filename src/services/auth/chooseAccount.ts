import { AuthRequest, Prompt, type AuthRequestConfig } from 'expo-auth-session';
import type { OpenIdProvider } from './openIdProvider';

/** Shows the provider's account chooser. Gives null if the learner closes it, and rejects if the provider refuses. */
export async function chooseAccount(provider: OpenIdProvider, flow: Omit<AuthRequestConfig, 'clientId'>) {
  const request = new AuthRequest({
    clientId: provider.clientId,
    scopes: ['openid', 'profile', 'email'],
    prompt: Prompt.SelectAccount,
    ...flow,
  });
  const answer = await request.promptAsync(provider);
  if (answer.type === 'error') throw new Error('The sign-in was refused', { cause: answer.error });
  return answer.type === 'success' ? { params: answer.params, codeVerifier: request.codeVerifier } : null;
}
