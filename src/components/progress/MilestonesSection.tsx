import { useTranslation } from 'react-i18next';
import { getEarnedMilestones, getNextMilestone } from '../../domain/progress/milestones';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useAppSelector } from '../../state/hooks';
import { selectMilestones } from '../../state/selectors/progress';
import { ListGroup } from '../common/ListGroup';
import { SectionHeader } from '../common/SectionHeader';
import { MilestoneRow } from './MilestoneRow';

/** The most recently earned milestone and the closest unearned one. */
export function MilestonesSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const milestones = useAppSelector(selectMilestones);
  const earned = getEarnedMilestones(milestones);
  const latest = earned.at(-1);
  const next = getNextMilestone(milestones);
  return (
    <>
      <SectionHeader
        title={t('progress.milestones.title')}
        subtitle={t('progress.milestones.earnedCount', { earned: earned.length, total: milestones.length })}
        action={{ label: t('common.actions.seeAll'), onPress: () => navigation.navigate('Milestones') }}
      />
      <ListGroup>
        {latest && <MilestoneRow milestone={latest} />}
        {next && <MilestoneRow milestone={next} />}
      </ListGroup>
    </>
  );
}
