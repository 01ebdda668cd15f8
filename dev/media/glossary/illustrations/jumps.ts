import { createTendu, firstHandsOnHips } from '../../../../content/exercises/barre/poses';
import { air, arm, arms, demiPlie, leg, legs, stand } from '../../../../content/poses';
import { gaze } from '../../../../content/poses/epaulement';
import { createArc, createBezier, createLine } from '../arrows';
import type { Illustration } from '../illustration';

const JUMP = { crop: 'bodyAndFloor', elevationMetres: 0.18 } as const;

export const JUMPS = {
  saute: { ...JUMP, pose: air.first },
  echappe: { ...JUMP, pose: { ...air.second, ...arms(arm.side) } },
  soubresaut: {
    ...JUMP,
    pose: { ...air.fifth, ...arms(arm.front) },
    view: 'diagonal',
    arrows: [createLine([0.42, 0.1, 0], [0.42, 0.5, 0])],
  },
  changement: {
    ...JUMP,
    pose: { ...air.fifth, ...arms(arm.lowSide) },
    view: { yaw: 0, pitch: 14 },
    arrows: [createArc(25, 130, 0.3, 0.26), createArc(205, 320, 0.3, 0.26)],
  },
  'spring-points': {
    pose: { ...createTendu(firstHandsOnHips, 'front'), ...demiPlie },
    view: { yaw: -52, pitch: 6 },
    arrows: [createBezier([0, 0.06, -0.6], [0, 0.6, -0.46], [0, 0.14, -0.32])],
  },
  'temps-leve': {
    ...JUMP,
    pose: {
      ...legs(leg.extended('side', 0), leg.couDePied('back')),
      ...arms(arm.frontCentred, arm.side),
      head: gaze.right,
    },
    arrows: [createLine([0.38, 0.06, 0], [0.38, 0.4, 0])],
  },
  glissade: {
    crop: 'bodyAndFloor',
    elevationMetres: 0.05,
    pose: { ...legs(leg.extended(90, 32), leg.extended(90, 24)), ...arms(arm.lowSide), head: gaze.right },
    arrows: [createLine([-0.3, 0, 0.6], [0.4, 0, 0.6])],
  },
  assemble: {
    ...JUMP,
    pose: { ...legs(leg.extended('side', 30), leg.extended(-90, 10)), ...arms(arm.lowSide), head: gaze.right },
    arrows: [createBezier([0.7, 0.24, 0], [0.56, 0.04, 0], [0.28, 0.04, 0])],
  },
  jete: {
    ...JUMP,
    pose: { ...legs(leg.extended('side', 48), leg.extended('side', 0)), ...arms(arm.side), head: gaze.right },
  },
  emboite: {
    ...JUMP,
    pose: { ...legs(leg.attitude('front', 62), leg.extended('side', 0)), ...arms(arm.lowSide) },
    view: { yaw: 40, pitch: 5 },
  },
  sissonne: {
    ...JUMP,
    pose: { ...stand.arabesque(48), leftLeg: leg.extended('front', 22) },
    view: { yaw: 70, pitch: 5 },
  },
  'pas-de-chat': {
    crop: 'bodyAndFloor',
    elevationMetres: 0.3,
    pose: {
      ...legs({ ...leg.extended(68, 82), knee: 118 }, { ...leg.extended(68, 58), knee: 112 }),
      ...arms(arm.side, arm.overhead),
      head: gaze.right,
    },
  },
  batterie: {
    ...JUMP,
    pose: { ...legs(leg.extended(90, 5)), ...arms(arm.low) },
    arrows: [createLine([0.56, 0.42, 0], [0.3, 0.42, 0]), createLine([-0.56, 0.42, 0], [-0.3, 0.42, 0])],
  },
  entrechat: {
    ...JUMP,
    pose: air.fifth,
    arrows: [createLine([0.24, 0.5, 0], [0.48, 0.4, 0], [0.24, 0.3, 0], [0.44, 0.2, 0])],
  },
  'grand-jete': {
    crop: 'bodyAndFloor',
    elevationMetres: 0.4,
    pose: { ...stand.arabesque(58), leftLeg: leg.extended('front', 66) },
    view: { yaw: 76, pitch: 5 },
    arrows: [createBezier([0, 0.02, -0.7], [0, 0.44, 0], [0, 0.06, 0.64])],
  },
} satisfies Record<string, Illustration>;
