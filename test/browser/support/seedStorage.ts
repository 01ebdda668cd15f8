import type { Page } from '@playwright/test';
import { startGoal } from '../../../src/state/actions/goals';
import { setPreferences } from '../../../src/state/actions/records';
import { settingsChanged } from '../../../src/state/slices/settings';
import { createFakeDevice, flushPromises } from '../../support/fakeDevice';
import { seedLogs } from '../../support/goalHistory';

/** Seeds localStorage with a guest on day 1 of `programmeId`, past Welcome and the safety note. Call before `goto`. */
export async function seedEnrollment(page: Page, programmeId: string, preferences = {}, logs = []) {
  const phone = createFakeDevice({ now: new Date().toISOString() });
  phone.online = false;
  const store = await phone.launch();
  store.dispatch(settingsChanged({ welcomed: true }));
  store.dispatch(setPreferences({ safetyNoteRead: true, ...preferences }));
  store.dispatch(startGoal(programmeId));
  seedLogs(store, logs);
  await flushPromises();
  store.close();
  await page.addInitScript(
    (entries) => {
      if (location.protocol !== 'http:') return;
      for (const [key, value] of entries) localStorage[key] ??= value;
    },
    [...phone.storage.values],
  );
}
