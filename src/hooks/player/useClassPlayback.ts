import { useEffect, useState } from 'react';
import type { ClassAttempt } from '../../domain/classes/attempt';
import { recordClass } from '../../state/actions/recordClass';
import { useAppDispatch } from '../../state/hooks';
import type { Routes } from '../../types/routes';
import { useCreatePlayback } from './useCreatePlayback';

/** Plays a class and records its attempt. `endedAttempt` is set once the class is over. */
export function useClassPlayback({ plan, attempt }: Routes['Player']) {
  const dispatch = useAppDispatch();
  const controller = useCreatePlayback(plan, attempt);
  const [endedAttempt, setEndedAttempt] = useState<ClassAttempt>();
  useEffect(() => dispatch(recordClass(controller, attempt, setEndedAttempt)), [dispatch, controller, attempt]);
  return { controller, endedAttempt };
}
