import type { Pixels, Size } from './pixels';

const TILE_BITS = 4;
export const TILE_SIZE = 1 << TILE_BITS;

const TILE_CLEAN = 0;
const TILE_RESTORED = 1;
const TILE_DRAWN = 2;

/** A colour buffer and a depth buffer over a static backdrop. */
export interface Picture extends Pixels {
  /** Reversed depth: greater is nearer to the camera, and 0 is the backdrop. */
  depth: Float32Array;
  backdrop: Int32Array | undefined;
  /** One entry for each tile, in row-major order: 0 if the tile is as it was before the last `restoreBackdrop`. */
  dirtyTiles: Uint8Array;
}

export interface ScreenVertex {
  /** In pixels. */
  x: number;
  y: number;
  /** In metres towards the camera, and always positive. */
  depth: number;
  /** From 0, facing away from the light, to 1, facing it. */
  light: number;
  /** The fraction by which the colour is darkened in addition to its lighting. */
  dimming: number;
  /** In texels. */
  u: number;
  v: number;
}

export function countTiles(pixelCount: number): number {
  return (pixelCount + TILE_SIZE - 1) >> TILE_BITS;
}

export function createPicture({ width, height }: Size): Picture {
  return {
    width,
    height,
    data: new Int32Array(width * height),
    depth: new Float32Array(width * height),
    backdrop: undefined,
    dirtyTiles: new Uint8Array(countTiles(width) * countTiles(height)),
  };
}

/** Clears `picture` to `backdrop`. While the backdrop stays the same, only the tiles that were drawn on are copied. */
export function restoreBackdrop(backdrop: Int32Array, picture: Picture): void {
  const { width, height, data, depth, dirtyTiles } = picture;
  if (picture.backdrop !== backdrop) dirtyTiles.fill(TILE_DRAWN);
  picture.backdrop = backdrop;
  for (let tileRow = 0; tileRow < countTiles(height); tileRow++) {
    const tiles = dirtyTiles.subarray(tileRow * countTiles(width), (tileRow + 1) * countTiles(width));
    const left = tiles.indexOf(TILE_DRAWN) * TILE_SIZE;
    const right = Math.min(width, (tiles.lastIndexOf(TILE_DRAWN) + 1) * TILE_SIZE);
    for (let index = 0; index < tiles.length; index++) {
      tiles[index] = tiles[index] === TILE_DRAWN ? TILE_RESTORED : TILE_CLEAN;
    }
    if (left < 0) continue;
    for (let row = tileRow * TILE_SIZE; row < Math.min(height, (tileRow + 1) * TILE_SIZE); row++) {
      const start = row * width + left;
      const end = row * width + right;
      data.set(backdrop.subarray(start, end), start);
      depth.fill(0, start, end);
    }
  }
}

/** Every drawing operation must call this with its bounds in pixels. */
export function markDirty(picture: Picture, left: number, right: number, top: number, bottom: number): void {
  const { width, height, dirtyTiles } = picture;
  const columnCount = countTiles(width);
  const firstColumn = Math.max(0, left >> TILE_BITS);
  const lastColumn = Math.min(columnCount - 1, right >> TILE_BITS);
  const lastRow = Math.min(countTiles(height) - 1, bottom >> TILE_BITS);
  for (let row = Math.max(0, top >> TILE_BITS); row <= lastRow; row++) {
    for (let column = firstColumn; column <= lastColumn; column++) dirtyTiles[row * columnCount + column] = TILE_DRAWN;
  }
}
