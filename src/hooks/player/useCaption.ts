import { useMemo } from 'react';
import { usePlaybackSnapshot, usePlaybackState } from '../../context/PlaybackContext';
import type { Exercise } from '../../domain/catalogue/exercise';
import { applyVariant } from '../../domain/catalogue/variant';
import { getLoopCaptionPosition, listPhrases } from '../../domain/player/phrases';
import { getCaption } from '../../domain/player/script';
import { useLanguage } from '../../i18n/I18nProvider';
import { buildLocalizedScript } from '../../services/playback/localizedScript';
import { useAppSelector } from '../../state/hooks';
import { selectSettings } from '../../state/selectors/learner';

/** The current caption of the variant that is playing. Empty while captions are off. */
export function useCaption(exercise: Exercise): string {
  const language = useLanguage();
  const isEnabled = useAppSelector((state) => selectSettings(state).showCaptions);
  const variant = usePlaybackSnapshot(({ rendition }) => rendition.variant);
  const script = useMemo(
    () => buildLocalizedScript(applyVariant(exercise, variant), language),
    [exercise, variant, language],
  );
  const phrases = useMemo(() => listPhrases(exercise), [exercise]);
  return usePlaybackState(({ loopRange, positionSec }) => {
    if (!isEnabled) return '';
    return getCaption(script, loopRange ? getLoopCaptionPosition(exercise.kind, phrases, positionSec) : positionSec);
  });
}
