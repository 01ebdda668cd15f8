import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { makeStyles, useTheme } from '../../context/ThemeContext';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectSettings } from '../../state/selectors/learner';
import { settingsChanged } from '../../state/slices/settings';

const FULL = 100;
const STEP = 5;
const KEY_STEPS: Record<string, number> = {
  ArrowRight: STEP,
  ArrowUp: STEP,
  ArrowLeft: -STEP,
  ArrowDown: -STEP,
  End: FULL,
  Home: -FULL,
};

export type Volume = 'musicVolume' | 'voiceVolume';

/** What a phone's slider has by itself, and the library's web slider lacks. */
function keyboardAndValue(percent: number, onChange: (percent: number) => void) {
  return {
    focusable: true,
    'aria-valuemin': 0,
    'aria-valuemax': FULL,
    'aria-valuenow': percent,
    onKeyDown(event: { nativeEvent: { key: string }; preventDefault(): void }) {
      const step = KEY_STEPS[event.nativeEvent.key];
      if (step === undefined) return;
      event.preventDefault();
      onChange(Math.min(FULL, Math.max(0, percent + step)));
    },
  };
}

export function VolumeSlider({ volume }: { volume: Volume }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const percent = useAppSelector((state) => Math.round(selectSettings(state)[volume] * FULL));
  const change = (chosen: number) => void dispatch(settingsChanged({ [volume]: chosen / FULL }));

  return (
    <Slider
      accessibilityLabel={t(`sound.${volume}`)}
      value={percent}
      maximumValue={FULL}
      step={STEP}
      onValueChange={change}
      tapToSeek
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.accent}
      style={styles.slider}
      {...(Platform.OS === 'web' && keyboardAndValue(percent, change))}
    />
  );
}

const useStyles = makeStyles(({ colors, size, radius }) => ({
  slider: { height: size.touch, borderRadius: radius.md, outlineColor: colors.accent },
}));
