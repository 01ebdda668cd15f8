import { type Picture, TILE_SIZE, countTiles } from '../drawing/raster/picture';
import { CHANNEL_PAIR } from '../drawing/raster/pixels';

/** What every phone's decoder expects. Left to convert for itself, the encoder would write full range. */
export const COLOUR_SPACE = { primaries: 'bt709', transfer: 'bt709', matrix: 'bt709', fullRange: false } as const;

// The weights are those of BT.709 in limited range, in 65536ths.
function lumaOf(colour: number) {
  return 16 + ((11966 * (colour & 255) + 40254 * ((colour >> 8) & 255) + 4064 * ((colour >> 16) & 255) + 32768) >> 16);
}

function chromaOf(weightedSumOfFour: number) {
  return 128 + ((weightedSumOfFour + 131072) >> 18);
}

function convertTile(planes: Uint8Array, { data, width, height }: Picture, left: number, top: number) {
  const pair = CHANNEL_PAIR;
  const area = width * height;
  const across = Math.min(TILE_SIZE, width - left);
  for (let row = top; row < Math.min(top + TILE_SIZE, height); row += 2) {
    let block = area + ((row * width) >> 2) + (left >> 1);
    for (let pixel = row * width + left, end = pixel + across; pixel < end; pixel += 2, block++) {
      const a = data[pixel] ?? 0;
      const b = data[pixel + 1] ?? 0;
      const c = data[pixel + width] ?? 0;
      const d = data[pixel + width + 1] ?? 0;
      planes[pixel] = lumaOf(a);
      planes[pixel + 1] = lumaOf(b);
      planes[pixel + width] = lumaOf(c);
      planes[pixel + width + 1] = lumaOf(d);
      const redBlue = (a & pair) + (b & pair) + (c & pair) + (d & pair);
      const red = redBlue & 0xffff;
      const green = ((a & 0xff00) + (b & 0xff00) + (c & 0xff00) + (d & 0xff00)) >> 8;
      const blue = redBlue >> 16;
      planes[block] = chromaOf(28784 * blue - 6596 * red - 22188 * green);
      planes[block + (area >> 2)] = chromaOf(28784 * red - 26145 * green - 2639 * blue);
    }
  }
}

/** Brings the I420 planes of the previous frame up to date. The room stands still, so most of them stay as they are. */
export function updatePlanes(planes: Uint8Array, picture: Picture) {
  const across = countTiles(picture.width);
  picture.dirtyTiles.forEach((isChanged, tile) => {
    if (isChanged) convertTile(planes, picture, (tile % across) * TILE_SIZE, Math.floor(tile / across) * TILE_SIZE);
  });
}
