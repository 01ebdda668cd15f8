import { usePlaybackController } from '../../context/PlaybackContext';
import type { Exercise } from '../../domain/catalogue/exercise';
import { useAppNavigation } from '../common/useAppNavigation';

/** Returns a function that opens Practice at the current position and variant of `exercise`. */
export function useOpenPractice(exercise: Exercise): () => void {
  const navigation = useAppNavigation();
  const controller = usePlaybackController();
  return () => {
    const { state, rendition, pendingRendition = rendition } = controller.getSnapshot();
    navigation.navigate('Practice', { exercise, variant: pendingRendition.variant, positionSec: state.positionSec });
  };
}
