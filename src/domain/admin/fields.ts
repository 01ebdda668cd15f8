import { AuthoredExerciseSchema } from '../catalogue/exercise';
import { AuthoredProgrammeSchema } from '../catalogue/programme';
import { AuthoredTermSchema } from '../catalogue/term';
import type { Language } from '../language';
import {
  CueSchema,
  DayTitleSchema,
  type DraftExercise,
  type DraftProgramme,
  type DraftTerm,
  type DraftVariant,
  type TextSchema,
} from './draftSchemas';
import type { Fields, TextField } from './fieldTypes';
import type { ItemKind } from './item';
import * as names from './valueNames';

function describeText(label: string, schema: TextSchema): TextField {
  const [, , { requirement: maxLength }] = schema.entries.en.pipe;
  return { type: 'text', label, maxLength };
}

function describeVoice(language: Language) {
  return { type: 'value', label: `${names.LANGUAGE_NAMES[language]} voice`, mediaType: 'voice' } as const;
}

function formatSides(sides: DraftExercise['sides']): string {
  return sides.map(({ fromSec, toSec }) => `${fromSec}–${toSec} s`).join(', ');
}

const exercise = AuthoredExerciseSchema.entries;
const programme = AuthoredProgrammeSchema.entries;
const term = AuthoredTermSchema.entries;

const VARIANT_FIELDS = {
  setup: describeText('How to begin', exercise.setup),
  cues: {
    type: 'list',
    label: 'Cues',
    elementLabel: 'Cue',
    contentField: 'text',
    sortField: 'atSec',
    fields: { atSec: { type: 'value', label: 'At second' }, text: describeText('', CueSchema.entries.text) },
  },
  position: { type: 'value', label: 'Position', names: names.POSITION_NAMES },
  cautions: { type: 'set', label: 'Cautions', names: names.CAUTION_NAMES },
  videoId: { type: 'value', label: 'Video', mediaType: 'video' },
  alternateVideoId: { type: 'value', label: 'Second angle', mediaType: 'video' },
  posterId: { type: 'value', label: 'Picture', mediaType: 'picture' },
  voiceTrackIds: {
    type: 'group',
    label: '',
    fields: { en: describeVoice('en'), nl: describeVoice('nl'), ru: describeVoice('ru') },
  },
} satisfies Fields<keyof DraftVariant>;

export const EXERCISE_FIELDS = {
  title: describeText('Title', exercise.title),
  kind: { type: 'value', label: 'Kind', names: names.EXERCISE_KIND_NAMES },
  aliases: { type: 'set', label: 'Other names' },
  termIds: { type: 'set', label: 'Terms', target: 'terms' },
  mistake: describeText('Mistake to avoid', exercise.mistake.wrapped.wrapped),
  ...VARIANT_FIELDS,
  musicTrackId: { type: 'value', label: 'Piano', mediaType: 'music' },
  durationSec: { type: 'value', label: 'Length in seconds' },
  twoSided: { type: 'value', label: 'Done on both sides', names: names.BOOLEAN_NAMES },
  sides: { type: 'value', label: 'Timing of the movement', format: formatSides },
  metre: { type: 'value', label: 'Metre', names: names.METRE_NAMES },
  tempoBpm: { type: 'value', label: 'Beats a minute' },
  level: { type: 'value', label: 'Level', names: names.LEVEL_NAMES },
  phase: { type: 'value', label: 'Place in a class', names: names.PHASE_NAMES },
  bodyParts: { type: 'set', label: 'Body parts', names: names.BODY_PART_NAMES },
  usesBarre: { type: 'value', label: 'The dancer holds a barre', names: names.BOOLEAN_NAMES },
  isFree: { type: 'value', label: 'Free for everyone', names: names.BOOLEAN_NAMES },
  easier: describeText('How to make it easier', exercise.easier),
  easierVariant: { type: 'group', label: 'Easier variant', fields: VARIANT_FIELDS },
} satisfies Fields<Exclude<keyof DraftExercise, 'id'>>;

/** `plan` describes the days as `toTree` combines them. `days` and `minutesPerDay` are derived from it. */
export const PROGRAMME_FIELDS = {
  title: describeText('Title', programme.title),
  description: describeText('Description', programme.description),
  kind: { type: 'value', label: 'Kind', names: names.PROGRAMME_KIND_NAMES },
  level: EXERCISE_FIELDS.level,
  plan: {
    type: 'list',
    label: 'Order of the days',
    elementLabel: 'Day',
    contentField: 'exerciseIds',
    fields: {
      title: describeText('Title', DayTitleSchema),
      exerciseIds: { type: 'sequence', label: 'Exercises', target: 'exercises' },
    },
  },
  daysPerWeek: { type: 'value', label: 'Days a week' },
  nextProgrammeId: { type: 'value', label: 'Next course', target: 'programmes' },
  coverId: { type: 'value', label: 'Cover picture', mediaType: 'picture' },
  rank: { type: 'value', label: 'Order in the list' },
  interest: { type: 'value', label: 'Suggested for', names: names.INTEREST_NAMES },
  split: { type: 'value', label: 'Split to measure', names: names.SPLIT_NAMES },
  timeOfDay: { type: 'value', label: 'Suggested in the', names: names.TIME_OF_DAY_NAMES },
  isFree: EXERCISE_FIELDS.isFree,
  published: { type: 'value', label: 'Shown to learners', names: names.BOOLEAN_NAMES },
} satisfies Fields<Exclude<keyof DraftProgramme, 'id' | 'dayTitles' | 'dayKeys' | 'days' | 'minutesPerDay'>>;

export const TERM_FIELDS = {
  name: describeText('Name', term.name),
  french: { type: 'value', label: 'French name' },
  pronunciation: describeText('Pronunciation', term.pronunciation),
  meaning: describeText('Meaning', term.meaning),
  aliases: EXERCISE_FIELDS.aliases,
  lessonId: { type: 'value', label: 'Lesson', target: 'exercises' },
  prerequisiteIds: { type: 'set', label: 'Learn first', target: 'terms' },
  pictureId: VARIANT_FIELDS.posterId,
  section: { type: 'value', label: 'Section', names: names.TERM_SECTION_NAMES },
  rank: { type: 'value', label: 'Order in the section' },
} satisfies Fields<Exclude<keyof DraftTerm, 'id'>>;

/** The one description of each kind's editable fields. Merging, diffs, translation status and spreadsheets read it. */
export const ITEM_FIELDS: Record<ItemKind, Fields> = {
  exercises: EXERCISE_FIELDS,
  programmes: PROGRAMME_FIELDS,
  terms: TERM_FIELDS,
};
