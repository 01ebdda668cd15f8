import { MathUtils } from 'three';
import { read } from '../body/joints';
import type { Keyframe } from './keyframes';

/** The way from one keyframe to the next, and how much of it is behind her. */
export interface Segment {
  from: Keyframe;
  to: Keyframe;
  progress: number;
}

const STRIKE_SEC = 0.25;
/** Any steeper and the curve would overshoot. */
const STEEPEST_SLOPE = 2.5;

/** Times a group of joints that move together. They come to rest at each keyframe, unless they are passing through it. */
export function createEasing(keyframes: Keyframe[], joints: number[]): (sec: number) => Segment {
  const spans = keyframes.flatMap((from, index) => {
    const to = keyframes[index + 1];
    if (!to) return [];
    const velocity = joints.map(
      (joint) => (read(to.posture.angles, joint) - read(from.posture.angles, joint)) / (to.sec - from.sec),
    );
    return { from, to, velocity, speed: Math.hypot(...velocity) };
  });
  const curves = spans.map((span, index) => {
    const slopeBeside = (keyframe: Keyframe, neighbour = span) =>
      keyframe.kind === 'passing' || keyframe.kind === 'spring' ? flowBetween(span, neighbour) : 0;
    const leaving = slopeBeside(span.from, spans.at(index - 1));
    return { ...span, leaving, arriving: slopeBeside(span.to, spans[(index + 1) % spans.length]) };
  });

  return (sec) => {
    const curve = curves.find(({ to }) => sec < to.sec) ?? curves.at(-1);
    if (!curve) throw new Error('A movement needs a beginning and an end');
    const { from, to, leaving, arriving } = curve;
    const start = to.posture.key.sharp ? Math.max(from.sec, to.sec - STRIKE_SEC) : from.sec;
    const time = MathUtils.clamp(MathUtils.inverseLerp(start, to.sec, sec), 0, 1);
    return { from, to, progress: hermite(time, leaving, arriving) };
  };
}

interface Pace {
  velocity: number[];
  speed: number;
}

/** The speed at which two spans meet, as a multiple of the first one's own. Turning back brings it to nothing. */
function flowBetween(own: Pace, other: Pace): number {
  if (own.speed * other.speed === 0) return 0;
  const cosine =
    own.velocity.reduce((sum, value, index) => sum + value * read(other.velocity, index), 0) /
    (own.speed * other.speed);
  const carried = MathUtils.smoothstep(cosine, -0.5, 0.4);
  return Math.min(STEEPEST_SLOPE, (carried * 2.4 * other.speed) / (own.speed + other.speed));
}

function hermite(time: number, leaving: number, arriving: number): number {
  const left = 1 - time;
  return time * time * (3 - 2 * time) + leaving * time * left * left - arriving * time * time * left;
}
