import { endUnresumableAttempt, refreshProvisionalLog } from '../actions/attempts';
import { selectNow } from '../selectors/deviceStatus';
import type { AppThunk, StartListening } from '../types';
import { createChangePredicate } from './predicates';

/** Recovers the attempt that a kill left behind, and logs an interrupted class once it can no longer be resumed. */
export function trackAttempt(startListening: StartListening): AppThunk {
  return (dispatch) => {
    dispatch(refreshProvisionalLog());
    dispatch(endUnresumableAttempt());
    startListening({ predicate: createChangePredicate(selectNow), effect: () => dispatch(endUnresumableAttempt()) });
  };
}
