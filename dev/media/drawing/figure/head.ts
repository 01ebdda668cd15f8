import type { Bone } from '../../dancer/skeleton';
import { type Brush, fabricOf, plainFabric, type Spot } from './fabric';
import { attached, SIDES, slid, tilt } from './joints';
import { Loft, type Shape } from './loft';
import { PALETTE } from './palette';

/** From the chin to the crown, with the fullness of the hair above the ears. */
const SKULL: Shape = {
  sides: 24,
  steps: 2,
  sections: [
    [-0.101, 0.002, 0.001, 0.051],
    [-0.097, 0.02, 0.021, 0.049],
    [-0.082, 0.041, 0.044, 0.033],
    [-0.064, 0.056, 0.065, 0.02],
    [-0.04, 0.066, 0.079, 0.006],
    [-0.005, 0.073, 0.089, -0.005],
    [0.025, 0.079, 0.094, -0.006],
    [0.06, 0.074, 0.089, -0.006],
    [0.088, 0.055, 0.068, -0.008],
    [0.104, 0.031, 0.04, -0.01],
    [0.11, 0.002, 0.006, -0.01],
  ],
};

const NOSE: Shape = {
  sides: 8,
  steps: 2,
  sections: [
    [-0.036, 0.0085, 0.016, 0.084],
    [-0.02, 0.0065, 0.014, 0.079],
    [0.004, 0.004, 0.009, 0.075],
  ],
};

const EAR: Shape = {
  sides: 8,
  steps: 1,
  sections: [
    [-0.012, 0.005, 0.006, 0.002],
    [0, 0.007, 0.0105, 0],
    [0.009, 0.007, 0.011, -0.001],
  ],
};

const BUN: Shape = {
  sides: 14,
  steps: 2,
  sections: [
    [-0.022, 0.036, 0.036, 0],
    [-0.008, 0.043, 0.043, 0],
    [0.008, 0.047, 0.047, 0],
    [0.03, 0.036, 0.036, 0],
    [0.041, 0.018, 0.018, 0],
    [0.043, 0.002, 0.002, 0],
  ],
};

/** High on the crown, where it stays clear of the floor when she lies on her back. */
export const BUN_CENTRE = [0, 0.108, -0.058] as const;

// prettier-ignore
const HAIRLINE: Spot[] = [[0, 0.064], [16, 0.057], [40, 0.038], [62, 0.014], [80, -0.004], [98, -0.01], [118, -0.04], [148, -0.058], [182, -0.062]];

// prettier-ignore
function paintFace(brush: Brush) {
  brush.line([[36, -0.037], [46, -0.033]], 0.022, { colour: PALETTE.blush, opacity: 0.36, blur: 0.007 });
  brush.line([[17, -0.002], [26, -0.001], [35, -0.001]], 0.011, { colour: PALETTE.skinShadow, opacity: 0.6, blur: 0.003 });
  brush.fill([[[12, -0.007], [24, -0.0105], [35, -0.008], [42, -0.003]], [[42, -0.003], [36, -0.0115], [24, -0.0148], [12, -0.007]]], { colour: PALETTE.lashes });
  brush.fill([[[10, 0.0165], [30, 0.0225], [44, 0.014]], [[44, 0.014], [30, 0.019], [10, 0.013]]], { colour: PALETTE.brows });
  brush.line([[0, -0.0455], [4, -0.0445], [8, -0.042]], 0.003, { colour: PALETTE.skinShadow });
  brush.fill([[[0, -0.0608], [4.5, -0.059], [17, -0.0625]], [[17, -0.0625], [9, -0.0695], [0, -0.0715]]], { colour: PALETTE.lips });
  brush.line([[0, -0.065], [9, -0.0645], [18, -0.0618]], 0.0013, { colour: PALETTE.lipLine });
}

// prettier-ignore
function paintHair(brush: Brush) {
  brush.fill([HAIRLINE, [[182, 1], [0, 1]]], { colour: PALETTE.hair });
  brush.line([[14, 0.078], [50, 0.066], [100, 0.06]], 0.016, { colour: PALETTE.hairSheen, opacity: 0.6, blur: 0.006 });
  const strands: Spot[][] = [
    [[3, 0.07], [40, 0.05], [85, 0.032], [130, 0.045], [165, 0.08]],
    [[3, 0.082], [45, 0.068], [95, 0.062], [150, 0.088]],
    [[3, 0.094], [60, 0.087], [130, 0.096]],
    [[70, 0.014], [105, 0.008], [145, 0.03], [170, 0.075]],
    [[122, -0.03], [155, 0.005], [174, 0.07]],
    [[160, -0.05], [172, 0], [178, 0.07]],
  ];
  for (const strand of strands) brush.line(strand, 0.0018, { colour: PALETTE.hairShadow, opacity: 0.8 });
  brush.line([[0, 0.064], [0, 0.1]], 0.0016, { colour: PALETTE.hairShadow });
}

// prettier-ignore
function paintBun(brush: Brush) {
  brush.line([[0, 0.024], [90, 0.02], [180, 0.026]], 0.008, { colour: PALETTE.hairSheen, opacity: 0.6, blur: 0.003 });
  for (const along of [0.004, 0.018, 0.03]) brush.line([[0, along], [90, along + 0.006], [180, along + 0.002]], 0.0016, { colour: PALETTE.hairShadow });
  brush.line([[0, -0.009], [180, -0.009]], 0.01, { colour: PALETTE.ribbon });
}

export function createHead() {
  const skin = plainFabric(PALETTE.skin);
  const face = fabricOf({ from: -0.11, to: 0.115, girth: 0.48, texelsPerMetre: 1000 }, PALETTE.skin, (brush) => {
    paintFace(brush);
    paintHair(brush);
  });
  const coil = fabricOf({ from: -0.03, to: 0.05, girth: 0.28, texelsPerMetre: 800 }, PALETTE.hair, paintBun);
  const parts = [
    { loft: new Loft(SKULL, face), centre: [0, 0, 0] as const, turn: tilt(0) },
    { loft: new Loft(NOSE, skin), centre: [0, 0, 0] as const, turn: tilt(0) },
    { loft: new Loft(BUN, coil), centre: BUN_CENTRE, turn: tilt(-32) },
    ...SIDES.map(({ outward }) => ({
      loft: new Loft(EAR, skin),
      centre: [outward * 0.071, -0.018, -0.006] as const,
      turn: tilt(-12, -outward * 14),
    })),
  ];

  return (head: Bone) =>
    parts.map(({ loft, centre, turn }) => {
      const bone = attached(head, centre, turn);
      return loft.pose((along) => slid(bone, along));
    });
}
