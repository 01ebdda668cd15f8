import { selectNow } from '../selectors/deviceStatus';
import type { StartListening } from '../types';
import { changed } from './changed';

export function keepSaved(startListening: StartListening): void {
  startListening({
    predicate: changed(
      (state) => state.session,
      (state) => state.learners,
      (state) => state.settings,
      (state) => state.downloads,
      // A save that failed is tried again at each reading of the clock.
      (state) => state.health.saveFailed && selectNow(state),
    ),
    effect: (_, { extra }) => void extra.save(),
  });
}
