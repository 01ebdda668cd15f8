import { useState } from 'react';
import { KeepAwakeWhilePlaying } from '../components/player/KeepAwakeWhilePlaying';
import { PracticeView } from '../components/player/practice/PracticeView';
import { PlaybackContext } from '../context/PlaybackContext';
import { findPhrase, getMovementRange, listPhrases } from '../domain/player/phrases';
import { useLoopPlayback } from '../hooks/player/useLoopPlayback';
import type { ScreenProps } from '../types/routes';

/** Loops one phrase of an exercise. Nothing is spoken or logged. */
export function PracticeScreen({ route }: ScreenProps<'Practice'>) {
  const [{ exercise, variant, positionSec }] = useState(route.params);
  const [phrases] = useState(() => listPhrases(exercise));
  const controller = useLoopPlayback(exercise, variant, findPhrase(phrases, positionSec) ?? getMovementRange(exercise));
  return (
    <PlaybackContext value={controller}>
      <PracticeView exercise={exercise} phrases={phrases} />
      <KeepAwakeWhilePlaying />
    </PlaybackContext>
  );
}
