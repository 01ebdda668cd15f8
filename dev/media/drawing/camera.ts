import { Euler, MathUtils, Matrix3, Matrix4, type Vector2 } from 'three';
import type { View } from '../dancer/performance';

/** Nothing stands further behind the origin than this, so nearness is always positive. */
const STAGE_DEPTH = 8;

/** A parallel projection: the dancer keeps her proportions wherever she is on the floor. */
export interface Camera {
  view: View;
  pixelsPerMetre: number;
  /** Turns a direction so that x is to the right, y is up and z is towards the viewer. */
  rotation: Matrix3;
  /** Takes a place to its pixel in x and y, and its nearness in z. */
  projection: Matrix4;
}

export function getViewRotation({ yaw, pitch }: View) {
  return new Matrix4().makeRotationFromEuler(new Euler(MathUtils.degToRad(pitch), MathUtils.degToRad(yaw)));
}

/** `origin` is the pixel on which the world's origin falls. */
export function createCamera(view: View, origin: Vector2, pixelsPerMetre: number): Camera {
  const rotation = getViewRotation(view);
  const toPixels = new Matrix4()
    .makeScale(pixelsPerMetre, -pixelsPerMetre, 1)
    .setPosition(origin.x, origin.y, STAGE_DEPTH);
  return {
    view,
    pixelsPerMetre,
    rotation: new Matrix3().setFromMatrix4(rotation),
    projection: toPixels.multiply(rotation),
  };
}
