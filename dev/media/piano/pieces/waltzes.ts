import type { Piece } from './piece';

/** An opening, a contrast and the close, of eight bars each. */
export const WALTZES: Piece[] = [
  {
    title: 'Morning Barre',
    key: 'F',
    leftHand: 'B C C F C C',
    phrases: [
      `[F] c5:2 a5:4 | a5:4. g5:8 f5:4 | [Gm] d5:2 bb4:4 | d5:2. |
       [C7] c5:4 e5 bb5 | a5:4 g5 e5 | [F] f5:4. e5:8 f5:4 | [C] g5:2.`,
      `[Dm] f5:4 e5 d5 | [A7] e5:2 a4:4 | [Dm] f5:4 g5 a5 | [Bb] d5:2. |
       [G7] b4:4 d5 g5 | f5:2 d5:4 | [C] e5:4 g5 e5 | [C7] d5:4 c5 bb4`,
      `[F] a4:4 c5 a5 | [F7] a5:4. g5:8 f5:4 | [Bb] d5:2 bb5:4 | [Bbm] db5:2. |
       [F/C] c5:4 f5 a5 | [C7] g5:4. bb4:8 e5:4 | [F] g5:4 f5 c5 | [F] f5:2.`,
    ],
  },
  {
    title: 'Paper Lanterns',
    key: 'Am',
    leftHand: 'B C C F C C',
    phrases: [
      `[Am] e5:4. c5:8 b4 a4 | e5:2 a5:4 | [Dm] f5:4. d5:8 c#5 d5 | a5:2 f5:4 |
       [Am/E] e5:4 c5 a4 | [B7] b4:4 d#5 f#5 | [E] g#5:2 e5:4 | [E7] d5:2 b4:4`,
      `[G7] d5:4. b4:8 d5 f5 | g5:2 f5:4 | [C] e5:4. c5:8 e5 g5 | c6:2 g5:4 |
       [F] a5:4 g5 f5 | [Dm] f5:4 e5 d5 | [E] b4:4 e5 g#5 | [E7] b5:2 d5:4`,
      `[Am] c5:4. e5:8 b4 c5 | [A7] e5:2 g5:4 | [Dm] f5:4. d5:8 c#5 d5 | a5:2 f5:4 |
       [Am/E] e5:4 a5 c5 | [E7] d5:4. c5:8 b4:4 | [Am] a4:4 c5 e5 | [Am] a4:2.`,
    ],
  },
  {
    title: 'Ribbons',
    key: 'D',
    leftHand: 'B C C F C C',
    phrases: [
      `[D] a4:8 d5 f#5:4 e5 | d5:2 a4:4 | [G] b4:8 d5 g5:4 f#5 | [Em] e5:2 b4:4 |
       [A7] c#5:8 e5 a5:4 g5 | [D] f#5:4 a5 d5 | [E7] b4:4 e5 g#5 | [A] a5:2.`,
      `[G] b5:2 g5:8 d5 | b4:4 d5 g5 | [D/F#] a5:2 f#5:8 d5 | a4:4 d5 f#5 |
       [Em] g5:4. f#5:8 e5:4 | [Bm] d5:4 f#5 b4 | [A] c#5:4 e5 a5 | [A7] g5:2 c#5:4`,
      `[D] d5:8 e5 f#5:4 e5 | [D7] d5:2 c5:4 | [G] b4:8 d5 g5:4 a5 | [Em] b5:2 g5:4 |
       [D/A] f#5:4 a5 d5 | [A7] e5:4 g5 c#5 | [D] e5:4 d5 a4 | [D] d5:2.`,
    ],
  },
  {
    title: 'The Gallery',
    key: 'Bb',
    leftHand: 'B1 C C F1 C C',
    phrases: [
      `[Bb] f5:2. | d5:4 c5 bb4 | [Dm] a4:2 d5:4 | f5:2. |
       [Eb] g5:2. | [Cm] eb5:4 d5 c5 | [F] a4:2 c5:4 | [F7] eb5:2.`,
      `[Gm] d5:4 g5 a5 | bb5:2 g5:4 | [D7] f#5:4 a5 c5 | [Gm] bb4:2. |
       [Cm] eb5:4 g5 c6 | [C7] bb5:4 g5 e5 | [F] f5:2 a5:4 | [F7] g5:4 f5 eb5`,
      `[Bb] d5:2 f5:4 | [Bb7] d5:4 c5 bb4 | [Eb] g5:2 bb5:4 | [Edim7] g5:2. |
       [Bb/F] f5:4 d5 bb4 | [F7] eb5:2 a4:4 | [Bb] c5:4 bb4 d5 | [Bb] bb4:2.`,
    ],
  },
  {
    title: 'Skating at Dusk',
    key: 'Gm',
    leftHand: 'B C C F C C',
    phrases: [
      `[Gm] d5:4 bb4 d5 | g5:2 f5:4 | [Cm] eb5:4 c5 eb5 | [F7] a5:2 eb5:4 |
       [Bb] d5:4 f5 bb5 | [Eb] g5:4. f5:8 eb5:4 | [Am7b5] c5:2 eb5:4 | [D] d5:2.`,
      `[Eb] g5:4. f5:8 g5 a5 | bb5:2 g5:4 | [Bb] f5:4. eb5:8 d5 c5 | d5:2 bb4:4 |
       [Cm] eb5:4 g5 c5 | [A7] c#5:4 e5 g5 | [D] f#5:2 a5:4 | [D7] c5:2.`,
      `[Gm] bb4:4 d5 g5 | [G7] g5:2 f5:4 | [Cm] eb5:4 g5 c6 | [Am7b5/C] a5:2 eb5:4 |
       [Gm/D] d5:4 g5 bb4 | [D7] c5:4. bb4:8 a4:4 | [Gm] g4:4 bb4 d5 | [Gm] g5:2.`,
    ],
  },
  {
    title: 'Garden Doors',
    key: 'G',
    leftHand: 'B1 23 C F1 23 C',
    phrases: [
      `[G] b4:4. c5:8 d5:4 | b5:2 g5:4 | [B7] f#5:4. e5:8 d#5:4 | [Em] e5:2 b4:4 |
       [Am] c5:4. d5:8 e5:4 | [A7] a5:2 g5:4 | [D] f#5:4 d5 a4 | [D7] c5:2.`,
      `[C] e5:8 f#5 g5:4 e5 | c5:2 e5:4 | [G/B] d5:8 e5 g5:4 d5 | b4:2 d5:4 |
       [Am] c5:4 e5 a5 | [Em] g5:4 b5 e5 | [D] f#5:4. g5:8 a5:4 | [D7] d5:2 c5:4`,
      `[G] b4:4. c5:8 d5:4 | b5:2 a5:4 | [E7] g#5:4. e5:8 d5:4 | [Am] c5:2 a5:4 |
       [G/D] g5:4 d5 b4 | [D7] a4:4 e5 f#5 | [G] g5:2 d5:4 | [G] g5:2.`,
    ],
  },
];
