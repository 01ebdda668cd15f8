import fc from 'fast-check';
import { MathUtils, Vector3 } from 'three';
import { describe, expect, test } from 'vitest';
import { arm, arms, at, chainSteps, leg, legs, stand, turnStep } from '../../content/poses';
import { solveDance } from '../../dev/media/dancer/dance';
import { createEntry } from '../support/entries';

const { first } = stand;
const solveBody = (pose, level = 'beginner') =>
  solveDance(createEntry({ keys: [at(0, first), at(2, pose)] }, { level })).phrase(2).body;

/** In degrees to the right of the front. */
function getYaw({ rotation }) {
  const { x, z } = new Vector3(0, 0, 1).applyQuaternion(rotation);
  return MathUtils.radToDeg(Math.atan2(x, z));
}

test('the supporting hip is never behind its ankle, on a flat foot or on demi-pointe', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -10, max: 190 }),
      fc.integer({ min: 36, max: 90 }),
      fc.constantFrom(0, 1),
      fc.constantFrom('beginner', 'intermediate', 'advanced'),
      (toward, lift, rise, level) => {
        const pose = { ...first, ...arms(arm.side), rightLeg: leg.extended(toward, lift), rise };
        const { thigh, foot } = solveBody(pose, level).legs.left;
        expect(thigh.position.z).toBeGreaterThan(foot.position.z);
      },
    ),
    { numRuns: 40, examples: [[0, 90, 1, 'advanced']] },
  );
});

test('the fingers close round a held ankle', () => {
  const rightLeg = { lift: 8, toward: 180, knee: 145, point: 1 };
  expect(solveBody({ ...stand.parallel, rightLeg, rightArm: arm.on('ankle') }).arms.right.fingerCurl).toBe(2);
});

test.each([
  ['right', 1],
  ['left', -1],
])('ankleOut moves the %s ankle outside the ball of its foot', (side, sign) => {
  const pose = { ...stand.parallel, ...legs({ ...stand.parallel.rightLeg, ankleOut: 30 }), rise: 1 };
  const { foot, toes } = solveBody(pose).legs[side];
  expect((foot.position.x - toes.position.x) * sign).toBeGreaterThan(0.04);
});

describe('the gaze', () => {
  test.each([
    ['right', { rightArm: arm.side }, 1],
    ['left', { leftArm: arm.side }, -1],
  ])('follows the %s arm as it opens', (_side, fields, sign) => {
    const { head, gaze } = solveBody({ ...first, ...fields });
    expect(getYaw(head) * sign).toBeGreaterThan(25);
    expect(gaze.x * sign).toBeGreaterThan(0.2);
  });

  test.each([
    ['the pose sets the head', { rightArm: arm.side, head: {} }],
    ['the arm shape is not classical', { rightArm: arm.wide }],
  ])('stays in front when %s', (_condition, fields) => {
    expect(getYaw(solveBody({ ...first, ...fields }).head)).toBeCloseTo(0, 0);
  });

  test('stays on the front for the first and last 60° of a pirouette', () => {
    const { phrase } = solveDance(
      createEntry({ ...chainSteps(stand.fifth, [turnStep.pirouetteFromFifth()]), repeats: 1 }),
    );
    const headYaws = Array.from({ length: 42 }, (_, frame) => phrase(1 + frame / 24).body)
      .filter(({ pelvis }) => Math.abs(getYaw(pelvis)) > 20 && Math.abs(getYaw(pelvis)) < 60)
      .map(({ head }) => Math.abs(getYaw(head)));
    expect(headYaws.length).toBeGreaterThan(4);
    expect(Math.max(...headYaws)).toBeLessThan(3);
  });
});
