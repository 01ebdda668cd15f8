import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { LEVELS } from '../../src/domain/catalogue/vocabulary';
import { groupGoalsByInterest, listSuccessors, sortGoals } from '../../src/domain/goals/goalOrder';
import { BALLET_COURSE_IDS, createBalletCatalogue } from '../support/balletPath';
import { createAuthoredProgramme, createCatalogue } from '../support/builders';

const getIds = (goals) => goals.map(({ id }) => id);

/** The links can be missing, dangling or cyclic. */
const linkedGoalsArbitrary = fc
  .array(fc.record({ level: fc.constantFrom(...LEVELS), nextProgrammeId: fc.option(fc.nat(7).map(String)) }))
  .map((goals) => goals.map((goal, index) => ({ ...goal, id: String(index) })));

describe('sortGoals', () => {
  it('returns each goal once', () => {
    fc.assert(
      fc.property(linkedGoalsArbitrary, (goals) => {
        expect(getIds(sortGoals(goals)).sort()).toEqual(getIds(goals).sort());
      }),
    );
  });

  it('puts a goal before all its successors, unless they end in a cycle', () => {
    fc.assert(
      fc.property(linkedGoalsArbitrary, (goals) => {
        const sorted = sortGoals(goals);
        sorted.forEach((goal, index) => {
          const successors = listSuccessors(goal, goals);
          if (getIds(goals).includes(successors.at(-1)?.nextProgrammeId)) return;
          expect(sorted.slice(index + 1)).toEqual(expect.arrayContaining(successors));
        });
      }),
    );
  });

  it('sorts unlinked goals by level', () => {
    const goals = ['advanced', 'beginner', 'intermediate'].map((id) => createAuthoredProgramme({ id, level: id }));
    expect(getIds(sortGoals(goals))).toEqual(LEVELS);
  });
});

describe('groupGoalsByInterest', () => {
  const goals = [createAuthoredProgramme(), ...createCatalogue(createBalletCatalogue()).goals];

  it.each([
    [null, ['ballet', 'splits', 'posture', null]],
    ['posture', ['posture', 'ballet', 'splits', null]],
  ])('orders the groups for the interest %s as %j', (interest, expected) => {
    expect(groupGoalsByInterest(goals, interest).map((group) => group.interest)).toEqual(expected);
  });

  it('lists the ballet courses in teaching order, whatever their ranks', () => {
    expect(getIds(groupGoalsByInterest(goals, 'ballet')[0].goals)).toEqual(BALLET_COURSE_IDS);
  });
});
