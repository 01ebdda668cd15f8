import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findExerciseTerms } from '../../src/domain/glossary/exerciseTerms';
import { getTermName, TERMS } from '../../src/domain/glossary/glossary';
import { createTermSearch } from '../../src/domain/glossary/termSearch';
import { LANGUAGES } from '../../src/domain/language';
import { createExercise } from '../support/builders';

const PROPERTY_OPTIONS = { seed: 6, numRuns: 200 };

const getIds = (terms) => terms.map(({ id }) => id);

function createBlankExercise(overrides) {
  return createExercise({
    title: { en: '' },
    setup: '',
    easier: '',
    cues: [],
    phase: 'centre',
    position: 'standing',
    ...overrides,
  });
}

function findIdsInText(setup, overrides = {}) {
  return getIds(findExerciseTerms(createBlankExercise({ setup, ...overrides }), 'en'));
}

describe('findExerciseTerms', () => {
  it('reads the title, set-up, cues and easier version, in that order', () => {
    const exercise = createBlankExercise({
      title: { en: 'Fondu' },
      setup: 'First position.',
      cues: [{ atSec: 5, text: 'Open to arabesque.' }],
      easier: 'Keep to a tendu.',
    });
    expect(getIds(findExerciseTerms(exercise, 'en'))).toEqual(['fondu', 'first-position', 'arabesque', 'tendu']);
  });

  it('reads only the title that is displayed', () => {
    const exercise = createBlankExercise({ title: { en: 'Tendu', ru: 'Фондю' } });
    expect(getIds(findExerciseTerms(exercise, 'ru'))).toEqual(['fondu']);
  });

  it('reads instructions that are cached in another language', () => {
    expect(getIds(findExerciseTerms(createBlankExercise({ setup: 'Halve teen.' }), 'ru'))).toEqual(['demi-pointe']);
  });

  it.each([
    ['DEMI PLIE', 'plie'],
    ['Balance\u0301', 'balance'],
    ['Two ronds de jambe', 'rond-de-jambe'],
    ['Grands battements', 'grand-battement'],
    ['Croisée', 'croise'],
    ['Twee plié’s', 'plie'],
    ['Drie arabesquen', 'arabesque'],
  ])('accepts the spelling "%s"', (text, expected) => {
    expect(findIdsInText(text)).toEqual([expected]);
  });

  it.each([
    ['в арабеске', 'arabesque'],
    ['закончите арабеском', 'arabesque'],
    ['после пируэтов', 'pirouette'],
    ['с гран батманами', 'grand-battement'],
    ['на полупальцах', 'demi-pointe'],
    ['следите за выворотностью', 'turnout'],
    ['на опорной ноге', 'standing-leg'],
    ['из третьей позиции', 'third-position'],
    ['в четвертую позицию', 'fourth-position'],
  ])('accepts the Russian case ending in "%s"', (text, expected) => {
    expect(findIdsInText(text)).toEqual([expected]);
  });

  it.each([
    ['Relevé lent', 'releve-lent'],
    ['Grand plié', 'grand-plie'],
    ['Батман тандю жете', 'degage'],
    ['Гран батман жете', 'grand-battement'],
    ['Гран ронд де жамб жете', 'rond-de-jambe'],
    ['Grand rond de jambe jeté', 'rond-de-jambe'],
  ])('reads "%s" as one term', (text, expected) => {
    expect(findIdsInText(text)).toEqual([expected]);
  });

  it.each([
    'Keep your balance as the foot passes the knee.',
    'Maak je rug rond en zet twee passen.',
    'Руки на высоте плеч, крестец на полу, если можете.',
  ])('ignores the everyday words in "%s"', (text) => {
    expect(findIdsInText(text)).toEqual([]);
  });

  it.each([
    ['Close in third and stretch.', 'third-position'],
    ['Fifth, right foot front.', 'fifth-position'],
    ['Sluit in de eerste.', 'first-position'],
    ['Шагните во вторую.', 'second-position'],
  ])('reads the ordinal in "%s" as a position of the feet', (text, expected) => {
    expect(findIdsInText(text)).toEqual([expected]);
  });

  it.each([
    'First, position your mat.',
    'Heel first, for one second.',
    'Kijk naar de tweede teen.',
    'Встаньте на вторую ногу.',
    'Arms in first position.',
    'Third position of the arms.',
    'Armen naar de tweede.',
    'Вторая позиция рук.',
  ])('does not read the ordinal in "%s" as a position of the feet', (text) => {
    expect(findIdsInText(text)).toEqual([]);
  });

  it.each([
    ['degage', 'degage'],
    ['jumps', 'jete'],
  ])('resolves "жете" in the %s phase to %s', (phase, expected) => {
    expect(findIdsInText('Быстрые жете', { phase })).toEqual([expected]);
  });

  it.each([{ position: 'lying' }, { phase: 'stretch' }])('offers no arm position for %j', (overrides) => {
    expect(findIdsInText('Arms wide.', overrides)).toEqual([]);
  });

  it('finds any list of term names, each once and in order', () => {
    const mention = fc.record({ term: fc.constantFrom(...TERMS), language: fc.constantFrom(...LANGUAGES) });
    fc.assert(
      fc.property(fc.array(mention), (mentions) => {
        const text = mentions.map(({ term, language }) => getTermName(term, language)).join(', ');
        const expected = [...new Set(mentions.map(({ term }) => term.id))];
        expect(findIdsInText(text, { phase: 'jumps' })).toEqual(expected);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('finds a term whatever text surrounds its sentence', () => {
    const noise = fc.string({ unit: 'binary' });
    fc.assert(
      fc.property(noise, noise, (prefix, suffix) => {
        expect(findIdsInText(`${prefix}. Fondu. ${suffix}`)).toContain('fondu');
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('createTermSearch', () => {
  const searchTerms = createTermSearch('en');

  it('returns every term for a blank query', () => {
    expect(searchTerms('  ')).toEqual(TERMS);
  });

  it.each([
    ['PLIE', ['plie', 'grand-plie']],
    ['demi-plié', ['plie']],
    ['jambe rond', ['rond-de-jambe']],
    ['arabesqeu', ['arabesque']],
    ['четвертая', ['fourth-position']],
    ['passé', ['retire']],
    ['pianist', ['reverence']],
    ['zzzz', []],
  ])('answers "%s" with %j', (query, expected) => {
    expect(getIds(searchTerms(query))).toEqual(expected);
  });

  it.each(LANGUAGES)('finds every term by its name in %s', (language) => {
    expect(TERMS.filter((term) => !searchTerms(getTermName(term, language)).includes(term))).toEqual([]);
  });
});
