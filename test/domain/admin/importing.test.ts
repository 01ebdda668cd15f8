import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { listChanges } from '../../../src/domain/admin/changes';
import { toAuthoredCatalogue } from '../../../src/domain/admin/content';
import { mergeImport } from '../../../src/domain/admin/importing';
import { indexCatalogue, indexItems } from '../../../src/domain/admin/item';
import { createEditorArbitrary, listTextsBy, SAMPLE_ITEMS } from './support/arbitraries';
import {
  createCues,
  createDraftExercise,
  createDraftProgramme,
  createText,
  createVariant,
  editItem,
} from './support/items';

const PLIE = 'exercises/plie';
const plie = createDraftExercise();
const course = createDraftProgramme();

const indexAsFiles = (items) => indexCatalogue(toAuthoredCatalogue(indexItems(items)));

function runImport({ base, draft = base, live = base, incoming }) {
  const state = { base: indexAsFiles(base), draft: indexItems(draft), live: indexItems(live) };
  return mergeImport(state, indexAsFiles(incoming));
}

describe('an exercise that gains a variant and a second angle', () => {
  const upgraded = createDraftExercise({ easierVariant: createVariant(), alternateVideoId: 'side', aliases: ['bend'] });
  const upgradeAfter = (mutate) => runImport({ base: [plie], draft: [editItem(plie, mutate)], incoming: [upgraded] });

  test('takes both beside a cue that an editor reworded', () => {
    const rewordCue = ({ cues }) => (cues[1].text = createText('Stay'));

    expect(upgradeAfter(rewordCue).draft.get(PLIE)).toEqual(editItem(upgraded, rewordCue));
  });

  test.for([{ videoId: 'filmed' }, { durationSec: 90 }])('takes only its other changes after the edit %j', (edit) => {
    const { draft, kept } = upgradeAfter((item) => Object.assign(item, edit));

    expect(draft.get(PLIE)).toEqual({ ...plie, ...edit, aliases: ['bend'] });
    expect(kept).toMatchObject([{ id: 'plie' }]);
  });

  test('gives the variant a caution that an editor added', () => {
    const { draft } = upgradeAfter(({ cautions }) => cautions.push('knees'));

    expect(draft.get(PLIE).easierVariant.cautions).toEqual(['knees']);
  });
});

test('an editor’s translation becomes outdated when the import changes its English', () => {
  const draft = [editItem(plie, ({ cues }) => (cues[0].text.nl = 'Buig'))];

  const merged = runImport({ base: [plie], draft, incoming: [createDraftExercise({ cues: createCues('Sink') })] });

  expect(merged.draft.get(PLIE).cues).toMatchObject([
    { text: { en: 'Sink', nl: 'Buig', translatedFrom: { nl: 'Bend' } } },
  ]);
});

test('incoming day titles find their days in a plan that an editor shifted', () => {
  const base = createDraftProgramme({ published: false, plan: [['a'], ['b']] });
  const shifted = createDraftProgramme({ published: false, plan: [['new'], ['a'], ['b']] });
  const titled = { ...base, dayTitles: ['A', 'B'].map(createText) };

  const { draft } = runImport({ base: [base], draft: [shifted], incoming: [titled] });

  expect(draft.get('programmes/course').dayTitles.map(({ en }) => en)).toEqual(['', 'A', 'B']);
});

test('an item that an editor removed stays removed', () => {
  const { draft, kept } = runImport({ base: [plie], draft: [], incoming: [createDraftExercise({ isFree: true })] });

  expect({ size: draft.size, kept }).toMatchObject({ size: 0, kept: [{ id: 'plie' }] });
});

test('an editor’s own item is not replaced by a new one with its id', () => {
  const own = createDraftExercise({ title: createText('Mine') });

  const { draft, live } = runImport({ base: [], draft: [own], incoming: [plie] });

  expect([draft.get(PLIE), live.get(PLIE)]).toEqual([own, undefined]);
});

test('a withdrawn exercise stays while an editor’s programme uses it', () => {
  expect(runImport({ base: [plie], draft: [plie, course], incoming: [] }).draft.has(PLIE)).toBe(true);
});

test('a new programme waits while an editor has removed its exercise', () => {
  expect(runImport({ base: [plie], draft: [], incoming: [plie, course] }).draft.size).toBe(0);
});

test('changes that are invalid in combination leave the editor’s version', () => {
  const edited = editItem(plie, ({ cues }) => cues.push({ atSec: 55, text: createText('Finish') }));

  const { draft } = runImport({ base: [plie], draft: [edited], incoming: [createDraftExercise({ durationSec: 40 })] });

  expect(draft.get(PLIE)).toEqual(edited);
});

describe('for any edits in the draft and in the files', () => {
  const scenarios = fc
    .tuple(createEditorArbitrary('editor'), createEditorArbitrary('file'))
    .map(([editDraft, editFiles]) => ({
      base: SAMPLE_ITEMS,
      draft: SAMPLE_ITEMS.map(editDraft),
      incoming: SAMPLE_ITEMS.map(editFiles),
    }));
  const listEditorTexts = (items) => [...items.values()].flatMap((item) => listTextsBy('editor', item));
  const checkScenarios = (check) => fc.assert(fc.property(scenarios, (scenario) => void check(scenario)));

  test('the draft keeps every text that an editor wrote', () => {
    checkScenarios((scenario) =>
      expect(listEditorTexts(runImport(scenario).draft)).toEqual(listEditorTexts(scenario.draft)),
    );
  });

  test('no unpublished text goes live', () => {
    checkScenarios((scenario) => expect(listEditorTexts(runImport(scenario).live)).toEqual([]));
  });

  test('an untouched project becomes the incoming catalogue', () => {
    checkScenarios(({ base, incoming }) => {
      const { draft, live } = runImport({ base, incoming });
      expect([draft, live].flatMap((items) => listChanges(items, indexItems(incoming)))).toEqual([]);
    });
  });

  test('repeating an import that stopped before it stored its base changes nothing more', () => {
    checkScenarios((scenario) => {
      const { draft } = runImport(scenario);
      expect(listChanges(draft, runImport({ ...scenario, draft: [...draft.values()] }).draft)).toEqual([]);
    });
  });
});
