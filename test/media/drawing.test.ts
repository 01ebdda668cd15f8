import fc from 'fast-check';
import { Vector3 } from 'three';
import { describe, expect, it } from 'vitest';
import { arm, arms, kneel, lie, plank, sit, stand } from '../../content/poses';
import { createStillShot } from '../../dev/media/dancer/perform';
import { drawFigure } from '../../dev/media/drawing/figure/figure';
import { computeFraming, getStage } from '../../dev/media/drawing/framing';
import { createPainter } from '../../dev/media/drawing/painter';
import { createPicture } from '../../dev/media/drawing/raster/picture';

const SIZE = { width: 176, height: 220 };
const FLOOR_POSES = [
  sit.straddle(120),
  sit.long,
  kneel.split(170),
  kneel.childsPose,
  lie.onFront,
  lie.onSide,
  lie.tabletop,
];
const skeletons = [stand.fifth, stand.arabesque(80), plank.side, ...FLOOR_POSES].map(
  (pose) => createStillShot(pose).skeleton,
);
const anyShot = fc.record({
  skeleton: fc.constantFrom(...skeletons),
  view: fc.record({ yaw: fc.integer({ min: -180, max: 180 }), pitch: fc.integer({ min: 0, max: 40 }) }),
});

const MARGINS = { left: 0.035, right: 0.035, top: 0.045, bottom: 0.06 };
const framingFor = (shot) => computeFraming([shot], { ...SIZE, scenery: 'mat', margins: MARGINS, metresHigh: 1.45 });
const differences = (a, b) => a.filter((value, index) => value !== b[index]).length;

/** The pixels that the dancer covers. */
function silhouetteOf(shot, framing) {
  const picture = createPicture(SIZE);
  drawFigure(picture, shot, getStage(shot.view, framing).camera);
  return [...picture.data.keys()]
    .filter((pixel) => picture.data[pixel] !== 0)
    .map((pixel) => ({ x: pixel % SIZE.width, y: Math.floor(pixel / SIZE.width) }));
}

describe('the dancer', () => {
  it('is whole and clear of the edges from any side', () => {
    fc.assert(
      fc.property(anyShot, (shot) => {
        const covered = silhouetteOf(shot, framingFor(shot));
        expect(covered.length).toBeGreaterThan(1000);
        expect(covered.filter(({ x, y }) => Math.min(x, y, SIZE.width - x, SIZE.height - y) < 2)).toEqual([]);
      }),
      { numRuns: 40 },
    );
  });

  it('keeps her skirt above the floor', () => {
    for (const pose of FLOOR_POSES) {
      const shot = createStillShot(pose, { yaw: 90, pitch: 0 });
      const framing = framingFor(shot);
      const floor = new Vector3().applyMatrix4(framing.stages[0].camera.projection).y;
      expect(Math.max(...silhouetteOf(shot, framing).map(({ y }) => y))).toBeLessThan(floor + 3);
    }
  });

  it('shows hands laid on her belly from the front, and hides them from behind', () => {
    const greenAtPalm = (view) => {
      const shot = createStillShot({ ...stand.first, ...arms(arm.on('belly')) }, view);
      const framing = framingFor(shot);
      const { hand } = shot.skeleton.arms.left;
      const palm = new Vector3(0, -0.06, 0).applyQuaternion(hand.rotation).add(hand.position);
      const { x, y } = palm.applyMatrix4(framing.stages[0].camera.projection).round();
      return (createPainter(framing)(shot).data[y * SIZE.width + x] >> 8) & 255;
    };
    expect(greenAtPalm('front')).toBeGreaterThan(140);
    expect(greenAtPalm('back')).toBeLessThan(110);
  });

  it('breathes with her chest alone', () => {
    const out = createStillShot(stand.first, 'side');
    const paint = createPainter(framingFor(out));
    const empty = paint(out).data.slice();
    const full = paint({ ...out, skeleton: { ...out.skeleton, breath: 1 } }).data;
    const half = full.length / 2;
    expect(differences(empty, full)).toBeGreaterThan(50);
    expect(differences(empty.slice(half), full.slice(half))).toBe(0);
  });
});
