import { addDays } from '../../src/domain/days';
import { createLog } from './builders';

const EXERCISES_PER_CLASS = 8;

export const HISTORY_DAY_COUNTS = { 'one week': 7, 'ten years': 3653 };

/** Returns one log per day, ending on `lastDate`. Each log takes the next window of `exerciseIds`. */
export function createDailyLogs({ dayCount, lastDate, exerciseIds }) {
  return Array.from({ length: dayCount }, (_, index) => {
    const offset = index % (exerciseIds.length - EXERCISES_PER_CLASS);
    return createLog({
      localDate: addDays(lastDate, index + 1 - dayCount),
      exerciseIds: exerciseIds.slice(offset, offset + EXERCISES_PER_CLASS),
    });
  });
}
