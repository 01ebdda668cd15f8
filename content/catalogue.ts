import type { AuthoredCatalogue } from '../src/domain/catalogue/edition';
import type { AuthoredExercise } from '../src/domain/catalogue/exercise';
import type { AuthoredProgramme } from '../src/domain/catalogue/programme';
import type { AuthoredTerm } from '../src/domain/catalogue/term';
import { resolveEasierVariant } from './easierVariant';
import type { ExerciseEntry, Translations } from './entry';
import { EXERCISE_ENTRIES } from './exercises';
import type { LessonMistake } from './lesson';
import { formatPianoId, getCoverId, getTermPictureId, getVariantMediaIds } from './mediaIds';
import { MUSIC_STYLES } from './music';
import { PROGRAMME_ENTRIES } from './programmes';
import type { GoalEntry, ProgrammeEntry, SpecialEntry } from './programmes/entry';
import { choosePieces } from './repertoire';
import { TERM_ENTRIES } from './terms';
import { computeTimeline, type Timeline } from './timeline';

/** Leaves an editor room to place a new programme between two others. */
const RANK_STEP = 10;

/** Everything in content/, in the form that the admin API takes. */
export function buildStarterCatalogue(): AuthoredCatalogue {
  const programmes = PROGRAMME_ENTRIES.map((entry, index) => buildProgramme(entry, (index + 1) * RANK_STEP));
  const pieces = choosePieces(EXERCISE_ENTRIES, programmes);
  return {
    exercises: EXERCISE_ENTRIES.map((entry) => buildExercise(entry, pieces.get(entry.id))),
    programmes,
    terms: TERM_ENTRIES.map((entry, index) => buildTerm(entry, (index + 1) * RANK_STEP)),
  };
}

export function buildExercise(entry: ExerciseEntry, piece = 1): AuthoredExercise {
  const { id, title, easier, bodyParts, level, phase, music, movement, lesson } = entry;
  const timeline = computeTimeline(entry);
  const easierEntry = resolveEasierVariant(entry);
  return {
    id,
    kind: entry.kind ?? 'drill',
    title,
    aliases: entry.aliases ?? [],
    termIds: entry.termIds ?? [],
    ...buildVariant(entry, timeline),
    easier,
    easierVariant: easierEntry ? buildVariant(easierEntry, computeTimeline(easierEntry)) : null,
    mistake: lesson ? formatMistake(lesson.mistake) : null,
    bodyParts,
    level,
    phase,
    usesBarre: movement.barre !== undefined,
    durationSec: timeline.durationSec,
    twoSided: movement.twoSided ?? false,
    sides: timeline.sides,
    metre: MUSIC_STYLES[music.style].metre,
    tempoBpm: music.bpm,
    musicTrackId: formatPianoId({ ...timeline, ...music, piece }),
    isFree: entry.isFree ?? false,
  };
}

function buildVariant(entry: ExerciseEntry, { cues }: Timeline) {
  const { setup, position, cautions } = entry;
  return { setup, cues, position, cautions, ...getVariantMediaIds(entry) };
}

function formatMistake({ say, correction }: LessonMistake): Translations {
  return { en: `${say.en} ${correction.en}`, nl: `${say.nl} ${correction.nl}`, ru: `${say.ru} ${correction.ru}` };
}

function buildProgramme(entry: ProgrammeEntry, rank: number): AuthoredProgramme {
  const { id, kind, title, description, level, minutesPerDay, isFree = false } = entry;
  return {
    id,
    kind,
    title,
    description,
    level,
    minutesPerDay,
    isFree,
    ...(kind === 'goal' ? buildGoalFields(entry) : buildSpecialFields(entry)),
    coverId: getCoverId(id),
    rank,
    published: true,
  };
}

function buildGoalFields({ days, interest = null, split = null, daysPerWeek = 7, nextProgrammeId = null }: GoalEntry) {
  return {
    days: days.length,
    plan: days.map(({ exerciseIds }) => exerciseIds),
    dayTitles: days.map(({ title }) => title),
    interest,
    split,
    daysPerWeek,
    nextProgrammeId,
    timeOfDay: null,
  };
}

function buildSpecialFields({ exerciseIds, timeOfDay = null }: SpecialEntry) {
  return {
    days: 1,
    plan: [exerciseIds],
    dayTitles: [],
    interest: null,
    split: null,
    daysPerWeek: 7,
    nextProgrammeId: null,
    timeOfDay,
  };
}

function buildTerm(entry: (typeof TERM_ENTRIES)[number], rank: number): AuthoredTerm {
  return {
    aliases: [],
    french: '',
    pronunciation: { en: '' },
    prerequisiteIds: [],
    ...entry,
    pictureId: getTermPictureId(entry.id),
    lessonId: EXERCISE_ENTRIES.find(({ id }) => id === `${entry.id}-lesson`)?.id ?? null,
    rank,
  };
}
