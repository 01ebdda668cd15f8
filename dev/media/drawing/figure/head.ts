import type { Skeleton } from '../../dancer/skeleton';
import type { Appearance } from './appearance';
import { createChildBone, createRotation, SIDES, translateBone } from './bones';
import { type BuildSection, getSections } from './build';
import { createEyePainter } from './eyes';
import { paintFace, sculptFace } from './face';
import { createBun, paintHair, sculptHair } from './hair';
import { createLoft, type LoftShape } from './loft';
import type { PosedMesh } from './mesh';
import { createSolidTexture, createTexture } from './texture';

/** From the chin to the crown. The sections are close together where the profile has detail. */
// prettier-ignore
const SKULL_SECTIONS: BuildSection[] = [
  [-0.097, [0.014, 0.012, 0.054], [0.019, 0.018, 0.048]],
  [-0.089, [0.029, 0.027, 0.047], [0.037, 0.036, 0.038]],
  [-0.076, [0.044, 0.045, 0.034], [0.052, 0.053, 0.026]],
  [-0.067, [0.052, 0.057, 0.025], [0.059, 0.062, 0.02]],
  [-0.057, [0.059, 0.068, 0.016], [0.064, 0.07, 0.014]],
  [-0.045, [0.065, 0.077, 0.008], [0.069, 0.077, 0.008]],
  [-0.035, [0.068, 0.081, 0.004], [0.071, 0.081, 0.004]],
  [-0.002, [0.073, 0.089, -0.005], [0.074, 0.089, -0.005]],
  [0.025, [0.075, 0.092, -0.005], [0.075, 0.092, -0.005]],
  [0.058, [0.07, 0.086, -0.006], [0.07, 0.086, -0.006]],
  [0.084, [0.053, 0.066, -0.008], [0.053, 0.066, -0.008]],
  [0.099, [0.032, 0.04, -0.01], [0.032, 0.04, -0.01]],
  [0.105, [0.013, 0.017, -0.01], [0.013, 0.017, -0.01]],
];

const EAR_SHAPE: LoftShape = {
  sections: [
    [-0.014, 0.004, 0.006, 0.003],
    [0, 0.006, 0.011, 0],
    [0.011, 0.006, 0.011, -0.002],
  ],
  ringsPerSection: 1,
  segmentCount: 8,
};

const EARRING_COLOUR = '#fdf0e6';
const EARRING_SHAPE: LoftShape = { sections: [[0, 0.0042, 0.0042, 0]], ringsPerSection: 1, segmentCount: 6 };

/** Softens the shadow on the cheek. */
const FACE_SEAM_WEIGHT = 0.5;

export function createHead(appearance: Appearance, resolution: number) {
  const { palette, fullness, hairstyle } = appearance;
  const texelsPerMetre = 1.5 * resolution;
  const face = createTexture(
    { minY: -0.11, maxY: 0.11, circumference: 0.46, texelsPerMetre },
    palette.skin,
    (brush) => {
      paintFace(brush, appearance);
      paintHair(brush, appearance);
    },
  );
  const paintEyes = createEyePainter(face, palette);
  // `createLoft` must find the eyes painted, or it fills their faces with a solid colour.
  paintEyes({});
  const skullShape: LoftShape = {
    sections: getSections(SKULL_SECTIONS, fullness),
    ringsPerSection: 2,
    segmentCount: 28,
    frontBias: 0.72,
    maxCapHeight: 0.002,
    sculpt: (point) => {
      sculptFace(point);
      sculptHair(point, hairstyle);
    },
    getSeamWeight: () => FACE_SEAM_WEIGHT,
  };
  // prettier-ignore
  const ear = createTexture({ minY: -0.02, maxY: 0.02, circumference: 0.05, texelsPerMetre }, palette.skin, (brush) => {
    brush.stroke([[62, 0.007], [95, 0.011], [118, 0.003], [88, -0.007]], 0.0014, { colour: palette.skinLine });
  });
  const parts = [
    { mesh: createLoft(skullShape, face, resolution), offset: [0, 0, 0] as const, rotation: createRotation(0) },
    {
      mesh: createBun(appearance, resolution),
      offset: hairstyle.bun.centre,
      rotation: createRotation(hairstyle.bun.tiltDegrees),
    },
    ...SIDES.flatMap(({ sign }) => [
      {
        mesh: createLoft(EAR_SHAPE, ear, resolution),
        offset: [sign * 0.072, -0.018, -0.001] as const,
        rotation: createRotation(-12, -sign * 18, -sign * 12),
      },
      {
        mesh: createLoft(EARRING_SHAPE, createSolidTexture(EARRING_COLOUR), resolution),
        offset: [sign * 0.072, -0.035, 0.005] as const,
        rotation: createRotation(0),
      },
    ]),
  ];

  return (skeleton: Skeleton): PosedMesh[] => {
    paintEyes(skeleton);
    return parts.map(({ mesh, offset, rotation }) => {
      const bone = createChildBone(skeleton.head, offset, rotation);
      return { mesh, getRingPose: (y) => translateBone(bone, y) };
    });
  };
}
