import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { buildStarterCatalogue } from '../../content/catalogue';
import { measureLoudness } from '../../dev/media/sound/loudness';
import { respellDutch } from '../../dev/media/voice/lexicon/dutch';
import { createScript } from '../../dev/media/voice/script';
import { renderVoice, synthesizeScript } from '../../dev/media/voice/track';
import { LANGUAGES } from '../../src/domain/language';
import { decodeMp3 } from '../support/decodeMp3';

const { exercises } = buildStarterCatalogue();

describe('line timing', () => {
  const sampleRate = 100;
  /** Speaks one character a second at normal speed. */
  const fakeEngine = {
    sampleRate,
    say: async ({ text }, speed) => new Int16Array(Math.round((text.length * sampleRate) / speed)).fill(8000),
  };
  const createLine = (atSec, durationSec) => ({ atSec, text: 'a'.repeat(durationSec), language: 'en' });
  const synthesizeLines = (lines) => synthesizeScript({ lines, durationSec: 60 }, fakeEngine);

  it('starts a line that fits at its cue time and at normal speed', async () => {
    expect(await synthesizeLines([createLine(1, 3), createLine(10, 3)])).toMatchObject([
      { startSec: 1, speed: 1 },
      { startSec: 10, speed: 1 },
    ]);
  });

  it('speeds up a slightly long line so that the next starts on time', async () => {
    const [first, second] = await synthesizeLines([createLine(0, 10), createLine(10, 3)]);
    expect(first.speed).toBeGreaterThan(1);
    expect(second.startSec).toBe(10);
  });

  it('never overlaps two lines', async () => {
    const anyLine = fc.tuple(fc.nat(50), fc.integer({ min: 1, max: 20 })).map((values) => createLine(...values));
    await fc.assert(
      fc.asyncProperty(fc.array(anyLine, { minLength: 2, maxLength: 6 }), async (lines) => {
        const spoken = await synthesizeLines(lines.toSorted((a, b) => a.atSec - b.atSec));
        for (const [index, { startSec, samples }] of spoken.slice(0, -1).entries()) {
          expect(startSec + samples.length / sampleRate).toBeLessThan(spoken[index + 1].startSec);
        }
      }),
    );
  });
});

describe.each(LANGUAGES)('a rendered track in %s', (language) => {
  const exercise = exercises.find(({ twoSided }) => twoSided);
  const cueTimes = [...exercise.cues.map(({ atSec }) => atSec), exercise.sides[0].toSec].sort((a, b) => a - b);
  let audio;

  beforeAll(async () => {
    audio = await decodeMp3(await renderVoice(createScript(exercise, language)));
  });

  it('is silent just before each cue', () => {
    for (const atSec of cueTimes) expect(audio.measureRms(atSec - 0.25, atSec - 0.05)).toBeLessThan(0.001);
  });

  it('speaks each cue at its time', () => {
    for (const atSec of cueTimes) expect(audio.measureRms(atSec, atSec + 0.3)).toBeGreaterThan(0.01);
  });

  it('speaks each cue within 2 dB of -17 LUFS', () => {
    const { samples, sampleRate, durationSec } = audio;
    for (const [index, atSec] of cueTimes.entries()) {
      const cue = samples.subarray(atSec * sampleRate, (cueTimes[index + 1] ?? durationSec) * sampleRate);
      expect(Math.abs(measureLoudness(cue, sampleRate) + 17)).toBeLessThan(2);
    }
  });
});

describe('the lexicon', () => {
  it('leaves Dutch words that are also French unchanged', () => {
    const text = 'Zet een pas opzij, de armen laag en rond.';
    expect(respellDutch(text)).toBe(text);
  });
});
