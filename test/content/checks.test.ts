import { describe, expect, test } from 'vitest';
import { air, arm, arms, at, demiPlie, kneel, leg, legs, mirror, stand } from '../../content/poses';
import { twinsAmong } from '../../dev/media/dancer/checks/likeness';
import { problemsOf } from '../../dev/media/dancer/checks/problems';
import { anEntry, wordsFor } from '../support/entries';

const { first, second } = stand;
const bent = { ...first, ...demiPlie };
const tendu = { ...first, rightLeg: leg.tendu('side') };
const reaching = (pose, rest = {}) => anEntry({ keys: [at(0, first), at(2, pose)] }, rest);

describe('the checks', () => {
  test('pass a sound exercise', () => {
    expect(problemsOf(anEntry())).toEqual([]);
  });

  test.each([
    [
      'a high leg for a beginner',
      reaching({ ...first, rightLeg: leg.extended('front', 90) }),
      /right leg is raised 90°/,
    ],
    ['forced turnout', reaching({ ...first, ...legs({ ...first.leftLeg, turnout: 80 }) }), /turns out 80°/],
    ['a hold out of reach', reaching({ ...first, rightArm: arm.on('ankle') }), /count 2: the right hand misses/],
    [
      'a jump between frames',
      anEntry({ keys: [at(0, first), at(0.05, { ...first, ...arms(arm.up) })] }),
      /in one frame/,
    ],
    [
      'a phrase that wanders off',
      anEntry({ keys: [at(0, first, { steps: ['leftLeg'] }), at(2, second)] }),
      /has travelled/,
    ],
    ['keys out of order', anEntry({ keys: [at(0, first, { hold: 3 }), at(2, bent)] }), /leave no time/],
    [
      'a pose that would topple',
      anEntry({ keys: [at(0, { ...kneel.tall, pelvis: { forward: 70 } })] }),
      /weight falls outside/,
    ],
    ['an unmarked jump', anEntry({ keys: [at(0, bent), at(0.5, air.first), at(1, bent)] }), /must include 'jumps'/],
    ['unmarked weight on the hands', anEntry({ keys: [at(0, kneel.allFours)] }), /must include 'wrists'/],
    ['the wrong position', anEntry({}, { position: 'lying' }), /but she is standing/],
    ['half a musical phrase', anEntry({ repeats: 7 }), /whole musical phrases/],
    ['a short exercise', anEntry({ repeats: 2 }), /must last 30 to 120 s/],
    ['too few cues', anEntry({}, { cues: [wordsFor('Bend')] }), /at least 3 cues/],
    ['cues that overlap', anEntry({}, { cues: Array(3).fill(wordsFor('Bend. '.repeat(40))) }), /over its time/],
    ['a missing translation', anEntry({}, { setup: { en: 'Stand', nl: 'Sta', ru: 'Stand' } }), /no proper ru text/],
  ])('notice %s', (_fault, entry, problem) => {
    expect(problemsOf(entry).join('\n')).toMatch(problem);
  });
});

describe('a movement', () => {
  const original = reaching(tendu, { id: 'original' });

  test.each([
    ['at another tempo', reaching(tendu, { music: { style: 'waltz', bpm: 120 } })],
    ['on the other side', reaching(mirror(tendu))],
    ['begun elsewhere and held longer', anEntry({ counts: 8, keys: [at(0, tendu, { hold: 4 }), at(6, first)] })],
    ['written out twice', anEntry({ keys: [at(0, first), at(1, tendu), at(2, first), at(3, tendu)] })],
  ])('is not new %s', (_change, copy) => {
    expect(twinsAmong([original, copy])).toEqual(['plie has the same movement as original']);
  });

  test('is new when the foot leaves the floor', () => {
    expect(twinsAmong([original, reaching({ ...first, rightLeg: leg.degage('side') })])).toEqual([]);
  });
});
