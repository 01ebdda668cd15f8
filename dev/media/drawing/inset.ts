import { MathUtils, type Vector2 } from 'three';
import { mixed, type Pixels, WHOLE } from './raster/pixels';

const WHITE = -1;
const RING_SHARE = 0.016;

/** For each pixel of a square, how much of it lies within `radius` of the centre. */
function discOf(side: number, radius: number) {
  const centre = (side - 1) / 2;
  return Uint16Array.from({ length: side * side }, (_, pixel) => {
    const distance = Math.hypot((pixel % side) - centre, Math.floor(pixel / side) - centre);
    return MathUtils.clamp(radius - distance, 0, 1) * WHOLE;
  });
}

/** Returns a function that sets a square close-up into a picture, as a disc in a white ring. */
export function createPorthole(side: number, corner: Vector2) {
  const ring = discOf(side, side / 2);
  const glass = discOf(side, side * (0.5 - RING_SHARE));
  return ({ data, width }: Pixels, closeUp: Pixels) => {
    for (let row = 0; row < side; row++) {
      let target = ((corner.y + row) * width + corner.x) | 0;
      for (let pixel = row * side; pixel < (row + 1) * side; pixel++, target++) {
        const seen = closeUp.data[pixel] ?? 0;
        const clearness = glass[pixel] ?? 0;
        data[target] =
          clearness === WHOLE ? seen : mixed(data[target] ?? 0, mixed(WHITE, seen, clearness), ring[pixel] ?? 0);
      }
    }
  };
}
