import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createExerciseSearch } from '../../src/domain/search/exerciseSearch';
import { listFilterSteps, matchesFilters, NO_FILTERS } from '../../src/domain/search/filters';
import { createTermSearch } from '../../src/domain/search/termSearch';
import { createAuthoredExercise, createAuthoredTerm, createCatalogue, createExercise } from '../support/builders';

const createTitled = (id, [en, nl, ru], overrides = {}) =>
  createAuthoredExercise({
    id,
    title: { en, ...(nl && { nl, ru }) },
    phase: 'floor',
    bodyParts: ['feet'],
    ...overrides,
  });
const getIds = (items) => items.map(({ id }) => id);

const catalogue = createCatalogue({
  exercises: [
    createTitled('tendu', ['Tendu with a soft plié', 'Tendu met een zachte plié', 'Батман тандю с плие'], {
      termIds: ['turnout', 'tendu'],
    }),
    createTitled('demi', ['Demi-plié', 'Demi-plié', 'Деми-плие'], { aliases: ['полуприседание'] }),
    createTitled('grand', ['Grand plié in second', 'Grand plié in de tweede', 'Гран плие во второй позиции']),
    createTitled('plank', ['Dancer’s plank', 'Plank op je zij', 'Планка'], { bodyParts: ['core', 'back'] }),
    createTitled('arch', ['Upper back arch', 'Boog van de bovenrug', 'Лёгкий прогиб'], { bodyParts: ['back'] }),
    createTitled('side', ['Side split', 'Zijwaartse split', 'Поперечный шпагат'], { phase: 'stretch' }),
    createTitled('front', ['Long front split', 'Lange diepe spagaat', 'Продольная растяжка'], { phase: 'stretch' }),
    createTitled('rond', ['Rond de jambe', 'Cirkel met één been', 'Ронд де жамб'], { aliases: ['leg circles'] }),
    createTitled('march', ['March in a lien'], { phase: 'warmUp', kind: 'lesson' }),
    createTitled('line', ['Plumb line']),
  ],
  programmes: [],
  terms: [
    createAuthoredTerm({ id: 'turnout', name: { en: 'Turnout', ru: 'Выворотность' } }),
    createAuthoredTerm({ id: 'tendu', name: { en: 'Tendu' }, section: 'barre', pronunciation: { en: 'ton-DEW' } }),
    createAuthoredTerm({ id: 'degage', name: { en: 'Dégagé' }, section: 'barre', meaning: { en: 'A quick tendu.' } }),
  ],
});

describe('createExerciseSearch', () => {
  const search = createExerciseSearch(catalogue);
  const findIds = (query) => getIds(search(query).items);

  it.each(['plie', 'PLIÉ', 'ПЛИЕ', 'plie\u0301', ' pli ', 'pliés'])('ranks the pliés for "%s"', (query) => {
    expect(findIds(query)).toEqual(['demi', 'grand', 'tendu']);
  });

  it.each([
    ['any word order', 'plie demi', ['demi']],
    ['mixed languages', 'grand плие', ['grand']],
    ['the start of an alias', 'полуприсед', ['demi']],
    ['"е" for "ё"', 'легкий', ['arch']],
    ['a straight apostrophe', "dancer's", ['plank']],
    ['English stop words', 'how to do the plank', ['plank']],
    ['Dutch stop words', 'oefeningen voor de plank', ['plank']],
    ['Russian stop words', 'как научиться делать планку', ['plank']],
    ['an English inflection', 'marching', ['march']],
    ['a Dutch inflection', 'benen', ['rond']],
    ['a Russian inflection', 'поперечного шпагата', ['side']],
    ['joined words', 'ronddejambe', ['rond']],
    ['joined Russian words', 'демиплие', ['demi']],
    ['a Dutch compound', 'zijspagaat', ['side']],
    ['a compound with a stop word', 'plankoefening', ['plank']],
    ['the end of a compound', 'waartse', ['side']],
    ['one word typed as two', 'turn out', ['tendu']],
    ['an English ordinal', 'plie 2nd', ['grand']],
    ['a Russian ordinal', '2-я позиция', ['grand']],
    ['a synonym in another language', 'шпагат', ['side', 'front']],
    ['the name of a term', 'выворотность', ['tendu']],
    ['a body part, the main one first', 'back', ['arch', 'plank']],
    ['a whole keyword phrase', 'upper body', ['arch', 'plank']],
    ['a part of a keyword phrase', 'upper back', ['arch']],
    ['a class section', 'warm up', ['march']],
    ['a kind', 'lessons', ['march']],
  ])('matches %s exactly: "%s"', (_feature, query, expectedIds) => {
    const { items, isApproximate } = search(query);
    expect({ ids: getIds(items), isApproximate }).toEqual({ ids: expectedIds, isApproximate: false });
  });

  it.each([
    ['a wrong letter', 'шпогат', ['side']],
    ['swapped letters', 'demi pile', ['demi']],
    ['swapped letters in an unfinished word', 'cicr', ['rond']],
    ['a typo that is another indexed word', 'plumb lien', ['line']],
    ['a romanized Russian word', 'batman', ['tendu']],
    ['a compound with an unknown part', 'plankvariatie', ['plank']],
    ['an unknown extra word', 'plank xylophone', ['plank']],
    ['a qualifier that does not apply', 'soft plank', ['plank']],
  ])('matches %s approximately: "%s"', (_feature, query, expectedIds) => {
    const { items, isApproximate } = search(query);
    expect({ ids: getIds(items), isApproximate }).toEqual({ ids: expectedIds, isApproximate: true });
  });

  it.each(['xylophone', 'plant pot holder', 'sofa', 'circus'])('finds nothing for "%s"', (query) => {
    expect(search(query)).toEqual({ items: [], isApproximate: false });
  });

  it('tolerates any single typo in a word of five letters or more', () => {
    const wordArbitrary = fc.constantFrom(
      ['tendu', 'tendu'],
      ['circles', 'rond'],
      ['шпагат', 'side'],
      ['jambe', 'rond'],
    );
    fc.assert(
      fc.property(wordArbitrary, fc.nat(), ([word, expectedId], offset) => {
        const index = offset % (word.length - 1);
        const [head, [first, second], tail] = [word.slice(0, index), word.slice(index), word.slice(index + 2)];
        for (const typo of [second, `q${second}`, `q${first}${second}`, second + first]) {
          expect(findIds(head + typo + tail), head + typo + tail).toContain(expectedId);
        }
      }),
    );
  });

  it.each(['', '  ', '-', '(*'])('returns every exercise, in order, for "%s"', (query) => {
    expect(search(query)).toEqual({ items: catalogue.exercises, isApproximate: false });
  });

  it('never has more exact matches after another word is added', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', maxLength: 200, size: 'max' }), (text) => {
        const { items, isApproximate } = search(`plie ${text}`);
        expect(findIds('plie')).toEqual(expect.arrayContaining(isApproximate ? [] : getIds(items)));
      }),
    );
  });
});

describe('createTermSearch', () => {
  it.each([
    ['a name, and not the meanings that mention it', 'tendu', ['tendu'], false],
    ['a name in another language', 'выворотности', ['turnout'], false],
    ['a pronunciation', 'tondew', ['tendu'], false],
    ['a misspelled name, approximately', 'degaje', ['degage'], true],
    ['a meaning, approximately', 'quick', ['degage'], true],
    ['nothing for an unknown word', 'chassé', [], false],
  ])('finds %s', (_feature, query, expectedIds, expectedIsApproximate) => {
    const { items, isApproximate } = createTermSearch(catalogue.terms)(query);
    expect([getIds(items), isApproximate]).toEqual([expectedIds, expectedIsApproximate]);
  });
});

describe('matchesFilters', () => {
  const exercise = createExercise({
    kind: 'combination',
    termIds: ['tendu', 'fondu'],
    bodyParts: ['core', 'back'],
    level: 'intermediate',
  });

  it.each([
    [{}, true],
    [{ bodyParts: ['feet', 'back'], levels: ['intermediate'] }, true],
    [{ kinds: ['lesson', 'combination'], stepId: 'fondu' }, true],
    [{ kinds: ['drill'] }, false],
    [{ stepId: 'frappe' }, false],
    [{ bodyParts: ['feet'] }, false],
    [{ bodyParts: ['core'], levels: ['beginner'] }, false],
    [{ freeOnly: true }, false],
  ])('with %j returns %s', (filters, expected) => {
    expect(matchesFilters(exercise, { ...NO_FILTERS, ...filters })).toBe(expected);
  });
});

describe('listFilterSteps', () => {
  it('omits general terms and steps without exercises', () => {
    expect(getIds(listFilterSteps(catalogue))).toEqual(['tendu']);
  });

  it('includes a general term that has a lesson', () => {
    const terms = catalogue.terms.map((term) => ({ ...term, lessonId: 'march' }));
    expect(getIds(listFilterSteps({ ...catalogue, terms }))).toEqual(['turnout', 'tendu']);
  });
});
