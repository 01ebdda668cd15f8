import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { buildStarterCatalogue } from '../../content/catalogue';
import { TERM_ENTRIES } from '../../content/terms';
import { AuthoredTermSchema } from '../../src/domain/catalogue/term';
import { LANGUAGES } from '../../src/domain/language';

const MIN_STEP_COUNT = 52;

const { terms, exercises } = buildStarterCatalogue();
const steps = TERM_ENTRIES.filter(({ prerequisiteIds }) => prerequisiteIds);

describe('the glossary', () => {
  it('satisfies the term schema', () => {
    expect(v.parse(v.array(AuthoredTermSchema), terms)).toEqual(terms);
  });

  it('has distinct ids', () => {
    expect(new Set(terms.map(({ id }) => id)).size).toBe(terms.length);
  });

  it.each(LANGUAGES)('has distinct names in %s', (language) => {
    expect(new Set(terms.map(({ name }) => name[language])).size).toBe(terms.length);
  });

  it('has a pronunciation for exactly the terms with a French name', () => {
    expect(TERM_ENTRIES.filter(({ french, pronunciation }) => !french !== !pronunciation)).toEqual([]);
  });

  it('has every term that an exercise lists', () => {
    const termIds = terms.map(({ id }) => id);
    expect(exercises.flatMap((exercise) => exercise.termIds).filter((id) => !termIds.includes(id))).toEqual([]);
  });
});

describe('the steps', () => {
  it(`number at least ${MIN_STEP_COUNT}`, () => {
    expect(steps.length).toBeGreaterThanOrEqual(MIN_STEP_COUNT);
  });

  it('can all be learned in an order that puts each after its prerequisites', () => {
    const learnedIds = new Set();
    for (let pass = 0; pass < steps.length; pass++) {
      for (const { id, prerequisiteIds } of steps) {
        if (prerequisiteIds.every((prerequisiteId) => learnedIds.has(prerequisiteId))) learnedIds.add(id);
      }
    }
    expect(steps.map(({ id }) => id).filter((id) => !learnedIds.has(id))).toEqual([]);
  });

  it('link to every lesson in the catalogue', () => {
    const lessonIds = exercises.filter(({ kind }) => kind === 'lesson').map(({ id }) => id);
    expect(terms.flatMap(({ lessonId }) => lessonId ?? []).sort()).toEqual(lessonIds.sort());
  });
});
