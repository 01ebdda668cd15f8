import type { Catalogue } from '../../../src/domain/catalogue/catalogue';
import { isSubscribed } from '../../../src/domain/entitlement';
import type { RecordLists } from '../../../src/domain/sync/protocol';
import type { LocalDate } from '../../../src/domain/values';
import { unwrapResult } from '../../../src/services/apiResult';
import { createHttpApi } from '../../../src/services/httpApi';
import { LOCAL } from '../../addresses';
import { createControlClient } from '../../server/controlClient';
import { sampleHistory } from './history';
import { signInAs } from './signIn';

/** A test account, reached through the same API and client as from the app. */
export async function openLearner(email: string) {
  const { uid, idToken } = await signInAs(email);
  const api = createHttpApi(LOCAL.api, { idToken: () => Promise.resolve(idToken) });

  /** Sends records, and answers with the first page of all that the account holds. */
  async function sync(lists: RecordLists = {}) {
    const reply = unwrapResult(await api.sync(uid, { cursor: 0, ...lists }));
    if (reply.refused.length > 0) throw new Error(`The API refused records: ${JSON.stringify(reply.refused)}`);
    return reply;
  }

  return {
    uid,
    sync,

    /** Gives the account a yearly plan, paid for in the named sandbox, unless it has a plan. */
    async subscribe(sandbox: string) {
      if (isSubscribed(unwrapResult(await api.getEntitlement(uid)))) return;
      const { receipt } = await createControlClient(LOCAL.standIns, sandbox).setSubscription('active', 'y1');
      unwrapResult(await api.verifyReceipt(uid, receipt));
    },

    /** Gives the account three months of classes, unless it has some or the catalogue is empty. */
    async addHistory(catalogue: Catalogue, today: LocalDate) {
      const history = sampleHistory(catalogue, today);
      if (history.logs.length > 0 && !(await sync()).logs?.length) await sync(history);
    },
  };
}
