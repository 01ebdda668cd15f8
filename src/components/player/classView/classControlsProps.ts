import type { Exercise } from '../../../domain/catalogue/exercise';
import type { RenditionControls } from '../../../hooks/player/useRenditionControls';

/** Shared by the portrait and the landscape controls. */
export interface ClassControlsProps {
  exercise: Exercise;
  controls: RenditionControls;
  onLeave: () => void;
  onOpenSettings: () => void;
  onPractice: () => void;
}
