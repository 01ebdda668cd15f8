import type { Movement, ViewName } from '../../../content/movement/movement';
import type { View } from './performance';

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

export function resolveView(view: Movement['view'], isStanding: boolean): View {
  const eyeLevel = isStanding ? PITCH.standing : PITCH.floor;
  if (typeof view !== 'string') return { pitch: eyeLevel, ...view };
  return { yaw: YAWS[view], pitch: view === 'above' ? PITCH.above : eyeLevel };
}
