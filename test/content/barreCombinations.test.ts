import { describe, expect, test } from 'vitest';
import { LEVELS } from '../../src/domain/catalogue/vocabulary';
import { catalogue } from '../support/starterCatalogue';

const BARRE_PHASES = [
  'plie',
  'tendu',
  'degage',
  'rondDeJambe',
  'fondu',
  'frappe',
  'releve',
  'adagio',
  'grandBattement',
];

function listBarreCombinations(level) {
  return catalogue.exercises.filter(
    (exercise) => exercise.kind === 'combination' && exercise.usesBarre && exercise.level === level,
  );
}

describe('the barre combinations', () => {
  test.each(LEVELS)('cover every barre section at %s level', (level) => {
    const phases = listBarreCombinations(level).map(({ phase }) => phase);
    expect(phases).toEqual(expect.arrayContaining(BARRE_PHASES));
  });

  test.each(LEVELS)('can all be danced without a knees caution at %s level', (level) => {
    const cautioned = listBarreCombinations(level).filter((exercise) =>
      (exercise.easierVariant ?? exercise).cautions.includes('knees'),
    );
    expect(cautioned.map(({ id }) => id)).toEqual([]);
  });

  test.each(['intermediate', 'advanced'])('fill the 16-minute barre of a 45-minute %s class', (level) => {
    const totalSec = listBarreCombinations(level).reduce((sum, { durationSec }) => sum + durationSec, 0);
    expect(totalSec).toBeGreaterThanOrEqual(16 * 60);
  });
});
