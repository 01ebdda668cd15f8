import axios from 'axios';
import * as v from 'valibot';
import type { PlanId } from '../../src/domain/entitlement';
import type { Switches } from '../sandbox';
import { SubscriptionSchema, type SubscriptionStatus } from './subscription';

/** Does for scripts and tests what the control page does for a person. */
export function createControlClient(standInsUrl: string, sandbox: string) {
  const http = axios.create({ baseURL: `${standInsUrl}/control`, params: { sandbox } });
  const subscriptionIn = ({ data }: { data: unknown }) => v.parse(SubscriptionSchema, data);
  return {
    flip: (switches: Partial<Switches>) => http.patch('/switches', switches),
    setSubscription: (status: SubscriptionStatus, planId?: PlanId) =>
      http.put('/subscription', { status, planId }).then(subscriptionIn),
    renew: () => http.post('/subscription/renew').then(subscriptionIn),
  };
}
