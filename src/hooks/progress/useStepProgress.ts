import type { StepProgress } from '../../domain/progress/steps';
import { useAppSelector } from '../../state/hooks';
import { selectStepProgress } from '../../state/selectors/steps';
import { useCatalogue } from '../catalogue/useCatalogue';

export function useStepProgress(): StepProgress[] {
  const catalogue = useCatalogue();
  return useAppSelector((state) => selectStepProgress(state, catalogue));
}
