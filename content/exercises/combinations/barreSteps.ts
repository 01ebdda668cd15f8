import { at, demiPlie, leg, releve, step, through, type Pose, type Step } from '../../poses';

// Each step starts and ends in `closed`, and stretches to any number of `counts`.

/** With the right foot. */
export function tenduStep(closed: Pose, direction: 'front' | 'side' | 'back', counts: number): Step {
  const demiTendu: Pose = { ...closed, rightLeg: leg.demiTendu(direction) };
  return step('tendu', counts, [
    through(counts * 0.25, demiTendu),
    at(counts * 0.5, { ...closed, rightLeg: leg.tendu(direction) }, { hold: counts * 0.125 }),
    through(counts * 0.8, demiTendu),
    at(counts, closed),
  ]);
}

export function demiPlieStep(closed: Pose, counts: number): Step {
  return step('demi-plie', counts, [at(counts / 2, { ...closed, ...demiPlie }), at(counts, closed)]);
}

export function riseStep(closed: Pose, counts: number): Step {
  return step('rise', counts, [at(counts / 3, { ...closed, ...releve }, { hold: counts / 3 }), at(counts, closed)]);
}
