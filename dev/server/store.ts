import { Router } from 'express';
import * as v from 'valibot';
import { PLAN_IDS } from '../../src/domain/entitlement';
import { LanguageSchema } from '../../src/domain/language';
import { plansFor } from './plans';
import type { Sandboxes } from './sandboxes';
import { purchase } from './subscription';

const StorefrontSchema = v.fallback(LanguageSchema, 'en');
const OrderSchema = v.object({ planId: v.picklist(PLAN_IDS) });
const ReceiptSchema = v.object({ receipt: v.string() });

/** The app store: what a device asks of it, and `/verify`, which the functions ask. */
export function storeRouter(sandboxes: Sandboxes): Router {
  return Router()
    .get('/plans', (request, response) => {
      response.json(plansFor(sandboxes.of(request).subscription(), v.parse(StorefrontSchema, request.query.language)));
    })
    .get('/purchase', (request, response) => {
      const held = sandboxes.of(request).subscription();
      response.json(held && { receipt: held.receipt });
    })
    .post('/purchase', (request, response) => {
      const { planId } = v.parse(OrderSchema, request.body);
      const sandbox = sandboxes.of(request);
      const outcome = sandbox.switches().purchaseOutcome;
      if (outcome === 'purchased') {
        const bought = purchase(sandbox.subscription(), planId, Date.now());
        sandbox.setSubscription(bought);
        response.json({ outcome, receipt: bought.receipt });
      } else {
        response.json({ outcome });
      }
    })
    .post('/verify', (request, response) => {
      const subscription = sandboxes.subscriptionWith(v.parse(ReceiptSchema, request.body).receipt);
      if (subscription) response.json(subscription);
      else response.sendStatus(404);
    });
}
