import { Euler, MathUtils, Matrix3, Matrix4, type Vector2 } from 'three';
import type { View } from '../dancer/performance';

/** Nothing is further behind the origin than this, so projected z is always positive. */
const STAGE_DEPTH_METRES = 8;

/** An orthographic camera, so the dancer has one scale wherever she is on the floor. */
export interface Camera {
  view: View;
  pixelsPerMetre: number;
  /** Rotates a world direction so that x is to the right, y is up and z is towards the viewer. */
  rotation: Matrix3;
  /** Maps a world position to pixels in x and y, and to metres towards the viewer in z. */
  projection: Matrix4;
}

export function isSameOrMirroredView(first: View, second: View): boolean {
  return (
    Math.abs(first.yaw) === Math.abs(second.yaw) && first.pitch === second.pitch && first.closeUp === second.closeUp
  );
}

export function isSameView(first: View, second: View): boolean {
  return isSameOrMirroredView(first, second) && first.yaw === second.yaw && first.isSecondSide === second.isSecondSide;
}

export function getViewRotation({ yaw, pitch }: View): Matrix4 {
  return new Matrix4().makeRotationFromEuler(new Euler(MathUtils.degToRad(pitch), MathUtils.degToRad(yaw)));
}

/** `origin` is the pixel that the world's origin projects to. */
export function createCamera(view: View, origin: Vector2, pixelsPerMetre: number): Camera {
  const rotation = getViewRotation(view);
  const toPixels = new Matrix4()
    .makeScale(pixelsPerMetre, -pixelsPerMetre, 1)
    .setPosition(origin.x, origin.y, STAGE_DEPTH_METRES);
  return {
    view,
    pixelsPerMetre,
    rotation: new Matrix3().setFromMatrix4(rotation),
    projection: toPixels.multiply(rotation),
  };
}
