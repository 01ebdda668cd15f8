import { Router, type Request, type Response } from 'express';
import * as v from 'valibot';
import { getItemKind, ITEM_KINDS } from '../../../src/domain/admin/item';
import {
  createSavesSchema,
  ImportRequestSchema,
  MAX_SAVE_BYTES,
  PublicationNumberSchema,
  PublishRequestSchema,
  RestoreRequestSchema,
  RollbackRequestSchema,
  VersionSchema,
} from '../../../src/domain/admin/protocol';
import { groupMediaIds } from '../../../src/domain/admin/references';
import { IdSchema, createIntegerSchema } from '../../../src/domain/values';
import { requireEditor } from '../accounts/roles';
import type { Backend } from '../backend';
import { createCatalogueStore } from '../catalogue/catalogueStore';
import { MAX_CATALOGUE_BYTES } from '../catalogue/chunks';
import { diffDraft, diffPublications } from '../catalogue/diffs';
import { readDraftEntry, saveDrafts, writeDrafts, type Signature } from '../catalogue/drafts';
import { importCatalogue } from '../catalogue/importing';
import { listPublications } from '../catalogue/publications';
import { publishDraft, readOverview, reviewDraft, rollBack } from '../catalogue/publishing';
import { restoreDraft } from '../catalogue/restoring';
import { authenticate } from '../http/authenticate';
import { readBody, readInput } from '../http/input';
import { pack, sendPacked } from '../http/packed';
import { signMediaToken } from '../mediaToken';

/** The largest catalogue, and room for `dryRun`. */
const MAX_IMPORT_BYTES = MAX_CATALOGUE_BYTES + 100;

const NumberParamSchema = v.pipe(v.string(), v.toNumber(), PublicationNumberSchema);
const OffsetParamSchema = v.optional(
  v.pipe(v.string(), v.toNumber(), createIntegerSchema(0, Number.MAX_SAFE_INTEGER)),
  '0',
);

const ItemParamsSchema = v.object({ id: IdSchema });
const RemovalParamsSchema = v.object({ id: IdSchema, basedOn: VersionSchema });
const HistoryParamsSchema = v.object({ before: v.optional(NumberParamSchema) });
const DraftDiffParamsSchema = v.object({ reviewed: v.optional(VersionSchema), offset: OffsetParamSchema });
const PublicationDiffParamsSchema = v.object({
  number: NumberParamSchema,
  since: v.optional(NumberParamSchema),
  offset: OffsetParamSchema,
});

type EditorResponse = Response<unknown, { signature: Signature }>;

function readParams<Schema extends v.GenericSchema>(request: Request, schema: Schema) {
  return readInput(schema, { ...request.query, ...request.params });
}

async function sendLargeJson(response: Response, body: unknown): Promise<void> {
  sendPacked(response.req, response, await pack('json', JSON.stringify(body)));
}

export function createAdminRouter(backend: Backend) {
  const { db } = backend;
  const store = createCatalogueStore(backend);
  const router = Router().use(async (request, response: EditorResponse, next) => {
    const { uid, email } = await authenticate(backend, request);
    await requireEditor(db, uid);
    response.locals.signature = { by: email ?? uid, at: new Date(backend.now()).toISOString() };
    next();
  });

  for (const kind of ITEM_KINDS) {
    const SavesSchema = createSavesSchema(kind);
    router
      .get(`/${kind}`, async (_request, response) => {
        const entries = [...(await store.readDraft()).entries.values()];
        await sendLargeJson(response, { entries: entries.filter(({ item }) => getItemKind(item) === kind) });
      })
      .post(`/${kind}`, async (request, response: EditorResponse) => {
        const { saves } = readBody(request, SavesSchema, MAX_SAVE_BYTES);
        response.json({ entries: await saveDrafts(db, kind, saves, response.locals.signature) });
      })
      .get(`/${kind}/:id`, async (request, response) => {
        const { id } = readParams(request, ItemParamsSchema);
        response.json({ entry: (await readDraftEntry(db, { kind, id })) ?? null });
      })
      .delete(`/${kind}/:id`, async (request, response: EditorResponse) => {
        const removal = { ...readParams(request, RemovalParamsSchema), update: () => undefined };
        await writeDrafts(db, kind, [removal], response.locals.signature);
        response.status(204).end();
      })
      .post(`/${kind}/:id/restore`, async (request, response: EditorResponse) => {
        const restoreRequest = {
          kind,
          ...readParams(request, ItemParamsSchema),
          ...readBody(request, RestoreRequestSchema),
        };
        response.json({ entry: await restoreDraft(store, restoreRequest, response.locals.signature) });
      });
  }

  return router
    .get('/overview', async (_request, response) => sendLargeJson(response, await readOverview(store)))
    .get('/media', async (_request, response) =>
      sendLargeJson(response, groupMediaIds((await store.readDraft()).items)),
    )
    .get('/media-token', async (_request, response) => {
      response.json({ token: await signMediaToken(backend) });
    })
    .get('/changes', async (_request, response) => sendLargeJson(response, await reviewDraft(store)))
    .get('/changes/diff', async (request, response) => {
      await sendLargeJson(response, await diffDraft(store, readParams(request, DraftDiffParamsSchema)));
    })
    .post('/publish', async (request, response: EditorResponse) => {
      const { reviewed } = readBody(request, PublishRequestSchema);
      response.json(await publishDraft(store, reviewed, response.locals.signature));
    })
    .get('/publications', async (request, response) => {
      response.json({ publications: await listPublications(db, readParams(request, HistoryParamsSchema).before) });
    })
    .get('/publications/:number/diff', async (request, response) => {
      await sendLargeJson(response, await diffPublications(store, readParams(request, PublicationDiffParamsSchema)));
    })
    .post('/rollback', async (request, response: EditorResponse) => {
      response.json(await rollBack(store, readBody(request, RollbackRequestSchema), response.locals.signature));
    })
    .post('/import', async (request, response: EditorResponse) => {
      const importRequest = readBody(request, ImportRequestSchema, MAX_IMPORT_BYTES);
      response.json(await importCatalogue(store, importRequest, response.locals.signature));
    });
}
