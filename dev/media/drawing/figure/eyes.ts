import { Vector2, Vector3 } from 'three';
import type { Skeleton } from '../../dancer/skeleton';
import { FULL_WEIGHT, mixColours, sampleBilinear } from '../raster/pixels';
import type { Palette } from './appearance';
import { type Brush, createTexture, type Curve, type SurfacePoint, type Texture, type TextureLayout } from './texture';

// prettier-ignore
const UPPER_LID: Curve = [[12, -0.0082], [16.5, -0.0026], [23.5, 0], [31, -0.0014], [37, -0.0058]];
// prettier-ignore
const LOWER_LID: Curve = [[37, -0.0058], [31, -0.0092], [24, -0.0104], [17, -0.0096], [12, -0.0082]];
/** Surrounds the opening of the lids and the upper lashes. */
// prettier-ignore
const EYE_OUTLINE: Curve = [[9, -0.009], [14, 0.001], [24, 0.0045], [35, 0.0025], [43, -0.0035], [34, -0.0115], [22, -0.013], [9, -0.009]];
const IRIS_CENTRE: SurfacePoint = [23.8, -0.004];
const LASH_COLOUR = '#2e1c1e';
const SCLERA_COLOUR = '#f3e6df';
/** The iris moves by `radius` metres for each unit of gaze, and stops before it leaves the opening of the lids. */
const EYEBALL = { radius: 0.012, maxShift: new Vector2(0.0058, 0.0017) };
const FORWARD = new Vector3(0, 0, 1);

/** Paints the parts of the eyes that do not move. */
// prettier-ignore
export function paintEyelids(brush: Brush, palette: Palette): void {
  brush.stroke([[14, 0.001], [24, 0.006], [36, 0.0026]], 0.0012, { colour: palette.skinLine, opacity: 0.7 });
  brush.stroke(LOWER_LID, 0.0018, { colour: palette.skinLine });
  brush.stroke(UPPER_LID, 0.0014, { colour: LASH_COLOUR });
  brush.fill([UPPER_LID, [[40.5, -0.0036], [32, 0.0008], [23.5, 0.002], [16, -0.0012], [12, -0.008]]], { colour: LASH_COLOUR });
}

function paintEyeballs(brush: Brush, palette: Palette) {
  const [degrees, y] = IRIS_CENTRE;
  brush.fillCircle(IRIS_CENTRE, 0.007, { colour: LASH_COLOUR });
  brush.fillCircle(IRIS_CENTRE, 0.0063, { colour: palette.iris });
  brush.fillCircle(IRIS_CENTRE, 0.003, { colour: LASH_COLOUR });
  for (const centre of [-degrees, degrees]) {
    brush.fillCircle([centre - 1.8, y + 0.0018], 0.0012, { colour: SCLERA_COLOUR, isOneSided: true });
  }
}

// prettier-ignore
function paintClosedLashes(brush: Brush) {
  brush.stroke([[12, -0.0062], [17, -0.009], [24, -0.01], [32, -0.0086], [39, -0.0048]], 0.003, { colour: LASH_COLOUR });
}

/** Lists the texels of `face` inside `outline`, each with its coverage and its present colour. */
function listTexels(face: Texture, layout: TextureLayout, outline: Curve[]) {
  const mask = createTexture(layout, 'black', (brush) => brush.fill(outline, { colour: 'white' })).pixels;
  const texels: { index: number; weight: number; faceColour: number }[] = [];
  mask.data.forEach((colour, index) => {
    const weight = Math.round(((colour & 255) / 255) * FULL_WEIGHT);
    if (weight > 0) texels.push({ index, weight, faceColour: face.pixels.data[index] ?? 0 });
  });
  return texels;
}

/** Returns a function that repaints the eyes in `face`, either closed or looking along `gaze`. */
export function createEyePainter(face: Texture, palette: Palette) {
  const layout = { ...face.layout, maxY: 0.02 };
  const eyeballs = createTexture(layout, SCLERA_COLOUR, (brush) => paintEyeballs(brush, palette)).pixels;
  const closedLids = createTexture(layout, palette.skin, paintClosedLashes).pixels;
  const eyeballTexels = listTexels(face, layout, [UPPER_LID, LOWER_LID]);
  const lidTexels = listTexels(face, layout, [EYE_OUTLINE]);

  return ({ gaze = FORWARD, hasClosedEyes }: Pick<Skeleton, 'gaze' | 'hasClosedEyes'>): void => {
    for (const { index, weight, faceColour } of lidTexels) {
      face.pixels.data[index] = hasClosedEyes
        ? mixColours(faceColour, closedLids.data[index] ?? 0, weight)
        : faceColour;
    }
    if (hasClosedEyes) return;

    const shift = new Vector2(gaze.x, gaze.y)
      .multiplyScalar(EYEBALL.radius)
      .clamp(EYEBALL.maxShift.clone().negate(), EYEBALL.maxShift)
      .multiplyScalar(layout.texelsPerMetre);
    for (const { index, weight, faceColour } of eyeballTexels) {
      const eyeball = sampleBilinear(
        eyeballs,
        (index % eyeballs.width) - shift.x,
        Math.floor(index / eyeballs.width) - shift.y,
      );
      face.pixels.data[index] = mixColours(faceColour, eyeball, weight);
    }
  };
}
