import fc from 'fast-check';
import { listDays, splitDays } from '../../../../src/domain/admin/days';
import { setText } from '../../../../src/domain/admin/translations';
import { listTexts, mapTexts } from '../../../../src/domain/admin/tree';
import { CAUTIONS, LEVELS } from '../../../../src/domain/catalogue/vocabulary';
import { LANGUAGES } from '../../../../src/domain/language';
import {
  createDraftExercise,
  createDraftProgramme,
  createDraftTerm,
  createText,
  createVariant,
  saveItem,
} from './items';

/** One item of each kind, with every text and list in use. */
export const SAMPLE_ITEMS = [
  createDraftExercise({
    mistake: createText('Heels lift'),
    easierVariant: createVariant(),
    cautions: ['knees', 'hips'],
  }),
  createDraftProgramme({
    plan: [['plie'], ['plie', 'plie'], ['plie', 'plie', 'plie']],
    dayTitles: ['One', 'Two', 'Three'].map(createText),
  }),
  createDraftTerm({ pronunciation: createText('plee-AY') }),
];

const pickElement = (list, index) => list[index % list.length];

function updateList(item, update, createElement) {
  if (item.plan) return { ...item, ...splitDays(update(listDays(item), createElement?.day)) };
  return item.cues ? { ...item, cues: update(item.cues, createElement?.cue) } : item;
}

/** Each takes an item, two random indexes and a unique token. */
const EDITS = {
  setText(item, { first, second, token }) {
    const { path } = pickElement(listTexts(item), first);
    const language = pickElement(LANGUAGES, second);
    return mapTexts(item, (leaf) => (leaf.path === path ? setText(leaf.value, language, token) : leaf.value));
  },
  insertElement: (item, { first, token }) =>
    updateList(item, (list, element) => list.toSpliced(first % (list.length + 1), 0, element), {
      day: { key: token, title: { en: token }, exerciseIds: ['plie'] },
      cue: { key: token, atSec: first, text: { en: token } },
    }),
  removeElement: (item, { first }) =>
    updateList(item, (list) => (list.length > 1 ? list.toSpliced(first % list.length, 1) : list)),
  moveElement: (item, { first, second }) =>
    updateList(item, (list) =>
      list.toSpliced(first % list.length, 1).toSpliced(second % list.length, 0, pickElement(list, first)),
    ),
  toggleCaution(item, { first }) {
    if (!item.cautions) return item;
    const caution = pickElement(CAUTIONS, first);
    const others = item.cautions.filter((other) => other !== caution);
    return { ...item, cautions: item.cautions.includes(caution) ? others : [...others, caution] };
  },
  setLevel: (item, { first }) => (item.level ? { ...item, level: pickElement(LEVELS, first) } : item),
};

/** Generates functions that save a few random edits. The texts and keys that they add start with `author`. */
export function createEditorArbitrary(author) {
  const step = fc.record({ name: fc.constantFrom(...Object.keys(EDITS)), first: fc.nat(50), second: fc.nat(50) });
  return fc.array(step, { maxLength: 5 }).map((steps) => {
    const applyStep = (item, { name, ...input }, index) =>
      saveItem(EDITS[name](item, { ...input, token: `${author}${index}` }), item);
    return Object.assign((item) => steps.reduce(applyStep, item), { [fc.toStringMethod]: () => JSON.stringify(steps) });
  });
}

export const itemArbitrary = fc.constantFrom(...SAMPLE_ITEMS);

export const versionsArbitrary = fc
  .tuple(itemArbitrary, createEditorArbitrary('local'), createEditorArbitrary('remote'))
  .map(([base, editLocal, editRemote]) => ({ base, local: editLocal(base), remote: editRemote(base) }));

/** Returns the texts in `item` that an editor arbitrary with this `author` wrote. */
export function listTextsBy(author, item) {
  const texts = listTexts(item).flatMap(({ value }) => LANGUAGES.map((language) => value[language]));
  return texts.filter((text) => text?.startsWith(author)).sort();
}
