import fc from 'fast-check';
import { expect, test } from 'vitest';
import { computeTimeline } from '../../content/timeline';
import { air, at, demiPlie, leg, stand } from '../../content/poses';
import { createPerformance, createStillShot } from '../../dev/media/dancer/perform';
import { FRAMES_PER_SECOND } from '../../dev/media/dancer/performance';
import { createEntry } from '../support/entries';

const { first } = stand;
const bent = { ...first, ...demiPlie };
const createTenduPose = (direction) => ({ ...first, rightLeg: leg.tendu(direction) });

/** The skeletons of each side's frames. */
function getFramesBySide(entry) {
  const frames = createPerformance(entry).passages.flatMap(({ frames: length, repeats, frameAt }) =>
    Array(repeats)
      .fill(Array.from({ length }, (_, index) => frameAt(index).skeleton))
      .flat(),
  );
  return computeTimeline(entry).sides.map(({ fromSec, toSec }) =>
    frames.slice(fromSec * FRAMES_PER_SECOND, toSec * FRAMES_PER_SECOND),
  );
}

test('a performance is exactly as long as its timeline', () => {
  const musicArbitrary = fc.record({
    style: fc.constantFrom('waltz', 'march', 'polka'),
    bpm: fc.constantFrom(60, 72, 80, 90, 96, 120),
  });
  fc.assert(
    fc.property(
      musicArbitrary,
      fc.boolean(),
      fc.boolean(),
      fc.double({ min: 0, max: 6, noNaN: true }),
      (music, twoSided, hasStartPose, hold) => {
        const keys = [at(0, first), at(1.3, bent, { hold })];
        const entry = createEntry(
          { counts: 8, repeats: 2, keys, twoSided, start: hasStartPose ? stand.parallel : undefined },
          { music },
        );
        const frames = createPerformance(entry).passages.reduce(
          (sum, passage) => sum + passage.frames * passage.repeats,
          0,
        );
        expect(frames).toBe(computeTimeline(entry).durationSec * FRAMES_PER_SECOND);
      },
    ),
    { numRuns: 40 },
  );
});

test('she mirrors the learner: the right side moves on the right of the screen and arrives on its count', () => {
  const [right, left] = getFramesBySide(
    createEntry({ twoSided: true, keys: [at(0, first), at(2, createTenduPose('side'))] }),
  );
  const reach = right.map(({ legs }) => legs.left.toes.position.x);
  const onTheCount = 2 * FRAMES_PER_SECOND;
  expect(reach[onTheCount]).toBeGreaterThan(0.35);
  expect(reach[onTheCount]).toBeCloseTo(Math.max(...reach), 1);
  expect(left[onTheCount].legs.right.toes.position.x).toBeCloseTo(-reach[onTheCount]);
});

test('in a tendu to any direction the standing foot stays put and the working foot glides smoothly', () => {
  fc.assert(
    fc.property(fc.integer({ min: -10, max: 190 }), (direction) => {
      const [frames] = getFramesBySide(
        createEntry({ repeats: 2, keys: [at(0, first), at(2, createTenduPose(direction))] }),
      );
      const getFrameDistances = (side) =>
        frames
          .slice(1)
          .map(({ legs }, index) => legs[side].toes.position.distanceTo(frames[index].legs[side].toes.position));
      expect(Math.max(...getFrameDistances('right'))).toBeLessThan(0.001);
      expect(Math.max(...getFrameDistances('left'))).toBeLessThan(0.03);
    }),
    { numRuns: 10 },
  );
});

test('a jump accelerates downwards at 9.81 m/s²', () => {
  const [frames] = getFramesBySide(createEntry({ keys: [at(0, bent), at(0.5, air.first), at(1, bent)] }));
  const [rising, top, falling] = frames.slice(FRAMES_PER_SECOND / 2 - 1).map(({ pelvis }) => pelvis.position.y);
  expect((rising - 2 * top + falling) * FRAMES_PER_SECOND ** 2).toBeCloseTo(-9.81, 1);
});

test('a 60 s hold encodes fewer than 15 s of frames', () => {
  const { passages } = createPerformance(
    createEntry({ counts: 64, repeats: 1, keys: [at(0, first), at(2, bent, { hold: 60 })] }),
  );
  expect([...new Set(passages)].reduce((sum, { frames }) => sum + frames, 0)).toBeLessThan(15 * FRAMES_PER_SECOND);
});

test('a leg given by two directions has its thigh and shin along them', () => {
  const directionArbitrary = fc.tuple(
    fc.integer({ min: 1, max: 5 }),
    fc.integer({ min: -2, max: 2 }),
    fc.integer({ min: -3, max: 3 }),
  );
  fc.assert(
    fc.property(directionArbitrary, directionArbitrary, (thighDirection, shinDirection) => {
      const { thigh, shin, foot } = createStillShot({ ...first, rightLeg: leg.bent(thighDirection, shinDirection) })
        .skeleton.legs.left;
      const getAngleError = (from, to, direction) =>
        to.position.clone().sub(from.position).angleTo(from.position.clone().fromArray(direction));
      expect(getAngleError(thigh, shin, thighDirection)).toBeLessThan(0.02);
      expect(getAngleError(shin, foot, shinDirection)).toBeLessThan(0.02);
    }),
    { numRuns: 30 },
  );
});
