import { useTranslation } from 'react-i18next';
import { usePlayback, useRun } from '../../context/PlaybackContext';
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
  const playback = usePlayback();
  const missing = useRun(({ steps }) => {
    const { exercisesNeeded, exercisesDone } = computeOutcome(steps);
    return exercisesNeeded - exercisesDone;
  });

  function stay() {
    onClose();
    playback.send({ type: 'resume' });
  }

  return (
    <Sheet visible={visible} onClose={onClose} title={t('player.leave.title')}>
      <Text color="muted">{missing > 0 ? t('player.leave.short', { count: missing }) : t('player.leave.counts')}</Text>
      <Column gap="sm">
        <Button label={t('player.leave.stay')} onPress={stay} />
        <Button
          label={t('player.leave.confirm')}
          variant="secondary"
          onPress={() => playback.send({ type: 'leave' })}
        />
      </Column>
    </Sheet>
  );
}
