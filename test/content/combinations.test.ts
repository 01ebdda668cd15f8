import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  createDemiPlieStep,
  createRiseStep,
  createTenduStep,
} from '../../content/exercises/combinations/barre/barreSteps';
import { arm, arms, at, chainSteps, link, mirrorStep, stand, step, withPose } from '../../content/poses';
import { estimateSpeechSec } from '../../content/speech';
import { computeTimeline } from '../../content/timeline';
import { listProblems } from '../support/contentChecks';
import { createEntry, createTranslations } from '../support/entries';

const { first, second } = stand;
const tendu = createTenduStep(first, 'side', 8);
const plie = createDemiPlieStep(first, 8);
const rise = withPose(createRiseStep(first, 8), arms(arm.front));
const createCall = (count, text = `Call ${count}`) => ({ count, ...createTranslations(text) });
const calls = [0, 8, 16, 24].map((count) => createCall(count));

function createCombination({ steps = [tendu, plie, mirrorStep(tendu), rise], ...rest } = {}) {
  return createEntry(
    { ...chainSteps(first, steps), repeats: 1, twoSided: true },
    { kind: 'combination', termIds: ['tendu', 'demi-plie', 'rise'], cues: calls, ...rest },
  );
}

describe('chainSteps', () => {
  test('offsets each step by the counts before it', () => {
    expect(chainSteps(first, [plie, link(2), plie]).keys.map(({ count }) => count)).toEqual([0, 4, 8, 14, 18]);
  });

  test('holds the last key through a pause', () => {
    expect(chainSteps(first, [plie, link(2), plie]).keys[2].hold).toBe(2);
  });

  test('rejects a key at the start of a step', () => {
    expect(() => chainSteps(first, [step('rise', 4, [at(0, first)])])).toThrow(/'rise' has a key at count 0/);
  });
});

describe('a pinned cue', () => {
  test('ends on its count on both sides', () => {
    fc.assert(
      fc.property(fc.nat(31), fc.integer({ min: 1, max: 60 }), fc.constantFrom(60, 72, 96), (count, length, bpm) => {
        const call = createCall(count, 'a'.repeat(length));
        const { cues, sides, countSec } = computeTimeline(
          createCombination({ cues: [call], music: { style: 'march', bpm } }),
        );
        expect(cues.map(({ atSec }) => atSec + estimateSpeechSec(call))).toEqual(
          sides.map(({ fromSec }) => expect.closeTo(fromSec + count * countSec, 1)),
        );
      }),
    );
  });

  test('at count 0 leaves 3 s to announce the change of side', () => {
    const { cues, sides } = computeTimeline(createCombination({ cues: [createCall(0, 'a'.repeat(55))] }));
    expect(cues[1].atSec - sides[0].toSec).toBeGreaterThanOrEqual(3);
  });

  test('uses its secondSide text on the second side', () => {
    const cue = { ...createCall(0, 'Right'), secondSide: createTranslations('Left') };
    expect(computeTimeline(createCombination({ cues: [cue] })).cues.map(({ text }) => text.en)).toEqual([
      'Right',
      'Left',
    ]);
  });
});

describe('the choreography checks', () => {
  const sideStep = link(4, [at(2, second, { steps: ['rightLeg'] }), at(4, first, { steps: ['leftLeg'] })]);

  test('pass a valid combination', () => {
    expect(listProblems(createCombination())).toEqual([]);
  });

  test('pass a dance that returns to an earlier phrase', () => {
    const section = [tendu, plie, mirrorStep(tendu), rise];
    const cues = Array.from({ length: 8 }, (_, index) => createCall(index * 8));
    const entry = createCombination({ kind: 'dance', steps: [...section, ...section], cues });
    expect(listProblems({ ...entry, movement: { ...entry.movement, twoSided: undefined } })).toEqual([]);
  });

  test.each([
    ['24 counts a side', { steps: [tendu, plie, rise] }, /needs 32 or 64/],
    ['only two steps', { steps: [tendu, rise, mirrorStep(tendu), link(8)] }, /needs 3 different steps/],
    ['a repeated phrase', { steps: [tendu, plie, tendu, rise] }, /from count 16 repeats the one from count 0/],
    ['still arms', { steps: [tendu, plie, mirrorStep(tendu), createRiseStep(first, 8)] }, /arms never move/],
    ['too much travel', { steps: Array(8).fill(sideStep) }, /at most 2 m each/],
    ['a step missing from termIds', { termIds: ['tendu', 'rise'] }, /add its step 'demi-plie'/],
    ['a phrase that is not called', { cues: calls.toSpliced(1, 1) }, /nothing is called between counts 0 and 16/],
    ['a call that names one side', { cues: calls.with(0, createCall(0, 'Right foot')) }, /add secondSide/],
    ['a cue without a count', { cues: calls.with(1, createTranslations('Bend')) }, /give every cue/],
    ['a short dance', { kind: 'dance' }, /a dance needs 60 s/],
  ])('detect %s', (_fault, fields, expected) => {
    expect(listProblems(createCombination(fields)).join('\n')).toMatch(expected);
  });
});
