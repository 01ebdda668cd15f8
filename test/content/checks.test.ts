import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { air, arm, arms, at, demiPlie, kneel, leg, legs, mirror, stand } from '../../content/poses';
import { findDuplicateExercises } from '../../dev/media/dancer/checks/duplicates';
import { FRAMES_PER_SECOND } from '../../dev/media/dancer/performance';
import { listProblems } from '../support/contentChecks';
import { createEntry, createTranslations } from '../support/entries';

const { first, second } = stand;
const bent = { ...first, ...demiPlie };
const tendu = { ...first, rightLeg: leg.tendu('side') };
const createEntryWithPose = (pose, rest = {}) => createEntry({ keys: [at(0, first), at(2, pose)] }, rest);

describe('the checks', () => {
  test('pass a valid exercise', () => {
    expect(listProblems(createEntry())).toEqual([]);
  });

  test('count a plank against a chair as standing', () => {
    const inclined = { ...first, ...legs({ lift: 50, toward: 180, floor: 'sole', heel: 42 }), pelvis: { forward: 52 } };
    const entry = createEntry({ barre: 'bothHandsOnSeat', keys: [at(0, inclined)] }, { position: 'kneeling' });
    expect(listProblems(entry).join('\n')).toContain('but she is standing');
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
    ['a French word with no pronunciation', createEntry({}, { setup: createTranslations('Écorché') }), /pronunciation/],
    ['a missing second angle', createEntry({ alternateView: undefined }), /add movement.alternateView/],
    ['a caution without an easier variant', createEntry({}, { cautions: ['knees'] }), /add easierVariant/],
    ['a harder level without an easier variant', createEntry({}, { level: 'advanced' }), /add easierVariant/],
    ['a chair that the set-up omits', createEntry({ barre: 'oneHand' }), /setup must mention it/],
    ['a second angle beside the first', createEntry({ alternateView: { yaw: 15 } }), /alternateView is 15°/],
    [
      'a second angle opposite the first',
      createEntry({ view: 'side', alternateView: 'otherSide' }),
      /alternateView is/,
    ],
  ])('detect %s', (_fault, entry, problem) => {
    expect(listProblems(entry).join('\n')).toMatch(problem);
  });
});

describe('sampled frames', () => {
  test('find the same discontinuity as all frames, wherever it is', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 60 }), (frame) => {
        const count = frame / FRAMES_PER_SECOND;
        const entry = createEntry({
          keys: [at(0, first, { hold: count }), at(count + 0.1, { ...first, ...arms(arm.wide) })],
        });
        const expected = listProblems(entry, 1);
        expect(expected).not.toEqual([]);
        expect(listProblems(entry)).toEqual(expected);
      }),
      { numRuns: 5 },
    );
  });
});

describe('the readability check', () => {
  const createViewedEntry = (pose, yaw) => createEntry({ keys: [at(0, pose)], view: { yaw } });
  const findMessage = (entry) => listProblems(entry).find((problem) => problem.startsWith('[readability]'));

  describe.each([
    ['a fondu seen along the foot', { ...bent, rightLeg: leg.extended('back', 45) }, 45, /left knee looks straight/],
    ['a tendu towards the camera', { ...first, rightLeg: leg.tendu('front') }, 0, /right leg points along/],
    ['fourth position from the front', stand.fourth, 0, /open stance looks closed/],
  ])('for %s', (_name, pose, yaw, expected) => {
    test('names what is hidden', () => {
      expect(findMessage(createViewedEntry(pose, yaw))).toMatch(expected);
    });

    test('suggests only yaws that pass', () => {
      const [, suggestions] = findMessage(createViewedEntry(pose, yaw)).split('a yaw of');
      const messages = suggestions.match(/-?\d+/g).map((text) => findMessage(createViewedEntry(pose, Number(text))));
      expect(messages.filter(Boolean)).toEqual([]);
    });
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
