import type { Exercise } from '../catalogue/exercise';
import { isDone, type ClassAttempt, type Step } from '../classes/attempt';

export const SLOW_SPEED = 0.75;
/** Further into an exercise than this, "back" starts it again instead of leaving it. */
const RESTART_AFTER_SEC = 3;

export type MediaStatus = 'loading' | 'ready' | 'failed';
export type ClassProgress = Pick<ClassAttempt, 'steps' | 'stepIndex' | 'positionSec'>;

/** A class as it stood at the monotonic time `atMs`. */
export interface ClassRun extends ClassProgress {
  atMs: number;
  paused: boolean;
  ended: boolean;
  slow: boolean;
  restSec: number;
  /** What is left of the rest before the current exercise. */
  restLeftSec: number;
  media: MediaStatus;
  nextMedia: MediaStatus;
  /** The later steps that were already done when the class was taken up again. */
  passOver: readonly number[];
}

export type RunEvent =
  | { type: 'tick' | 'pause' | 'resume' | 'togglePause' | 'skip' | 'back' | 'toggleSlow' | 'leave' }
  | { type: 'media'; media: MediaStatus; nextMedia: MediaStatus }
  | { type: 'rest'; restSec: number };

export type RunStatus = 'ended' | 'failed' | 'paused' | 'resting' | 'loading' | 'playing';

export function noProgressIn(exercises: readonly Pick<Exercise, 'id' | 'durationSec'>[]): ClassProgress {
  const untouched = { playedSec: 0, spentSec: 0, failed: false };
  const steps = exercises.map(({ id, durationSec }) => ({ exerciseId: id, durationSec, ...untouched }));
  return { steps, stepIndex: 0, positionSec: 0 };
}

export function beginRun({ steps, stepIndex, positionSec }: ClassProgress, restSec: number, atMs: number): ClassRun {
  return {
    steps,
    stepIndex,
    positionSec,
    atMs,
    paused: false,
    ended: stepIndex >= steps.length,
    slow: false,
    restSec,
    restLeftSec: 0,
    media: 'loading',
    nextMedia: 'loading',
    passOver: steps.flatMap((step, index) => (index > stepIndex && isDone(step) ? index : [])),
  };
}

export function statusOf({ ended, media, paused, restLeftSec }: ClassRun): RunStatus {
  if (ended) return 'ended';
  if (media === 'failed') return 'failed';
  if (paused) return 'paused';
  if (restLeftSec > 0) return 'resting';
  return media === 'ready' ? 'playing' : 'loading';
}

export function speedOf({ slow }: ClassRun): number {
  return slow ? SLOW_SPEED : 1;
}

export function nextIndexOf({ steps, stepIndex, passOver }: ClassRun): number | null {
  let index = stepIndex + 1;
  while (passOver.includes(index)) index++;
  return index < steps.length ? index : null;
}

/** What is left of the rest, or else of the exercise: in real seconds, and as a share from 1 down to 0. */
export function countdownOf(run: ClassRun): { seconds: number; share: number } {
  if (run.restLeftSec > 0) return { seconds: run.restLeftSec, share: run.restLeftSec / run.restSec };
  const durationSec = run.steps[run.stepIndex]?.durationSec ?? 0;
  const leftSec = Math.max(0, durationSec - run.positionSec);
  return { seconds: leftSec / speedOf(run), share: leftSec && leftSec / durationSec };
}

/** Brings the class up to `nowMs`, then applies the event. Time is measured, never counted, so late ticks lose none. */
export function advance(run: ClassRun, event: RunEvent, nowMs: number): ClassRun {
  if (run.ended) return run;
  const present = elapse({ ...run, atMs: nowMs }, (nowMs - run.atMs) / 1000);
  return present.ended ? present : apply(present, event);
}

function elapse(run: ClassRun, seconds: number): ClassRun {
  const status = statusOf(run);
  if (seconds <= 0 || (status !== 'playing' && status !== 'resting')) return run;

  const leftSec = countdownOf(run).seconds;
  const usedSec = Math.min(seconds, leftSec);
  if (status === 'resting') return elapse({ ...run, restLeftSec: leftSec - usedSec }, seconds - usedSec);

  const danced = dance(run, usedSec);
  return usedSec < leftSec ? danced : elapse(moveOn(danced, run.restSec), seconds - usedSec);
}

function dance(run: ClassRun, seconds: number): ClassRun {
  const positionSec = run.positionSec + seconds * speedOf(run);
  return changeStep({ ...run, positionSec }, (step) => ({
    // The furthest point reached, so that repeating the opening does not add up to the whole.
    playedSec: Math.min(step.durationSec, Math.max(step.playedSec, positionSec)),
    spentSec: step.spentSec + seconds,
    failed: false,
  }));
}

function apply(run: ClassRun, event: RunEvent): ClassRun {
  switch (event.type) {
    case 'tick':
      return run;
    case 'pause':
      return { ...run, paused: true };
    case 'resume':
      return { ...run, paused: false };
    case 'togglePause':
      return { ...run, paused: !run.paused };
    case 'skip':
      return skip(run);
    case 'back':
      return back(run);
    case 'toggleSlow':
      return { ...run, slow: !run.slow };
    case 'leave':
      return { ...run, ended: true };
    case 'media':
      return { ...run, media: event.media, nextMedia: event.nextMedia };
    case 'rest':
      return { ...run, restSec: event.restSec, restLeftSec: Math.min(run.restLeftSec, event.restSec) };
  }
}

function skip(run: ClassRun): ClassRun {
  if (run.media === 'failed') return moveOn(changeStep(run, () => ({ failed: true })));
  return run.restLeftSec > 0 ? { ...run, restLeftSec: 0 } : moveOn(run);
}

function back(run: ClassRun): ClassRun {
  const rewound = { ...run, positionSec: 0, restLeftSec: 0 };
  if (run.stepIndex === 0 || run.positionSec > RESTART_AFTER_SEC) return rewound;
  return { ...rewound, stepIndex: run.stepIndex - 1, media: 'loading', nextMedia: 'loading' };
}

function moveOn(run: ClassRun, restLeftSec = 0): ClassRun {
  const stepIndex = nextIndexOf(run);
  if (stepIndex === null) return { ...run, ended: true };
  return { ...run, stepIndex, positionSec: 0, restLeftSec, media: run.nextMedia, nextMedia: 'loading' };
}

function changeStep(run: ClassRun, change: (step: Step) => Partial<Step>): ClassRun {
  const steps = run.steps.map((step, index) => (index === run.stepIndex ? { ...step, ...change(step) } : step));
  return { ...run, steps };
}
