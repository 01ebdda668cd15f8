import { useEffect } from 'react';
import type { ClassAttempt } from '../../domain/classes/attempt';
import { planRemainder } from '../../domain/classes/remainder';
import type { ClassPlan } from '../../domain/classes/request';
import { mayResume } from '../../domain/player/resuming';
import { endInterruptedAttempt } from '../../state/actions/attempts';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectAttempt } from '../../state/selectors/learner';
import { selectNow, selectToday } from '../../state/selectors/deviceStatus';
import { useCatalogueQuery } from '../catalogue/useCatalogue';
import { usePlanningContext } from '../classes/useClassPlan';

export function useMayResume(attempt: ClassAttempt | null): boolean {
  return useAppSelector((state) => attempt !== null && mayResume(attempt, selectToday(state), selectNow(state)));
}

/** The class that was cut off, while it can still go on. Once it cannot, its minutes are logged. */
export function useInterruptedClass(): { plan: ClassPlan; attempt: ClassAttempt } | null {
  const dispatch = useAppDispatch();
  const attempt = useAppSelector(selectAttempt);
  const hasCatalogue = useCatalogueQuery().data !== undefined;
  const context = usePlanningContext();
  const inTime = useMayResume(attempt);
  const remainder = attempt && attempt.stepIndex < attempt.steps.length ? planRemainder(attempt, context) : null;
  const isPlayable = remainder !== null && remainder.status !== 'gone';
  const lapsed = attempt !== null && (!inTime || (hasCatalogue && !isPlayable));

  useEffect(() => {
    if (lapsed) dispatch(endInterruptedAttempt());
  }, [lapsed, dispatch]);

  return isPlayable && inTime ? { plan: remainder.plan, attempt: remainder.attempt } : null;
}
