import fc from 'fast-check';
import { Vector3 } from 'three';
import { describe, expect, test } from 'vitest';
import { buildExercise } from '../../content/catalogue';
import { demiPlie, legs, stand } from '../../content/poses';
import { computeTimeline } from '../../content/timeline';
import { countFrames, toFrames } from '../../dev/media/dancer/passages';
import { createPerformance } from '../../dev/media/dancer/perform';
import { RESERVED_CORNER_RATIO } from '../../dev/media/drawing/annotation/shape';
import { computeClipFraming } from '../../dev/media/drawing/framing';
import { createPainter } from '../../dev/media/drawing/painter';
import { listProblems } from '../support/contentChecks';
import { createLessonEntry, createTranslations } from '../support/entries';

const bent = { ...stand.first, ...demiPlie };

describe('the timing of a lesson', () => {
  const entryArbitrary = fc
    .record({
      music: fc.record({ style: fc.constantFrom('waltz', 'march'), bpm: fc.constantFrom(60, 72, 80, 90, 96, 120) }),
      length: fc.integer({ min: 1, max: 120 }),
    })
    .map(({ music, length }) => createLessonEntry({ correction: createTranslations('a'.repeat(length)) }, { music }));

  test('gives a clip exactly as long as the timeline', () => {
    fc.assert(
      fc.property(entryArbitrary, (entry) => {
        expect(countFrames(createPerformance(entry).passages)).toBe(toFrames(computeTimeline(entry).durationSec));
      }),
      { numRuns: 20 },
    );
  });

  test('starts the first try on the first count of a musical phrase', () => {
    fc.assert(
      fc.property(entryArbitrary, (entry) => {
        const { cues, sides, countSec, phraseCounts } = computeTimeline(entry);
        const phrases = (cues.at(-entry.cues.length).atSec - sides[0].fromSec) / countSec / phraseCounts;
        expect(phrases).toBeCloseTo(Math.round(phrases));
      }),
    );
  });
});

describe('the clip of a lesson', () => {
  const entry = createLessonEntry();
  const frames = createPerformance(entry).passages.flatMap((passage) =>
    Array.from({ length: passage.frames * passage.repeats }, (_, index) => passage.frameAt(index % passage.frames)),
  );
  const getLastFrameOfLine = (name) => {
    const { cues } = computeTimeline(entry);
    return frames[toFrames(cues[cues.findIndex(({ text }) => text.en.startsWith(name)) + 1].atSec) - 2];
  };
  const getLean = ({ skeleton }) => skeleton.chest.position.z - skeleton.pelvis.position.z;

  test('holds each position until its line has ended', () => {
    const [low, high] = ['Hold 2', 'Hold 4'].map((name) => getLastFrameOfLine(name).skeleton.pelvis.position.y);
    expect(high - low).toBeGreaterThan(0.08);
  });

  test('shows a cross in every shot that departs from the correct pose', () => {
    const correctLean = getLean(getLastFrameOfLine('Hold 2'));
    const shots = frames.flatMap((frame) => [frame, frame.dissolve?.into ?? frame]);
    const verdicts = shots
      .filter((shot) => getLean(shot) > correctLean + 0.02)
      .map((shot) => shot.annotation?.verdict?.isCorrect);
    expect(new Set(verdicts)).toEqual(new Set([false]));
  });

  test('shows a tick after the correction', () => {
    expect(getLastFrameOfLine('Correction').annotation.verdict.isCorrect).toBe(true);
  });

  test('draws a guide across the top of the picture only between the corners', () => {
    const [shot] = frames;
    const framing = computeClipFraming([shot], 'studio');
    const paint = createPainter(framing);
    const plain = paint(shot).data.slice();
    const points = [-2, 2].map((x) => new Vector3(x, shot.skeleton.head.position.y, 0));
    const annotated = paint({ ...shot, annotation: { lines: [{ style: 'body', points }] } }).data;
    const columns = [...plain.keys()]
      .filter((index) => plain[index] !== annotated[index])
      .map((index) => index % framing.width);
    const cornerWidth = Math.floor(framing.width * RESERVED_CORNER_RATIO);
    expect([Math.min(...columns), framing.width - Math.max(...columns)]).toEqual(
      Array(2).fill(expect.closeTo(cornerWidth, -1)),
    );
  });
});

test('the catalogue gives a lesson its mistake and correction', () => {
  const entry = createLessonEntry({ say: createTranslations('Do not lean.'), correction: createTranslations('Grow.') });
  expect(buildExercise(entry).mistake.en).toBe('Do not lean. Grow.');
});

describe('the lesson checks', () => {
  const forcedTurnout = { ...bent, ...legs({ ...bent.leftLeg, turnout: 80 }) };

  test.each([
    ['a valid lesson', createLessonEntry()],
    ['a mistake that breaks only its exempt check', createLessonEntry({ pose: forcedTurnout, exemptFrom: ['joints'] })],
  ])('pass %s', (_name, entry) => {
    expect(listProblems(entry)).toEqual([]);
  });

  test.each([
    ['a mistake that breaks another check', { pose: forcedTurnout, exemptFrom: ['balance'] }, /\[mistake joints\]/],
    ['an exemption that the mistake does not need', { exemptFrom: ['joints'] }, /remove 'joints' from exemptFrom/],
    ['a mistake that the camera cannot see', { pose: { ...bent, pelvis: { forward: 1 } } }, /exaggerate it/],
    ['a mistake between keys', { count: 1 }, /must be that of a key on the floor: 0, 2/],
    ['a long mistake', { say: createTranslations('No. '.repeat(30)) }, /must be brief/],
  ])('detect %s', (_fault, mistake, expected) => {
    expect(listProblems(createLessonEntry(mistake)).join('\n')).toMatch(expected);
  });
});
