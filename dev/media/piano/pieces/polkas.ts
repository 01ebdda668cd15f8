import type { Piece } from './piece';

/** An opening, its answer, two phrases of trio and the close, of four bars each. */
export const POLKAS: Piece[] = [
  {
    title: 'Quick Feet',
    key: 'G',
    leftHand: 'BC FC',
    phrases: [
      '[G] b4:16 c5 d5:8 g5 d5 | b5:8 g5 d5:4 | [D7] c5:16 d5 e5:8 f#5 a5 | [G] g5:8 d5 b4:4',
      '[C] e5:16 f#5 g5:8 e5 c5 | [G] d5:8 g5 b4:4 | [A7] c#5:16 d5 e5:8 a5 g5 | [D] f#5:8 e5 d5 r',
      '[Em] b4:8 e5 g5:16 f#5 e5:8 | [B7] f#5:8 b4 b4:4 | f#5:8 f#5 a5:16 g5 f#5:8 | [Em] g5:8 e5 e5:4',
      '[Am/C] a5:8 e5 c5:16 d5 e5:8 | [G] d5:8 g5 b5:4 | [A7] a5:16 g5 e5:8 c#5 e5 | [D7] d5:8 f#5 a5 c5',
      '[C] e5:16 f#5 g5:8 c6 a5 | [G/D] b5:8 g5 d5:4 | [D7] c5:16 d5 e5:8 d5 f#5 | [G] g5:8 g5 [G] g5 r',
    ],
  },
  {
    title: 'Sparrows',
    key: 'D',
    leftHand: 'BC FC BC C.',
    phrases: [
      '[D] a5:8 f#5:16 g5 a5:8 d5 | [G] b4:8 d5 g5:4 | [A7] g5:8 e5:16 f#5 g5:8 c#5 | [D] d5:8 a4 f#5:4',
      '[Bm] f#5:8 d5:16 e5 f#5:8 b5 | [F#m] a5:8 f#5 c#5:4 | [E7] d5:8 b4:16 d5 e5:8 g#5 | [A] a5:8 e5 a4 r',
      '[G] b4:4 d5:8. g5:16 | b5:8 a5 g5:4 | [D] f#5:4 d5:8. f#5:16 | a5:8 g5 f#5:4',
      '[Em] g5:16 f#5 e5:8 b4 e5 | [Bm] f#5:16 e5 d5:8 b4 d5 | [E7] e5:8 g#5 b5 d5 | [A7] c#5:16 d5 e5 f#5 g5:4',
      '[G] b5:8 g5:16 a5 b5:8 e5 | [D/A] f#5:8 a5 d5:4 | [A7] e5:16 f#5 g5:8 a4 c#5 | [D] d5:8 f#5 [D] d5 r',
    ],
  },
  {
    title: 'Market Day',
    key: 'F',
    leftHand: 'BC FC',
    phrases: [
      '[F] c5:8 f5 f5:16 e5 f5:8 | a5:4 f5:8 a4 | [Gm] d5:8 g5 g5:16 f#5 g5:8 | [C7] bb5:4 g5:8 e5',
      '[F] f5:8 a5 [Dm] d5:16 e5 f5:8 | [Am] e5:8 c5 a4:4 | [G7] b4:8 d5 g5:16 f5 d5:8 | [C] e5:8 c5 c5 r',
      '[Bb] d5:8. f5:16 bb5:8 f5 | d5:16 eb5 f5:8 d5 bb4 | [F] c5:8. f5:16 a5:8 f5 | c5:16 d5 c5:8 a4:4',
      '[D7] a4:8 d5 f#5:16 g5 a5:8 | [Gm] bb5:8 g5 d5:4 | [G7] f5:8 d5 b4 d5 | [C7] e5:16 f5 g5:8 bb4:4',
      '[F] f5:8 a5 c5:16 d5 c5:8 | [Bb] d5:8 f5 bb5:4 | [C7] g5:16 a5 g5:8 c5 e5 | [F] f5:8 a5 [F] f5 r',
    ],
  },
  {
    title: 'Hopscotch',
    key: 'Am',
    leftHand: 'BC FC BC C.',
    phrases: [
      '[Am] a4:8 e5 e5 d5:16 c5 | [E7] b4:8 e5 e5:4 | [Am] c5:16 d5 e5:8 a5 e5 | [Dm] f5:8 d5 [E] b4:4',
      '[F] a4:8 f5 f5 e5:16 d5 | [C] e5:8 g5 e5:4 | [B7] b4:16 c#5 d#5:8 f#5 a5 | [E] g#5:8 e5 b4 r',
      '[C] g5:8 e5:16 f5 g5:8 c6 | [G7] b5:8 g5 d5:4 | f5:8 d5:16 e5 f5:8 b4 | [C] c5:8 e5 g5:4',
      '[F] a5:8 f5:16 g5 a5:8 c5 | [Dm] d5:8 f5 a5:4 | [E] g#5:16 a5 b5:8 g#5 e5 | [E7] d5:8 c5 b4:4',
      '[Am] c5:16 d5 e5:8 a5 g5 | [Dm] f5:8 a5 f5:4 | [E7] e5:16 f5 e5 d5 b4:8 g#4 | [Am] a4:8 e5 [Am] a5 r',
    ],
  },
  {
    title: 'Pocket Watch',
    key: 'C',
    leftHand: 'BC FC',
    phrases: [
      '[C] e5:8 g5 g5:16 a5 g5:8 | e5:8 c5 g4:4 | [G7] b4:8 f5 f5:16 g5 f5:8 | [C] e5:8 g5 c5:4',
      '[Am] c5:8 e5 a5:16 b5 a5:8 | [Em] g5:8 e5 b4:4 | [D7] c5:8 f#5 a5:16 g5 f#5:8 | [G] g5:8 b4 d5 r',
      '[F] a5:4 f5:8 c5 | a4:16 bb4 c5:8 f5:4 | [C] g5:4 e5:8 c5 | e5:16 f5 g5:8 e5:4',
      '[A7] c#5:16 d5 e5:8 a5 g5 | [Dm] f5:8 d5 a4:4 | [D7] f#5:16 g5 a5:8 d5 c5 | [G7] b4:8 d5 f5:4',
      '[C] e5:8 g5 c6:16 b5 c6:8 | [Dm/F] a5:8 f5 d5:4 | [G7] g5:16 f5 e5 d5 b4:8 d5 | [C] c5:8 e5 [C] c5 r',
    ],
  },
  {
    title: 'Lemonade',
    key: 'Bb',
    leftHand: 'BC FC BC C.',
    phrases: [
      '[Bb] d5:16 eb5 f5 g5 f5:8 d5 | bb5:8 f5 f5:4 | [F7] a4:16 bb4 c5 d5 eb5:8 c5 | [Bb] d5:8 f5 bb4:4',
      '[Eb] g5:16 f5 eb5 f5 g5:8 bb5 | [Bb/D] f5:8 d5 bb4:4 | [C7] e5:16 d5 c5 d5 e5:8 g5 | [F] a5:8 f5 c5 r',
      '[Gm] bb4:8 r d5 r | g5:16 a5 bb5:8 g5 d5 | [D7] c5:8 r f#5 r | [Gm] g5:16 f#5 g5:8 d5:4',
      '[Cm] eb5:8 r g5 r | [Bb/D] bb5:16 a5 bb5:8 f5 d5 | [C7] e5:8 g5 bb5 g5 | [F7] a5:16 g5 f5:8 c5 eb5',
      `[Bb] d5:16 eb5 f5 g5 f5:8 bb5 | [Cm/Eb] g5:8 eb5 c5:4 |
       [F7] f5:16 g5 f5 eb5 c5:8 a4 | [Bb] bb4:8 d5 [Bb] bb4 r`,
    ],
  },
  {
    title: 'Cobblestones',
    key: 'Em',
    leftHand: 'BC FC',
    phrases: [
      '[Em] g5:8. f#5:16 e5:8 b4 | e5:16 f#5 g5:8 b5:4 | [B7] a5:8. g5:16 f#5:8 d#5 | [Em] e5:8 g5 b4:4',
      '[Am] c5:8. d5:16 e5:8 a5 | [Em] g5:16 f#5 e5:8 b4:4 | [F#7] a#4:8 c#5 f#5 e5 | [B] d#5:8 f#5 b4 r',
      '[G] b4:16 c5 d5:8 d5 g5 | [D7] f#5:16 g5 a5:8 a5 c5 | [G] b4:8 d5 b5 g5 | [D] f#5:8 e5 d5:4',
      '[C] e5:16 f#5 g5:8 g5 e5 | [G/B] d5:16 e5 d5:8 g5 d5 | [Am] c5:8 e5 a5 e5 | [B7] d#5:8 f#5 a5:4',
      '[Em] g5:8. f#5:16 e5:8 b5 | [Am] c6:16 b5 a5:8 a5:4 | [B7] f#5:16 g5 f#5 e5 d#5:8 f#5 | [Em] e5:8 b4 [Em] e5 r',
    ],
  },
  {
    title: 'Bicycle Bells',
    key: 'A',
    leftHand: 'BC FC',
    phrases: [
      '[A] e5:8 e5 a5:16 g#5 a5:8 | e5:8 c#5 a4:4 | [E7] b4:16 c#5 d5:8 g#5 d5 | [A] c#5:8 e5 a5:4',
      '[D] f#5:8 f#5 a5:16 g#5 f#5:8 | [A/C#] e5:8 a5 e5:4 | [B7] d#5:16 e5 f#5:8 a5 f#5 | [E] g#5:8 e5 b4 r',
      '[F#m] a4:4 c#5:8 f#5 | a5:16 g#5 f#5:8 c#5:4 | [C#7] b4:4 e#5:8 g#5 | [F#m] a5:8 f#5 c#5:4',
      '[Bm] d5:16 e5 f#5:8 b5 f#5 | [A/C#] e5:16 d5 c#5:8 a5:4 | [B7] a5:8 f#5 d#5 b4 | [E7] g#5:8 e5 d5:4',
      '[A] c#5:8 e5 a5:16 g#5 a5:8 | [D] f#5:8 d5 f#5:4 | [E7] e5:16 d5 c#5 b4 e5:8 g#5 | [A] a5:8 e5 [A] a5 r',
    ],
  },
  {
    title: 'Teacups',
    key: 'Eb',
    leftHand: 'BC FC BC C.',
    phrases: [
      '[Eb] g5:8 r bb4 r | eb5:16 f5 g5 ab5 bb5:8 g5 | [Bb7] ab5:8 f5 d5 f5 | [Eb] g5:16 f5 eb5:8 bb4:4',
      '[Ab] c5:8 r eb5 r | [Eb/G] bb5:16 ab5 g5 f5 eb5:8 bb4 | [F7] a4:8 c5 f5 eb5 | [Bb] d5:8 f5 bb5 r',
      '[Ab] c5:4 eb5:8. f5:16 | eb5:8 ab5 c5:4 | [Eb7] db5:4 g5:8. f5:16 | [Ab] eb5:8 c5 ab4:4',
      '[C7] e5:16 f5 g5:8 bb5 g5 | [Fm] ab5:8 f5 c5:4 | [F7] a4:16 bb4 c5:8 f5 eb5 | [Bb7] d5:8 f5 ab5:4',
      '[Eb] g5:8 r bb5 g5 | [Fm/Ab] f5:16 g5 ab5:8 c5:4 | [Bb7] bb4:16 c5 d5 eb5 f5:8 d5 | [Eb] eb5:8 g5 [Eb] eb5 r',
    ],
  },
  {
    title: 'Magpies',
    key: 'Dm',
    leftHand: 'BC FC',
    phrases: [
      '[Dm] a5:16 g5 f5 e5 d5:8 f5 | a4:8 d5 f5:4 | [A7] g5:16 f5 e5 d5 c#5:8 e5 | [Dm] f5:8 d5 a4:4',
      '[Gm] bb5:16 a5 g5 a5 bb5:8 d5 | [Dm/F] a5:8 f5 d5:4 | [E7] g#5:8 e5 b4 d5 | [A] c#5:8 e5 a5 r',
      '[F] a5:8. g5:16 f5:8 c5 | [C7] e5:8 g5 bb5:4 | g5:8. f5:16 e5:8 bb4 | [F] a4:8 c5 f5:4',
      '[Bb] d5:8. e5:16 f5:8 bb5 | [Gm] bb5:16 a5 g5:8 d5:4 | [Em7b5] g5:8 e5 bb4 d5 | [A7] c#5:8 e5 g5:4',
      '[Dm] f5:16 e5 d5 e5 f5:8 a5 | [Gm] bb5:8 g5 d5:4 | [A7] c#5:16 d5 e5 f5 g5:8 c#5 | [Dm] d5:8 f5 [Dm] d5 r',
    ],
  },
  {
    title: 'Skipping Rope',
    key: 'C',
    leftHand: 'BC FC BC C.',
    phrases: [
      '[C] g5:8. e5:16 c5:8 e5 | [F] a5:8. f5:16 c5:8 a5 | [G7] g5:16 f5 e5 d5 b4:8 f5 | [C] e5:8 g5 e5:4',
      '[Am] c6:8. a5:16 e5:8 a5 | [Em] g5:8. e5:16 b4:8 e5 | [D7] f#5:16 g5 a5 f#5 d5:8 c5 | [G] b4:8 d5 g5 r',
      '[F] a4:8 c5 f5:16 e5 f5:8 | a5:4 f5 | [C/E] g5:8 c5 e5:16 d5 e5:8 | g5:4 c5',
      '[Dm] f5:8 a5 f5:16 e5 d5:8 | [Am] c5:8 e5 a5:4 | [D7] f#5:8 a5 d5:16 e5 f#5:8 | [G7] g5:8 d5 f5:4',
      '[C] e5:8. g5:16 c6:8 g5 | [F] a5:8. f5:16 c5:4 | [G7] b4:16 c5 d5 e5 f5:8 b4 | [C] c5:8 g5 [C] c5 r',
    ],
  },
  {
    title: 'Roasted Chestnuts',
    key: 'Gm',
    leftHand: 'BC FC',
    phrases: [
      '[Gm] d5:8 g5 g5:16 a5 bb5:8 | [Cm] g5:8 eb5 c5:4 | [D7] a4:8 d5 f#5:16 g5 a5:8 | [Gm] bb5:8 g5 d5:4',
      '[Eb] g5:8 bb5 g5:16 f5 eb5:8 | [Bb] d5:8 f5 bb4:4 | [A7] c#5:8 e5 a5:16 g5 e5:8 | [D] f#5:8 a5 d5 r',
      '[G] b4:4 d5:8 g5 | b5:16 a5 g5:8 d5:4 | [D7] c5:4 f#5:8 a5 | [G] g5:16 a5 b5:8 g5:4',
      '[G7] f5:8 d5 b4:16 c5 d5:8 | [Cm] eb5:8 g5 c6:4 | [Am7b5] g5:8 a5 eb5 c5 | [D7] a4:8 c5 f#5:4',
      '[Gm] g5:8 d5 g5:16 a5 bb5:8 | [Cm/Eb] c6:8 g5 c5:4 | [D7] d5:16 e5 f#5 g5 a5:8 f#5 | [Gm] g5:8 d5 [Gm] g5 r',
    ],
  },
  {
    title: 'Sunday Fair',
    key: 'E',
    leftHand: 'BC FC BC C.',
    phrases: [
      '[E] b4:16 c#5 b4:8 g#5 e5 | [A] c#5:16 d#5 e5:8 a5:4 | [B7] f#5:16 g#5 a5:8 d#5 f#5 | [E] g#5:8 e5 b4:4',
      '[C#m] e5:16 f#5 e5:8 g#5 c#5 | [G#m] b4:16 c#5 d#5:8 g#5:4 | [F#7] a#5:8 f#5 c#5 e5 | [B] d#5:8 f#5 b5 r',
      '[A] c#5:8 r a5 r | e5:16 f#5 e5 d5 c#5:8 a4 | [E7] g#5:8 r d5 r | [A] c#5:16 d5 e5:8 a5:4',
      '[F#m] a5:8 r c#5 r | [E/G#] b4:16 c#5 b4:8 e5 b5 | [F#7] a#5:8 f#5 e5 c#5 | [B7] d#5:16 e5 f#5:8 a5:4',
      '[E] g#5:16 a5 g#5:8 b5 e5 | [A] c#5:8 e5 a5:4 | [B7] a5:16 g#5 f#5 e5 d#5:8 f#5 | [E] e5:8 g#5 [E] e5 r',
    ],
  },
];
