import { MUSIC_STYLES, type MusicStyle } from '../../../content/music';
import { getSecondsPerCount } from '../../../src/domain/catalogue/exercise';
import { parsePhrase, TICKS_PER_BEAT, type Phrase } from './notation';
import { ADAGIOS } from './pieces/adagios';
import { JIGS } from './pieces/jigs';
import { LULLABIES } from './pieces/lullabies';
import { MARCHES } from './pieces/marches';
import { MAZURKAS } from './pieces/mazurkas';
import type { Piece } from './pieces/piece';
import { POLKAS } from './pieces/polkas';
import { TANGOS } from './pieces/tangos';
import { WALTZES } from './pieces/waltzes';

interface Style {
  pieces: Piece[];
  /** Whether notes are sustained until the harmony changes, or played detached. */
  pedalled: boolean;
  /** The length of the upbeat that ends an introduction. */
  upbeatTicks: number;
}

const STYLES: Record<MusicStyle, Style> = {
  adagio: { pieces: ADAGIOS, pedalled: true, upbeatTicks: TICKS_PER_BEAT / 2 },
  waltz: { pieces: WALTZES, pedalled: true, upbeatTicks: TICKS_PER_BEAT },
  mazurka: { pieces: MAZURKAS, pedalled: false, upbeatTicks: TICKS_PER_BEAT },
  lullaby: { pieces: LULLABIES, pedalled: true, upbeatTicks: TICKS_PER_BEAT },
  march: { pieces: MARCHES, pedalled: false, upbeatTicks: TICKS_PER_BEAT / 2 },
  polka: { pieces: POLKAS, pedalled: false, upbeatTicks: TICKS_PER_BEAT / 2 },
  jig: { pieces: JIGS, pedalled: false, upbeatTicks: TICKS_PER_BEAT / 3 },
  tango: { pieces: TANGOS, pedalled: false, upbeatTicks: TICKS_PER_BEAT / 2 },
};

/** A parsed piece. */
export interface Score extends Omit<Piece, 'phrases'>, Omit<Style, 'pieces'> {
  barTicks: number;
  countTicks: number;
  /** In written order. */
  phrases: Phrase[];
}

export function getScore(style: MusicStyle, pieceNumber: number): Score {
  const { pieces, ...articulation } = STYLES[style];
  const piece = pieces[pieceNumber - 1];
  if (!piece) throw new Error(`There is no ${style} number ${pieceNumber}`);
  const { metre } = MUSIC_STYLES[style];
  const beatsPerBar = parseInt(metre);
  const beatsPerCount = getSecondsPerCount({ metre, tempoBpm: 60 });
  return {
    ...piece,
    ...articulation,
    barTicks: beatsPerBar * TICKS_PER_BEAT,
    countTicks: beatsPerCount * TICKS_PER_BEAT,
    phrases: piece.phrases.map((text) => parsePhrase(text, beatsPerBar)),
  };
}
