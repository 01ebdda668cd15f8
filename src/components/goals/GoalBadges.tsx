import { useTranslation } from 'react-i18next';
import type { Programme } from '../../domain/catalogue/programme';
import type { Enrollment } from '../../domain/goals/enrollment';
import { needsPremium } from '../../domain/goals/goalDays';
import { useHasPremium } from '../../hooks/subscription/useEntitlement';
import { Badge, LockBadge } from '../common/Badge';

const BADGE_PROPS_BY_STATE = {
  active: { icon: 'flag', tone: 'accent' },
  paused: { icon: 'pause', tone: 'muted' },
  completed: { icon: 'ribbon', tone: 'success' },
} as const;

export interface GoalProps {
  goal: Programme;
  /** Undefined until the learner has started the goal. */
  enrollment: Enrollment | undefined;
}

/** The state of `enrollment`, and whether `goal` needs a subscription. */
export function GoalBadges({ goal, enrollment }: GoalProps) {
  const { t } = useTranslation();
  const locked = needsPremium(goal, useHasPremium());
  const state = enrollment?.state;
  return (
    <>
      {state && state !== 'abandoned' && <Badge label={t(`goals.states.${state}`)} {...BADGE_PROPS_BY_STATE[state]} />}
      {locked && !state && <Badge label={t('goals.dayOneFree')} tone="success" />}
      {locked && <LockBadge iconOnly />}
    </>
  );
}
