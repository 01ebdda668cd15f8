import { describe, expect, test } from 'vitest';
import { air, arm, arms, at, demiPlie, kneel, leg, legs, mirror, stand } from '../../content/poses';
import { findDuplicateExercises } from '../../dev/media/dancer/checks/likeness';
import { validateExercise } from '../../dev/media/dancer/checks/problems';
import { createEntry, createTranslations } from '../support/entries';

const { first, second } = stand;
const bent = { ...first, ...demiPlie };
const tendu = { ...first, rightLeg: leg.tendu('side') };
const createEntryWithPose = (pose, rest = {}) => createEntry({ keys: [at(0, first), at(2, pose)] }, rest);

describe('the checks', () => {
  test('pass a valid exercise', () => {
    expect(validateExercise(createEntry())).toEqual([]);
  });

  test.each([
    [
      'a high leg for a beginner',
      createEntryWithPose({ ...first, rightLeg: leg.extended('front', 90) }),
      /right leg is raised 90°/,
    ],
    ['forced turnout', createEntryWithPose({ ...first, ...legs({ ...first.leftLeg, turnout: 80 }) }), /turns out 80°/],
    [
      'a hold out of reach',
      createEntryWithPose({ ...first, rightArm: arm.on('ankle') }),
      /count 2: the right hand misses/,
    ],
    [
      'a jump between frames',
      createEntry({ keys: [at(0, first), at(0.05, { ...first, ...arms(arm.up) })] }),
      /in one frame/,
    ],
    [
      'a phrase that does not return to its start position',
      createEntry({ keys: [at(0, first, { steps: ['leftLeg'] }), at(2, second)] }),
      /has travelled/,
    ],
    ['keys out of order', createEntry({ keys: [at(0, first, { hold: 3 }), at(2, bent)] }), /leave no time/],
    [
      'a pose that would topple',
      createEntry({ keys: [at(0, { ...kneel.tall, pelvis: { forward: 70 } })] }),
      /weight falls outside/,
    ],
    ['an unmarked jump', createEntry({ keys: [at(0, bent), at(0.5, air.first), at(1, bent)] }), /must include 'jumps'/],
    ['unmarked weight on the hands', createEntry({ keys: [at(0, kneel.allFours)] }), /must include 'wrists'/],
    ['the wrong position', createEntry({}, { position: 'lying' }), /but she is standing/],
    ['half a musical phrase', createEntry({ repeats: 7 }), /whole musical phrases/],
    ['a short exercise', createEntry({ repeats: 2 }), /must last 30 to 120 s/],
    ['too few cues', createEntry({}, { cues: [createTranslations('Bend')] }), /at least 3 cues/],
    [
      'cues that overlap',
      createEntry({}, { cues: Array(3).fill(createTranslations('Bend. '.repeat(40))) }),
      /over its time/,
    ],
    ['a missing translation', createEntry({}, { setup: { en: 'Stand', nl: 'Sta', ru: 'Stand' } }), /no proper ru text/],
  ])('detect %s', (_fault, entry, problem) => {
    expect(validateExercise(entry).join('\n')).toMatch(problem);
  });
});

describe('a movement', () => {
  const original = createEntryWithPose(tendu, { id: 'original' });

  test.each([
    ['at another tempo', createEntryWithPose(tendu, { music: { style: 'waltz', bpm: 120 } })],
    ['on the other side', createEntryWithPose(mirror(tendu))],
    ['begun elsewhere and held longer', createEntry({ counts: 8, keys: [at(0, tendu, { hold: 4 }), at(6, first)] })],
    ['written out twice', createEntry({ keys: [at(0, first), at(1, tendu), at(2, first), at(3, tendu)] })],
  ])('is not new %s', (_change, copy) => {
    expect(findDuplicateExercises([original, copy])).toEqual(['plie has the same movement as original']);
  });

  test('is new when the foot leaves the floor', () => {
    expect(findDuplicateExercises([original, createEntryWithPose({ ...first, rightLeg: leg.degage('side') })])).toEqual(
      [],
    );
  });
});
