import { useTranslation } from 'react-i18next';
import { usePlaybackController, usePlaybackState } from '../../../context/PlaybackContext';
import { isResting } from '../../../domain/player/playbackState';
import { haptics } from '../../common/haptics';
import { IconButton } from '../../common/IconButton';

const ICONS = { back: 'play-skip-back', skip: 'play-skip-forward' } as const;

export function SkipButton({ type, size }: { type: keyof typeof ICONS; size: 'md' | 'lg' }) {
  const { t } = useTranslation();
  const controller = usePlaybackController();
  const endsRest = usePlaybackState((state) => type === 'skip' && isResting(state) && state.mediaStatus !== 'failed');

  function handlePress() {
    controller.dispatch({ type });
    haptics.tap();
  }

  const label = t(endsRest ? 'player.skipRest' : `player.${type}`);
  return <IconButton icon={ICONS[type]} label={label} variant="tinted" size={size} onPress={handlePress} />;
}
