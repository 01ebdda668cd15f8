import { arm, arms, at, createLeftLegPose, leg, stand, step, through, type Pose } from '../../poses';

const footBehind = createLeftLegPose(leg.tendu(205));
const curtsy: Pose = {
  ...createLeftLegPose({ ...leg.tendu(215), lift: 14, knee: 52, turnout: 30 }),
  ...arms(arm.allongeLow),
  plie: 38,
  pelvis: { forward: 10 },
  head: { forward: 22 },
};

/** Four bars, from a closed position. She ends on the right leg with the arms open. */
export const stepAndCurtsy = step('reverence', 4, [
  through(0.5, { ...stand.first, rightLeg: leg.tendu('side'), ...arms(arm.front) }),
  through(1, { ...stand.second, plie: 25, ...arms(arm.offered) }),
  at(1.8, footBehind),
  at(2.7, curtsy, { hold: 0.3 }),
  at(4, { ...footBehind, ...arms(arm.offered) }),
]);
