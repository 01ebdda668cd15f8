import { describe, expect, test } from 'vitest';
import { getEasierOffer, getHarderOffer, getPainOffer } from '../../src/domain/classes/feedback';
import { createAuthoredCatalogue, createCatalogue, createExerciseWithVariant } from '../support/builders';
import { createAdaptationContext } from '../support/largeCatalogue';

const authored = createAuthoredCatalogue();
authored.programmes[0].nextProgrammeId = 'posture';
const catalogue = createCatalogue(authored);
const exercises = [createExerciseWithVariant({ id: 'fondu', cautions: ['knees'] })];
const createContext = (overrides) => createAdaptationContext({ catalogue, ...overrides });
const remember = (variant) => new Map([['fondu', variant]]);

describe('a class that was too hard', () => {
  const getOffer = (overrides) => getEasierOffer({ exercises }, createContext(overrides));

  test('offers easier variants', () => {
    expect(getOffer({})).toEqual({ type: 'variant', variant: 'easier' });
  });

  test('offers easier variants when a remembered choice overrides the setting', () => {
    expect(getOffer({ startEasier: true, variantChoices: remember('standard') })).toMatchObject({ variant: 'easier' });
  });

  test('offers a lower level once the variants are easier', () => {
    expect(getOffer({ startEasier: true, level: 'advanced' })).toEqual({ type: 'level', level: 'intermediate' });
  });

  test('offers nothing to a beginner with easier variants', () => {
    expect(getOffer({ startEasier: true, level: 'beginner' })).toBeNull();
  });
});

describe('a class that was too easy', () => {
  const getOffer = (overrides, programmeId = null) =>
    getHarderOffer({ exercises, programmeId }, createContext({ level: 'beginner', ...overrides }));

  test.each([{ startEasier: true }, { variantChoices: remember('easier') }])(
    'offers standard variants after %o',
    (overrides) => {
      expect(getOffer(overrides, 'splits')).toEqual({ type: 'variant', variant: 'standard' });
    },
  );

  test('never offers to undo a go-easy choice', () => {
    expect(getOffer({ concerns: ['knees'] })).toEqual({ type: 'level', level: 'intermediate' });
  });

  test('offers the course that follows its own', () => {
    expect(getOffer({}, 'splits')).toMatchObject({ type: 'course', programme: { id: 'posture' } });
  });

  test('offers nothing at the highest level', () => {
    expect(getOffer({ level: 'advanced' }, 'posture')).toBeNull();
  });
});

test.each([
  ['knees', [], { type: 'goEasy', concern: 'knees' }],
  ['feet', [], { type: 'goEasy', concern: 'jumps' }],
  ['knees', ['knees'], null],
  ['other', [], null],
])('pain in %s with the concerns %j offers %j', (area, concerns, expected) => {
  expect(getPainOffer(area, createContext({ concerns }))).toEqual(expected);
});
