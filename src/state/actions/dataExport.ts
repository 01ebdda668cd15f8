import { RECORD_KINDS } from '../../domain/records/kinds';
import { listLiveRecords } from '../../domain/sync/replica';
import { selectToday } from '../selectors/deviceStatus';
import { selectAccount, selectLearner, selectSettings, selectUid } from '../selectors/learner';
import type { AppThunk } from '../types';

const EXPORT_FORMAT_VERSION = 1;
const INDENT_WIDTH = 2;

export interface DataExport {
  fileName: string;
  json: string;
  /** The sync failed, so the account may have records that the export lacks. */
  isPartial: boolean;
}

/** Syncs, then serializes the device's copy of the current learner's data, so it also works for guests and offline. */
export function createDataExport(): AppThunk<Promise<DataExport>> {
  return async (_, getState, { clock, serverData, sync }) => {
    const [{ status }] = await Promise.allSettled([sync()]);
    const isPartial = status === 'rejected';
    const state = getState();
    const { partitions } = selectLearner(state);
    const data = {
      formatVersion: EXPORT_FORMAT_VERSION,
      exportedAt: new Date(clock.now()).toISOString(),
      isPartial,
      account: selectAccount(state),
      subscription: serverData.getEntitlement(selectUid(state)),
      deviceSettings: selectSettings(state),
      records: Object.fromEntries(RECORD_KINDS.map((kind) => [kind, listLiveRecords(partitions[kind])])),
    };
    return { fileName: `aplomb-${selectToday(state)}.json`, json: JSON.stringify(data, null, INDENT_WIDTH), isPartial };
  };
}
