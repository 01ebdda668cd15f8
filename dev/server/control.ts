import { Router } from 'express';
import * as v from 'valibot';
import { PLAN_IDS } from '../../src/domain/entitlement';
import { SwitchesSchema } from '../sandbox';
import type { Sandboxes } from './sandboxes';
import { beginTerm, renewSubscription, SubscriptionSchema } from './subscription';

const TermSchema = v.object({ status: SubscriptionSchema.entries.status, planId: v.optional(v.picklist(PLAN_IDS)) });
const ApprovalSchema = v.object({ isApproved: v.boolean() });

/** The JSON API behind the control page. */
export function createControlRouter(sandboxes: Sandboxes): Router {
  return Router()
    .get('/switches', (request, response) => {
      response.json(sandboxes.getSandbox(request).switches);
    })
    .patch('/switches', (request, response) => {
      Object.assign(sandboxes.getSandbox(request).switches, v.parse(v.partial(SwitchesSchema), request.body));
      response.sendStatus(204);
    })
    .get('/subscription', (request, response) => {
      response.json(sandboxes.getSandbox(request).storeAccount.getSubscription());
    })
    .put('/subscription', (request, response) => {
      const { storeAccount } = sandboxes.getSandbox(request);
      const current = storeAccount.getSubscription();
      const { status, planId = current?.planId ?? 'm1' } = v.parse(TermSchema, request.body);
      storeAccount.setSubscription(beginTerm(current, status, planId, Date.now()));
      response.json(storeAccount.getSubscription());
    })
    .delete('/subscription', (request, response) => {
      sandboxes.getSandbox(request).storeAccount.setSubscription(null);
      response.sendStatus(204);
    })
    .post('/subscription/renew', (request, response) => {
      const { storeAccount } = sandboxes.getSandbox(request);
      const current = storeAccount.getSubscription();
      if (current) {
        storeAccount.setSubscription(renewSubscription(current, Date.now()));
        response.json(storeAccount.getSubscription());
      } else {
        response.status(404).json({ error: 'There is no subscription to renew' });
      }
    })
    .get('/pending-order', (request, response) => {
      response.json(sandboxes.getSandbox(request).storeAccount.getPendingOrder());
    })
    .post('/pending-order', (request, response) => {
      sandboxes.getSandbox(request).storeAccount.resolvePendingOrder(v.parse(ApprovalSchema, request.body));
      response.sendStatus(204);
    });
}
