import { Router } from 'express';
import * as v from 'valibot';
import { PLAN_IDS } from '../../src/domain/entitlement';
import { SwitchesSchema } from '../sandbox';
import type { Sandboxes } from './sandboxes';
import { beginTerm, renew, SubscriptionSchema } from './subscription';

const TermSchema = v.object({ status: SubscriptionSchema.entries.status, planId: v.optional(v.picklist(PLAN_IDS)) });

/** The JSON API behind the control page. */
export function controlRouter(sandboxes: Sandboxes): Router {
  return Router()
    .get('/switches', (request, response) => {
      response.json(sandboxes.of(request).switches());
    })
    .patch('/switches', (request, response) => {
      sandboxes.of(request).flip(v.parse(v.partial(SwitchesSchema), request.body));
      response.sendStatus(204);
    })
    .get('/subscription', (request, response) => {
      response.json(sandboxes.of(request).subscription());
    })
    .put('/subscription', (request, response) => {
      const sandbox = sandboxes.of(request);
      const held = sandbox.subscription();
      const { status, planId = held?.planId ?? 'm1' } = v.parse(TermSchema, request.body);
      sandbox.setSubscription(beginTerm(held, status, planId, Date.now()));
      response.json(sandbox.subscription());
    })
    .delete('/subscription', (request, response) => {
      sandboxes.of(request).setSubscription(null);
      response.sendStatus(204);
    })
    .post('/subscription/renew', (request, response) => {
      const sandbox = sandboxes.of(request);
      const held = sandbox.subscription();
      if (held) {
        sandbox.setSubscription(renew(held, Date.now()));
        response.json(sandbox.subscription());
      } else {
        response.status(404).json({ error: 'There is no subscription to renew' });
      }
    });
}
