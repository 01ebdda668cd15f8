import { addScaled, degreesBetween, unit } from '../movement/directions';
import type { Arm, Direction, Hold, Pose, Side } from '../movement/pose';

/** Both arms, to spread into a pose. One shape serves for both. */
export function arms(rightArm: Arm, leftArm: Arm = rightArm): Pick<Pose, 'rightArm' | 'leftArm'> {
  return { rightArm, leftArm };
}

const IN: Direction = [-1, 0, 0];
const UP: Direction = [0, 1, 0];
const DOWN: Direction = [0, -1, 0];
const FORWARD: Direction = [0, 0, 1];
const BACK: Direction = [0, 0, -1];
/** The forearm's length, as a share of the upper arm's. */
const FOREARM = 0.845;

function classical(shape: Arm): Arm {
  return { ...shape, isClassical: true };
}

function straight(reach: Direction, palm?: Direction): Arm {
  return { reach, bend: 6, palm, fingers: 0.5 };
}

/** An arm given by where its upper arm and its forearm point. */
function bent(upperArm: Direction, forearm: Direction, palm?: Direction): Arm {
  const [upper, fore] = [unit(upperArm), unit(forearm)];
  return {
    reach: addScaled(upper, fore, FOREARM),
    elbow: addScaled(upper, fore, -1),
    bend: degreesBetween(upper, fore),
    palm,
    fingers: 0.5,
  };
}

/** A hand on her own body: on the arm's own side, unless another is named. */
function on(part: Hold, side?: Side): Arm {
  const isOnHead = part === 'backOfHead' || part === 'topOfHead' || part === 'forehead';
  const isAcross = part === 'shoulder' || part === 'elbow' || part === 'chest';
  const below: Direction = isAcross ? [0.5, -1, 0.5] : [1, -0.3, -0.5];
  return {
    hold: { part, side },
    reach: isOnHead ? UP : FORWARD,
    bend: 90,
    elbow: isOnHead ? [1, 0.2, 0.25] : below,
    fingers: 0.8,
  };
}

/** A straight arm that bears weight. Its reach is in the room. */
function propped(floor: 'palm' | 'fingertips', reach: Direction, fingersToward = 0): Arm {
  return { floor, reach, fingersToward, inRoom: true, bend: 4, elbow: [0.5, 0, -1], fingers: 0 };
}

/** An arm that lies on the floor while she does. */
function resting(reach: Direction, palm: Direction): Arm {
  return { floor: 'resting', reach, palm, bend: 8, fingers: 0.3 };
}

export const arm = {
  /** Bras bas, the preparatory position. */
  low: classical({ reach: [0.07, -1, 0.33], bend: 42, elbow: [1, 0, -0.1], palm: [-1, 0.4, -0.1], wrist: 22 }),
  /** First position: a ring that slopes down to the lowest ribs, the fingertips almost meeting. */
  front: classical({ reach: [0, -0.38, 1], bend: 57, elbow: [1, -0.12, 0], palm: [-1, 0.5, -0.4], wrist: 15 }),
  /** One arm rounded in front on its own. The wider elbow keeps it clear of the ribs when she leans or turns. */
  frontCentred: classical({
    reach: [-0.01, -0.42, 1],
    bend: 63,
    elbow: [1, -0.08, 0],
    palm: [-1, 0.5, -0.5],
    wrist: 15,
  }),
  /** Second position. */
  side: classical({ reach: [1, -0.15, 0.18], bend: 21, elbow: [0, -0.08, -1], palm: [-0.2, -0.25, 1], fingers: 0.9 }),
  /** Demi-seconde. */
  lowSide: classical({ reach: [1, -1.1, 0.35], bend: 24, elbow: [0.4, 0.4, -1], palm: [-0.7, -0.7, 0.6], wrist: 7 }),
  /** Demi-bras: half open, with the palms offered. */
  offered: classical({ reach: [0.65, -0.36, 1], bend: 30, elbow: [1, -0.6, -0.4], palm: [-0.6, 1, 0.2], wrist: 4 }),
  /** Rounded above the head: en haut. */
  overhead: classical({ reach: [0.09, 1, 0.2], bend: 58, elbow: [1, 0, -0.1], palm: [-1, -0.5, 0], wrist: 27 }),
  /** Rounded, halfway between overhead and side. */
  highSide: classical({ reach: [0.9, 1, 0.25], bend: 32, elbow: [0.6, -0.2, -1], palm: [-1, 0.5, 0.5], wrist: 12 }),

  allongeFront: classical({
    reach: [0.1, 0.15, 1],
    bend: 10,
    elbow: [1, -0.5, 0],
    palm: DOWN,
    wrist: -6,
    fingers: 0.5,
  }),
  allongeSide: classical({
    reach: [1, -0.12, 0.15],
    bend: 10,
    elbow: [0, -0.2, -1],
    palm: DOWN,
    wrist: -8,
    fingers: 0.5,
  }),
  allongeBack: classical({ reach: [0.9, -0.28, -0.55], bend: 10, elbow: [-0.3, 0, -1], palm: DOWN, fingers: 0.5 }),
  allongeHigh: classical({
    reach: [0.7, 1, 0.25],
    bend: 10,
    elbow: [0.5, -0.3, -1],
    palm: [1, -0.6, 0.3],
    wrist: -6,
    fingers: 0.5,
  }),
  allongeLow: classical({ reach: [0.9, -1, 0.15], bend: 10, elbow: BACK, palm: DOWN, wrist: -14, fingers: 0.5 }),

  hanging: { reach: [0.2, -1, 0.04], bend: 10, palm: IN },
  /** Hangs towards the floor however she bends. */
  dangling: { reach: [0.06, -1, 0.08], bend: 14, elbow: [0.6, 0, -1], palm: [-1, 0, -0.5], inRoom: true },
  forward: straight([0.03, 0, 1], IN),
  up: straight([0.12, 1, 0.1], IN),
  wide: straight([1, 0, 0.05], DOWN),
  behind: straight([0.15, -1, -0.6], IN),
  cactus: bent([1, 0, 0.05], UP, FORWARD),
  prayer: { ...bent([0.3, -1, 0.4], [-1, 0.3, 0.5], IN), wrist: -60, fingers: 0 },
  claspedBehind: { reach: [-0.26, -1, -0.5], bend: 12, elbow: [1, 0, -0.5], palm: IN, fingers: 2 },
  fingertipsOnShoulder: { ...bent([1, -0.1, 0.2], [-0.75, 0.66, 0], [-0.5, -1, 0]), wrist: 70, fingers: 1.5 },
  onHip: on('hip'),
  behindHead: on('backOfHead'),

  /** On the floor under the shoulder. */
  palmDown: propped('palm', [0.05, -1, 0.04]),
  fingertipsDown: propped('fingertips', [0.16, -1, 0.08]),
  /** On the floor behind her as she sits. */
  palmBehind: propped('palm', [0.2, -1, -0.3], 60),
  /** Touching the floor beside her as she sits. */
  fingertipsBeside: {
    floor: 'resting',
    reach: [0.8, -1, 0],
    bend: 16,
    elbow: BACK,
    palm: DOWN,
    inRoom: true,
    fingers: 0.4,
  },
  /** The elbow under the shoulder and the forearm pointing forward in the room. */
  forearmDown: { ...bent(DOWN, [-0.1, -0.04, 1], DOWN), floor: 'forearm', inRoom: true, fingers: 0 },

  /** These three lie on the floor when she is on her back. */
  restingBeside: resting([0.28, -1, -0.1], BACK),
  restingWide: resting([1, -0.15, -0.1], FORWARD),
  restingOverhead: resting([0.3, 1, -0.1], FORWARD),

  straight,
  bent,
  on,
  propped,
  resting,
} satisfies Record<string, Arm | ((...parts: never[]) => Arm)>;
