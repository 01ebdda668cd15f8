import * as v from 'valibot';
import { describe, expect, test } from 'vitest';
import { listVariants } from '../../content/easierVariant';
import { FAMILIES } from '../../content/exercises';
import { computeTimeline } from '../../content/timeline';
import { indexCatalogue } from '../../src/domain/admin/item';
import { findProblems } from '../../src/domain/admin/problems';
import { AuthoredExerciseSchema } from '../../src/domain/catalogue/exercise';
import { AuthoredProgrammeSchema } from '../../src/domain/catalogue/programme';
import { authoredCatalogue, catalogue } from '../support/starterCatalogue';

const drills = catalogue.exercises.filter(({ kind }) => kind === 'drill');
const lessons = catalogue.exercises.filter(({ kind }) => kind === 'lesson');

describe('the starter catalogue', () => {
  test.each([
    ['warmUp', 24],
    ['barre', 72],
    ['portDeBras', 36],
    ['centre', 30],
    ['jumps', 14],
    ['feet', 30],
    ['floorBarre', 36],
    ['core', 32],
    ['back', 34],
    ['stretches', 40],
    ['coolDown', 16],
  ])('has a %s family of at least %i exercises', (family, minimumCount) => {
    expect(FAMILIES[family].length).toBeGreaterThanOrEqual(minimumCount);
  });

  test.each([
    ['beginner', 0.45],
    ['intermediate', 0.35],
    ['advanced', 0.2],
  ])('has a share of %s drills within 0.05 of %f', (level, expectedShare) => {
    const count = drills.filter((drill) => drill.level === level).length;
    expect(count / drills.length).toBeCloseTo(expectedShare, 1);
  });

  test('has 45 to 60 free drills', () => {
    const freeCount = drills.filter(({ isFree }) => isFree).length;
    expect(freeCount).toBeGreaterThanOrEqual(45);
    expect(freeCount).toBeLessThanOrEqual(60);
  });

  test.each([
    ['exercises', AuthoredExerciseSchema],
    ['programmes', AuthoredProgrammeSchema],
  ])('has %s that match the admin API schema', (collection, schema) => {
    const invalid = authoredCatalogue[collection].filter((item) => !v.is(schema, item));
    expect(invalid.map(({ id }) => id)).toEqual([]);
  });

  test('passes the publishing checks', () => {
    expect(findProblems(indexCatalogue(authoredCatalogue))).toEqual([]);
  });
});

describe('the lessons', () => {
  test('number at least 48', () => {
    expect(lessons.length).toBeGreaterThanOrEqual(48);
  });

  test('have a variant without the jumps or knees caution for every jump', () => {
    const jumpLessons = lessons.filter(({ phase }) => phase === 'jumps');
    expect(jumpLessons).not.toEqual([]);
    for (const { id, easierVariant } of jumpLessons) {
      expect(easierVariant.cautions, id).not.toContain('jumps');
      expect(easierVariant.cautions, id).not.toContain('knees');
    }
  });

  test('are free only for the first day of ballet', () => {
    const freeIds = lessons.filter(({ isFree }) => isFree).map(({ id }) => id);
    expect(freeIds.sort()).toEqual(['demi-plie-lesson', 'stance-lesson', 'turnout-lesson']);
  });

  test('have a variant without the knees caution at beginner level', () => {
    const unavailable = lessons.filter(
      (lesson) => lesson.level === 'beginner' && (lesson.easierVariant ?? lesson).cautions.includes('knees'),
    );
    expect(unavailable.map(({ id }) => id)).toEqual([]);
  });
});

describe('the stretches', () => {
  test('hold for 10 to 30 s', () => {
    for (const entry of FAMILIES.stretches.flatMap(listVariants)) {
      const holdSec = Math.max(...entry.movement.keys.map(({ hold = 0 }) => hold)) * computeTimeline(entry).countSec;
      expect(holdSec, entry.id).toBeGreaterThanOrEqual(10);
      expect(holdSec, entry.id).toBeLessThanOrEqual(30);
    }
  });

  test('keep both hands on the floor throughout a weight-bearing split', () => {
    const splits = FAMILIES.stretches.filter(
      ({ id, position }) => id.includes('split') && !id.includes('half-split') && position !== 'lying',
    );
    expect(splits).not.toEqual([]);
    for (const { id, movement } of splits) {
      const unsupportedKeys = movement.keys.filter(({ pose }) => !pose.rightArm.floor || !pose.leftArm.floor);
      expect(unsupportedKeys, id).toEqual([]);
    }
  });
});
