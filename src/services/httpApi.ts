import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import * as v from 'valibot';
import { KnownEditionSchema } from '../domain/catalogue/knownEdition';
import { EntitlementSchema } from '../domain/entitlement';
import { SyncResponseSchema } from '../domain/sync/protocol';
import type { Api } from './api';
import type { ApiResult } from './apiResult';
import type { AuthService } from './auth/AuthService';
import { parseErrorResponse } from './parseErrorResponse';

/** Long enough for a function's cold start. No cached data waits for it. */
const TIMEOUT_MS = 12_000;

type ResponseParser<Value> = (response: AxiosResponse<unknown>) => Value;

function createBodyParser<Value>(schema: v.GenericSchema<unknown, Value>): ResponseParser<Value> {
  return ({ data }) => v.parse(schema, data);
}

const parseToken: ResponseParser<string> = ({ data }) => v.parse(v.object({ token: v.string() }), data).token;

export function createHttpApi(baseURL: string, auth: Pick<AuthService, 'idToken'>): Api {
  const http = axios.create({ baseURL, timeout: TIMEOUT_MS, validateStatus: null });
  const listeners = new Set<(reachable: boolean) => void>();

  async function sendRequest<Value>(
    uid: string | null,
    request: AxiosRequestConfig,
    parseResponse: ResponseParser<Value>,
  ): Promise<ApiResult<Value>> {
    let result: ApiResult<Value>;
    try {
      const token = uid && (await auth.idToken(uid));
      if (uid && !token) return { ok: false, failure: { kind: 'signedOut' } };
      const headers = token ? { Authorization: `Bearer ${token}` } : request.headers;
      const response = await http.request<unknown>({ ...request, headers });
      result =
        response.status < 400
          ? { ok: true, value: parseResponse(response) }
          : { ok: false, failure: parseErrorResponse(response) };
    } catch {
      // This includes a response that is not the API's, such as a captive portal's login page.
      result = { ok: false, failure: { kind: 'offline' } };
    }
    for (const listener of listeners) listener(result.ok || result.failure.kind !== 'offline');
    return result;
  }

  return {
    getCatalogue(language, cached) {
      const etag = cached?.edition.language === language ? cached.etag : null;
      const request = { url: '/catalogue', params: { language }, headers: etag ? { 'If-None-Match': etag } : {} };
      return sendRequest(null, request, ({ status, data, headers }) =>
        cached && status === 304
          ? cached
          : { edition: v.parse(KnownEditionSchema, data), etag: v.parse(v.nullish(v.string(), null), headers.etag) },
      );
    },
    sync: (uid, data) => sendRequest(uid, { method: 'POST', url: '/sync', data }, createBodyParser(SyncResponseSchema)),
    getEntitlement: (uid) => sendRequest(uid, { url: '/entitlement' }, createBodyParser(EntitlementSchema)),
    getAccountToken: (uid) => sendRequest(uid, { url: '/entitlement/account-token' }, parseToken),
    verifyReceipt: (uid, receipt) =>
      sendRequest(
        uid,
        { method: 'POST', url: '/entitlement/verify', data: { receipt } },
        createBodyParser(EntitlementSchema),
      ),
    getMediaToken: (uid) => sendRequest(uid, { url: '/media-token' }, parseToken),
    deleteAccount: (uid, language) =>
      sendRequest(uid, { method: 'DELETE', url: '/me', params: { language } }, ({ status }) =>
        v.parse(v.literal(204), status),
      ),
    onReachability(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
