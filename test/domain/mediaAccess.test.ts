import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listMediaReferences } from '../../src/domain/admin/references';
import { indexEdition } from '../../src/domain/catalogue/catalogue';
import { applyVariant, VARIANTS } from '../../src/domain/catalogue/variant';
import { planClass } from '../../src/domain/classes/plan';
import { planRemainder } from '../../src/domain/classes/remainder';
import { getExerciseMedia } from '../../src/domain/downloads/exerciseMedia';
import { formatMediaUrl, getFreeMediaIds } from '../../src/domain/mediaAccess';
import { createInitialProgress } from '../../src/domain/player/playbackState';
import { anyAdaptationContext, anyExerciseId, anyExercises } from '../support/anyExercises';
import {
  createAuthoredExercise,
  createAuthoredProgramme,
  createAuthoredTerm,
  createAuthoredVariant,
  createCatalogue,
} from '../support/builders';

const EXERCISE = createAuthoredExercise({
  id: 'plie',
  alternateVideoId: 'video-plie-side',
  easierVariant: createAuthoredVariant('plie', { alternateVideoId: 'video-easier-plie-side' }),
});
const TERM = createAuthoredTerm();

/** The references come from the console's field table, so a new media field is covered as soon as it is declared. */
function createCase({ isFree = false, programme: programmeFields }) {
  const exercise = { ...EXERCISE, isFree };
  const programme = createAuthoredProgramme(programmeFields);
  return {
    freeIds: getFreeMediaIds(createCatalogue({ exercises: [exercise], programmes: [programme], terms: [TERM] })),
    references: [exercise, { ...programme, dayKeys: [] }, TERM].flatMap(listMediaReferences),
  };
}

const toIdSet = (references) => new Set(references.map(({ mediaId }) => mediaId));

test.each([
  ['is free', { isFree: true }],
  ['is in a free special', { programme: { kind: 'special', isFree: true, plan: [['plie']] } }],
  ['is on day 1 of a premium goal', { programme: { plan: [['plie'], []] } }],
  ['is on day 2 of a free goal', { programme: { isFree: true, plan: [[], ['plie']] } }],
])('every file is free when the exercise %s', (_, options) => {
  const { freeIds, references } = createCase(options);
  expect(freeIds).toEqual(toIdSet(references));
});

test.each([
  ['is in no class', {}],
  ['is in a premium special', { programme: { kind: 'special', plan: [['plie']] } }],
  ['is on day 2 of a premium goal', { programme: { plan: [[], ['plie']] } }],
])('only pictures are free when a premium exercise %s', (_, options) => {
  const { freeIds, references } = createCase(options);
  expect(freeIds).toEqual(toIdSet(references.filter(({ mediaType }) => mediaType === 'picture')));
});

test('a free programme that is not published frees no video', () => {
  const { freeIds } = createCase({ programme: { isFree: true, published: false, plan: [['plie']] } });
  expect(freeIds).not.toContain(EXERCISE.videoId);
});

const REQUEST = { source: 'goal', programmeId: 'goal', dayIndex: 1 };

/** A learner without Premium, and a catalogue with the free day `REQUEST`. */
const anyFreeContext = fc
  .tuple(anyExercises(40), fc.array(anyExerciseId, { maxLength: 8 }), anyAdaptationContext)
  .map(([exercises, otherIds, context]) => {
    const programmes = [createAuthoredProgramme({ id: 'goal' })];
    const days = [{ ...REQUEST, exerciseIds: ['e0', ...otherIds] }];
    const catalogue = indexEdition({ language: 'en', exercises, programmes, days, terms: [] });
    return { ...context, catalogue, enrollments: [], premium: false };
  });

function listProtectedIds({ plan }, { catalogue }) {
  const freeIds = getFreeMediaIds(catalogue);
  return plan.exercises
    .flatMap((exercise) => VARIANTS.map((variant) => getExerciseMedia(applyVariant(exercise, variant), 'en')))
    .flatMap(Object.values)
    .filter((mediaId) => !freeIds.has(mediaId));
}

test('a free day needs no token, however it is adapted', () => {
  fc.assert(
    fc.property(anyFreeContext, fc.dictionary(anyExerciseId, anyExerciseId), (context, swaps) => {
      expect(listProtectedIds(planClass({ ...REQUEST, swaps }, context), context)).toEqual([]);
    }),
  );
});

test('the remainder of a free day that was begun with Premium is locked if it needs a token', () => {
  fc.assert(
    fc.property(anyFreeContext, (context) => {
      const { plan } = planClass(REQUEST, { ...context, premium: true });
      const remainder = planRemainder({ ...plan, ...createInitialProgress(plan.exercises) }, context);
      fc.pre(remainder.status === 'ready');
      expect(listProtectedIds(remainder, context)).toEqual([]);
    }),
  );
});

test('a media URL has every occurrence of a placeholder filled in', () => {
  expect(formatMediaUrl('https://media.test/{id}/{id}?token={token}', 'plie', 'jwt')).toBe(
    'https://media.test/plie/plie?token=jwt',
  );
});
