import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { isVariantAvailable } from '../../src/domain/adaptation/resolveVariant';
import { indexEdition } from '../../src/domain/catalogue/catalogue';
import { applyVariant, getVariantKey } from '../../src/domain/catalogue/variant';
import { planClass } from '../../src/domain/classes/plan';
import { createDownloadIndex } from '../../src/domain/downloads/downloadIndex';
import { estimateTransferBytes } from '../../src/domain/downloads/estimateBytes';
import { applyDownloadedMedia, getExerciseMedia } from '../../src/domain/downloads/exerciseMedia';
import { planDownload } from '../../src/domain/downloads/plan';
import { LANGUAGES } from '../../src/domain/language';
import { listVoiceSources } from '../../src/domain/player/trackSources';
import { anyExerciseId, anyExercises, anyAdaptationContext, isMarked } from '../support/anyExercises';
import {
  createAuthoredExercise,
  createAuthoredProgramme,
  createAuthoredVariant,
  createCatalogue,
  createExercise,
} from '../support/builders';
import { createAdaptationContext } from '../support/largeCatalogue';

const GOAL = { kind: 'goal', id: 'goal' };
const DAY_INDEXES = [1, 2, 3];

const anyLanguage = fc.constantFrom(...LANGUAGES);
const anyDay = fc.uniqueArray(anyExerciseId, { maxLength: 8 }).map((ids) => [...new Set(['e0', ...ids])]);
const anyPlanningContext = fc
  .tuple(anyExercises(40), fc.tuple(anyDay, anyDay, anyDay), anyAdaptationContext)
  .map(([exercises, plan, context]) => {
    const programmes = [createAuthoredProgramme({ id: GOAL.id, plan })];
    const days = plan.map((exerciseIds, index) => ({ programmeId: GOAL.id, dayIndex: index + 1, exerciseIds }));
    return {
      ...context,
      enrollments: [],
      catalogue: indexEdition({ language: 'en', exercises, programmes, days, terms: [] }),
    };
  });

const getDownloadKeys = (context) => [...planDownload(GOAL, context, []).variants.keys()];
const getDayKeys = (dayIndex, context) =>
  planClass({ source: 'goal', programmeId: GOAL.id, dayIndex }, context).slots.map(({ exercise, variant }) =>
    getVariantKey(exercise.id, variant),
  );

describe('planDownload', () => {
  test('holds each exercise of a subscriber’s adapted goal exactly once', () => {
    fc.assert(
      fc.property(anyPlanningContext, (context) => {
        const subscriber = { ...context, premium: true };
        const playedKeys = DAY_INDEXES.flatMap((dayIndex) =>
          getDayKeys(dayIndex, { ...subscriber, offlineKeys: null }),
        );
        expect(getDownloadKeys(subscriber)).toEqual([...new Set(playedKeys)]);
      }),
    );
  });

  test('holds only the free first day of a guest’s goal', () => {
    fc.assert(
      fc.property(anyPlanningContext, (context) => {
        const guest = { ...context, premium: false };
        expect(getDownloadKeys(guest)).toEqual(getDayKeys(1, { ...guest, offlineKeys: null }));
      }),
    );
  });

  test('makes every day play offline with the same variants and swaps as online', () => {
    fc.assert(
      fc.property(anyPlanningContext, fc.constantFrom(...DAY_INDEXES), (context, dayIndex) => {
        const online = { ...context, premium: true, offlineKeys: null };
        const offlineKeys = new Set(getDownloadKeys(online));
        expect(getDayKeys(dayIndex, { ...online, offlineKeys })).toEqual(getDayKeys(dayIndex, online));
      }),
    );
  });

  test('locks a premium exercise for a guest', () => {
    fc.assert(
      fc.property(anyPlanningContext, (context) => {
        const expected = context.premium || context.catalogue.getExercise('e0').isFree ? 'available' : 'locked';
        expect(planDownload({ kind: 'exercise', id: 'e0' }, context, []).status).toBe(expected);
      }),
    );
  });
});

describe('a complete download, after any change of choices', () => {
  const anyOfflineDay = fc
    .tuple(anyPlanningContext, anyAdaptationContext, fc.constantFrom(...DAY_INDEXES))
    .map(([downloadContext, laterChoices, dayIndex]) => {
      const { variants, substituteIds } = planDownload(GOAL, { ...downloadContext, premium: true }, []);
      const context = {
        ...downloadContext,
        ...laterChoices,
        premium: true,
        offlineKeys: new Set(variants.keys()),
        downloadedSubstituteIds: substituteIds,
      };
      return { context, slots: planClass({ source: 'goal', programmeId: GOAL.id, dayIndex }, context).slots };
    });

  test('plays every slot offline', () => {
    fc.assert(
      fc.property(anyOfflineDay, ({ context, slots }) => {
        expect(slots.filter(({ exercise, variant }) => !isVariantAvailable(exercise, variant, context))).toEqual([]);
      }),
    );
  });

  test('marks every slot that raises a concern as unsuited', () => {
    fc.assert(
      fc.property(anyOfflineDay, ({ context, slots }) => {
        const markedSlots = slots.filter(({ exercise, variant }) =>
          isMarked(applyVariant(exercise, variant), context.concerns),
        );
        expect(markedSlots.filter(({ change }) => change !== 'unsuited')).toEqual([]);
      }),
    );
  });
});

describe('estimateTransferBytes', () => {
  const context = createAdaptationContext({ catalogue: createCatalogue(), enrollments: [] });
  const estimate = (target, index = createDownloadIndex()) =>
    estimateTransferBytes(planDownload(target, context, []), index, 'en');

  test('counts the five minutes of exercises that a goal repeats once', () => {
    expect(estimate({ kind: 'goal', id: 'splits' }) / 1e6).toBeCloseTo(9, 0);
  });

  test('leaves out a file that is on the device', () => {
    const target = { kind: 'exercise', id: 'step-1' };
    const index = { ...createDownloadIndex(), fileSizes: { 'video-step-1': 1 } };
    expect(estimate(target, index)).toBeLessThan(estimate(target) / 2);
  });
});

describe('offline playback', () => {
  test('uses the substitute in a format 1 download for an exercise that has since gained a variant', () => {
    const exercises = [
      createAuthoredExercise({ id: 'plie', cautions: ['knees'], easierVariant: createAuthoredVariant('plie') }),
      createAuthoredExercise({ id: 'march' }),
    ];
    const catalogue = createCatalogue({ exercises, programmes: [] });
    const context = createAdaptationContext({ catalogue, concerns: ['knees'], offlineKeys: new Set(['march']) });
    expect(planClass({ source: 'custom', exerciseIds: ['plie'] }, context).slots).toMatchObject([
      { exercise: { id: 'march' }, change: 'swapped' },
    ]);
  });

  test('finds the downloaded voice after any change of language or recording', () => {
    const anyEdit = fc.record(
      { videoId: fc.constant('video-new'), voiceTrackIds: fc.constant({ en: 'voice-new' }) },
      { requiredKeys: [] },
    );
    fc.assert(
      fc.property(anyLanguage, anyLanguage, anyEdit, (downloadLanguage, playLanguage, edit) => {
        const exercise = createExercise();
        const media = getExerciseMedia(exercise, downloadLanguage);
        const sources = listVoiceSources(applyDownloadedMedia({ ...exercise, ...edit }, media), playLanguage, true);
        expect(sources).toContainEqual({ mediaId: media.voiceTrackId, type: 'download' });
      }),
    );
  });

  test('downloads the English voice when the learner’s language has none', () => {
    const exercise = createExercise({ voiceTrackIds: { en: 'voice-en' } });
    expect(getExerciseMedia(exercise, 'nl').voiceTrackId).toBe('voice-en');
  });
});
