import type { Piece } from './piece';

/** An opening, its answer, two phrases of trio and the close, of two bars each. */
export const MARCHES: Piece[] = [
  {
    title: 'Curtain Up',
    key: 'C',
    leftHand: 'O C F C',
    phrases: [
      '[C] g4:8. c5:16 e5:4 g5 e5:8. c5:16 | [F] a5:4 f5:8. a5:16 [C] g5:2',
      '[Dm] f5:4 d5:8. f5:16 [Am] e5:4 c5 | [D7] a4:8. d5:16 f#5:8. a5:16 [G] g5:4 r',
      '[Am] e5:2 a5:4. c5:8 | [E7] b4:4 d5:8. e5:16 [Am] c5:4 a4',
      '[F] c5:4 f5:8. g5:16 [D7] a5:4 f#5 | [G] g5:4 d5:8. b4:16 [G7] f5:4 b4',
      '[C/E] c6:4 g5:8. e5:16 [Dm/F] a5:4 f5:8. d5:16 | [G7] g5:4 b4:8. d5:16 [C] c5:4 r',
    ],
  },
  {
    title: 'Brass Buttons',
    key: 'Bb',
    leftHand: 'B C--C F C',
    phrases: [
      '[Bb] f5:4 f5:8. g5:16 f5:4 d5 | [Eb] g5:8. f5:16 eb5:8. g5:16 [Bb] f5:4 bb4',
      '[Cm] eb5:4 eb5:8. f5:16 [Gm] d5:4 bb4 | [C7] c5:8. e5:16 g5:8. bb5:16 [F] a5:4 f5',
      '[Eb] g5:4. bb5:8 g5:4 eb5 | [Bb] d5:4. f5:8 d5:4 bb4',
      '[G7] b4:4 d5:8. f5:16 [Cm] eb5:4 g5 | [C7] e5:4 g5 [F7] a5:8. f5:16 c5:8. eb5:16',
      '[Gm] bb5:4 g5:8. d5:16 [Cm/Eb] c5:4 g5 | [F7] f5:8. eb5:16 c5:8. a4:16 [Bb] bb4:4 r',
    ],
  },
  {
    title: 'The Procession',
    key: 'Dm',
    leftHand: 'O C F C',
    phrases: [
      '[Dm] d5:4 a4:8. d5:16 f5:4. e5:8 | [Gm] d5:4 bb4:8. g5:16 [A] e5:2',
      '[Dm] f5:4 d5:8. f5:16 [C] g5:4 e5 | [Bb] f5:8. e5:16 d5:4 [A] a4 c#5',
      '[F] a5:4. f5:8 c5:4 f5 | [C7] g5:8. a5:16 bb5:8. g5:16 [F] a5:2',
      '[Gm] bb5:4. g5:8 [Dm] f5:4 d5 | [E7] b4:8. d5:16 g#5:4 [A] a5 c#5',
      '[Bb] d5:4 bb5:8. a5:16 [Gm] g5:4 bb4 | [A7] e5:8. g5:16 e5:8. c#5:16 [Dm] d5:4 r',
    ],
  },
  {
    title: 'Flags on the Quay',
    key: 'G',
    leftHand: 'B C F C',
    phrases: [
      '[G] g5:4 d5:12 e5 d5 b4:4 g5 | [Am] e5:4 a5:8. g5:16 [D] f#5:4 d5',
      '[Em] g5:4 e5:12 f#5 e5 b4:4 e5 | [A7] c#5:4 e5:8. g5:16 [D] f#5:4 r',
      '[C] e5:2 g5:4 c6:8. a5:16 | [G] b5:4 g5 d5:2',
      '[Am] c5:4 e5:12 f#5 g5 [A7] a5:4 c#5 | [D] d5:4 f#5:8. g5:16 [D7] a5:4 f#5',
      '[G] b5:4 g5:12 a5 g5 [C] e5:4 c5 | [D7] a4:8. d5:16 f#5:8. a5:16 [G] g5:4 r',
    ],
  },
  {
    title: 'Grand Staircase',
    key: 'Eb',
    leftHand: 'O C--C F C',
    phrases: [
      '[Eb] bb4:4. eb5:8 g5:4 f5:8. eb5:16 | [Ab] c5:4 ab5 [Eb] g5:2',
      '[Fm] ab5:4. f5:8 [Cm] eb5:4 c5 | [F7] a4:8. c5:16 f5:8. eb5:16 [Bb] d5:4 bb4',
      '[Cm] eb5:4 eb5:8. d5:16 c5:4 g5 | [G7] f5:4 d5:8. b4:16 [Cm] c5:2',
      '[Ab] c5:4 eb5:8. ab5:16 [F7] a5:4 c6 | [Bb] bb5:4 f5:8. d5:16 [Bb7] ab5:4 d5',
      '[Cm] eb5:4. g5:8 [Fm/Ab] c6:4 ab5:8. f5:16 | [Bb7] bb4:4 f5:8. d5:16 [Eb] eb5:4 r',
    ],
  },
  {
    title: 'Harbour Parade',
    key: 'F',
    leftHand: 'O C F C',
    phrases: [
      '[F] a4:4 c5:8. c5:16 f5:4 a5 | [C7] g5:8. f5:16 e5:8. g5:16 [F] f5:4 c5',
      '[Bb] d5:4 f5:8. f5:16 [Gm] bb5:4 d5 | [G7] b4:8. c5:16 d5:8. f5:16 [C] e5:4 c5',
      '[Dm] f5:2 e5:8. d5:16 a4:4 | [A7] c#5:4 e5:8. g5:16 [Dm] f5:2',
      '[Gm] bb5:2 a5:8. g5:16 d5:4 | [G7] f5:4 d5:8. b4:16 [C7] c5:4 bb4',
      '[F] a4:4 c5:8. f5:16 [Bb] d5:4 bb5 | [C7] a5:8. g5:16 c5:8. e5:16 [F] f5:4 r',
    ],
  },
  {
    title: 'Tin Soldiers',
    key: 'D',
    leftHand: 'B C F C',
    phrases: [
      '[D] f#5:8 f#5 f#5 e5 d5:4 a4 | [G] b4:8 d5 g5 b5 [D] a5:4 f#5',
      '[Em] g5:8 g5 g5 e5 [Bm] d5:4 f#5 | [E7] g#5:8 e5 b4 d5 [A] c#5:4 e5',
      '[G] b4:4. d5:8 g5:4 f#5:8 e5 | [D/F#] d5:4. f#5:8 a5:2',
      '[B7] a5:4 f#5:8 d#5 [Em] e5:4 g5 | [E7] g#5:8 b5 e5 d5 [A7] c#5:4 g5',
      '[D] f#5:8 f#5 a5 f#5 [G] b5:4 g5 | [A7] e5:8 g5 e5 c#5 [D] d5:4 r',
    ],
  },
  {
    title: 'The Night Watch',
    key: 'Cm',
    leftHand: 'O C--C F C',
    phrases: [
      '[Cm] eb5:4. d5:8 c5:4 g5:8. g5:16 | [Fm] ab5:4. f5:8 [Cm] eb5:4 g5',
      '[Ab] c5:4. eb5:8 [Eb] g5:4 bb4:8. bb4:16 | [D7] c5:4 f#5:8. a5:16 [G] g5:4 d5',
      '[Eb] g5:4 bb5:12 ab5 g5 eb5:4 bb4 | [Bb7] d5:4 f5:12 g5 ab5 [Eb] g5:2',
      '[Fm] ab5:4 c6:12 bb5 ab5 [Cm/Eb] g5:4 g5 | [D7] f#5:4 d5:8. c5:16 [G7] b4:4 f5',
      '[Cm] eb5:4. g5:8 [Fm] ab5:4 c6:8. f5:16 | [G7] d5:4 g5:8. b4:16 [Cm] c5:4 r',
    ],
  },
  {
    title: 'Morning Post',
    key: 'A',
    leftHand: 'B C F C',
    phrases: [
      '[A] e5:4 c#5:8. d5:16 e5:4 a5 | [D] f#5:8. g#5:16 a5:8. f#5:16 [A] e5:4 c#5',
      '[Bm] d5:4 b4:8. c#5:16 d5:4 f#5 | [B7] a5:8. f#5:16 d#5:8. f#5:16 [E] g#5:4 e5',
      '[D] f#5:2 a5:8. f#5:16 d5:4 | [A/C#] e5:4 a4:8. c#5:16 e5:2',
      '[F#7] a#4:4 c#5:8. e5:16 [Bm] d5:4 f#5 | [B7] d#5:4 f#5:8. a5:16 [E7] g#5:4 d5',
      '[A] c#5:4 e5:8. a5:16 [D] f#5:4 d5 | [E7] b4:8. d5:16 e5:8. g#5:16 [A] a5:4 r',
    ],
  },
  {
    title: 'Over the Bridge',
    key: 'Em',
    leftHand: 'O C--C F C',
    phrases: [
      '[Em] e5:4 g5:8. f#5:16 e5:4 b4 | [Am] c5:4 e5:8. a5:16 [B] f#5:4 d#5',
      '[C] e5:4 g5:8. e5:16 [G] d5:4 b4 | [F#7] a#4:8. c#5:16 f#5:8. e5:16 [B] d#5:2',
      '[G] b4:4 d5:12 e5 f#5 g5:4 b5 | [D7] a5:4 f#5:8. c5:16 [G] b4:2',
      '[C] e5:4 g5:12 a5 b5 [Am] c6:4 a5 | [F#m7b5] a5:4 e5:8. c5:16 [B7] d#5:4 f#5',
      '[Em] g5:4 b5:8. g5:16 [Am] e5:4 c5 | [B7] b4:8. d#5:16 f#5:8. d#5:16 [Em] e5:4 r',
    ],
  },
  {
    title: 'Stage Door',
    key: 'Ab',
    leftHand: 'O C F C',
    phrases: [
      '[Ab] c5:4 eb5 ab5:8. g5:16 ab5:4 | [Db] f5:4 db5:8. f5:16 [Ab] eb5:4 c5',
      '[Fm] ab4:4 c5 f5:8. g5:16 ab5:4 | [Bb7] d5:8. eb5:16 f5:8. ab5:16 [Eb] g5:4 eb5',
      '[Db] f5:4. ab5:8 f5:4 db5 | [Ab/C] eb5:4. c5:8 ab5:2',
      '[F7] a5:4 f5:8. eb5:16 [Bbm] db5:4 f5 | [Bb7] ab5:4 f5:8. d5:16 [Eb7] eb5:4 db5',
      '[Ab] c5:4 eb5 [Db] f5:8. g5:16 ab5:4 | [Eb7] g5:8. f5:16 eb5:8. g5:16 [Ab] ab5:4 r',
    ],
  },
];
