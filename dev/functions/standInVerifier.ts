import * as v from 'valibot';
import { VerificationResultSchema, type PurchaseVerifier } from '../../functions/src/ports';
import { postJson } from './postJson';

export function createStandInVerifier(standInUrl: string): PurchaseVerifier {
  return {
    async verify(receipt) {
      const response = await postJson(`${standInUrl}/store/verify`, { receipt });
      return v.parse(VerificationResultSchema, await response.json());
    },
  };
}
