import { createHash, generateKeyPairSync, randomUUID } from 'node:crypto';
import { Router, type Request } from 'express';
import { SignJWT } from 'jose';
import * as v from 'valibot';
import { LOCAL, LOOPBACK } from '../addresses';
import { claimsOf, TestEmailSchema } from './accounts';
import { SIGN_IN_PAGE } from './signInPage';

const CODE_LIFETIME_MS = 60_000;
/** The dev build's application id, and Expo Go. */
const APP_SCHEMES = ['app.aplomb.ballet.dev:', 'exp:'];

const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const { clientId } = LOCAL.signIn.google;

export function issueIdToken(email: string, nonce?: string): Promise<string> {
  return new SignJWT({ ...claimsOf(email), nonce })
    .setProtectedHeader({ alg: 'ES256' })
    .setIssuer(LOCAL.standIns)
    .setAudience(clientId)
    .setIssuedAt()
    .setExpirationTime('1h')
    .sign(privateKey);
}

function isOwnAddress(uri: string, ownHost: string): boolean {
  if (!URL.canParse(uri)) return false;
  const { protocol, hostname } = new URL(uri);
  return protocol === 'http:' ? [ownHost, LOOPBACK, 'localhost'].includes(hostname) : APP_SCHEMES.includes(protocol);
}

function authorizationOf(request: Request) {
  const client = {
    client_id: v.literal(clientId),
    state: v.string(),
    redirect_uri: v.pipe(
      v.string(),
      v.check((uri) => isOwnAddress(uri, request.hostname), 'Not an address of the app or the console'),
    ),
  };
  const withPkce = { code_challenge: v.string(), code_challenge_method: v.literal('S256') };
  return v.parse(
    v.variant('response_type', [
      v.object({ ...client, response_type: v.literal('code'), ...withPkce }),
      v.object({ ...client, response_type: v.literal('id_token'), nonce: v.string() }),
    ]),
    request.query,
  );
}

const ChoiceSchema = v.object({ email: TestEmailSchema });
const ExchangeSchema = v.object({
  grant_type: v.literal('authorization_code'),
  client_id: v.literal(clientId),
  code: v.string(),
  code_verifier: v.string(),
  redirect_uri: v.string(),
});

interface Grant {
  email: string;
  challenge: string;
  redirectUri: string;
  expiresAt: number;
}

function redeems(exchange: v.InferOutput<typeof ExchangeSchema>, grant: Grant): boolean {
  const challenge = createHash('sha256').update(exchange.code_verifier).digest('base64url');
  return challenge === grant.challenge && exchange.redirect_uri === grant.redirectUri && Date.now() < grant.expiresAt;
}

/** Google's two flows: a code with PKCE for phones, and a token with a nonce for browsers. */
export function openIdRouter(): Router {
  const grants = new Map<string, Grant>();

  return Router()
    .get('/authorize', (request, response) => {
      authorizationOf(request);
      response.send(SIGN_IN_PAGE);
    })
    .post('/authorize', async (request, response) => {
      const { state, redirect_uri: redirectUri, ...flow } = authorizationOf(request);
      const { email } = v.parse(ChoiceSchema, request.body);
      const answer = new URL(redirectUri);
      if (flow.response_type === 'id_token') {
        answer.hash = new URLSearchParams({ id_token: await issueIdToken(email, flow.nonce), state }).toString();
      } else {
        const code = randomUUID();
        const expiresAt = Date.now() + CODE_LIFETIME_MS;
        grants.set(code, { email, challenge: flow.code_challenge, redirectUri, expiresAt });
        answer.search = new URLSearchParams({ code, state }).toString();
      }
      response.redirect(303, answer.href);
    })
    .post('/token', async (request, response) => {
      const exchange = v.parse(ExchangeSchema, request.body);
      const grant = grants.get(exchange.code);
      grants.delete(exchange.code);
      if (grant && redeems(exchange, grant)) {
        response.json({ token_type: 'Bearer', access_token: randomUUID(), id_token: await issueIdToken(grant.email) });
      } else {
        response.status(400).json({ error: 'invalid_grant' });
      }
    });
}
