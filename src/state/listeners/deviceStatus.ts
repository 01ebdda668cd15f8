import { readClock } from '../actions/clock';
import { deviceStatusChanged } from '../slices/deviceStatus';
import type { AppThunk } from '../types';

/** How late "today" can turn over, and how soon a failed sync or save is tried again. */
const CLOCK_READING_MS = 30_000;

/** Feeds the store with what the device and the network report. Gives the functions that stop it. */
export function watchDeviceStatus(): AppThunk<(() => void)[]> {
  return (dispatch, _, { api, clock, device }) => {
    dispatch(readClock());
    dispatch(deviceStatusChanged({ deviceLanguage: device.language() }));
    return [
      clock.every(CLOCK_READING_MS, () => dispatch(readClock())),
      api.onReachability((serverReachable) => dispatch(deviceStatusChanged({ serverReachable }))),
      device.onConnectionChange((connected) =>
        dispatch(deviceStatusChanged({ connected, serverReachable: connected })),
      ),
      device.onForegroundChange((inForeground) => {
        dispatch(readClock());
        // Android does not restart the app when its language is changed in the system settings.
        dispatch(deviceStatusChanged({ inForeground, deviceLanguage: device.language() }));
      }),
    ];
  };
}
