import type { ExerciseEntry } from '../../../content/entry';
import type { CoverStyle } from '../../../content/programmes/entry';
import { createPerformance } from '../dancer/perform';
import { COVER, POSTER, renderStill } from './still';

// Re-exported so that the renderer version of pictures, which is this module's hash, covers it.
export { drawIllustration } from '../glossary/illustration';

export function renderPoster(entry: ExerciseEntry): Promise<Uint8Array> {
  return renderStill(createPerformance(entry), POSTER);
}

export function renderCover(entry: ExerciseEntry, style: CoverStyle): Promise<Uint8Array> {
  return renderStill(createPerformance(entry), COVER, style);
}
