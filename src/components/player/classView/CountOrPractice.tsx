import { usePlaybackState } from '../../../context/PlaybackContext';
import { useServices } from '../../../context/ServicesContext';
import { Count } from '../controls/Count';
import { PracticeButton } from '../controls/PracticeButton';
import type { ClassControlsProps } from './classControlsProps';

/** A paused class has no count, and offers Practice in its place. */
export function CountOrPractice({ exercise, onPractice }: Pick<ClassControlsProps, 'exercise' | 'onPractice'>) {
  const { media } = useServices();
  const isPaused = usePlaybackState((state) => state.isPaused);
  return isPaused && media ? <PracticeButton isTinted onPress={onPractice} /> : <Count exercise={exercise} />;
}
