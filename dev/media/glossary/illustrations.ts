import {
  createAttitude,
  createExtension,
  createFondu,
  createRetire,
  createTendu,
  fifthArmsFront,
  fifthArmsLowSide,
  fifthArmsOverhead,
  fifthArmsSide,
  firstArmsLowSide,
  firstArmsSide,
  firstHandsOnHips,
} from '../../../content/exercises/barre/poses';
import {
  air,
  arm,
  arms,
  demiPlie,
  grandPlie,
  leg,
  legs,
  type Pose,
  releve,
  spine,
  stand,
} from '../../../content/poses';
import { croise, efface, gaze } from '../../../content/poses/epaulement';
import type { TermId } from '../../../src/domain/glossary/glossary';
import { createArc, createBezier, createLine } from './arrows';
import type { Illustration } from './illustration';

const FEET = { crop: 'feet', view: { yaw: 0, pitch: 28 } } as const;
const FLOOR_PATTERN = { crop: 'legs', view: { yaw: 0, pitch: 28 } } as const;
const JUMP = { crop: 'bodyAndFloor', elevationMetres: 0.18 } as const;

/** In degrees. More than the exercises use, so that crossed feet visibly touch. */
const FULL_TURNOUT = 77;

function createCrossedStance(outMetres: number, forwardMetres: number): Pose {
  const createLeg = (forward: number) => ({ ...leg.standing(outMetres, forward), turnout: FULL_TURNOUT });
  return { ...stand.first, ...legs(createLeg(forwardMetres), createLeg(-forwardMetres)) };
}

const tenduFrontOneArmOverhead: Pose = { ...createTendu(stand.fifth, 'front'), ...arms(arm.side, arm.overhead) };
const oneArmFront = arms(arm.frontCentred, arm.side);

export const ILLUSTRATIONS: Record<TermId, Illustration> = {
  'first-position': { ...FEET, pose: stand.first },
  'second-position': { ...FEET, pose: { ...stand.second, ...legs(leg.standing(0.15)) } },
  'third-position': { ...FEET, pose: createCrossedStance(-0.012, 0.042) },
  'fourth-position': { ...FEET, pose: createCrossedStance(-0.045, 0.14) },
  'fifth-position': { ...FEET, pose: createCrossedStance(-0.056, 0.046) },
  parallel: { ...FEET, pose: stand.together },

  'arms-low': { crop: 'arms', pose: stand.first },
  'arms-front': { crop: 'arms', pose: fifthArmsFront, view: { yaw: 24, pitch: 2 } },
  'arms-side': { crop: 'arms', pose: firstArmsSide },
  'arms-overhead': { crop: 'arms', pose: fifthArmsOverhead },
  allonge: { crop: 'arms', pose: { ...stand.first, ...arms(arm.allongeHigh, arm.allongeSide), head: gaze.upRight } },
  'port-de-bras': {
    crop: 'arms',
    pose: { ...stand.first, ...arms(arm.highSide, arm.frontCentred), head: gaze.upRight },
    arrows: [createBezier([0.62, 1.68, 0], [0.86, 1.3, 0], [0.52, 1, 0])],
  },

  turnout: { ...FEET, pose: stand.first, arrows: [createArc(12, 58, 0.29), createArc(-12, -58, 0.29)] },
  'demi-pointe': { crop: 'feet', pose: { ...stand.together, ...releve }, view: { yaw: 55, pitch: 12 } },
  flex: { crop: 'legs', pose: { ...firstHandsOnHips, rightLeg: { ...leg.extended('side', 34), point: -1 } } },
  'standing-leg': {
    pose: { ...firstHandsOnHips, rightLeg: leg.lowRetire('side') },
    arrows: [createLine([-0.62, 0.5, 0], [-0.26, 0.5, 0])],
  },
  aplomb: { pose: { ...stand.sousSus, ...arms(arm.overhead) } },
  adagio: { pose: { ...createExtension(stand.fifth, 'side', 100), ...arms(arm.overhead, arm.side), head: gaze.left } },
  'en-croix': {
    ...FLOOR_PATTERN,
    view: { yaw: -35, pitch: 28 },
    pose: firstHandsOnHips,
    arrows: [
      createLine([0, 0, 0.2], [0, 0, 0.6]),
      createLine([0.3, 0, 0], [0.56, 0, 0]),
      createLine([0, 0, -0.25], [0, 0, -0.65]),
    ],
  },
  'en-dehors': {
    ...FLOOR_PATTERN,
    pose: { ...firstArmsSide, rightLeg: leg.tendu(22) },
    arrows: [createArc(42, 132, 0.54)],
  },
  'en-dedans': {
    ...FLOOR_PATTERN,
    pose: { ...stand.first, ...arms(arm.wide), rightLeg: leg.tendu(150) },
    arrows: [createArc(128, 20, 0.54)],
  },

  plie: { pose: { ...firstArmsLowSide, ...demiPlie } },
  'grand-plie': { pose: { ...firstArmsSide, ...grandPlie } },
  releve: {
    pose: { ...legs(leg.standing(0)), ...releve, ...arms(arm.front) },
    arrows: [createLine([0.36, 0.04, 0], [0.36, 0.3, 0])],
  },
  tendu: { pose: createTendu(firstArmsSide, 'side') },
  degage: {
    pose: createExtension(firstArmsSide, 'side', 42),
    arrows: [createBezier([0.16, 0, 0.2], [0.42, 0, 0.2], [0.62, 0.05, 0.2])],
  },
  'rond-de-jambe': {
    crop: 'bodyAndFloor',
    pose: createTendu(firstArmsSide, 'side'),
    view: { yaw: 0, pitch: 20 },
    arrows: [createArc(0, 112, 0.74)],
  },
  'cou-de-pied': { crop: 'feet', pose: { ...firstHandsOnHips, rightLeg: leg.couDePied() } },
  fondu: { pose: createFondu(fifthArmsLowSide, 'front') },
  frappe: {
    pose: { ...fifthArmsSide, rightLeg: leg.couDePied() },
    arrows: [createLine([0.2, 0.12, 0], [0.62, 0.12, 0])],
  },
  retire: { pose: createRetire(fifthArmsSide, 'front') },
  'releve-lent': {
    pose: createExtension(fifthArmsSide, 'front', 62),
    view: 'side',
    arrows: [createBezier([0, 0.03, 0.56], [0, 0.09, 0.72], [0, 0.24, 0.81])],
  },
  developpe: {
    pose: { ...fifthArmsOverhead, rightLeg: { ...leg.extended('side', 100), knee: 75 } },
    arrows: [createBezier([0.78, 0.5, 0], [0.98, 0.66, 0], [0.98, 0.94, 0])],
  },
  'grand-battement': {
    pose: createExtension(fifthArmsSide, 'front', 108),
    view: { yaw: 62, pitch: 5 },
    arrows: [createBezier([0, 0.04, 0.45], [0, 0.34, 1], [0, 1, 0.98])],
  },

  arabesque: {
    pose: {
      ...stand.arabesque(88),
      rightLeg: { ...leg.extended('back', 88), turnout: 35 },
      ...arms({ ...arm.allongeFront, reach: [0.1, 0.4, 1] }, arm.allongeBack),
      head: { forward: -10 },
    },
    view: { yaw: 70, pitch: 5 },
  },
  attitude: {
    pose: {
      ...createAttitude(stand.fifth, 'back', 82),
      ...arms({ ...arm.overhead, reach: [0.2, 1, -0.25], elbow: [0.6, 0, -1] }, arm.allongeFront),
      head: gaze.right,
    },
    view: { yaw: -76, pitch: 5 },
  },
  penche: {
    pose: {
      ...stand.arabesque(140),
      pelvis: { forward: 100 },
      lowerBack: { forward: -22 },
      upperBack: { forward: -14 },
      ...arms(arm.allongeSide, { ...arm.allongeFront, reach: [0.1, -0.3, 1], inRoom: true }),
    },
    view: 'side',
  },
  epaulement: { crop: 'arms', pose: { ...stand.fifth, ...croise } },
  croise: { pose: { ...tenduFrontOneArmOverhead, ...croise } },
  efface: { pose: { ...tenduFrontOneArmOverhead, ...efface } },
  cambre: { pose: { ...stand.first, ...spine({ right: 38 }), ...arms(arm.low, arm.overhead) } },
  reverence: {
    pose: {
      ...legs({ ...leg.tendu(200), knee: 55 }, leg.standing(0)),
      ...arms(arm.allongeLow),
      plie: 55,
      pelvis: { forward: 16 },
      head: { forward: 20 },
    },
    view: 'diagonal',
  },

  'temps-lie': {
    pose: { ...stand.second, ...demiPlie, ...arms(arm.side), head: gaze.right },
    arrows: [createBezier([0.4, 0.72, 0], [0.55, 0.66, 0], [0.72, 0.8, 0])],
  },
  'pas-de-bourree': {
    pose: { ...stand.sousSus, ...arms(arm.lowSide), head: gaze.right },
    arrows: [0.18, 0.42, 0.66].map((start) =>
      createBezier([start, 0.02, 0], [start + 0.05, 0.15, 0], [start + 0.12, 0.08, 0]),
    ),
  },
  balance: {
    pose: {
      ...legs(leg.standing(0), leg.couDePied('back')),
      plie: 42,
      ...arms(arm.side, arm.frontCentred),
      ...spine({ right: 20 }),
    },
    arrows: [
      createBezier([0.35, 0.1, 0], [0.52, 0.12, 0], [0.68, 0.22, 0]),
      createBezier([-0.35, 0.1, 0], [-0.48, 0.12, 0], [-0.6, 0.2, 0]),
    ],
  },
  pique: {
    pose: { ...legs(leg.standing(0), leg.couDePied('back')), ...releve, ...arms(arm.side), head: gaze.right },
    arrows: [createBezier([-0.7, 0.03, 0], [-0.48, 0.22, 0], [-0.24, 0.08, 0])],
  },
  soutenu: {
    crop: 'bodyAndFloor',
    pose: { ...stand.sousSus, ...arms(arm.front) },
    view: { yaw: 0, pitch: 14 },
    arrows: [createArc(-150, 130, 0.38)],
  },
  pirouette: {
    crop: 'bodyAndFloor',
    pose: { ...createRetire(fifthArmsFront, 'front'), ...releve },
    view: { yaw: 0, pitch: 14 },
    arrows: [createArc(-150, 130, 0.38)],
  },

  saute: { ...JUMP, pose: air.first },
  changement: {
    ...JUMP,
    pose: { ...air.fifth, ...arms(arm.lowSide) },
    view: { yaw: 0, pitch: 14 },
    arrows: [createArc(25, 130, 0.3, 0.26), createArc(205, 320, 0.3, 0.26)],
  },
  echappe: { ...JUMP, pose: { ...air.second, ...arms(arm.side) } },
  glissade: {
    crop: 'bodyAndFloor',
    elevationMetres: 0.05,
    pose: { ...legs(leg.extended(90, 32), leg.extended(90, 24)), ...arms(arm.lowSide), head: gaze.right },
    arrows: [createLine([-0.3, 0, 0.6], [0.4, 0, 0.6])],
  },
  jete: {
    ...JUMP,
    pose: { ...legs(leg.extended('side', 48), leg.extended('side', 0)), ...arms(arm.side), head: gaze.right },
  },
  'pas-de-chat': {
    crop: 'bodyAndFloor',
    elevationMetres: 0.3,
    pose: {
      ...legs({ ...leg.extended(68, 82), knee: 118 }, { ...leg.extended(68, 58), knee: 112 }),
      ...oneArmFront,
      head: gaze.right,
    },
  },
};
