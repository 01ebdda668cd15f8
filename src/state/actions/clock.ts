import type { LocalDate } from '../../domain/values';
import { selectToday } from '../selectors/deviceStatus';
import { deviceStatusChanged } from '../slices/deviceStatus';
import type { AppThunk } from '../types';

/** Brings the state's time up to this instant, and gives today's date. */
export function readClock(): AppThunk<LocalDate> {
  return (dispatch, getState, { clock }) => {
    dispatch(deviceStatusChanged({ now: clock.now(), timeZone: clock.timeZone() }));
    return selectToday(getState());
  };
}
