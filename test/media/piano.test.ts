import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { buildStarterCatalogue } from '../../content/catalogue';
import { parsePianoId } from '../../content/mediaIds';
import { MUSIC_STYLES } from '../../content/music';
import { arrangePiece } from '../../dev/media/piano/arrangement';
import { selectPhrases } from '../../dev/media/piano/form';
import { isChordTone, OCTAVE, parseChord, pitchClass, soundsAt, TICKS_PER_BEAT } from '../../dev/media/piano/notation';
import { getScore } from '../../dev/media/piano/score';
import { renderPiano } from '../../dev/media/piano/track';
import { voice } from '../../dev/media/piano/voicing';
import { decodeMp3 } from '../support/decodeMp3';

const pieces = Object.entries(MUSIC_STYLES).flatMap(([style, { pieces: pieceCount }]) =>
  Array.from({ length: pieceCount }, (_, index) => ({ style, piece: index + 1, score: getScore(style, index + 1) })),
);

const anyArrangement = fc
  .record({
    piece: fc.constantFrom(...pieces),
    preparationCounts: fc.constantFrom(4, 8, 12),
    sideCounts: fc.constantFrom(8, 16, 24, 32, 48, 64, 128),
    changeCounts: fc.constantFrom(0, 4),
  })
  .map(({ piece, ...counts }) => ({ ...piece, ...counts, keystrokes: arrangePiece({ ...piece, ...counts }) }));

const getFinalChord = (keystrokes) => keystrokes.filter(({ ticks }) => ticks === Infinity);

describe('the repertoire', () => {
  it('has no two pieces with the same opening melody in any key', () => {
    const openings = pieces.map(({ score }) => {
      const { melody } = score.phrases[0];
      return melody.map(({ pitch }) => pitch - melody[0].pitch).join();
    });
    expect(new Set(openings).size).toBe(pieces.length);
  });
});

describe.each(pieces)('$style $piece', ({ score }) => {
  const tonic = parseChord(score.key).root;
  const notes = score.phrases.flatMap((phrase, phraseIndex) => {
    const voicings = voice(phrase);
    return phrase.melody
      .map((note) => ({ ...note, voicing: voicings.find((voicing) => soundsAt(voicing, note.at)) }))
      .map((note, index, melody) => ({ ...note, phraseIndex, previous: melody[index - 1], next: melody[index + 1] }));
  });
  const locateNotes = (predicate) =>
    notes
      .filter(predicate)
      .map(({ phraseIndex, at }) => `phrase ${phraseIndex + 1}, bar ${1 + Math.floor(at / score.barTicks)}`);
  const isStep = (first, second) => second !== undefined && Math.abs(first.pitch - second.pitch) <= 2;

  it('has phrases of eight counts', () => {
    expect(new Set(score.phrases.map(({ ticks }) => ticks / score.countTicks))).toEqual(new Set([8]));
  });

  it('resolves from the dominant to the tonic', () => {
    const degrees = score.phrases.at(-1).harmony.map(({ chord }) => pitchClass(chord.root - tonic));
    expect(degrees.filter((degree, index) => degree !== degrees[index - 1]).slice(-2)).toEqual([7, 0]);
  });

  it('ends its melody on the tonic', () => {
    expect(pitchClass(notes.at(-1).pitch)).toBe(tonic);
  });

  it('reaches or leaves each note outside the chord by step', () => {
    const isUnprepared = (note) =>
      !isChordTone(note.pitch, note.voicing.chord) && !isStep(note, note.previous) && !isStep(note, note.next);
    expect(locateNotes(isUnprepared)).toEqual([]);
  });

  it('never leaps more than an octave', () => {
    expect(locateNotes(({ pitch, next }) => next && Math.abs(next.pitch - pitch) > OCTAVE)).toEqual([]);
  });

  it('has no parallel fifths or octaves between the melody and the bass', () => {
    const getInterval = ({ pitch, voicing }) => pitchClass(pitch - voicing.bass);
    const isParallel = (note) =>
      note.next &&
      note.next.voicing.bass !== note.voicing.bass &&
      getInterval(note.next) === getInterval(note) &&
      [0, 7].includes(getInterval(note));
    expect(locateNotes(isParallel)).toEqual([]);
  });

  it('keeps the left hand below the melody', () => {
    expect(locateNotes(({ pitch, voicing }) => Math.max(...voicing.inner) >= pitch)).toEqual([]);
  });
});

describe('the form of a side', () => {
  const forms = [3, 4, 5].flatMap((writtenCount) =>
    Array.from({ length: 24 }, (_, index) => index + 1).flatMap((length) =>
      [false, true].map((isSecondSide) => ({
        writtenCount,
        length,
        form: selectPhrases(writtenCount, length, isSecondSide),
      })),
    ),
  );

  it('ends with the closing phrase on the last count', () => {
    for (const { writtenCount, length, form } of forms) expect(form.slice(length - 1)).toEqual([writtenCount - 1]);
  });

  it('has the whole piece wherever it fits', () => {
    for (const { writtenCount, form } of forms.filter(({ writtenCount, length }) => length >= writtenCount)) {
      expect(new Set(form).size).toBe(writtenCount);
    }
  });

  it('never has a phrase twice running', () => {
    expect(forms.filter(({ form }) => form.some((phrase, index) => phrase === form[index - 1]))).toEqual([]);
  });

  it('keeps the trio for the second side of 32 counts', () => {
    expect([false, true].map((isSecondSide) => selectPhrases(5, 4, isSecondSide).join(' '))).toEqual([
      '0 1 0 4',
      '2 3 0 4',
    ]);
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
    for (const { id, musicTrackId, tempoBpm, sides } of buildStarterCatalogue().exercises) {
      const [{ at }] = getFinalChord(arrangePiece(parsePianoId(musicTrackId)));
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
