import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { LEVELS, PHASES, POSITIONS } from '../../src/domain/catalogue/vocabulary';
import { findInsertionIndex } from '../../src/domain/classes/draft';
import { getUniqueClassName } from '../../src/domain/classes/editing';
import { getClassOutline } from '../../src/domain/classes/outline';
import { MAX_CLASS_NAME_LENGTH } from '../../src/domain/records/personalRecords';
import { sortForBrowsing } from '../../src/domain/search/browseOrder';

const RUN_OPTIONS = { seed: 1 };

const exerciseLists = fc.uniqueArray(
  fc.record({
    id: fc.uuid(),
    phase: fc.constantFrom(...PHASES),
    position: fc.constantFrom(...POSITIONS),
    level: fc.constantFrom(...LEVELS),
    isFree: fc.boolean(),
  }),
  { selector: ({ id }) => id, minLength: 1, maxLength: 60, size: 'max' },
);

const checkProperty = (assertion) => fc.assert(fc.property(exerciseLists, assertion), RUN_OPTIONS);
const sortByPhase = (exercises) => exercises.toSorted((a, b) => PHASES.indexOf(a.phase) - PHASES.indexOf(b.phase));
const createExercises = (phases, position = 'standing') => phases.map((phase) => ({ phase, position }));

describe('findInsertionIndex', () => {
  it('keeps a class that is sorted by phase sorted, also with repeated exercises', () =>
    checkProperty((exercises) => {
      const [added, ...others] = exercises;
      const sorted = sortByPhase([...others, ...others]);
      const entries = sorted.map(({ id }) => ({ exerciseId: id }));
      const catalogue = { getExercise: (exerciseId) => exercises.find(({ id }) => id === exerciseId) };
      expect(findInsertionIndex(entries, added.id, catalogue)).toBe(sortByPhase([...sorted, added]).indexOf(added));
    }));
});

describe('getUniqueClassName', () => {
  it('takes the first unused number', () => {
    expect(getUniqueClassName('Feet', [{ name: 'Feet' }, { name: 'Feet 2' }])).toBe('Feet 3');
  });

  it('stays within the maximum name length', () => {
    const name = 'a'.repeat(MAX_CLASS_NAME_LENGTH);
    expect(getUniqueClassName(name, [{ name }])).toBe(`${name.slice(2)} 2`);
  });
});

describe('getClassOutline', () => {
  it('starts an entry at each change of section', () => {
    const exercises = createExercises(['warmUp', 'warmUp', 'plie', ...Array(6).fill('tendu'), 'stretch']);
    expect(getClassOutline(exercises)).toMatchObject([
      { section: 'warmUp', startIndex: 0 },
      { section: 'barre', startIndex: 2 },
      { section: 'stretch', startIndex: 9 },
    ]);
  });

  it('counts a warm-up done lying down as floor work', () => {
    expect(getClassOutline(createExercises(Array(10).fill('warmUp'), 'lying'))).toMatchObject([{ section: 'floor' }]);
  });

  it('is empty when the sections alternate', () => {
    expect(getClassOutline(createExercises(Array(6).fill(['plie', 'stretch']).flat()))).toEqual([]);
  });
});

describe('sortForBrowsing', () => {
  it('puts no free exercise after a locked one', () =>
    checkProperty((exercises) => {
      const freeCount = exercises.filter(({ isFree }) => isFree).length;
      const remaining = sortForBrowsing(exercises, 'beginner', false).slice(freeCount);
      expect(remaining.filter(({ isFree }) => isFree)).toEqual([]);
    }));

  it('puts a subscriber’s own level first', () =>
    checkProperty((exercises) => {
      const isAdvanced = ({ level }) => level === 'advanced';
      const remaining = sortForBrowsing(exercises, 'advanced', true).slice(exercises.filter(isAdvanced).length);
      expect(remaining.filter(isAdvanced)).toEqual([]);
    }));
});
