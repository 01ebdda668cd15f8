import type { ClassRequest } from '../../domain/classes/request';
import { getCurrentDayRequest } from '../../domain/reminders/currentDay';
import type { ReminderSettings } from '../../domain/reminders/plan';
import { selectIsClassPlaying } from '../selectors/deviceStatus';
import { selectActiveEnrollment } from '../selectors/goals';
import { selectOwner, selectReminder } from '../selectors/learner';
import { permissionRead } from '../slices/notifications';
import type { AppThunk } from '../types';
import { readClock } from './clock';
import { getCurrentGoal } from './planningContext';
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
export function saveReminder({ localTime, enabled, weekdays }: ReminderSettings): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { serverData, scheduleReminders }) => {
    const enrollmentId = selectActiveEnrollment(getState(), serverData.getCatalogue())?.id ?? null;
    const saved = selectReminder(getState());
    dispatch(
      saveRecords('reminders', {
        id: 'daily',
        pushToken: null,
        ...saved,
        enrollmentId,
        localTime,
        enabled,
        ...(weekdays?.length ? { weekdays } : {}),
      }),
    );
    void dispatch(updatePushToken());
    return scheduleReminders();
  };
}

/** The class that a tap on a reminder opens. Null if a class is playing or no goal day is due. */
export function getReminderTarget(): AppThunk<ClassRequest | null> {
  return (dispatch, getState) => {
    // The tap can arrive before the foreground event that updates today's date.
    dispatch(readClock());
    const goal = dispatch(getCurrentGoal());
    if (selectIsClassPlaying(getState()) || goal.status !== 'active' || goal.daysUntilDue > 0) return null;
    return getCurrentDayRequest(goal);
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
