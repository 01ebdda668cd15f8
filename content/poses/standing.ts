import type { Leg, Pose } from '../movement/pose';
import { arm, arms } from './arms';
import { leg, legs } from './legs';
import { spine } from './trunk';

const turnedOut = (out: number, forward = 0): Pose => ({
  ...legs(leg.standing(out, forward), leg.standing(out, -forward)),
  ...arms(arm.low),
});
const parallel = (out: number): Pose => ({ ...legs(leg.standingParallel(out)), ...arms(arm.hanging) });
const inAir = (rightLeg: Leg, leftLeg?: Leg): Pose => ({ ...legs(rightLeg, leftLeg), ...arms(arm.low) });

/** The pelvis tips forward to let a leg rise behind her, and the back lifts against it. */
function overStandingLeg(lift: number): Pick<Pose, 'pelvis' | 'lowerBack' | 'upperBack'> {
  const tilt = Math.max(0, lift - 15) * 0.72;
  return { pelvis: { forward: tilt }, lowerBack: { forward: -0.55 * tilt }, upperBack: { forward: -0.35 * tilt } };
}

/** In third, fourth and fifth, and in the lunges, the right foot is in front. */
export const stand = {
  together: parallel(0.048),
  parallel: parallel(0.09),
  wide: { ...parallel(0.28), ...legs({ ...leg.standingParallel(0.28), turnout: 12 }) },
  first: turnedOut(0.045),
  second: turnedOut(0.22),
  third: turnedOut(-0.005, 0.05),
  fourth: turnedOut(-0.02, 0.15),
  fifth: turnedOut(-0.045, 0.052),
  /** Fifth on demi-pointe, with the feet drawn together. */
  sousSus: { ...turnedOut(-0.085, 0.04), rise: 1 },
  /** The front knee bent and the back leg long, with both heels down. */
  lunge: {
    ...legs({ ...leg.standingParallel(0.09, 0.32), knee: 48 }, { ...leg.standingParallel(0.09, -0.32), knee: 0 }),
    ...arms(arm.onHip),
    pelvis: { forward: 12 },
  },
  sideLunge: {
    ...legs({ ...leg.standing(0.42), turnout: 25, knee: 68 }, { ...leg.standing(0.42), turnout: 25, knee: 0 }),
    ...arms(arm.onHip),
    pelvis: { forward: 20 },
  },
  flatBack: { ...parallel(0.09), plie: 10, pelvis: { forward: 75 }, ...arms(arm.on('thigh')) },
  /** Rolled down over soft knees. */
  hangingOver: {
    ...parallel(0.09),
    plie: 22,
    pelvis: { forward: 72 },
    ...spine({ forward: 58 }),
    ...arms(arm.dangling),
  },
  /** On the left leg, with the right raised this far behind. */
  arabesque: (lift: number): Pose => ({
    ...turnedOut(0.045),
    ...overStandingLeg(lift),
    ...arms(arm.allongeBack, arm.allongeFront),
    rightLeg: leg.extended('back', lift),
  }),
} satisfies Record<string, Pose | ((lift: number) => Pose)>;

/** The top of a jump. */
export const air = {
  parallel: inAir({ lift: 0, point: 1 }),
  first: inAir(leg.extended(-90, 1)),
  second: inAir(leg.extended(90, 15)),
  /** The right foot is in front. */
  fifth: inAir(leg.extended(-55, 6), leg.extended(235, 6)),
} satisfies Record<string, Pose>;

/** To spread into a standing pose. */
export const demiPlie = { plie: 55 };
/** The heels peel off the floor, as they do in every position but second. */
export const grandPlie = { plie: 122, rise: 0.6 };
export const grandPlieInSecond = { plie: 92 };
export const releve = { plie: 0, rise: 1 };
