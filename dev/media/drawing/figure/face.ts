import { CubicInterpolant, type Vector3 } from 'three';
import type { Appearance } from './appearance';
import { paintEyelids } from './eyes';
import type { Brush, Curve } from './texture';

/** The profile from the chin to the brow: how far the midline stands out of the skull, and how wide the ridge is. */
const PROFILE: [y: number, height: number, halfWidth: number][] = [
  [-0.101, 0, 0.02],
  [-0.089, 0.003, 0.02],
  [-0.076, 0.001, 0.02],
  [-0.067, 0.0055, 0.018],
  [-0.062, 0.0035, 0.018],
  [-0.057, 0.0065, 0.017],
  [-0.045, 0.004, 0.013],
  [-0.04, 0.0165, 0.0105],
  [-0.035, 0.0195, 0.009],
  [-0.022, 0.0125, 0.007],
  [-0.002, 0.001, 0.008],
  [0.02, 0, 0.02],
];
const EYE_SOCKET = { x: 0.042, y: -0.003, depth: 0.006 };
const profile = new CubicInterpolant(
  Float64Array.from(PROFILE, ([y]) => y),
  Float64Array.from(PROFILE.flat()),
  3,
);

function getGaussian(distance: number, width: number): number {
  return Math.exp(-((distance / width) ** 2));
}

/** Raises the nose, lips and chin out of the front of the skull, and sinks the eye sockets into it. */
export function sculptFace(point: Vector3): void {
  const { x, y, z } = point;
  if (z < 0) return;
  const [, height = 0, halfWidth = 1] = profile.evaluate(y);
  point.z += height * getGaussian(x, halfWidth);
  point.z -= EYE_SOCKET.depth * getGaussian(Math.abs(x) - EYE_SOCKET.x, 0.024) * getGaussian(y - EYE_SOCKET.y, 0.016);
}

/** Beside the mouth, under the eyes, at their corners and across the forehead. */
// prettier-ignore
const WRINKLES: Curve[] = [
  [[14, -0.037], [23, -0.046], [28, -0.059]],
  [[17, -0.0145], [26, -0.018], [36, -0.0145]],
  [[42, -0.007], [49, -0.006]],
  [[41, -0.0105], [47, -0.014]],
  [[0, 0.034], [12, 0.035], [26, 0.034]],
];

// prettier-ignore
export function paintFace(brush: Brush, { palette, wrinkleOpacity }: Appearance): void {
  brush.fillCircle([40, -0.034], 0.014, { colour: palette.blush, opacity: 0.35, blur: 0.007 });
  for (const wrinkle of WRINKLES) brush.stroke(wrinkle, 0.0013, { colour: palette.skinLine, opacity: wrinkleOpacity });
  paintEyelids(brush, palette);
  brush.fill([[[10.5, 0.0178], [20, 0.0206], [31, 0.0198], [43, 0.012]], [[43, 0.012], [31, 0.0168], [20, 0.0172], [10.5, 0.0148]]], { colour: palette.brows });

  // The nose: its shaded sides and its underside.
  brush.stroke([[7, -0.004], [7, -0.022], [9.5, -0.036]], 0.004, { colour: palette.skinLine, opacity: 0.4, blur: 0.0015 });
  brush.stroke([[0, -0.0428], [4, -0.0418], [7, -0.0405], [9.5, -0.041]], 0.0018, { colour: palette.skinLine });

  // The lips, with the corners lifted.
  brush.fill([[[0, -0.0578], [4.5, -0.0564], [11, -0.0578], [19.5, -0.0582]], [[19.5, -0.0582], [13, -0.0654], [6.5, -0.0684], [0, -0.069]]], { colour: palette.lips });
  brush.stroke([[0, -0.0626], [8, -0.0622], [15, -0.0604], [21, -0.057]], 0.0012, { colour: '#5a2028', opacity: 0.65 });
}
