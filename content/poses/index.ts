export { alternating, mirror } from '../movement/mirror';
export { at, through } from '../movement/movement';
export type { Arm, Leg, Pose } from '../movement/pose';
export { arm, arms } from './arms';
export { kneel, plank, sit } from './floor';
export { leg, legs } from './legs';
export { lie } from './lying';
export { air, demiPlie, grandPlie, grandPlieInSecond, releve, stand } from './standing';
export { spine } from './trunk';
