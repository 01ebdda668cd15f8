import type { Piece } from './piece';

/** An opening, a contrast, in some pieces two phrases of trio, and the close, of eight bars each. */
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
  {
    title: 'Chandeliers',
    key: 'Eb',
    leftHand: 'O C C F C C',
    phrases: [
      `[Eb] g4:4 bb4 eb5 | g5:2 f5:8 eb5 | [Ab] c5:4 eb5 ab5 | [Eb] g5:2. |
       [Fm] ab5:4. g5:8 f5:4 | [Cm] eb5:2 c5:4 | [F7] a4:4 c5 eb5 | [Bb] d5:2 bb4:4`,
      `[Bb7] ab4:4 d5 f5 | ab5:2 g5:8 f5 | [Eb] g5:4 eb5 bb4 | [G7] b4:2 d5:4 |
       [Cm] eb5:4. d5:8 c5:4 | [F7] a5:2 c5:4 | [Bb] d5:4 f5 d5 | [Bb7] c5:4 bb4 ab4`,
      `[Ab] c5:2. | eb5:2 c5:4 | [Eb7] db5:2. | bb4:2 eb5:4 |
       g5:4. f5:8 eb5:4 | bb5:2 db5:4 | [Ab] c5:4 eb5 f5 | eb5:2.`,
      `[Fm] ab5:2. | f5:2 ab5:4 | [C7] g5:2. | e5:2 c5:4 |
       [Fm] ab4:4 c5 f5 | [F7] a5:2 eb5:4 | [Bb] d5:4 f5 bb5 | [Bb7] f5:4 bb4 ab4`,
      `[Eb] g4:4 bb4 eb5 | [Eb7] g5:2 bb5:4 | [Ab] c6:4. bb5:8 ab5:4 | [Fm/Ab] f5:2 ab5:4 |
       [Eb/Bb] g5:4 bb5 eb5 | [Bb7] f5:4. ab5:8 d5:4 | [Eb] eb5:4 g5 bb4 | [Eb] eb5:2.`,
    ],
  },
  {
    title: 'Tram Lights',
    key: 'Em',
    leftHand: 'B C C F C C',
    phrases: [
      `[Em] b4:2 g5:4 | f#5:8 g5 f#5:4 e5 | [Am7] c5:2 a5:4 | g5:8 a5 g5:4 e5 |
       [D7] f#5:2 c5:4 | [G] b4:4 d5 g5 | [F#m7b5] a5:4. f#5:8 e5:4 | [B] d#5:2.`,
      `[C] e5:2 g5:4 | c6:4. g5:8 e5:4 | [G/B] d5:2 g5:4 | b5:4. a5:8 g5:4 |
       [Am] e5:4 c5 e5 | [F#7] a#4:4 c#5 e5 | [B] d#5:2 f#5:4 | [B7] a5:4 f#5 d#5`,
      `[G] b4:8 c5 d5:4 d5 | g5:2 d5:4 | [D7] c5:8 d5 f#5:4 f#5 | a5:2 f#5:4 |
       c6:4. b5:8 a5:4 | f#5:4 d5 c5 | [G] b4:4 e5 d5 | g5:2.`,
      `[E7] g#5:8 a5 b5:4 d5 | [Am] c5:2 e5:4 | [D7] f#5:8 g5 a5:4 c5 | [G] b4:2 d5:4 |
       [C] e5:4. f#5:8 g5:4 | [Am/C] a5:2 e5:4 | [B] d#5:4 e5 f#5 | [B7] d#5:2.`,
      `[Em] e5:2 g5:4 | [E7] b5:4. a5:8 g#5:4 | [Am] a5:4 e5 c5 | [F#m7b5] a4:2 f#5:4 |
       [Em/B] g5:4 e5 b4 | [B7] f#5:4. e5:8 d#5:4 | [Em] e5:4 g5 b4 | [Em] e5:2.`,
    ],
  },
  {
    title: 'Carousel',
    key: 'C',
    leftHand: 'B C C F C C',
    phrases: [
      `[C] e5:8 d5 c5 d5 e5 f5 | g5:4 e5 c5 | [G7/D] f5:8 e5 d5 e5 f5 a5 | [G7] g5:4 d5 b4 |
       [Am] c5:8 b4 a4 b4 c5 e5 | [D7] f#5:4 a5 c5 | [G] b4:4 d5 g5 | [G7] f5:2.`,
      `[E7] e5:8 d5 b4 d5 e5 g#5 | b5:2 d5:4 | [Am] c5:8 b4 a4 c5 e5 g#5 | a5:2 e5:4 |
       [Dm] f5:4 a5 d5 | [D7] f#5:4 a5 c5 | [G] b4:8 c5 d5 e5 f#5 g5 | [G7] a5:4 g5 f5`,
      '[F] a5:2 f5:4 | c5:2. | [Bb] d5:4 f5 bb5 | [F] a5:2. | [C7] g5:2 e5:4 | d5:4 c5 bb4 | [F] a4:4 c5 g5 | f5:2.',
      `[A7] e5:2 c#5:4 | e5:2 g5:4 | [Dm] f5:4 e5 d5 | a5:2. |
       [C/G] g5:2 e5:4 | [D7] f#5:4 d5 c5 | [G] b4:4 d5 g5 | [G7] f5:2.`,
      `[C] e5:8 d5 c5 d5 e5 f5 | [C7] g5:4 c6 bb5 | [F] a5:8 g5 f5 g5 a5 c6 | [Fm] ab5:2 f5:4 |
       [C/G] e5:4 g5 c5 | [G7] f5:4. d5:8 b4:4 | [C] c5:4 e5 g5 | [C] c5:2.`,
    ],
  },
  {
    title: 'Letters from the Coast',
    key: 'A',
    leftHand: 'B1 23 C F1 23 C',
    phrases: [
      `[A] c#5:2. | e5:4. d5:8 c#5:4 | [F#m] a5:2. | f#5:2 c#5:4 |
       [Bm] d5:4. e5:8 f#5:4 | [B7] a5:2 d#5:4 | [E] e5:4 g#5 e5 | [E7] d5:2 b4:4`,
      `[C#m] e5:2. | g#5:4. f#5:8 e5:4 | [D] f#5:2. | a5:2 d5:4 |
       [A/C#] e5:4. c#5:8 a4:4 | [Bm] d5:2 f#5:4 | [E] g#5:4 f#5 e5 | [E7] b4:2 d5:4`,
      `[F#m] c#5:4 f#5 g#5 | a5:2 f#5:4 | [C#7] e#5:4 g#5 c#5 | b4:2. |
       [F#m] a4:4 c#5 f#5 | [Bm] d5:4 f#5 b5 | [C#7] g#5:2 e#5:4 | [F#m] f#5:2.`,
      `[D] a4:4 d5 e5 | f#5:2 d5:4 | [A/C#] e5:4 a5 e5 | c#5:2. |
       [Bm] d5:4 c#5 b4 | [B7] d#5:4 f#5 a5 | [E] g#5:2 e5:4 | [E7] d5:2.`,
      `[A] c#5:2. | [A7] e5:4. f#5:8 g5:4 | [D] f#5:2 a5:4 | [Dm] f5:2 d5:4 |
       [A/E] c#5:4 e5 a5 | [E7] b5:4. a5:8 g#5:4 | [A] a5:2 e5:4 | [A] a5:2.`,
    ],
  },
  {
    title: 'Winter Ball',
    key: 'Dm',
    leftHand: 'O C C F C C',
    phrases: [
      `[Dm] a4:2 d5:4 | f5:4. e5:8 d5:4 | [A7/E] a4:2 c#5:4 | [A7] g5:4. f5:8 e5:4 |
       [Dm] f5:4 a5 f5 | [Gm] bb5:4. a5:8 g5:4 | [A] e5:4 d5 e5 | c#5:2.`,
      `[Bb] d5:2 f5:4 | bb5:4. f5:8 d5:4 | [F/A] c5:2 f5:4 | a5:4. g5:8 f5:4 |
       [Gm] d5:4 g5 bb4 | [E7] b4:4 e5 d5 | [A] c#5:2 e5:4 | [A7] g5:4 e5 c#5`,
      `[D] f#5:2. | a5:4 f#5 d5 | [G] b4:2 g5:4 | [D] f#5:2. |
       [Em] g5:4 f#5 e5 | [A7] c#5:4 e5 g5 | [D] f#5:4. e5:8 d5:4 | a4:2.`,
      `[D7] f#5:2. | c6:4 a5 f#5 | [Gm] g5:2 bb5:4 | [Dm/F] a5:2. |
       [Em7b5] g5:4 f5 e5 | [Bb] d5:4 f5 d5 | [A] c#5:4 e5 a5 | [A7] g5:4 e5 c#5`,
      `[Dm] d5:2 f5:4 | [D7] a5:4. g5:8 f#5:4 | [Gm] g5:2 bb5:4 | [Em7b5/G] e5:4. f5:8 g5:4 |
       [Dm/A] f5:4 a5 d5 | [A7] e5:4. d5:8 c#5:4 | [Dm] d5:4 f5 a4 | [Dm] d5:2.`,
    ],
  },
  {
    title: 'The Conservatory',
    key: 'E',
    leftHand: 'B C C F C C',
    phrases: [
      `[E] b4:4 e5 f#5 | g#5:2 e5:4 | [A] c#5:4 e5 a5 | [E] g#5:2. |
       [F#m] a5:4. g#5:8 f#5:4 | [C#m] e5:2 c#5:4 | [B] d#5:4 f#5 d#5 | [B7] a4:2.`,
      `[G#m] b4:4 d#5 g#5 | b5:2 g#5:4 | [C#m] e5:4. d#5:8 c#5:4 | g#5:2. |
       [A] c#5:4 e5 a5 | [F#7] a#5:2 e5:4 | [B] d#5:4 e5 f#5 | [B7] a5:2 f#5:4`,
      `[A] c#5:2. | e5:4 a5 c#5 | [E/G#] b4:2. | e5:4 g#5 b5 |
       [F#m] a5:2 c#5:4 | [B7] d#5:4 f#5 a5 | [E] g#5:4. f#5:8 e5:4 | b4:2.`,
      `[Am] c5:2. | e5:4 a5 c6 | [E/G#] b5:2 e5:4 | [C#m] g#5:2. |
       [F#m] a5:4 f#5 c#5 | [F#7] a#4:4 c#5 e5 | [B] d#5:2 f#5:4 | [B7] a5:2.`,
      `[E] g#5:4 e5 b4 | [E7] d5:2 e5:4 | [A] c#5:4 e5 a5 | [F#m/A] f#5:2. |
       [E/B] g#5:4 b5 e5 | [B7] f#5:4. e5:8 d#5:4 | [E] e5:2 b4:4 | [E] e5:2.`,
    ],
  },
  {
    title: 'Night Train',
    key: 'Bm',
    leftHand: 'B1 C C F1 C C',
    phrases: [
      `[Bm] f#5:2 d5:8 c#5 | b4:4 d5 f#5 | [Em] g5:2 e5:8 d5 | e5:2 b4:4 |
       [F#7] a#4:4 c#5 e5 | f#5:4. e5:8 c#5:4 | [Bm] d5:4 b4 d5 | [F#] c#5:2.`,
      `[G] b4:2 d5:8 e5 | d5:4 g5 b5 | [D/F#] a5:2 f#5:8 e5 | d5:2. |
       [Em] g5:4 f#5 e5 | [C#7] e#5:2 b4:4 | [F#] a#4:4 c#5 f#5 | [F#7] e5:2.`,
      `[D] f#5:4 a5 f#5 | d5:2 a4:4 | [A7] c#5:4 e5 g5 | [D] f#5:2. |
       [G] b5:4 a5 g5 | [D/F#] a5:2 d5:4 | [A] c#5:4. d5:8 e5:4 | a4:2.`,
      `[B7] d#5:4 f#5 a5 | [Em] g5:2 b4:4 | [A7] c#5:4 e5 g5 | [D] f#5:2 a4:4 |
       [G] b4:4 d5 g5 | [Em] b5:2 g5:4 | [F#] f#5:4 c#5 a#4 | [F#7] e5:2.`,
      `[Bm] d5:2 f#5:4 | [B7] a5:4 f#5 d#5 | [Em] e5:2 g5:4 | [C#m7b5/E] b5:4. a5:8 g5:4 |
       [Bm/F#] f#5:4 d5 b4 | [F#7] c#5:2 a#4:4 | [Bm] b4:4 d5 f#5 | [Bm] b4:2.`,
    ],
  },
  {
    title: 'Apple Blossom',
    key: 'Ab',
    leftHand: 'B1 23 C F1 23 C',
    phrases: [
      `[Ab] eb5:4. f5:8 eb5:4 | c5:2 ab5:4 | [Db] f5:4. g5:8 ab5:4 | [Ab/C] eb5:2. |
       [Bbm] db5:4. eb5:8 f5:4 | [Fm] ab5:2 c5:4 | [Bb7] d5:4 f5 ab5 | [Eb] g5:2.`,
      `[Fm] ab5:4. g5:8 f5:4 | [Cm] eb5:2 c5:4 | [Db] f5:4. eb5:8 db5:4 | [Ab] c5:2 ab4:4 |
       [Bbm] db5:4 f5 bb5 | [Bb7] ab5:2 d5:4 | [Eb] eb5:4 g5 eb5 | [Eb7] db5:2.`,
      `[Db] f5:2 ab5:4 | f5:4 eb5 db5 | [Ab7] c5:2 gb5:4 | [Db] f5:2. |
       [Gb] bb4:4 db5 gb5 | [Db/F] ab5:2 db5:4 | [Ab] c5:4 db5 eb5 | ab4:2.`,
      `[F7] a4:4 c5 eb5 | [Bbm] db5:2 f5:4 | [C7] e5:4 g5 bb5 | [Fm] ab5:2 f5:4 |
       [Db] f5:4 ab5 f5 | [Bb7] d5:2 bb4:4 | [Eb] g5:4 f5 eb5 | [Eb7] db5:2.`,
      `[Ab] c5:4. db5:8 eb5:4 | [Ab7] gb5:2 eb5:4 | [Db] f5:4 ab5 f5 | [Bbm/Db] bb5:2. |
       [Ab/Eb] ab5:4 eb5 c5 | [Eb7] bb4:4 eb5 g5 | [Ab] ab5:2 eb5:4 | [Ab] ab5:2.`,
    ],
  },
  {
    title: 'The Empty Ballroom',
    key: 'Cm',
    leftHand: 'O C C F C C',
    phrases: [
      `[Cm] g5:2. | eb5:4 d5 c5 | [Fm] ab5:2. | f5:4 g5 ab5 |
       [G7] b4:2 d5:4 | f5:4. eb5:8 d5:4 | [Cm] eb5:4 c5 eb5 | [G] d5:2.`,
      `[Ab] c5:2. | eb5:4 ab5 c6 | [Eb/G] bb5:2. | g5:4 f5 eb5 |
       [Fm] ab5:2 f5:4 | [D7] f#5:4 d5 c5 | [G] b4:4 d5 g5 | [G7] f5:2.`,
      `[Eb] g5:4 bb4 eb5 | g5:2 bb5:4 | [Bb7] ab5:4 d5 f5 | [Eb] g5:2. |
       [Ab] c5:4 eb5 ab5 | [Eb/G] bb5:2 eb5:4 | [Bb] d5:4. eb5:8 f5:4 | bb4:2.`,
      `[C7] e5:4 g5 bb5 | [Fm] ab5:2 c5:4 | [Bb7] d5:4 f5 ab5 | [Eb] g5:2 bb4:4 |
       [Ab] c5:4 eb5 c5 | [Dm7b5] f5:2 ab5:4 | [G] g5:4 d5 b4 | [G7] f5:2.`,
      `[Cm] eb5:2. | [C7] e5:4 f5 g5 | [Fm] ab5:2 c6:4 | [Dm7b5/F] ab5:4 f5 d5 |
       [Cm/G] eb5:4 g5 eb5 | [G7] d5:4. c5:8 b4:4 | [Cm] c5:2 eb5:4 | [Cm] c5:2.`,
    ],
  },
];
