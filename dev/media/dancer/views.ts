import type { Vector3 } from 'three';
import type { ExerciseEntry } from '../../../content/entry';
import type { CloseUp, ViewName, ViewSpec } from '../../../content/movement/movement';
import { getViewRotation } from '../drawing/camera';
import { Z } from './body/geometry';
import type { CameraAngle, View } from './performance';

const YAWS: Record<ViewName, number> = {
  front: 0,
  diagonal: 42,
  side: 80,
  otherDiagonal: -42,
  otherSide: -80,
  back: 180,
  above: 62,
};
const PITCH = { standing: 5, floor: 12, above: 36 };
const MIN_CLOSE_UP_PITCH: Record<CloseUp, number> = { feet: 14, upperBody: 0, hands: 0 };
const MIN_REAR_YAW = 135;

export function resolveView(spec: ViewSpec, isOffFloor: boolean): View {
  const eyeLevel = isOffFloor ? PITCH.standing : PITCH.floor;
  if (typeof spec === 'string') return { yaw: YAWS[spec], pitch: spec === 'above' ? PITCH.above : eyeLevel };
  return { pitch: Math.max(eyeLevel, spec.closeUp ? MIN_CLOSE_UP_PITCH[spec.closeUp] : 0), ...spec };
}

/** Resolves any camera of `entry`. `spec` defaults to the main view, and a bare close-up keeps that view's yaw. */
export function resolveEntryView(
  { movement, position }: ExerciseEntry,
  spec: ViewSpec | CloseUp = movement.view,
): View {
  const isOffFloor = position === 'standing' || movement.keys.some(({ pose }) => pose.onChair);
  if (!isCloseUp(spec)) return resolveView(spec, isOffFloor);
  const { yaw, pitch } = resolveView(movement.view, isOffFloor);
  return { yaw, pitch: Math.max(pitch, MIN_CLOSE_UP_PITCH[spec]), closeUp: spec };
}

export function getAngleView(entry: ExerciseEntry, angle: CameraAngle): View {
  return resolveEntryView(entry, angle === 'main' ? entry.movement.view : entry.movement.alternateView);
}

/** Includes a camera behind her head when she lies on her back, which also exchanges right and left on the screen. */
export function isFromBehind({ yaw }: View): boolean {
  return Math.abs(yaw) >= MIN_REAR_YAW;
}

/** A unit vector towards the camera. */
export function getLineOfSight(view: View): Vector3 {
  return Z.clone().applyMatrix4(getViewRotation(view).invert());
}

function isCloseUp(spec: ViewSpec | CloseUp): spec is CloseUp {
  return typeof spec === 'string' && spec in MIN_CLOSE_UP_PITCH;
}
