import { useEffect, useState } from 'react';
import type { ClassAttempt } from '../../domain/classes/attempt';
import { noProgressIn } from '../../domain/player/classRun';
import { beginAttempt } from '../../state/actions/attempts';
import { recordClass } from '../../state/actions/recordClass';
import { useAppDispatch } from '../../state/hooks';
import type { Routes } from '../../types/routes';
import { useNewPlayback } from './useNewPlayback';

/** Plays a class and keeps its record. `ended` is the attempt as it stood when the class was over. */
export function useClassPlayback({ plan, attempt }: Routes['Player']) {
  const dispatch = useAppDispatch();
  const playback = useNewPlayback(plan, attempt ?? noProgressIn(plan.exercises));
  const [ended, setEnded] = useState<ClassAttempt>();
  useEffect(
    () => dispatch(recordClass(playback, attempt ?? dispatch(beginAttempt(plan)), setEnded)),
    [dispatch, playback, plan, attempt],
  );
  return { playback, ended };
}
