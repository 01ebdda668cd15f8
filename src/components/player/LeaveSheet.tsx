import { useTranslation } from 'react-i18next';
import { usePlaybackController, usePlaybackState } from '../../context/PlaybackContext';
import { computeOutcome } from '../../domain/classes/attempt';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';

interface LeaveSheetProps {
  visible: boolean;
  /** Leaves the class paused. */
  onClose: () => void;
}

export function LeaveSheet({ visible, onClose }: LeaveSheetProps) {
  const { t } = useTranslation();
  const controller = usePlaybackController();
  const remainingCount = usePlaybackState(({ steps }) => computeOutcome(steps).remainingCount);

  function resumeClass() {
    onClose();
    controller.dispatch({ type: 'resume' });
  }

  return (
    <Sheet visible={visible} onClose={onClose} title={t('player.leave.title')}>
      <Text color="muted">
        {remainingCount > 0 ? t('player.leave.short', { count: remainingCount }) : t('player.leave.counts')}
      </Text>
      <Column gap="sm">
        <Button label={t('player.leave.stay')} onPress={resumeClass} />
        <Button
          label={t('player.leave.confirm')}
          variant="secondary"
          onPress={() => controller.dispatch({ type: 'leave' })}
        />
      </Column>
    </Sheet>
  );
}
