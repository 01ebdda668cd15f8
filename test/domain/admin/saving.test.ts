import fc from 'fast-check';
import * as v from 'valibot';
import { describe, expect, test } from 'vitest';
import { splitIntoBatches } from '../../../src/domain/admin/batches';
import { toAuthoredCatalogue } from '../../../src/domain/admin/content';
import { getItemKind, indexItems } from '../../../src/domain/admin/item';
import { createItemId } from '../../../src/domain/admin/itemId';
import { createSavesSchema, MAX_SAVE_BYTES, MAX_SAVES } from '../../../src/domain/admin/protocol';
import { applySave } from '../../../src/domain/admin/saving';
import { AuthoredExerciseSchema } from '../../../src/domain/catalogue/exercise';
import { AuthoredProgrammeSchema } from '../../../src/domain/catalogue/programme';
import { AuthoredTermSchema } from '../../../src/domain/catalogue/term';
import { IdSchema } from '../../../src/domain/values';
import { createEditorArbitrary, itemArbitrary, SAMPLE_ITEMS } from './support/arbitraries';
import {
  createCues,
  createDraftExercise,
  createDraftProgramme,
  createText,
  createVariant,
  editItem,
} from './support/items';

function saveRequest(requestItem, stored) {
  const body = JSON.parse(JSON.stringify({ saves: [{ item: requestItem, basedOn: null }] }));
  const [{ item, omittedFields }] = v.parse(createSavesSchema(getItemKind(stored)), body).saves;
  return applySave(item, stored, omittedFields);
}

describe('a save in the shape of version 1.0.0', () => {
  const programme = createDraftProgramme({ plan: [['a'], ['b'], ['c']], dayTitles: ['A', 'B', 'C'].map(createText) });

  test('keeps the exercise fields that it lacks', () => {
    const newFields = { kind: 'dance', termIds: ['turnout'], alternateVideoId: 'side', easierVariant: createVariant() };
    const stored = createDraftExercise(newFields);
    const { kind, termIds, alternateVideoId, easierVariant, ...requestItem } = stored;

    expect(saveRequest({ ...requestItem, level: 'advanced' }, stored)).toEqual({ ...stored, level: 'advanced' });
  });

  test('keeps the keys of a retimed and of a reworded cue', () => {
    const stored = createDraftExercise();
    const cues = [
      { atSec: 3, text: createText('Bend') },
      { atSec: 20, text: createText('Come up') },
    ];

    expect(saveRequest({ ...stored, cues }, stored).cues.map(({ key }) => key)).toEqual(['0', '20']);
  });

  test.for([
    ['lacks the titles', { dayTitles: undefined, dayKeys: undefined }],
    ['sends the titles back unchanged', {}],
  ])('keeps each title with its day if it removes a day and %s', ([, overrides]) => {
    const saved = saveRequest({ ...programme, plan: [['a'], ['c']], ...overrides }, programme);

    expect(saved.dayTitles.map(({ en }) => en)).toEqual(['A', 'C']);
  });
});

test('an explicit null removes the easier variant', () => {
  const stored = createDraftExercise({ easierVariant: createVariant() });

  expect(saveRequest({ ...stored, easierVariant: null }, stored).easierVariant).toBeNull();
});

test('cues that share a key or a second get distinct keys', () => {
  const [cue] = createCues('Bend');

  const { cues } = createDraftExercise({ cues: [{ ...cue, key: '0' }, { ...cue, key: '0' }, cue] });

  expect(new Set(cues.map(({ key }) => key)).size).toBe(3);
});

test('saving a stored item again changes nothing', () => {
  fc.assert(
    fc.property(itemArbitrary, createEditorArbitrary('editor'), (item, applyEdits) => {
      const stored = applyEdits(item);
      expect(saveRequest(stored, stored)).toStrictEqual(stored);
    }),
  );
});

describe('toAuthoredCatalogue', () => {
  test('returns nothing beyond the authored schemas', () => {
    const AuthoredSchema = v.object({
      exercises: v.array(AuthoredExerciseSchema),
      programmes: v.array(AuthoredProgrammeSchema),
      terms: v.array(AuthoredTermSchema),
    });
    fc.assert(
      fc.property(createEditorArbitrary('editor'), (applyEdits) => {
        const catalogue = toAuthoredCatalogue(indexItems(SAMPLE_ITEMS.map(applyEdits)));
        expect(catalogue).toEqual(v.parse(AuthoredSchema, catalogue));
      }),
    );
  });

  test('derives minutesPerDay from the current lengths of the exercises', () => {
    const exercise = editItem(createDraftExercise(), (item) => (item.durationSec = 240));
    const programme = createDraftProgramme({ plan: [['plie'], ['plie', 'plie']], minutesPerDay: 2 });

    expect(toAuthoredCatalogue(indexItems([exercise, programme])).programmes[0].minutesPerDay).toBe(6);
  });
});

describe('createItemId', () => {
  test('returns a slug of the title', () => {
    expect(createItemId('exercises', ' Demi-plié, in first! ', new Set())).toBe('demi-plie-in-first');
  });

  test('appends the first unused numeric suffix', () => {
    expect(createItemId('exercises', 'Plié', new Set(['plie', 'plie-2']))).toBe('plie-3');
  });

  test('returns a valid id for any title', () => {
    const titles = fc.string({ unit: 'grapheme', maxLength: 300, size: 'max' });
    fc.assert(fc.property(titles, (title) => v.is(IdSchema, createItemId('terms', title, new Set()))));
  });
});

test.for([
  ['count', Array(MAX_SAVES + 1).fill('x'), [MAX_SAVES, 1]],
  ['UTF-8 size', Array(3).fill('я'.repeat(MAX_SAVE_BYTES / 5)), [2, 1]],
])('splitIntoBatches limits a batch by %s', ([, saves, expectedLengths]) => {
  expect(splitIntoBatches(saves).map(({ length }) => length)).toEqual(expectedLengths);
});
