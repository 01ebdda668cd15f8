import type { Direction } from './pose';

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

export function unit([out, up, forward]: Direction): Direction {
  const length = Math.hypot(out, up, forward);
  return [out / length, up / length, forward / length];
}

export function dot(a: Direction, b: Direction): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

export function addScaled(a: Direction, b: Direction, times: number): Direction {
  return [a[0] + b[0] * times, a[1] + b[1] * times, a[2] + b[2] * times];
}

export function degreesBetween(a: Direction, b: Direction): number {
  return toDegrees(2 * Math.asin(Math.hypot(...addScaled(unit(a), unit(b), -1)) / 2));
}
