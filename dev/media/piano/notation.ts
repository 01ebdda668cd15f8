/**
 * A phrase is written like `[D] f#5:4. e5:8 [A7/C#] e5:4 r | ...`.
 *
 * - A note is its letter, `#` or `b`, and its octave (c4 is middle C). `r` is a rest.
 * - `:4` is a crotchet, `:8` a quaver, `:12` a triplet quaver, and a dot adds half. A length holds until the next.
 * - A chord in brackets holds until the next, and may name its bass after a slash.
 * - `|` is a bar line. A bar that does not add up is refused.
 */

export const OCTAVE = 12;
/** Time is counted in ticks, so that semiquavers and triplets are both whole numbers. */
export const TICKS_PER_BEAT = 12;
const TICKS_PER_SEMIBREVE = 4 * TICKS_PER_BEAT;

const NOTE = /^(?:r|(?<name>[a-g][#b]?)(?<octave>\d))(?::(?<value>\d+)(?<dot>\.)?)?$/;
const CHORD = /^(?<root>[A-G][#b]?)(?<quality>[^/]*)(?:\/(?<bass>[A-G][#b]?))?$/;
const WHITE_KEYS = 'c d ef g a b';
const ACCIDENTALS: Record<string, number> = { '#': 1, b: -1 };
const QUALITIES: Record<string, { third: number; fifth: number; seventh?: number }> = {
  '': { third: 4, fifth: 7 },
  m: { third: 3, fifth: 7 },
  dim: { third: 3, fifth: 6 },
  '7': { third: 4, fifth: 7, seventh: 10 },
  m7: { third: 3, fifth: 7, seventh: 10 },
  m7b5: { third: 3, fifth: 6, seventh: 10 },
  dim7: { third: 3, fifth: 6, seventh: 9 },
};

/** In pitch classes: semitones above C. */
export interface Chord {
  root: number;
  fifth: number;
  bass: number;
  tones: number[];
}

export interface Timed {
  at: number;
  ticks: number;
}

export interface Note extends Timed {
  /** The MIDI number: 60 is middle C. */
  pitch: number;
}

export interface Harmony extends Timed {
  chord: Chord;
}

export interface Phrase {
  ticks: number;
  melody: Note[];
  harmony: Harmony[];
}

export const pitchClass = (pitch: number) => ((pitch % OCTAVE) + OCTAVE) % OCTAVE;
export const isChordTone = (pitch: number, chord: Chord) => chord.tones.includes(pitchClass(pitch));
export const soundsAt = ({ at, ticks }: Timed, moment: number) => at <= moment && moment < at + ticks;

export function delayed<Event extends Timed>(events: Event[], ticks: number): Event[] {
  return events.map((event) => ({ ...event, at: event.at + ticks }));
}

export function parsePhrase(text: string, beatsPerBar: number): Phrase {
  const melody: Note[] = [];
  const changes: Omit<Harmony, 'ticks'>[] = [];
  let at = 0;
  let ticks = TICKS_PER_BEAT;

  for (const [index, bar] of text.split('|').entries()) {
    for (const token of bar.trim().split(/\s+/)) {
      if (token.startsWith('[')) {
        changes.push({ at, chord: parseChord(token.slice(1, -1)) });
        continue;
      }
      const note = NOTE.exec(token)?.groups;
      if (!note) throw new Error(`"${token}" is not a note`);
      if (note.value) ticks = (TICKS_PER_SEMIBREVE / Number(note.value)) * (note.dot ? 1.5 : 1);
      if (note.name) melody.push({ at, ticks, pitch: semitoneOf(note.name) + (Number(note.octave) + 1) * OCTAVE });
      at += ticks;
    }
    if (at !== (index + 1) * beatsPerBar * TICKS_PER_BEAT) throw new Error(`"${bar.trim()}" does not fill its bar`);
  }

  const harmony = changes.map((change, index) => ({ ...change, ticks: (changes[index + 1]?.at ?? at) - change.at }));
  return { ticks: at, melody, harmony };
}

export function parseChord(symbol: string, transposition = 0): Chord {
  const { root, quality = '', bass } = CHORD.exec(symbol)?.groups ?? {};
  const intervals = QUALITIES[quality];
  if (!root || !intervals) throw new Error(`"${symbol}" is not a chord`);
  const aboveRoot = (semitones: number) => pitchClass(semitoneOf(root) + transposition + semitones);
  return {
    root: aboveRoot(0),
    fifth: aboveRoot(intervals.fifth),
    bass: pitchClass(semitoneOf(bass ?? root) + transposition),
    tones: [0, ...Object.values(intervals)].map(aboveRoot),
  };
}

function semitoneOf(name: string): number {
  return WHITE_KEYS.indexOf(name.charAt(0).toLowerCase()) + (ACCIDENTALS[name.charAt(1)] ?? 0);
}
