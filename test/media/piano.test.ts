import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { starterCatalogue } from '../../content/catalogue';
import { parsePianoId } from '../../content/mediaIds';
import { MUSIC_STYLES } from '../../content/music';
import { arrange } from '../../dev/media/piano/arrangement';
import { isChordTone, parseChord, pitchClass, TICKS_PER_BEAT } from '../../dev/media/piano/notation';
import { scoreOf } from '../../dev/media/piano/score';
import { renderPiano } from '../../dev/media/piano/track';
import { decodeMp3 } from '../support/decodeMp3';

const pieces = Object.entries(MUSIC_STYLES).flatMap(([style, { pieces: pieceCount }]) =>
  Array.from({ length: pieceCount }, (_, index) => ({ style, piece: index + 1, score: scoreOf(style, index + 1) })),
);

const anyArrangement = fc
  .record({
    piece: fc.constantFrom(...pieces),
    preparationCounts: fc.constantFrom(4, 8, 12),
    sideCounts: fc.constantFrom(8, 16, 24, 32, 48),
    changeCounts: fc.constantFrom(0, 4),
  })
  .map(({ piece, ...counts }) => ({ ...piece, ...counts, keystrokes: arrange({ ...piece, ...counts }) }));

const getFinalChord = (keystrokes) => keystrokes.filter(({ ticks }) => ticks === Infinity);

describe('the repertoire', () => {
  it('has at least 12 pieces in six styles', () => {
    expect(pieces.length).toBeGreaterThanOrEqual(12);
    expect(new Set(pieces.map(({ style }) => style)).size).toBe(6);
  });

  it('has no two pieces with the same opening melody in any key', () => {
    const openings = pieces.map(({ score }) => {
      const { melody } = score.phrases[0];
      return melody.map(({ pitch }) => pitch - melody[0].pitch).join();
    });
    expect(new Set(openings).size).toBe(pieces.length);
  });

  it.each(pieces)('$style $piece resolves from the dominant to the tonic', ({ score }) => {
    const tonic = parseChord(score.key).root;
    const degrees = score.phrases.at(-1).harmony.map(({ chord }) => pitchClass(chord.root - tonic));
    expect(degrees.filter((degree, index) => degree !== degrees[index - 1]).slice(-2)).toEqual([7, 0]);
  });
});

describe('an arrangement', () => {
  it('has an introduction that ends on the dominant', () => {
    fc.assert(
      fc.property(anyArrangement, ({ score, preparationCounts, keystrokes }) => {
        const lastKeystroke = keystrokes.findLast(({ at }) => at < preparationCounts * score.countTicks);
        const dominant = parseChord('G7', parseChord(score.key).root);
        expect(isChordTone(lastKeystroke.pitch, dominant)).toBe(true);
      }),
    );
  });

  it('ends on the tonic chord', () => {
    fc.assert(
      fc.property(anyArrangement, ({ score, keystrokes }) => {
        const tones = new Set(getFinalChord(keystrokes).map(({ pitch }) => pitchClass(pitch)));
        expect(tones).toEqual(new Set(parseChord(score.key).tones));
      }),
    );
  });

  it('reaches its final chord as the movement ends, in every exercise', () => {
    for (const { id, musicTrackId, tempoBpm, sides } of starterCatalogue().exercises) {
      const [{ at }] = getFinalChord(arrange(parsePianoId(musicTrackId)));
      expect(((at / TICKS_PER_BEAT) * 60) / tempoBpm, id).toBeCloseTo(sides.at(-1).toSec, 1);
    }
  });
});

describe('a rendered track', () => {
  const counts = { preparationCounts: 8, sideCounts: 24, changeCounts: 0 };
  const beatSec = 60 / 80;
  let audio;

  beforeAll(async () => {
    audio = await decodeMp3(await renderPiano({ style: 'march', piece: 1, bpm: 80, durationSec: 26, ...counts }));
  });

  it('lasts as long as the exercise', () => {
    expect(Math.abs(audio.durationSec - 26)).toBeLessThan(0.1);
  });

  it('has a note onset on each downbeat of the tempo', () => {
    for (let beat = 8; beat <= 32; beat += 4) {
      const atSec = beat * beatSec;
      expect(audio.measureRms(atSec, atSec + 0.05)).toBeGreaterThan(1.5 * audio.measureRms(atSec - 0.05, atSec));
    }
  });
});
