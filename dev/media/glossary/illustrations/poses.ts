import { createProfileAttitudeBack, createTendu, fifthArmsLowSide } from '../../../../content/exercises/barre/poses';
import { arm, arms, leg, legs, spine, stand, type Pose } from '../../../../content/poses';
import { croise, efface, gaze } from '../../../../content/poses/epaulement';
import type { Illustration } from '../illustration';

const tenduFrontOneArmOverhead: Pose = { ...createTendu(stand.fifth, 'front'), ...arms(arm.side, arm.overhead) };

export const POSES = {
  'en-face': { pose: fifthArmsLowSide },
  epaulement: { crop: 'arms', pose: { ...stand.fifth, ...croise } },
  croise: { pose: { ...tenduFrontOneArmOverhead, ...croise } },
  efface: { pose: { ...tenduFrontOneArmOverhead, ...efface } },
  ecarte: {
    pose: { ...createTendu(stand.fifth, 'side'), ...arms(arm.overhead, arm.side), facing: -40, head: gaze.upRight },
    view: { yaw: 0, pitch: 12 },
  },
  cambre: { pose: { ...stand.first, ...spine({ right: 38 }), ...arms(arm.low, arm.overhead) } },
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
      ...createProfileAttitudeBack(stand.fifth),
      ...arms({ ...arm.overhead, reach: [0.2, 1, -0.25], elbow: [0.6, 0, -1] }, arm.allongeFront),
      head: gaze.right,
    },
    view: { yaw: -90, pitch: 5 },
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
} satisfies Record<string, Illustration>;
