import { useMemo } from 'react';
import { planClass, type PlanningContext, type PlanResult } from '../../domain/classes/plan';
import type { ClassRequest } from '../../domain/classes/request';
import { useAppSelector } from '../../state/hooks';
import { selectPlanningContext } from '../../state/selectors/classes';
import { useCatalogue } from '../catalogue/useCatalogue';
import { useEntitlement } from '../subscription/useEntitlement';

export function usePlanningContext(): PlanningContext {
  const catalogue = useCatalogue();
  const entitlement = useEntitlement();
  return useAppSelector((state) => selectPlanningContext(state, catalogue, entitlement));
}

/** The class as it would play now. */
export function useClassPlan(request: ClassRequest): PlanResult {
  const context = usePlanningContext();
  return useMemo(() => planClass(request, context), [request, context]);
}
