import type { ExerciseEntry } from '../../../content/entry';
import type { ViewSpec } from '../../../content/movement/movement';
import type { Pose } from '../../../content/movement/pose';
import type { Level } from '../../../src/domain/catalogue/vocabulary';
import { computeBody, createSkeleton } from './body/body';
import { placeChairUnder } from './chair/placement';
import { APPROACH_SEC, solveDance, type Dance } from './dance';
import { createLessonPassages } from './lesson/lessonPassages';
import { mirrorSkeleton } from './mirror';
import type { Instant, Motion } from './motion/motion';
import { BREATH_CYCLE_SEC, countFrames, createDissolveFrame, createPassage, holdShot, toFrames } from './passages';
import { FRAMES_PER_SECOND, type CameraAngle, type Passage, type Performance, type Shot } from './performance';
import { createShotFactory, isSeamlessCut, type ShotFactory } from './shots';
import { solvePosture } from './solver/posture';
import { getAngleView, resolveView } from './views';

const SIDE_DISSOLVE_SEC = 0.75;

/** For an easier variant, pass the entry that `resolveEasierVariant` returns. */
export function createPerformance(entry: ExerciseEntry, angle: CameraAngle = 'main'): Performance {
  const dance = solveDance(entry);
  const { timeline, scenery, phrase } = dance;
  const createShot = createShotFactory(entry, getAngleView(entry, angle));
  const passages = entry.lesson ? createLessonPassages(dance, entry.lesson) : createExercisePassages(dance, createShot);
  return {
    scenery,
    passages: passages.filter(({ frames }) => frames > 0),
    poster: createShot(phrase(entry.movement.poster * timeline.countSec)),
  };
}

export function createStillShot(pose: Pose, view: ViewSpec = 'front', level: Level = 'advanced'): Shot {
  const posture = solvePosture({ count: 0, pose }, level);
  const chair = pose.onChair && placeChairUnder(posture);
  const isStanding = posture.contacts.every(({ part }) => part.endsWith('Foot'));
  return {
    skeleton: createSkeleton({ body: computeBody(posture.angles), chair }),
    view: resolveView(view, isStanding),
  };
}

/** A passage that recurs is the same object, so that it is drawn once. */
function createExercisePassages(dance: Dance, firstSide: ShotFactory): Passage[] {
  const { entry, timeline } = dance;
  const secondSide = entry.movement.twoSided ? createSecondSideFactory(dance, firstSide) : undefined;
  const passages = [
    ...createEntrance(dance, firstSide, toFrames(timeline.preparationCounts * timeline.countSec)),
    ...createSide(dance, firstSide),
    ...(secondSide ? [...createSideChange(dance, firstSide, secondSide), ...createSide(dance, secondSide)] : []),
  ];
  const remainingFrames = toFrames(timeline.durationSec) - countFrames(passages);
  return [...passages, ...createExit(dance, secondSide ?? firstSide, remainingFrames)];
}

function getInstantBeforeSide({ approach, phrase }: Dance): Instant {
  return approach?.entering(0) ?? phrase(0);
}

function getInstantAfterSide({ approach, phrase }: Dance): Instant {
  return approach?.leaving(1) ?? phrase(Infinity);
}

/** Mirrors the camera with the dancer, unless she starts the second side without moving and one camera shows both. */
function createSecondSideFactory(dance: Dance, firstSide: ShotFactory): ShotFactory {
  const mirrorDancer: ShotFactory = (instant) => {
    const shot = firstSide(instant);
    return { ...shot, skeleton: mirrorSkeleton(shot.skeleton) };
  };
  const lastShot = firstSide(getInstantAfterSide(dance));
  const isSeamless = isSeamlessCut(lastShot, mirrorDancer(getInstantBeforeSide(dance)));
  const { view } = lastShot;
  const showsBothSides = !view.closeUp && (view.yaw % 180 === 0 || dance.entry.position !== 'standing');
  if (isSeamless && showsBothSides) return mirrorDancer;
  const mirroredView = { ...view, yaw: -view.yaw, isSecondSide: true };
  return (instant) => ({ ...mirrorDancer(instant), view: mirroredView });
}

function createEntrance(dance: Dance, createShot: ShotFactory, frameCount: number): Passage[] {
  const approach = createApproach(dance.approach?.entering, createShot, frameCount);
  return [...holdShot(createShot(getInstantBeforeSide(dance)), frameCount - countFrames(approach)), ...approach];
}

function createExit(dance: Dance, createShot: ShotFactory, frameCount: number): Passage[] {
  const approach = createApproach(dance.approach?.leaving, createShot, frameCount);
  return [...approach, ...holdShot(createShot(getInstantAfterSide(dance)), frameCount - countFrames(approach))];
}

function createApproach(motion: Motion | undefined, createShot: ShotFactory, maxFrames: number): Passage[] {
  const frames = Math.min(maxFrames, toFrames(APPROACH_SEC));
  return motion ? [createPassage(frames, (index) => createShot(motion(index / frames)))] : [];
}

function createSideChange(dance: Dance, firstSide: ShotFactory, secondSide: ShotFactory): Passage[] {
  const { changeCounts, countSec } = dance.timeline;
  const [from, into] = [firstSide(getInstantAfterSide(dance)), secondSide(getInstantBeforeSide(dance))];
  const dissolveFrames = isSeamlessCut(from, into) ? 0 : toFrames(SIDE_DISSOLVE_SEC);
  const halfFrames = (toFrames(changeCounts * countSec) - dissolveFrames) / 2;
  return [
    ...createExit(dance, firstSide, Math.floor(halfFrames)),
    createPassage(dissolveFrames, (index) => createDissolveFrame(from, into, index, dissolveFrames)),
    ...createEntrance(dance, secondSide, Math.ceil(halfFrames)),
  ];
}

/** The phrase with its repeats. A long hold is replaced by one repeated breath. */
function createSide({ entry, timeline, sequence, phrase }: Dance, createShot: ShotFactory): Passage[] {
  const { counts, repeats } = entry.movement;
  const getShot = (frame: number) => createShot(phrase(frame / FRAMES_PER_SECOND));
  const slicePhrase = (from: number, to: number) => createPassage(to - from, (index) => getShot(from + index));

  const passages: Passage[] = [];
  let nextFrame = 0;
  for (const { kind, sec, posture } of sequence.keyframes) {
    const holdStartSec = posture.key.count * timeline.countSec;
    if (kind !== 'held' || sec - holdStartSec < BREATH_CYCLE_SEC.waiting) continue;
    const [from, to] = [Math.ceil(holdStartSec * FRAMES_PER_SECOND), toFrames(sec)];
    passages.push(slicePhrase(nextFrame, from), ...holdShot(getShot(from), to - from, BREATH_CYCLE_SEC.holding));
    nextFrame = to;
  }
  const remainder = slicePhrase(nextFrame, toFrames(counts * timeline.countSec));
  return passages.length === 0
    ? [{ ...remainder, repeats }]
    : Array.from({ length: repeats }, () => [...passages, remainder]).flat();
}
