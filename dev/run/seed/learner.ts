import type { Catalogue } from '../../../src/domain/catalogue/catalogue';
import { isSubscribed } from '../../../src/domain/entitlement';
import type { RecordLists } from '../../../src/domain/sync/protocol';
import type { LocalDate } from '../../../src/domain/values';
import { unwrapResult } from '../../../src/services/apiResult';
import { createHttpApi } from '../../../src/services/httpApi';
import { LOCAL } from '../../addresses';
import { createControlClient } from '../../server/controlClient';
import { createSampleHistory } from './history';
import { signInAs } from './signIn';

/** A test account, reached through the same API and client as from the app. */
export async function openLearner(email: string) {
  const { uid, idToken } = await signInAs(email);
  const api = createHttpApi(LOCAL.api, { idToken: () => Promise.resolve(idToken) });

  /** Sends `lists`, and resolves to the first page of the account's records. */
  async function sync(lists: RecordLists = {}) {
    const response = unwrapResult(await api.sync(uid, { cursor: 0, ...lists }));
    if (response.refused.length > 0) throw new Error(`The API refused records: ${JSON.stringify(response.refused)}`);
    return response;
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
      const history = createSampleHistory(catalogue, today);
      if (history.logs.length > 0 && !(await sync()).logs?.length) await sync(history);
    },
  };
}
