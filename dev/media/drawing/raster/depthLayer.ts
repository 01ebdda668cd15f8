import { CHANNEL_PAIR, over, type Pixels, type Size } from './pixels';
import { SHADES } from './shading';

/** A corner of a triangle: its place in the picture and in a texture, both in pixels. */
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

const SAMPLE_BITS = 2;
const SAMPLES = 1 << SAMPLE_BITS;
/** Each pixel is crossed by four scan lines, sampled at staggered places so that edges of any slope come out smooth. */
const STAGGER = Float64Array.of(3 / 8, 7 / 8, 1 / 8, 5 / 8);
const TILE_BITS = 3;
const TILE = 1 << TILE_BITS;
const OPAQUE = 255;

/** A transparent sheet on which whatever is nearest the camera shows, so that limbs may cross in any way. */
export class DepthLayer {
  private readonly width: number;
  private readonly height: number;
  private readonly nearness: Float32Array;
  private readonly colours: Int32Array;
  private readonly tilesAcross: number;
  private readonly touchedTiles: Uint8Array;

  constructor({ width, height }: Size) {
    this.width = width;
    this.height = height;
    this.nearness = new Float32Array(width * height * SAMPLES);
    this.colours = new Int32Array(width * height * SAMPLES);
    this.tilesAcross = Math.ceil(width / TILE);
    this.touchedTiles = new Uint8Array(this.tilesAcross * Math.ceil(height / TILE));
  }

  /** Sheer texels tint what is already there and hide nothing, so sheer cloth is filled last. */
  fill(a: Corner, b: Corner, c: Corner, texture: Pixels) {
    const upper = a.y < b.y ? a : b;
    const lower = a.y < b.y ? b : a;
    if (c.y < upper.y) this.scan(c, upper, lower, texture);
    else if (c.y < lower.y) this.scan(upper, c, lower, texture);
    else this.scan(upper, lower, c, texture);
  }

  /** Lays what was filled over a picture of the same size, and leaves this layer empty. */
  flattenOnto(picture: Pixels) {
    const { touchedTiles, tilesAcross } = this;
    for (let tile = touchedTiles.indexOf(1); tile >= 0; tile = touchedTiles.indexOf(1, tile + 1)) {
      const left = (tile % tilesAcross) * TILE;
      const top = Math.floor(tile / tilesAcross) * TILE;
      const right = Math.min(left + TILE, this.width);
      const bottom = Math.min(top + TILE, this.height);
      for (let y = top; y < bottom; y++) this.flattenRun(picture.data, y * this.width + left, y * this.width + right);
    }
    touchedTiles.fill(0);
  }

  private flattenRun(picture: Int32Array, from: number, to: number) {
    const { colours, nearness } = this;
    const pair = CHANNEL_PAIR;
    for (let pixel = from; pixel < to; pixel++) {
      let redBlue = 0;
      let greenAlpha = 0;
      for (let sample = pixel << SAMPLE_BITS, end = sample + SAMPLES; sample < end; sample++) {
        const colour = colours[sample] ?? 0;
        redBlue = (redBlue + (colour & pair)) | 0;
        greenAlpha = (greenAlpha + ((colour >>> 8) & pair)) | 0;
        colours[sample] = 0;
        nearness[sample] = 0;
      }
      if (greenAlpha === 0) continue;
      const mean = ((redBlue >> SAMPLE_BITS) & pair) | (((greenAlpha >> SAMPLE_BITS) & pair) << 8);
      picture[pixel] = mean >>> 24 === OPAQUE ? mean : over(mean, picture[pixel] ?? 0);
    }
  }

  private touch(left: number, right: number, firstLine: number, lastLine: number) {
    const first = Math.max(0, left) >> TILE_BITS;
    const last = Math.min(this.width - 1, right) >> TILE_BITS;
    for (let row = firstLine >> (SAMPLE_BITS + TILE_BITS); row <= lastLine >> (SAMPLE_BITS + TILE_BITS); row++) {
      for (let column = first; column <= last; column++) this.touchedTiles[row * this.tilesAcross + column] = 1;
    }
  }

  /** The renderer's inner loop, which is why it is one function on plain numbers. */
  private scan(top: Corner, middle: Corner, bottom: Corner, texture: Pixels) {
    const { width, nearness, colours } = this;
    const firstLine = Math.max(0, Math.ceil(top.y * SAMPLES - 0.5)) | 0;
    const endLine = Math.min(this.height * SAMPLES, Math.ceil(bottom.y * SAMPLES - 0.5)) | 0;
    const upperHeight = middle.y - top.y;
    const perHeight = 1 / (bottom.y - top.y);
    const longSlope = (bottom.x - top.x) * perHeight;
    const breadth = middle.x - top.x - longSlope * upperHeight;
    if (firstLine >= endLine || breadth === 0) return;
    this.touch(Math.min(top.x, middle.x, bottom.x), Math.max(top.x, middle.x, bottom.x), firstLine, endLine - 1);

    const { x: topX, y: topY, nearness: topNear, light: topLight, u: topU, v: topV } = top;
    const middleX = middle.x;
    const upperSlope = (middleX - topX) / upperHeight;
    const lowerSlope = (bottom.x - middleX) / (bottom.y - middle.y);
    const nearDown = (bottom.nearness - topNear) * perHeight;
    const lightDown = (bottom.light - topLight) * perHeight;
    const uDown = (bottom.u - topU) * perHeight;
    const vDown = (bottom.v - topV) * perHeight;
    const nearAcross = (middle.nearness - topNear - nearDown * upperHeight) / breadth;
    const lightAcross = (middle.light - topLight - lightDown * upperHeight) / breadth;
    const uAcross = (middle.u - topU - uDown * upperHeight) / breadth;
    const vAcross = (middle.v - topV - vDown * upperHeight) / breadth;
    const { data: texels, width: texelsAcross } = texture;
    const shades = SHADES;

    for (let line = firstLine; line < endLine; line++) {
      const down = (line + 0.5) / SAMPLES - topY;
      const stagger = STAGGER[line & (SAMPLES - 1)] ?? 0;
      const longX = topX + longSlope * down - stagger;
      const shortX =
        (down < upperHeight ? topX + upperSlope * down : middleX + lowerSlope * (down - upperHeight)) - stagger;
      const from = Math.max(0, Math.ceil(breadth > 0 ? longX : shortX) | 0);
      const to = Math.min(width, Math.ceil(breadth > 0 ? shortX : longX) | 0);
      const lineStart = (((line >> SAMPLE_BITS) * width) << SAMPLE_BITS) | (line & (SAMPLES - 1));
      for (let x = from; x < to; x++) {
        const sample = (lineStart + (x << SAMPLE_BITS)) | 0;
        const across = x - longX;
        const near = topNear + nearDown * down + nearAcross * across;
        if (near <= (nearness[sample] ?? 0)) continue;
        const u = (topU + uDown * down + uAcross * across) | 0;
        const v = (topV + vDown * down + vAcross * across) | 0;
        const texel = texels[(Math.imul(v, texelsAcross) + u) | 0] ?? 0;
        if (texel >>> 24 === OPAQUE) {
          nearness[sample] = near;
          colours[sample] = texel - (shades[(topLight + lightDown * down + lightAcross * across) | 0] ?? 0);
        } else {
          colours[sample] = over(texel, colours[sample] ?? 0);
        }
      }
    }
  }
}
