import type { Exercise } from '../catalogue/exercise';
import { BODY_PARTS, type BodyPart, type Focus, type Phase } from '../catalogue/vocabulary';
import { getSection, needsWarmMuscles, type Section } from '../classes/sections';
import type { ClassTemplate, Requirement } from './classTemplate';
import { canOpenClass } from './teachingOrder';

const PARTS_BY_FOCUS: Record<Focus, readonly (BodyPart | undefined)[]> = {
  fullBody: BODY_PARTS,
  legsAndHips: ['legs', 'hips'],
  backAndPosture: ['back'],
  arms: ['arms'],
  core: ['core'],
  feet: ['feet'],
};

const SHARES: Record<Focus, Record<Exclude<Section, 'inBed'>, number>> = {
  fullBody: { warmUp: 9, barre: 28, centre: 16, floor: 25, stretch: 17, closing: 5 },
  legsAndHips: { warmUp: 9, barre: 33, centre: 7, floor: 24, stretch: 23, closing: 4 },
  backAndPosture: { warmUp: 10, barre: 3, centre: 16, floor: 48, stretch: 19, closing: 4 },
  arms: { warmUp: 10, barre: 3, centre: 62, floor: 13, stretch: 8, closing: 4 },
  core: { warmUp: 8, barre: 3, centre: 12, floor: 65, stretch: 8, closing: 4 },
  feet: { warmUp: 10, barre: 42, centre: 15, floor: 20, stretch: 9, closing: 4 },
};

const PENALTIES = { otherMainPart: 2, strenuous: 0.6 };

/** Negative, so that a short barre has its pliés and tendus, and a closing starts with the révérence. */
const PHASE_PENALTIES: Partial<Record<Phase, number>> = { plie: -0.9, tendu: -0.6, portDeBras: -0.6, reverence: -2.5 };

const BODY_REGIONS: readonly Focus[] = ['legsAndHips', 'core', 'arms', 'backAndPosture', 'feet'];

function trainsFocus({ bodyParts }: Exercise, focus: Focus): boolean {
  return bodyParts.some((part) => PARTS_BY_FOCUS[focus].includes(part));
}

function mainlyTrainsFocus({ bodyParts }: Exercise, focus: Focus): boolean {
  return PARTS_BY_FOCUS[focus].includes(bodyParts[0]);
}

function isMainWork(exercise: Exercise): boolean {
  return exercise.phase !== 'warmUp' && getSection(exercise) !== 'closing' && !needsWarmMuscles(exercise);
}

/** Every region is first trained at all, and then gets an exercise of its own. */
const FULL_BODY_REQUIREMENTS = [trainsFocus, mainlyTrainsFocus].flatMap((coversRegion) =>
  BODY_REGIONS.map((region): Requirement => ({
    accepts: (exercise) => mainlyTrainsFocus(exercise, region) && isMainWork(exercise),
    isMetBy: (exercise) => coversRegion(exercise, region) && isMainWork(exercise),
  })),
);

export function createWorkoutTemplate(focus: Focus): ClassTemplate {
  return {
    matches: (exercise) => exercise.kind === 'drill' && trainsFocus(exercise, focus),
    getGroup: getSection,
    shares: SHARES[focus],
    cappedGroups: [],
    getPenalty: (exercise) =>
      (mainlyTrainsFocus(exercise, focus) ? 0 : PENALTIES.otherMainPart) +
      (needsWarmMuscles(exercise) ? PENALTIES.strenuous : 0) +
      (PHASE_PENALTIES[exercise.phase] ?? 0),
    requirements: [
      { accepts: canOpenClass },
      { accepts: ({ phase }) => phase === 'stretch' },
      ...(focus === 'fullBody' ? FULL_BODY_REQUIREMENTS : []),
    ],
  };
}
