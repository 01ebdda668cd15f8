import type { Quaternion, Vector3 } from 'three';

/**
 * Metres, with y up and the supporting surface at y = 0. With no rotation the dancer stands facing +z, her own left
 * towards +x, arms hanging with the palms forward and feet flat and parallel.
 */
export interface Bone {
  /** The joint nearest the pelvis. */
  position: Vector3;
  rotation: Quaternion;
}

/** Thigh and shin run along their own -y. The foot starts at the ankle and the toes at the ball; both point along +z. */
export interface LegBones {
  thigh: Bone;
  shin: Bone;
  foot: Bone;
  toes: Bone;
}

/** Each runs along its own -y. The elbow bends towards +z, and the palm faces +z. */
export interface ArmBones {
  upperArm: Bone;
  forearm: Bone;
  hand: Bone;
  /** 0 is a flat hand, 1 a dancer's soft hand, 3 a grip. */
  fingerCurl: number;
}

/** The dancer's own sides. She mirrors the learner, so her left limb shows what the voice calls right. */
export interface Pair<Limb> {
  left: Limb;
  right: Limb;
}

/** The chair that serves as a barre. With no rotation its top rail runs along x and its seat extends towards +z. */
export interface Chair {
  /** The centre of the top rail. The legs reach down to y = 0. */
  position: Vector3;
  rotation: Quaternion;
}

/** In metres. */
export const CHAIR_DIMENSIONS = { width: 0.44, seatDepth: 0.4, seatHeight: 0.46, railRadius: 0.018 } as const;

export interface Skeleton {
  /** Centred between the hip joints. */
  pelvis: Bone;
  /** Seven bones from the pelvis to the chest, both included, each running along its own +y. */
  spine: Bone[];
  chest: Bone;
  /** Runs along its own +y. */
  neck: Bone;
  /** Positioned at the centre of the skull. */
  head: Bone;
  legs: Pair<LegBones>;
  arms: Pair<ArmBones>;
  /** From 0, breathed out, to 1, breathed in. */
  breath: number;
  /** The direction of the eyes as a unit vector in the head's frame. Defaults to +z. */
  gaze?: Vector3;
  hasClosedEyes?: boolean;
  chair?: Chair;
}

export const PROPORTIONS = {
  hipOffset: 0.076,
  thigh: 0.44,
  shin: 0.43,
  /** The ball of the foot, from the ankle. */
  ball: { down: 0.048, forward: 0.118, radius: 0.018 },
  toes: 0.05,
  upperArm: 0.27,
  forearm: 0.228,
  spineSegment: 0.08,
} as const;
