import { type Corner, type Picture, markDirty } from './picture';
import { over, type Pixels } from './pixels';
import { SHADES } from './shading';

const OPAQUE = 255;

/** Sheer texels tint what is already there and hide nothing, so sheer cloth is filled last. */
export function fillTriangle(picture: Picture, a: Corner, b: Corner, c: Corner, texture: Pixels) {
  const upper = a.y < b.y ? a : b;
  const lower = a.y < b.y ? b : a;
  if (c.y < upper.y) scan(picture, c, upper, lower, texture);
  else if (c.y < lower.y) scan(picture, upper, c, lower, texture);
  else scan(picture, upper, lower, c, texture);
}

/** The first pixel after a place, kept between 0 and `limit`. */
function pixelAfter(place: number, limit: number) {
  return Math.min(limit, Math.max(0, (place + 1) | 0));
}

/** The renderer's inner loop, which is why it is one function on plain numbers. */
function scan(picture: Picture, top: Corner, middle: Corner, bottom: Corner, texture: Pixels) {
  const { data, nearness, width, height } = picture;
  const firstRow = pixelAfter(top.y, height);
  const endRow = pixelAfter(bottom.y, height);
  if (firstRow === endRow) return;

  const { x: topX, y: topY, nearness: topNear, light: topLight, u: topU, v: topV } = top;
  const middleX = middle.x;
  markDirty(
    picture,
    Math.min(topX | 0, middleX | 0, bottom.x | 0),
    Math.max(topX | 0, middleX | 0, bottom.x | 0),
    firstRow,
    endRow - 1,
  );
  const upperHeight = middle.y - topY;
  const perHeight = 1 / (bottom.y - topY);
  const longSlope = (bottom.x - topX) * perHeight;
  const upperSlope = (middleX - topX) / upperHeight;
  const lowerSlope = (bottom.x - middleX) / (bottom.y - middle.y);
  const perBreadth = 1 / (middleX - topX - longSlope * upperHeight);

  const nearDown = (bottom.nearness - topNear) * perHeight;
  const lightDown = (bottom.light - topLight) * perHeight;
  const uDown = (bottom.u - topU) * perHeight;
  const vDown = (bottom.v - topV) * perHeight;
  const nearAcross = (middle.nearness - topNear - nearDown * upperHeight) * perBreadth;
  const lightAcross = (middle.light - topLight - lightDown * upperHeight) * perBreadth;
  const uAcross = (middle.u - topU - uDown * upperHeight) * perBreadth;
  const vAcross = (middle.v - topV - vDown * upperHeight) * perBreadth;
  const { data: texels, width: texelsAcross } = texture;
  const shades = SHADES;

  for (let row = firstRow; row < endRow; row++) {
    const down = row - topY;
    const longX = topX + longSlope * down;
    const shortX = down <= upperHeight ? topX + upperSlope * down : middleX + lowerSlope * (down - upperHeight);
    const from = pixelAfter(perBreadth > 0 ? longX : shortX, width);
    const to = pixelAfter(perBreadth > 0 ? shortX : longX, width);
    const across = from - longX;
    let near = topNear + nearDown * down + nearAcross * across;
    let light = topLight + lightDown * down + lightAcross * across;
    let u = topU + uDown * down + uAcross * across;
    let v = topV + vDown * down + vAcross * across;
    for (let pixel = row * width + from, end = row * width + to; pixel < end; pixel++) {
      if (near > (nearness[pixel] ?? 0)) {
        const texel = texels[(Math.imul(v, texelsAcross) + (u | 0)) | 0] ?? 0;
        if (texel >>> 24 === OPAQUE) {
          nearness[pixel] = near;
          data[pixel] = texel - (shades[light | 0] ?? 0);
        } else {
          data[pixel] = over(texel, data[pixel] ?? 0);
        }
      }
      near += nearAcross;
      light += lightAcross;
      u += uAcross;
      v += vAcross;
    }
  }
}
