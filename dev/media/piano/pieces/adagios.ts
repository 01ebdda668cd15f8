import type { Piece } from './piece';

/** An opening, its answer, a contrast and the close, of two bars each. */
export const ADAGIOS: Piece[] = [
  {
    title: 'First Light',
    key: 'D',
    leftHand: 'B1 23 12 32',
    phrases: [
      '[D] f#5:4. e5:8 [A/C#] e5:4 a4 | [Bm] b4:8 c#5 d5 b4 [A] e5:2',
      '[Em] g5:4. f#5:8 [D] f#5:4 a4 | [G] b4:8 d5 g5 f#5 [A7] e5:4 c#5',
      '[Bm] d5:4 f#5:8 b5 [F#m] a5:4. f#5:8 | [G] d5:8 e5 g5 b5 [A7] a5:4 g5',
      '[D] f#5:4. e5:8 [G] d5:4 b4 | [A7] g5:4 e5:8 c#5 [D] d5:2',
    ],
  },
  {
    title: 'Still Water',
    key: 'F',
    leftHand: 'B1 21 31 21',
    phrases: [
      '[F] a4:4 c5:8 d5 [Am] e5:4. c5:8 | [Bb] d5:4 f5:8 d5 [C] d5:4 c5',
      '[Dm] a4:4 d5 [F/A] f5:4. c5:8 | [Gm] bb4:4 a4:8 bb4 [C7] g4:2',
      '[Bb] d5:8 f5 bb5:4 [F/A] g5:8 f5 c5:4 | [Gm7] f5:8 d5 bb4 d5 [C7] f5:4 e5',
      '[F] a4:4 c5 [Bb] g5:4 f5:8 d5 | [C7] bb4:8 c5 g5 e5 [F] f5:2',
    ],
  },
  {
    title: 'Winter Window',
    key: 'Am',
    leftHand: 'BC CC CC CC',
    phrases: [
      '[Am] e5:2 [Dm] f5:8 e5 d5 a4 | [Am/E] c5:4. d5:8 [E] b4:2',
      '[Am] c5:4 e5 [F] a5:4. g5:8 | [G7] f5:8 d5 b4 f5 [C] e5:2',
      '[Dm] f5:4 a5:8 f5 [Am] e5:4 c5 | [Bdim/D] b4:8 d5 f5 a5 [E] a5:4 g#5',
      '[F] a5:4 e5:8 f5 [Dm] a4:4. f5:8 | [E7] e5:8 d5 c5 b4 [Am] a4:2',
    ],
  },
  {
    title: 'The Long Line',
    key: 'Eb',
    leftHand: 'B1 32 F1 32',
    phrases: [
      '[Eb] bb4:4 g5:2 f5:8 eb5 | [Ab] c5:4 eb5 [Bb] eb5 d5',
      '[Cm] c5:4 g5:2 f5:8 eb5 | [Fm] ab5:4 c5 [Bb7] d5:4. bb4:8',
      '[Gm] bb5:4. g5:8 [Cm] eb5:4 g5 | [Fm7] ab5:8 g5 f5 eb5 [Bb7] d5:4 f5',
      '[Eb] g5:4 bb4 [Ab] c5:8 eb5 ab5 g5 | [Bb7] f5:4. d5:8 [Eb] eb5:2',
    ],
  },
  {
    title: 'Linden',
    key: 'G',
    leftHand: 'B13 231 F13 231',
    phrases: [
      '[G] b4:4 d5:12 e5 d5 [Em] g5:4 e5 | [C] e5:4 g5:12 e5 c5 [D] a4:2',
      '[G/B] d5:4 g5:12 a5 g5 [C] e5:4 c5 | [A7] c#5:4 e5:12 a5 g5 [D] f#5:2',
      '[Em] g5:4 b5:12 a5 g5 [Bm] f#5:4 d5 | [Am] c5:4 e5:12 a5 g5 [D7] f#5:4 c5',
      '[G] b4:4 d5:12 c5 b4 [C] g5:4 e5 | [D7] d5:4 c5:12 b4 a4 [G] g4:2',
    ],
  },
  {
    title: 'A Letter Home',
    key: 'Em',
    leftHand: 'B1 23 21 23',
    phrases: [
      '[Em] b4:4. g5:8 [B7/D#] f#5:4 b4 | [C] e5:8 d5 c5 e5 [B] e5:4 d#5',
      '[Em] b4:4. g5:8 [Am] a5:4 e5 | [D7] f#5:8 e5 d5 c5 [G] b4:2',
      '[Am] c5:8 e5 a5:4 [Em/G] b5:4. g5:8 | [F#m7b5] a5:8 g5 e5 c5 [B7] b4:4 f#5',
      '[Em] g5:4. b4:8 [Am] c5:4 e5:8 a5 | [B7] g5:8 f#5 b4 d#5 [Em] e5:2',
    ],
  },
  {
    title: 'Open Hands',
    key: 'Bb',
    leftHand: 'BC CC FC CC',
    phrases: [
      '[Bb] d5:2 [Eb/Bb] eb5:4 g5 | [Bb] f5:4 d5:8 bb4 [F] c5:2',
      '[Gm] bb4:4 d5 [Dm] f5:4. a5:8 | [Eb] g5:4 f5:8 eb5 [F7] c5:4 eb5',
      '[D7] d5:4 a5:8 f#5 [Gm] g5:4 bb5 | [C7] g5:4 e5:8 g5 [F7] f5:4 eb5',
      '[Bb] d5:4 f5 [Cm/Eb] g5:8 eb5 c5:4 | [F7] d5:8 c5 eb5 a4 [Bb] bb4:2',
    ],
  },
  {
    title: 'Evening Studio',
    key: 'A',
    leftHand: 'B2 13 F2 13',
    phrases: [
      '[A] e5:4 c#5:8 e5 [F#m] a5:4. f#5:8 | [D] f#5:8 e5 d5 f#5 [E] b4:2',
      '[C#m] e5:4 c#5:8 e5 [D] a5:4. f#5:8 | [Bm] d5:8 c#5 b4 f#5 [E] f#5:4 e5',
      '[D] f#5:4 a5 [Dm] f5:4. d5:8 | [A/C#] e5:4 a4:8 c#5 [E7] b4:4 d5',
      '[A] c#5:4 e5:8 a5 [Bm/D] f#5:4. d5:8 | [E7] c#5:8 b4 e5 g#4 [A] a4:2',
    ],
  },
  {
    title: 'Slow River',
    key: 'C',
    leftHand: 'B1 23 F3 21',
    phrases: [
      '[C] g4:4 e5 [Em] e5:8 d5 b4:4 | [F] a4:4 f5:8 e5 [G] d5:2',
      '[Am] c5:4 a5 [Em] g5:8 f5 e5:4 | [Dm] f5:4 a4:8 c5 [G] c5:4 b4',
      '[F] a4:8 c5 f5 a5 [C/E] g5:4. c5:8 | [D7] f#5:8 a5 c6 a5 [G7] g5:4 f5',
      '[C] e5:4 g5 [F] a5:8 f5 c5 a4 | [G7] b4:4 e5:8 d5 [C] c5:2',
    ],
  },
  {
    title: 'Embers',
    key: 'Dm',
    leftHand: 'B1 3C F1 3C',
    phrases: [
      '[Dm] a4:4 f5:8 e5 [Bb] d5:4. f5:8 | [Gm] bb4:4 d5 [A] d5 c#5',
      '[Dm] d5:4 a5:8 g5 [Bb] f5:4. d5:8 | [C7] e5:4 g5:8 bb4 [F] a4:2',
      '[Gm] bb4:8 d5 bb5:4 [Dm/F] a5:4. f5:8 | [Em7b5] g5:8 f5 e5 d5 [A7] c#5:4 e5',
      '[Dm] f5:4 a4 [Gm] bb4:8 d5 g5 f5 | [A7] e5:4 a4:8 c#5 [Dm] d5:2',
    ],
  },
  {
    title: 'Mist on the Lake',
    key: 'Bm',
    leftHand: 'B1 23 12 32',
    phrases: [
      '[Bm] d5:4 f#5:4. e5:8 d5:4 | [Em] g5:4 e5:8 g5 [F#] c#5:4 a#4',
      '[G] b4:4 d5:8 g5 [D/F#] a5:4. f#5:8 | [A7] g5:8 f#5 e5 c#5 [D] f#5:2',
      '[Em] g5:4 b5:8 g5 [Bm] f#5:4 d5 | [C#m7b5] e5:8 g5 b5 g5 [F#7] f#5:4 e5',
      '[Bm] d5:4 f#5 [Em/G] g5:8 f#5 e5:4 | [F#7] c#5:8 e5 c#5 a#4 [Bm] b4:2',
    ],
  },
  {
    title: 'White Curtains',
    key: 'Ab',
    leftHand: 'B1 21 31 21',
    phrases: [
      '[Ab] c5:2 [Db] f5:4. eb5:8 | [Ab/C] eb5:4 ab5:8 c5 [Eb] c5:4 bb4',
      '[Fm] ab4:4 c5:8 f5 [Cm] g5:4. eb5:8 | [Bb7] d5:8 f5 ab5 f5 [Eb] g5:2',
      '[Bbm] db5:4 f5:8 bb5 [Fm] ab5:4 f5 | [Db] f5:8 eb5 db5 f5 [Eb7] eb5:4 db5',
      '[Ab] c5:4 eb5 [Db] f5:8 g5 ab5 f5 | [Eb7] eb5:4. g5:8 [Ab] ab5:2',
    ],
  },
  {
    title: 'Heron',
    key: 'E',
    leftHand: 'B1 32 F1 32',
    phrases: [
      '[E] g#5:4. f#5:8 e5:4 b4 | [A] c#5:8 e5 a5 g#5 [B] f#5:4 d#5',
      '[C#m] e5:4. d#5:8 c#5:4 g#5 | [F#7] a#5:8 f#5 c#5 e5 [B] d#5:2',
      '[A] c#5:4 e5:8 a5 [E/G#] b5:4. e5:8 | [F#m] a5:8 g#5 f#5 c#5 [B7] d#5:4 a5',
      '[E] g#5:4. b4:8 [A] c#5:4 a5 | [B7] a5:8 f#5 e5 d#5 [E] e5:2',
    ],
  },
  {
    title: 'Rain on the Skylight',
    key: 'Gm',
    leftHand: 'BC CC CC CC',
    phrases: [
      '[Gm] bb4:8 c5 d5:4 [Cm] eb5:4. g5:8 | [D7] f#5:4 a5:8 c5 [Gm] bb4:2',
      '[Eb] g5:8 f5 eb5:4 [Bb/D] f5:4. bb4:8 | [Cm] c5:8 d5 eb5 g5 [D] g5:4 f#5',
      '[Bb] d5:4 bb5 [F] a5:4. f5:8 | [Cm] eb5:8 g5 c6 g5 [D7] f#5:4 c5',
      '[Gm] bb4:8 c5 d5:4 [Am7b5] eb5:4 a5:8 g5 | [D7] f#5:4 d5:8 f#5 [Gm] g5:2',
    ],
  },
  {
    title: 'The Willow Walk',
    key: 'F',
    leftHand: 'B13 231 F13 231',
    phrases: [
      '[F] a5:2 [C/E] g5:4 c5:12 d5 e5 | [Dm] f5:4 a4 [Bb] d5:2',
      '[Gm] bb5:2 [F/A] f5:4 c5:12 f5 a5 | [G7] f5:4 b4 [C] e5:2',
      '[A7] c#5:4 e5:12 f5 g5 [Dm] f5:4 d5 | [Gm] bb4:4 d5:12 g5 bb5 [C7] g5:4 e5',
      '[F] a5:4 f5 [Bb] d5:4 f5:12 g5 f5 | [C7] e5:4 c5:12 d5 e5 [F] f5:2',
    ],
  },
  {
    title: 'Last to Leave',
    key: 'Cm',
    leftHand: 'B1 3C F1 3C',
    phrases: [
      '[Cm] g5:4 eb5:8 d5 [Ab] c5:4. eb5:8 | [Fm] ab5:4 g5:8 f5 [G] d5:4 b4',
      '[Cm] eb5:4 g5:8 c6 [Gm] bb5:4. g5:8 | [Bb7] ab5:8 f5 d5 f5 [Eb] g5:2',
      '[C7] e5:4 g5:8 bb5 [Fm] ab5:4 f5 | [D7] f#5:8 a5 d5 c5 [G7] b4:4 f5',
      '[Cm] eb5:4 g5 [Fm] ab5:8 g5 f5 c5 | [G7] b4:8 d5 f5 d5 [Cm] c5:2',
    ],
  },
];
