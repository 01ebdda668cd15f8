import { selectInForeground, selectNow } from '../selectors/deviceStatus';
import type { StartListening } from '../types';
import { createBecomesTruePredicate, createChangePredicate } from './predicates';

export function startAutoSave(startListening: StartListening): void {
  startListening({
    predicate: createChangePredicate(
      (state) => state.session,
      (state) => state.learners,
      (state) => state.settings,
      (state) => state.downloads,
      // Retries an incomplete save on each clock tick.
      (state) => state.health.saveStatus !== 'saved' && selectNow(state),
    ),
    effect: (_, { extra }) => void extra.save(),
  });

  // The learner may have left the app to free up space.
  startListening({
    predicate: createBecomesTruePredicate(selectInForeground),
    effect: (_, { extra }) => extra.serverData.editionCache.retrySave(),
  });
}
