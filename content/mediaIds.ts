import type { Language } from '../src/domain/language';
import type { MusicStyle } from './music';
import type { Timeline } from './timeline';

// These depend on the item's id alone, so filmed and recorded media can replace the samples id by id.
export const videoIdOf = (exerciseId: string) => `video-${exerciseId}`;
export const posterIdOf = (exerciseId: string) => `poster-${exerciseId}`;
export const voiceIdOf = (exerciseId: string, language: Language) => `voice-${language}-${exerciseId}`;
export const coverIdOf = (programmeId: string) => `cover-${programmeId}`;

/** All that a pianist needs to know. Exercises that agree on it share one track. */
export interface Accompaniment extends Pick<
  Timeline,
  'preparationCounts' | 'sideCounts' | 'changeCounts' | 'durationSec'
> {
  style: MusicStyle;
  /** Its number within the style, from 1. */
  piece: number;
  bpm: number;
}

/** `piano-waltz3-90bpm-4-16-2-78s` is the third waltz, with 4 counts to prepare, 16 a side and 2 to change sides. */
export function pianoIdOf(accompaniment: Accompaniment): string {
  const { style, piece, bpm, preparationCounts, sideCounts, changeCounts, durationSec } = accompaniment;
  return `piano-${style}${piece}-${bpm}bpm-${preparationCounts}-${sideCounts}-${changeCounts}-${durationSec}s`;
}
