import { MUSIC_STYLES, type MusicStyle } from '../../../content/music';
import { secondsPerCount } from '../../../src/domain/catalogue/exercise';
import { parsePhrase, TICKS_PER_BEAT, type Phrase } from './notation';
import { ADAGIOS } from './pieces/adagios';
import { LULLABIES } from './pieces/lullabies';
import { MARCHES } from './pieces/marches';
import type { Piece } from './pieces/piece';
import { POLKAS } from './pieces/polkas';
import { TANGOS } from './pieces/tangos';
import { WALTZES } from './pieces/waltzes';

interface Style {
  pieces: Piece[];
  /** The order in which a piece's phrases are played, numbered from 1. */
  form: number[];
  /** Whether notes ring on until the harmony changes, or are played detached. */
  pedalled: boolean;
}

const STYLES: Record<MusicStyle, Style> = {
  adagio: { pieces: ADAGIOS, form: [1, 2, 3, 4], pedalled: true },
  waltz: { pieces: WALTZES, form: [1, 3, 2, 3], pedalled: true },
  lullaby: { pieces: LULLABIES, form: [1, 3, 2, 3], pedalled: true },
  march: { pieces: MARCHES, form: [1, 2, 1, 5, 3, 4, 1, 5], pedalled: false },
  polka: { pieces: POLKAS, form: [1, 2, 1, 5, 3, 4, 1, 5], pedalled: false },
  tango: { pieces: TANGOS, form: [1, 2, 3, 4], pedalled: false },
};

/** A piece read from its notation. */
export interface Score extends Pick<Piece, 'title' | 'key' | 'leftHand'>, Pick<Style, 'pedalled'> {
  barTicks: number;
  countTicks: number;
  /** In playing order. A phrase that returns is the same object. */
  phrases: Phrase[];
}

export function scoreOf(style: MusicStyle, number: number): Score {
  const { pieces, form, pedalled } = STYLES[style];
  const piece = pieces[number - 1];
  if (!piece) throw new Error(`There is no ${style} number ${number}`);
  const { metre } = MUSIC_STYLES[style];
  const beatsPerBar = parseInt(metre);
  const phrases = piece.phrases.map((text) => parsePhrase(text, beatsPerBar));
  const beatsPerCount = secondsPerCount({ metre, tempoBpm: 60 });
  return {
    ...piece,
    pedalled,
    barTicks: beatsPerBar * TICKS_PER_BEAT,
    countTicks: beatsPerCount * TICKS_PER_BEAT,
    phrases: form.flatMap((place) => phrases[place - 1] ?? []),
  };
}
