import type { Piece } from './piece';

/** An opening, its answer, a contrast and the close, of four bars each. */
export const TANGOS: Piece[] = [
  {
    title: 'Red Shawl',
    key: 'Dm',
    leftHand: 'B--F CF',
    phrases: [
      '[Dm] a4:8. d5:16 f5:8 e5 | d5:16 e5:8 f5:16 a5:4 | [Gm] bb5:8. a5:16 g5:8 d5 | [A7] f5:8 e5 e5:4',
      '[A7] a4:8. c#5:16 e5:8 f5 | g5:16 f5:8 e5:16 c#5:4 | [Dm] d5:8. f5:16 a5:8 f5 | [D7] f#5:4. d5:8',
      '[Gm] bb5:4 g5:12 a5 bb5 | [Dm] a5:8. f5:16 d5:4 | [E7] b4:16 d5:8 e5:16 g#5:8 b5 | [A7] a5:4 g5:8 e5',
      '[Gm] d5:8. bb4:16 d5:8 g5 | [Dm/F] a4:16 d5:8 f5:16 a5:4 | [A7] a5:8. g5:16 e5:8 c#5 | [Dm] d5:4. r:8',
    ],
  },
  {
    title: 'Courtyard',
    key: 'A',
    leftHand: 'B--1 C1',
    phrases: [
      '[A] e5:4 c#5:12 d5 e5 | a5:8. g#5:16 e5:4 | [Bm/D] f#5:4 d5:12 c#5 b4 | [E7] e5:8. d5:16 b4:4',
      '[E7] d5:4 b4:12 c#5 d5 | g#5:8. f#5:16 e5:4 | [A] c#5:8 e5 a5:12 g#5 f#5 | e5:4. r:8',
      '[D] f#5:8. a5:16 f#5:8 d5 | [Dm] f5:4 a5:12 f5 d5 | [A/E] c#5:8. e5:16 a5:8 c#5 | [E7] b4:4 d5',
      '[A] c#5:4 e5:12 f#5 g#5 | [D] a5:8. f#5:16 f#5:4 | [E7] e5:12 d5 c#5 b4:8 g#4 | [A] a4:4. r:8',
    ],
  },
  {
    title: 'After Midnight',
    key: 'Cm',
    leftHand: 'BC-C FC',
    phrases: [
      '[Cm] g5:8 r:16 g5 eb5:8 c5 | g4:16 c5:8 d5:16 eb5:4 | [Fm] ab5:8 r:16 ab5 f5:8 c5 | [G7] eb5:8 d5 b4:4',
      '[Bb7] f5:8 r:16 f5 d5:8 bb4 | [Eb] g5:16 f5:8 eb5:16 bb4:4 | [Ab] c5:8. eb5:16 ab5:8 c5 | [G] b4:4 d5',
      `[C7] e5:8. g5:16 bb5:8 g5 | [Fm] ab5:16 g5:8 f5:16 c5:4 |
       [D7] f#5:8. a5:16 c6:8 f#5 | [G7] g5:4 f5:16 eb5 d5 b4`,
      '[Cm] c5:8 r:16 g5 eb5:8 c5 | [Fm] ab4:16 c5:8 f5:16 ab5:4 | [G7] g5:8. f5:16 d5:8 b4 | [Cm] c5:4. r:8',
    ],
  },
];
