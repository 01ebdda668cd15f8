import { leftHand, type Keystroke } from './hands';
import { OCTAVE, parseChord, TICKS_PER_BEAT, type Harmony, type Phrase } from './notation';
import type { Score } from './score';
import { chordToneNear, voice } from './voicing';

/** Written in C and moved to the piece's key. */
const PROGRESSIONS = {
  major: { waiting: ['C', 'F/C', 'Am', 'F', 'C/E', 'Dm7'], countIn: ['C', 'G7'] },
  minor: { waiting: ['Cm', 'Fm/C', 'Ab', 'Fm', 'Cm/Eb', 'Dm7b5'], countIn: ['Cm', 'G7'] },
};
const WAITING = { leftHand: 'B 1 3 2', pedalled: true, force: 0.85 };
const COUNT_IN_FORCE = 1.15;
const UPBEAT = { force: 0.66, distances: [-1, -2, 1, 2, -3, -4, 3] };
const LAST_CHORD = { force: 0.46, topForce: 0.6, rollTicks: 0.4 };

/** Slow chords under the teacher's words, then the accompaniment in tempo and an upbeat into the next phrase. */
export function leadIn(score: Score, counts: number, next?: Phrase): Keystroke[] {
  const { waiting, countIn } = PROGRESSIONS[score.key.endsWith('m') ? 'minor' : 'major'];
  const ticks = counts * score.countTicks;
  const inThree = score.barTicks === 3 * TICKS_PER_BEAT;
  const barTicks = inThree ? score.barTicks : 4 * TICKS_PER_BEAT;
  const countInTicks = inThree ? 2 * barTicks : barTicks;
  const countInAt = Math.max(0, ticks - countInTicks);

  const quiet = chordsBetween(0, countInAt, barTicks, waiting, score.key);
  const inTempo = chordsBetween(countInAt, ticks, countInTicks / countIn.length, countIn, score.key);
  return [
    ...leftHand(quiet, WAITING).map((key) => ({ ...key, force: key.force * WAITING.force })),
    ...leftHand(inTempo, score).map((key) => ({ ...key, force: key.force * COUNT_IN_FORCE })),
    ...upbeat(inTempo, inThree ? TICKS_PER_BEAT : TICKS_PER_BEAT / 2, next),
  ];
}

/** The tonic under the melody's last note, rolled in the gentle styles and held to the end of the track. */
export function lastChord({ key, pedalled, phrases }: Score): Keystroke[] {
  const chord = parseChord(key);
  const keys = voice({ ticks: Infinity, melody: [], harmony: [{ at: 0, ticks: Infinity, chord }] })
    .flatMap(({ bass, inner }) => [bass - OCTAVE, bass, ...inner])
    .map((pitch) => ({ pitch, force: LAST_CHORD.force }));
  const tune = phrases.flatMap(({ melody }) => melody).slice(-1);
  return [...keys, ...tune.map(({ pitch }) => ({ pitch, force: LAST_CHORD.topForce }))].map((stroke, index) => ({
    ...stroke,
    at: pedalled ? index * LAST_CHORD.rollTicks : 0,
    ticks: Infinity,
  }));
}

function chordsBetween(from: number, to: number, each: number, symbols: string[], key: string): Phrase {
  const chords = symbols.map((symbol) => parseChord(symbol, parseChord(key).root));
  const harmony: Harmony[] = [];
  for (let at = from; at < to; at += each) {
    const chord = chords[harmony.length % chords.length];
    if (chord) harmony.push({ at, ticks: Math.min(each, to - at), chord });
  }
  return { ticks: to, melody: [], harmony };
}

/** The pianist's "and": a note of the last chord, a step or two from where the melody begins. */
function upbeat(countIn: Phrase, ticks: number, next?: Phrase): Keystroke[] {
  const [dominant, first] = [countIn.harmony.at(-1), next?.melody[0]];
  const pitch = dominant && first && chordToneNear(first.pitch, dominant.chord, UPBEAT.distances);
  return pitch ? [{ at: countIn.ticks - ticks, ticks, pitch, force: UPBEAT.force }] : [];
}
