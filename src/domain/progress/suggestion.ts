import { isExerciseAvailable, isExerciseSuitable } from '../adaptation/suitability';
import { buildClass } from '../builder/buildClass';
import { createDefaultChoice } from '../builder/choice';
import type { Exercise } from '../catalogue/exercise';
import type { Programme, TimeOfDay } from '../catalogue/programme';
import { BODY_PARTS, compareLevels, type BodyPart, type Concern, type Focus } from '../catalogue/vocabulary';
import { planClass, type PlanningContext } from '../classes/plan';
import type { SecondsByBodyPart } from './bodyParts';

const FOCUS_BY_BODY_PART: Record<BodyPart, Focus> = {
  legs: 'legsAndHips',
  hips: 'legsAndHips',
  back: 'backAndPosture',
  arms: 'arms',
  core: 'core',
  feet: 'feet',
};

/** A body part that the learner goes easy on is rested on purpose, so it is never reported as neglected. */
const BODY_PART_BY_CONCERN: Partial<Record<Concern, BodyPart>> = { knees: 'legs', hips: 'hips', back: 'back' };

const BUILT_CLASS_MINUTES = { morning: 5, daytime: 10, evening: 5 } as const;

export interface SuggestionInput extends PlanningContext {
  recentSeconds: SecondsByBodyPart;
  timeOfDay: TimeOfDay;
  restSec: number;
  recentIds: ReadonlySet<string>;
  /** Programmes that were already completed today. */
  excludedProgrammeIds: readonly string[];
  seed: number;
}

export interface Suggestion {
  bodyPart: BodyPart;
  focus: Focus;
  timeOfDay: TimeOfDay;
  /** The special to play, or null for a built class. */
  special: Programme | null;
  exercises: Exercise[];
  /** The first of `exercises` that mainly trains `bodyPart`. */
  featuredExercise: Exercise;
}

type Candidate = Pick<Suggestion, 'special' | 'exercises'>;

/** The body parts with less than the average recent time, least trained first. */
function getNeglectedParts({ concerns, recentSeconds }: SuggestionInput): BodyPart[] {
  const restedParts = concerns.map((concern) => BODY_PART_BY_CONCERN[concern]);
  const averageSec = BODY_PARTS.reduce((sum, bodyPart) => sum + recentSeconds[bodyPart], 0) / BODY_PARTS.length;
  return BODY_PARTS.filter((bodyPart) => !restedParts.includes(bodyPart) && recentSeconds[bodyPart] < averageSec).sort(
    (a, b) => recentSeconds[a] - recentSeconds[b],
  );
}

/** The specials for `timeOfDay` that the learner can play in full, after adaptation. */
function getPlayableSpecials(input: SuggestionInput): Candidate[] {
  return input.catalogue.specials
    .filter(({ id, timeOfDay }) => timeOfDay === input.timeOfDay && !input.excludedProgrammeIds.includes(id))
    .filter(({ level }) => compareLevels(level, input.level) <= 0)
    .flatMap((special) => {
      const planned = planClass({ source: 'special', programmeId: special.id }, input);
      return planned.status === 'ready' ? [{ special, exercises: planned.plan.exercises }] : [];
    })
    .filter(({ exercises }) =>
      exercises.every((exercise) => isExerciseSuitable(exercise, input) && isExerciseAvailable(exercise, input)),
    );
}

function buildCandidate(focus: Focus, input: SuggestionInput): Candidate | undefined {
  const { catalogue, level, timeOfDay } = input;
  const jumps = timeOfDay === 'evening' ? catalogue.exercises.filter(({ cautions }) => cautions.includes('jumps')) : [];
  const hiddenIds = new Set([...input.hiddenIds, ...jumps.map(({ id }) => id)]);
  const choice = { ...createDefaultChoice(level), focus, minutes: BUILT_CLASS_MINUTES[timeOfDay] };
  const { exercises, isFilled, hasHarderWork, hasOtherWork } = buildClass(choice, { ...input, hiddenIds });
  return isFilled && !hasHarderWork && !hasOtherWork ? { special: null, exercises } : undefined;
}

/**
 * Suggests a class for the least trained body part that has one: a special for the time of day if it trains that part,
 * otherwise a short built class. The result is unlocked, playable now and free of the learner's concerns.
 */
export function suggestClass(input: SuggestionInput): Suggestion | undefined {
  const { timeOfDay } = input;
  const specials = getPlayableSpecials(input);
  for (const bodyPart of getNeglectedParts(input)) {
    const focus = FOCUS_BY_BODY_PART[bodyPart];
    const trainsBodyPart = (exercise: Exercise) => exercise.bodyParts[0] === bodyPart;
    const candidate = specials.find(({ exercises }) => exercises.some(trainsBodyPart)) ?? buildCandidate(focus, input);
    const featuredExercise = candidate?.exercises.find(trainsBodyPart);
    if (candidate && featuredExercise) return { ...candidate, featuredExercise, bodyPart, focus, timeOfDay };
  }
  return undefined;
}
