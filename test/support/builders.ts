import { indexEdition } from '../../src/domain/catalogue/catalogue';
import { createEdition } from '../../src/domain/catalogue/edition';

let serial = 0;

const words = (text) => ({ en: text, nl: `${text} (nl)`, ru: `${text} (ru)` });

/** An exercise as an editor publishes it. */
export function createAuthoredExercise({ id = `exercise-${++serial}`, ...overrides } = {}) {
  return {
    id,
    title: words(`Title of ${id}`),
    kind: 'drill',
    aliases: [],
    termIds: [],
    setup: words(`Set-up of ${id}`),
    easier: words(`Easier ${id}`),
    mistake: null,
    easierVariant: null,
    cues: [{ atSec: 8, text: words(`Cue of ${id}`) }],
    bodyParts: ['legs'],
    level: 'beginner',
    phase: 'warmUp',
    usesBarre: false,
    position: 'standing',
    cautions: [],
    durationSec: 60,
    twoSided: false,
    sides: [],
    metre: '4/4',
    tempoBpm: 60,
    videoId: `video-${id}`,
    alternateVideoId: null,
    posterId: `poster-${id}`,
    voiceTrackIds: { en: `voice-${id}-en`, nl: `voice-${id}-nl`, ru: `voice-${id}-ru` },
    musicTrackId: `piano-${id}`,
    isFree: false,
    ...overrides,
  };
}

/** An exercise as the app receives it. */
export function createExercise({ id = undefined, ...overrides } = {}) {
  const [exercise] = createEdition({ exercises: [createAuthoredExercise({ id })], programmes: [] }, 'en').exercises;
  return { ...exercise, ...overrides };
}

/** The easier variant of the exercise `id`, as an editor publishes it. */
export function createAuthoredVariant(id, overrides = {}) {
  const { setup, cues, position, cautions, videoId, alternateVideoId, posterId, voiceTrackIds } =
    createAuthoredExercise({ id: `easier-${id}` });
  return { setup, cues, position, cautions, videoId, alternateVideoId, posterId, voiceTrackIds, ...overrides };
}

/** An exercise as the app receives it, with an easier variant that has `variantOverrides`. */
export function createExerciseWithVariant({ id = `exercise-${++serial}`, ...overrides } = {}, variantOverrides = {}) {
  const authored = createAuthoredExercise({ id, easierVariant: createAuthoredVariant(id, variantOverrides) });
  const [exercise] = createEdition({ exercises: [authored], programmes: [] }, 'en').exercises;
  return { ...exercise, ...overrides };
}

export function createAuthoredProgramme({ id = `programme-${++serial}`, plan = [[]], ...overrides } = {}) {
  return {
    id,
    kind: 'goal',
    title: words(`Title of ${id}`),
    description: words(`Description of ${id}`),
    coverId: `cover-${id}`,
    level: 'beginner',
    days: plan.length,
    minutesPerDay: 5,
    daysPerWeek: 7,
    nextProgrammeId: null,
    rank: 0,
    interest: null,
    split: null,
    timeOfDay: null,
    isFree: false,
    published: true,
    plan,
    dayTitles: [],
    ...overrides,
  };
}

export function createAuthoredTerm({ id = `term-${++serial}`, ...overrides } = {}) {
  return {
    id,
    name: words(`Name of ${id}`),
    aliases: [],
    french: '',
    pronunciation: { en: '' },
    meaning: words(`Meaning of ${id}`),
    pictureId: `picture-${id}`,
    section: 'basics',
    rank: 0,
    lessonId: null,
    prerequisiteIds: [],
    ...overrides,
  };
}

/** Five one-minute exercises, the first of them free, in two goals of 14 days, a free special and a premium one. */
export function createAuthoredCatalogue() {
  const exercises = [1, 2, 3, 4, 5].map((n) => createAuthoredExercise({ id: `step-${n}`, isFree: n === 1 }));
  const day = exercises.map(({ id }) => id);
  const fortnight = Array.from({ length: 14 }, () => day);
  return {
    exercises,
    programmes: [
      createAuthoredProgramme({ id: 'splits', plan: fortnight, interest: 'splits', split: 'front' }),
      createAuthoredProgramme({ id: 'posture', plan: fortnight, interest: 'posture' }),
      createAuthoredProgramme({ id: 'morning', kind: 'special', plan: [day], timeOfDay: 'morning', isFree: true }),
      createAuthoredProgramme({ id: 'bedtime', kind: 'special', plan: [day], timeOfDay: 'evening' }),
    ],
    terms: [],
  };
}

export function createCatalogue(authored = createAuthoredCatalogue(), language = 'en') {
  return indexEdition(createEdition(authored, language));
}

export function createLog({ localDate = '2027-03-01', ...overrides } = {}) {
  return {
    id: `log-${++serial}`,
    source: 'custom',
    programmeId: null,
    dayIndex: null,
    enrollmentId: null,
    startedAt: `${localDate}T08:00:00.000Z`,
    localDate,
    durationSec: 300,
    exerciseIds: ['step-1', 'step-2', 'step-3', 'step-4', 'step-5'],
    exercisesDone: 5,
    completed: true,
    advanced: false,
    finished: false,
    ...overrides,
  };
}

export function createSubscription(overrides = {}) {
  const expiresAt = '2099-01-01T00:00:00.000Z';
  return { status: 'active', planId: 'y1', expiresAt, introUsed: true, suspension: null, ...overrides };
}

export function createMeasurement(overrides = {}) {
  return { id: '2027-03-01', leftMm: null, rightMm: null, sideMm: null, ...overrides };
}
