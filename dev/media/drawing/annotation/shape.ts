import type { SKRSContext2D } from '@napi-rs/canvas';
import { Vector2, type Box2, type Vector3 } from 'three';
import type { Camera } from '../camera';
import type { Size } from '../raster/pixels';

/** The dancer is drawn between the two layers. */
export type Layer = 'background' | 'foreground';

/** One part of an annotation, in pixels. */
export interface Shape {
  layer: Layer;
  bounds: Box2;
  draw: (context: SKRSContext2D) => void;
}

export const COLOURS = { neutral: '#0B6E99', correct: '#1E7F4F', wrong: '#D02A20', halo: '#FFFFFF' };

/** The side of each top corner that the player's countdown and count cover, as a fraction of the shorter side. */
export const RESERVED_CORNER_RATIO = 0.22;

/** Annotations are sized in hundredths of the picture's mean side, so they weigh the same at any zoom. */
export function getUnitPixels({ width, height }: Size): number {
  return Math.sqrt(width * height) / 100;
}

export function projectPoint(point: Vector3, { projection }: Camera): Vector2 {
  return new Vector2().copy(point.clone().applyMatrix4(projection));
}
