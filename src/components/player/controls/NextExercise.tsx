import { useTranslation } from 'react-i18next';
import type { TextProps } from 'react-native';
import { usePlaybackController, usePlaybackState } from '../../../context/PlaybackContext';
import { localize } from '../../../domain/language';
import { getNextStepIndex } from '../../../domain/player/playbackState';
import { useLanguage } from '../../../i18n/I18nProvider';
import { Text } from '../../common/Text';

/** A bar's text grows less than a page's, as in both systems' own bars. */
const MAX_TEXT_SCALE = 1.2;

export function NextExercise(props: Pick<TextProps, 'numberOfLines' | 'style'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { exercises } = usePlaybackController().playlist;
  const nextIndex = usePlaybackState(getNextStepIndex);
  if (exercises.length === 1) return null;
  const nextExercise = nextIndex === null ? undefined : exercises[nextIndex];
  return (
    <Text preset="caption" color="muted" centered maxFontSizeMultiplier={MAX_TEXT_SCALE} {...props}>
      {nextExercise ? t('player.next', { title: localize(nextExercise.title, language) }) : t('player.last')}
    </Text>
  );
}
