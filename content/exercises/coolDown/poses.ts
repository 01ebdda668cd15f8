import { leg, type Leg } from '../../poses';

/** `leg.hooked` without a pinned sole, so that the foot stays on the floor on its way to or from `leg.long`. */
export const slidingLeg: Leg = { ...leg.hooked, lift: 48, knee: 98, point: 0.6, floor: 'foot' };
