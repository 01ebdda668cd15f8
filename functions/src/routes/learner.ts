import { Router, type Request } from 'express';
import * as v from 'valibot';
import { LEVELS } from '../../../src/domain/catalogue/vocabulary';
import { LanguageSchema } from '../../../src/domain/language';
import { MAX_SYNC_BYTES, SyncRequestSchema } from '../../../src/domain/sync/protocol';
import { deleteAccount } from '../accounts/deletion';
import { updateProfile, getProfile } from '../accounts/profile';
import type { Backend } from '../backend';
import { getEntitlement, redeemReceipt, requirePremium } from '../entitlements/entitlements';
import { createBillingContext } from '../entitlements/firestoreBillingContext';
import { ensureAccountToken } from '../entitlements/ownership';
import { authenticate } from '../http/authenticate';
import { readBody, readInput } from '../http/input';
import { pack, sendCompressed } from '../http/packed';
import { signMediaToken } from '../mediaToken';
import { syncRecords } from '../sync/syncRecords';

const MAX_RECEIPT_BYTES = 100_000;
/** firestore.rules has the same limit. */
const MAX_NAME_LENGTH = 100;

/** Firestore cannot store half of a surrogate pair. */
const TextSchema = v.pipe(v.string(), v.regex(/^\P{Surrogate}*$/u, 'Use well-formed Unicode'));

const ReceiptSchema = v.object({ receipt: v.pipe(TextSchema, v.nonEmpty()) });

const ProfileChangeSchema = v.object({
  displayName: v.exactOptional(v.nullable(v.pipe(TextSchema, v.trim(), v.nonEmpty(), v.maxLength(MAX_NAME_LENGTH)))),
  language: v.exactOptional(LanguageSchema),
  level: v.exactOptional(v.picklist(LEVELS)),
});

const DeletionQuerySchema = v.object({ language: v.optional(LanguageSchema) });

export function createLearnerRouter(backend: Backend) {
  const getBillingContext = async (request: Request) =>
    createBillingContext(backend, await authenticate(backend, request));

  return Router()
    .post('/sync', async (request, response) => {
      const caller = await authenticate(backend, request);
      const body = await syncRecords(backend, caller, readBody(request, SyncRequestSchema, MAX_SYNC_BYTES));
      sendCompressed(request, response, await pack('json', JSON.stringify(body)));
    })
    .get('/entitlement', async (request, response) => {
      response.json(await getEntitlement(await getBillingContext(request)));
    })
    .get('/entitlement/account-token', async (request, response) => {
      response.json({ token: await ensureAccountToken(await getBillingContext(request)) });
    })
    .post('/entitlement/verify', async (request, response) => {
      const context = await getBillingContext(request);
      response.json(await redeemReceipt(context, readBody(request, ReceiptSchema, MAX_RECEIPT_BYTES).receipt));
    })
    .get('/media-token', async (request, response) => {
      await requirePremium(await getBillingContext(request));
      response.json({ token: await signMediaToken(backend) });
    })
    .get('/me', async (request, response) => {
      response.json(await getProfile(backend, await authenticate(backend, request)));
    })
    .patch('/me', async (request, response) => {
      const caller = await authenticate(backend, request);
      await updateProfile(backend, caller, readBody(request, ProfileChangeSchema));
      response.json(await getProfile(backend, caller));
    })
    .delete('/me', async (request, response) => {
      const caller = await authenticate(backend, request);
      await deleteAccount(backend, caller, readInput(DeletionQuerySchema, request.query).language);
      response.status(204).end();
    });
}
