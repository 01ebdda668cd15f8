import { useTranslation } from 'react-i18next';
import { usePlaybackController, usePlaybackState } from '../../../context/PlaybackContext';
import { SPEEDS } from '../../../domain/player/playbackState';
import { useFormats } from '../../../i18n/I18nProvider';
import { Text } from '../../common/Text';
import { getForegroundColor, LabelledButton } from './LabelledButton';

export function SlowToggle() {
  const { t } = useTranslation();
  const controller = usePlaybackController();
  const isSlow = usePlaybackState((state) => state.speed !== SPEEDS.full);
  const speedLabel = `${useFormats().number(SPEEDS.slow)}×`;
  return (
    <LabelledButton
      label={t('player.slow')}
      aria-label={t('player.slowLabel', { speed: speedLabel })}
      isOn={isSlow}
      onPress={() => controller.dispatch({ type: 'setSpeed', speed: isSlow ? SPEEDS.full : SPEEDS.slow })}
    >
      <Text preset="strong" color={getForegroundColor(isSlow)} allowFontScaling={false}>
        {speedLabel}
      </Text>
    </LabelledButton>
  );
}
