import {
  createExtension,
  createTendu,
  fifthArmsFront,
  fifthArmsOverhead,
  fifthArmsSide,
  firstArmsLowSide,
  firstArmsSide,
  firstHandsOnHips,
} from '../../../../content/exercises/barre/poses';
import { air, arm, arms, demiPlie, leg, legs, releve, stand, type Pose } from '../../../../content/poses';
import { croise, gaze } from '../../../../content/poses/epaulement';
import { createArc, createBezier, createLine } from '../arrows';
import type { Illustration } from '../illustration';

const FEET = { crop: 'feet', view: { yaw: 0, pitch: 28 } } as const;
const FLOOR_PATTERN = { crop: 'legs', view: { yaw: 0, pitch: 28 } } as const;

/** In degrees. More than the exercises use, so that crossed feet visibly touch. */
const FULL_TURNOUT = 77;

function createCrossedStance(outMetres: number, forwardMetres: number): Pose {
  const createLeg = (forward: number) => ({ ...leg.standing(outMetres, forward), turnout: FULL_TURNOUT });
  return { ...stand.first, ...legs(createLeg(forwardMetres), createLeg(-forwardMetres)) };
}

const ARM_ON_RAIL = arm.bent([0.5, -1, 0.1], [1, -0.55, 0.35], [0, -1, 0]);

export const BASICS = {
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
  'demi-seconde': { crop: 'arms', pose: firstArmsLowSide },
  'demi-bras': { crop: 'arms', pose: { ...stand.first, ...arms(arm.offered) }, view: { yaw: 24, pitch: 6 } },
  allonge: { crop: 'arms', pose: { ...stand.first, ...arms(arm.allongeHigh, arm.allongeSide), head: gaze.upRight } },
  'port-de-bras': {
    crop: 'arms',
    pose: { ...stand.first, ...arms(arm.highSide, arm.frontCentred), head: gaze.upRight },
    arrows: [createBezier([0.62, 1.68, 0], [0.86, 1.3, 0], [0.52, 1, 0])],
  },
  stance: { pose: stand.first, view: { yaw: 70, pitch: 4 }, arrows: [createLine([0, 0.1, -0.38], [0, 1.55, -0.38])] },
  turnout: { ...FEET, pose: stand.first, arrows: [createArc(20, 56, 0.26), createArc(-20, -56, 0.26)] },
  aplomb: { pose: { ...stand.sousSus, ...arms(arm.overhead) } },
  'standing-leg': {
    pose: { ...firstHandsOnHips, rightLeg: leg.lowRetire('side') },
    arrows: [createLine([-0.62, 0.5, 0], [-0.26, 0.5, 0])],
  },
  'pointed-foot': { crop: 'legs', pose: { ...firstHandsOnHips, rightLeg: leg.extended('side', 34) } },
  flex: { crop: 'legs', pose: { ...firstHandsOnHips, rightLeg: { ...leg.extended('side', 34), point: -1 } } },
  'demi-pointe': { crop: 'feet', pose: { ...stand.together, ...releve }, view: { yaw: 55, pitch: 12 } },
  barre: {
    pose: { ...createTendu(stand.first, 'side'), ...arms(arm.side, ARM_ON_RAIL), head: gaze.right },
    view: { yaw: 20, pitch: 8 },
    hasChair: true,
  },
  centre: { crop: 'bodyAndFloor', pose: { ...stand.fifth, ...croise, ...arms(arm.side, arm.frontCentred) } },
  devant: {
    pose: createTendu(fifthArmsSide, 'front'),
    view: 'side',
    arrows: [createLine([0, 0.45, 0.42], [0, 0.45, 0.72])],
  },
  'a-la-seconde': {
    pose: createTendu(firstHandsOnHips, 'side'),
    arrows: [createLine([0.48, 0.45, 0], [0.76, 0.45, 0])],
  },
  derriere: {
    pose: createTendu(fifthArmsSide, 'back'),
    view: 'side',
    arrows: [createLine([0, 0.45, -0.46], [0, 0.45, -0.76])],
  },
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
  'en-l-air': {
    pose: createExtension(fifthArmsSide, 'side', 58),
    arrows: [createLine([0.82, 0.02, 0.2], [0.82, 0.2, 0.2])],
  },
  preparation: {
    pose: { ...stand.fourth, ...demiPlie, ...arms(arm.frontCentred, arm.side) },
    view: { yaw: -30, pitch: 8 },
  },
  adagio: { pose: { ...createExtension(stand.fifth, 'side', 100), ...arms(arm.overhead, arm.side), head: gaze.left } },
  allegro: {
    crop: 'bodyAndFloor',
    elevationMetres: 0.18,
    pose: { ...air.first, ...arms(arm.allongeHigh), head: gaze.up },
  },
} satisfies Record<string, Illustration>;
