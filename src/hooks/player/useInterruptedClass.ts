import { useEffect } from 'react';
import type { ClassAttempt } from '../../domain/classes/attempt';
import type { ClassPlan } from '../../domain/classes/request';
import { mayResume, planOf } from '../../domain/player/resuming';
import { endInterruptedAttempt } from '../../state/actions/attempts';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectAttempt } from '../../state/selectors/learner';
import { selectNow, selectToday } from '../../state/selectors/deviceStatus';
import { useCatalogueQuery } from '../catalogue/useCatalogue';

export function useMayResume(attempt: ClassAttempt | null): boolean {
  return useAppSelector((state) => attempt !== null && mayResume(attempt, selectToday(state), selectNow(state)));
}

/** The class that was cut off, while it can still go on. Once it cannot, its minutes are logged. */
export function useInterruptedClass(): { plan: ClassPlan; attempt: ClassAttempt } | null {
  const dispatch = useAppDispatch();
  const attempt = useAppSelector(selectAttempt);
  const catalogue = useCatalogueQuery().data?.catalogue;
  const inTime = useMayResume(attempt);
  const plan = attempt && catalogue && planOf(attempt, catalogue);
  const lapsed = attempt !== null && (!inTime || plan === null);

  useEffect(() => {
    if (lapsed) dispatch(endInterruptedAttempt());
  }, [lapsed, dispatch]);

  return attempt && plan && inTime ? { plan, attempt } : null;
}
