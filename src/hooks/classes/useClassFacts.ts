import type { ClassRequest } from '../../domain/classes/request';
import { useClassLengthParts } from './useClassLength';
import { useClassPlan } from './useClassPlan';

/** The formatted duration and exercise count of `request`, as adapted to this learner. */
export function useClassFacts(request: ClassRequest): string[] {
  const formatParts = useClassLengthParts();
  const planned = useClassPlan(request);
  return planned.status === 'gone' ? [] : formatParts(planned.plan.exercises);
}
