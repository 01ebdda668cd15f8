import type { ExerciseEntry } from '../../../content/entry';
import { perform } from '../dancer/perform';
import { filmClip } from './clip';

export function renderVideo(entry: ExerciseEntry): Promise<Uint8Array> {
  return filmClip(perform(entry));
}
