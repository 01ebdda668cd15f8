import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { buildClass } from '../../domain/builder/build';
import type { ClassChoice } from '../../domain/builder/choice';
import { useAppSelector } from '../../state/hooks';
import { selectRecentExerciseIds, selectRestSec } from '../../state/selectors/classes';
import { usePlanningContext } from './useClassPlan';

/** A built class holds still until another is asked for, so hiding one exercise does not reshuffle the rest. */
export function useBuiltClass(choice: ClassChoice) {
  const { clock } = useServices();
  const context = usePlanningContext();
  const restSec = useAppSelector(selectRestSec);
  const recentIds = useAppSelector(selectRecentExerciseIds);

  const build = (seed: number) => ({
    seed,
    ...buildClass(context.catalogue.exercises, choice, { ...context, restSec, recentIds, seed }),
  });
  const [built, setBuilt] = useState(() => build(clock.now()));
  return { ...built, remix: () => setBuilt(build(built.seed + 1)) };
}
