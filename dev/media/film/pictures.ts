import { createHash } from 'node:crypto';
import type { ExerciseEntry } from '../../../content/entry';
import { perform } from '../dancer/perform';
import { LIGHTS } from '../drawing/scenery/light';
import { COVER, renderStill, POSTER } from './still';

/** Follows from the id alone, so a cover keeps its light when other programmes come and go. */
function lightFor(programmeId: string) {
  const lights = Object.values(LIGHTS);
  return lights[createHash('sha256').update(programmeId).digest().readUInt32BE() % lights.length] ?? LIGHTS.day;
}

export function renderPoster(entry: ExerciseEntry) {
  return renderStill(perform(entry), POSTER, LIGHTS.day);
}

export function renderCover(entry: ExerciseEntry, programmeId: string) {
  return renderStill(perform(entry), COVER, lightFor(programmeId));
}
