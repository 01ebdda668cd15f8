import { arm, arms, at, leg, stand, step, through } from '../../poses';
import { curtsy, footBehind } from '../coolDown/poses';

/** Four bars, from a closed position. She ends on the right leg with the arms open. */
export const stepAndCurtsy = step('reverence', 4, [
  through(0.5, { ...stand.first, rightLeg: leg.tendu('side'), ...arms(arm.front) }),
  through(1, { ...stand.second, plie: 25, ...arms(arm.offered) }),
  at(1.8, footBehind),
  at(2.7, curtsy, { hold: 0.3 }),
  at(4, { ...footBehind, ...arms(arm.lowSide), head: {} }),
]);
