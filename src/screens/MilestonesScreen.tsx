import { useTranslation } from 'react-i18next';
import { Card } from '../components/common/Card';
import { ListGroup } from '../components/common/ListGroup';
import { Screen } from '../components/common/Screen';
import { MilestoneRow } from '../components/progress/MilestoneRow';
import { getEarnedMilestones, MILESTONE_METRICS } from '../domain/progress/milestones';
import { useAppSelector } from '../state/hooks';
import { selectMilestones } from '../state/selectors/progress';

export function MilestonesScreen() {
  const { t } = useTranslation();
  const milestones = useAppSelector(selectMilestones);
  const counts = { earned: getEarnedMilestones(milestones).length, total: milestones.length };
  return (
    <Screen exit="back" title={t('progress.milestones.title')}>
      <Card
        header={{
          icon: 'ribbon-outline',
          title: t('progress.milestones.earnedCount', counts),
          subtitle: t('progress.milestones.explanation'),
        }}
      />
      {MILESTONE_METRICS.map((metric) => (
        <ListGroup key={metric} title={t(`progress.milestones.metrics.${metric}`)}>
          {milestones
            .filter((milestone) => milestone.metric === metric)
            .map((milestone) => (
              <MilestoneRow key={milestone.id} milestone={milestone} />
            ))}
        </ListGroup>
      ))}
    </Screen>
  );
}
