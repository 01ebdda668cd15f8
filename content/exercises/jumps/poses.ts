import { demiPlie, mirror, stand, type Pose } from '../../poses';

export const plieRightFront: Pose = { ...stand.fifth, ...demiPlie };
export const plieRightBehind = mirror(plieRightFront);
export const fifthRightBehind = mirror(stand.fifth);
