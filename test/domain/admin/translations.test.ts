import { describe, expect, test } from 'vitest';
import {
  confirmTranslation,
  findMissingVoices,
  getTranslationCoverage,
  getTranslationStatus,
  setText,
} from '../../../src/domain/admin/translations';
import { listTexts, mapTexts } from '../../../src/domain/admin/tree';
import { SAMPLE_ITEMS } from './support/arbitraries';
import { createDraftExercise, createText, createVariant, parseItem, saveItem } from './support/items';

describe('outdated translations', () => {
  const saveTitle = (stored, update) => saveItem({ ...stored, title: update(stored.title) }, stored);
  const setEnglish = (en) => (title) => setText(title, 'en', en);
  const original = createDraftExercise({ title: createText('Plié') });
  const outdated = saveTitle(original, setEnglish('Demi-plié'));

  test.for(SAMPLE_ITEMS)('changing any English text of $id marks exactly that text, also when reloaded', (stored) => {
    for (const { path } of listTexts(stored)) {
      const edited = mapTexts(stored, (leaf) => (leaf.path === path ? setText(leaf.value, 'en', 'New') : leaf.value));

      const reloaded = parseItem(saveItem(edited, stored));

      const marked = listTexts(reloaded).filter(({ value }) => getTranslationStatus(value, 'ru') === 'outdated');
      expect(marked.map((leaf) => leaf.path)).toEqual([path]);
    }
  });

  test('a second change keeps the English that was translated', () => {
    expect(saveTitle(outdated, setEnglish('Grand plié')).title.translatedFrom).toEqual({ nl: 'Plié', ru: 'Plié' });
  });

  test('restoring the English clears the marks', () => {
    expect(saveTitle(outdated, setEnglish('Plié'))).toEqual(original);
  });

  test.for([
    ['rewriting', (title) => setText(title, 'nl', 'Halve plié')],
    ['confirming', (title) => confirmTranslation(title, 'nl')],
  ])('%s a translation clears its mark alone', ([, update]) => {
    expect(getTranslationCoverage(saveTitle(outdated, update)).outdated).toEqual(['ru']);
  });

  test('a translation that changes with its English is current', () => {
    const saved = saveTitle(original, (title) => ({ ...title, en: 'Demi-plié', nl: 'Halve plié' }));

    expect(getTranslationCoverage(saved).outdated).toEqual(['ru']);
  });
});

describe('missing translations', () => {
  test('one untranslated cue of the easier variant marks its language', () => {
    const easierVariant = createVariant({ cues: [{ atSec: 8, text: { en: 'Bend', nl: 'Buig' } }] });

    expect(getTranslationCoverage(createDraftExercise({ easierVariant })).missing).toEqual(['ru']);
  });

  test('a text that is empty in every language does not count', () => {
    expect(getTranslationCoverage(createDraftExercise({ easier: { en: '' } })).missing).toEqual([]);
  });
});

test('a voice is missing if the exercise or its variant has no track id', () => {
  const easierVariant = createVariant({ voiceTrackIds: { en: 'voice', nl: 'stem' } });

  const exercise = createDraftExercise({ voiceTrackIds: { en: 'voice', ru: 'golos' }, easierVariant });

  expect(findMissingVoices(exercise)).toEqual(['nl', 'ru']);
});
