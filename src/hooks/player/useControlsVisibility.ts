import { useState } from 'react';
import { usePlaybackState } from '../../context/PlaybackContext';
import { isStalled, type PlaybackState } from '../../domain/player/playbackState';
import { useIsScreenReaderEnabled } from '../common/useIsScreenReaderEnabled';
import { useTimeout } from './useTimeout';

const IDLE_TIMEOUT_MS = 4000;

export interface ControlsVisibility {
  isVisible: boolean;
  show: () => void;
  /** For `onStartShouldSetResponderCapture`: restarts the idle timeout, and leaves the touch to its target. */
  handleTouchCapture: () => false;
}

function needsControls(state: PlaybackState): boolean {
  return state.isPaused || state.mediaStatus === 'failed' || isStalled(state);
}

/** Hides the controls after a time without a touch, unless the class has stopped or a screen reader is on. */
export function useControlsVisibility(options: { canHide: boolean }): ControlsVisibility {
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const canHide = !usePlaybackState(needsControls) && !isScreenReaderEnabled && options.canHide;
  const [isIdle, setIsIdle] = useState(false);
  const [touchCount, setTouchCount] = useState(0);
  if (isIdle && !canHide) setIsIdle(false);
  useTimeout(() => setIsIdle(true), canHide && !isIdle ? IDLE_TIMEOUT_MS : null, touchCount);

  return {
    isVisible: !isIdle,
    show: () => setIsIdle(false),
    handleTouchCapture() {
      if (canHide) setTouchCount((count) => count + 1);
      return false;
    },
  };
}
