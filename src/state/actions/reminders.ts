import type { ReminderSettings } from '../../domain/reminders/plan';
import { selectActiveEnrollment } from '../selectors/goals';
import { selectOwner, selectReminder } from '../selectors/learner';
import { permissionRead } from '../slices/notifications';
import type { AppThunk } from '../types';
import { saveRecords } from './records';

export function readNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _, { push }) => {
    if (push) dispatch(permissionRead(await push.getPermission()));
  };
}

export function requestNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _, { push }) => {
    if (push) dispatch(permissionRead(await push.requestPermission()));
  };
}

/** Saves the learner's one reminder. Resolves to false if it is saved but the device refused to schedule it. */
export function saveReminder({ localTime, enabled }: ReminderSettings): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { serverData, scheduleReminders }) => {
    const enrollmentId = selectActiveEnrollment(getState(), serverData.getCatalogue())?.id ?? null;
    const pushToken = selectReminder(getState())?.pushToken ?? null;
    dispatch(saveRecords('reminders', { id: 'daily', enrollmentId, localTime, enabled, pushToken }));
    void dispatch(updatePushToken());
    return scheduleReminders();
  };
}

/** Registering may need the network, so it neither delays nor fails the save of the reminder. */
function updatePushToken(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { push }) => {
    const owner = selectOwner(getState());
    const pushToken = await push?.registerToken().catch(() => undefined);
    if (pushToken === undefined || selectOwner(getState()) !== owner) return;

    const reminder = selectReminder(getState());
    if (reminder && reminder.pushToken !== pushToken) dispatch(saveRecords('reminders', { ...reminder, pushToken }));
  };
}
