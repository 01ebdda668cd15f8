import type { Catalogue } from '../../../src/domain/catalogue/catalogue';
import { isSubscribed } from '../../../src/domain/entitlement';
import type { RecordLists } from '../../../src/domain/sync/protocol';
import type { LocalDate } from '../../../src/domain/values';
import { createApi, type ApiResult } from '../../../src/services/api';
import { LOCAL } from '../../addresses';
import { createControlClient } from '../../server/controlClient';
import { sampleHistory } from './history';
import { signInAs } from './signIn';

function valueOf<Value>(result: ApiResult<Value>): Value {
  if (!result.ok) throw new Error(`The API did not take a test account's request: ${JSON.stringify(result.failure)}`);
  return result.value;
}

/** A test account, reached through the same API and client as from the app. */
export async function openLearner(email: string) {
  const { uid, idToken } = await signInAs(email);
  const api = createApi(LOCAL.api, { idToken: () => Promise.resolve(idToken) });

  /** Sends records, and answers with the first page of all that the account holds. */
  async function sync(lists: RecordLists = {}) {
    const reply = valueOf(await api.sync(uid, { cursor: 0, ...lists }));
    if (reply.refused.length > 0) throw new Error(`The API refused records: ${JSON.stringify(reply.refused)}`);
    return reply;
  }

  return {
    uid,
    sync,

    /** Gives the account a yearly plan, paid for in the named sandbox, unless it has a plan. */
    async subscribe(sandbox: string) {
      if (isSubscribed(valueOf(await api.entitlement(uid)))) return;
      const { receipt } = await createControlClient(LOCAL.standIns, sandbox).setSubscription('active', 'y1');
      valueOf(await api.verifyReceipt(uid, receipt));
    },

    /** Gives the account three months of classes, unless it has some or the catalogue is empty. */
    async addHistory(catalogue: Catalogue, today: LocalDate) {
      const history = sampleHistory(catalogue, today);
      if (history.logs.length > 0 && !(await sync()).logs?.length) await sync(history);
    },
  };
}
