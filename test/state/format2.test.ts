import { describe, expect, test } from 'vitest';
import { RESUME_REQUEST } from '../../src/domain/classes/start';
import { startClass } from '../../src/state/actions/startClass';
import { selectOfflineMedia } from '../../src/state/selectors/downloads';
import * as select from '../../src/state/selectors/learner';
import { selectIsHistoryLoaded, selectPendingRecords } from '../../src/state/selectors/sync';
import fixture from '../fixtures/device-format-2.json';
import { launchApp } from '../support/launchApp';
import { createStoredDevice } from '../support/storedDevice';
import { getGoal } from '../support/training';

// The fixture is what version 2.0.0 wrote. It is never regenerated: a change that fails here needs a migration.
describe('a device in format 2', () => {
  test('opens whole offline', async () => {
    const app = await launchApp(createStoredDevice(fixture));
    const state = app.getState();
    expect(state.health.damageFound).toBe(false);
    expect(selectIsHistoryLoaded(state)).toBe(true);
    expect(select.selectLogs(state)).toMatchObject([{ dayIndex: 1, skippedIndexes: [4] }, { dayIndex: 2 }]);
    expect(select.selectLogsIncludingRemoved(state)).toHaveLength(3);
    expect(selectPendingRecords(state)).toMatchObject([{ kind: 'hiddenExercises', record: { id: 'step-2' } }]);
    expect(getGoal(app)).toMatchObject({ status: 'active', enrollment: { programmeId: 'splits', currentDay: 3 } });
    expect(select.selectReminder(state)).toMatchObject({ localTime: '07:15', weekdays: [2, 4, 6] });
    expect(select.selectPreferences(state)).toMatchObject({ language: 'nl', goEasyOn: ['knees'], startEasier: true });
    expect(select.selectMeasurements(state)).toMatchObject([{ leftMm: 125 }]);
    expect(select.selectTargetChanges(state)).toMatchObject([{ previousDays: 2 }]);
    expect(select.selectSavedClasses(state)).toMatchObject([{ exerciseIds: ['step-1', 'step-3', 'step-1'] }]);
    expect([...select.selectVariantChoices(state)]).toEqual([['step-3', 'easier']]);
    expect([...select.selectFavouriteExerciseIds(state)]).toEqual(['step-1']);
    expect([...select.selectFavouriteSpecialIds(state)]).toEqual(['morning']);
    expect([...selectOfflineMedia(state).values()].map(({ videoId }) => videoId)).toContain('video-easier-step-3');
    expect(state.settings).toMatchObject({ theme: 'dark', musicVolume: 0.4 });
    expect(app.services.serverData.getCatalogue().terms).toHaveLength(1);
    expect(app.services.serverData.getEntitlement('learner').status).toBe('active');
  });

  test('can resume its interrupted class', async () => {
    const app = await launchApp(createStoredDevice(fixture));
    expect(app.dispatch(startClass(RESUME_REQUEST))).toMatchObject({ type: 'play', attempt: { stepIndex: 4 } });
  });
});
