import type { Catalogue } from '../../../src/domain/catalogue/catalogue';
import { sumDurationSec } from '../../../src/domain/catalogue/exercise';
import type { Programme } from '../../../src/domain/catalogue/programme';
import { addDays } from '../../../src/domain/days';
import type { RecordKind, RecordOf } from '../../../src/domain/records/kinds';
import type { Measurement } from '../../../src/domain/records/personalRecords';
import type { SessionLog } from '../../../src/domain/records/sessionLog';
import type { LocalDate } from '../../../src/domain/values';

/** Thirteen weeks that end yesterday, each digit the number of classes on a day: a slow start, a holiday, a habit. */
const CLASSES_BY_DAY =
  '1010010 1101001 0110102 1101101 1110120 1011011 0000000 0010110 1101121 1110110 1121101 1011210 1112111'.replaceAll(
    ' ',
    '',
  );
const DAYS_DONE_OF_ACTIVE_GOAL = 8;
/** The gap to the floor each fortnight, with a setback after the holiday. */
const GAPS_MM = [310, 285, 255, 265, 230, 205, 185];
const STIFFER_SIDE_MM = 25;
const DAYS_PER_FORTNIGHT = 14;

interface GoalRun {
  goal: Programme;
  dates: LocalDate[];
}

const getEnrollmentId = (goal: Programme) => `first-run-${goal.id}`;

function createLog(catalogue: Catalogue, programme: Programme, dayIndex: number, localDate: LocalDate): SessionLog {
  const exercises = catalogue.getDayExercises(programme.id, dayIndex);
  const isGoal = programme.kind === 'goal';
  return {
    id: `${localDate}-${programme.kind}`,
    source: programme.kind,
    programmeId: programme.id,
    dayIndex: isGoal ? dayIndex : null,
    enrollmentId: isGoal ? getEnrollmentId(programme) : null,
    startedAt: new Date(`${localDate}T${isGoal ? '08:05' : '19:30'}`).toISOString(),
    localDate,
    durationSec: sumDurationSec(exercises),
    exerciseIds: exercises.map(({ id }) => id),
    exercisesDone: exercises.length,
    completed: true,
    advanced: isGoal,
    finished: isGoal && dayIndex === programme.days,
  };
}

/** The catalogue's first goal is under way, and its second was finished at the start. */
function planGoalRuns([active, finished]: Programme[], dates: LocalDate[]): GoalRun[] {
  if (!active) return [];
  const activeFrom = dates.length - Math.min(DAYS_DONE_OF_ACTIVE_GOAL, active.days - 1);
  const earlier = finished ? [{ goal: finished, dates: dates.slice(0, Math.min(finished.days, activeFrom)) }] : [];
  return [{ goal: active, dates: dates.slice(activeFrom) }, ...earlier];
}

function createMeasurements(today: LocalDate): Measurement[] {
  return GAPS_MM.toReversed().map((gapMm, fortnightsAgo) => {
    const date = addDays(today, -2 - fortnightsAgo * DAYS_PER_FORTNIGHT);
    return { id: date, updatedAt: Date.parse(date), leftMm: gapMm + STIFFER_SIDE_MM, rightMm: gapMm, sideMm: null };
  });
}

/** Three months of one learner's records, made of whatever the catalogue holds. */
export function createSampleHistory(catalogue: Catalogue, today: LocalDate) {
  const days = [...CLASSES_BY_DAY]
    .map((classes, index) => ({ classes: Number(classes), date: addDays(today, index - CLASSES_BY_DAY.length) }))
    .filter(({ classes }) => classes > 0);
  const runs = planGoalRuns(
    catalogue.goals,
    days.map(({ date }) => date),
  );
  const goalDates = new Set(runs.flatMap(({ dates }) => dates));
  const specials = catalogue.specials.filter(({ level }) => level === 'beginner');
  const updatedAt = Date.parse(addDays(today, -1));

  const goalLogs = runs.flatMap(({ goal, dates }) =>
    dates.map((date, index) => createLog(catalogue, goal, index + 1, date)),
  );
  const specialLogs = days
    .filter(({ classes, date }) => classes > 1 || !goalDates.has(date))
    .flatMap(({ date }, index) => {
      const special = specials[index % specials.length];
      return special ? [createLog(catalogue, special, 1, date)] : [];
    });

  return {
    logs: [...goalLogs, ...specialLogs],
    enrollments: runs.map(({ goal, dates: [startedAt = today] }) => ({
      id: getEnrollmentId(goal),
      updatedAt,
      programmeId: goal.id,
      startedAt,
      closed: goalLogs.some((log) => log.finished && log.programmeId === goal.id),
    })),
    activeGoals: runs
      .slice(0, 1)
      .map(({ goal, dates: [since = today] }) => ({ id: 'active', updatedAt, programmeId: goal.id, since })),
    measurements: createMeasurements(today),
    preferences: [{ id: 'safetyNoteRead', updatedAt, value: true }],
  } satisfies { [Kind in RecordKind]?: RecordOf<Kind>[] };
}
