import * as v from 'valibot';
import { SubscriptionSchema, type PurchaseVerifier } from '../../functions/src/ports';
import { postJson } from './postJson';

export function createStandInVerifier(standInUrl: string): PurchaseVerifier {
  return {
    async verify(receipt) {
      const response = await postJson(`${standInUrl}/store/verify`, { receipt });
      return response.status === 404 ? null : v.parse(SubscriptionSchema, await response.json());
    },
  };
}
