import { useTranslation } from 'react-i18next';
import { usePlaybackController, usePlaybackState } from '../../../context/PlaybackContext';
import { SPEEDS } from '../../../domain/player/playbackState';
import { useFormats } from '../../../i18n/I18nProvider';
import { SegmentedControl } from '../../common/SegmentedControl';
import { PickerRow } from './PickerRow';

export function SpeedPicker() {
  const { t } = useTranslation();
  const formats = useFormats();
  const controller = usePlaybackController();
  const currentSpeed = usePlaybackState((state) => state.speed);
  return (
    <PickerRow label={t('practice.speed')}>
      <SegmentedControl
        label={t('practice.speed')}
        options={Object.values(SPEEDS).map((speed) => ({ value: speed, label: `${formats.number(speed)}×` }))}
        value={currentSpeed}
        onChange={(speed) => controller.dispatch({ type: 'setSpeed', speed })}
      />
    </PickerRow>
  );
}
