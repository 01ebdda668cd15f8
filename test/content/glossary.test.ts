import { readdirSync, statSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { starterCatalogue } from '../../content/catalogue';
import { createEdition } from '../../src/domain/catalogue/edition';
import { findExerciseTerms } from '../../src/domain/glossary/exerciseTerms';
import { TERMS } from '../../src/domain/glossary/glossary';
import { LANGUAGES } from '../../src/domain/language';

const IMAGE_DIRECTORY = new URL('../../assets/glossary/', import.meta.url);
const MAX_TOTAL_BYTES = 400_000;

describe('the glossary', () => {
  it('has only terms that the starter catalogue uses', () => {
    const catalogue = starterCatalogue();
    const usedTerms = LANGUAGES.flatMap((language) =>
      createEdition(catalogue, language).exercises.flatMap((exercise) => findExerciseTerms(exercise, language)),
    );
    expect(TERMS.filter((term) => !usedTerms.includes(term))).toEqual([]);
  });

  it('has exactly one image for each term', () => {
    expect(readdirSync(IMAGE_DIRECTORY).sort()).toEqual(TERMS.map(({ id }) => `${id}.webp`).sort());
  });

  it('keeps its images within the size budget', () => {
    const sizes = readdirSync(IMAGE_DIRECTORY).map((fileName) => statSync(new URL(fileName, IMAGE_DIRECTORY)).size);
    expect(sizes.reduce((total, size) => total + size)).toBeLessThan(MAX_TOTAL_BYTES);
  });
});
