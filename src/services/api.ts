import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import * as v from 'valibot';
import { ApiErrorSchema, type ApiErrorCode } from '../domain/apiError';
import { EditionSchema, type Edition } from '../domain/catalogue/edition';
import { EntitlementSchema, type Entitlement } from '../domain/entitlement';
import type { Language } from '../domain/language';
import { SyncReplySchema, type SyncReply, type SyncRequest } from '../domain/sync/protocol';
import type { AuthService } from './auth/AuthService';

/** Long enough for a function's cold start. Nothing that the learner has cached waits for it. */
const TIMEOUT_MS = 12_000;

export type ApiFailure =
  | { kind: 'offline' }
  /** The device no longer holds a sign-in for the account. */
  | { kind: 'signedOut' }
  | { kind: 'refused'; code: ApiErrorCode };

export function isTransientFailure(failure: ApiFailure): boolean {
  if (failure.kind === 'refused') return failure.code === 'unavailable' || failure.code === 'internal';
  return failure.kind === 'offline';
}

export type ApiResult<Value> = { ok: true; value: Value } | { ok: false; failure: ApiFailure };

export interface TaggedEdition {
  edition: Edition;
  etag: string | null;
}

/** Calls name their account, so one that is under way during a change of account cannot reach the other. */
export interface Api {
  /** Answers with `known` itself when that is still current. */
  catalogue(language: Language, known?: TaggedEdition): Promise<ApiResult<TaggedEdition>>;
  sync(uid: string, request: SyncRequest): Promise<ApiResult<SyncReply>>;
  entitlement(uid: string): Promise<ApiResult<Entitlement>>;
  verifyReceipt(uid: string, receipt: string): Promise<ApiResult<Entitlement>>;
  /** `language` is that of the confirmation mail. */
  deleteAccount(uid: string, language: Language): Promise<ApiResult<unknown>>;
  /** Tells after each call whether the server answered. Returns a function that stops listening. */
  onReachability(listener: (reachable: boolean) => void): () => void;
}

const refuseAsUnavailable = (): Promise<ApiResult<never>> =>
  Promise.resolve({ ok: false, failure: { kind: 'refused', code: 'unavailable' } });

/** For a build without an API URL, which must not report the device as offline. */
export const NO_API: Api = {
  catalogue: refuseAsUnavailable,
  sync: refuseAsUnavailable,
  entitlement: refuseAsUnavailable,
  verifyReceipt: refuseAsUnavailable,
  deleteAccount: refuseAsUnavailable,
  onReachability: () => () => {},
};

export function createApi(baseURL: string, auth: Pick<AuthService, 'idToken'>): Api {
  const http = axios.create({ baseURL, timeout: TIMEOUT_MS, validateStatus: null });
  const listeners = new Set<(reachable: boolean) => void>();

  async function call<Value>(
    uid: string | null,
    request: AxiosRequestConfig,
    read: (response: AxiosResponse<unknown>) => Value,
  ): Promise<ApiResult<Value>> {
    let result: ApiResult<Value>;
    try {
      const token = uid && (await auth.idToken(uid));
      if (uid && !token) return { ok: false, failure: { kind: 'signedOut' } };
      const headers = token ? { Authorization: `Bearer ${token}` } : request.headers;
      const response = await http.request<unknown>({ ...request, headers });
      result =
        response.status < 400
          ? { ok: true, value: read(response) }
          : { ok: false, failure: { kind: 'refused', code: v.parse(ApiErrorSchema, response.data).error.code } };
    } catch {
      // An answer that is not the API's, such as a hotel's login page, is as good as none.
      result = { ok: false, failure: { kind: 'offline' } };
    }
    for (const listener of listeners) listener(result.ok || result.failure.kind !== 'offline');
    return result;
  }

  const body =
    <Schema extends v.GenericSchema>(schema: Schema) =>
    (response: AxiosResponse<unknown>) =>
      v.parse(schema, response.data);

  return {
    catalogue(language, known) {
      const etag = known?.edition.language === language ? known.etag : null;
      const request = { url: '/catalogue', params: { language }, headers: etag ? { 'If-None-Match': etag } : {} };
      return call(null, request, ({ status, data, headers }) =>
        known && status === 304
          ? known
          : { edition: v.parse(EditionSchema, data), etag: v.parse(v.nullish(v.string(), null), headers.etag) },
      );
    },
    sync: (uid, data) => call(uid, { method: 'POST', url: '/sync', data }, body(SyncReplySchema)),
    entitlement: (uid) => call(uid, { url: '/entitlement' }, body(EntitlementSchema)),
    verifyReceipt: (uid, receipt) =>
      call(uid, { method: 'POST', url: '/entitlement/verify', data: { receipt } }, body(EntitlementSchema)),
    deleteAccount: (uid, language) =>
      call(uid, { method: 'DELETE', url: '/me', params: { language } }, ({ status }) =>
        v.parse(v.literal(204), status),
      ),
    onReachability(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
