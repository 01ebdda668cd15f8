import { describe, expect, it, jest } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import { selectActiveGoal, selectReminder } from '../../src/state/selectors/learner';
import { flushPromises } from '../support/fakeDevice';
import { createFakePush } from '../support/fakePush';
import { createFakeServer } from '../support/fakeServer';
import { createWeeklyCourseServer, seedGoalHistory } from '../support/goalHistory';
import { createReturningDevice, openApp, tap, withStore } from './support/openApp';
import { pickDateTime } from './support/pickDateTime';

jest.mock('expo-application', () => ({ applicationId: 'app.aplomb.ballet' }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn(async () => {}) }));

const DENIED_TITLE = 'Notifications are turned off';

/** The phone's time is 09:00 on 1 March in Amsterdam. */
async function startProgramme(push, server = createFakeServer()) {
  const phone = await openApp(await createReturningDevice({ server, adapters: { push } }));
  await tap('See the plan');
  await tap('Start programme');
  return phone;
}

const readState = (phone, select) => withStore(phone, (store) => select(store.getState()));

const pickTime = (time) => pickDateTime('Time', `2000-01-01T${time}:00Z`);

async function actAndWait(callback) {
  await act(async () => {
    callback();
    await flushPromises();
  });
}

describe('reminder setup', () => {
  it('previews the evening nudge when the daily time has passed', async () => {
    await startProgramme(createFakePush());
    expect(screen.getByText(/^Today\s· 20:00$/)).toBeOnTheScreen();
  });

  it('schedules the picked time', async () => {
    const push = createFakePush();
    await startProgramme(push);
    await pickTime('18:45');
    await tap('Save');
    expect(push.getScheduled()[0].at).toBe(Date.parse('2027-03-01T18:45+01:00'));
  });

  it('closes after saving a changed time', async () => {
    await startProgramme(createFakePush());
    await pickTime('18:45');
    await tap('Save');
    expect(screen.queryByText('When would you like to dance?')).toBeNull();
  });

  it.each([
    ['Save and close', true],
    ['Don’t save', undefined],
  ])('asks about the untouched default on closing, and follows "%s"', async (answer, expected) => {
    const phone = await startProgramme(createFakePush());
    await tap('Close');
    await tap(answer);
    expect(screen.queryByText('When would you like to dance?')).toBeNull();
    expect((await readState(phone, selectReminder))?.enabled).toBe(expected);
  });

  it('schedules a course of three classes a week on the chosen weekdays', async () => {
    const push = createFakePush();
    await startProgramme(push, createWeeklyCourseServer());
    await tap('Mon', 'checkbox');
    await tap('Sun', 'checkbox');
    await tap('Save');
    expect(new Set(push.getScheduled().map(({ at }) => new Date(at).getUTCDay()))).toEqual(new Set([3, 5, 0]));
  });

  it('opens switched off from Settings when no reminder is saved', async () => {
    await openApp(await createReturningDevice({ adapters: { push: createFakePush() } }));
    await tap('Settings');
    await tap(/^Reminders/);
    expect(screen.getByLabelText('Daily reminder')).toHaveProp(Platform.OS === 'android' ? 'on' : 'value', false);
  });

  it('saves a reminder that is switched off', async () => {
    const phone = await startProgramme(createFakePush());
    fireEvent(screen.getByLabelText('Daily reminder'), 'valueChange', false);
    await tap('Save');
    expect(await readState(phone, selectReminder)).toMatchObject({ enabled: false, localTime: '08:00' });
  });

  it('stays open and reports a failure to schedule', async () => {
    await startProgramme({ ...createFakePush(), schedule: () => Promise.reject(new Error('Scheduling failed')) });
    await tap('Save');
    expect(screen.getByText(/this device couldn’t schedule it/)).toBeOnTheScreen();
  });

  it('asks about a change made after a failure to schedule', async () => {
    await startProgramme({ ...createFakePush(), schedule: () => Promise.reject(new Error('Scheduling failed')) });
    await tap('Save');
    await pickTime('18:45');
    await tap('Close');
    expect(screen.getByRole('button', { name: 'Save and close' })).toBeOnTheScreen();
  });

  it('says that reminders are unavailable without a PushService', async () => {
    await startProgramme(undefined);
    expect(screen.getByText('Reminders aren’t available')).toBeOnTheScreen();
  });
});

describe('a denied permission', () => {
  it('shows the notice and keeps the enrollment', async () => {
    const phone = await startProgramme(createFakePush({ permission: 'denied' }));
    expect(screen.getByText(DENIED_TITLE)).toBeOnTheScreen();
    expect(await readState(phone, selectActiveGoal)).toMatchObject({ programmeId: 'splits' });
  });

  it('is not announced while the system’s prompt is open', async () => {
    await startProgramme({
      ...createFakePush({ permission: 'denied' }),
      requestPermission: () => new Promise(() => {}),
    });
    expect(screen.getByText('When would you like to dance?')).toBeOnTheScreen();
    expect(screen.queryByText(DENIED_TITLE)).toBeNull();
  });

  it('offers the app’s page in the system settings', async () => {
    await startProgramme(createFakePush({ permission: 'denied' }));
    await tap('Open settings');
    if (Platform.OS === 'ios') {
      expect(openSettings).toHaveBeenCalledTimes(1);
    } else {
      expect(startActivityAsync).toHaveBeenCalledWith('android.settings.APP_NOTIFICATION_SETTINGS', {
        extra: { 'android.provider.extra.APP_PACKAGE': 'app.aplomb.ballet' },
      });
    }
  });

  it('clears when the learner returns with it granted', async () => {
    const push = createFakePush({ permission: 'denied' });
    const phone = await startProgramme(push);
    await actAndWait(() => phone.setForeground(false));
    push.permission = 'granted';
    await actAndWait(() => phone.setForeground(true));
    expect(screen.queryByText(DENIED_TITLE)).toBeNull();
  });
});

describe('a tap on a reminder', () => {
  const createPhoneOnDay3 = (push) =>
    createReturningDevice({
      subscribed: true,
      adapters: { push },
      prepare: (store) => seedGoalHistory(store, { daysDone: 2 }),
    });

  function expectDay3Preview() {
    expect(screen.getByText('Day 3 of 14')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  }

  it('opens today’s class', async () => {
    const push = createFakePush();
    await openApp(await createPhoneOnDay3(push));
    await actAndWait(push.emitTap);
    expectDay3Preview();
  });

  it('opens today’s class on a cold start', async () => {
    const push = createFakePush();
    push.emitTap();
    await openApp(await createPhoneOnDay3(push));
    expectDay3Preview();
  });

  it('does not interrupt a class that is playing', async () => {
    const push = createFakePush();
    await openApp(await createPhoneOnDay3(push));
    await tap('Start today');
    await actAndWait(push.emitTap);
    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });
});
