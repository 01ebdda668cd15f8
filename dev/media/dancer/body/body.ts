import { Quaternion, Vector3 } from 'three';
import type { Side } from '../../../../content/movement/pose';
import { PROPORTIONS, type Bone, type Chair, type Skeleton } from '../skeleton';
import {
  createRotation,
  toWorldDirection,
  mapSides,
  toWorldPoint,
  SIGN,
  createSwing,
  X,
  Y,
  Z,
  type BallAngles,
} from './geometry';
import { JOINTS, read, type Angles, type BendJoint } from './joints';

/** A node of a bone's joint chain. Changing `joint` rotates the bone about `axis` through `origin`. */
interface JointAxis {
  joint: number;
  axis: Vector3;
  origin: Vector3;
  next: JointAxis | undefined;
}

/** A bone with the chain of joints between it and the pelvis. */
export interface Link extends Bone {
  jointChain: JointAxis | undefined;
}

export type Body = ReturnType<typeof computeForwardKinematics>;

const SHOULDER = { out: 0.143, up: -0.066, forward: -0.008, shrug: 0.045, glide: 0.035, narrowing: 0.012 };
/** An arm's swing is measured from pointing forward, which puts its singularity behind her back. */
export const ARM_AT_REST = createRotation(X, -Math.PI / 2);

let cached: { angles: Angles; body: Body } | undefined;

/** Memoizes the last result, because successive stages of a frame often leave the angles unchanged. Do not mutate it. */
export function computeBody(angles: Angles): Body {
  if (!cached?.angles.every((angle, joint) => angle === angles[joint])) {
    cached = { angles: [...angles], body: computeForwardKinematics(angles) };
  }
  return cached.body;
}

function computeForwardKinematics(angles: Angles) {
  const { root, lowerBack, upperBack } = JOINTS;
  const position = new Vector3(read(angles, root.x), read(angles, root.y), read(angles, root.z));
  const faced = applyHinge({ position, rotation: new Quaternion(), jointChain: undefined }, angles, root.facing, Y);
  const pelvis = applyBend(
    applyHinge(applyHinge(faced, angles, root.pitch, X), angles, root.roll, Y),
    angles,
    JOINTS.pelvis,
    1,
  );

  const sacrum = computeVertebra(pelvis, angles, lowerBack, 0.22);
  const loins = computeVertebra(sacrum, angles, lowerBack, 0.4);
  const waist = computeVertebra(loins, angles, lowerBack, 0.38);
  const ribs = computeVertebra(waist, angles, upperBack, 0.45);
  const blades = computeVertebra(ribs, angles, upperBack, 0.35);
  const chest = computeVertebra(blades, angles, upperBack, 0.2);
  const neck = applyBend(translateLink(chest, 0, 0, -0.012), angles, JOINTS.head, 0.5);
  const head = translateLink(applyBend(translateLink(neck, 0, 0.1, 0.008), angles, JOINTS.head, 0.5), 0, 0.062, 0.012);

  const legs = mapSides((side) => computeLeg(pelvis, angles, side));
  const arms = mapSides((side) => computeArm(chest, angles, side));
  const { eyes } = JOINTS;
  const gaze = new Vector3().setFromSphericalCoords(
    1,
    Math.PI / 2 + read(angles, eyes.forward),
    read(angles, eyes.turn),
  );
  const hasClosedEyes = read(angles, eyes.closure) > 0.5;
  return { pelvis, sacrum, loins, waist, ribs, blades, chest, neck, head, gaze, hasClosedEyes, legs, arms };
}

/** She is the learner's mirror, so the limbs that the voice calls right are her own left. */
export function createSkeleton({ body, chair }: { body: Body; chair?: Chair }): Skeleton {
  const { pelvis, sacrum, loins, waist, ribs, blades, chest, neck, head, gaze, hasClosedEyes, legs, arms } = body;
  return {
    pelvis,
    spine: [pelvis, sacrum, loins, waist, ribs, blades, chest],
    chest,
    neck,
    head,
    legs: { left: legs.right, right: legs.left },
    arms: { left: arms.right, right: arms.left },
    breath: 0,
    gaze,
    hasClosedEyes,
    chair,
  };
}

/** `fraction` is this vertebra's part of the bend of `joint`. */
function computeVertebra(below: Link, angles: Angles, joint: BendJoint, fraction: number): Link {
  const half = PROPORTIONS.spineSegment / 2;
  return translateLink(applyBend(translateLink(below, 0, half, 0), angles, joint, fraction), 0, half, 0);
}

function computeLeg(pelvis: Link, angles: Angles, side: Side) {
  const joint = JOINTS.legs[side];
  const { hipOffset, ball } = PROPORTIONS;
  const thigh = applyBallJoint(
    translateLink(pelvis, SIGN[side] * hipOffset, read(angles, joint.hitch), 0),
    angles,
    joint,
    side,
  );
  const shin = applyHinge(translateLink(thigh, 0, -PROPORTIONS.thigh, 0), angles, joint.knee, X);
  const ankle = applyHinge(translateLink(shin, 0, -PROPORTIONS.shin, 0), angles, joint.ankle, X);
  const foot = applyHinge(applyHinge(ankle, angles, joint.ankleRoll, Z, SIGN[side]), angles, joint.wing, Y, SIGN[side]);
  return {
    thigh,
    shin,
    foot,
    toes: applyHinge(translateLink(foot, 0, -ball.down, ball.forward), angles, joint.toes, X),
  };
}

/** The shoulder aims the line to the wrist and the elbow bows out from it, so a rounded arm keeps its shape. */
function computeArm(chest: Link, angles: Angles, side: Side) {
  const joint = JOINTS.arms[side];
  const shrug = read(angles, joint.shrug);
  const socket = translateLink(
    chest,
    SIGN[side] * (SHOULDER.out - SHOULDER.narrowing * shrug),
    SHOULDER.up + SHOULDER.shrug * shrug,
    SHOULDER.forward + SHOULDER.glide * read(angles, joint.shoulderForward),
  );
  const line = applyBallJoint(rotateLink(socket, ARM_AT_REST, socket.jointChain), angles, joint, side);

  const { upperArm: upper, forearm: fore } = PROPORTIONS;
  const elbow = read(angles, joint.elbow);
  const across = fore * Math.sin(elbow);
  const along = upper + fore * Math.cos(elbow);
  const bowRate = (fore * (fore + upper * Math.cos(elbow))) / (across ** 2 + along ** 2);
  const bow = createJointAxis(line, joint.elbow, toWorldDirection(line, X).multiplyScalar(bowRate), line.jointChain);
  const upperArm = rotateLink(line, createRotation(X, Math.atan2(across, along)), bow);
  const forearm = applyHinge(translateLink(upperArm, 0, -upper, 0), angles, joint.elbow, X, -1);

  const wrist = applyHinge(translateLink(forearm, 0, -fore, 0), angles, joint.pronation, Y, -SIGN[side]);
  const hand = applyHinge(applyHinge(wrist, angles, joint.wristSideways, Z, SIGN[side]), angles, joint.wrist, X, -1);
  return { upperArm, forearm, hand, fingerCurl: read(angles, joint.fingers) };
}

function translateLink(link: Link, x: number, y: number, z: number): Link {
  return { position: toWorldPoint(link, x, y, z), rotation: link.rotation, jointChain: link.jointChain };
}

function rotateLink(link: Link, rotation: Quaternion, jointChain: JointAxis | undefined): Link {
  return {
    position: link.position,
    rotation: new Quaternion().multiplyQuaternions(link.rotation, rotation),
    jointChain,
  };
}

function createJointAxis(link: Link, joint: number, axis: Vector3, next: JointAxis | undefined): JointAxis {
  return { joint, axis, origin: link.position, next };
}

function applyHinge(link: Link, angles: Angles, joint: number, axis: Vector3, rate = 1): Link {
  const jointChain = createJointAxis(link, joint, toWorldDirection(link, axis).multiplyScalar(rate), link.jointChain);
  const angle = read(angles, joint) * rate;
  const rotation = angle === 0 ? link.rotation : createRotation(axis, angle).premultiply(link.rotation);
  return { position: link.position, rotation, jointChain };
}

function applyBend(link: Link, angles: Angles, joint: BendJoint, fraction: number): Link {
  const bowed = applyHinge(link, angles, joint.forward, X, fraction);
  return applyHinge(applyHinge(bowed, angles, joint.right, Z, -fraction), angles, joint.turn, Y, fraction);
}

function applyBallJoint(link: Link, angles: Angles, joint: BallAngles, side: Side): Link {
  const forward = read(angles, joint.forward);
  const out = read(angles, joint.out);
  const swing = new Vector3(-forward, 0, SIGN[side] * out);
  const forwardVelocity = computeAngularVelocity(swing, new Vector3(-1, 0, 0)).applyQuaternion(link.rotation);
  const outVelocity = computeAngularVelocity(swing, new Vector3(0, 0, SIGN[side])).applyQuaternion(link.rotation);
  const forwardAxis = createJointAxis(link, joint.forward, forwardVelocity, link.jointChain);
  const outAxis = createJointAxis(link, joint.out, outVelocity, forwardAxis);
  return applyHinge(rotateLink(link, createSwing(forward, out, side), outAxis), angles, joint.twist, Y, SIGN[side]);
}

/** The angular velocity that a change to a rotation vector causes: the left Jacobian of the exponential map. */
function computeAngularVelocity(rotation: Vector3, change: Vector3): Vector3 {
  const angle = Math.max(rotation.length(), 1e-4);
  const once = rotation.clone().cross(change);
  const twice = rotation.clone().cross(once);
  return change
    .addScaledVector(once, (1 - Math.cos(angle)) / angle ** 2)
    .addScaledVector(twice, (angle - Math.sin(angle)) / angle ** 3);
}
