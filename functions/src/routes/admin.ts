import { Router, type Response } from 'express';
import * as v from 'valibot';
import { ITEM_KINDS } from '../../../src/domain/admin/draft';
import {
  ImportRequestSchema,
  PublicationNumberSchema,
  PublishRequestSchema,
  RollbackRequestSchema,
  savesSchema,
  VersionSchema,
} from '../../../src/domain/admin/protocol';
import { IdSchema } from '../../../src/domain/values';
import { requireEditor } from '../accounts/roles';
import type { Backend } from '../backend';
import { listDrafts, removeDraft, saveDrafts, type Signature } from '../catalogue/drafts';
import { importCatalogue } from '../catalogue/importing';
import { listPublications } from '../catalogue/publications';
import { publishDraft, reviewDraft, rollBack } from '../catalogue/publishing';
import { authenticate } from '../http/authenticate';
import { readBody, readInput } from '../http/input';
import { pack, sendPacked } from '../http/packed';

/** With a snapshot beside it, this still fits the 10 MiB of one Firestore commit. */
const MAX_CONTENT_BYTES = 4_000_000;

const RemovalSchema = v.object({ id: IdSchema, basedOn: VersionSchema });
const PageSchema = v.object({ before: v.optional(v.pipe(v.string(), v.toNumber(), PublicationNumberSchema)) });

type EditorResponse = Response<unknown, { signature: Signature }>;

export function adminRoutes(backend: Backend) {
  const { db } = backend;
  const router = Router().use(async (request, response: EditorResponse, next) => {
    const { uid, email } = await authenticate(backend, request);
    await requireEditor(db, uid);
    response.locals.signature = { by: email ?? uid, at: new Date(backend.now()).toISOString() };
    next();
  });

  for (const kind of ITEM_KINDS) {
    const SavesSchema = savesSchema(kind);
    router
      .get(`/${kind}`, async (request, response) => {
        sendPacked(request, response, await pack('json', JSON.stringify({ entries: await listDrafts(db, kind) })));
      })
      .post(`/${kind}`, async (request, response: EditorResponse) => {
        const { saves } = readBody(request, SavesSchema, MAX_CONTENT_BYTES);
        response.json({ entries: await saveDrafts(db, kind, saves, response.locals.signature) });
      })
      .delete(`/${kind}/:id`, async (request, response) => {
        await removeDraft(db, kind, readInput(RemovalSchema, { ...request.query, ...request.params }));
        response.status(204).end();
      });
  }

  return router
    .get('/changes', async (_request, response) => {
      response.json(await reviewDraft(db));
    })
    .post('/publish', async (request, response: EditorResponse) => {
      response.json(
        await publishDraft(db, readBody(request, PublishRequestSchema).reviewed, response.locals.signature),
      );
    })
    .get('/publications', async (request, response) => {
      response.json({ publications: await listPublications(db, readInput(PageSchema, request.query).before) });
    })
    .post('/rollback', async (request, response: EditorResponse) => {
      response.json(await rollBack(db, readBody(request, RollbackRequestSchema).to, response.locals.signature));
    })
    .post('/import', async (request, response: EditorResponse) => {
      const offer = readBody(request, ImportRequestSchema, MAX_CONTENT_BYTES);
      response.json(await importCatalogue(db, offer, response.locals.signature));
    });
}
