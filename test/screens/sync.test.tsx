import { describe, expect, jest, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { RECORD_DESCRIPTORS } from '../../src/domain/records/kinds';
import { signIn, signOut } from '../../src/state/actions/account';
import { startGoal } from '../../src/state/actions/goals';
import { createAuthoredCatalogue, createAuthoredProgramme, createLog } from '../support/builders';
import { flushPromises } from '../support/fakeDevice';
import { createFailure, createFakeServer } from '../support/fakeServer';
import { seedLogs } from '../support/goalHistory';
import { listLearnerKeys } from '../support/storedKeys';
import { takeClass } from '../support/training';
import { advancePlayback } from './support/advancePlayback';
import { createReturningDevice, openApp, openTab, tap, withStore } from './support/openApp';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const expectText = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

describe('before the account’s history has arrived', () => {
  /** The account has one log. Returns the spy that makes every sync resolve to `syncResult`. */
  async function openSignedIn(syncResult) {
    const { server } = await createReturningDevice({ subscribed: true, prepare: (store) => takeClass(store) });
    const sync = jest.spyOn(server, 'sync').mockResolvedValue(syncResult);
    return { sync, phone: await openApp(await createReturningDevice({ subscribed: true, server })) };
  }

  test('Progress shows that it is loading', async () => {
    await openSignedIn(new Promise(() => {}));
    await openTab(/Progress/);
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(screen.queryByText('It starts with one class')).toBeNull();
  });

  test('Goals shows no goal as not started', async () => {
    await openSignedIn(new Promise(() => {}));
    await openTab(/Goals/);
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(screen.queryByText('Title of splits')).toBeNull();
  });

  test('Home reports a failed sync until a retry succeeds', async () => {
    const { sync, phone } = await openSignedIn(createFailure('unavailable'));
    await expectText('Your progress hasn’t loaded yet');
    sync.mockRestore();
    await act(async () => phone.clock.advance(1000));
    await expectText('1 day in a row');
  });

  test('Export asks before it shares a partial file', async () => {
    await openSignedIn(createFailure('unavailable'));
    await tap('Settings');
    await tap(/Export my data/);
    await expectText(/may be missing from the file/);
    expect(shareAsync).not.toHaveBeenCalled();
    await tap('Export anyway');
    expect(shareAsync).toHaveBeenCalledTimes(1);
  });

  test('Export keeps its sheet open until the share sheet has closed', async () => {
    let closeShareSheet;
    shareAsync.mockReturnValueOnce(new Promise((resolve) => (closeShareSheet = resolve)));
    await openSignedIn(createFailure('unavailable'));
    await tap('Settings');
    await tap(/Export my data/);
    await tap('Export anyway');
    expect(screen.getByText(/may be missing from the file/)).toBeOnTheScreen();
    await act(async () => closeShareSheet());
    await waitFor(() => expect(screen.queryByText(/may be missing from the file/)).toBeNull());
  });
});

describe('an unsynced class', () => {
  async function openSettings(prepare = (_store) => {}) {
    const phone = await createReturningDevice({ subscribed: true });
    phone.online = false;
    await withStore(phone, (store) => takeClass(store));
    await withStore(phone, prepare);
    await openApp(phone);
    await tap('Settings');
    return phone;
  }

  test('is named in the sign-out question', async () => {
    await openSettings();
    await tap('Sign out');
    await expectText('1 change isn’t in your account yet');
  });

  test('can be removed in Settings after a sign-out', async () => {
    const phone = await openSettings((store) => store.dispatch(signOut()));
    await tap(/1 change from a signed-out account/);
    await tap('Yes, remove them');
    expect(listLearnerKeys(phone)).toEqual([]);
  });

  test('is reported on Home when the account is full', async () => {
    const phone = await createReturningDevice({ subscribed: true });
    phone.server.accounts.learner.state.usage.logs = RECORD_DESCRIPTORS.logs.quota;
    await withStore(phone, (store) => takeClass(store));
    await openApp(phone);
    await expectText(/Your account is full/);
  });
});

describe('during a class', () => {
  const CLASS_SEC = 10;

  async function startClass() {
    const [exercise] = createAuthoredCatalogue().exercises;
    const published = {
      exercises: [{ ...exercise, durationSec: CLASS_SEC }],
      programmes: [createAuthoredProgramme({ id: 'short', plan: [[exercise.id], [exercise.id]] })],
    };
    const prepare = (store) => store.dispatch(startGoal('short'));
    const phone = await openApp(
      await createReturningDevice({ subscribed: true, server: createFakeServer({ published }), prepare }),
    );
    await tap('Start today');
    return phone;
  }

  test('a save that fails is reported on the summary', async () => {
    const phone = await startClass();
    phone.online = false;
    phone.storage.capacity = 0;
    await advancePlayback(phone, CLASS_SEC + 1);
    await expectText('Day 1 of 2 complete');
    expect(screen.getByRole('alert')).toHaveTextContent(/Your progress isn’t saved yet/);
  });

  test('a deletion on another device waits for the end', async () => {
    const phone = await startClass();
    await phone.server.deleteAccount('learner');
    await act(async () => phone.setOnline(true));
    await act(flushPromises);
    expect(listLearnerKeys(phone)).toContain('attempt');
    await advancePlayback(phone, CLASS_SEC + 1);
    await waitFor(() => expect(listLearnerKeys(phone)).toEqual([]));
  });
});

test('Home reports that the account’s goal has paused the guest’s, until that is dismissed', async () => {
  const { server } = await createReturningDevice({
    subscribed: true,
    prepare: (store) => store.dispatch(startGoal('posture')),
  });
  const phone = await createReturningDevice({ server, prepare: (store) => store.dispatch(startGoal('splits')) });
  await withStore(phone, (store) => store.dispatch(signIn()));
  await openApp(phone);
  await expectText('“Title of splits” is paused');
  await tap('Dismiss');
  expect(screen.queryByText(/is paused/)).toBeNull();
});

test('a past class shows the name and the local time that it had', async () => {
  const log = createLog({ name: 'Mondays', startedAt: '2027-03-01T04:15:00.000Z', utcOffsetMinutes: 345 });
  await openApp(await createReturningDevice({ prepare: (store) => seedLogs(store, [log]) }));
  await openTab(/Progress/);
  await expectText('Mondays');
  await expectText(/10:00/);
});
