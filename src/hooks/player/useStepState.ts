import { useState } from 'react';
import { usePlaybackState } from '../../context/PlaybackContext';

/** State that belongs to the current step of the class. It is null during every other step. */
export function useStepState<Value>(initialValue: Value | null) {
  const stepIndex = usePlaybackState((state) => state.stepIndex);
  const [entry, setEntry] = useState({ stepIndex, value: initialValue });
  const setValue = (value: Value | null) => setEntry({ stepIndex, value });
  return [entry.stepIndex === stepIndex ? entry.value : null, setValue] as const;
}
