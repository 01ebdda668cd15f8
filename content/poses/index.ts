export { alternating, mirror } from '../movement/mirror';
export { at, through } from '../movement/movement';
export type { Arm, Leg, Pose } from '../movement/pose';
export { chainSteps, link, mirrorStep, step, withCounts, withPose, type Step } from '../movement/steps';
export { jeteLanding, jumpStep, verticalLeg } from './allegro';
export { arm, arms } from './arms';
export {
  createLeftLegPose,
  createRightLegPose,
  createTransfer,
  fifthRightBehind,
  fondu,
  plieRightBehind,
  plieRightFront,
} from './centre';
export { kneel, plank, seatedOnChair, sit } from './floor';
export { leg, legs } from './legs';
export { createReach, leanForward, leanRight, linkingStep } from './linkingSteps';
export { lie } from './lying';
export { getArmAlong, withPortDeBras } from './portDeBras';
export { air, demiPlie, grandPlie, grandPlieInSecond, releve, stand } from './standing';
export { spine } from './trunk';
export { firstOnDemiPointe, fourthPreparation, lungePreparation, retireOnDemiPointe, turnStep } from './turns';
