import { describe, expect, test } from 'vitest';
import { EASIER_STEPS } from '../../content/choreography/easierSteps';
import { STANDARD_STEPS } from '../../content/choreography/standardSteps';
import { EXERCISE_ENTRIES, FAMILIES } from '../../content/exercises';
import { CENTRE_ADAGIOS } from '../../content/exercises/combinations/centre/adagios';
import { CENTRE_ALLEGROS } from '../../content/exercises/combinations/centre/allegros';
import { CENTRE_TURNS } from '../../content/exercises/combinations/centre/turns';
import { CENTRE_WALTZES } from '../../content/exercises/combinations/centre/waltzes';
import { chainSteps, mirror, stand } from '../../content/poses';
import { LEVELS } from '../../src/domain/catalogue/vocabulary';

const getEntry = (id) => EXERCISE_ENTRIES.find((entry) => entry.id === id);
const getStances = ({ rightLeg, leftLeg }) => [rightLeg.stance, leftLeg.stance];
const listStepIds = ({ movement }) => movement.namedSteps.map(({ termId }) => termId);
const dances = EXERCISE_ENTRIES.filter(({ kind }) => kind === 'dance');

describe.each([
  ['adagio', CENTRE_ADAGIOS, 'centre'],
  ['waltz', CENTRE_WALTZES, 'centre'],
  ['turning', CENTRE_TURNS, 'turns'],
  ['allegro', CENTRE_ALLEGROS, 'jumps'],
])('the %s combinations', (_section, entries, phase) => {
  test(`are in the ${phase} phase, one at each level`, () => {
    expect(entries).toMatchObject(LEVELS.map((level) => ({ kind: 'combination', level, phase })));
  });

  test('have variants without the knees caution', () => {
    expect(entries.flatMap(({ easierVariant }) => easierVariant.cautions)).not.toContain('knees');
  });
});

describe('the dances', () => {
  test('have the levels of the five ballet courses', () => {
    expect(dances.map(({ level }) => level)).toEqual([
      'beginner',
      'beginner',
      'intermediate',
      'intermediate',
      'advanced',
    ]);
  });

  test('have variants without cautions, as their sections do', () => {
    expect(FAMILIES.dances.flatMap(({ easierVariant }) => easierVariant.cautions)).toEqual([]);
  });

  const firstCourseIds = [
    'demi-plie',
    'rise',
    'tendu',
    'temps-lie',
    'waltz-step',
    'balance',
    'pas-de-bourree',
    'port-de-bras',
    'ballet-walk',
    'reverence',
  ];
  const secondCourseIds = [
    'chasse',
    'arabesque',
    'sous-sus',
    'bourree',
    'releve',
    'three-step-turn',
    'detourne',
    'saute',
    'echappe',
  ];

  test.each([
    ['first-light', firstCourseIds],
    ['music-box', [...firstCourseIds, ...secondCourseIds]],
  ])('%s uses only the steps that a beginner has met by then', (id, knownIds) => {
    expect(getEntry(id).termIds.filter((termId) => !knownIds.includes(termId))).toEqual([]);
  });

  test('rooftop-cat has one pirouette', () => {
    expect(listStepIds(getEntry('rooftop-cat')).filter((id) => id === 'pirouette')).toHaveLength(1);
  });
});

describe.each(dances)('$id', (dance) => {
  const sections = [1, 2].map((number) => getEntry(`${dance.id}-part-${number}`));

  test('has two sections of 32 counts', () => {
    expect(sections).toMatchObject(
      Array(2).fill({ kind: 'combination', level: dance.level, movement: { counts: 32 } }),
    );
  });

  test('has the steps of each side of its sections, in order', () => {
    const sides = sections.flatMap((section) => (section.movement.twoSided ? [section, section] : section));
    expect(listStepIds(dance)).toEqual(sides.flatMap(listStepIds));
  });

  test('starts each side of a section in the stance that the last one ended in', () => {
    const startPoses = sections.flatMap(({ movement: { keys, twoSided } }) =>
      twoSided ? [keys[0].pose, mirror(keys[0].pose)] : keys[0].pose,
    );
    const joinPoses = startPoses.map(
      (_, index) => dance.movement.keys.findLast(({ count }) => count <= index * 32).pose,
    );
    expect(joinPoses.map(getStances)).toEqual(startPoses.map(getStances));
  });
});

describe.each(Object.keys(STANDARD_STEPS))('the easier form of %s', (name) => {
  const [standard, easier] = [STANDARD_STEPS, EASIER_STEPS].map((steps) =>
    chainSteps(stand.fifth, [steps[name]].flat()),
  );

  test('lasts as many counts', () => {
    expect(easier.counts).toBe(standard.counts);
  });

  test('ends on the same feet', () => {
    const getSupports = ({ keys }) => getStances(keys.at(-1).pose).map(Boolean);
    expect(getSupports(easier)).toEqual(getSupports(standard));
  });
});
