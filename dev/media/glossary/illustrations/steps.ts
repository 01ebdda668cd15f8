import {
  createExtension,
  createRetire,
  createTendu,
  fifthArmsFront,
  fifthArmsOverhead,
  fifthArmsSide,
  firstArmsLowSide,
  firstHandsOnHips,
} from '../../../../content/exercises/barre/poses';
import { arm, arms, demiPlie, leg, legs, releve, spine, stand } from '../../../../content/poses';
import { gaze } from '../../../../content/poses/epaulement';
import { createArc, createBezier, createLine, createOval } from '../arrows';
import type { Illustration } from '../illustration';

const TURN: Partial<Illustration> = {
  crop: 'bodyAndFloor',
  view: { yaw: 0, pitch: 14 },
  arrows: [createArc(-150, 130, 0.38)],
};

export const STEPS = {
  'ballet-walk': {
    pose: createTendu(firstArmsLowSide, 'front'),
    view: { yaw: 62, pitch: 6 },
    crop: 'bodyAndFloor',
    arrows: [createLine([0, -0.12, -0.1], [0, -0.12, 0.2]), createLine([0, -0.12, 0.42], [0, -0.12, 0.72])],
  },
  'temps-lie': {
    pose: { ...stand.second, ...demiPlie, ...arms(arm.side), head: gaze.right },
    arrows: [createBezier([0.4, 0.72, 0], [0.55, 0.66, 0], [0.72, 0.8, 0])],
  },
  chasse: {
    crop: 'bodyAndFloor',
    pose: { ...legs(leg.standing(0, 0.24), leg.standing(0, -0.24)), ...demiPlie, ...arms(arm.offered) },
    view: { yaw: 62, pitch: 6 },
    arrows: [createLine([0, -0.12, -0.2], [0, -0.12, 0.72])],
  },
  coupe: {
    crop: 'legs',
    pose: { ...firstHandsOnHips, ...legs(leg.standing(0), leg.couDePied('back')), plie: 36 },
    arrows: [createLine([0.34, 0.36, 0], [0.34, 0.1, 0]), createLine([-0.38, 0.04, 0], [-0.38, 0.3, 0])],
  },
  'pas-de-bourree': {
    pose: { ...stand.sousSus, ...arms(arm.lowSide), head: gaze.right },
    arrows: [0.18, 0.42, 0.66].map((start) =>
      createBezier([start, 0.02, 0], [start + 0.05, 0.15, 0], [start + 0.12, 0.08, 0]),
    ),
  },
  bourree: {
    pose: { ...stand.sousSus, ...arms(arm.allongeHigh, arm.allongeSide), head: gaze.right },
    arrows: [createLine([0.2, 0.04, 0], [0.7, 0.04, 0])],
  },
  'waltz-step': {
    pose: { ...legs(leg.standing(0), leg.tendu('back')), plie: 45, ...arms(arm.lowSide) },
    view: { yaw: 66, pitch: 5 },
    arrows: [createBezier([0, 0.4, 0.3], [0, 0.1, 0.42], [0, 0.5, 0.56])],
  },
  balance: {
    pose: {
      ...legs(leg.standing(0), leg.couDePied('back')),
      plie: 42,
      ...arms(arm.side, arm.overhead),
      ...spine({ right: 20 }),
    },
    arrows: [
      createBezier([0.35, 0.1, 0], [0.52, 0.12, 0], [0.68, 0.22, 0]),
      createBezier([-0.35, 0.1, 0], [-0.48, 0.12, 0], [-0.6, 0.2, 0]),
    ],
  },
  tombe: {
    pose: {
      ...legs(leg.standing(0), leg.extended('back', 38)),
      ...demiPlie,
      pelvis: { forward: 12 },
      ...arms(arm.offered),
    },
    view: { yaw: 66, pitch: 5 },
    arrows: [createBezier([0, 0.72, 0.3], [0, 0.66, 0.52], [0, 0.3, 0.52])],
  },
  pique: {
    pose: { ...legs(leg.standing(0), leg.couDePied('back')), ...releve, ...arms(arm.side), head: gaze.right },
    arrows: [createBezier([-0.7, 0.03, 0], [-0.48, 0.22, 0], [-0.24, 0.08, 0])],
  },
  'echappe-releve': {
    pose: { ...stand.second, ...releve, ...arms(arm.lowSide) },
    arrows: [createLine([0.44, 0.04, 0], [0.68, 0.04, 0]), createLine([-0.44, 0.04, 0], [-0.68, 0.04, 0])],
  },
  'pas-de-basque': {
    crop: 'bodyAndFloor',
    pose: { ...fifthArmsSide, ...demiPlie, rightLeg: leg.tendu(30), head: gaze.right },
    view: { yaw: 0, pitch: 16 },
    arrows: [createArc(-10, 80, 0.78)],
  },
  polka: {
    crop: 'bodyAndFloor',
    elevationMetres: 0.06,
    pose: {
      ...legs({ ...leg.extended(40, 58), knee: 62 }, leg.extended('side', 0)),
      ...arms(arm.onHip),
      head: gaze.right,
    },
    arrows: [createBezier([0.36, 0.02, 0], [0.5, 0.24, 0], [0.66, 0.08, 0])],
  },
  spotting: {
    crop: 'arms',
    pose: { ...stand.together, ...arms(arm.fingertipsOnShoulder), head: { turn: 72 } },
    arrows: [createLine([0.2, 1.58, 0], [0.5, 1.58, 0])],
  },
  'three-step-turn': {
    ...TURN,
    pose: { ...stand.second, ...arms(arm.side), head: gaze.right },
    arrows: [createArc(-150, 130, 0.56)],
  },
  detourne: {
    ...TURN,
    pose: { ...stand.sousSus, ...arms(arm.overhead), facing: -50, head: gaze.right },
    arrows: [createArc(60, -120, 0.38)],
  },
  soutenu: { ...TURN, pose: { ...stand.sousSus, ...arms(arm.front) } },
  'waltz-turn': {
    ...TURN,
    pose: { ...legs(leg.standing(0), leg.couDePied('back')), plie: 40, facing: 20, ...arms(arm.side, arm.overhead) },
    arrows: [createArc(-150, 130, 0.56)],
  },
  chaines: {
    ...TURN,
    pose: { ...stand.first, ...releve, ...arms(arm.front), head: { turn: 60 } },
    arrows: [createOval([-0.5, 0, 0], 0.18, 0.22), createOval([0.5, 0, 0], 0.18, 0.22)],
  },
  pirouette: { ...TURN, pose: { ...createRetire(fifthArmsFront, 'front'), ...releve } },
  'pique-turn': {
    ...TURN,
    pose: { ...legs(leg.standing(0), leg.retire('back')), ...releve, ...arms(arm.front), head: gaze.right },
    arrows: [createArc(-150, 130, 0.3), createLine([0.44, 0, 0], [0.7, 0, 0])],
  },
  promenade: { ...TURN, pose: stand.arabesque(60), view: { yaw: 70, pitch: 14 } },
  fouette: {
    ...TURN,
    pose: { ...createExtension(fifthArmsOverhead, 'side', 80), head: gaze.left },
    arrows: [createArc(60, -120, 0.38)],
  },
} satisfies Record<string, Illustration>;
