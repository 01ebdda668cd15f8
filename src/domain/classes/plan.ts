import { canPlayDay, canPlayExercise } from '../access';
import { adaptClass, type Slot } from '../adaptation/adapt';
import { concernsRaisedBy, type Needs } from '../adaptation/concerns';
import type { Catalogue } from '../catalogue/catalogue';
import { totalSeconds, type Exercise } from '../catalogue/exercise';
import { isLive, type Enrollment } from '../goals/enrollment';
import type { ClassPlan, ClassRequest } from './request';

export interface PlanningContext extends Needs {
  catalogue: Catalogue;
  enrollments: readonly Enrollment[];
}

export interface PlannedClass {
  /** A locked class can be looked at, but neither played nor downloaded. */
  status: 'ready' | 'locked';
  plan: ClassPlan;
  /** The plan's exercises, each with what it stands in for and why. */
  slots: Slot[];
  /** How many of the exercises asked for an editor has since removed. */
  removedCount: number;
}

/** `gone` means that an editor has removed the class or everything in it. */
export type PlanResult = PlannedClass | { status: 'gone' };

/** Turns what the learner asked for into what will play. The same request always gives the same class. */
export function planClass(request: ClassRequest, context: PlanningContext): PlanResult {
  const { catalogue, premium } = context;
  const originals = exercisesAskedFor(request, catalogue);
  if (originals.length === 0) return { status: 'gone' };

  const slots = slotsFor(request, originals, context);
  const exercises = slots.map((slot) => slot.exercise);
  const programme = 'programmeId' in request ? catalogue.getProgramme(request.programmeId) : undefined;
  const open = programme
    ? canPlayDay(programme, dayOf(request), premium)
    : exercises.every((exercise) => canPlayExercise(exercise, premium));

  return {
    status: open ? 'ready' : 'locked',
    plan: { ...identityOf(request, context.enrollments), exercises },
    slots,
    removedCount: request.source === 'custom' ? request.exerciseIds.length - originals.length : 0,
  };
}

const dayOf = (request: ClassRequest) => (request.source === 'goal' ? request.dayIndex : 1);

function exercisesAskedFor(request: ClassRequest, catalogue: Catalogue): Exercise[] {
  if (request.source === 'custom') return catalogue.getExercises(request.exerciseIds);
  if (request.source === 'single') return catalogue.getExercises([request.exerciseId]);
  return catalogue.getDayExercises(request.programmeId, dayOf(request));
}

function slotsFor(request: ClassRequest, originals: Exercise[], context: PlanningContext): Slot[] {
  if (request.source === 'single') return originals.map((exercise) => asItIs(exercise, context));
  const slots = adaptClass(originals, request.swaps ?? {}, context.catalogue, context);
  const suited = slots.filter(({ change }) => change !== 'unsuited');
  return request.withoutUnsuited && suited.length > 0 ? suited : slots;
}

/** Whoever picks one exercise wants that one, so it is never swapped. */
function asItIs(exercise: Exercise, needs: Needs): Slot {
  const concerns = concernsRaisedBy(exercise, needs.concerns);
  return { original: exercise, exercise, concerns, change: concerns.length > 0 ? 'unsuited' : 'none' };
}

function identityOf(request: ClassRequest, enrollments: readonly Enrollment[]): Omit<ClassPlan, 'exercises'> {
  const identity = { source: request.source, programmeId: null, dayIndex: null, enrollmentId: null, name: null };
  if (request.source === 'single') return identity;
  if (request.source === 'custom') return { ...identity, name: request.name ?? null };
  const { programmeId } = request;
  if (request.source === 'special') return { ...identity, programmeId };
  const enrollment = enrollments.find((run) => run.programmeId === programmeId && isLive(run));
  return { ...identity, programmeId, dayIndex: request.dayIndex, enrollmentId: enrollment?.id ?? null };
}

/** Whether the class differs from what the learner expects, or holds something that they asked to go easy on. */
export function needsAnnouncing({ slots, removedCount }: PlannedClass): boolean {
  return removedCount > 0 || slots.some(({ change }) => change === 'swapped' || change === 'unsuited');
}

/** How long a class takes, with the learner's rest between each two exercises. */
export function classSeconds(exercises: readonly Pick<Exercise, 'durationSec'>[], restSec: number): number {
  return totalSeconds(exercises) + Math.max(0, exercises.length - 1) * restSec;
}
