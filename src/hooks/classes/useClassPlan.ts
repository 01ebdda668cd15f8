import { useMemo } from 'react';
import { planClass, type Circumstances, type PlanResult } from '../../domain/classes/plan';
import type { ClassRequest } from '../../domain/classes/request';
import { useAppSelector } from '../../state/hooks';
import { selectCircumstances } from '../../state/selectors/classes';
import { useCatalogue } from '../catalogue/useCatalogue';
import { useHasPremium } from '../subscription/useEntitlement';

export function useCircumstances(): Circumstances {
  const catalogue = useCatalogue();
  const premium = useHasPremium();
  return useAppSelector((state) => selectCircumstances(state, catalogue, premium));
}

/** The class as it would play now. */
export function useClassPlan(request: ClassRequest): PlanResult {
  const circumstances = useCircumstances();
  return useMemo(() => planClass(request, circumstances), [request, circumstances]);
}
