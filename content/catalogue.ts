import type { AuthoredCatalogue } from '../src/domain/catalogue/edition';
import type { AuthoredExercise } from '../src/domain/catalogue/exercise';
import type { AuthoredProgramme } from '../src/domain/catalogue/programme';
import type { ExerciseEntry } from './entry';
import { EXERCISE_ENTRIES } from './exercises';
import { getCoverId, formatPianoId, getPosterId, getVideoId, getVoiceId } from './mediaIds';
import { MUSIC_STYLES } from './music';
import { PROGRAMME_ENTRIES } from './programmes';
import type { ProgrammeEntry } from './programmes/entry';
import { choosePieces } from './repertoire';
import { computeTimeline } from './timeline';

/** Leaves an editor room to place a new programme between two others. */
const RANK_STEP = 10;

/** Everything in content/, in the form that the admin API takes. */
export function starterCatalogue(): AuthoredCatalogue {
  const pieces = choosePieces(EXERCISE_ENTRIES, PROGRAMME_ENTRIES);
  return {
    exercises: EXERCISE_ENTRIES.map((entry) => authoredExercise(entry, pieces.get(entry.id))),
    programmes: PROGRAMME_ENTRIES.map((entry, index) => authoredProgramme(entry, (index + 1) * RANK_STEP)),
  };
}

function authoredExercise(entry: ExerciseEntry, piece = 1): AuthoredExercise {
  const { id, title, setup, easier, bodyParts, level, phase, position, cautions, music } = entry;
  const timeline = computeTimeline(entry);
  return {
    id,
    kind: 'drill',
    title,
    aliases: entry.aliases ?? [],
    termIds: entry.termIds ?? [],
    setup,
    easier,
    mistake: null,
    easierVariant: null,
    cues: timeline.cues,
    bodyParts,
    level,
    phase,
    usesBarre: entry.movement.barre !== undefined,
    position,
    cautions,
    durationSec: timeline.durationSec,
    twoSided: entry.movement.twoSided ?? false,
    sides: timeline.sides,
    metre: MUSIC_STYLES[music.style].metre,
    tempoBpm: music.bpm,
    videoId: getVideoId(id),
    alternateVideoId: null,
    posterId: getPosterId(id),
    voiceTrackIds: { en: getVoiceId(id, 'en'), nl: getVoiceId(id, 'nl'), ru: getVoiceId(id, 'ru') },
    musicTrackId: formatPianoId({ ...timeline, ...music, piece }),
    isFree: entry.isFree ?? false,
  };
}

function authoredProgramme({ coverExerciseId, ...entry }: ProgrammeEntry, rank: number): AuthoredProgramme {
  return {
    interest: null,
    split: null,
    timeOfDay: null,
    isFree: false,
    daysPerWeek: 7,
    nextProgrammeId: null,
    dayTitles: [],
    ...entry,
    coverId: getCoverId(entry.id),
    days: entry.plan.length,
    rank,
    published: true,
  };
}
