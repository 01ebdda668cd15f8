import type { Exercise } from '../catalogue/exercise';
import type { Phase } from '../catalogue/vocabulary';
import { needsWarmMuscles } from '../classes/sections';
import { MIN_STRENUOUS_MINUTES, type ClassChoice, type ClassType } from './choice';
import type { ClassTemplate } from './classTemplate';

type BalletType = Exclude<ClassType, 'workout'>;

const SHARES: Record<BalletType, Partial<Record<Phase, number>>> = {
  barre: {
    warmUp: 7,
    plie: 13,
    tendu: 14,
    degage: 11,
    rondDeJambe: 10,
    fondu: 9,
    frappe: 7,
    releve: 6,
    adagio: 9,
    grandBattement: 8,
    stretch: 6,
  },
  centre: { warmUp: 14, portDeBras: 18, centre: 32, turns: 14, jumps: 16, stretch: 6 },
  fullBallet: {
    warmUp: 5,
    plie: 7,
    tendu: 7,
    degage: 6,
    rondDeJambe: 6,
    fondu: 5,
    frappe: 4,
    releve: 3,
    adagio: 5,
    grandBattement: 5,
    portDeBras: 7,
    centre: 16,
    turns: 9,
    jumps: 10,
    stretch: 5,
  },
};

const REQUIRED_PHASES: Record<BalletType, readonly Phase[]> = {
  barre: ['warmUp', 'stretch', 'plie', 'tendu'],
  centre: ['warmUp', 'stretch', 'centre', 'portDeBras'],
  fullBallet: ['warmUp', 'stretch', 'plie', 'centre', 'tendu'],
};

/** The phases that frame the ballet, and are not ballet themselves. */
const SUPPORT_PHASES: readonly Phase[] = ['warmUp', 'stretch'];

/** Conditioning shares phases with ballet, and differs from it in using few glossary terms. */
const MIN_BALLET_TERM_COUNT = 3;

const PENALTIES = { perMissingTerm: 0.9, drill: 1.6 };

const isStrenuous = (exercise: Exercise) => needsWarmMuscles(exercise) || exercise.phase === 'turns';

export function createBalletTemplate(type: BalletType, { level, minutes }: ClassChoice): ClassTemplate {
  const shares = SHARES[type];

  function getPenalty({ phase, kind, termIds }: Exercise): number {
    if (SUPPORT_PHASES.includes(phase)) return 0;
    const missingTermCount = Math.max(0, MIN_BALLET_TERM_COUNT - termIds.length);
    return (
      missingTermCount * PENALTIES.perMissingTerm + (level !== 'beginner' && kind === 'drill' ? PENALTIES.drill : 0)
    );
  }

  return {
    matches: (exercise) =>
      exercise.phase in shares &&
      exercise.position === 'standing' &&
      (minutes >= MIN_STRENUOUS_MINUTES || !isStrenuous(exercise)),
    getGroup: ({ phase }) => phase,
    shares,
    cappedGroups: SUPPORT_PHASES,
    getPenalty,
    requirements: REQUIRED_PHASES[type].map((phase) => ({ accepts: (exercise) => exercise.phase === phase })),
  };
}
