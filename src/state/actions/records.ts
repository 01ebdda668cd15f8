import * as v from 'valibot';
import type { Language } from '../../domain/language';
import { RECORD_SCHEMAS, type RecordKind, type RecordOf } from '../../domain/records/kinds';
import type { Preferences } from '../../domain/records/preferences';
import { versionOf } from '../../domain/sync/replica';
import { nextStamp } from '../../domain/sync/versions';
import { selectLearner, selectOwner, selectRefused } from '../selectors/learner';
import { recordsWritten } from '../slices/learners';
import { settingsChanged } from '../slices/settings';
import type { AppThunk } from '../types';

type ChangingKind = Exclude<RecordKind, 'logs'>;

function write(kind: ChangingKind, drafts: { id: string }[]): AppThunk {
  return (dispatch, getState, { clock }) => {
    const records = drafts.map((draft) => {
      const updatedAt = nextStamp(versionOf(selectLearner(getState()), kind, draft.id), clock.now());
      // What fails here would be refused by the server and set aside at the next launch.
      return { kind, record: v.parse(RECORD_SCHEMAS[kind], { ...draft, updatedAt }) };
    });
    dispatch(recordsWritten({ owner: selectOwner(getState()), records }));
  };
}

/** Adds or replaces records. They show at once, are saved on the device, and are synced when that is possible. */
export function saveRecords<Kind extends Exclude<ChangingKind, 'preferences'>>(
  kind: Kind,
  ...drafts: (Omit<RecordOf<Kind>, 'updatedAt' | 'deletedAt'> & { id: string })[]
): AppThunk {
  return write(kind, drafts);
}

export function removeRecord(kind: ChangingKind, id: string): AppThunk {
  return (dispatch, getState, { clock }) => {
    const record = versionOf(selectLearner(getState()), kind, id);
    const removed = record && { ...record, deletedAt: clock.now() };
    if (removed) dispatch(write(kind, [removed]));
  };
}

export function setPreferences(chosen: Partial<Preferences>): AppThunk {
  return write(
    'preferences',
    Object.entries(chosen).map(([id, value]) => ({ id, value })),
  );
}

export function chooseLanguage(language: Language): AppThunk {
  return (dispatch) => {
    dispatch(setPreferences({ language }));
    dispatch(settingsChanged({ language }));
  };
}

export function retryRefused(): AppThunk {
  return (dispatch, getState) => {
    const records = selectRefused(getState());
    if (records.length > 0) dispatch(recordsWritten({ owner: selectOwner(getState()), records }));
  };
}
