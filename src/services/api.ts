import type { Edition } from '../domain/catalogue/edition';
import type { Entitlement } from '../domain/entitlement';
import type { Language } from '../domain/language';
import type { SyncRequest, SyncResponse } from '../domain/sync/protocol';
import type { ApiResult } from './apiResult';

export interface TaggedEdition {
  edition: Edition;
  etag: string | null;
}

/** Each call names its account, so one that is in flight during a change of account cannot reach the other. */
export interface Api {
  /** Resolves to `cached` itself when that is still current. */
  getCatalogue(language: Language, cached?: TaggedEdition): Promise<ApiResult<TaggedEdition>>;
  sync(uid: string, request: SyncRequest): Promise<ApiResult<SyncResponse>>;
  getEntitlement(uid: string): Promise<ApiResult<Entitlement>>;
  /** For `BillingService.purchase`. */
  getAccountToken(uid: string): Promise<ApiResult<string>>;
  verifyReceipt(uid: string, receipt: string): Promise<ApiResult<Entitlement>>;
  /** For `MediaStore`. Fails with `forbidden` unless the account has Premium. */
  getMediaToken(uid: string): Promise<ApiResult<string>>;
  /** `language` is that of the confirmation mail. */
  deleteAccount(uid: string, language: Language): Promise<ApiResult<unknown>>;
  /** Reports after each call whether the server responded. Returns the unsubscribe function. */
  onReachability(listener: (reachable: boolean) => void): () => void;
}

const failAsUnavailable = (): Promise<ApiResult<never>> =>
  Promise.resolve({ ok: false, failure: { kind: 'refused', code: 'unavailable' } });

/** For a build without an API URL, which must not report the device as offline. */
export const NO_API: Api = {
  getCatalogue: failAsUnavailable,
  sync: failAsUnavailable,
  getEntitlement: failAsUnavailable,
  getAccountToken: failAsUnavailable,
  verifyReceipt: failAsUnavailable,
  getMediaToken: failAsUnavailable,
  deleteAccount: failAsUnavailable,
  onReachability: () => () => {},
};
