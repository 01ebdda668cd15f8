import type { ExerciseEntry } from '../../../content/entry';
import type { CloseUp, ViewName, ViewSpec } from '../../../content/movement/movement';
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

export function resolveView(spec: ViewSpec, isStanding: boolean): View {
  const eyeLevel = isStanding ? PITCH.standing : PITCH.floor;
  if (typeof spec === 'string') return { yaw: YAWS[spec], pitch: spec === 'above' ? PITCH.above : eyeLevel };
  return { pitch: Math.max(eyeLevel, spec.closeUp ? MIN_CLOSE_UP_PITCH[spec.closeUp] : 0), ...spec };
}

/** Resolves any camera of `entry`. `spec` defaults to the main view, and a bare close-up keeps that view's yaw. */
export function resolveEntryView(
  { movement, position }: ExerciseEntry,
  spec: ViewSpec | CloseUp = movement.view,
): View {
  const isStanding = position === 'standing';
  if (!isCloseUp(spec)) return resolveView(spec, isStanding);
  const { yaw, pitch } = resolveView(movement.view, isStanding);
  return { yaw, pitch: Math.max(pitch, MIN_CLOSE_UP_PITCH[spec]), closeUp: spec };
}

export function getAngleView(entry: ExerciseEntry, angle: CameraAngle): View {
  return resolveEntryView(entry, angle === 'main' ? entry.movement.view : entry.movement.alternateView);
}

/** When she lies down, the same yaw looks along her body and not at her back. */
export function isFromBehind({ position }: ExerciseEntry, { yaw }: View): boolean {
  return position !== 'lying' && Math.abs(yaw) >= MIN_REAR_YAW;
}

function isCloseUp(spec: ViewSpec | CloseUp): spec is CloseUp {
  return typeof spec === 'string' && spec in MIN_CLOSE_UP_PITCH;
}
