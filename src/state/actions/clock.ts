import type { LocalDate } from '../../domain/values';
import { selectToday } from '../selectors/deviceStatus';
import { deviceStatusChanged } from '../slices/deviceStatus';
import type { AppThunk } from '../types';

/** Updates the state's time and time zone, and returns today's date. */
export function readClock(): AppThunk<LocalDate> {
  return (dispatch, getState, { clock }) => {
    dispatch(deviceStatusChanged({ now: clock.now(), timeZone: clock.timeZone() }));
    return selectToday(getState());
  };
}
