import { MathUtils, type Vector3 } from 'three';
import type { Side } from '../../../../content/movement/pose';
import { PROPORTIONS } from '../skeleton';
import type { Body } from './body';
import { SIDES, toWorldPoint } from './geometry';
import { HAND, HEEL } from './surface';

export type Region = 'trunk' | 'head' | 'thigh' | 'shin' | 'foot' | 'arm' | 'hand';

/** One of the spheres that approximate the body in collision and visibility tests. */
export interface BodySphere {
  region: Region;
  side?: Side;
  centre: Vector3;
  radius: number;
}

const MAX_SPACING = 0.06;

export function getBodySpheres({ pelvis, blades, head, legs, arms }: Body): BodySphere[] {
  const limbSpheres = SIDES.flatMap((side) => {
    const { thigh, shin, foot, toes } = legs[side];
    const { upperArm, forearm, hand } = arms[side];
    const heel = toWorldPoint(foot, 0, -HEEL.down, -HEEL.back);
    return [
      ...sampleCapsule('thigh', thigh.position, shin.position, 0.075, 0.042),
      ...sampleCapsule('shin', shin.position, foot.position, 0.045, 0.026),
      ...sampleCapsule('foot', heel, toWorldPoint(toes, 0, 0, PROPORTIONS.toes), HEEL.radius, 0.014),
      ...sampleCapsule('arm', upperArm.position, forearm.position, 0.036, 0.025),
      ...sampleCapsule('arm', forearm.position, hand.position, 0.025, HAND.radius),
      ...sampleCapsule('hand', hand.position, toWorldPoint(hand, 0, -HAND.length, 0), 0.02, HAND.radius),
    ].map((sphere) => ({ ...sphere, side }));
  });
  return [
    ...sampleCapsule('trunk', pelvis.position, blades.position, 0.085, 0.095),
    { region: 'head', centre: head.position, radius: 0.1 },
    ...limbSpheres,
  ];
}

export function formatRegionName({ region, side }: BodySphere): string {
  return side ? `the ${side} ${region}` : `the ${region}`;
}

function sampleCapsule(
  region: Region,
  start: Vector3,
  end: Vector3,
  startRadius: number,
  endRadius: number,
): BodySphere[] {
  const intervalCount = Math.ceil(start.distanceTo(end) / MAX_SPACING);
  return Array.from({ length: intervalCount + 1 }, (_, index) => ({
    region,
    centre: start.clone().lerp(end, index / intervalCount),
    radius: MathUtils.lerp(startRadius, endRadius, index / intervalCount),
  }));
}
