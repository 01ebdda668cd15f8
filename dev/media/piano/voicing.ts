import { isChordTone, OCTAVE, pitchClass, soundsAt, type Chord, type Harmony, type Phrase } from './notation';

const LOWEST_BASS = 39;
/** Close chords turn muddy below this. */
const LOWEST_INNER_VOICE = 51;
/** The left hand drifts back to here, just below middle C. */
const HOME = [55, 59, 62];
const VOICES = 3;
const COLLISION_COST = 20;

export interface Voicing extends Harmony {
  bass: number;
  /** What an oom-pah bass alternates with. */
  otherBass: number;
  /** From the lowest. */
  inner: number[];
}

/** Spreads each chord between the bass and the melody, moving the inner voices as little as they can. */
export function voice({ harmony, melody }: Phrase): Voicing[] {
  let previous = HOME;
  return harmony.map((span) => {
    const { chord } = span;
    const bass = inBassRange(chord.bass);
    const tune = melody.filter((note) => soundsAt(span, note.at)).map(({ pitch }) => pitch);
    const cost = (inner: number[]) =>
      distance(inner, previous) +
      distance(inner, HOME) / 2 +
      inner.filter((pitch) => pitch < bass + 3 || pitch >= Math.min(...tune)).length * COLLISION_COST;
    previous = closePositions(innerTones(chord, tune[0])).reduce((best, inner) =>
      cost(inner) < cost(best) ? inner : best,
    );
    const otherBass = inBassRange(chord.bass === chord.root ? chord.fifth : chord.root);
    return { ...span, bass, otherBass, inner: previous };
  });
}

/** The first of these distances from a pitch that lands on the chord. */
export function chordToneNear(pitch: number, chord: Chord, distances: number[]): number | undefined {
  return distances.map((semitones) => pitch + semitones).find((other) => isChordTone(other, chord));
}

/** A melody that leans on a chord tone from a semitone above is left to arrive there alone. */
function innerTones(chord: Chord, firstPitch?: number): number[] {
  const awaited = firstPitch && !isChordTone(firstPitch, chord) ? pitchClass(firstPitch - 1) : undefined;
  const tones = chord.tones.filter((tone) => tone !== awaited);
  return tones.length > VOICES ? tones.filter((tone) => tone !== chord.bass) : tones;
}

function closePositions(tones: number[]): number[][] {
  const keys = Array.from({ length: 2 * OCTAVE }, (_, step) => LOWEST_INNER_VOICE + step);
  const ladder = keys.filter((pitch) => tones.includes(pitchClass(pitch)));
  return tones.map((_, rung) => ladder.slice(rung, rung + VOICES));
}

function inBassRange(tone: number): number {
  return LOWEST_BASS + pitchClass(tone - LOWEST_BASS);
}

function distance(one: number[], other: number[]): number {
  return one.reduce((sum, pitch, index) => sum + Math.abs(pitch - (other[index] ?? pitch)), 0);
}
