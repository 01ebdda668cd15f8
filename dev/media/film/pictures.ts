import type { ExerciseEntry } from '../../../content/entry';
import type { CoverStyle } from '../../../content/programmes/entry';
import { perform } from '../dancer/perform';
import { COVER, POSTER, renderStill } from './still';

// Re-exported so that the renderer version of pictures, which is this module's hash, covers it.
export { drawIllustration } from '../glossary/illustration';

export function renderPoster(entry: ExerciseEntry): Promise<Uint8Array> {
  return renderStill(perform(entry), POSTER);
}

export function renderCover(entry: ExerciseEntry, style: CoverStyle): Promise<Uint8Array> {
  return renderStill(perform(entry), COVER, style);
}
