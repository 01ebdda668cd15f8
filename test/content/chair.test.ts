import fc from 'fast-check';
import { MathUtils } from 'three';
import { describe, expect, test } from 'vitest';
import {
  air,
  arm,
  arms,
  at,
  demiPlie,
  grandPlie,
  grandPlieInSecond,
  leg,
  legs,
  mirror,
  sit,
  spine,
  stand,
} from '../../content/poses';
import { createSkeleton } from '../../dev/media/dancer/body/body';
import { createPenetrationTest } from '../../dev/media/dancer/chair/bounds';
import { advanceGrip } from '../../dev/media/dancer/chair/grips';
import { solveDance } from '../../dev/media/dancer/dance';
import { mirrorSkeleton } from '../../dev/media/dancer/mirror';
import { CHAIR_DIMENSIONS } from '../../dev/media/dancer/skeleton';
import { createEntry } from '../support/entries';
import { findMotionProblems } from '../support/motion';

const { first } = stand;
const tendu = { ...first, rightLeg: leg.tendu('side') };
const createBarreEntry = (pose, movement = {}) =>
  createEntry({ barre: 'oneHand', alternateView: undefined, keys: [at(0, first), at(2, pose)], ...movement });
const getLeftWrist = (dance, sec) => dance.phrase(sec).body.arms.left.hand.position;

describe('a hand on the seat in an inclined plank', () => {
  function solveRightArm() {
    const inclinedLeg = { lift: 49, toward: 180, floor: 'sole', heel: 42 };
    const keys = [at(0, { ...legs(inclinedLeg), ...arms(arm.forward), pelvis: { forward: 50 } })];
    return solveDance(createEntry({ barre: 'bothHandsOnSeat', view: 'side', keys })).phrase(0).body.arms.right;
  }

  test('has an elbow bent by less than 15°', () => {
    const { upperArm, forearm, hand } = solveRightArm();
    const upperArmDirection = forearm.position.clone().sub(upperArm.position);
    const forearmDirection = hand.position.clone().sub(forearm.position);
    expect(MathUtils.radToDeg(upperArmDirection.angleTo(forearmDirection))).toBeLessThan(15);
  });

  test('is within 10 cm of the point under its shoulder', () => {
    const { upperArm, hand } = solveRightArm();
    expect(hand.position.clone().sub(upperArm.position).setY(0).length()).toBeLessThan(0.1);
  });
});

describe('a hand on the rail', () => {
  test('does not move in a shallow plié, a rise, a weight change or a slight bend', () => {
    const poseArbitrary = fc.record({
      plie: fc.integer({ min: 0, max: 35 }),
      rise: fc.constantFrom(0, 1),
      rightLeg: fc.constantFrom(first.rightLeg, leg.degage('front'), leg.retire()),
      upperBack: fc.record({ forward: fc.integer({ min: -15, max: 10 }), right: fc.integer({ min: -5, max: 10 }) }),
      leftArm: fc.constantFrom(arm.overhead, arm.onHip),
    });
    fc.assert(
      fc.property(poseArbitrary, (fields) => {
        const dance = solveDance(createBarreEntry({ ...first, ...fields }));
        for (const sec of [0.7, 1.3, 2]) {
          expect(getLeftWrist(dance, sec).distanceTo(getLeftWrist(dance, 0))).toBeLessThan(0.001);
        }
      }),
      { numRuns: 12 },
    );
  });

  describe.each([
    ['a grand plié', { ...first, ...grandPlie }],
    ['a bow in fondu', { ...first, rightLeg: leg.tendu('front'), plie: 50, pelvis: { forward: 45 } }],
  ])('in %s', (_name, pose) => {
    const dance = solveDance(createBarreEntry(pose));
    const { body, chair } = dance.phrase(2);
    const { upperArm, forearm } = body.arms.left;

    test('slides forward', () => {
      expect(getLeftWrist(dance, 2).z - getLeftWrist(dance, 0).z).toBeGreaterThan(0.05);
    });

    test('leaves the elbow bent by less than 75°', () => {
      expect(MathUtils.radToDeg(upperArm.rotation.angleTo(forearm.rotation))).toBeLessThan(75);
    });

    test('keeps the elbow within 5 cm below the shoulder or the rail', () => {
      expect(Math.min(upperArm.position.y, chair.position.y) - forearm.position.y).toBeLessThan(0.05);
    });
  });

  test('moves ahead of her from behind her shoulder', () => {
    const { body, chair, chairGrips } = solveDance(createBarreEntry(tendu)).phrase(0);
    const shoulder = body.arms.left.upperArm.position;
    const behind = { ...chairGrips.left, point: chairGrips.left.point.clone().setZ(shoulder.z - 0.1) };
    expect(advanceGrip(chair, behind, body, 'left', 0).point.z - shoulder.z).toBeCloseTo(0.2, 1);
  });

  test('takes its written shape in a pose with offBarre', () => {
    const dance = solveDance(createBarreEntry({ ...first, ...arms(arm.overhead), offBarre: true }));
    expect(getLeftWrist(dance, 2).y).toBeGreaterThan(dance.phrase(2).body.head.position.y);
  });
});

describe('the chair', () => {
  const getSkeleton = (pose) => createSkeleton(solveDance(createBarreEntry(pose)).phrase(0));

  test.each([
    ['left', tendu, -1],
    ['right', mirror(tendu), 1],
  ])('stands beside a supporting %s leg', (_side, pose, sign) => {
    expect(getSkeleton(pose).chair.position.x * sign).toBeGreaterThan(0.3);
  });

  test('changes sides with her', () => {
    expect(mirrorSkeleton(getSkeleton(tendu)).chair.position.x).toBeGreaterThan(0.3);
  });

  const plie = { ...first, ...demiPlie };
  test.each([
    ['a grand plié in second', { barre: 'oneHand', keys: [at(0, stand.second), at(2, { ...stand.second, plie: 92 })] }],
    ['a camera on its own side', { barre: 'oneHand', view: 'diagonal', keys: [at(0, first), at(2, tendu)] }],
    ['a jump facing it', { barre: 'bothHands', view: 'side', keys: [at(0, plie), at(0.5, air.first), at(1, plie)] }],
    [
      'a fold from upright onto its seat',
      { barre: 'bothHandsOnSeat', view: 'side', keys: [at(0, stand.parallel), at(2, stand.flatBack)] },
    ],
    ['sitting on it', { keys: [at(0, sit.onChair), at(2, { ...sit.onChair, ...spine({ forward: 20 }) })] }],
  ])('is placed to suit %s', (_use, movement) => {
    expect(findMotionProblems(createEntry({ alternateView: undefined, ...movement }))).toEqual([]);
  });

  test('stands at least 7 cm from her knee in a grand plié in second', () => {
    const keys = [at(0, stand.second), at(2, { ...stand.second, ...grandPlieInSecond })];
    const { body, chair } = solveDance(createEntry({ barre: 'oneHand', keys }, { level: 'advanced' })).phrase(2);
    expect(createPenetrationTest(chair, 0.07)({ centre: body.legs.left.shin.position, radius: 0.045 })).toBe(0);
  });

  test('carries a seated dancer above its seat', () => {
    const { body } = solveDance(createEntry({ keys: [at(0, sit.onChair)] })).phrase(0);
    expect(body.pelvis.position.y - CHAIR_DIMENSIONS.seatHeight).toBeCloseTo(0.086, 2);
  });
});

test.each([
  ['a rail out of reach', { right: -0.9, forward: 0.2, facing: -90 }, /left hand misses the chair's rail/],
  ['a leg through the chair', { right: 0.3, forward: 0.3, facing: 90 }, /right shin is inside the chair/],
  ['a chair between the camera and her legs', { right: 0, forward: 0.4, facing: 0 }, /the chair hides/],
])('the checks detect %s', (_fault, chair, expected) => {
  expect(findMotionProblems(createBarreEntry(tendu, { barre: { grip: 'oneHand', chair } })).join('\n')).toMatch(
    expected,
  );
});
