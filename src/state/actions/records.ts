import * as v from 'valibot';
import type { Language } from '../../domain/language';
import { RECORD_DESCRIPTORS, type MutableKind, type RecordOf } from '../../domain/records/kinds';
import { getNextTimestamp, omitVersion, type WithoutVersion } from '../../domain/records/mutableRecord';
import type { Preferences } from '../../domain/records/preferences';
import { trackChanges } from '../../domain/records/taggedRecord';
import { findRecordById } from '../../domain/sync/replica';
import { selectLearner, selectOwner } from '../selectors/learner';
import { selectRefusedRecords } from '../selectors/sync';
import { recordsWritten } from '../slices/learners';
import { settingsChanged } from '../slices/settings';
import type { AppThunk } from '../types';

function writeRecords(kind: MutableKind, drafts: { id: string }[], tombstone?: { deletedAt: number }): AppThunk {
  return (dispatch, getState, { clock }) => {
    const records = drafts.map((draft) => {
      const previous = findRecordById(selectLearner(getState()), kind, draft.id);
      const updatedAt = getNextTimestamp(previous, clock.now());
      // An invalid record would be refused by the server, and treated as damaged at the next launch.
      const record = v.parse(RECORD_DESCRIPTORS[kind].schema, { ...omitVersion(draft), ...tombstone, updatedAt });
      return trackChanges(previous, { kind, record });
    });
    dispatch(recordsWritten({ owner: selectOwner(getState()), records }));
  };
}

/** Adds or replaces records. They show at once, are saved on the device, and are synced when that is possible. */
export function saveRecords<Kind extends Exclude<MutableKind, 'preferences'>>(
  kind: Kind,
  ...drafts: WithoutVersion<RecordOf<Kind>>[]
): AppThunk {
  return writeRecords(kind, drafts);
}

export function removeRecord(kind: MutableKind, id: string): AppThunk {
  return (dispatch, getState, { clock }) => {
    const record = findRecordById(selectLearner(getState()), kind, id);
    if (record) dispatch(writeRecords(kind, [record], { deletedAt: clock.now() }));
  };
}

export function setPreferences(changes: Partial<Preferences>): AppThunk {
  return writeRecords(
    'preferences',
    Object.entries(changes).map(([id, value]) => ({ id, value })),
  );
}

export function chooseLanguage(language: Language): AppThunk {
  return (dispatch) => {
    dispatch(setPreferences({ language }));
    dispatch(settingsChanged({ language }));
  };
}

export function retryRefusedRecords(): AppThunk {
  return (dispatch, getState) => {
    const records = selectRefusedRecords(getState());
    if (records.length > 0) dispatch(recordsWritten({ owner: selectOwner(getState()), records }));
  };
}
