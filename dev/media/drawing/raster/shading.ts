import { MathUtils } from 'three';

export const LIGHT_LEVELS = 256;

/** What the deepest shade takes from red, green and blue. Red loses least, which keeps shadows warm. */
export const DEEPEST_SHADE = [23, 35, 33] as const;

const SHADOW_EDGE = { from: 0.57, to: 0.69 };
/** The rest of the shade is a gentle slope that rounds the lit side. */
const EDGE_SHARE = 0.55;

/** The colour to subtract at each level of light, from facing away to facing the lamp. */
export const SHADES = Int32Array.from({ length: LIGHT_LEVELS }, (_, level) => {
  const light = level / LIGHT_LEVELS;
  const edge = MathUtils.smoothstep(light, SHADOW_EDGE.from, SHADOW_EDGE.to);
  const slope = MathUtils.smoothstep(light, 0.4, 1.05);
  const shade = 1 - MathUtils.lerp(slope, edge, EDGE_SHARE);
  return DEEPEST_SHADE.reduce((colour, loss, channel) => colour | (Math.round(loss * shade) << (8 * channel)), 0);
});
