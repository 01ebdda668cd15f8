import { MathUtils } from 'three';
import { type ArmBones, PROPORTIONS } from '../../dancer/skeleton';
import { plainFabric } from './fabric';
import { attached, roundJoint, tilt } from './joints';
import { Loft, type Shape } from './loft';
import { PALETTE } from './palette';

const ELBOW = -PROPORTIONS.upperArm;
const WRIST = ELBOW - PROPORTIONS.forearm;

/** Fingers are too slim for full shading, which would only make them look knotted. */
const FINGER_BLEND = 0.6;

/** From the knuckles to the shoulder. */
const ARM: Shape = {
  sides: 12,
  blendAt: ({ y }) => MathUtils.smoothstep(y, -0.11, -0.01) + FINGER_BLEND * MathUtils.smoothstep(WRIST - y, 0, 0.07),
  steps: 2,
  sections: [
    [WRIST - 0.074, 0.029, 0.01, 0.001],
    [WRIST - 0.04, 0.027, 0.013, 0.001],
    [WRIST - 0.015, 0.02, 0.0135, 0],
    [WRIST + 0.008, 0.0172, 0.0145, 0],
    [WRIST + 0.065, 0.0195, 0.0185, 0],
    [ELBOW - 0.07, 0.027, 0.027, 0],
    [ELBOW - 0.025, 0.026, 0.0265, 0],
    [ELBOW, 0.025, 0.026, 0],
    [ELBOW + 0.025, 0.0255, 0.027, 0],
    [ELBOW + 0.07, 0.028, 0.03, 0],
    [-0.12, 0.032, 0.034, 0],
    [-0.05, 0.0355, 0.037, 0],
    [0, 0.037, 0.038, 0],
  ],
};

/** Roots are on the left hand. Angles are degrees: `curl` is what each unit of finger curl adds at the knuckle. */
const FINGERS = [
  { root: [0.015, -0.02, 0.004], length: 0.068, radius: 0.0105, spread: 22, curl: 15 },
  { root: [0.02, -0.072, 0], length: 0.078, radius: 0.0083, spread: 3, curl: 3 },
  { root: [0.0065, -0.075, 0], length: 0.083, radius: 0.0083, spread: 0, curl: 16 },
  { root: [-0.007, -0.073, 0], length: 0.077, radius: 0.008, spread: -2, curl: 12 },
  { root: [-0.02, -0.068, 0], length: 0.064, radius: 0.0073, spread: -8, curl: 2 },
] as const;

const FINGERTIP_CURL_DEGREES = 16;
/** Past a dancer's soft hand, the fingers that were lifted close with the rest. */
const GRIP_CURL_DEGREES = 18;
/** How far a softly bent arm bows outwards, so that it reads as one curve. */
const BOW_METRES = 0.012;
const BOWED_UNTIL = (Math.PI * 5) / 9;

function fingerShape(length: number, radius: number): Shape {
  return {
    sides: 6,
    blendAt: ({ y }) => FINGER_BLEND * MathUtils.smoothstep(y, -length, 0),
    steps: 2,
    sections: [
      [-length, 0.005, 0.0048, 0],
      [-length / 2, 0.007, 0.0068, 0],
      [0, radius, radius, 0],
    ],
  };
}

function ringOfArm({ upperArm, forearm, hand }: ArmBones, along: number, bow: number) {
  const ring =
    along > (ELBOW + WRIST) / 2
      ? roundJoint(forearm.position, forearm, upperArm, along - ELBOW, 0.05)
      : roundJoint(hand.position, hand, forearm, along - WRIST, 0.04);
  if (along < WRIST || along > 0) return ring;
  const share = along > ELBOW ? along / ELBOW : (along - ELBOW) / (WRIST - ELBOW);
  const bone = along > ELBOW ? upperArm : forearm;
  const bowed = attached(
    { position: ring.position, rotation: bone.rotation },
    [0, 0, -bow * Math.sin(share * Math.PI)],
    ring.rotation,
  );
  return { position: bowed.position, rotation: ring.rotation };
}

export function createArm(outward: 1 | -1) {
  const skin = plainFabric(PALETTE.skin);
  const arm = new Loft(ARM, skin);
  const fingers = FINGERS.map((finger) => ({
    ...finger,
    loft: new Loft(fingerShape(finger.length, finger.radius), skin),
  }));

  return (bones: ArmBones) => {
    const { upperArm, forearm, hand, fingerCurl } = bones;
    const bend = Math.min(1, upperArm.rotation.angleTo(forearm.rotation) / BOWED_UNTIL);
    const softness = Math.min(1, fingerCurl);
    return [
      arm.pose((along) => ringOfArm(bones, along, BOW_METRES * Math.sin(bend * Math.PI))),
      ...fingers.map(({ root: [x, y, z], length, spread, curl, loft }) => {
        const bent = curl * softness + GRIP_CURL_DEGREES * (fingerCurl - softness);
        const base = attached(hand, [outward * x, y, z], tilt(-bent, outward * spread * (1 - softness / 2)));
        const tip = attached(base, [0, -length / 2, 0], tilt(-FINGERTIP_CURL_DEGREES * fingerCurl));
        return loft.pose((along) => roundJoint(tip.position, tip, base, along + length / 2, 0.02));
      }),
    ];
  };
}
