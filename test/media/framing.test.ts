import fc from 'fast-check';
import { Box2, Quaternion, Vector2, Vector3 } from 'three';
import { describe, expect, it } from 'vitest';
import { kneel, lie, plank, sit, stand } from '../../content/poses';
import { createStillShot, createPerformance } from '../../dev/media/dancer/perform';
import { CHAIR_DIMENSIONS } from '../../dev/media/dancer/skeleton';
import { drawFigure } from '../../dev/media/drawing/figure/figure';
import { CLIP_SIZES, computeClipFraming, getStage, MIN_FILL_RATIO, sampleShots } from '../../dev/media/drawing/framing';
import { createPicture } from '../../dev/media/drawing/raster/picture';
import { tenduEntry } from '../support/dancing';

const POSES = [stand.fifth, stand.arabesque(80), plank.side, sit.straddle(120), kneel.childsPose, lie.tabletop];
const anyShot = fc.record({
  skeleton: fc.constantFrom(...POSES.map((pose) => createStillShot(pose).skeleton)),
  view: fc.record({ yaw: fc.integer({ min: -180, max: 180 }), pitch: fc.integer({ min: 0, max: 40 }) }),
});
const standing = createStillShot(stand.first, 'front');

const withView = (shot, view) => ({ ...shot, view: { ...shot.view, ...view } });
const getScale = ({ view }, framing) => getStage(view, framing).camera.pixelsPerMetre;
const frameShots = (...shots) => computeClipFraming(shots, 'studio');

function isVisible(position, { view }, framing) {
  const { x, y } = position.clone().applyMatrix4(getStage(view, framing).camera.projection);
  return Math.min(x, y, framing.width - x, framing.height - y) > 0;
}

/** The bounds of the drawn pixels, as fractions of the frame. */
function measureSilhouette(shot) {
  const framing = frameShots(shot);
  const { width, height } = framing;
  const picture = createPicture(framing);
  drawFigure(picture, shot, getStage(shot.view, framing).camera);
  const bounds = new Box2();
  const point = new Vector2();
  picture.data.forEach((colour, index) => {
    if (colour !== 0) bounds.expandByPoint(point.set((index % width) / width, index / width / height));
  });
  return bounds;
}

describe('the framing of a clip', () => {
  const silhouettes = fc.sample(anyShot, 16).map(measureSilhouette);

  it('keeps the dancer clear of the edges from any side', () => {
    for (const { min, max } of silhouettes) expect(Math.min(min.x, min.y, 1 - max.x, 1 - max.y)).toBeGreaterThan(0.004);
  });

  it('fills 80% of the width or height with the dancer', () => {
    for (const bounds of silhouettes) expect(Math.max(...bounds.getSize(new Vector2()))).toBeGreaterThan(0.8);
  });

  it.each([
    ['portrait', 'standing', standing],
    ['square', 'sitting', createStillShot(sit.long, 'side')],
    ['wide', 'lying', createStillShot(lie.onFront, 'side')],
  ])('is %s for %s work', (shape, _, shot) => {
    expect(frameShots(shot)).toMatchObject(CLIP_SIZES[shape]);
  });

  it('gives each view its own scale', () => {
    const side = createStillShot(lie.onFront, 'side');
    const diagonal = withView(side, { yaw: 30 });
    const framing = frameShots(side, diagonal);
    expect(getScale(diagonal, framing)).toBeGreaterThan(1.3 * getScale(side, framing));
  });

  it('gives a view and its mirror image one scale', () => {
    const first = createStillShot(lie.onFront, 'side');
    const second = createStillShot(kneel.childsPose, 'otherSide');
    const framing = frameShots(first, second);
    expect(getScale(second, framing)).toBe(getScale(first, framing));
  });

  it('centres each side of barre work on its own', () => {
    const frameBarreWork = (twoSided) =>
      frameShots(...sampleShots(createPerformance(tenduEntry({ barre: 'oneHand', twoSided }))));
    const expectedScale = getScale(standing, frameBarreWork(false));
    expect(getScale(standing, frameBarreWork(true))).toBeCloseTo(expectedScale);
  });
});

describe('a chair', () => {
  const withChairAt = (x) => ({
    ...standing,
    skeleton: { ...standing.skeleton, chair: { position: new Vector3(x, 0.95, 0), rotation: new Quaternion() } },
  });

  it('is inside the frame', () => {
    const shot = withChairAt(1.2);
    expect(isVisible(new Vector3(1.2 + CHAIR_DIMENSIONS.width / 2, 0, 0), shot, frameShots(shot))).toBe(true);
  });

  it('widens the frame before it shrinks the dancer below the minimum', () => {
    fc.assert(
      fc.property(fc.integer({ min: 50, max: 220 }), (centimetres) => {
        expect(frameShots(withChairAt(centimetres / 100)).fillRatio).toBeGreaterThanOrEqual(MIN_FILL_RATIO);
      }),
    );
  });

  it('does not count towards the fill ratio', () => {
    expect(frameShots(withChairAt(4)).fillRatio).toBeLessThan(MIN_FILL_RATIO);
  });
});

describe('a close-up', () => {
  const { head, legs, arms } = standing.skeleton;
  const bones = { head, hand: arms.left.hand, toes: legs.left.toes };

  it.each([
    ['feet', ['toes']],
    ['hands', ['hand']],
    ['upperBody', ['head', 'hand']],
  ])('of the %s shows only %j', (closeUp, expectedNames) => {
    const shot = withView(standing, { closeUp });
    const framing = frameShots(standing, shot);
    expect(Object.keys(bones).filter((name) => isVisible(bones[name].position, shot, framing))).toEqual(expectedNames);
  });
});
