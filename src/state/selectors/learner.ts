import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { Language } from '../../domain/language';
import { mapValues } from '../../domain/mapValues';
import type { RecordKind, RecordOf } from '../../domain/records/kinds';
import { getPreferences } from '../../domain/records/preferences';
import { getPartitionName } from '../../domain/records/taggedRecord';
import { streakOf } from '../../domain/streak';
import { listLiveRecords, type RecordPartition } from '../../domain/sync/replica';
import type { RootState } from '../rootReducer';
import { createLearner } from '../slices/learners';
import { GUEST } from '../slices/session';
import { selectRegion, selectToday } from './deviceStatus';

const EMPTY_LEARNER = createLearner();

export const selectAccount = (state: RootState) => state.session.account;
export const selectUid = (state: RootState) => selectAccount(state)?.uid ?? null;
export const selectOwner = (state: RootState) => selectUid(state) ?? GUEST;
export const selectLearner = (state: RootState) => state.learners[selectOwner(state)] ?? EMPTY_LEARNER;
export const selectSettings = (state: RootState) => state.settings;

function createRecordsSelector<Kind extends RecordKind>(kind: Kind): (state: RootState) => RecordOf<Kind>[] {
  return createSelector([(state: RootState) => selectLearner(state).partitions[kind]], listLiveRecords<Kind>);
}

export const selectEnrollmentRecords = createRecordsSelector('enrollments');
export const selectMeasurements = createRecordsSelector('measurements');
export const selectTargetChanges = createRecordsSelector('targetChanges');
export const selectSavedClasses = createRecordsSelector('savedClasses');

export const selectActiveGoal = createSelector([createRecordsSelector('activeGoals')], ([record]) => record);
export const selectReminder = createSelector([createRecordsSelector('reminders')], ([record]) => record);

const toIdSet = (marks: { id: string }[]): ReadonlySet<string> => new Set(marks.map(({ id }) => id));
export const selectFavouriteExerciseIds = createSelector([createRecordsSelector('favouriteExercises')], toIdSet);
export const selectFavouriteSpecialIds = createSelector([createRecordsSelector('favouriteSpecials')], toIdSet);
export const selectHiddenExerciseIds = createSelector([createRecordsSelector('hiddenExercises')], toIdSet);

export const selectVariantChoices = createSelector(
  [createRecordsSelector('variantChoices')],
  (choices) => new Map(choices.map(({ id, variant }) => [id, variant])),
);

export const selectPreferences = createSelector(
  [createRecordsSelector('preferences'), (state: RootState) => selectRegion(state).lengthUnit],
  (records, lengthUnit) => getPreferences(records, { lengthUnit }),
);

export const selectLanguage = (state: RootState): Language =>
  selectPreferences(state).language ?? state.settings.language ?? state.deviceStatus.deviceLanguage;

const selectStoredLogs = createRecordsSelector('logs');
const selectRemovedLogIds = createSelector([createRecordsSelector('removedLogs')], toIdSet);

/** The class in progress or interrupted. Null for an attempt that a kill left behind after its log was saved. */
export const selectAttempt = createSelector(
  [(state: RootState) => selectLearner(state).attempt, selectStoredLogs],
  (attempt, logs) => (attempt && !logs.some(({ id }) => id === attempt.id) ? attempt : null),
);

const selectProvisionalLog = (state: RootState) => selectAttempt(state)?.provisionalLog;

/** For a goal's progress, which removing a class does not change. Everything else uses `selectLogs`. */
export const selectLogsIncludingRemoved = createSelector(
  [selectStoredLogs, selectProvisionalLog],
  (logs, provisionalLog) => (provisionalLog ? [...logs, provisionalLog] : logs),
);

const listMonthLogs = weakMapMemoize((month: RecordPartition, removedIds: ReadonlySet<string>) =>
  listLiveRecords<'logs'>({ month }).filter(({ id }) => !removedIds.has(id)),
);

/** By YYYY-MM. A new log changes the identity of its own month's list only. */
export const selectLogsByMonth = createSelector(
  [(state: RootState) => selectLearner(state).partitions.logs, selectRemovedLogIds, selectProvisionalLog],
  (months, removedIds, provisionalLog) => {
    const logsByMonth = mapValues(months ?? {}, (month) => listMonthLogs(month, removedIds));
    if (!provisionalLog) return logsByMonth;
    const name = getPartitionName({ kind: 'logs', record: provisionalLog });
    return { ...logsByMonth, [name]: [...(logsByMonth[name] ?? []), provisionalLog] };
  },
);

/** In no particular order. Includes the open class once it counts, and no class that the learner has removed. */
export const selectLogs = createSelector([selectLogsByMonth], (logsByMonth) => Object.values(logsByMonth).flat());

export const selectStreak = createSelector([selectLogs, selectToday], streakOf);
