import { useTranslation } from 'react-i18next';
import type { Programme } from '../../domain/catalogue/programme';
import type { Enrollment } from '../../domain/goals/enrollment';
import { needsPremium } from '../../domain/goals/goalDays';
import { useHasPremium } from '../../hooks/subscription/useEntitlement';
import { Badge, LockBadge } from '../common/Badge';

const STATE_LOOKS = {
  active: { icon: 'flag', tone: 'accent' },
  paused: { icon: 'pause', tone: 'muted' },
  completed: { icon: 'ribbon', tone: 'success' },
} as const;

export interface GoalProps {
  goal: Programme;
  /** Undefined until the learner has started the goal. */
  enrollment: Enrollment | undefined;
}

/** Where the learner stands with a goal, and what it costs. */
export function GoalBadges({ goal, enrollment }: GoalProps) {
  const { t } = useTranslation();
  const locked = needsPremium(goal, useHasPremium());
  const state = enrollment?.state;
  return (
    <>
      {state && state !== 'abandoned' && <Badge label={t(`goals.states.${state}`)} {...STATE_LOOKS[state]} />}
      {locked && !state && <Badge label={t('goals.dayOneFree')} tone="success" />}
      {locked && <LockBadge iconOnly />}
    </>
  );
}
