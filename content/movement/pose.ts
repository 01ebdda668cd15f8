/**
 * Angles are degrees and distances metres. Right and left are as the voice says them: the dancer is the learner's
 * mirror, so when she faces the camera her `right` is on the right of the screen.
 */
export type Side = 'right' | 'left';

/** Negative values bend backwards, lean to the left and turn to the left. */
export interface Bend {
  forward?: number;
  right?: number;
  turn?: number;
}

/** Where a standing foot's heel is, from the middle of the stance. Negative `out` crosses the midline. */
export interface Stance {
  out: number;
  forward: number;
}

/** A leg is aimed from the line of the body, upright or lying, so tilting the pelvis does not move it. */
export interface Leg {
  /** How far the thigh is raised: 0 continues the line of the body and 90 is square to it. */
  lift?: number;
  /** Which way it is raised: 0 to her front, 90 to its own side, 180 behind her, -90 across the other leg. */
  toward?: number;
  /** Outward rotation in the hip. `ballet` is as much as the exercise's level allows. */
  turnout?: number | 'ballet';
  /** 0 is straight. */
  knee?: number;
  /** With `stance`: `knee` is only an estimate, and the knee bends as far as the other leg's height requires. */
  isKneeFree?: boolean;
  /** The ankle: 1 pointed, 0 as in standing, -1 flexed. */
  point?: number;
  /** 1 pointed, -1 bent back as on demi-pointe. Left out, they follow `point`. */
  toes?: number;
  /** The foot swung towards its little toe or, when negative, its big toe. */
  wing?: number;
  /** `sole`, `knee` and `shin` (knee and foot) bear weight and stay put. `foot` only touches, and is free to glide. */
  floor?: 'sole' | 'foot' | 'knee' | 'shin';
  /** With `sole`. Without a stance the foot lands where the angles put it. */
  stance?: Stance;
  /** With `sole`: the heel's angle off the floor. A negative one lifts the forefoot instead. */
  heel?: number;
  /** With `stance`, to show the mistake: how far the knee rolls in from the line of the toes. */
  kneeIn?: number;
  /** With `sole`, to show the mistake: how far the foot rolls onto its little toe. */
  ankleOut?: number;
  /** The toes touch the other leg, at a height from 0 (its ankle) to 1 (its knee). Low at the back, the heel does. */
  toeAt?: { height: number; place: 'front' | 'side' | 'back' };
}

/** Of any length. `out` leads away from the midline on the arm's own side, so one shape serves both arms. */
export type Direction = readonly [out: number, up: number, forward: number];

/** `leg` is as far down the leg as she can reach. */
export type LegHold = 'thigh' | 'backOfThigh' | 'knee' | 'shin' | 'calf' | 'ankle' | 'foot' | 'leg';
export type TrunkHold =
  'hip' | 'belly' | 'ribs' | 'chest' | 'lowerBack' | 'shoulder' | 'backOfHead' | 'topOfHead' | 'forehead';
export type Hold = LegHold | TrunkHold | 'elbow' | 'wrist';

/** Directions are the chest's own: up is towards her head and forward is where her breastbone faces. */
export interface Arm {
  /** From the shoulder to the wrist. */
  reach: Direction;
  /** The elbow's bend: 0 is straight. */
  bend: number;
  /** Where the point of the elbow faces. */
  elbow?: Direction;
  palm?: Direction;
  /** A shape of the classical port de bras, into which her gaze follows the hand. */
  isClassical?: boolean;
  /** Rounded in front on its own, it stays at her midline instead of opening for the camera. */
  staysCentred?: boolean;
  /** The arm flows through this shape even in a key where the rest of her stops. */
  isPassing?: boolean;
  /** Takes the directions from the room instead: up is the ceiling, however she leans or lies. */
  inRoom?: boolean;
  /** Positive bends the hand towards its palm. */
  wrist?: number;
  /** 0 is a flat hand, 1 a dancer's soft hand, 3 a fist. */
  fingers?: number;
  /** The shoulder: 1 is up by the ear, -0.5 pressed down. */
  shrug?: number;
  /** The shoulder: 1 is rounded forward, -1 drawn back. */
  shoulderForward?: number;
  /** `palm`, `fingertips` and `forearm` bear weight and stay put. `resting` only lies there, and is free to glide. */
  floor?: 'palm' | 'fingertips' | 'forearm' | 'resting';
  /** With `palm` or `fingertips`: 0 points the fingers forward in the room, 90 outwards, 180 backwards. */
  fingersToward?: number;
  /** Puts the hand on her body, on the arm's own side unless another is named. It replaces `reach` and `bend`. */
  hold?: { part: Hold; side?: Side };
}

export type TrunkPart = 'hips' | 'waist' | 'shoulders' | 'head';

export interface Pose {
  rightLeg: Leg;
  leftLeg: Leg;
  rightArm: Arm;
  leftArm: Arm;
  /** The side of her body that is turned to the floor. Left out, she is upright. */
  lying?: 'back' | 'front' | 'leftSide' | 'rightSide';
  /** The parts of the trunk that rest on the floor. */
  on?: TrunkPart[];
  /** With `on: ['hips']`: she sits on a chair instead of the floor. */
  onChair?: true;
  /** With `Movement.barre`: she lets go of the chair, or lets go with this hand only. */
  offBarre?: true | Side;
  /** The knee bend of every standing leg that states none of its own. */
  plie?: number;
  /** Lifts the heel of every standing foot that states none of its own: 1 is a full demi-pointe. */
  rise?: number;
  /** Standing on both feet, the right foot's share of her weight. */
  weightOnRight?: number;
  /** Turns all of her to the right, away from the front. */
  facing?: number;
  /** Tilts the pelvis, and the trunk with it, at the hip joints. */
  pelvis?: Bend;
  /** Curls the tailbone under, or arches when negative, and leaves the chest facing as it was. */
  tuck?: number;
  lowerBack?: Bend;
  upperBack?: Bend;
  /** Omitted, she lifts her chin and follows a moving classical arm. `{}` keeps the head still. A turn is always spotted. */
  head?: Bend;
  /** Where she looks, from the direction of her face. */
  eyes?: Omit<Bend, 'right'>;
  /** Her eyes close halfway into this pose, and open halfway into the next pose that omits it. */
  hasClosedEyes?: boolean;
}

/** Returns undefined unless exactly one leg has a stance. */
export function getOnlyStandingLeg({ rightLeg, leftLeg }: Pose): Side | undefined {
  if (Boolean(rightLeg.stance) === Boolean(leftLeg.stance)) return undefined;
  return rightLeg.stance ? 'right' : 'left';
}
