import { MathUtils } from 'three';
import type { ExerciseEntry } from '../../../content/entry';
import type { Movement } from '../../../content/movement/movement';
import type { Pose } from '../../../content/movement/pose';
import type { Level } from '../../../src/domain/catalogue/vocabulary';
import { computeBody, createSkeleton } from './body/body';
import { APPROACH_SEC, solveDance, type Dance } from './dance';
import { mirrorSkeleton } from './mirror';
import type { Instant, Motion } from './motion/motion';
import { FRAMES_PER_SECOND, type Passage, type Performance, type Shot } from './performance';
import type { Skeleton } from './skeleton';
import { solvePosture } from './solver/posture';
import { resolveView } from './views';

const SECONDS = { waitingBreath: 2.5, heldBreath: 4, dissolve: 0.75 };
/** Two skeletons whose joints are all this close can be cut together unseen. */
const SAME_PLACE = 0.012;

/** Films an instant of the first side as one of the two sides. */
type Camera = (instant: Instant) => Shot;

export function perform(entry: ExerciseEntry): Performance {
  return performanceOf(solveDance(entry));
}

/** One pose, for a picture. */
export function createStillShot(pose: Pose, view: Movement['view'] = 'front', level: Level = 'advanced'): Shot {
  const { angles, contacts } = solvePosture({ count: 0, pose }, level);
  const isStanding = contacts.every(({ part }) => part.endsWith('Foot'));
  return { skeleton: createSkeleton(computeBody(angles), 0), view: resolveView(view, isStanding) };
}

/** A passage that comes round again is the same object, so it need only be drawn once. */
export function performanceOf(dance: Dance): Performance {
  const { entry, timeline, view, scenery, phrase } = dance;
  const { twoSided, poster } = entry.movement;
  const right: Camera = ({ body }) => ({ skeleton: createSkeleton(body, 0), view });
  const left = secondCamera(dance, right);

  const danced = [
    ...arrive(dance, right, framesIn(timeline.preparationCounts * timeline.countSec)),
    ...side(dance, right),
    ...(twoSided ? [...changeSides(dance, right, left), ...side(dance, left)] : []),
  ];
  const framesLeft = danced.reduce(
    (rest, { frames, repeats }) => rest - frames * repeats,
    framesIn(timeline.durationSec),
  );
  const passages = [...danced, ...leave(dance, twoSided ? left : right, framesLeft)].filter(({ frames }) => frames > 0);
  return {
    scenery,
    feetInset: entry.movement.alternateView === 'feet',
    passages,
    poster: right(phrase(poster * timeline.countSec)),
  };
}

function framesIn(seconds: number): number {
  return Math.round(seconds * FRAMES_PER_SECOND);
}

function beforeSide({ approach, phrase }: Dance): Instant {
  return approach?.entering(0) ?? phrase(0);
}

function afterSide({ approach, phrase }: Dance): Instant {
  return approach?.leaving(1) ?? phrase(Infinity);
}

/** On the floor she stays as she lies if she can. Otherwise the whole picture is mirrored, camera and all. */
function secondCamera(dance: Dance, right: Camera): Camera {
  const { view, entry } = dance;
  const inPlace: Camera = (instant) => ({ skeleton: mirrorSkeleton(right(instant).skeleton), view });
  const canStay = entry.position !== 'standing' && looksSame(right(afterSide(dance)), inPlace(beforeSide(dance)));
  if (canStay || view.yaw % 180 === 0) return inPlace;
  const opposite = { ...view, yaw: -view.yaw };
  return (instant) => ({ ...inPlace(instant), view: opposite });
}

function looksSame(a: Shot, b: Shot): boolean {
  const jointsOf = ({ head, legs, arms }: Skeleton) => [
    head,
    ...[legs.left, legs.right].flatMap(({ shin, foot, toes }) => [shin, foot, toes]),
    ...[arms.left, arms.right].flatMap(({ forearm, hand }) => [forearm, hand]),
  ];
  const others = jointsOf(b.skeleton);
  const gaps = jointsOf(a.skeleton).map(
    ({ position }, index) => others[index]?.position.distanceTo(position) ?? Infinity,
  );
  return a.view.yaw === b.view.yaw && Math.max(...gaps) < SAME_PLACE;
}

function arrive(dance: Dance, camera: Camera, frames: number): Passage[] {
  const moving = move(dance.approach?.entering, camera, frames);
  return [
    ...fillWithBreaths(camera(beforeSide(dance)), frames - (moving[0]?.frames ?? 0), SECONDS.waitingBreath),
    ...moving,
  ];
}

function leave(dance: Dance, camera: Camera, frames: number): Passage[] {
  const moving = move(dance.approach?.leaving, camera, frames);
  return [
    ...moving,
    ...fillWithBreaths(camera(afterSide(dance)), frames - (moving[0]?.frames ?? 0), SECONDS.waitingBreath),
  ];
}

function move(motion: Motion | undefined, camera: Camera, mostFrames: number): Passage[] {
  const frames = Math.min(mostFrames, framesIn(APPROACH_SEC));
  return motion ? [{ frames, repeats: 1, frameAt: (index) => camera(motion(index / frames)) }] : [];
}

function changeSides(dance: Dance, right: Camera, left: Camera): Passage[] {
  const { changeCounts, countSec } = dance.timeline;
  const [from, into] = [right(afterSide(dance)), left(beforeSide(dance))];
  const frames = looksSame(from, into) ? 0 : framesIn(SECONDS.dissolve);
  const frameAt = (index: number) => ({
    ...from,
    dissolve: { into, amount: MathUtils.smoothstep(index + 1, 0, frames + 1) },
  });
  const half = (framesIn(changeCounts * countSec) - frames) / 2;
  return [
    ...leave(dance, right, Math.floor(half)),
    { frames, repeats: 1, frameAt },
    ...arrive(dance, left, Math.ceil(half)),
  ];
}

/** The phrase with its repeats. A long hold is cut out of it and filled with one breath, over and over. */
function side({ entry, timeline, sequence, phrase }: Dance, camera: Camera): Passage[] {
  const { counts, repeats } = entry.movement;
  const shotAt = (frame: number) => camera(phrase(frame / FRAMES_PER_SECOND));
  const run = (from: number, to: number): Passage => ({
    frames: to - from,
    repeats: 1,
    frameAt: (index) => shotAt(from + index),
  });

  const passages: Passage[] = [];
  let done = 0;
  for (const { kind, sec, posture } of sequence.keyframes) {
    const heldFrom = posture.key.count * timeline.countSec;
    if (kind !== 'held' || sec - heldFrom < SECONDS.waitingBreath) continue;
    const [from, to] = [Math.ceil(heldFrom * FRAMES_PER_SECOND), framesIn(sec)];
    passages.push(run(done, from), ...fillWithBreaths(shotAt(from), to - from, SECONDS.heldBreath));
    done = to;
  }
  const rest = run(done, framesIn(counts * timeline.countSec));
  return passages.length === 0
    ? [{ ...rest, repeats }]
    : Array.from({ length: repeats }, () => [...passages, rest]).flat();
}

/** Fills the frames with whole breaths, and with stillness where none fits. */
function fillWithBreaths(shot: Shot, total: number, breathSec: number): Passage[] {
  const holdShot = (frames: number): Passage[] => (frames > 0 ? [{ frames, repeats: 1, frameAt: () => shot }] : []);
  if (total < framesIn(SECONDS.waitingBreath)) return holdShot(total);
  const repeats = Math.round(total / framesIn(breathSec));
  const frames = Math.floor(total / repeats);
  const frameAt = (index: number) => ({
    ...shot,
    skeleton: { ...shot.skeleton, breath: Math.sin((Math.PI * index) / frames) ** 2 },
  });
  return [{ frames, repeats, frameAt }, ...holdShot(total - frames * repeats)];
}
