import type { Vector3 } from 'three';
import type { Skeleton } from './skeleton';

export const FRAMES_PER_SECOND = 24;

/** Degrees. At yaw 0 the camera looks along -z, and at yaw 90 what points along +z points to the right of the screen. */
export interface View {
  yaw: number;
  /** How far the camera looks down. */
  pitch: number;
  /** The part of the dancer that a close-up frames. Omitted for the whole figure. */
  closeUp?: 'feet' | 'upperBody' | 'hands';
  /** Marks the second side's view, which has its own camera even where its yaw equals the first side's. */
  isSecondSide?: boolean;
}

/** The `mature` dancer performs the easier variants. */
export type DancerId = 'young' | 'mature';

export type CameraAngle = 'main' | 'alternate';

/** A polyline in world coordinates, which a lesson draws on the picture. */
export interface GuideLine {
  /** A `reference` is a vertical or horizontal, `body` marks joints, and a `target` is a ring on the floor. */
  style: 'reference' | 'body' | 'footPath' | 'handPath' | 'target';
  points: Vector3[];
  /** The point at which an arrowhead has its tip. */
  arrowheadIndex?: number;
}

export interface Annotation {
  lines: GuideLine[];
  /** Adds a tick or a cross, placed clear of `skeletons` so that it stays still while she moves between them. */
  verdict?: { isCorrect: boolean; skeletons: Skeleton[] };
}

export interface Shot {
  /** Defaults to `young`. */
  dancerId?: DancerId;
  skeleton: Skeleton;
  view: View;
  annotation?: Annotation;
}

export interface Frame extends Shot {
  /** A cross-fade into another shot. `amount` runs from 0 to 1. */
  dissolve?: { into: Shot; amount: number };
}

/** A run of frames that is drawn once however often it is played. */
export interface Passage {
  frames: number;
  repeats: number;
  frameAt: (index: number) => Frame;
}

export type Scenery = 'studio' | 'mat' | 'bed';

/** Every frame of one clip: one variant of an exercise from one camera angle. */
export interface Performance {
  scenery: Scenery;
  passages: Passage[];
  /** The shot that identifies the exercise. */
  poster: Shot;
}
