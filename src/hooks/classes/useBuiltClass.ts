import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { buildClass } from '../../domain/builder/buildClass';
import { improvesOn, matchesChoice, type BuiltClass } from '../../domain/builder/builtClass';
import type { ClassChoice } from '../../domain/builder/choice';
import type { PlanningContext } from '../../domain/classes/plan';
import { useAppSelector } from '../../state/hooks';
import { selectRecentExerciseIds, selectRestSec } from '../../state/selectors/classes';
import { usePlanningContext } from './useClassPlan';

interface Build {
  seed: number;
  /** The context at the time of the build. */
  context: PlanningContext;
  playable: BuiltClass;
  /** The class that a subscription would give, if it is closer to the choice. */
  withPremium: BuiltClass | null;
}

/**
 * The class stays the same until `rebuild` is called, so that hiding one exercise or losing the connection does not
 * change the others. A class that fell short of `choice` is rebuilt once more exercises are available.
 */
export function useBuiltClass(choice: ClassChoice): Build & { rebuild: () => void } {
  const { clock } = useServices();
  const context = usePlanningContext();
  const restSec = useAppSelector(selectRestSec);
  const recentIds = useAppSelector(selectRecentExerciseIds);

  function createBuild(seed: number): Build {
    const options = { ...context, restSec, recentIds, seed };
    const playable = buildClass(choice, options);
    const canImprove = !context.premium && !matchesChoice(playable, choice);
    const premiumClass = canImprove ? buildClass(choice, { ...options, premium: true }) : null;
    return {
      seed,
      context,
      playable,
      withPremium: premiumClass && improvesOn(premiumClass, playable) ? premiumClass : null,
    };
  }

  const [build, setBuild] = useState(() => createBuild(clock.now()));
  if (!matchesChoice(build.playable, choice) && hasPoolGrown(build.context, context)) setBuild(createBuild(build.seed));
  return { ...build, rebuild: () => setBuild(createBuild(build.seed + 1)) };
}

function hasPoolGrown(previous: PlanningContext, current: PlanningContext): boolean {
  const hasReconnected = previous.offlineKeys !== null && current.offlineKeys === null;
  return hasReconnected || (current.premium && !previous.premium);
}
