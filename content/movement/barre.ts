import type { Side } from './pose';

/** How she holds the chair: beside it with one hand or facing it with both, on the top rail or on the seat. */
export type BarreGrip = 'oneHand' | 'bothHands' | 'oneHandOnSeat' | 'bothHandsOnSeat';

/** The centre of the top rail in metres from the middle of the first key's stance, in the room's directions. */
export interface ChairPlacement {
  right: number;
  forward: number;
  /** Where the seat points from the rail, in degrees: 0 forward, 90 right, -90 left. */
  facing: number;
  /** In metres. Defaults to the height that suits her shoulders. */
  railHeight?: number;
}

export interface BarreOptions {
  grip: BarreGrip;
  /** For a one-handed grip. Defaults to the supporting side, or else to `left` unless the camera is there. */
  hand?: Side;
  /** Replaces the automatic placement. */
  chair?: ChairPlacement;
}

export type Barre = BarreGrip | BarreOptions;

export function getBarreGrip(barre: Barre): BarreGrip {
  return typeof barre === 'string' ? barre : barre.grip;
}
