import fc from 'fast-check';
import { Color, Quaternion, SRGBColorSpace, Vector2, Vector3 } from 'three';
import { describe, expect, it } from 'vitest';
import { arm, arms, kneel, leg, lie, plank, sit, stand } from '../../content/poses';
import { createStillShot } from '../../dev/media/dancer/perform';
import { createCamera, getViewRotation } from '../../dev/media/drawing/camera';
import { APPEARANCES } from '../../dev/media/drawing/figure/appearance';
import { toWorld } from '../../dev/media/drawing/figure/bones';
import { getLegDimming, NEUTRAL_LEG_DIMMING } from '../../dev/media/drawing/figure/depthCue';
import { drawFigure } from '../../dev/media/drawing/figure/figure';
import { computeFraming } from '../../dev/media/drawing/framing';
import { createPicture, restoreBackdrop } from '../../dev/media/drawing/raster/picture';
import { ROOM_PALETTES } from '../../dev/media/drawing/scenery/palettes';
import { createMat } from '../../dev/media/drawing/scenery/supports';
import { renderStill } from '../../dev/media/film/still';

const SIZE = { width: 176, height: 220 };
const CENTRE = new Vector2(SIZE.width / 2, SIZE.height / 2);
const FORMAT = { ...SIZE, margins: { left: 0.035, right: 0.035, top: 0.045, bottom: 0.06 }, metresHigh: 1.45 };
const FRONT = { yaw: 0, pitch: 0 };
const SIDE = { yaw: 90, pitch: 0 };
const BACK = { yaw: 180, pitch: 0 };
const PALM = [0, -0.06, 0];
/** WCAG's minimum for graphics. */
const MIN_CONTRAST = 3;
const CHAIR = { position: new Vector3(0, 1.2, 0.45), rotation: new Quaternion() };

const FLOOR_POSES = [
  sit.straddle(120),
  sit.long,
  kneel.split(170),
  kneel.childsPose,
  lie.onFront,
  lie.onSide,
  lie.tabletop,
];
const solve = (pose) => createStillShot(pose).skeleton;
const standing = solve(stand.first);
const floorSkeletons = FLOOR_POSES.map(solve);
const anySkeleton = fc.constantFrom(
  { ...standing, chair: CHAIR },
  ...[stand.fifth, stand.arabesque(80), plank.side].map(solve),
  ...floorSkeletons,
);
const anyView = fc.record({ yaw: fc.integer({ min: -180, max: 180 }), pitch: fc.integer({ min: 0, max: 40 }) });

const getStage = (shot) => computeFraming([shot], { ...FORMAT, scenery: 'mat' }).stages[0];
const countDifferences = (first, second) => first.filter((value, index) => value !== second[index]).length;
const toPoint = (index) => ({ x: index % SIZE.width, y: Math.floor(index / SIZE.width) });
const toChannels = (pixel) => [pixel & 255, (pixel >> 8) & 255, (pixel >> 16) & 255];
const toColour = (pixel) => new Color().setRGB(...toChannels(pixel).map((value) => value / 255), SRGBColorSpace);
const getLuminance = ({ r, g, b }) => 0.2126 * r + 0.7152 * g + 0.0722 * b;
const getContrast = (lighter, darker) => (getLuminance(lighter) + 0.05) / (getLuminance(darker) + 0.05);
const isSkin = ({ r, g, b }) => r > g && g > b;

function render(shot, camera = getStage(shot).camera) {
  const picture = createPicture(SIZE);
  drawFigure(picture, shot, camera);
  return picture;
}

/** Renders with `target` at the centre of the picture. */
function renderCloseUp(shot, target, pixelsPerMetre = 600) {
  const { x, y } = target.clone().applyMatrix4(getViewRotation(shot.view)).multiplyScalar(pixelsPerMetre);
  return render(shot, createCamera(shot.view, new Vector2(CENTRE.x - x, CENTRE.y + y), pixelsPerMetre));
}

function getColourAt(shot, target) {
  return toColour(renderCloseUp(shot, target).data[CENTRE.y * SIZE.width + CENTRE.x]);
}

function findPixels({ data }, predicate = () => true) {
  return [...data.keys()].filter((index) => data[index] !== 0 && predicate(data[index])).map(toPoint);
}

function getCentroid(pixels) {
  return pixels.reduce((sum, pixel) => sum.add(pixel), new Vector2()).divideScalar(pixels.length);
}

describe.each(['young', 'mature'])('the %s dancer', (dancerId) => {
  const { palette } = APPEARANCES[dancerId];
  const createShot = (skeleton, view = FRONT) => ({ dancerId, skeleton, view });

  /** The contrast between the arms open to the side and the arms in `shape`, `height` metres above the pelvis. */
  function getBodiceContrast(shape, view, height = 0.28) {
    const [reference, actual] = [arm.side, shape].map((armShape) => {
      const skeleton = solve({ ...stand.first, ...arms(armShape) });
      return getColourAt(createShot(skeleton, view), toWorld(skeleton.pelvis, [0, height, 0]));
    });
    return getContrast(reference, actual);
  }

  it('stays inside the frame that her envelope gives, from any side', () => {
    fc.assert(
      fc.property(anySkeleton, anyView, (skeleton, view) => {
        const pixels = findPixels(render(createShot(skeleton, view)));
        expect(pixels.length).toBeGreaterThan(1000);
        expect(pixels.filter(({ x, y }) => Math.min(x, y, SIZE.width - x, SIZE.height - y) < 2)).toEqual([]);
      }),
      { numRuns: 20 },
    );
  });

  it('marks every pixel that she covers as dirty', () => {
    const backdrop = new Int32Array(SIZE.width * SIZE.height);
    fc.assert(
      fc.property(anySkeleton, anyView, (skeleton, view) => {
        const picture = { ...render(createShot(skeleton, view)), backdrop };
        restoreBackdrop(backdrop, picture);
        expect(countDifferences(picture.data, backdrop)).toBe(0);
      }),
      { numRuns: 20 },
    );
  });

  it('does not sink into the floor', () => {
    for (const skeleton of floorSkeletons) {
      const pixels = findPixels(renderCloseUp(createShot(skeleton, SIDE), skeleton.spine[2].position.clone().setY(0)));
      expect(Math.max(...pixels.map(({ y }) => y))).toBeLessThanOrEqual(CENTRE.y + 1);
    }
  });

  it('hides fingers on her ribs from behind', () => {
    const skeleton = solve({ ...stand.first, ...arms(arm.on('ribs')) });
    expect(getColourAt(createShot(skeleton, BACK), toWorld(skeleton.arms.left.hand, [0, -0.1, 0]))).not.toSatisfy(
      isSkin,
    );
  });

  it('has no gap in the crease of a folded knee', () => {
    const skeleton = solve({ ...stand.first, rightLeg: leg.retire() });
    const { thigh, shin, foot } = skeleton.legs.left;
    const crease = thigh.position
      .clone()
      .lerp(foot.position, 0.5)
      .sub(shin.position)
      .setLength(0.025)
      .add(shin.position);
    for (let yaw = -40; yaw <= 40; yaw += 8) {
      const { depth } = renderCloseUp(createShot(skeleton, { yaw, pitch: 5 }), crease);
      const gaps = depth.filter((value, index) => value === 0 && CENTRE.distanceTo(toPoint(index)) < 18);
      expect(gaps.length, `yaw ${yaw}`).toBe(0);
    }
  });

  it('has no crack down her back where the seam of the mesh falls on a pixel column', () => {
    const { depth } = renderCloseUp(createShot(standing, BACK), new Vector3(0, 1.2, 0.45));
    expect(depth.filter((value, index) => value === 0 && toPoint(index).x === CENTRE.x).length).toBe(0);
  });

  it('breathes with her chest alone', () => {
    const [exhaled, inhaled] = [0, 1].map((breath) => render(createShot({ ...standing, breath }, SIDE)).data);
    const lowerHalfStart = inhaled.length / 2;
    expect(countDifferences(exhaled, inhaled)).toBeGreaterThan(30);
    expect(countDifferences(exhaled.slice(lowerHalfStart), inhaled.slice(lowerHalfStart))).toBe(0);
  });

  it('moves her pupils in the direction of her gaze', () => {
    const [screenLeft, screenRight] = [-0.5, 0.5].map((x) => {
      const shot = createShot({ ...standing, gaze: new Vector3(x, 0, 1).normalize() });
      return getCentroid(findPixels(renderCloseUp(shot, standing.head.position), (pixel) => (pixel & 255) < 100));
    });
    expect(screenRight.x).toBeGreaterThan(screenLeft.x);
  });

  describe('with hasClosedEyes', () => {
    const renderFace = (pose) => renderCloseUp(createShot(solve(pose)), standing.head.position, 1500);
    const isAtEyeLevel = ({ x, y }) => Math.abs(x - CENTRE.x) < 75 && Math.abs(y - CENTRE.y) < 25;
    const countScleraPixels = (picture) =>
      findPixels(picture, (pixel) => toChannels(pixel)[2] > 190).filter(isAtEyeLevel).length;

    it('shows no sclera', () => {
      expect(countScleraPixels(renderFace(stand.first))).toBeGreaterThan(50);
      expect(countScleraPixels(renderFace({ ...stand.first, hasClosedEyes: true }))).toBe(0);
    });

    it('leaves no trace in the next frame', () => {
      const before = renderFace(stand.first);
      renderFace({ ...stand.first, hasClosedEyes: true });
      expect(countDifferences(before.data, renderFace(stand.first).data)).toBe(0);
    });
  });

  it('tilts her hip band with her pelvis', () => {
    const bandColour = new Color(palette.hipBand);
    const skeleton = solve({ ...stand.wide, ...arms(arm.overhead), pelvis: { right: 12 } });
    const picture = renderCloseUp(createShot(skeleton), skeleton.spine[1].position);
    const band = findPixels(picture, (pixel) => getContrast(bandColour, toColour(pixel)) < 1.6);
    const centreX = getCentroid(band).x;
    const dropPx =
      getCentroid(band.filter(({ x }) => x > centreX)).y - getCentroid(band.filter(({ x }) => x < centreX)).y;
    expect(dropPx).toBeGreaterThan(8);
  });

  it('shows the far leg darker than the near one in fifth position', () => {
    const skeleton = solve(stand.fifth);
    const [far, near] = Object.values(skeleton.legs)
      .toSorted((first, second) => first.foot.position.z - second.foot.position.z)
      .map(({ foot }) => getColourAt(createShot(skeleton), foot.position.clone().add(new Vector3(0, 0.04, 0))));
    expect(getContrast(near, far)).toBeGreaterThan(1.4);
  });

  it('darkens the bodice behind arms that are held out in front', () => {
    expect(getBodiceContrast(arm.front, FRONT)).toBeGreaterThan(1.25);
  });

  it('does not darken the bodice under hands that lie on it', () => {
    expect(getBodiceContrast(arm.on('belly'), FRONT)).toBeCloseTo(1, 1);
  });

  it('does not darken her hips behind hands that are held out low', () => {
    expect(getBodiceContrast(arm.straight([-0.15, -1, 0.9], [-1, 0, 0]), FRONT, 0.02)).toBeCloseTo(1, 1);
  });

  it('does not darken her back when the arms are held out in front', () => {
    expect(getBodiceContrast(arm.front, BACK)).toBeCloseTo(1, 1);
  });

  it('shortens her hand as the fingers close', () => {
    const skeleton = solve({ ...stand.first, ...arms({ reach: [1, 0, 0], bend: 0, palm: [0, -1, 0] }) });
    const { left, right } = skeleton.arms;
    const [flatTipX, gripTipX] = [0, 3].map((fingerCurl) => {
      const shot = createShot({ ...skeleton, arms: { right, left: { ...left, fingerCurl } } });
      return Math.max(...findPixels(renderCloseUp(shot, toWorld(left.hand, PALM))).map(({ x }) => x));
    });
    expect(flatTipX - gripTipX).toBeGreaterThan(20);
  });

  it('has leggings that contrast with every wall, floor and mat', () => {
    const surfaces = [
      createMat(getStage(createShot(standing))).top,
      ...Object.values(ROOM_PALETTES).flatMap(({ wall, panelling, floor }) => [wall, panelling, floor]),
    ];
    const leggings = new Color(palette.leggings);
    expect(surfaces.filter((surface) => getContrast(new Color(surface), leggings) < MIN_CONTRAST)).toEqual([]);
  });
});

describe('the fuller build', () => {
  it.each(['belly', 'ribs'])('does not cover fingers that rest on her %s', (part) => {
    const skeleton = solve({ ...stand.first, ...arms(arm.on(part), arm.side) });
    const fingers = toWorld(skeleton.arms.left.hand, [0, -0.11, 0]);
    const [slimCount, fullCount] = ['young', 'mature'].map((dancerId) => {
      const skin = findPixels(renderCloseUp({ dancerId, skeleton, view: FRONT }, fingers), (pixel) =>
        isSkin(toColour(pixel)),
      );
      return skin.filter((point) => CENTRE.distanceTo(point) < 30).length;
    });
    // Her hand also moves sideways, a little out of the sampled disc.
    expect(fullCount / slimCount).toBeGreaterThan(0.75);
  });
});

describe('getLegDimming', () => {
  it('keeps the tone of the leg under the pelvis wherever the other leg is', () => {
    const camera = createCamera(FRONT, new Vector2(), 1);
    for (const otherZ of [-0.5, 0, 0.5]) {
      const dimming = getLegDimming(new Vector3(), new Vector3(0, 0, otherZ), new Vector3(0, 1, 0), camera);
      expect(dimming).toBe(NEUTRAL_LEG_DIMMING);
    }
  });
});

describe('the chair', () => {
  const getColourAtRail = (chair, view) => getColourAt({ skeleton: { ...standing, chair }, view }, CHAIR.position);

  it('covers the dancer where it is in front of her', () => {
    expect(getColourAtRail(CHAIR, FRONT)).not.toEqual(getColourAtRail(undefined, FRONT));
  });

  it('is hidden where it is behind her', () => {
    expect(getColourAtRail(CHAIR, BACK)).toEqual(getColourAtRail(undefined, BACK));
  });
});

describe('a cover', () => {
  const performance = { poster: { skeleton: standing, view: FRONT }, scenery: 'studio' };
  const style = { dancerId: 'young', room: 'studio', palette: 'day' };

  it.each([{ dancerId: 'mature' }, { room: 'office' }, { palette: 'mist' }])('follows the style %o', async (change) => {
    const original = await renderStill(performance, FORMAT, style);
    const changed = await renderStill(performance, FORMAT, { ...style, ...change });
    expect(Buffer.compare(original, changed)).not.toBe(0);
  });
});
