import type { Skeleton } from './skeleton';

export const FRAMES_PER_SECOND = 24;

/** Degrees. At yaw 0 the camera looks along -z, and at yaw 90 what points along +z points to the right of the screen. */
export interface View {
  yaw: number;
  /** How far the camera looks down. */
  pitch: number;
  /** The part of the dancer that a close-up frames. Omitted for the whole figure. */
  closeUp?: 'feet' | 'upperBody' | 'hands';
}

/** The `mature` dancer performs the easier variants. */
export type DancerId = 'young' | 'mature';

export interface Shot {
  /** Defaults to `young`. */
  dancerId?: DancerId;
  skeleton: Skeleton;
  view: View;
}

export interface Frame extends Shot {
  /** A cross-fade, from 0 to 1, for a change of side that also needs another view. */
  dissolve?: { into: Shot; amount: number };
}

/** A run of frames that is drawn once however often it is played. */
export interface Passage {
  frames: number;
  repeats: number;
  frameAt: (index: number) => Frame;
}

export type Scenery = 'studio' | 'mat' | 'bed';

/** An exercise as danced from its first frame to its last, ready to be filmed. */
export interface Performance {
  scenery: Scenery;
  /** Whether an inset magnifies the feet. */
  feetInset: boolean;
  passages: Passage[];
  /** The moment that tells this exercise from the others. */
  poster: Shot;
}
