import type { Piece } from './piece';

/** An opening, its answer, one or two phrases of contrast and the close, of four bars each. */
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
  {
    title: 'Black Fan',
    key: 'Gm',
    leftHand: 'B--F CF',
    phrases: [
      '[Gm] d5:16 eb5 d5 c#5 d5:8 g5 | bb5:4. g5:8 | [D7] a5:16 g5:8 f#5:16 d5:8 c5 | [Gm] bb4:4. r:8',
      '[Cm] eb5:16 f5 eb5 d5 eb5:8 g5 | [Gm] bb5:4. d5:8 | [A7] c#5:16 e5:8 g5:16 a5:8 g5 | [D] f#5:4 d5:8 r',
      '[Bb] d5:4 f5:12 g5 a5 | bb5:8. f5:16 d5:4 | [F7] c5:4 eb5:12 f5 g5 | [Bb] f5:8. eb5:16 d5:4',
      '[G7] b4:4 d5:12 eb5 f5 | [Cm] eb5:8. g5:16 c6:4 | [Am7b5] c6:16 a5:8 g5:16 eb5:8 c5 | [D7] d5:8 f#5 a5 c5',
      '[Gm] bb4:16 c5 bb4 a4 bb4:8 d5 | [Cm] eb5:4. g5:8 | [D7] f#5:16 a5:8 g5:16 f#5:8 a5 | [Gm] g5:4. r:8',
    ],
  },
  {
    title: 'Last Ferry',
    key: 'Em',
    leftHand: 'BC-C FC',
    phrases: [
      '[Em] b5:4. g5:8 | f#5:16 e5:8 d#5:16 e5:8 b4 | [Am] c5:4. e5:8 | [B7] d#5:16 f#5:8 g5:16 f#5:4',
      '[Am] a5:4. e5:8 | [D7] f#5:16 e5:8 d5:16 a4:8 c5 | [G] b4:8. d5:16 [C] e5:8 g5 | [B] d#5:4 f#5',
      '[E] g#5:8. f#5:16 e5:8 b4 | c#5:8 b4 g#5:4 | [B7] a5:8. g#5:16 f#5:8 d#5 | [E] f#5:8 e5 b4:4',
      '[E7] d5:8. e5:16 g#5:8 b5 | [Am] c6:8 a5 e5:4 | [F#7] f#5:16 e5:8 c#5:16 a#4:8 e5 | [B7] d#5:4 f#5:8 a5',
      '[Em] g5:4. b5:8 | [Am/C] a5:16 e5:8 c5:16 e5:8 a4 | [B7] b4:8. f#5:16 f#5:8 d#5 | [Em] e5:4. r:8',
    ],
  },
  {
    title: 'Orange Trees',
    key: 'F',
    leftHand: 'B--1 C1',
    phrases: [
      '[F] a5:12 g5 f5 c5:8 f5 | a5:8. g5:16 f5:4 | [C7] g5:12 f5 e5 bb4:8 e5 | [F] g5:8. f5:16 c5:4',
      '[Dm] f5:12 e5 d5 a4:8 d5 | [Gm] bb5:8. a5:16 g5:4 | [G7] f5:12 e5 d5 b4:8 d5 | [C] e5:4 g5',
      '[Fm] ab5:8 r:16 ab5 g5:8 f5 | [Bbm] db5:4. f5:8 | [Eb7] g5:8 r:16 g5 eb5:8 db5 | [Ab] c5:4. eb5:8',
      '[Db] f5:8 r:16 f5 ab5:8 f5 | [Bbm] db5:8. f5:16 bb5:4 | [C] g5:12 f5 e5 c5:8 e5 | [C7] g5:4 bb5',
      '[F] a5:12 g5 f5 c5:8 a5 | [Bb] bb5:8. f5:16 d5:4 | [C7] c5:12 d5 e5 g5:8 e5 | [F] f5:4. r:8',
    ],
  },
  {
    title: 'Velvet Gloves',
    key: 'Am',
    leftHand: 'B--F CF',
    phrases: [
      '[Am] e5:8 r:16 e5 f5:8 e5 | c5:4. a4:8 | [E7] b4:16 d5:8 e5:16 g#5:8 d5 | [Am] c5:4. r:8',
      '[Dm] f5:8 r:16 f5 g5:8 a5 | [Am] c5:4. e5:8 | [B7] d#5:16 f#5:8 a5:16 f#5:8 d#5 | [E] e5:4 g#5:8 r',
      '[C] g5:4 e5:12 f5 g5 | c6:8. g5:16 e5:4 | [G7] f5:4 d5:12 e5 f5 | [C] e5:8. d5:16 c5:4',
      '[A7] c#5:4 e5:12 f5 g5 | [Dm] f5:8. a5:16 d5:4 | [Bm7b5] f5:16 a5:8 f5:16 d5:8 b4 | [E7] g#5:8 e5 b4 d5',
      '[Am] c5:8 r:16 e5 a5:8 e5 | [Dm] f5:4. d5:8 | [E7] b4:16 e5:8 d5:16 c5:8 b4 | [Am] a4:4. r:8',
    ],
  },
  {
    title: 'Siesta',
    key: 'D',
    leftHand: 'B--1 C1',
    phrases: [
      '[D] a4:8. d5:16 f#5:8 a5 | f#5:12 g5 f#5 d5:4 | [A7] c#5:8. e5:16 g5:8 e5 | [D] f#5:4 d5',
      '[G] b4:8. d5:16 g5:8 b5 | [D/F#] a5:12 b5 a5 d5:4 | [E7] g#5:8. e5:16 b4:8 d5 | [A] c#5:4 e5',
      '[Dm] f5:4. e5:8 | d5:16 f5:8 a5:16 f5:4 | [Gm] bb5:4. a5:8 | g5:16 d5:8 bb4:16 d5:4',
      '[Bb] d5:8. f5:16 bb5:8 f5 | [E7] g#5:12 f#5 e5 d5:4 | [A] c#5:8. e5:16 a5:8 e5 | [A7] g5:4 e5',
      '[D] f#5:8. a5:16 f#5:8 d5 | [G] b4:12 d5 g5 b5:4 | [A7] a5:8. g5:16 e5:8 c#5 | [D] d5:4. r:8',
    ],
  },
  {
    title: 'Shutters',
    key: 'Bm',
    leftHand: 'BC-C FC',
    phrases: [
      '[Bm] b4:16 d5:8 f#5:16 b5:8 f#5 | [Em] g5:4. e5:8 | [F#7] a#4:16 c#5:8 e5:16 f#5:8 e5 | [Bm] d5:4. r:8',
      '[G] b4:16 d5:8 g5:16 b5:8 g5 | [D] f#5:4. d5:8 | [C#7] e#5:16 g#5:8 e#5:16 c#5:8 b4 | [F#] a#4:4 c#5',
      '[D] f#5:8. g5:16 a5:8 f#5 | d5:8 a4 d5:4 | [A7] c#5:8. d5:16 e5:8 g5 | [D] f#5:4 a5',
      '[B7] d#5:8. e5:16 f#5:8 a5 | [Em] g5:8 b5 e5:4 | [C#m7b5] g5:16 e5:8 c#5:16 b4:8 e5 | [F#7] a#4:4 c#5:8 e5',
      '[Bm] d5:16 f#5:8 b5:16 f#5:8 d5 | [Em] g5:4. e5:8 | [F#7] e5:16 c#5:8 b4:16 a#4:8 c#5 | [Bm] b4:4. r:8',
    ],
  },
  {
    title: 'Terrace by the Sea',
    key: 'G',
    leftHand: 'B--1 C1',
    phrases: [
      '[G] d5:4 b4:12 c5 d5 | g5:8. f#5:16 g5:8 b5 | [Am] a5:4 e5:12 d5 c5 | [D7] f#5:8. e5:16 d5:4',
      '[Em] g5:4 e5:12 f#5 g5 | [Bm] f#5:8. d5:16 b4:8 d5 | [A7] c#5:4 e5:12 f#5 g5 | [D] f#5:4 a5',
      '[C] e5:8 r:16 e5 g5:8 c6 | [G/B] d5:4. g5:8 | [D7] f#5:8 r:16 f#5 a5:8 c5 | [G] b4:4. d5:8',
      '[Cm] eb5:8 r:16 eb5 g5:8 c6 | [G] b5:8. g5:16 d5:4 | [A7] c#5:12 d5 e5 a5:8 g5 | [D7] f#5:4 c5',
      '[G] b4:4 d5:12 g5 b5 | [C] g5:8. e5:16 c5:4 | [D7] a4:12 b4 c5 d5:8 f#5 | [G] g5:4. r:8',
    ],
  },
  {
    title: 'Lamplighter',
    key: 'Fm',
    leftHand: 'B--F CF',
    phrases: [
      '[Fm] ab5:8. g5:16 f5:8 c5 | db5:16 c5:8 bb4:16 c5:4 | [C7] e5:8. f5:16 g5:8 bb5 | [Fm] ab5:4. r:8',
      '[Bbm] db5:8. eb5:16 f5:8 bb5 | [Fm] ab5:16 g5:8 f5:16 c5:4 | [G7] b4:8. d5:16 g5:8 f5 | [C] e5:4 c5:8 r',
      '[Ab] c5:4 eb5:12 f5 g5 | ab5:8. eb5:16 c5:4 | [Eb7] db5:4 g5:12 ab5 bb5 | [Ab] ab5:4 eb5',
      '[F7] a4:4 c5:12 db5 eb5 | [Bbm] db5:8. f5:16 bb5:4 | [Gm7b5] bb5:16 g5:8 f5:16 db5:8 bb4 | [C7] c5:8 e5 g5 bb5',
      '[Fm] ab5:8. g5:16 f5:8 c5 | [Bbm] db5:4. f5:8 | [C7] e5:16 g5:8 e5:16 c5:8 e5 | [Fm] f5:4. r:8',
    ],
  },
];
