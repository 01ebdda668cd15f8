import { focusManager, onlineManager } from '@tanstack/react-query';
import { readClock } from '../actions/clock';
import { deviceStatusChanged } from '../slices/deviceStatus';
import type { AppThunk } from '../types';

/** The longest delay before the state's date changes at midnight, and before a failed save is retried. */
const CLOCK_TICK_MS = 30_000;

/** Forwards the device's events to the store and to react-query. Returns the unsubscribe functions. */
export function watchDeviceStatus(): AppThunk<(() => void)[]> {
  return (dispatch, _, { api, clock, device }) => {
    dispatch(readClock());
    dispatch(deviceStatusChanged({ deviceLanguage: device.getLanguage(), region: device.getRegion() }));
    return [
      clock.every(CLOCK_TICK_MS, () => dispatch(readClock())),
      api.onReachability((serverReachable) => dispatch(deviceStatusChanged({ serverReachable }))),
      device.onConnectionChange((connected) => {
        dispatch(deviceStatusChanged({ connected, serverReachable: connected }));
        onlineManager.setOnline(connected);
      }),
      device.onForegroundChange((inForeground) => {
        dispatch(readClock());
        // Android does not restart the app when its language or region is changed in the system settings.
        dispatch(
          deviceStatusChanged({ inForeground, deviceLanguage: device.getLanguage(), region: device.getRegion() }),
        );
        focusManager.setFocused(inForeground);
      }),
    ];
  };
}
