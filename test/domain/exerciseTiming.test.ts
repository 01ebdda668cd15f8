import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { getSecondsPerCount } from '../../src/domain/catalogue/exercise';
import { getCount, getSegment } from '../../src/domain/player/counts';
import {
  findPhrase,
  getAdjacentStopPosition,
  getLoopCaptionPosition,
  getMovementRange,
  listPhrases,
} from '../../src/domain/player/phrases';
import { buildScript, getCaption, getPianoGain } from '../../src/domain/player/script';
import { createExercise } from '../support/builders';

const tendu = createExercise({
  setup: 'Stand tall.',
  cues: [
    { atSec: 8, text: 'Slide the foot.' },
    { atSec: 28, text: 'Now the left.' },
  ],
  sides: [
    { fromSec: 8, toSec: 24 },
    { fromSec: 28, toSec: 44 },
  ],
});
const script = buildScript(tendu, { title: 'Tendu', changeSide: 'Other side.' });

describe('during an exercise', () => {
  test.each([
    [0, 'getReady', null, 'Stand tall.'],
    [4, 'getReady', 5, 'Stand tall.'],
    [7.9, 'getReady', 8, 'Stand tall.'],
    [8, 'moving', 1, 'Slide the foot.'],
    [17, 'moving', 2, 'Slide the foot.'],
    [24, 'changeSide', 5, 'Other side.'],
    [28, 'moving', 1, 'Now the left.'],
    [44, 'closing', null, 'Now the left.'],
  ])('second %d is %s, on count %s, with the caption "%s"', (second, ...expected) => {
    expect([getSegment(tendu, second), getCount(tendu, second), getCaption(script, second)]).toEqual(expected);
  });

  test('a waltz is counted by the bar', () => {
    const waltz = { ...tendu, metre: '3/4', tempoBpm: 90 };
    expect([8, 9.9, 10, 23.9].map((second) => getCount(waltz, second))).toEqual([1, 1, 2, 8]);
  });

  test('a clip that has not been timed has no get-ready segment and no count', () => {
    const untimed = { ...tendu, sides: [] };
    expect([getSegment(untimed, 0), getCount(untimed, 10)]).toEqual(['moving', null]);
  });

  test('a lesson has no count', () => {
    expect(getCount({ ...tendu, kind: 'lesson' }, 10)).toBeNull();
  });

  test('the piano is low under the set-up, each cue and the change of side, and full between them', () => {
    for (const second of [0, 1.5, 8, 9, 24.5, 28.5]) expect(getPianoGain(script, second)).toBeLessThan(0.5);
    for (const second of [5, 15, 40]) expect(getPianoGain(script, second)).toBe(1);
  });

  test('the piano never jumps in volume from one tick to the next', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 32_000 }), (ms) => {
        const change = getPianoGain(script, ms / 1000 + 0.05) - getPianoGain(script, ms / 1000);
        expect(Math.abs(change)).toBeLessThan(0.1);
      }),
    );
  });
});

describe('phrases', () => {
  const phrases = listPhrases(tendu);
  const listRanges = (exercise) => listPhrases(exercise).map(({ fromSec, toSec }) => `${fromSec}-${toSec}`);

  test('are eight counts of one side', () => {
    expect(listRanges(tendu)).toEqual(['8-16', '16-24', '28-36', '36-44']);
  });

  test('end with a shorter one if the side does', () => {
    expect(listRanges({ ...tendu, sides: [{ fromSec: 8, toSec: 20 }] })).toEqual(['8-16', '16-20']);
  });

  test('cover the whole of a clip that has not been timed', () => {
    expect(listRanges({ ...tendu, sides: [], durationSec: 12 })).toEqual(['0-8', '8-12']);
  });

  describe('of a lesson', () => {
    const createLesson = (...cuePositionsSec) => ({
      ...tendu,
      kind: 'lesson',
      tempoBpm: 120,
      sides: [{ fromSec: 8, toSec: 40 }],
      cues: cuePositionsSec.map((atSec) => ({ atSec, text: 'Watch.' })),
    });

    test('run from one cue to the next', () => {
      expect(listRanges(createLesson(22, 8, 15.5))).toEqual(['8-15.5', '15.5-22', '22-40']);
    });

    test('last at least two seconds', () => {
      expect(listRanges(createLesson(6, 15, 16, 39))).toEqual(['8-15', '15-40']);
    });

    test('are stepped through by the second', () => {
      const lessonPhrases = listPhrases(createLesson(8, 15.5));
      expect(getAdjacentStopPosition(lessonPhrases, lessonPhrases[1], 15.5, 'next')).toBe(16.5);
    });
  });

  test.each([
    [0, 8],
    [17, 16],
    [25, 28],
    [50, 36],
  ])('at second %d, the phrase to practise starts at %d', (positionSec, expected) => {
    expect(findPhrase(phrases, positionSec).fromSec).toBe(expected);
  });

  test.each([
    ['next', 10.4, 11],
    ['previous', 10.4, 10],
    ['previous', 10, 9],
    ['next', 15, 8],
    ['previous', 8, 15],
  ])('the %s count from second %d of the first phrase is at %d', (direction, positionSec, expected) => {
    expect(getAdjacentStopPosition(phrases, phrases[0], positionSec, direction)).toBe(expected);
  });

  test.each([
    ['combination', 8],
    ['drill', 14],
  ])('late in a looped phrase, a %s shows the caption of second %d', (kind, expected) => {
    expect(getLoopCaptionPosition(kind, phrases, 14)).toBe(expected);
  });

  test('stepping through the whole exercise passes over the change of side', () => {
    expect(getAdjacentStopPosition(phrases, getMovementRange(tendu), 23, 'next')).toBe(28);
  });

  test('each step advances the displayed count by one, at any tempo', () => {
    const timing = fc.record({ tempoBpm: fc.integer({ min: 30, max: 240 }), metre: fc.constantFrom('4/4', '3/4') });
    fc.assert(
      fc.property(timing, (music) => {
        const toPublishedSec = (counts) => Math.round(counts * getSecondsPerCount(music) * 100) / 100;
        const exercise = { ...tendu, ...music, sides: [{ fromSec: toPublishedSec(12), toSec: toPublishedSec(44) }] };
        const range = getMovementRange(exercise);
        let positionSec = range.fromSec;
        for (let countIndex = 0; countIndex < 40; countIndex++) {
          expect(getCount(exercise, positionSec)).toBe((countIndex % 8) + 1);
          positionSec = getAdjacentStopPosition(listPhrases(exercise), range, positionSec, 'next');
        }
      }),
    );
  });
});
