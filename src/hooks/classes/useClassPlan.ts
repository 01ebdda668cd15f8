import { useMemo } from 'react';
import { planClass, type PlanningContext, type PlanResult } from '../../domain/classes/plan';
import type { ClassRequest } from '../../domain/classes/request';
import { useAppSelector } from '../../state/hooks';
import { selectPlanningContext } from '../../state/selectors/classes';
import { useCatalogue } from '../catalogue/useCatalogue';
import { useHasPremium } from '../subscription/useEntitlement';

export function usePlanningContext(): PlanningContext {
  const catalogue = useCatalogue();
  const premium = useHasPremium();
  return useAppSelector((state) => selectPlanningContext(state, catalogue, premium));
}

/** The class as it would play now. */
export function useClassPlan(request: ClassRequest): PlanResult {
  const context = usePlanningContext();
  return useMemo(() => planClass(request, context), [request, context]);
}
