import { RECORD_KINDS } from '../../domain/records/kinds';
import { liveRecords } from '../../domain/sync/replica';
import { selectAccount, selectLearner, selectSettings, selectUid } from '../selectors/learner';
import { selectToday } from '../selectors/deviceStatus';
import type { AppThunk } from '../types';

const EXPORT_FORMAT_VERSION = 1;
const INDENT_WIDTH = 2;

/** Serializes the current learner's data from the device's copy, so it works for guests and offline. */
export function createDataExport(): AppThunk<{ fileName: string; json: string }> {
  return (_, getState, { clock, serverData }) => {
    const state = getState();
    const { shelves } = selectLearner(state);
    const data = {
      formatVersion: EXPORT_FORMAT_VERSION,
      exportedAt: new Date(clock.now()).toISOString(),
      account: selectAccount(state),
      subscription: serverData.entitlement(selectUid(state)),
      deviceSettings: selectSettings(state),
      records: Object.fromEntries(RECORD_KINDS.map((kind) => [kind, liveRecords(shelves[kind])])),
    };
    return { fileName: `aplomb-${selectToday(state)}.json`, json: JSON.stringify(data, null, INDENT_WIDTH) };
  };
}
