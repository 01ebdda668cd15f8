import type { ExerciseEntry } from '../../../content/entry';
import { perform } from '../dancer/perform';
import type { CameraAngle } from '../dancer/performance';
import { renderClip } from './clip';

export function renderVideo(entry: ExerciseEntry, angle?: CameraAngle): Promise<Uint8Array> {
  return renderClip(perform(entry, angle));
}
