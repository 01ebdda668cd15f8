import { Vector3 } from 'three';
import type { Body } from './body';
import { toWorldPoint, SIDES } from './geometry';

/** Each segment's middle, weighted by its usual share of a woman's mass. */
export function computeCentreOfMass({ sacrum, ribs, head, legs, arms }: Body): Vector3 {
  const centre = new Vector3()
    .addScaledVector(sacrum.position, 0.23)
    .addScaledVector(ribs.position, 0.2)
    .addScaledVector(head.position, 0.07);
  for (const side of SIDES) {
    centre
      .addScaledVector(toWorldPoint(legs[side].thigh, 0, -0.17, 0), 0.145)
      .addScaledVector(toWorldPoint(legs[side].shin, 0, -0.24, 0), 0.06)
      .addScaledVector(arms[side].forearm.position, 0.045);
  }
  return centre;
}
