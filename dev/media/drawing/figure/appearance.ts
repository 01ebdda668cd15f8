import type { DancerId } from '../../dancer/performance';
import type { Offset } from './bones';
import { type Curve, mirrorCurve } from './texture';

type ColourName =
  | 'skin'
  | 'skinLine'
  | 'blush'
  | 'lips'
  | 'iris'
  | 'brows'
  | 'hair'
  | 'hairHighlight'
  | 'hairLine'
  | 'leotard'
  | 'leotardTrim'
  | 'hipBand'
  | 'leggings'
  | 'leggingsHighlight'
  | 'leggingsLine'
  | 'slipper'
  | 'slipperTrim'
  | 'sole';

export type Palette = Record<ColourName, string>;

export interface Hairstyle {
  /** From the parting to the nape: one curve over her left ear and one over her right. */
  hairlines: [left: Curve, right: Curve];
  /** How far the hair stands off the skull, in metres. */
  volume: number;
  /** In the head's frame. The bun must stay clear of the floor when she lies on her back. */
  bun: { centre: Offset; tiltDegrees: number; radius: number };
}

/** Everything that differs between the dancers. They share one skeleton. */
export interface Appearance {
  palette: Palette;
  /** From 0, the slim build for which the solver places hands and floor contacts, to 1. */
  fullness: number;
  /** The opacity of the lines of age on the face and neck. */
  wrinkleOpacity: number;
  hairstyle: Hairstyle;
  /** The leotard's upper edge on the torso, from the breastbone to the spine. */
  neckline: Curve;
  /** Lines down the front of the leotard, which show a turn of the torso. */
  seams: Curve[];
  /** A leotard has either a shoulder strap or a sleeve, whose length is in metres from the shoulder. */
  strap?: Curve;
  sleeveLength?: number;
}

// prettier-ignore
const SWEPT_BACK_HAIRLINE: Curve = [[0, 0.062], [18, 0.058], [42, 0.043], [59, 0.02], [74, -0.007], [98, -0.01], [118, -0.04], [148, -0.058], [184, -0.062]];
// prettier-ignore
const PRINCESS_SEAM: Curve = [[38, 0.396], [31, 0.33], [28, 0.25], [28, 0.11]];

// prettier-ignore
export const APPEARANCES: Record<DancerId, Appearance> = {
  young: {
    palette: {
      skin: '#e9b391', skinLine: '#bf8268', blush: '#e4837e', lips: '#c4626a', iris: '#5c4630', brows: '#5f4034',
      hair: '#58382e', hairHighlight: '#84583f', hairLine: '#3d2621',
      leotard: '#962f5c', leotardTrim: '#742046', hipBand: '#f5a3b5',
      leggings: '#6c6480', leggingsHighlight: '#9089a4', leggingsLine: '#463f58',
      slipper: '#e08497', slipperTrim: '#ab4d68', sole: '#96605c',
    },
    fullness: 0,
    wrinkleOpacity: 0,
    hairstyle: {
      hairlines: [SWEPT_BACK_HAIRLINE, mirrorCurve(SWEPT_BACK_HAIRLINE)],
      volume: 0.005,
      bun: { centre: [0, 0.098, -0.062], tiltDegrees: -36, radius: 0.044 },
    },
    neckline: [[0, 0.39], [16, 0.394], [32, 0.404], [42, 0.404], [62, 0.381], [90, 0.36], [125, 0.348], [155, 0.318], [184, 0.308]],
    seams: [PRINCESS_SEAM, mirrorCurve(PRINCESS_SEAM)],
    strap: [[38, 0.39], [34, 0.42], [36, 0.445], [48, 0.459], [68, 0.467], [90, 0.469], [112, 0.467], [132, 0.459], [144, 0.445], [146, 0.42], [142, 0.38], [140, 0.33]],
  },
  mature: {
    palette: {
      skin: '#b27a54', skinLine: '#70422b', blush: '#b4544a', lips: '#8f3f45', iris: '#3f2a1e', brows: '#57443c',
      hair: '#b3aeb0', hairHighlight: '#e6e2e1', hairLine: '#7d777c',
      leotard: '#1c7775', leotardTrim: '#125957', hipBand: '#f3c177',
      leggings: '#5e6579', leggingsHighlight: '#878ea1', leggingsLine: '#3d4354',
      slipper: '#3f9a95', slipperTrim: '#1a6462', sole: '#4a423e',
    },
    fullness: 1,
    wrinkleOpacity: 0.5,
    hairstyle: {
      hairlines: [
        [[22, 0.068], [38, 0.056], [54, 0.034], [63, 0.014], [74, -0.007], [98, -0.01], [118, -0.04], [148, -0.058], [184, -0.062]],
        [[22, 0.068], [4, 0.063], [-22, 0.053], [-48, 0.034], [-62, 0.014], [-74, -0.007], [-98, -0.01], [-118, -0.04], [-148, -0.058], [-184, -0.062]],
      ],
      volume: 0.011,
      bun: { centre: [0, 0.087, -0.076], tiltDegrees: -46, radius: 0.046 },
    },
    neckline: [[0, 0.382], [10, 0.4], [21, 0.425], [33, 0.449], [56, 0.467], [90, 0.473], [124, 0.467], [148, 0.452], [166, 0.443], [184, 0.442]],
    seams: [[[0, 0.382], [-14, 0.325], [-36, 0.25], [-78, 0.17]]],
    sleeveLength: 0.36,
  },
};
