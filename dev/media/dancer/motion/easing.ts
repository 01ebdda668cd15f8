import { MathUtils } from 'three';
import { read } from '../body/joints';
import type { Keyframe } from './keyframes';

/** The interval between two keyframes, and the eased progress through it from 0 to 1. */
export interface Segment {
  from: Keyframe;
  to: Keyframe;
  progress: number;
}

/** The mean joint velocities over a segment, and their norm. */
interface Velocity {
  velocity: number[];
  speed: number;
}

/** The duration of the move into a `sharp` key. */
const STRIKE_SEC = 0.25;
/** A Hermite curve with steeper end slopes can overshoot. */
const MAX_SLOPE = 2.5;

export function isPassing({ kind }: Keyframe): boolean {
  return kind === 'passing' || kind === 'spring';
}

/** Returns the timing of `joints`, which move together. They stop at each keyframe for which `passesThrough` is false. */
export function createEasing(
  keyframes: Keyframe[],
  joints: number[],
  passesThrough = isPassing,
): (sec: number) => Segment {
  const intervals = keyframes.flatMap((from, index) => {
    const to = keyframes[index + 1];
    if (!to) return [];
    const velocity = joints.map(
      (joint) => (read(to.posture.angles, joint) - read(from.posture.angles, joint)) / (to.sec - from.sec),
    );
    return { from, to, velocity, speed: Math.hypot(...velocity) };
  });
  const curves = intervals.map((interval, index) => {
    const getSlope = (keyframe: Keyframe, neighbour = interval) =>
      passesThrough(keyframe) ? computeJoinSlope(interval, neighbour) : 0;
    return {
      ...interval,
      startSlope: getSlope(interval.from, intervals.at(index - 1)),
      endSlope: getSlope(interval.to, intervals[(index + 1) % intervals.length]),
    };
  });

  return (sec) => {
    const curve = curves.find(({ to }) => sec < to.sec) ?? curves.at(-1);
    if (!curve) throw new RangeError(`keyframes must have at least 2 elements, but has ${keyframes.length}`);
    const { from, to, startSlope, endSlope } = curve;
    const startSec = to.posture.key.sharp ? Math.max(from.sec, to.sec - STRIKE_SEC) : from.sec;
    const time = MathUtils.clamp(MathUtils.inverseLerp(startSec, to.sec, sec), 0, 1);
    return { from, to, progress: evaluateHermite(time, startSlope, endSlope) };
  };
}

/** Returns the speed at which two segments join, as a multiple of the speed of `own`. It is 0 at a reversal. */
function computeJoinSlope(own: Velocity, other: Velocity): number {
  if (own.speed * other.speed === 0) return 0;
  const cosine =
    own.velocity.reduce((sum, value, index) => sum + value * read(other.velocity, index), 0) /
    (own.speed * other.speed);
  const alignment = MathUtils.smoothstep(cosine, -0.5, 0.4);
  return Math.min(MAX_SLOPE, (alignment * 2.4 * other.speed) / (own.speed + other.speed));
}

function evaluateHermite(time: number, startSlope: number, endSlope: number): number {
  const remaining = 1 - time;
  return time * time * (3 - 2 * time) + startSlope * time * remaining ** 2 - endSlope * time * time * remaining;
}
