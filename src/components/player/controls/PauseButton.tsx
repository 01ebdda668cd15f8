import { useTranslation } from 'react-i18next';
import { usePlaybackController, usePlaybackState } from '../../../context/PlaybackContext';
import { haptics } from '../../common/haptics';
import { IconButton } from '../../common/IconButton';

interface PauseButtonProps {
  size: 'lg' | 'xl';
  variant?: 'filled' | 'tinted';
}

export function PauseButton({ size, variant = 'filled' }: PauseButtonProps) {
  const { t } = useTranslation();
  const controller = usePlaybackController();
  const isPaused = usePlaybackState((state) => state.isPaused);
  const hasFailed = usePlaybackState((state) => state.mediaStatus === 'failed');

  function handlePress() {
    controller.dispatch({ type: 'togglePause' });
    haptics.tap();
  }

  return (
    <IconButton
      icon={isPaused ? 'play' : 'pause'}
      label={t(isPaused ? 'player.resume' : 'player.pause')}
      variant={variant}
      size={size}
      disabled={hasFailed}
      onPress={handlePress}
    />
  );
}
