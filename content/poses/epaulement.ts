import type { Bend } from '../movement/pose';

/** Positions of the head, named by where the eyes go. */
export const gaze = {
  /** Inclined, looking into hands that are rounded in front. */
  hands: { forward: 9, right: -7 },
  up: { forward: -12 },
  right: { turn: 36 },
  left: { turn: -36 },
  upRight: { turn: 32, forward: -14 },
  upLeft: { turn: -32, forward: -14 },
  downRight: { turn: 28, forward: 12 },
  downLeft: { turn: -28, forward: 12 },
} satisfies Record<string, Bend>;

/** To spread into a pose with the right foot in front: the body faces a corner and the head faces the audience. */
export const croise = { facing: -40, head: { turn: 38, right: 5 } };
export const efface = { facing: 40, head: { turn: -38, right: -5 } };
