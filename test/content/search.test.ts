import { describe, expect, it } from 'vitest';
import { buildStarterCatalogue } from '../../content/catalogue';
import { BODY_PARTS } from '../../src/domain/catalogue/vocabulary';
import { LANGUAGES } from '../../src/domain/language';
import { createExerciseSearch } from '../../src/domain/search/exerciseSearch';
import { createTermSearch } from '../../src/domain/search/termSearch';
import { translatorFor } from '../../src/i18n/translator';
import { createCatalogue } from '../support/builders';

const catalogue = createCatalogue(buildStarterCatalogue());

describe('searching the starter exercises', () => {
  const searchExercises = createExerciseSearch(catalogue);
  const findIds = (query) => searchExercises(query).items.map(({ id }) => id);

  it.each([
    ['the splits', 'splits'],
    ['de spagaat', 'splits'],
    ['сесть на шпагат', 'splits'],
    ['1st position', 'first position'],
    ['пордебра', 'пор де бра'],
    ['demi pile', 'demi plie'],
    ['grand batman', 'гран батман'],
  ])('finds the same for "%s" as for "%s"', (query, plainQuery) => {
    expect(findIds(plainQuery).length).toBeGreaterThan(5);
    expect(findIds(query).sort()).toEqual(findIds(plainQuery).sort());
  });

  it.each([
    ['zijspagaat', 'full-side-split'],
    ['grand batman', 'grand-battement-front'],
    ['upper body', 'opening-the-arms'],
    ['tight hamstrings', 'lying-hamstring-stretch'],
    ['heupen rekken', 'butterfly-stretch'],
    ['упражнения на осанку', 'find-your-plumb-line'],
  ])('finds for "%s" the exercise %s', (query, expectedId) => {
    expect(findIds(query)).toContain(expectedId);
  });

  it('does not take "chair" for chaînés', () => {
    expect(findIds('chair')).not.toContain('slow-chaines');
  });

  it.each(['pizza', 'money', 'salsa', 'fiets', 'машина'])('finds nothing for "%s"', (query) => {
    expect(findIds(query)).toEqual([]);
  });

  it.each(LANGUAGES)('finds the exercises of each body part by its name in %s', (language) => {
    for (const bodyPart of BODY_PARTS) {
      const foundIds = new Set(findIds(translatorFor(language)(`common.bodyParts.${bodyPart}`)));
      const missed = catalogue.exercises.filter(
        ({ id, bodyParts }) => bodyParts.includes(bodyPart) && !foundIds.has(id),
      );
      expect(missed, bodyPart).toEqual([]);
    }
  });
});

describe('searching the starter terms', () => {
  const searchTerms = createTermSearch(catalogue.terms);

  it.each(LANGUAGES)('ranks each term first for its name in %s', (language) => {
    const firstIds = catalogue.terms.map(({ name }) => searchTerms(name[language]).items[0]?.id);
    expect(firstIds).toEqual(catalogue.terms.map(({ id }) => id));
  });
});
