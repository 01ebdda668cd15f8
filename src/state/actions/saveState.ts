import { selectUid } from '../selectors/learner';
import { healthChanged } from '../slices/health';
import type { AppThunk } from '../types';

/** Runs only through `ThunkDependencies.save`, which keeps saves from overlapping. */
export function saveState(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { persistor, serverData }) => {
    const state = getState();
    const saveStatus = await persistor.save({ ...state, entitlement: serverData.getEntitlement(selectUid(state)) });
    dispatch(healthChanged({ saveStatus }));
    return saveStatus !== 'failed';
  };
}
