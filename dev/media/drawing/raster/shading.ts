import { mixColours } from './pixels';

// These functions run for each pixel. They use literals, because a bundle reads a module's constants from memory.

/** Darkens `colour` by the fraction `dimming`. Red loses a quarter less than the rest, which keeps shadows warm. */
export function darkenColour(colour: number, dimming: number): number {
  const loss = mixColours(0, colour, (dimming * 256) | 0);
  return (colour - loss + ((loss & 255) >> 2)) | 0xff000000;
}

/**
 * Returns the fraction by which to darken a pixel. `light` and `dimming` are as in `ScreenVertex`. This is cel shading,
 * whose flat tones cost few bits in a video: 0.15 is added below a light of 0.61, and nothing above 0.68.
 */
export function getShade(light: number, dimming: number): number {
  if (light >= 0.68) return dimming;
  return dimming + (light <= 0.61 ? 0.15 : (0.68 - light) * (0.15 / 0.07));
}
