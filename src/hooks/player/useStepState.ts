import { useState } from 'react';
import { usePlaybackState } from '../../context/PlaybackContext';

/** State that belongs to the current step of the class. It is reset to null when the step changes. */
export function useStepState<Value>(initialValue: Value | null) {
  const stepIndex = usePlaybackState((state) => state.stepIndex);
  const [entry, setEntry] = useState({ stepIndex, value: initialValue });
  const setValue = (value: Value | null) => setEntry({ stepIndex, value });
  if (entry.stepIndex !== stepIndex) setValue(null);
  return [entry.value, setValue] as const;
}
