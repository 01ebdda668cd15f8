import type { ExerciseEntry } from '../../../content/entry';
import { perform } from '../dancer/perform';
import { renderClip } from './clip';

export function renderVideo(entry: ExerciseEntry): Promise<Uint8Array> {
  return renderClip(perform(entry));
}
