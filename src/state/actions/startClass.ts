import {
  decideStart,
  type BegunClass,
  type Completion,
  type StartBlocker,
  type StartRequest,
} from '../../domain/classes/start';
import { selectInterruptedClass } from '../selectors/attempt';
import { selectIsClassPlaying, selectNow } from '../selectors/deviceStatus';
import { selectPreferences } from '../selectors/learner';
import type { AppThunk } from '../types';
import { beginAttempt, endAttempt, setAttempt } from './attempts';
import { readClock } from './clock';
import { getCurrentPremiumAccess, getPlanningContext } from './planningContext';

/** `busy` means that a class is already playing. */
export type StartResult = StartBlocker | Completion | { type: 'busy' } | ({ type: 'play' } & BegunClass);

/** The one way into a class. Only the results `play` and `complete` have changed the attempt. */
export function startClass(request: StartRequest, { isAnnounced = false } = {}): AppThunk<StartResult> {
  return (dispatch, getState) => {
    dispatch(readClock());
    const state = getState();
    if (selectIsClassPlaying(state)) return { type: 'busy' };

    const context = dispatch(getPlanningContext());
    const decision = decideStart(request, {
      context,
      access: dispatch(getCurrentPremiumAccess()),
      interrupted: selectInterruptedClass(state, context),
      isSafetyNoteRead: selectPreferences(state).safetyNoteRead,
      isAnnounced,
      now: selectNow(state),
    });

    switch (decision.type) {
      case 'begin':
        return { type: 'play', plan: decision.plan, attempt: dispatch(beginAttempt(decision.plan)) };
      case 'resume': {
        // The new `savedAt` keeps the attempt from expiring before the player has opened.
        const attempt = { ...decision.attempt, savedAt: selectNow(state) };
        dispatch(setAttempt(attempt));
        return { type: 'play', plan: decision.plan, attempt };
      }
      case 'complete':
        dispatch(endAttempt(decision.attempt));
        return decision;
      default:
        return decision;
    }
  };
}
