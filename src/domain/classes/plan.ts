import { canPlayDay, canPlayExercise } from '../access';
import { adaptClass, createSlot, type Slot } from '../adaptation/adaptClass';
import type { AdaptationContext, VariantContext } from '../adaptation/context';
import { resolveVariant } from '../adaptation/resolveVariant';
import type { Catalogue } from '../catalogue/catalogue';
import { sumDurationSec, type Exercise } from '../catalogue/exercise';
import { isLive, type Enrollment } from '../goals/enrollment';
import type { ClassIdentity, ClassPlan, ClassRequest } from './request';

export interface PlanningContext extends AdaptationContext {
  enrollments: readonly Enrollment[];
}

export interface PlannedClass {
  /** A locked class can be previewed, but neither played nor downloaded. */
  status: 'ready' | 'locked';
  plan: ClassPlan;
  /** The exercises that are still to be played, each with its variant and the exercise that it replaces. */
  slots: Slot[];
  /** The number of requested exercises that an editor has since removed. */
  removedCount: number;
}

/** `gone` means that an editor has removed the class or everything in it. */
export type PlanResult = PlannedClass | { status: 'gone' };

/** Resolves `request` to what will play. The same request and context always give the same class. */
export function planClass(request: ClassRequest, context: PlanningContext): PlanResult {
  const originals = getRequestedExercises(request, context.catalogue);
  if (originals.length === 0) return { status: 'gone' };

  const slots = createSlots(request, originals, context);
  const exercises = slots.map((slot) => slot.exercise);
  const identity = getClassIdentity(request, context.enrollments);
  return {
    status: getAccessStatus(identity, exercises, context),
    plan: createClassPlan(identity, exercises, context),
    slots,
    removedCount: request.source === 'custom' ? request.exerciseIds.length - originals.length : 0,
  };
}

/** The exercises of `request` that are still published, before adaptation. */
export function getRequestedExercises(request: ClassRequest, catalogue: Catalogue): Exercise[] {
  if (request.source === 'custom') return catalogue.getExercises(request.exerciseIds);
  if (request.source === 'single') return catalogue.getExercises([request.exerciseId]);
  return catalogue.getDayExercises(request.programmeId, request.source === 'goal' ? request.dayIndex : 1);
}

function createSlots(request: ClassRequest, originals: Exercise[], context: PlanningContext): Slot[] {
  if (request.source === 'single') return originals.map((exercise) => createSingleSlot(exercise, context));
  const slots = adaptClass(originals, context, { swaps: request.swaps });
  const suitedSlots = slots.filter(({ change }) => change !== 'unsuited');
  return request.withoutUnsuited && suitedSlots.length > 0 ? suitedSlots : slots;
}

/** An exercise that is requested on its own is never swapped, even if it is hidden. */
function createSingleSlot(exercise: Exercise, context: AdaptationContext): Slot {
  const change = resolveVariant(exercise, context).concerns.length > 0 ? 'unsuited' : 'none';
  return createSlot({ original: exercise, exercise, change }, context);
}

function getClassIdentity(request: ClassRequest, enrollments: readonly Enrollment[]): ClassIdentity {
  const identity = { source: request.source, programmeId: null, dayIndex: null, enrollmentId: null, name: null };
  if (request.source === 'single') return identity;
  if (request.source === 'custom') return { ...identity, name: request.name ?? null };
  const { programmeId } = request;
  if (request.source === 'special') return { ...identity, programmeId };
  const enrollment = enrollments.find((candidate) => candidate.programmeId === programmeId && isLive(candidate));
  return { ...identity, programmeId, dayIndex: request.dayIndex, enrollmentId: enrollment?.id ?? null };
}

export function createClassPlan(
  { source, programmeId, dayIndex, enrollmentId, name }: ClassIdentity,
  exercises: Exercise[],
  context: VariantContext,
): ClassPlan {
  const variants = Object.fromEntries(
    exercises.map((exercise) => [exercise.id, resolveVariant(exercise, context).variant]),
  );
  return { source, programmeId, dayIndex, enrollmentId, name, exercises, variants };
}

/** A free day unlocks its own exercises, but not a premium substitute that was chosen during a subscription. */
export function getAccessStatus(
  identity: ClassIdentity,
  exercises: readonly Exercise[],
  { catalogue, premium }: PlanningContext,
): PlannedClass['status'] {
  const programme = identity.programmeId === null ? undefined : catalogue.getProgramme(identity.programmeId);
  const dayIndex = identity.dayIndex ?? 1;
  if (programme && !canPlayDay(programme, dayIndex, premium)) return 'locked';

  const dayExercises = new Set(programme && catalogue.getDayExercises(programme.id, dayIndex));
  const isUnlocked = (exercise: Exercise) => canPlayExercise(exercise, premium) || dayExercises.has(exercise);
  return exercises.every(isUnlocked) ? 'ready' : 'locked';
}

/** Whether an exercise was removed, swapped automatically, or is unsuited. A variant needs no announcement. */
export function shouldAnnounceChanges({ slots, removedCount }: PlannedClass): boolean {
  return removedCount > 0 || slots.some(({ change }) => change === 'swapped' || change === 'unsuited');
}

/** Includes a rest of `restSec` between each two exercises. */
export function getClassDurationSec(exercises: readonly Pick<Exercise, 'durationSec'>[], restSec: number): number {
  return sumDurationSec(exercises) + Math.max(0, exercises.length - 1) * restSec;
}
