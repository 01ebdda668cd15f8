import { arm, arms, leg, legs, lie, spine, stand, type Leg, type Pose } from '../../poses';

/** `leg.hooked` without a pinned sole, so that the foot stays on the floor on its way to or from `leg.long`. */
export const slidingLeg: Leg = { ...leg.hooked, lift: 48, knee: 98, point: 0.6, floor: 'foot' };

export const kneesTogether = legs({ ...leg.hooked, toward: -3 });

export const handsOnBelly: Pose = { ...lie.kneesBent, ...arms(arm.on('belly')) };

/** The soles are not pinned, so that the feet can roll onto their edges in `supineKneesRight`. */
export const supineKneesUp: Pose = {
  ...lie.onBack,
  ...legs({ ...leg.bent([0.1, -0.62, 0.78], [0.06, -0.58, -0.81]), point: 0.55, floor: 'foot' }),
  ...arms(arm.resting([0.8, -1, -0.1], [0, 0, 1])),
};
export const supineKneesRight: Pose = {
  ...supineKneesUp,
  ...legs(
    { ...leg.bent([0.56, -0.6, 0.57], [-0.4, -0.62, -0.62]), floor: 'foot' },
    { ...leg.bent([-0.38, -0.66, 0.64], [0.5, -0.54, -0.68]), floor: 'foot' },
  ),
  pelvis: { turn: 12 },
  ...spine({ turn: -12 }),
};

export const footBehind: Pose = { ...stand.first, ...arms(arm.side), leftLeg: leg.tendu(205), head: {} };
/** The plié is shallow, so that the crossed position needs no `knees` caution. */
export const curtsy: Pose = {
  ...stand.first,
  plie: 38,
  leftLeg: { ...leg.tendu(215), lift: 14, knee: 52, turnout: 30 },
  ...arms(arm.allongeLow),
  pelvis: { forward: 10 },
  head: { forward: 22 },
};
