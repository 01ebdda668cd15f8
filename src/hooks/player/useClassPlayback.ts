import { useEffect, useState } from 'react';
import type { ClassAttempt } from '../../domain/classes/attempt';
import { createInitialProgress } from '../../domain/player/playbackState';
import { beginAttempt } from '../../state/actions/attempts';
import { recordClass } from '../../state/actions/recordClass';
import { useAppDispatch } from '../../state/hooks';
import type { Routes } from '../../types/routes';
import { useCreatePlayback } from './useCreatePlayback';

/** Plays a class and records its attempt. `endedAttempt` is set once the class is over. */
export function useClassPlayback({ plan, attempt }: Routes['Player']) {
  const dispatch = useAppDispatch();
  const controller = useCreatePlayback(plan, attempt ?? createInitialProgress(plan.exercises));
  const [endedAttempt, setEndedAttempt] = useState<ClassAttempt>();
  useEffect(
    () => dispatch(recordClass(controller, attempt ?? dispatch(beginAttempt(plan)), setEndedAttempt)),
    [dispatch, controller, plan, attempt],
  );
  return { controller, endedAttempt };
}
