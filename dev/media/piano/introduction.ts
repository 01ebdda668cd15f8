import { leftHand, type Keystroke } from './hands';
import { parseChord, TICKS_PER_BEAT, type Harmony, type Phrase } from './notation';
import type { Score } from './score';
import { chordToneNear } from './voicing';

/** Written in C and transposed to the piece's key. */
const PROGRESSIONS = {
  major: { vamp: ['C', 'F/C', 'Am', 'F', 'C/E', 'Dm7'], countIn: ['C', 'G7'] },
  minor: { vamp: ['Cm', 'Fm/C', 'Ab', 'Fm', 'Cm/Eb', 'Dm7b5'], countIn: ['Cm', 'G7'] },
};
const VAMP = { leftHand: 'B 1 3 2', pedalled: true, force: 0.85 };
const COUNT_IN_FORCE = 1.15;
/** `intervals` are semitones from the melody's first note, in order of preference. */
const UPBEAT = { force: 0.66, intervals: [-1, -2, 1, 2, -3, -4, 3] };

/** Slow chords under the spoken set-up, then the accompaniment in tempo and an upbeat into `nextPhrase`. */
export function playIntroduction(score: Score, counts: number, nextPhrase?: Phrase): Keystroke[] {
  const progressions = PROGRESSIONS[score.key.endsWith('m') ? 'minor' : 'major'];
  const ticks = counts * score.countTicks;
  const isTripleMetre = score.barTicks === 3 * TICKS_PER_BEAT;
  const vampChordTicks = isTripleMetre ? score.barTicks : 4 * TICKS_PER_BEAT;
  const countInChordTicks = isTripleMetre ? score.barTicks : 2 * TICKS_PER_BEAT;
  const countInTick = Math.max(0, ticks - countInChordTicks * progressions.countIn.length);

  const vamp = repeatChords(0, countInTick, vampChordTicks, progressions.vamp, score.key);
  const countIn = repeatChords(countInTick, ticks, countInChordTicks, progressions.countIn, score.key);
  return [
    ...leftHand(vamp, VAMP).map((key) => ({ ...key, force: key.force * VAMP.force })),
    ...leftHand(countIn, score).map((key) => ({ ...key, force: key.force * COUNT_IN_FORCE })),
    ...playUpbeat(countIn, score.upbeatTicks, nextPhrase),
  ];
}

function repeatChords(fromTick: number, toTick: number, chordTicks: number, symbols: string[], key: string): Phrase {
  const chords = symbols.map((symbol) => parseChord(symbol, parseChord(key).root));
  const harmony: Harmony[] = [];
  for (let tick = fromTick; tick < toTick; tick += chordTicks) {
    const chord = chords[harmony.length % chords.length];
    if (chord) harmony.push({ at: tick, ticks: Math.min(chordTicks, toTick - tick), chord });
  }
  return { ticks: toTick, melody: [], harmony };
}

function playUpbeat(countIn: Phrase, ticks: number, nextPhrase?: Phrase): Keystroke[] {
  const [dominant, firstNote] = [countIn.harmony.at(-1), nextPhrase?.melody[0]];
  const pitch = dominant && firstNote && chordToneNear(firstNote.pitch, dominant.chord, UPBEAT.intervals);
  return pitch ? [{ at: countIn.ticks - ticks, ticks, pitch, force: UPBEAT.force }] : [];
}
