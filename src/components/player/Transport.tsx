import { useTranslation } from 'react-i18next';
import { usePlayback, useRun } from '../../context/PlaybackContext';
import { haptics } from '../common/haptics';
import { IconButton } from '../common/IconButton';

/** Back, pause and skip, for a row that spaces them. */
export function Transport({ compact }: { compact: boolean }) {
  const { t } = useTranslation();
  const playback = usePlayback();
  const paused = useRun((run) => run.paused);
  const failed = useRun((run) => run.media === 'failed');
  const resting = useRun((run) => run.restLeftSec > 0);
  const side = { variant: 'tinted', size: compact ? 'md' : 'lg' } as const;

  function press(type: 'back' | 'togglePause' | 'skip') {
    playback.send({ type });
    haptics.tap();
  }

  return (
    <>
      <IconButton {...side} icon="play-skip-back" label={t('player.back')} onPress={() => press('back')} />
      <IconButton
        icon={paused ? 'play' : 'pause'}
        label={t(paused ? 'player.resume' : 'player.pause')}
        variant="filled"
        size={compact ? 'lg' : 'xl'}
        disabled={failed}
        onPress={() => press('togglePause')}
      />
      <IconButton
        {...side}
        icon="play-skip-forward"
        label={t(resting && !failed ? 'player.skipRest' : 'player.skip')}
        onPress={() => press('skip')}
      />
    </>
  );
}
