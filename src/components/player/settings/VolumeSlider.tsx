import { useTranslation } from 'react-i18next';
import { makeStyles, useTheme } from '../../../context/ThemeContext';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { selectSettings } from '../../../state/selectors/learner';
import { settingsChanged } from '../../../state/slices/settings';
import { Slider } from './Slider';

const MAX_PERCENT = 100;
const STEP_PERCENT = 5;

export type Volume = 'musicVolume' | 'voiceVolume';

export function VolumeSlider({ volume }: { volume: Volume }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const percent = useAppSelector((state) => Math.round(selectSettings(state)[volume] * MAX_PERCENT));
  const setPercent = (value: number) => void dispatch(settingsChanged({ [volume]: value / MAX_PERCENT }));

  return (
    <Slider
      accessibilityLabel={t(`sound.${volume}`)}
      value={percent}
      maximumValue={MAX_PERCENT}
      step={STEP_PERCENT}
      onValueChange={setPercent}
      tapToSeek
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.accent}
      style={styles.slider}
    />
  );
}

const useStyles = makeStyles(({ colors, size, radius }) => ({
  slider: { height: size.touch, borderRadius: radius.md, outlineColor: colors.accent },
}));
