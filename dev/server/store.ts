import { Router } from 'express';
import * as v from 'valibot';
import { LanguageSchema } from '../../src/domain/language';
import { listPlans } from './plans';
import type { Sandboxes } from './sandboxes';
import { OrderSchema, toVerificationResult } from './subscription';

const StorefrontSchema = v.fallback(LanguageSchema, 'en');
const ReceiptSchema = v.object({ receipt: v.string() });

/** The app store. Devices call every route but `/verify`, which is for the functions. */
export function createStoreRouter(sandboxes: Sandboxes): Router {
  return Router()
    .get('/plans', (request, response) => {
      const { storeAccount } = sandboxes.getSandbox(request);
      response.json(listPlans(storeAccount.getSubscription(), v.parse(StorefrontSchema, request.query.language)));
    })
    .get('/purchases', (request, response) => {
      response.json(sandboxes.getSandbox(request).storeAccount.getPurchases());
    })
    .post('/purchases', (request, response) => {
      const { storeAccount, switches } = sandboxes.getSandbox(request);
      response.json(storeAccount.placeOrder(v.parse(OrderSchema, request.body), switches.purchaseOutcome));
    })
    .post('/finish', (request, response) => {
      sandboxes.getSandbox(request).storeAccount.finishPurchase(v.parse(ReceiptSchema, request.body).receipt);
      response.sendStatus(204);
    })
    .post('/verify', (request, response) => {
      response.json(toVerificationResult(sandboxes.findSubscription(v.parse(ReceiptSchema, request.body).receipt)));
    });
}
