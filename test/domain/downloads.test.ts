import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { indexEdition } from '../../src/domain/catalogue/catalogue';
import { getVariantKey } from '../../src/domain/catalogue/variant';
import { planClass } from '../../src/domain/classes/plan';
import { applyDownloadedMedia, getExerciseMedia } from '../../src/domain/downloads/exerciseMedia';
import { planDownload } from '../../src/domain/downloads/plan';
import { LANGUAGES } from '../../src/domain/language';
import { voiceSourcesOf } from '../../src/domain/player/sources';
import { anyExerciseId, anyExercises, anyAdaptationContext } from '../support/anyExercises';
import { createAuthoredProgramme, createExercise } from '../support/builders';

const GOAL = { kind: 'goal', id: 'goal' };
const DAY_INDEXES = [1, 2, 3];

const anyLanguage = fc.constantFrom(...LANGUAGES);
const anyDay = fc.uniqueArray(anyExerciseId, { maxLength: 8 }).map((ids) => [...new Set(['e0', ...ids])]);
const anyPlanningContext = fc
  .tuple(anyExercises(40), fc.tuple(anyDay, anyDay, anyDay), anyAdaptationContext)
  .map(([exercises, plan, needs]) => {
    const programmes = [createAuthoredProgramme({ id: GOAL.id, plan })];
    const days = plan.map((exerciseIds, index) => ({ programmeId: GOAL.id, dayIndex: index + 1, exerciseIds }));
    return {
      ...needs,
      enrollments: [],
      catalogue: indexEdition({ language: 'en', exercises, programmes, days, terms: [] }),
    };
  });

const getDownloadIds = (context) => [...planDownload(GOAL, context, []).variants.keys()];
const getDayIds = (dayIndex, context) =>
  planClass({ source: 'goal', programmeId: GOAL.id, dayIndex }, context).slots.map(({ exercise, variant }) =>
    getVariantKey(exercise.id, variant),
  );

describe('planDownload', () => {
  test('holds each exercise of a subscriber’s adapted goal exactly once', () => {
    fc.assert(
      fc.property(anyPlanningContext, (context) => {
        const subscriber = { ...context, premium: true };
        const playedIds = DAY_INDEXES.flatMap((dayIndex) => getDayIds(dayIndex, { ...subscriber, offlineKeys: null }));
        expect(getDownloadIds(subscriber)).toEqual([...new Set(playedIds)]);
      }),
    );
  });

  test('holds only the free first day of a guest’s goal', () => {
    fc.assert(
      fc.property(anyPlanningContext, (context) => {
        const guest = { ...context, premium: false };
        expect(getDownloadIds(guest)).toEqual(getDayIds(1, { ...guest, offlineKeys: null }));
      }),
    );
  });

  test('makes every day play offline with the same swaps as online', () => {
    fc.assert(
      fc.property(anyPlanningContext, fc.constantFrom(...DAY_INDEXES), (context, dayIndex) => {
        const online = { ...context, premium: true, offlineKeys: null };
        const offlineKeys = new Set([...(context.offlineKeys ?? []), ...getDownloadIds(online)]);
        expect(getDayIds(dayIndex, { ...online, offlineKeys })).toEqual(getDayIds(dayIndex, online));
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

describe('offline playback', () => {
  test('finds the downloaded voice after any change of language or recording', () => {
    const anyEdit = fc.record(
      { videoId: fc.constant('video-new'), voiceTrackIds: fc.constant({ en: 'voice-new' }) },
      { requiredKeys: [] },
    );
    fc.assert(
      fc.property(anyLanguage, anyLanguage, anyEdit, (downloadLanguage, playLanguage, edit) => {
        const exercise = createExercise();
        const media = getExerciseMedia(exercise, downloadLanguage);
        const sources = voiceSourcesOf(applyDownloadedMedia({ ...exercise, ...edit }, media), playLanguage, true);
        expect(sources).toContainEqual({ mediaId: media.voiceTrackId, from: 'device' });
      }),
    );
  });

  test('downloads the English voice when the learner’s language has none', () => {
    const exercise = createExercise({ voiceTrackIds: { en: 'voice-en' } });
    expect(getExerciseMedia(exercise, 'nl').voiceTrackId).toBe('voice-en');
  });
});
