import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { Catalogue } from '../../domain/catalogue/catalogue';
import { sumDurationSec } from '../../domain/catalogue/exercise';
import { addDays, toEpochDay, isFutureDate } from '../../domain/days';
import { BODY_PART_PERIOD_DAYS, sumLogsByBodyPart } from '../../domain/progress/bodyParts';
import { getMilestones } from '../../domain/progress/milestones';
import { suggestClass } from '../../domain/progress/suggestion';
import { groupLogsByDay } from '../../domain/progress/trainingDays';
import { getWeeklyTarget } from '../../domain/progress/weeklyTarget';
import { getMeasuredSplit } from '../../domain/splits/gaps';
import { timeOfDayAt } from '../../domain/timeOfDay';
import type { RootState } from '../rootReducer';
import { selectPlanningContext, selectRecentExerciseIds, selectRestSec } from './classes';
import { selectLogs, selectLogsByMonth, selectMeasurements, selectPreferences, selectTargetChanges } from './learner';
import { selectFirstWeekday, selectToday, selectWallClock } from './deviceStatus';

// A month's list keeps its identity until one of its logs changes, so a new log regroups only its own month.
const groupMonthByDay = weakMapMemoize(groupLogsByDay);

/** Oldest first. */
export const selectTrainingDays = createSelector([selectLogsByMonth], (logsByMonth) =>
  Object.entries(logsByMonth)
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .flatMap(([, logs]) => groupMonthByDay(logs)),
);

export const selectTotalSeconds = createSelector([selectTrainingDays], sumDurationSec);
export const selectMilestones = createSelector([selectTrainingDays], getMilestones);

export const selectWeeklyTarget = createSelector(
  [
    selectTrainingDays,
    (state: RootState) => selectPreferences(state).weeklyTargetDays,
    selectToday,
    selectFirstWeekday,
    selectTargetChanges,
  ],
  getWeeklyTarget,
);

// Home uses this, so it filters `selectLogs`: `selectTrainingDays` would group the whole history at launch.
const selectRecentLogs = createSelector([selectLogs, selectToday], (logs, today) => {
  const startDate = addDays(today, 1 - BODY_PART_PERIOD_DAYS);
  return logs.filter((log) => log.localDate >= startDate && !isFutureDate(log.localDate, today));
});

export const selectSecondsByBodyPart = createSelector(
  [selectRecentLogs, (_: RootState, catalogue: Catalogue) => catalogue],
  sumLogsByBodyPart,
);

const selectLogsCompletedToday = createSelector([selectRecentLogs, selectToday], (logs, today) =>
  groupLogsByDay(logs.filter((log) => log.localDate === today && log.completed)).flatMap((day) => day.logs),
);

/** True from the completion of today's goal day until the learner completes another class. */
export const selectIsSuggestionDue = (state: RootState) => selectLogsCompletedToday(state).at(-1)?.advanced ?? false;

export const selectSuggestion = createSelector(
  [
    selectPlanningContext,
    selectSecondsByBodyPart,
    selectRestSec,
    selectRecentExerciseIds,
    selectLogsCompletedToday,
    selectToday,
    (state: RootState) => timeOfDayAt(selectWallClock(state).time),
  ],
  (context, recentSeconds, restSec, recentIds, todayLogs, today, timeOfDay) =>
    suggestClass({
      ...context,
      recentSeconds,
      timeOfDay,
      restSec,
      recentIds,
      excludedProgrammeIds: todayLogs.flatMap((log) => log.programmeId ?? []),
      seed: toEpochDay(today),
    }),
);

/** Oldest first. Leaves out a measurement whose values were all cleared, each on another device. */
export const selectSortedMeasurements = createSelector([selectMeasurements], (measurements) =>
  measurements.filter(getMeasuredSplit).sort((a, b) => (a.id < b.id ? -1 : 1)),
);

export const selectLengthUnit = (state: RootState) => selectPreferences(state).lengthUnit;
