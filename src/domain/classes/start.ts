import isEqual from 'fast-deep-equal';
import type { Exercise } from '../catalogue/exercise';
import { MINUTE_MS } from '../days';
import type { PremiumAccess } from '../entitlement';
import { computeOutcome, shouldLogAttempt, type ClassAttempt } from './attempt';
import { canContinueAttempt, hasStepsAhead, rewindAttempt } from './interruption';
import { getRequestedExercises, planClass, shouldAnnounceChanges, type PlanningContext } from './plan';
import { planRemainder } from './remainder';
import type { ClassPlan, ClassRequest } from './request';

/** For this long after its start, a class resumes even if it has since become locked. */
const ACCESS_GRACE_MS = 4 * 60 * MINUTE_MS;

interface ResumeRequest extends Pick<ClassRequest, 'withoutUnsuited'> {
  source: 'interrupted';
}

/** `endsInterrupted` means that the learner has agreed to end the interrupted class for this one. */
export type NewClassRequest = ClassRequest & { endsInterrupted?: boolean };
export type StartRequest = NewClassRequest | ResumeRequest;

export const RESUME_REQUEST: ResumeRequest = { source: 'interrupted' };

export interface BegunClass {
  plan: ClassPlan;
  attempt: ClassAttempt;
}

export interface StartInputs {
  context: PlanningContext;
  access: PremiumAccess;
  /** The class that can be resumed, if any. */
  interrupted: BegunClass | null;
  isSafetyNoteRead: boolean;
  /** The learner has seen how the requested class was adapted. */
  isAnnounced: boolean;
  now: number;
}

/** A reason not to play yet. Once the learner has resolved it, `request` is started again. */
export type StartBlocker =
  | { type: 'gone' }
  | { type: 'unverified' }
  | { type: 'locked'; request: StartRequest }
  | ({ type: 'conflict'; request: NewClassRequest } & BegunClass)
  | { type: 'safetyNote'; request: NewClassRequest }
  | { type: 'changes'; request: StartRequest };

/** The interrupted class counts and ends now. `nextRequest` follows its summary. */
export type Completion = { type: 'complete'; nextRequest?: NewClassRequest } & BegunClass;

type StartDecision = StartBlocker | Completion | { type: 'begin'; plan: ClassPlan } | ({ type: 'resume' } & BegunClass);

/** The rules for every way into a class. */
export function decideStart(request: StartRequest, inputs: StartInputs): StartDecision {
  if (request.source === 'interrupted') return decideResume(request, inputs);
  if (!wouldResume(request, inputs)) return decideNewClass(request, inputs);
  // What was announced is the whole class, which can be adapted differently from the remainder.
  const decision = decideResume(RESUME_REQUEST, { ...inputs, isAnnounced: false });
  // A free day can be started again when its remainder holds a substitute that is now locked.
  return decision.type === 'locked' ? decideNewClass(request, inputs) : decision;
}

/** True if `request` is the interrupted class. Once that class counts, requesting it again may mean a repeat. */
export function wouldResume(
  request: NewClassRequest,
  { interrupted, context }: Pick<StartInputs, 'interrupted' | 'context'>,
): boolean {
  if (!interrupted || request.endsInterrupted) return false;
  const { source, programmeId, dayIndex, steps } = interrupted.attempt;
  if (request.source !== source || computeOutcome(steps).completed) return false;

  const planned = planClass(request, context);
  if (planned.status === 'gone' || planned.plan.programmeId !== programmeId || planned.plan.dayIndex !== dayIndex)
    return false;

  const stepIds = steps.map(({ exerciseId }) => exerciseId);
  const matchesSteps = (exercises: readonly Exercise[]) =>
    isEqual(
      exercises.map(({ id }) => id),
      stepIds,
    );
  if (matchesSteps(planned.plan.exercises)) return true;
  // Resuming would drop the swaps that the learner has just made.
  if (request.swaps) return false;
  return programmeId !== null || matchesSteps(getRequestedExercises(request, context.catalogue));
}

/** A subscriber whose entitlement cannot be verified is asked to reconnect, not to buy. */
function createAccessBlocker(request: StartRequest, access: PremiumAccess): StartBlocker {
  return access === 'unverified' ? { type: 'unverified' } : { type: 'locked', request };
}

function decideNewClass(request: NewClassRequest, inputs: StartInputs): StartDecision {
  const { context, access, interrupted, isSafetyNoteRead, isAnnounced } = inputs;
  const planned = planClass(request, context);
  if (planned.status === 'gone') return { type: 'gone' };
  if (planned.status === 'locked') return createAccessBlocker(request, access);

  if (interrupted && shouldLogAttempt(interrupted.attempt)) {
    if (!request.endsInterrupted && canContinueAttempt(interrupted.attempt))
      return { type: 'conflict', request, ...interrupted };
    if (computeOutcome(interrupted.attempt.steps).completed)
      return { type: 'complete', nextRequest: request, ...interrupted };
  }
  if (!isSafetyNoteRead) return { type: 'safetyNote', request };
  if (shouldAnnounceChanges(planned) && !isAnnounced) return { type: 'changes', request };
  return { type: 'begin', plan: planned.plan };
}

function decideResume(request: ResumeRequest, inputs: StartInputs): StartDecision {
  const { context, access, interrupted, isAnnounced, now } = inputs;
  const remainder = interrupted && planRemainder(interrupted.attempt, context, request);
  if (!remainder || remainder.status === 'gone') return { type: 'gone' };

  const { plan, attempt } = remainder;
  if (!canContinueAttempt(attempt)) return { type: 'complete', plan, attempt };

  const isGraceOver = Math.abs(now - Date.parse(attempt.startedAt)) > ACCESS_GRACE_MS;
  if (remainder.status === 'locked' && isGraceOver) return createAccessBlocker(request, access);
  if (shouldAnnounceChanges(remainder) && !isAnnounced) return { type: 'changes', request };
  return { type: 'resume', plan, attempt: hasStepsAhead(attempt) ? attempt : rewindAttempt(attempt) };
}
