import type { ExerciseEntry } from '../../../content/entry';
import { createPerformance } from '../dancer/perform';
import type { CameraAngle } from '../dancer/performance';
import { renderClip } from './clip';

export function renderVideo(entry: ExerciseEntry, angle?: CameraAngle): Promise<Uint8Array> {
  return renderClip(createPerformance(entry, angle));
}
