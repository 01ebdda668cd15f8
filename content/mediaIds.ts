import * as v from 'valibot';
import { MAX_EXERCISE_SEC, MIN_EXERCISE_SEC } from '../src/domain/catalogue/exercise';
import type { Language } from '../src/domain/language';
import { createIntegerSchema } from '../src/domain/values';
import type { ExerciseEntry } from './entry';
import { MEDIA_REVISIONS } from './mediaRevisions';
import { isMusicStyle, MUSIC_STYLES, type MusicStyle } from './music';
import type { Timeline } from './timeline';

// These depend on the item's id alone, so filmed and recorded media can replace the samples id by id.
export const getVideoId = (exerciseId: string) => `video-${exerciseId}`;
export const getPosterId = (exerciseId: string) => `poster-${exerciseId}`;
export const getVoiceId = (exerciseId: string, language: Language) => `voice-${language}-${exerciseId}`;
export const getCoverId = (programmeId: string) => `cover-${programmeId}`;
export const getTermPictureId = (termId: string) => `term-${termId}`;

export const getVariantName = ({ id, standard }: ExerciseEntry) => (standard ? `easier-${id}` : id);

/** The media of one variant. Its ids are those of an exercise named `getVariantName(entry)`, plus any revision. */
export function getVariantMediaIds(entry: ExerciseEntry) {
  const variantName = getVariantName(entry);
  const revision = MEDIA_REVISIONS[variantName];
  const name = revision ? `${variantName}-r${revision}` : variantName;
  return {
    videoId: getVideoId(name),
    alternateVideoId: entry.movement.alternateView ? getVideoId(`alt-${name}`) : null,
    posterId: getPosterId(name),
    voiceTrackIds: { en: getVoiceId(name, 'en'), nl: getVoiceId(name, 'nl'), ru: getVoiceId(name, 'ru') },
  };
}

/** The input of a piano track. Exercises that agree on it share one track. */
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
export function formatPianoId(accompaniment: Accompaniment): string {
  const { style, piece, bpm, preparationCounts, sideCounts, changeCounts, durationSec } = accompaniment;
  return `piano-${style}${piece}-${bpm}bpm-${preparationCounts}-${sideCounts}-${changeCounts}-${durationSec}s`;
}

const PIANO_ID =
  /^piano-(?<style>[a-z]+)(?<piece>\d+)-(?<bpm>\d+)bpm-(?<preparationCounts>\d+)-(?<sideCounts>\d+)-(?<changeCounts>\d+)-(?<durationSec>\d+)s$/;
const MAX_COUNTS = 2400;

const createDigitsSchema = (min: number, max: number) =>
  v.pipe(v.string(), v.transform(Number), createIntegerSchema(min, max));
const AccompanimentSchema = v.pipe(
  v.object({
    style: v.custom<MusicStyle>(isMusicStyle),
    piece: createDigitsSchema(1, Infinity),
    bpm: createDigitsSchema(30, 240),
    preparationCounts: createDigitsSchema(0, MAX_COUNTS),
    sideCounts: createDigitsSchema(1, MAX_COUNTS),
    changeCounts: createDigitsSchema(0, MAX_COUNTS),
    durationSec: createDigitsSchema(MIN_EXERCISE_SEC, MAX_EXERCISE_SEC),
  }),
  v.check(({ style, piece }) => piece <= MUSIC_STYLES[style].pieces),
);

/** Parses any valid piano id, so that a catalogue published from older content keeps its music. */
export function parsePianoId(id: string): Accompaniment | undefined {
  const result = v.safeParse(AccompanimentSchema, PIANO_ID.exec(id)?.groups);
  return result.success ? result.output : undefined;
}
