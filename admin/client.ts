import axios, { type AxiosRequestConfig } from 'axios';
import * as v from 'valibot';
import type { ItemKind, ItemReference } from '../src/domain/admin/item';
import { OverviewSchema } from '../src/domain/admin/overview';
import {
  AdminErrorSchema,
  createEntrySchema,
  DiffPageSchema,
  ImportReportSchema,
  MediaIdsSchema,
  PublicationSchema,
  ReviewSchema,
  type AdminErrorBody,
  type RestoreRequest,
  type Save,
} from '../src/domain/admin/protocol';
import type { AuthoredCatalogue } from '../src/domain/catalogue/edition';

/** Equals the function's own timeout. */
const TIMEOUT_MS = 60_000;

class AdminError extends Error {
  readonly code;

  constructor({ code, message, problems = [] }: AdminErrorBody) {
    const problemLines = problems.map(({ kind, id, field, message }) => `${kind}/${id}, ${field}: ${message}`);
    super([message, ...problemLines].join('\n'));
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, ...codes: AdminError['code'][]): boolean {
  return error instanceof AdminError && codes.includes(error.code);
}

const NO_RESPONSE_ERROR: AdminErrorBody = {
  code: 'unavailable',
  message: 'The server did not answer. Check your connection and try again.',
};

function createEntriesSchema<Kind extends ItemKind>(kind: Kind) {
  return v.object({ entries: v.array(createEntrySchema(kind)) });
}

const PublicationsSchema = v.object({ publications: v.array(PublicationSchema) });

/** The admin API, for the console and the commands. Every call rejects with an `AdminError`. */
export function createAdminClient(apiUrl: string, getIdToken: () => Promise<string>) {
  const http = axios.create({ baseURL: `${apiUrl}/admin`, timeout: TIMEOUT_MS });

  async function send<Body>(schema: v.GenericSchema<unknown, Body>, request: AxiosRequestConfig): Promise<Body> {
    try {
      const headers = { Authorization: `Bearer ${await getIdToken()}` };
      return v.parse(schema, (await http.request<unknown>({ ...request, headers })).data);
    } catch (error) {
      const body = v.safeParse(AdminErrorSchema, axios.isAxiosError(error) && error.response?.data);
      throw new AdminError(body.success ? body.output.error : NO_RESPONSE_ERROR);
    }
  }

  const get = <Body>(schema: v.GenericSchema<unknown, Body>, url: string, params?: object) =>
    send(schema, { url, params });
  const post = <Body>(schema: v.GenericSchema<unknown, Body>, url: string, data: object) =>
    send(schema, { method: 'POST', url, data });

  return {
    getOverview: () => get(OverviewSchema, 'overview'),
    listMediaIds: () => get(MediaIdsSchema, 'media'),
    getMediaToken: async () => (await get(v.object({ token: v.string() }), 'media-token')).token,
    list: async <Kind extends ItemKind>(kind: Kind) => (await get(createEntriesSchema(kind), kind)).entries,
    /** Resolves to null if the item is not in the draft. */
    getEntry: async ({ kind, id }: ItemReference) =>
      (await get(v.object({ entry: v.nullable(createEntrySchema(kind)) }), `${kind}/${id}`)).entry,
    /** Saves all of `saves` or none. */
    save: async <Kind extends ItemKind>(kind: Kind, saves: Save<Kind>[]) =>
      (await post(createEntriesSchema(kind), kind, { saves })).entries,
    remove: (kind: ItemKind, id: string, basedOn: string) =>
      send(v.unknown(), { method: 'DELETE', url: `${kind}/${id}`, params: { basedOn } }),
    restore: async ({ kind, id, ...request }: ItemReference & RestoreRequest) =>
      (await post(v.object({ entry: createEntrySchema(kind) }), `${kind}/${id}/restore`, request)).entry,
    review: () => get(ReviewSchema, 'changes'),
    diffDraft: (params: { reviewed?: string; offset?: number } = {}) => get(DiffPageSchema, 'changes/diff', params),
    publish: (reviewed?: string) => post(PublicationSchema, 'publish', { reviewed }),
    listPublications: async (before?: number) =>
      (await get(PublicationsSchema, 'publications', { before })).publications,
    diffPublication: (number: number, params: { since?: number; offset?: number } = {}) =>
      get(DiffPageSchema, `publications/${number}/diff`, params),
    rollBack: (to: number, basedOn?: number) => post(PublicationSchema, 'rollback', { to, basedOn }),
    importCatalogue: (catalogue: AuthoredCatalogue, options: { dryRun: boolean }) =>
      post(ImportReportSchema, 'import', { ...catalogue, ...options }),
  };
}

export type AdminClient = ReturnType<typeof createAdminClient>;
