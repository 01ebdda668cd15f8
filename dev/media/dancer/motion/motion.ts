import { MathUtils } from 'three';
import { bodyOf, type Body } from '../body/body';
import { axisOf, SIDES, Z, type BallAngles } from '../body/geometry';
import { JOINTS, perJoint, read, type Angles } from '../body/joints';
import { sameContact, type Contact } from '../solver/contacts';
import { constrain } from '../solver/demands';
import { GIVE } from '../solver/give';
import { blendGrips, keepHold } from '../solver/holds';
import { placeOf, type Posture } from '../solver/posture';
import { easingOf, type Stretch } from './easing';
import type { Mark } from './score';
import { carry, contactsBetween } from './supports';
import { flightAt, liftSteps, roundThePath, spot, workThroughFeet } from './technique';

/** The dancer at one instant. */
export interface Instant {
  angles: Angles;
  body: Body;
  contacts: Contact[];
}

export type Motion = (sec: number) => Instant;

/** Joints that keep time together. */
interface Track {
  joints: number[];
  balls: BallAngles[];
  stretchAt: (sec: number) => Stretch;
}

const ROUNDS = 12;
const LEG_HOLDS = ['thigh', 'knee', 'shin', 'ankle', 'foot', 'leg'];

export function instantOf({ angles, contacts }: Pick<Posture, 'angles' | 'contacts'>): Instant {
  return { angles, contacts, body: bodyOf(angles) };
}

/** Dances through the marks: blends their angles, then puts her back on her supports, which a blend alone lets slip. */
export function motionThrough(marks: Mark[]): Motion {
  const { root, pelvis, lowerBack, upperBack, head, legs, arms } = JOINTS;
  const written = marks.filter(({ kind }) => kind !== 'spring');
  const carriage = trackOf(marks, [root, pelvis, lowerBack, upperBack, legs.right, legs.left], [legs.right, legs.left]);
  const tracks = [
    carriage,
    trackOf(written, [head], []),
    ...SIDES.map((side) => trackOf(written, [arms[side]], [arms[side]])),
  ];
  const jumpingLegs = SIDES.map((side) => {
    const pushing = marks.filter(
      ({ kind, posture }) => kind !== 'spring' || sameContact(posture.contacts, { part: `${side}Foot` }),
    );
    return trackOf(pushing, [legs[side]], [legs[side]]);
  });

  return (sec) => {
    const stretch = carriage.stretchAt(sec);
    const { progress } = stretch;
    const [from, to] = [stretch.from.posture, stretch.to.posture];
    if (from === to) return instantOf(from);

    const blended = perJoint(0);
    const contacts = contactsBetween(from, to, progress);
    for (const track of tracks) blend(blended, track, sec);
    if (stretch.from.kind === 'spring' || stretch.to.kind === 'spring') {
      // A leg that does not push off has the whole jump for its own path.
      jumpingLegs
        .filter((_, index) => !contacts.some(({ print }) => print?.side === SIDES[index]))
        .forEach((track) => blend(blended, track, sec));
    }
    const flight = flightAt(marks, stretch, sec);
    (flight ?? carry(placeOf(from), placeOf(to), from, to, progress)).toArray(blended, root.x);
    workThroughFeet(blended, stretch);
    liftSteps(blended, stretch);
    spot(blended, stretch);

    const angles = constrain(blended, giveBetween(stretch, flight !== undefined), { contacts }, ROUNDS);
    keepHolds(angles, stretch);
    return instantOf({ angles, contacts });
  };
}

function trackOf(marks: Mark[], groups: Record<string, number>[], balls: BallAngles[]): Track {
  const joints = groups.flatMap((group) => Object.values(group));
  return { joints, balls, stretchAt: easingOf(marks, joints) };
}

function blend(angles: Angles, { joints, balls, stretchAt }: Track, sec: number): void {
  const stretch = stretchAt(sec);
  const { from, to, progress } = stretch;
  for (const joint of joints) {
    angles[joint] = MathUtils.lerp(read(from.posture.angles, joint), read(to.posture.angles, joint), progress);
  }
  for (const ball of balls) roundThePath(angles, ball, stretch);
}

/** Between keys the pelvis keeps close to its path, and feet and hands yield to the floor before anything else. */
function giveBetween({ from, to }: Stretch, isFlying: boolean): number[] {
  const give = from.posture.give.map((amount, joint) =>
    Math.min(GIVE.easy, Math.max(amount, read(to.posture.give, joint))),
  );
  const { x, y, z } = JOINTS.root;
  give[x] = give[z] = isFlying ? 0 : GIVE.slight;
  give[y] = isFlying ? 0 : GIVE.easy;
  for (const side of SIDES) {
    const { ankle, toes } = JOINTS.legs[side];
    give[ankle] = give[JOINTS.arms[side].wrist] = 3 * GIVE.easy;
    give[toes] = GIVE.free;
  }
  return give;
}

/** A hand stays on what it holds at both ends of the way, and slides along a leg from one hold to another. */
function keepHolds(angles: Angles, { from, to, progress }: Stretch): void {
  for (const side of SIDES) {
    const [before, after] = [from, to].map(({ posture }) => {
      const { hold } = posture.key.pose[`${side}Arm`];
      return hold && `${hold.side ?? side} ${LEG_HOLDS.includes(hold.part) ? 'leg' : hold.part}`;
    });
    const [start, end] = [from.posture.grips[side], to.posture.grips[side]];
    if (!start || !end || before !== after) continue;
    const { upperArm, forearm } = bodyOf(angles).arms[side];
    keepHold(angles, side, blendGrips(start, end, progress), axisOf(upperArm, Z).add(axisOf(forearm, Z)).negate());
  }
}
