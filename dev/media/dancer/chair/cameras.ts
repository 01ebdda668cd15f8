import type { ExerciseEntry } from '../../../../content/entry';
import type { Timeline } from '../../../../content/timeline';
import type { View } from '../performance';
import { isFromBehind, resolveEntryView } from '../views';

/** Returns the cameras of `entry` that show her legs, the main one first, as they see the solved dancer. */
export function listLegViews(entry: ExerciseEntry, { lessonSegments = [] }: Timeline): View[] {
  const { view, alternateView = view } = entry.movement;
  return [...new Set([view, alternateView, ...lessonSegments.map((segment) => segment.view ?? view)])]
    .map((spec) => resolveEntryView(entry, spec))
    .filter(({ closeUp = 'feet' }) => closeUp === 'feet')
    .map(toSolvedView);
}

/** She is mirrored for a camera behind her, which is equivalent to negating its yaw. The conversion is its own inverse. */
export function toSolvedView(view: View): View {
  return isFromBehind(view) ? { ...view, yaw: -view.yaw } : view;
}
