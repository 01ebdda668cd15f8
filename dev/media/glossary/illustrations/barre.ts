import {
  createBeatOpening,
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
} from '../../../../content/exercises/barre/poses';
import { arm, arms, demiPlie, grandPlie, leg, legs, releve, stand } from '../../../../content/poses';
import { createArc, createBezier, createLine, createOval } from '../arrows';
import type { Illustration } from '../illustration';

export const BARRE = {
  'demi-plie': { pose: { ...firstArmsLowSide, ...demiPlie } },
  'grand-plie': { pose: { ...firstArmsSide, ...grandPlie } },
  rise: { pose: { ...stand.first, ...releve }, arrows: [createLine([0.36, 0.04, 0], [0.36, 0.3, 0])] },
  releve: {
    pose: { ...legs(leg.standing(0)), ...releve, ...arms(arm.front) },
    arrows: [createBezier([0.34, 0.3, 0], [0.44, -0.16, 0], [0.52, 0.46, 0])],
  },
  'sous-sus': {
    crop: 'legs',
    pose: { ...stand.sousSus, ...arms(arm.front) },
    arrows: [createLine([0.42, 0.05, 0], [0.22, 0.05, 0]), createLine([-0.42, 0.05, 0], [-0.22, 0.05, 0])],
  },
  tendu: { pose: createTendu(firstArmsSide, 'side') },
  'pas-de-cheval': {
    pose: { ...fifthArmsLowSide, rightLeg: { ...leg.extended('front', 58), knee: 48, turnout: 30 } },
    view: 'side',
    arrows: [createBezier([0, 0.42, 0.54], [0, 0.5, 0.8], [0, 0.12, 0.82])],
  },
  'battement-soutenu': {
    pose: { ...createTendu(fifthArmsLowSide, 'side'), ...demiPlie },
    crop: 'bodyAndFloor',
    view: { yaw: 0, pitch: 14 },
    arrows: [createLine([0.62, 0, 0.55], [0.16, 0, 0.55])],
  },
  degage: {
    pose: createExtension(firstArmsSide, 'side', 42),
    arrows: [createBezier([0.16, 0, 0.2], [0.42, 0, 0.2], [0.62, 0.05, 0.2])],
  },
  'battement-pique': {
    pose: createTendu(firstArmsSide, 'side'),
    arrows: [createLine([0.66, 0.3, 0.2], [0.74, 0.02, 0.2], [0.84, 0.26, 0.2])],
  },
  'en-cloche': {
    crop: 'bodyAndFloor',
    pose: createExtension(firstArmsSide, 'front', 42),
    view: 'side',
    arrows: [
      createBezier([0, -0.1, 0], [0, -0.1, 0.45], [0, 0.06, 0.74]),
      createBezier([0, -0.1, 0], [0, -0.1, -0.35], [0, 0.06, -0.58]),
    ],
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
  'petit-battement': {
    crop: 'legs',
    pose: createBeatOpening(firstHandsOnHips),
    arrows: [createLine([0.36, 0.14, 0], [0.46, 0.14, 0]), createLine([0.42, 0.14, 0], [0.32, 0.14, 0])],
  },
  retire: { pose: createRetire(fifthArmsSide, 'front') },
  passe: {
    pose: { ...fifthArmsFront, rightLeg: leg.retire('side') },
    arrows: [createBezier([-0.52, 0.06, 0], [-0.4, 1, 0], [-0.28, 0.14, 0])],
  },
  'rond-de-jambe-en-l-air': {
    pose: { ...fifthArmsSide, rightLeg: { ...leg.extended('side', 82), knee: 52 } },
    view: { yaw: 0, pitch: 14 },
    arrows: [createOval([0.56, 0.26, 0.1], 0.28, 0.2)],
  },
  'releve-lent': {
    pose: createExtension(fifthArmsSide, 'front', 62),
    view: 'side',
    arrows: [createBezier([0, 0.03, 0.56], [0, 0.09, 0.72], [0, 0.24, 0.81])],
  },
  developpe: {
    pose: { ...fifthArmsOverhead, rightLeg: { ...leg.extended('side', 100), knee: 75 } },
    arrows: [createBezier([0.78, 0.5, 0], [0.98, 0.66, 0], [0.98, 0.94, 0])],
  },
  enveloppe: {
    pose: { ...fifthArmsSide, rightLeg: { ...leg.extended('side', 85), knee: 45 } },
    arrows: [createBezier([0.86, 0.26, 0], [0.55, 0.06, 0], [0.24, 0.36, 0])],
  },
  'grand-rond-de-jambe': {
    pose: createExtension(fifthArmsOverhead, 'side', 88),
    view: { yaw: 0, pitch: 14 },
    arrows: [createArc(10, 66, 0.95, 0.7)],
  },
  'grand-battement': {
    pose: createExtension(fifthArmsSide, 'front', 108),
    view: { yaw: 62, pitch: 5 },
    arrows: [createBezier([0, 0.04, 0.45], [0, 0.34, 1], [0, 1, 0.98])],
  },
  balancoire: {
    crop: 'bodyAndFloor',
    pose: { ...createExtension(firstArmsSide, 'front', 96), pelvis: { forward: -14 } },
    view: 'side',
    arrows: [
      createBezier([0, -0.1, 0], [0, -0.1, 0.8], [0, 0.66, 0.98]),
      createBezier([0, -0.1, 0], [0, -0.1, -0.42], [0, 0.3, -0.56]),
    ],
  },
} satisfies Record<string, Illustration>;
