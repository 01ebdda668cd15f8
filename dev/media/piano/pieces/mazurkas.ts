import type { Piece } from './piece';

/** An opening, a contrast and the close, of eight bars each. A dotted first beat puts the weight on the second. */
export const MAZURKAS: Piece[] = [
  {
    title: 'Red Boots',
    key: 'D',
    leftHand: 'O C C F C C',
    phrases: [
      `[D] f#5:8. g5:16 a5:4 d5 | f#5:8. e5:16 d5:2 | [A7] c#5:8. d5:16 e5:4 g5 | [D] f#5:8. d5:16 a4:2 |
       [G] b4:8. d5:16 g5:4 b5 | [D/F#] a5:8. f#5:16 d5:2 | [E7] g#5:8. f#5:16 e5:4 d5 | [A] c#5:8. b4:16 a4:2`,
      `[F#7] a#4:8. b4:16 c#5:4 e5 | [Bm] d5:12 e5 d5 b4:2 | [F#7] c#5:8. d5:16 e5:4 f#5 | [Bm] d5:8. f#5:16 b5:2 |
       [E7] g#5:8. a5:16 b5:4 d5 | [A] c#5:12 d5 c#5 e5:2 | [Em] g5:8. f#5:16 e5:4 b4 | [A7] c#5:8. e5:16 g5:2`,
      `[D] f#5:8. g5:16 a5:4 d5 | [D7] f#5:8. a5:16 c6:2 | [G] b5:8. a5:16 g5:4 d5 | [Em/G] e5:8. g5:16 b5:2 |
       [D/A] a5:8. g5:16 f#5:4 d5 | [A7] e5:8. g5:16 c#5:2 | [D] d5:8. f#5:16 a5:4 f#5 | [D] d5:4 d5:2`,
    ],
  },
  {
    title: 'Birch Wood',
    key: 'Gm',
    leftHand: 'B C C',
    phrases: [
      `[Gm] bb4:8. c5:16 d5:4 g5 | d5:12 eb5 d5 bb4:2 | [D7] a4:8. bb4:16 c5:4 f#5 | [Gm] g5:8. a5:16 bb5:2 |
       [Eb] g5:8. f5:16 eb5:4 bb4 | [Cm] eb5:8. d5:16 c5:4 eb5 | [A7] e5:8. d5:16 c#5:4 g5 | [D] f#5:4 d5:2`,
      `[Bb] d5:8. eb5:16 f5:4 bb5 | [F7] a5:8. g5:16 f5:4 eb5 | [Bb] d5:12 eb5 d5 bb4:4 d5 | [F] c5:8. bb4:16 a4:2 |
       [G7] b4:8. c5:16 d5:4 f5 | [Cm] eb5:8. f5:16 g5:2 | [Am7b5] a5:8. g5:16 eb5:4 c5 | [D7] f#5:8. d5:16 c5:2`,
      `[Gm] bb4:8. c5:16 d5:4 g5 | [G7] b5:8. g5:16 f5:2 | [Cm] eb5:8. f5:16 g5:4 c6 | [Ab/C] c6:8. ab5:16 eb5:2 |
       [Gm/D] d5:8. g5:16 bb5:4 g5 | [D7] a5:8. g5:16 f#5:2 | [Gm] g5:8. d5:16 bb4:4 d5 | [Gm] g5:4 g5:2`,
    ],
  },
  {
    title: 'Harvest Fair',
    key: 'Bb',
    leftHand: 'B C C F C C',
    phrases: [
      `[Bb] d5:8. d5:16 f5:2 | bb5:8. a5:16 bb5:4 f5 | [Eb] g5:8. g5:16 eb5:2 | [Bb] d5:8. c5:16 bb4:4 d5 |
       [Cm] eb5:8. eb5:16 g5:2 | [Gm] bb5:8. a5:16 g5:4 d5 | [C7] e5:8. f5:16 g5:4 bb4 | [F] a4:4 c5:2`,
      `[D7] f#5:8. f#5:16 a5:2 | [Gm] bb5:8. a5:16 g5:4 d5 | [C7] e5:8. e5:16 g5:2 | [F] a5:8. g5:16 f5:4 c5 |
       [Bb] d5:12 eb5 f5 bb5:4 d5 | [Eb] g5:12 f5 eb5 bb4:4 g5 | [F] a5:8. g5:16 f5:4 c5 | [F7] a4:4 eb5:2`,
      `[Bb] d5:8. d5:16 f5:2 | [Bb7] bb5:8. c6:16 bb5:4 ab5 | [Eb] g5:8. g5:16 bb5:2 | [Cm/Eb] g5:8. f5:16 eb5:4 c5 |
       [Bb/F] d5:8. f5:16 bb5:4 d5 | [F7] c5:8. eb5:16 a4:2 | [Bb] bb4:8. d5:16 f5:4 d5 | [Bb] bb4:4 bb4:2`,
    ],
  },
];
