import type { Pixels, Size } from './pixels';

const TILE_BITS = 4;
export const TILE = 1 << TILE_BITS;

/** A backdrop with the dancer drawn over it. */
export interface Picture extends Pixels {
  /** How near each pixel is, or zero for the backdrop. It lets limbs cross in any way and be drawn in any order. */
  nearness: Float32Array;
  backdrop: Int32Array | undefined;
  /** For each square of `TILE` pixels, row by row: zero if it is the same as before the last reset. */
  changedTiles: Uint8Array;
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

export function tilesIn(pixels: number) {
  return (pixels + TILE - 1) >> TILE_BITS;
}

export function blankPicture({ width, height }: Size): Picture {
  return {
    width,
    height,
    data: new Int32Array(width * height),
    nearness: new Float32Array(width * height),
    backdrop: undefined,
    changedTiles: new Uint8Array(tilesIn(width) * tilesIn(height)),
  };
}

function wipe({ data, nearness }: Picture, backdrop: Int32Array, from: number, to: number) {
  data.set(backdrop.subarray(from, to), from);
  nearness.fill(0, from, to);
}

export function resetTo(backdrop: Int32Array, picture: Picture) {
  const { width, height, changedTiles } = picture;
  if (picture.backdrop !== backdrop) changedTiles.fill(DRAWN_ON);
  picture.backdrop = backdrop;
  for (let band = 0; band < tilesIn(height); band++) {
    const tiles = changedTiles.subarray(band * tilesIn(width), (band + 1) * tilesIn(width));
    const left = tiles.indexOf(DRAWN_ON) * TILE;
    const right = Math.min(width, (tiles.lastIndexOf(DRAWN_ON) + 1) * TILE);
    for (let tile = 0; tile < tiles.length; tile++) tiles[tile] = tiles[tile] === DRAWN_ON ? WIPED : 0;
    if (left < 0) continue;
    for (let row = band * TILE; row < Math.min(height, (band + 1) * TILE); row++) {
      wipe(picture, backdrop, row * width + left, row * width + right);
    }
  }
}

/** Whatever draws on a picture says where. */
export function touch(
  { width, height, changedTiles }: Picture,
  left: number,
  right: number,
  top: number,
  bottom: number,
) {
  const across = tilesIn(width);
  const firstColumn = Math.max(0, left >> TILE_BITS);
  const lastColumn = Math.min(across - 1, right >> TILE_BITS);
  const lastRow = Math.min(tilesIn(height) - 1, bottom >> TILE_BITS);
  for (let row = Math.max(0, top >> TILE_BITS); row <= lastRow; row++) {
    for (let column = firstColumn; column <= lastColumn; column++) changedTiles[row * across + column] = DRAWN_ON;
  }
}
