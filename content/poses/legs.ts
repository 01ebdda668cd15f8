import { addScaled, degreesBetween, dot, toDegrees, unit } from '../movement/directions';
import type { Direction, Leg, Pose } from '../movement/pose';

/** Both legs, to spread into a pose. One shape serves for both. */
export function legs(rightLeg: Leg, leftLeg: Leg = rightLeg): Pick<Pose, 'rightLeg' | 'leftLeg'> {
  return { rightLeg, leftLeg };
}

/** Front and back are in line with the standing heel, and side is where a turned-out foot points. */
const WAYS = { front: -6, side: 76, back: 184 };
type Place = keyof typeof WAYS;
type Way = Place | number;

function extended(way: Way, lift: number): Leg {
  return { lift, toward: typeof way === 'number' ? way : WAYS[way], turnout: 'ballet', point: 1 };
}

function attitude(way: Way, lift: number): Leg {
  if (way === 'front') return { ...extended(22, lift), knee: 68, turnout: 85 };
  return way === 'back' ? { ...extended(160, lift), knee: 80, turnout: 50 } : { ...extended(way, lift), knee: 65 };
}

function toeAt(height: number, place: Place): Leg {
  return {
    toeAt: { height, place },
    lift: 30 + 45 * height,
    toward: 55,
    knee: 65 + 65 * height,
    turnout: 'ballet',
    point: 1,
  };
}

/** A leg given by where its thigh and its shin point, with up towards her head. */
function bent(thighDirection: Direction, shinDirection: Direction): Leg {
  const down: Direction = [0, -1, 0];
  const thigh = unit(thighDirection);
  // Reflecting in the plane halfway between the thigh and straight down carries the shin to a hanging thigh.
  const halfway = unit(addScaled(thigh, down, 1));
  const [shinOut, , shinForward] = addScaled(shinDirection, halfway, -2 * dot(shinDirection, halfway));
  return {
    lift: degreesBetween(thigh, down),
    toward: toDegrees(Math.atan2(thigh[0], thigh[2])),
    turnout: toDegrees(Math.atan2(-shinOut, -shinForward)),
    knee: degreesBetween(thigh, shinDirection),
    point: 0.5,
  };
}

export const leg = {
  /** Standing, turned out, with the heel this far from the middle of the stance. */
  standing: (out: number, forward = 0): Leg => ({ floor: 'sole', stance: { out, forward }, turnout: 'ballet' }),
  standingParallel: (out: number, forward = 0): Leg => ({ floor: 'sole', stance: { out, forward }, turnout: 3 }),

  /** Straight, turned out and pointed, at any height. */
  extended,
  tendu: (way: Way): Leg => ({ ...extended(way, 28), floor: 'foot' }),
  /** Halfway to a tendu, with the ball of the foot still on the floor. */
  demiTendu: (way: Way): Leg => ({ ...extended(way, 22), floor: 'foot', point: 0.85, toes: -0.7 }),
  /** The heel on the floor and the foot flexed. */
  heelDig: (way: Way): Leg => ({ ...extended(way, 22), floor: 'foot', point: -1 }),
  degage: (way: Way): Leg => extended(way, 36),
  attitude,
  /** A back attitude with the shin level with the knee. With a higher thigh, the knee looks straight from a diagonal. */
  levelAttitude: { ...extended(141, 58), knee: 63, turnout: 33 },
  toeAt,
  couDePied: (place: Place = 'front'): Leg => toeAt(0.06, place),
  lowRetire: (place: Place = 'front'): Leg => toeAt(0.5, place),
  retire: (place: Place = 'front'): Leg => toeAt(0.95, place),
  parallelRetire: { ...toeAt(0.7, 'side'), toward: 0, turnout: 0 },
  /** Parallel, with the shin hanging from the raised knee. */
  kneeUp: (lift: number): Leg => ({ lift, knee: lift + 15, point: 0.7 }),

  /** Lying on the floor in line with the body. */
  long: { lift: 0, point: 0.6, floor: 'foot' },
  /** On her back: the knee bent and the sole on the floor. */
  hooked: { lift: 52, toward: 2, knee: 108, floor: 'sole' },
  /** On her back: the knee over the hip and the shin level. */
  tabletop: { lift: 90, knee: 90, point: 0.8 },
  /** Seated: straight along the floor with the kneecap up, this far round from the front. */
  along: (toward = 0): Leg => ({ lift: 86, toward, turnout: toward, point: 0.8, floor: 'foot' }),
  /** Seated: the knee dropped outwards and the foot drawn in. */
  folded: { ...bent([0.8, 0.27, 0.53], [-0.82, -0.39, 0.42]), point: 0.4, floor: 'foot' },
  /** Upright on the knee, with the shin behind. */
  kneeling: { lift: 0, knee: 92, point: 1, floor: 'shin' },
  /** On all fours: the knee under the hip. */
  underHip: { lift: 88, knee: 90, point: 1, floor: 'shin' },
  /** In a plank: straight, on tucked toes. */
  onToes: { lift: 0, floor: 'sole', heel: 68 },
  bent,
} satisfies Record<string, Leg | ((...parts: never[]) => Leg)>;
