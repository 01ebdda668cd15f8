import { useTranslation } from 'react-i18next';
import { isLive, type Enrollment } from '../../domain/goals/enrollment';
import { showToast } from '../../services/toast';
import { pauseGoal } from '../../state/actions/goals';
import { useAppDispatch } from '../../state/hooks';
import { Button } from '../common/Button';
import { Row } from '../common/Stack';
import { RestartGoalButton } from './RestartGoalButton';

/** Pause and restart, where there is something to pause or restart. */
export function GoalControls({ enrollment }: { enrollment: Enrollment }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const canPause = enrollment.state === 'active';
  const canRestart = isLive(enrollment) && enrollment.currentDay > 1;
  if (!canPause && !canRestart) return null;

  function handlePause() {
    dispatch(pauseGoal());
    showToast(t('goals.paused'));
  }

  return (
    <Row gap="sm" wrap>
      {canPause && (
        <Button label={t('goals.pause')} icon="pause" variant="secondary" compact grow onPress={handlePause} />
      )}
      {canRestart && <RestartGoalButton goalId={enrollment.programmeId} />}
    </Row>
  );
}
