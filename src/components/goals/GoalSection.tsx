import { useTranslation } from 'react-i18next';
import { findEnrollment } from '../../domain/goals/enrollment';
import type { GoalGroup } from '../../domain/goals/goalOrder';
import { useEnrollments } from '../../hooks/goals/useGoals';
import { CardGrid } from '../common/CardGrid';
import { SectionHeader } from '../common/SectionHeader';
import { BalletPath } from './BalletPath';
import { GoalCard } from './GoalCard';

/** The goals of one interest on the Goals screen. */
export function GoalSection({ interest, goals }: GoalGroup) {
  const { t } = useTranslation();
  const enrollments = useEnrollments();
  if (interest === 'ballet') return <BalletPath courses={goals} />;
  return (
    <>
      <SectionHeader title={t(interest ? `welcome.interests.${interest}` : 'goals.otherGoals')} />
      <CardGrid>
        {goals.map((goal) => (
          <GoalCard key={goal.id} goal={goal} enrollment={findEnrollment(enrollments, goal.id)} />
        ))}
      </CardGrid>
    </>
  );
}
