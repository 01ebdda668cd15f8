import { SIDES } from '../body/geometry';
import { formatRegionName, getBodySpheres } from '../body/volume';
import { createOcclusionTest, createPenetrationTest } from '../chair/bounds';
import { listLegViews, toSolvedView } from '../chair/cameras';
import { getGripHand } from '../chair/grips';
import type { Dance } from '../dance';
import type { View } from '../performance';
import { formatYaws, YAW_STEP } from './readability';
import { findViolations, measureDistance, sampleKeyframes, type Measure, type Sample } from './samples';

/** A hand that takes or leaves the rail brushes it, so it may go deeper than the rest of her. */
const MAX_CM = { gripError: 1, penetration: 1, handPenetration: 2 };

/** Reports hands that leave the chair, parts of her that intersect it, and legs that it hides from a camera. */
export function findChairProblems(dance: Dance, samples: Sample[]): string[] {
  const { entry, timeline } = dance;
  return [
    ...findViolations(samples, (sample) => [...measureGripErrors(sample), ...measurePenetration(sample)]),
    ...listLegViews(entry, timeline).flatMap((view) => {
      const problem = findOcclusion(samples, view);
      if (!problem) return [];
      return `${problem} at yaw ${toSolvedView(view).yaw}. Try a yaw of ${formatYaws(listClearYaws(dance, view))}`;
    }),
  ];
}

/** Returns the yaws from which the chair, as it is placed, hides no leg in any key. */
function listClearYaws(dance: Dance, view: View): number[] {
  const keys = sampleKeyframes(dance, ['arrival', 'passing']);
  return Array.from({ length: 360 / YAW_STEP }, (_, index) => (index + 1) * YAW_STEP - 180).filter(
    (yaw) => !findOcclusion(keys, toSolvedView({ ...view, yaw })),
  );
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
