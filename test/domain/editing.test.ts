import fc from 'fast-check';
import * as v from 'valibot';
import { describe, expect, test } from 'vitest';
import { createItemId } from '../../src/domain/admin/itemId';
import { mergeEdits } from '../../src/domain/admin/merge';
import { findMissingTranslations, findMissingVoices } from '../../src/domain/admin/translationCoverage';
import { IdSchema } from '../../src/domain/values';
import { createAuthoredExercise } from '../support/builders';

describe('createItemId', () => {
  test('returns a slug of the title', () => {
    expect(createItemId(' Demi-plié, in first! ', new Set())).toBe('demi-plie-in-first');
  });

  test('appends the first unused numeric suffix', () => {
    expect(createItemId('Plié', new Set(['plie', 'plie-2']))).toBe('plie-3');
  });

  test('returns a valid id for any title', () => {
    const titles = fc.string({ unit: 'grapheme', maxLength: 300, size: 'max' });
    fc.assert(fc.property(titles, (title) => v.is(IdSchema, createItemId(title, new Set()))));
  });
});

describe('mergeEdits', () => {
  const createItem = (text, atSec = 8) => ({ cues: [{ atSec, text }] });

  test('keeps two translations of the same cue', () => {
    const merged = mergeEdits(
      createItem({ en: 'Bend' }),
      createItem({ en: 'Bend', nl: 'Buig' }),
      createItem({ en: 'Bend', ru: 'Согните' }),
    );

    expect(merged).toEqual(createItem({ en: 'Bend', nl: 'Buig', ru: 'Согните' }));
  });

  test('keeps the local value when both sides changed it', () => {
    expect(mergeEdits({ title: 'Base' }, { title: 'Local' }, { title: 'Remote' })).toEqual({ title: 'Local' });
  });

  test('keeps the whole local cue list when cue times differ', () => {
    const local = createItem({ en: 'Rise' }, 12);

    expect(mergeEdits(createItem({ en: 'Bend' }), local, createItem({ en: 'Bend', nl: 'Buig' }))).toEqual(local);
  });

  test('returns the remote version when there is no local change', () => {
    fc.assert(
      fc.property(fc.jsonValue(), fc.jsonValue(), (base, remote) => {
        expect(mergeEdits(base, base, remote)).toEqual(remote);
      }),
    );
  });
});

describe('translation coverage', () => {
  test('one untranslated cue marks its language as missing', () => {
    const exercise = createAuthoredExercise({ cues: [{ atSec: 8, text: { en: 'Bend', nl: 'Buig' } }] });

    expect(findMissingTranslations(exercise)).toEqual(['ru']);
  });

  test('a text that is empty in every language is not a missing translation', () => {
    expect(findMissingTranslations(createAuthoredExercise({ easier: { en: '' } }))).toEqual([]);
  });

  test('a language without a track id is a missing voice', () => {
    expect(findMissingVoices(createAuthoredExercise({ voiceTrackIds: { en: 'voice' } }))).toEqual(['nl', 'ru']);
  });
});
