import { CONCERNS } from '../../domain/catalogue/vocabulary';
import type { Adjustment, Rating } from '../../domain/classes/feedback';
import type { ClassPlan } from '../../domain/classes/request';
import { selectConcerns } from '../selectors/classes';
import { selectVariantChoices } from '../selectors/learner';
import type { AppThunk } from '../types';
import { removeRecord, setPreferences } from './records';

/** Only a rating of `tooEasy` is stored, until the next rating. A report of pain never leaves the screen. */
export function rateClass(attemptId: string, rating: Rating): AppThunk {
  return setPreferences({ tooEasyAttemptId: rating === 'tooEasy' ? attemptId : null });
}

/** A change of variant also clears the contrary choices that were remembered for the exercises of `plan`. */
export function applyAdjustment(adjustment: Adjustment, plan: ClassPlan): AppThunk {
  return (dispatch, getState) => {
    dispatch(setPreferences({ tooEasyAttemptId: null }));
    switch (adjustment.type) {
      case 'level':
        return dispatch(setPreferences({ level: adjustment.level }));
      case 'goEasy': {
        const concerns = [...selectConcerns(getState()), adjustment.concern];
        return dispatch(setPreferences({ goEasyOn: CONCERNS.filter((concern) => concerns.includes(concern)) }));
      }
      case 'variant':
        for (const { id } of plan.exercises) {
          const remembered = selectVariantChoices(getState()).get(id);
          if (remembered && remembered !== adjustment.variant) dispatch(removeRecord('variantChoices', id));
        }
        return dispatch(setPreferences({ startEasier: adjustment.variant === 'easier' }));
    }
  };
}
