import type { Movement } from '../../movement/movement';
import {
  alternating,
  arm,
  arms,
  at,
  demiPlie,
  leg,
  mirror,
  releve,
  stand,
  step,
  through,
  type Pose,
  type Step,
} from '../../poses';
import { gaze } from '../../poses/epaulement';
import { brushFromFirst, firstHandsOnHips, firstPlie, plieHandsOnHips, secondOnDemiPointe, springPoint } from './poses';

/** From `closed`, the right foot passes through first on a low rise and lowers with the feet changed. */
export function createSteppedChangement(closed: Pose): Step {
  return step('changement', 8, [
    at(1, { ...closed, ...demiPlie }),
    at(2, { ...closed, ...releve }),
    through(3, { ...stand.first, ...releve }, { steps: ['rightLeg'] }),
    at(4, { ...mirror(closed), ...demiPlie }, { steps: ['rightLeg'] }),
    at(6, { ...mirror(closed), ...arms(arm.allongeLow) }),
    at(8, mirror(closed)),
  ]);
}

/** From and to `closed`, the right foot opens twice and closes on each side of the left. A rise follows. */
export function createStandingBeats(closed: Pose): Step {
  const open = { ...closed, rightLeg: leg.demiTendu('side') };
  return step('entrechat', 8, [
    at(1, open),
    at(2, mirror(closed)),
    at(3, open),
    at(4, { ...closed, ...demiPlie }),
    at(5, { ...closed, ...releve }, { hold: 0.75 }),
    at(7, closed),
  ]);
}

const tenduFromFirst: Pose = { ...stand.first, rightLeg: leg.tendu('side'), ...arms(arm.lowSide), head: {} };

export const steppedEchappeKeys = alternating(4, [
  at(0, stand.first),
  at(1, tenduFromFirst),
  at(2, { ...stand.second, ...demiPlie, ...arms(arm.side), head: {} }),
  at(3, tenduFromFirst),
]);

export const steppedGlissadeKeys = alternating(4, [
  at(0, stand.first),
  at(0.7, firstPlie),
  at(1.4, brushFromFirst),
  at(2, secondOnDemiPointe),
  at(2.6, { ...mirror(brushFromFirst), head: gaze.right }),
  at(3.2, firstPlie),
]);

export const steppedAssembleKeys = alternating(4, [
  at(0, stand.first),
  at(0.7, firstPlie),
  at(1.5, brushFromFirst),
  at(2.3, { ...stand.first, ...releve, ...arms(arm.allongeLow), head: gaze.right }, { hold: 0.2 }),
  at(3.2, firstPlie),
]);

/** Shows `point` and its mirror image from a plié in first, without a spring. */
function createSteppedPointKeys(point: Pose): Movement['keys'] {
  return [
    at(0, firstHandsOnHips),
    at(1, plieHandsOnHips),
    at(2, point, { hold: 0.5 }),
    through(3.5, plieHandsOnHips),
    at(4.5, mirror(point), { hold: 0.5 }),
    at(6, plieHandsOnHips),
    at(7, firstHandsOnHips, { hold: 1 }),
  ];
}

export const steppedSpringPointKeys = createSteppedPointKeys(springPoint);
/** The foot points to the corner, so that a front camera shows it clear of the standing leg. */
export const steppedDiagonalPointKeys = createSteppedPointKeys({ ...springPoint, rightLeg: leg.tendu(30) });
