import { CHANNEL_PAIR, type Pixels, type Size } from '../drawing/raster/pixels';

/** What every phone's decoder expects. Left to convert for itself, the encoder would write full range. */
export const COLOUR_SPACE = { primaries: 'bt709', transfer: 'bt709', matrix: 'bt709', fullRange: false } as const;

// The weights are those of BT.709 in limited range, in 65536ths.
function lumaOf(colour: number) {
  return 16 + ((11966 * (colour & 255) + 40254 * ((colour >> 8) & 255) + 4064 * ((colour >> 16) & 255) + 32768) >> 16);
}

function chromaOf(weightedSumOfFour: number) {
  return 128 + ((weightedSumOfFour + 131072) >> 18);
}

/** A picture as I420 planes. The room stands still, so an update converts only the blocks of 2 × 2 that changed. */
export class YuvPicture {
  readonly planes: Uint8Array;
  /** The last picture, two pixels to an entry. */
  private readonly shown: BigInt64Array;

  constructor({ width, height }: Size) {
    this.planes = new Uint8Array((width * height * 3) / 2);
    this.shown = new BigInt64Array((width * height) / 2);
  }

  update(picture: Pixels) {
    const pairs = new BigInt64Array(picture.data.buffer);
    for (let row = 0; row < picture.height; row += 2) this.updateRows(picture, pairs, row);
  }

  private updateRows(picture: Pixels, pairs: BigInt64Array, row: number) {
    const { shown } = this;
    const across = picture.width >> 1;
    for (let column = 0, upper = row * across, lower = upper + across; column < across; column++, upper++, lower++) {
      if (pairs[upper] === shown[upper] && pairs[lower] === shown[lower]) continue;
      shown[upper] = pairs[upper] ?? 0n;
      shown[lower] = pairs[lower] ?? 0n;
      this.convertBlock(picture, upper * 2, (row >> 1) * across + column);
    }
  }

  private convertBlock({ data, width }: Pixels, upper: number, block: number) {
    const { planes } = this;
    const lower = upper + width;
    const a = data[upper] ?? 0;
    const b = data[upper + 1] ?? 0;
    const c = data[lower] ?? 0;
    const d = data[lower + 1] ?? 0;
    planes[upper] = lumaOf(a);
    planes[upper + 1] = lumaOf(b);
    planes[lower] = lumaOf(c);
    planes[lower + 1] = lumaOf(d);
    const redBlue = (a & CHANNEL_PAIR) + (b & CHANNEL_PAIR) + (c & CHANNEL_PAIR) + (d & CHANNEL_PAIR);
    const red = redBlue & 0xffff;
    const green = ((a & 0xff00) + (b & 0xff00) + (c & 0xff00) + (d & 0xff00)) >> 8;
    const blue = redBlue >> 16;
    planes[data.length + block] = chromaOf(28784 * blue - 6596 * red - 22188 * green);
    planes[data.length + (data.length >> 2) + block] = chromaOf(28784 * red - 26145 * green - 2639 * blue);
  }
}
