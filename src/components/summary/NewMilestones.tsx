import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../state/hooks';
import { selectMilestones } from '../../state/selectors/progress';
import { ListGroup } from '../common/ListGroup';
import { Text } from '../common/Text';
import { MilestoneRow } from '../progress/MilestoneRow';

/** The milestones that the log with `logId` earned, if any. */
export function NewMilestones({ logId }: { logId: string }) {
  const { t } = useTranslation();
  const milestones = useAppSelector(selectMilestones).filter(({ earnedBy }) => earnedBy?.id === logId);
  if (milestones.length === 0) return null;

  const note = (
    <Text preset="small" color="accent">
      {t('progress.milestones.newlyEarned')}
    </Text>
  );
  return (
    <ListGroup>
      {milestones.map((milestone) => (
        <MilestoneRow key={milestone.id} milestone={milestone} note={note} />
      ))}
    </ListGroup>
  );
}
