import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createFormResolver } from '../../admin/editing/formResolver';
import { createFormStorage } from '../../admin/editing/formStorage';
import { hasUnsavedChanges, toFormValues } from '../../admin/editing/formValues';
import { confirmTranslation } from '../../src/domain/admin/translations';
import { SAMPLE_ITEMS } from '../domain/admin/support/arbitraries';
import { createDraftExercise, editItem } from '../domain/admin/support/items';
import format1 from '../fixtures/server-format-1.json';

const plie = createDraftExercise();

test.for([
  [{ cues: [{ atSec: NaN, text: { en: '' } }] }, { cues: [{ atSec: { message: 'Enter a number' } }] }],
  [{ sides: [{ fromSec: -1, toSec: 5 }] }, { sides: [{ fromSec: { message: 'Use 0 or more' } }] }],
  [{ sides: [{ fromSec: 0, toSec: 601 }] }, { sides: [{ toSec: { message: 'Use 600 or less' } }] }],
  [{ aliases: ['x'.repeat(81)] }, { aliases: [{ message: 'Use at most 80 characters' }] }],
  [{ aliases: Array(21).fill('x') }, { aliases: { message: 'List at most 20' } }],
  [{ title: { en: ' ', ru: 'Плие' } }, { title: { en: { message: 'Write an English title' } } }],
])('a form error is in the editor’s words (%#)', async ([overrides, expectedErrors]) => {
  const { errors } = await createFormResolver('exercises')({ ...plie, ...overrides }, undefined, { fields: {} });

  expect(errors).toMatchObject(expectedErrors);
});

describe('hasUnsavedChanges', () => {
  test.for(SAMPLE_ITEMS)('is false for the untouched form of $id', (item) => {
    expect(hasUnsavedChanges(toFormValues(item), item)).toBe(false);
  });

  test('is true after an outdated translation is confirmed', () => {
    const outdated = editItem(plie, ({ title }) => (title.en = 'Demi-plié'));

    expect(hasUnsavedChanges({ ...outdated, title: confirmTranslation(outdated.title, 'nl') }, outdated)).toBe(true);
  });
});

describe('an unsaved form in format 1', () => {
  const item = JSON.parse(format1['draftExercises/step-1'].json);
  const values = { ...item, cues: [{ ...item.cues[0], atSec: 12 }] };

  beforeEach(() => {
    const stored = { 'aplomb.console.unsaved.1/uid/exercises/step-1': { values, base: { item, version: 'v1' } } };
    vi.stubGlobal('localStorage', { getItem: (key) => JSON.stringify(stored[key]) });
    return vi.unstubAllGlobals;
  });

  test('opens with its edits, the newer fields and the keys of its base', () => {
    const snapshot = createFormStorage('uid', 'exercises').read('step-1');

    expect(snapshot.values).toMatchObject({ termIds: [], cues: [{ atSec: 12, key: snapshot.base.item.cues[0].key }] });
  });
});
