import type { Piece } from './piece';

/** An opening, a contrast and the close, of eight bars each. */
export const LULLABIES: Piece[] = [
  {
    title: 'Small Hours',
    key: 'F',
    leftHand: 'B1 23 21',
    phrases: [
      `[F] a4:2 c5:4 | [Bb/F] d5:2 bb4:4 | [F] c5:4 f5 c5 | a4:2. |
       [Gm] bb4:2 d5:4 | [Dm] f5:4 e5 d5 | [Bb] d5:4 c5 bb4 | [C] g4:2.`,
      `[Bb] d5:2 f5:4 | [C] e5:2 c5:4 | [Gm] bb4:4 d5 g5 | [F/A] f5:2 c5:4 |
       [Dm] d5:4. e5:8 f5:4 | [G7] d5:2 b4:4 | [C] c5:2 e5:4 | [C7] bb4:2.`,
      `[F] a4:2 c5:4 | [Bb/F] d5:2 bb4:4 | [F] c5:4 f5 a5 | [Bb] g5:4 f5 d5 |
       [F/C] c5:2 a4:4 | [C7] bb4:4 d5 e5 | [F] f5:2 c5:4 | [F] f5:2.`,
    ],
  },
  {
    title: 'Night Light',
    key: 'Ab',
    leftHand: 'B 1 C F 1 C',
    phrases: [
      `[Ab] eb5:4. db5:8 c5:4 | [Fm] c5:2 ab4:4 | [Db] f5:4. eb5:8 db5:4 | [Ab] c5:2. |
       [Bbm] db5:4 f5 db5 | [Fm] c5:4 bb4 ab4 | [Eb] bb4:2 eb5:4 | [Eb7] db5:2.`,
      `[Fm] c5:4 f5 g5 | ab5:2 f5:4 | [Cm] eb5:4 g5 eb5 | c5:2. |
       [Db] f5:4 ab5 f5 | [Bbm] db5:4 c5 bb4 | [Eb] g4:4 bb4 eb5 | [Eb7] db5:2.`,
      `[Ab] c5:4. db5:8 eb5:4 | [Fm] ab4:2 c5:4 | [Db] f5:4. g5:8 ab5:4 | [Ab/C] eb5:2. |
       [Bbm] db5:4 f5 bb4 | [Eb7] c5:4 bb4 g4 | [Ab] ab4:2 c5:4 | [Ab] ab4:2.`,
    ],
  },
  {
    title: 'Snow on the Sill',
    key: 'Bm',
    leftHand: 'B1 32 32',
    phrases: [
      `[Bm] f#5:2 d5:4 | b4:4 c#5 d5 | [Em] e5:2 g5:4 | [Bm] f#5:2. |
       [G] b4:2 d5:4 | [Em] g5:4 f#5 e5 | [F#] c#5:2 a#4:4 | c#5:2.`,
      `[D] f#5:2 a5:4 | [A/C#] e5:2 c#5:4 | [G] b4:4 d5 g5 | [D] f#5:2. |
       [Em] g5:4 e5 b4 | [Bm] d5:4 c#5 b4 | [F#] a#4:4 c#5 f#5 | [F#7] e5:2.`,
      `[Bm] d5:2 f#5:4 | b4:4 c#5 d5 | [Em] g5:2 b5:4 | [Em/G] e5:2 g5:4 |
       [Bm/F#] d5:4 f#5 d5 | [F#7] c#5:2 a#4:4 | [Bm] b4:2 d5:4 | [Bm] b4:2.`,
    ],
  },
  {
    title: 'Harbour Asleep',
    key: 'G',
    leftHand: 'B 13 2 F 13 2',
    phrases: [
      `[G] d5:4 b4:2 | [C/G] e5:4 c5:2 | [G] b4:4 d5 g5 | [Bm] f#5:2 d5:4 |
       [C] e5:4 g5:2 | [G/B] d5:4 g4:2 | [Am] c5:4 b4 c5 | [D] a4:2.`,
      `[Em] g5:4 e5:2 | [Bm] f#5:4 d5:2 | [C] e5:4 d5 c5 | [G] b4:2. |
       [Am] c5:4 e5 a5 | [A7] g5:2 e5:4 | [D] f#5:4 e5 d5 | [D7] c5:2.`,
      `[G] b4:4 d5:2 | [C/G] e5:4 c5:2 | [G7] b4:4 d5 f5 | [C] e5:2 g5:4 |
       [G/D] d5:4 b4:2 | [D7] c5:4 b4 a4 | [G] g4:2 b4:4 | [G] g4:2.`,
    ],
  },
  {
    title: 'Low Tide',
    key: 'Eb',
    leftHand: 'B 1 3 2 3 1',
    phrases: [
      `[Eb] g4:2 bb4:4 | eb5:2 bb4:4 | [Ab] c5:2 eb5:4 | [Eb/G] bb4:2. |
       [Fm] ab4:2 c5:4 | [Cm] eb5:4 d5 c5 | [Bb] d5:2 bb4:4 | [Bb7] ab4:2.`,
      `[Cm] g4:4 c5 d5 | eb5:2. | [Gm] d5:4 bb4 g4 | bb4:2. |
       [Ab] c5:4 eb5 c5 | [Fm] ab4:2 c5:4 | [Bb] d5:4 c5 bb4 | [Bb7] ab4:2.`,
      `[Eb] g4:2 bb4:4 | [Eb7] eb5:2 db5:4 | [Ab] c5:2 eb5:4 | [Fm/Ab] f5:2. |
       [Eb/Bb] eb5:4 bb4 g4 | [Bb7] bb4:2 d5:4 | [Eb] eb5:2 bb4:4 | [Eb] eb5:2.`,
    ],
  },
  {
    title: 'Porch Light',
    key: 'A',
    leftHand: 'B 2 3',
    phrases: [
      `[A] e5:2 c#5:4 | a4:4 b4 c#5 | [D] d5:2 f#5:4 | [A/C#] e5:2. |
       [Bm] d5:2 b4:4 | [F#m] a4:4 b4 c#5 | [E] g#4:2 b4:4 | [E7] d5:2.`,
      `[D] f#5:2 d5:4 | a4:2. | [C#m] e5:2 c#5:4 | g#4:2. |
       [F#m] a4:4 c#5 f#5 | [B7] d#5:2 b4:4 | [E] g#4:4 b4 e5 | [E7] d5:2.`,
      `[A] c#5:2 e5:4 | [F#m] a4:4 b4 c#5 | [D] d5:2 f#5:4 | [Dm] f5:2. |
       [A/E] e5:4 c#5 a4 | [E7] b4:2 g#4:4 | [A] a4:2 c#5:4 | [A] a4:2.`,
    ],
  },
  {
    title: 'Warm Milk',
    key: 'D',
    leftHand: 'B 1 C F 1 C',
    phrases: [
      `[D] f#5:2. | d5:4 a4 d5 | [G] b4:2 d5:4 | [D/F#] a4:2. |
       [Em] g4:4 b4 e5 | [Bm] d5:2 b4:4 | [A] c#5:4 b4 a4 | [A7] g4:2.`,
      `[G] b4:2. | d5:4 e5 d5 | [F#m] a4:2 c#5:4 | f#5:2. |
       [Bm] d5:4 c#5 b4 | [E7] g#4:2 d5:4 | [A] c#5:4 e5 c#5 | [A7] a4:2.`,
      `[D] f#5:2. | [D7] d5:4 a4 c5 | [G] b4:2 d5:4 | [Em/G] e5:2. |
       [D/A] d5:4 f#5 d5 | [A7] a4:2 c#5:4 | [D] d5:2 a4:4 | [D] d5:2.`,
    ],
  },
];
