import type { Piece } from './piece';

/** An opening, its answer, two phrases of trio and the close, of four bars each. 6/8 is written as 2/4 in triplets. */
export const JIGS: Piece[] = [
  {
    title: 'Skipping Rope',
    key: 'D',
    leftHand: 'B-C F-C',
    phrases: [
      '[D] f#5:6 d5:12 a4:6 d5:12 | f#5:12 g5 a5 f#5:4 | [A7] e5:6 c#5:12 e5:6 g5:12 | [D] f#5:12 e5 d5 a4:4',
      '[G] b4:6 d5:12 g5:6 b5:12 | [D/F#] a5:12 f#5 d5 a4:4 | [E7] b4:6 e5:12 g#5:6 d5:12 | [A] c#5:4 e5',
      '[Bm] d5:12 c#5 b4 f#5:6 f#5:12 | b5:4 f#5 | [F#7] e5:12 d5 c#5 a#4:6 c#5:12 | [Bm] d5:4 b4',
      '[Em] g5:12 f#5 e5 b5:6 g5:12 | [D/F#] a5:4 d5 | [E7] g#5:12 f#5 e5 b4:6 d5:12 | [A7] c#5:6 e5:12 g5:4',
      '[D] f#5:6 d5:12 f#5:6 a5:12 | [G] b5:12 a5 g5 b4:4 | [A7] e5:12 f#5 g5 e5:6 c#5:12 | [D] d5:4 [D] d5:6 r:12',
    ],
  },
  {
    title: 'Fireflies',
    key: 'Am',
    leftHand: 'B-C F-C',
    phrases: [
      '[Am] e5:12 f5 e5 a5:6 e5:12 | c5:12 d5 e5 a4:4 | [E7] b4:12 c5 d5 g#5:6 d5:12 | [Am] c5:12 b4 a4 e5:4',
      '[Dm] f5:12 g5 f5 a5:6 f5:12 | [Am] e5:12 f5 e5 c5:4 | [B7] b4:12 d#5 f#5 a5:6 f#5:12 | [E] g#5:4 e5',
      '[C] e5:6 g5:12 c6:6 g5:12 | [G7] f5:12 e5 d5 b4:4 | d5:6 f5:12 b5:6 f5:12 | [C] e5:12 d5 c5 g5:4',
      '[F] a5:6 f5:12 c5:6 f5:12 | [Dm] a5:12 g5 f5 d5:4 | [E] b4:12 e5 g#5 b5:6 g#5:12 | [E7] e5:12 f5 e5 d5:4',
      `[Am] c5:12 d5 e5 a5:6 c6:12 | [Dm] a5:12 g5 f5 f5:4 |
       [E7] e5:12 f#5 g#5 b5:6 g#5:12 | [Am] a5:4 [Am] a5:6 r:12`,
    ],
  },
  {
    title: 'Stepping Stones',
    key: 'G',
    leftHand: 'B-C F-C B-C C',
    phrases: [
      '[G] b4:4 d5:12 e5 d5 | g5:6 d5:12 b4:6 d5:12 | [C] e5:4 g5:12 a5 g5 | [G] b5:6 g5:12 d5:4',
      '[Am] c5:4 e5:12 f#5 g5 | a5:6 e5:12 c5:6 e5:12 | [A7] g5:12 f#5 e5 c#5:6 e5:12 | [D] f#5:4 d5',
      '[C] e5:6 e5:12 c5:6 e5:12 | g5:12 a5 g5 e5:4 | [G/B] d5:6 d5:12 b4:6 d5:12 | g5:12 a5 b5 g5:4',
      '[E7] g#5:6 e5:12 b4:6 d5:12 | [Am] c5:12 d5 e5 a5:4 | [A7] g5:6 e5:12 c#5:6 e5:12 | [D7] f#5:12 e5 d5 c5:4',
      '[G] b4:4 d5:12 g5 b5 | [C] c6:6 g5:12 e5:4 | [D7] d5:12 e5 f#5 a5:6 f#5:12 | [G] g5:4 [G] g5:6 r:12',
    ],
  },
  {
    title: 'Stepping Stones',
    key: 'A',
    leftHand: 'B-C F-C',
    phrases: [
      `[A] c#5:6 e5:12 a5:6 c#5:12 | [D] a5:12 g#5 f#5 [A] e5:6 c#5:12 |
       [Bm] d5:12 e5 f#5 b4:6 d5:12 | [E] g#5:6 e5:12 b4:4`,
      '[A] c#5:6 e5:12 a5:6 c#5:12 | [F#m] f#5:12 g#5 a5 c#5:4 | [B7] d#5:12 e5 f#5 a5:6 f#5:12 | [E] g#5:4 e5:6 r:12',
      '[D] f#5:12 e5 d5 a5:6 f#5:12 | [A/C#] e5:12 d5 c#5 a5:4 | [Bm] d5:12 c#5 b4 f#5:6 d5:12 | [A] c#5:6 a4:12 e5:4',
      `[F#7] a#4:6 c#5:12 f#5:6 e5:12 | [Bm] d5:12 f#5 b5 f#5:4 |
       [B7] a5:12 f#5 d#5 b4:6 d#5:12 | [E7] e5:6 g#5:12 d5:4`,
      '[A] c#5:6 e5:12 a5:6 e5:12 | [D] f#5:12 e5 d5 f#5:4 | [E7] b4:12 c#5 d5 e5 f#5 g#5 | [A] a5:4 [A] a5:6 r:12',
    ],
  },
];
