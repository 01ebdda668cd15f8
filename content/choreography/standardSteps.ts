import { createPromenadeKeys, threeStepTurnKeys } from '../exercises/centre/phrases';
import { bourreePose, fifthCroise } from '../exercises/centre/poses';
import { createBourree, doubleChaines } from '../exercises/centre/steps';
import { firstPlie } from '../exercises/jumps/poses';
import {
  arm,
  arms,
  at,
  createReach,
  createRightLegPose,
  createTransfer,
  demiPlie,
  fifthRightBehind,
  firstOnDemiPointe,
  fondu,
  grandPlie,
  jumpStep,
  leg,
  link,
  linkingStep,
  mirror,
  mirrorStep,
  plieRightBehind,
  plieRightFront,
  releve,
  stand,
  step,
  through,
  turnStep,
  withCounts,
  withPose,
  type Pose,
  type Step,
} from '../poses';
import { gaze } from '../poses/epaulement';
import {
  createArabesquePose,
  createChasseArabesque,
  createPreparatoryPlie,
  createReachPreparation,
  createSousSus,
  moveTo,
  openHip,
  tenduToFront,
} from './basicSteps';
import { extractStep, withEnding, withFacing, withTransforms } from './stepModifiers';

/** In degrees. Nearly in profile, the front camera sees the whole line of an arabesque or a forward step. */
export const PROFILE_FACING = 72;
/** In degrees. Any nearer to profile, the raised arm of an attitude would hide her face. */
const ATTITUDE_FACING = 60;
/**
 * In degrees. Turned this far, the preparation of a pirouette reads as an open stance from the front. En dehors it is
 * effacé, because a plié in fourth croisé shows crossed shins.
 */
const PIROUETTE_FACING = { enDehors: -26, enDedans: -45 };
/** In degrees: towards the corner that is croisé with the right foot in front. */
export const SISSONNE_FACING = -38;
/** Keeps a travelling turn within the floor. */
const SHORT_STEPS = { stanceScale: 0.6 };

/** The far arm leads, since the near one would cross her throat as the camera sees it. */
export const croiseArabesqueArms = arms(arm.allongeSide, arm.allongeFront);
const profileReach = withArmsFront(createReachPreparation('front', 2));
const piqueTurn = withCounts(turnStep.piqueTurn, 3);
const croiseTendu = withPose(tenduToFront, { facing: PIROUETTE_FACING.enDedans });
export const profileArabesque = createArabesquePose(78, PROFILE_FACING);
export const profileAttitude: Pose = {
  ...createArabesquePose(58, ATTITUDE_FACING),
  head: gaze.left,
  leftLeg: leg.levelAttitude,
  ...arms(arm.side, arm.overhead),
};
/** With first arabesque arms, since in profile her body hides an arm that is held to the far side. */
const profileGrandJete: Step = {
  ...jumpStep.grandJete,
  keys: jumpStep.grandJete.keys.map((key) =>
    key.pose.leftArm === arm.allongeFront
      ? { ...key, pose: { ...key.pose, ...arms(arm.allongeFront, arm.allongeBack) } }
      : key,
  ),
};
const deepPenche: Pose = {
  ...createArabesquePose(120, PROFILE_FACING),
  pelvis: { forward: 90 },
  lowerBack: { forward: -22 },
  upperBack: { forward: -14 },
  head: { forward: -20 },
  rightArm: { ...arm.allongeFront, reach: [0.1, -0.4, 1], inRoom: true },
};
const fifthArmsSide: Pose = { ...stand.fifth, ...arms(arm.side) };

/** The steps that an easier variant replaces. Each leads with the right foot, or travels or turns to the right. */
export const STANDARD_STEPS = {
  /** 4 counts, from and to a plié in first. */
  fourSautes: Array.from({ length: 4 }, () => jumpStep.saute),
  /** From and to a plié in first. */
  echappeFromFirst: withEnding(jumpStep.echappe, firstPlie),
  echappe: jumpStep.echappe,
  /** 3 counts, from `plieRightFront` to `plieRightBehind`. */
  threeChangements: [jumpStep.changement, mirrorStep(jumpStep.changement), jumpStep.changement],
  /** 2 counts, from and to `plieRightFront`. */
  twoEntrechats: [jumpStep.entrechat, jumpStep.entrechat],
  glissade: jumpStep.glissade,
  assemble: jumpStep.assemble,
  jete: jumpStep.jete,
  tempsLeve: jumpStep.tempsLeve,
  pasDeChatChange: jumpStep.pasDeChatChange,
  sissonneSide: jumpStep.sissonneSide,
  /** 4 counts in croisé, from and to `plieRightFront`. */
  sissonnesForwardAndBack: withFacing(SISSONNE_FACING, [
    withPose(jumpStep.sissonneForward, croiseArabesqueArms),
    jumpStep.sissonneBack,
  ]),
  /** 6 counts, from fifth to an arabesque in fondu on the right leg. */
  grandJete: [...withFacing(PROFILE_FACING, [mirrorStep(profileReach), profileGrandJete]), link(1)],

  /** 8 counts, from and to `fifthCroise`. */
  grandPlie: step('grand-plie', 8, [
    at(1, { ...fifthCroise, ...arms(arm.allongeLow) }),
    through(2.5, { ...fifthCroise, ...demiPlie, ...arms(arm.lowSide) }),
    at(4, { ...fifthCroise, ...grandPlie }),
    through(5.5, { ...fifthCroise, ...demiPlie, ...arms(arm.front), head: gaze.hands }),
    at(7, { ...fifthCroise, ...arms(arm.side) }),
    through(8, { ...fifthCroise, ...arms(arm.lowSide) }),
  ]),
  /** 8 counts, from `fifthRightBehind` to an arabesque in fondu on the left leg. */
  developpeToArabesque: createDeveloppeToArabesque({
    ...stand.arabesque(56),
    rightLeg: { ...leg.extended(155, 58), knee: 44, turnout: 50 },
  }),
  chasseArabesque: createChasseArabesque(PROFILE_FACING),
  /** 8 counts, from fifth to `plieRightBehind`. It ends with a pas de bourrée. */
  piqueArabesque: [
    ...withFacing(PROFILE_FACING, [
      profileReach,
      step('pique', 4, [
        through(0.7, { ...createTransfer('demiPointe', 0, 0.58), ...arms(arm.front) }),
        at(1.6, { ...profileArabesque, ...releve }, { hold: 1.2 }),
        at(4, { ...profileArabesque, ...fondu }),
      ]),
    ]),
    linkingStep.pasDeBourree,
  ],
  /** 10 counts, from and to `profileAttitude`. */
  promenade: createPromenade(62),
  penche: createPenche(deepPenche),
  /** 4 counts, from and to a sous-sus. */
  bourrees: createBourree({ ...bourreePose, plie: 4 }, 5),

  /** 6 counts, from a closed position onto the right leg, with the left pointed to the side. */
  threeStepTurn: extractStep('three-step-turn', threeStepTurnKeys, -1, 5),
  /** 8 counts, from and to fifth: half a turn towards the back foot, and half a turn back. */
  twoDetournes: [
    createPreparatoryPlie(stand.fifth, 1),
    createSousSus(arms(arm.front), 1),
    step('detourne', 4, [
      through(0.75, firstOnDemiPointe, { turn: -90 }),
      at(1.5, { ...mirror(stand.sousSus), ...arms(arm.front) }, { turn: -90, hold: 0.5 }),
      through(2.75, firstOnDemiPointe, { turn: 90 }),
      at(3.5, { ...stand.sousSus, ...arms(arm.front) }, { turn: 90 }),
    ]),
    moveTo({ ...plieRightFront, ...arms(arm.lowSide) }, 1, { slides: ['rightLeg'] }),
    moveTo(stand.fifth),
  ],
  soutenu: turnStep.soutenu,
  /** 4 bars straight across the room in short steps, from a closed position to `fifthRightBehind`. */
  waltzTurn: [
    ...withFacing(90, [
      createReachPreparation('front', 1),
      withEnding(withTransforms(linkingStep.waltzTurn, SHORT_STEPS), {
        ...createRightLegPose(leg.couDePied('back')),
        ...fondu,
      }),
    ]).map(withArmsFront),
    moveTo({ ...fifthRightBehind, ...arms(arm.side) }),
  ],
  releveInRetire: turnStep.pirouetteFromFifth(0),
  pirouetteFromFifth: turnStep.pirouetteFromFifth(),
  pirouetteFromFourth: toDiagonalPirouette(turnStep.pirouetteFromFourth(), 'enDehors'),
  /** 5 counts, from fourth. */
  doublePirouette: withCounts(toDiagonalPirouette(turnStep.pirouetteFromFourth(720), 'enDehors'), 5),
  /** 5 counts, from fifth to `plieRightBehind`. */
  pirouetteEnDedans: [croiseTendu, toDiagonalPirouette(turnStep.pirouetteEnDedans(), 'enDedans')],
  /** 8 counts, from a closed position to fifth. */
  twoPiqueTurns: [
    moveTo(createReach('side')),
    piqueTurn,
    withEnding(piqueTurn, { ...plieRightFront, ...arms(arm.offered) }),
    moveTo(fifthArmsSide),
  ],
  /** 8 counts, from a closed position to fifth. */
  chaines: [
    moveTo(createReach('side')),
    withTransforms(doubleChaines, SHORT_STEPS),
    moveTo(fifthArmsSide, 1, { slides: ['leftLeg'] }),
  ],
} satisfies Record<string, Step | Step[]>;

export type StepSet = typeof STANDARD_STEPS;

/** For a step in profile, where arms held to the sides would point at the camera. */
function withArmsFront(original: Step): Step {
  return withPose(original, arms(arm.front));
}

/** Turns `pirouette` to its corner, and opens the arms fully at the end, since a half-open one would point at the camera. */
function toDiagonalPirouette(pirouette: Step, direction: keyof typeof PIROUETTE_FACING): Step {
  const ending = { ...plieRightBehind, ...arms(arm.side), head: {} };
  return withPose(withEnding(pirouette, ending), { facing: PIROUETTE_FACING[direction] });
}

/** `unfoldingPose` comes between the retiré and the arabesque, so its foot must be no higher than the arabesque's. */
export function createDeveloppeToArabesque(unfoldingPose: Pose): Step[] {
  const arabesque = { ...stand.arabesque(70), facing: -PROFILE_FACING };
  return [
    step('developpe', 6, [
      through(1, { ...fifthRightBehind, rightLeg: leg.couDePied('back'), facing: -10 }),
      at(2.2, {
        ...fifthRightBehind,
        rightLeg: { ...leg.retire('back'), ...openHip },
        ...arms(arm.front),
        facing: -20,
      }),
      through(3.4, { ...unfoldingPose, ...arms(arm.offered), facing: -PROFILE_FACING }),
      at(4.8, arabesque),
    ]),
    step('fondu', 2, [at(2, { ...arabesque, ...fondu })]),
  ];
}

/** 7 counts, from and to `profileArabesque`. */
export function createPenche(tilted: Pose): Step {
  return step('penche', 7, [at(3, tilted, { hold: 1 }), at(7, profileArabesque)]);
}

/** `turnout` is the standing leg's, in degrees. */
export function createPromenade(turnout: number): Step {
  return mirrorStep(extractStep('promenade', createPromenadeKeys(mirror(profileAttitude), turnout), 2, 12));
}
