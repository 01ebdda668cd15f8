import type { Metre } from '../src/domain/catalogue/vocabulary';

/** The kinds of piano music, each with its metre and the number of pieces written in it. */
export const MUSIC_STYLES = {
  adagio: { metre: '4/4', pieces: 16 },
  waltz: { metre: '3/4', pieces: 15 },
  mazurka: { metre: '3/4', pieces: 3 },
  march: { metre: '4/4', pieces: 11 },
  polka: { metre: '2/4', pieces: 13 },
  jig: { metre: '2/4', pieces: 4 },
  tango: { metre: '2/4', pieces: 11 },
  lullaby: { metre: '3/4', pieces: 7 },
} as const satisfies Record<string, { metre: Metre; pieces: number }>;
export type MusicStyle = keyof typeof MUSIC_STYLES;

export function isMusicStyle(name: unknown): name is MusicStyle {
  return typeof name === 'string' && Object.hasOwn(MUSIC_STYLES, name);
}

/** Beats a minute. At these tempi a beat is a whole number of video frames. */
export type Tempo = 60 | 72 | 80 | 90 | 96 | 120 | 144 | 160;

export interface Music {
  style: MusicStyle;
  bpm: Tempo;
}
