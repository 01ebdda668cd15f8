import { MAX_SYNC_RECORDS } from '../../../src/domain/sync/protocol';
import { createLog } from '../../support/builders';

export function createRecordOfEachKind(updatedAt = 1000) {
  return {
    logs: [
      createLog({
        id: 'day-1',
        source: 'goal',
        programmeId: 'splits',
        dayIndex: 1,
        enrollmentId: 'run',
        advanced: true,
      }),
    ],
    enrollments: [{ id: 'run', updatedAt, programmeId: 'splits', startedAt: '2027-03-01', closed: false }],
    activeGoals: [{ id: 'active', updatedAt, programmeId: 'splits', since: '2027-03-01' }],
    reminders: [{ id: 'daily', updatedAt, enrollmentId: 'run', localTime: '08:00', enabled: true, pushToken: null }],
    preferences: [{ id: 'language', updatedAt, value: 'nl' }],
    measurements: [{ id: '2027-03-01', updatedAt, leftMm: 250, rightMm: 225.5, sideMm: null }],
    favouriteExercises: [{ id: 'step-1', updatedAt }],
    removedLogs: [{ id: 'log-1', updatedAt }],
    targetChanges: [{ id: '2027-03-01', updatedAt, previousDays: 3 }],
    favouriteSpecials: [{ id: 'morning', updatedAt }],
    hiddenExercises: [{ id: 'step-2', updatedAt, deletedAt: updatedAt }],
    savedClasses: [{ id: 'mine', updatedAt, name: 'Вечер 🩰', exerciseIds: ['step-1', 'step-3'] }],
    variantChoices: [{ id: 'step-3', updatedAt, variant: 'easier' }],
  };
}

/** Sends `logs` in batches, and returns the last cursor. */
export async function uploadLogs(learner, logs) {
  let cursor = 0;
  for (let offset = 0; offset < logs.length; offset += MAX_SYNC_RECORDS) {
    ({ cursor } = await learner.sync({ cursor, logs: logs.slice(offset, offset + MAX_SYNC_RECORDS) }));
  }
  return cursor;
}
