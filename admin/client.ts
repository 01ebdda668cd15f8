import axios, { type AxiosRequestConfig } from 'axios';
import * as v from 'valibot';
import type { ItemKind } from '../src/domain/admin/draft';
import {
  AdminErrorSchema,
  draftEntriesSchema,
  ImportReportSchema,
  PublicationSchema,
  PublicationsSchema,
  ReviewSchema,
  type AdminErrorBody,
  type Save,
} from '../src/domain/admin/protocol';
import type { AuthoredCatalogue } from '../src/domain/catalogue/edition';

/** As long as the function itself may run. */
const TIMEOUT_MS = 60_000;

/** The server's refusal, or `unavailable` when no answer of the API's came. */
class AdminError extends Error {
  readonly code;

  constructor({ code, message, problems = [] }: AdminErrorBody) {
    super(
      [message, ...problems.map((found) => `${found.kind}/${found.id}, ${found.field}: ${found.message}`)].join('\n'),
    );
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, ...codes: AdminError['code'][]): boolean {
  return error instanceof AdminError && codes.includes(error.code);
}

const NO_ANSWER: AdminErrorBody = {
  code: 'unavailable',
  message: 'The server did not answer. Check your connection and try again.',
};

/** The admin API, for the console and the commands. Every call rejects with an `AdminError`. */
export function createAdminClient(apiUrl: string, idToken: () => Promise<string>) {
  const http = axios.create({ baseURL: `${apiUrl}/admin`, timeout: TIMEOUT_MS });

  async function call<Value>(schema: v.GenericSchema<unknown, Value>, request: AxiosRequestConfig): Promise<Value> {
    try {
      const headers = { Authorization: `Bearer ${await idToken()}` };
      return v.parse(schema, (await http.request<unknown>({ ...request, headers })).data);
    } catch (error) {
      const refusal = v.safeParse(AdminErrorSchema, axios.isAxiosError(error) && error.response?.data);
      throw new AdminError(refusal.success ? refusal.output.error : NO_ANSWER);
    }
  }

  const post = (url: string, data: object) => ({ method: 'POST', url, data });

  return {
    list: async <Kind extends ItemKind>(kind: Kind) => (await call(draftEntriesSchema(kind), { url: kind })).entries,
    /** Saves all of them or none. */
    save: async <Kind extends ItemKind>(kind: Kind, saves: Save<Kind>[]) =>
      (await call(draftEntriesSchema(kind), post(kind, { saves }))).entries,
    remove: (kind: ItemKind, id: string, basedOn: string) =>
      call(v.unknown(), { method: 'DELETE', url: `${kind}/${id}`, params: { basedOn } }),
    review: () => call(ReviewSchema, { url: 'changes' }),
    publish: (reviewed?: string) => call(PublicationSchema, post('publish', { reviewed })),
    publications: async (before?: number) =>
      (await call(PublicationsSchema, { url: 'publications', params: { before } })).publications,
    rollBack: (to: number) => call(PublicationSchema, post('rollback', { to })),
    importCatalogue: (catalogue: AuthoredCatalogue, options: { dryRun: boolean }) =>
      call(ImportReportSchema, post('import', { ...catalogue, ...options })),
  };
}

export type AdminClient = ReturnType<typeof createAdminClient>;
