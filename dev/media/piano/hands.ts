import { OCTAVE, soundsAt, TICKS_PER_BEAT, type Note, type Phrase, type Timed } from './notation';
import type { Score } from './score';
import { chordToneNear, voice, type Voicing } from './voicing';

export interface Keystroke extends Note {
  /** From 0, silent, to about 1, as hard as the pianist plays. */
  force: number;
}

/** The ways a phrase is played, in turn, each time that it comes round. */
export const VARIATIONS = ['plain', 'duet', 'octaves', 'musicBox'] as const;
export type Variation = (typeof VARIATIONS)[number];

const FORCE = { melody: 0.8, bass: 0.56, brokenChord: 0.42, chord: 0.37 };
/** A note that doubles the melody is played this much as hard. */
const SHADOW = 0.72;
/** How much of its written length a detached note sounds. */
const DETACHED = { short: 0.6, long: 0.88 };
const THIRDS_AND_SIXTHS_BELOW = [-3, -4, -8, -9];
const MIDDLE_OF_THE_TUNE = 74;

export function leftHand(phrase: Phrase, { leftHand, pedalled }: Pick<Score, 'leftHand' | 'pedalled'>): Keystroke[] {
  return voice(phrase).flatMap((voicing) =>
    figureOver(voicing, leftHand).flatMap(({ sign, at, ticks }) => {
      const { pitches, force } = keysFor(sign, voicing);
      const held = pedalled ? voicing.at + voicing.ticks - at : ticks * (sign === 'C' ? DETACHED.short : DETACHED.long);
      return pitches.map((pitch) => ({ at, ticks: held, pitch, force }));
    }),
  );
}

export function rightHand(phrase: Phrase, score: Score, variation: Variation): Keystroke[] {
  return phrase.melody.flatMap((note) => {
    const sung = { ...note, ticks: heldTicks(note, phrase, score), force: FORCE.melody * stressOf(note, score) };
    const shadow = (pitch: number) => ({ ...sung, pitch, force: sung.force * SHADOW });
    const chord = phrase.harmony.find((span) => soundsAt(span, note.at))?.chord;
    const alto = chord && note.at % TICKS_PER_BEAT === 0 && chordToneNear(note.pitch, chord, THIRDS_AND_SIXTHS_BELOW);
    const duet = alto ? [sung, shadow(alto)] : [sung];
    switch (variation) {
      case 'plain':
        return [sung];
      case 'duet':
        return duet;
      case 'octaves':
        return [sung, shadow(note.pitch + OCTAVE)];
      case 'musicBox':
        return duet.map((key) => ({ ...key, pitch: key.pitch + OCTAVE, force: key.force * 0.9 }));
    }
  });
}

/** A singer leans on the downbeat, on long notes and on high ones. */
function stressOf({ at, ticks, pitch }: Note, { barTicks }: Score): number {
  const metre = at % barTicks === 0 ? 0.04 : at % TICKS_PER_BEAT === 0 ? 0 : -0.07;
  return 1 + metre + (ticks > TICKS_PER_BEAT ? 0.03 : 0) + (pitch - MIDDLE_OF_THE_TUNE) * 0.006;
}

function heldTicks({ at, ticks }: Note, phrase: Phrase, { pedalled }: Score): number {
  const breathes = at + ticks === phrase.ticks;
  if (pedalled && !breathes) return ticks;
  return ticks * (pedalled || ticks > TICKS_PER_BEAT / 2 ? DETACHED.long : DETACHED.short);
}

function figureOver(span: Timed, figure: string) {
  const beats = figure.split(' ');
  const steps: (Timed & { sign: string })[] = [];
  for (let beat = 0; beat * TICKS_PER_BEAT < span.ticks; beat++) {
    const signs = [...(beats[beat % beats.length] ?? '')];
    const ticks = TICKS_PER_BEAT / signs.length;
    for (const [index, sign] of signs.entries()) {
      const last = steps.at(-1);
      if (sign === '-' && last) last.ticks += ticks;
      else steps.push({ sign, ticks, at: span.at + beat * TICKS_PER_BEAT + index * ticks });
    }
  }
  return steps.filter(({ sign }) => sign !== '.');
}

function keysFor(sign: string, { bass, otherBass, inner }: Voicing) {
  switch (sign) {
    case 'B':
      return { pitches: [bass], force: FORCE.bass };
    case 'O':
      return { pitches: [bass - OCTAVE, bass], force: FORCE.bass * 0.9 };
    case 'F':
      return { pitches: [otherBass], force: FORCE.bass * 0.9 };
    case 'C':
      return { pitches: inner, force: FORCE.chord };
    case '1':
    case '2':
    case '3':
      return { pitches: inner.slice(Number(sign) - 1, Number(sign)), force: FORCE.brokenChord };
    default:
      throw new Error(`"${sign}" means nothing in a left-hand figure`);
  }
}
