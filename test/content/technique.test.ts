import fc from 'fast-check';
import { MathUtils, Vector3 } from 'three';
import { describe, expect, test } from 'vitest';
import { STANDARD_STEPS } from '../../content/choreography/standardSteps';
import { arm, arms, at, chainSteps, jumpStep, leanRight, leg, legs, stand, turnStep } from '../../content/poses';
import { toWorldPoint } from '../../dev/media/dancer/body/geometry';
import { HAND, HEEL } from '../../dev/media/dancer/body/surface';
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

test.each([0, 45])(
  'sur le cou-de-pied behind, the heel touches the back of the lower shin in a plié of %i°',
  (plie) => {
    const { right, left } = solveBody({ ...first, rightLeg: leg.couDePied('back'), plie }).legs;
    const heel = toWorldPoint(right.foot, 0, -HEEL.down, -HEEL.back);
    const offset = heel.sub(left.foot.position.clone().lerp(left.shin.position, 0.43));
    expect(offset.length()).toBeLessThan(0.075);
    expect(offset.z).toBeLessThan(-Math.abs(offset.x));
  },
);

test('the shins do not cross in the preparation of a choreographed pirouette from fourth', () => {
  const [{ pose }] = STANDARD_STEPS.pirouetteFromFourth.keys;
  const { right, left } = solveBody(pose, 'intermediate').legs;
  expect(right.shin.position.x).toBeGreaterThan(left.shin.position.x);
  expect(right.foot.position.x).toBeGreaterThan(left.foot.position.x);
});

test.each([
  ['pasDeChat', 'in front of', 1],
  ['pasDeChatChange', 'behind', -1],
])('in %s the left foot passes %s the knee, where it closes', (name, _position, sign) => {
  const { pose } = jumpStep[name].keys.at(-2);
  const { right, left } = solveBody(pose, 'intermediate').legs;
  expect((left.toes.position.z - right.shin.position.z) * sign).toBeGreaterThan(0);
});

test('the ankle of a level attitude is within 5 cm of the height of its knee', () => {
  const { shin, foot } = solveBody({ ...stand.arabesque(58), rightLeg: leg.levelAttitude }, 'advanced').legs.right;
  expect(Math.abs(foot.position.y - shin.position.y)).toBeLessThan(0.05);
});

test('the trailing hand of a side balancé is above her head', () => {
  const body = solveBody({ ...first, ...leanRight });
  expect(body.arms.left.hand.position.y).toBeGreaterThan(body.head.position.y + 0.15);
});

describe('an arm rounded in front', () => {
  const BODICE_HALF_WIDTH = 0.13;
  /** In metres from her midline, towards the arm's own side. */
  function getFingertipOffset(side, fields, cameras = { view: 'front' }) {
    const { body } = solveDance(createEntry({ ...cameras, keys: [at(0, { ...first, ...fields })] })).phrase(0);
    const { x } = toWorldPoint(body.arms[side].hand, 0, -HAND.length, 0).sub(body.chest.position);
    return side === 'right' ? x : -x;
  }

  test.each([
    ['right', arms(arm.front, arm.side)],
    ['left', arms(arm.side, arm.front)],
  ])('clears the bodice from the front when it is the %s arm alone', (side, fields) => {
    expect(getFingertipOffset(side, fields)).toBeGreaterThan(BODICE_HALF_WIDTH);
  });

  test('clears the bodice for a second camera in front when the main one is in profile', () => {
    const cameras = { view: 'side', alternateView: 'front' };
    expect(getFingertipOffset('right', arms(arm.front, arm.side), cameras)).toBeGreaterThan(BODICE_HALF_WIDTH);
  });

  test.each([-14, -20, -26, -34])('has its fingertips beside the bodice for a camera at yaw %i', (yaw) => {
    const keys = [at(0, { ...first, ...arms(arm.front, arm.side) })];
    const { body } = solveDance(createEntry({ view: { yaw }, keys })).phrase(0);
    const offset = toWorldPoint(body.arms.right.hand, 0, -HAND.length, 0).sub(body.chest.position);
    const { x: screenOffset } = offset.applyAxisAngle(new Vector3(0, 1, 0), MathUtils.degToRad(yaw));
    expect(Math.abs(screenOffset)).toBeGreaterThan(BODICE_HALF_WIDTH + 0.05);
  });

  test('stays at the midline with staysCentred', () => {
    expect(getFingertipOffset('right', arms({ ...arm.front, staysCentred: true }, arm.side))).toBeLessThan(0.05);
  });

  test('stays at the midline when both arms make a ring', () => {
    expect(getFingertipOffset('right', arms(arm.front))).toBeLessThan(0.05);
  });

  test('stays at the midline for a diagonal camera', () => {
    expect(getFingertipOffset('right', arms(arm.front, arm.side), { view: 'diagonal' })).toBeLessThan(0.05);
  });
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
