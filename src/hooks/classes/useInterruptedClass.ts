import type { ClassRequest } from '../../domain/classes/request';
import { wouldResume, type BegunClass } from '../../domain/classes/start';
import { useAppSelector } from '../../state/hooks';
import { selectInterruptedClass } from '../../state/selectors/attempt';
import { usePlanningContext } from './useClassPlan';

export function useInterruptedClass(): BegunClass | null {
  const context = usePlanningContext();
  return useAppSelector((state) => selectInterruptedClass(state, context));
}

/** Whether starting `request` would continue the interrupted class. */
export function useWouldResume(request: ClassRequest): boolean {
  return wouldResume(request, { interrupted: useInterruptedClass(), context: usePlanningContext() });
}
