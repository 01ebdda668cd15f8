import { readClock } from '../actions/surroundings';
import { surroundingsChanged } from '../slices/surroundings';
import type { AppThunk } from '../types';

/** How late "today" can turn over, and how soon a failed sync or save is tried again. */
const CLOCK_READING_MS = 30_000;

/** Feeds the store with what the device and the network report. Gives the functions that stop it. */
export function watchSurroundings(): AppThunk<(() => void)[]> {
  return (dispatch, _, { api, clock, device }) => {
    dispatch(readClock());
    dispatch(surroundingsChanged({ deviceLanguage: device.language() }));
    return [
      clock.every(CLOCK_READING_MS, () => dispatch(readClock())),
      api.onReachability((serverReachable) => dispatch(surroundingsChanged({ serverReachable }))),
      device.onConnectionChange((connected) =>
        dispatch(surroundingsChanged({ connected, serverReachable: connected })),
      ),
      device.onForegroundChange((inForeground) => {
        dispatch(readClock());
        // Android does not restart the app when its language is changed in the system settings.
        dispatch(surroundingsChanged({ inForeground, deviceLanguage: device.language() }));
      }),
    ];
  };
}
