import type { Pixels, Size } from './pixels';

const TILE_BITS = 4;
export const TILE_SIZE = 1 << TILE_BITS;

/** A backdrop with the dancer drawn over it. */
export interface Picture extends Pixels {
  /** How near each pixel is, or zero for the backdrop. It lets limbs cross in any way and be drawn in any order. */
  nearness: Float32Array;
  backdrop: Int32Array | undefined;
  /** For each square of `TILE_SIZE` pixels, row by row: zero if it is the same as before the last reset. */
  dirtyTiles: Uint8Array;
}

const WIPED = 1;
const DRAWN_ON = 2;

/** A point of a surface: its place in the picture and in a texture, both in pixels. */
export class Corner {
  x = NaN;
  y = NaN;
  /** Metres towards the camera, always above zero. */
  nearness = NaN;
  /** An index into the shades. */
  light = NaN;
  u = NaN;
  v = NaN;
}

export function countTiles(pixels: number) {
  return (pixels + TILE_SIZE - 1) >> TILE_BITS;
}

export function createPicture({ width, height }: Size): Picture {
  return {
    width,
    height,
    data: new Int32Array(width * height),
    nearness: new Float32Array(width * height),
    backdrop: undefined,
    dirtyTiles: new Uint8Array(countTiles(width) * countTiles(height)),
  };
}

function wipe({ data, nearness }: Picture, backdrop: Int32Array, from: number, to: number) {
  data.set(backdrop.subarray(from, to), from);
  nearness.fill(0, from, to);
}

export function restoreBackdrop(backdrop: Int32Array, picture: Picture) {
  const { width, height, dirtyTiles } = picture;
  if (picture.backdrop !== backdrop) dirtyTiles.fill(DRAWN_ON);
  picture.backdrop = backdrop;
  for (let band = 0; band < countTiles(height); band++) {
    const tiles = dirtyTiles.subarray(band * countTiles(width), (band + 1) * countTiles(width));
    const left = tiles.indexOf(DRAWN_ON) * TILE_SIZE;
    const right = Math.min(width, (tiles.lastIndexOf(DRAWN_ON) + 1) * TILE_SIZE);
    for (let tile = 0; tile < tiles.length; tile++) tiles[tile] = tiles[tile] === DRAWN_ON ? WIPED : 0;
    if (left < 0) continue;
    for (let row = band * TILE_SIZE; row < Math.min(height, (band + 1) * TILE_SIZE); row++) {
      wipe(picture, backdrop, row * width + left, row * width + right);
    }
  }
}

/** Whatever draws on a picture says where. */
export function markDirty(
  { width, height, dirtyTiles }: Picture,
  left: number,
  right: number,
  top: number,
  bottom: number,
) {
  const across = countTiles(width);
  const firstColumn = Math.max(0, left >> TILE_BITS);
  const lastColumn = Math.min(across - 1, right >> TILE_BITS);
  const lastRow = Math.min(countTiles(height) - 1, bottom >> TILE_BITS);
  for (let row = Math.max(0, top >> TILE_BITS); row <= lastRow; row++) {
    for (let column = firstColumn; column <= lastColumn; column++) dirtyTiles[row * across + column] = DRAWN_ON;
  }
}
