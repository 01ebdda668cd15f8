import { SIDES } from '../body/geometry';
import { formatRegionName, getBodySpheres } from '../body/volume';
import { createOcclusionTest, createPenetrationTest } from '../chair/bounds';
import { listLegViews } from '../chair/cameras';
import { getGripHand } from '../chair/grips';
import type { Dance } from '../dance';
import type { View } from '../performance';
import { isFromBehind } from '../views';
import { findViolations, measureDistance, type Measure, type Sample } from './samples';

/** A hand that takes or leaves the rail brushes it, so it may go deeper than the rest of her. */
const MAX_CM = { gripError: 1, penetration: 1, handPenetration: 2 };

/** Reports hands that leave the chair, parts of her that intersect it, and legs that it hides from a camera. */
export function findChairProblems({ entry, timeline }: Dance, samples: Sample[]): string[] {
  return [
    ...findViolations(samples, (sample) => [...measureGripErrors(sample), ...measurePenetration(sample)]),
    ...listLegViews(entry, timeline).flatMap((view) => {
      const problem = findOcclusion(samples, view);
      return problem ? `${problem} from the camera at yaw ${isFromBehind(entry, view) ? -view.yaw : view.yaw}` : [];
    }),
  ];
}

function measureGripErrors({ body, chairGrips }: Sample): Measure[] {
  return SIDES.flatMap((side) => {
    const grip = chairGrips[side];
    if (!grip) return [];
    const error = getGripHand(grip).position.distanceTo(body.arms[side].hand.position);
    return measureDistance(`the ${side} hand misses the chair's ${grip.surface} by`, error, MAX_CM.gripError);
  });
}

function measurePenetration({ body, chair }: Sample): Measure[] {
  if (!chair) return [];
  const getDepth = createPenetrationTest(chair);
  return getBodySpheres(body).map((sphere) =>
    measureDistance(
      `${formatRegionName(sphere)} is inside the chair by`,
      getDepth(sphere),
      sphere.region === 'hand' ? MAX_CM.handPenetration : MAX_CM.penetration,
    ),
  );
}

function findOcclusion(samples: Sample[], view: View): string | undefined {
  for (const { body, chair, location } of samples) {
    const hidden = chair && getBodySpheres(body).find(createOcclusionTest(chair, view));
    if (hidden) return `${location}: the chair hides ${formatRegionName(hidden)}`;
  }
  return undefined;
}
