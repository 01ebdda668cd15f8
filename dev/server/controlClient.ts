import axios from 'axios';
import * as v from 'valibot';
import type { PlanId } from '../../src/domain/entitlement';
import type { Switches } from '../sandbox';
import { SubscriptionSchema, type SubscriptionStatus } from './subscription';

/** The control page's actions, for scripts and tests. */
export function createControlClient(standInsUrl: string, sandbox: string) {
  const http = axios.create({ baseURL: `${standInsUrl}/control`, params: { sandbox } });
  const parseSubscription = ({ data }: { data: unknown }) => v.parse(SubscriptionSchema, data);
  return {
    setSwitches: (switches: Partial<Switches>) => http.patch('/switches', switches),
    setSubscription: (status: SubscriptionStatus, planId?: PlanId) =>
      http.put('/subscription', { status, planId }).then(parseSubscription),
    renewSubscription: () => http.post('/subscription/renew').then(parseSubscription),
    approvePendingOrder: () => http.post('/pending-order', { isApproved: true }),
  };
}
