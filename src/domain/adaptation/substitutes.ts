import { canPlayExercise } from '../access';
import type { Exercise } from '../catalogue/exercise';
import { getVariantFields, type Variant } from '../catalogue/variant';
import { BODY_PARTS, compareLevels, LEVELS, type Caution } from '../catalogue/vocabulary';
import { getSection, isInterchangeable, isOnFloor, needsWarmMuscles } from '../classes/sections';
import type { AdaptationContext } from './context';
import { resolveVariant } from './resolveVariant';
import { isExerciseAvailable, isExerciseSuitable } from './suitability';

const MAX_DURATION_RATIO = 2;

/** A substitute may have one of these cautions only if the original has it too. */
const RISK_CAUTIONS: readonly Caution[] = ['balance', 'jumps'];

/** The cost of each difference from the original. One second of difference in duration costs 1. */
const COSTS = {
  notDownloaded: 10_000,
  missesMainPart: 120,
  otherSection: 100,
  otherFloorUse: 60,
  otherPhase: 45,
  otherMainPart: 30,
  perLevelEasier: 10,
};

function createBitMask<Value>(values: readonly Value[], flags: readonly Value[]): number {
  let mask = 0;
  for (const value of values) {
    const index = flags.indexOf(value);
    if (index >= 0) mask |= 1 << index;
  }
  return mask;
}

/** Precomputes what a comparison reads, because adapting an hour's class compares thousands of pairs in one frame. */
function computeFeatures(exercise: Exercise, variant: Variant) {
  const { phase, bodyParts, durationSec } = exercise;
  const { position, cautions } = getVariantFields(exercise, variant);
  return {
    exercise,
    phase,
    durationSec,
    section: getSection(exercise),
    levelIndex: LEVELS.indexOf(exercise.level),
    partMask: createBitMask(bodyParts, BODY_PARTS),
    mainPartMask: createBitMask(bodyParts.slice(0, 1), BODY_PARTS),
    riskMask: createBitMask(cautions, RISK_CAUTIONS),
    isOnFloor: isOnFloor({ phase, position }),
    needsWarmMuscles: needsWarmMuscles(exercise),
  };
}
type Features = ReturnType<typeof computeFeatures>;

function canReplace(candidate: Features, original: Features): boolean {
  return (
    candidate.levelIndex <= original.levelIndex &&
    (candidate.riskMask & ~original.riskMask) === 0 &&
    (candidate.section === original.section || (candidate.partMask & original.mainPartMask) !== 0) &&
    (candidate.phase === 'inBed') === (original.phase === 'inBed') &&
    (!candidate.needsWarmMuscles || candidate.phase === original.phase) &&
    candidate.durationSec <= original.durationSec * MAX_DURATION_RATIO &&
    original.durationSec <= candidate.durationSec * MAX_DURATION_RATIO
  );
}

function computeCost(candidate: Features, original: Features): number {
  return (
    Math.abs(candidate.durationSec - original.durationSec) +
    (original.levelIndex - candidate.levelIndex) * COSTS.perLevelEasier +
    (candidate.mainPartMask === original.mainPartMask ? 0 : COSTS.otherMainPart) +
    (candidate.phase === original.phase ? 0 : COSTS.otherPhase) +
    (candidate.isOnFloor === original.isOnFloor ? 0 : COSTS.otherFloorUse) +
    (candidate.section === original.section ? 0 : COSTS.otherSection) +
    (candidate.partMask & original.mainPartMask ? 0 : COSTS.missesMainPart)
  );
}

type Candidate = Features & { availabilityCost: number };

/** A goal's days are all adapted with one context, and most classes need no candidates at all. */
const candidatesByContext = new WeakMap<AdaptationContext, Candidate[]>();

function getCandidates(context: AdaptationContext): Candidate[] {
  const cached = candidatesByContext.get(context);
  if (cached) return cached;

  const candidates = context.catalogue.exercises
    .filter(
      (exercise) =>
        isInterchangeable(exercise) &&
        compareLevels(exercise.level, context.level) <= 0 &&
        canPlayExercise(exercise, context.premium) &&
        isExerciseSuitable(exercise, context),
    )
    .map((exercise) => ({
      ...computeFeatures(exercise, resolveVariant(exercise, context).variant),
      availabilityCost: isExerciseAvailable(exercise, context) ? 0 : COSTS.notDownloaded,
    }));
  candidatesByContext.set(context, candidates);
  return candidates;
}

/**
 * Finds the most similar exercise that is unlocked, suits the learner in the variant that would play, and is above
 * neither the level of `exercise` nor `context.level`. Offline, any downloaded one is preferred.
 */
export function findSubstitute(
  exercise: Exercise,
  excludedIds: ReadonlySet<string>,
  context: AdaptationContext,
): Exercise | undefined {
  const original = computeFeatures(exercise, 'standard');
  let best: Exercise | undefined;
  let minCost = Infinity;
  for (const candidate of getCandidates(context)) {
    if (!canReplace(candidate, original)) continue;
    const cost = computeCost(candidate, original) + candidate.availabilityCost;
    if (cost >= minCost || excludedIds.has(candidate.exercise.id)) continue;
    best = candidate.exercise;
    minCost = cost;
  }
  return best;
}

/** Lists the options for a manual swap, most similar first. They may be as hard as `original`. */
export function listAlternatives(
  original: Exercise,
  { excludedIds, maxCount }: { excludedIds: readonly string[]; maxCount: number },
  context: AdaptationContext,
): Exercise[] {
  const swapContext = { ...context, level: original.level };
  const usedIds = new Set([original.id, ...excludedIds]);
  const alternatives: Exercise[] = [];
  while (alternatives.length < maxCount) {
    const alternative = findSubstitute(original, usedIds, swapContext);
    if (!alternative) break;
    usedIds.add(alternative.id);
    alternatives.push(alternative);
  }
  return alternatives;
}
