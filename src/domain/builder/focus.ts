import type { Exercise } from '../catalogue/exercise';
import { BODY_PARTS, type BodyPart, type Focus } from '../catalogue/vocabulary';

const PARTS_OF: Record<Focus, readonly (BodyPart | undefined)[]> = {
  fullBody: BODY_PARTS,
  legsAndHips: ['legs', 'hips'],
  backAndPosture: ['back'],
  arms: ['arms'],
  core: ['core'],
  feet: ['feet'],
};

export function works({ bodyParts }: Exercise, focus: Focus): boolean {
  return bodyParts.some((part) => PARTS_OF[focus].includes(part));
}

export function mainlyWorks({ bodyParts }: Exercise, focus: Focus): boolean {
  return PARTS_OF[focus].includes(bodyParts[0]);
}
