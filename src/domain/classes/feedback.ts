import type { AdaptationContext } from '../adaptation/context';
import { resolveVariant, type VariantReason } from '../adaptation/resolveVariant';
import type { Programme } from '../catalogue/programme';
import type { Variant } from '../catalogue/variant';
import { LEVELS, type Concern, type Level } from '../catalogue/vocabulary';
import { listSuccessors } from '../goals/goalOrder';
import type { ClassPlan } from './request';

export const RATINGS = ['tooEasy', 'justRight', 'tooHard', 'pain'] as const;
export type Rating = (typeof RATINGS)[number];

export const PAIN_AREAS = ['knees', 'hips', 'back', 'wrists', 'feet', 'other'] as const;
export type PainArea = (typeof PAIN_AREAS)[number];

const CONCERN_BY_PAIN_AREA: Record<PainArea, Concern | null> = {
  knees: 'knees',
  hips: 'hips',
  back: 'back',
  wrists: 'wrists',
  feet: 'jumps',
  other: null,
};

/** A change of the learner's preferences, which is applied only if they accept it. */
export type Adjustment =
  { type: 'variant'; variant: Variant } | { type: 'level'; level: Level } | { type: 'goEasy'; concern: Concern };

export type FeedbackOffer = Adjustment | { type: 'course'; programme: Programme };

const PREFERENCE_REASONS: readonly VariantReason[] = ['remembered', 'setting', 'default'];

/** Whether an exercise of `plan` plays in `variant` because of a preference, and not for safety or availability. */
function prefersVariant({ exercises }: ClassPlan, variant: Variant, context: AdaptationContext): boolean {
  return exercises
    .filter(({ easierVariant }) => easierVariant)
    .map((exercise) => resolveVariant(exercise, { ...context, offlineKeys: null }))
    .some((resolved) => resolved.variant === variant && PREFERENCE_REASONS.includes(resolved.variantReason));
}

function createLevelOffer(currentLevel: Level, offset: 1 | -1): FeedbackOffer | null {
  const level = LEVELS[LEVELS.indexOf(currentLevel) + offset];
  return level ? { type: 'level', level } : null;
}

export function getEasierOffer(plan: ClassPlan, context: AdaptationContext): FeedbackOffer | null {
  if (!context.startEasier || prefersVariant(plan, 'standard', context)) return { type: 'variant', variant: 'easier' };
  return createLevelOffer(context.level, -1);
}

export function getHarderOffer(plan: ClassPlan, context: AdaptationContext): FeedbackOffer | null {
  if (context.startEasier || prefersVariant(plan, 'easier', context)) return { type: 'variant', variant: 'standard' };
  const { goals } = context.catalogue;
  const goal = goals.find(({ id }) => id === plan.programmeId);
  const nextGoal = goal && listSuccessors(goal, goals)[0];
  return nextGoal ? { type: 'course', programme: nextGoal } : createLevelOffer(context.level, 1);
}

export function getPainOffer(area: PainArea, { concerns }: AdaptationContext): FeedbackOffer | null {
  const concern = CONCERN_BY_PAIN_AREA[area];
  return concern && !concerns.includes(concern) ? { type: 'goEasy', concern } : null;
}
