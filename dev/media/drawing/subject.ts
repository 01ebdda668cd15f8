import { Sphere } from 'three';
import type { View } from '../dancer/performance';
import type { Skeleton } from '../dancer/skeleton';
import { getChairEnvelope } from './figure/chair';
import { getEnvelope } from './figure/envelope';

/** What a view keeps in the frame. */
interface Subject {
  getSpheres: (skeleton: Skeleton) => Sphere[];
  /** The fraction of the frame's spare height that goes above the subject. */
  headroomRatio: number;
}

const WHOLE_FIGURE: Subject = {
  getSpheres: (skeleton) => [...getEnvelope(skeleton), ...(skeleton.chair ? getChairEnvelope(skeleton.chair) : [])],
  headroomRatio: 0.66,
};

const CLOSE_UPS: Record<NonNullable<View['closeUp']>, Subject> = {
  feet: {
    getSpheres: ({ legs }) =>
      [legs.left, legs.right].flatMap(({ foot, toes }) => [
        new Sphere(foot.position, 0.09),
        new Sphere(toes.position, 0.07),
      ]),
    headroomRatio: 0.8,
  },
  upperBody: {
    getSpheres: ({ pelvis, head, arms }) => [
      new Sphere(pelvis.position, 0.1),
      new Sphere(head.position, 0.17),
      ...[arms.left, arms.right].flatMap(({ upperArm, forearm, hand }) => [
        new Sphere(upperArm.position, 0.06),
        new Sphere(forearm.position, 0.04),
        new Sphere(hand.position, 0.17),
      ]),
    ],
    headroomRatio: 0.2,
  },
  hands: {
    getSpheres: ({ arms }) => [arms.left, arms.right].map(({ hand }) => new Sphere(hand.position, 0.19)),
    headroomRatio: 0.6,
  },
};

export function getSubject({ closeUp }: View): Subject {
  return closeUp ? CLOSE_UPS[closeUp] : WHOLE_FIGURE;
}
