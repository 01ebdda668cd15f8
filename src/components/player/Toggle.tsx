import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlayback, useRun } from '../../context/PlaybackContext';
import { makeStyles } from '../../context/ThemeContext';
import { SLOW_SPEED } from '../../domain/player/classRun';
import { useFormats } from '../../i18n/I18nProvider';
import { haptics } from '../common/haptics';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

/** Five controls share one row on the narrowest phone. */
const MAX_TEXT_SCALE = 1.15;

interface SwitchProps {
  on: boolean;
  onToggle: () => void;
}

interface ToggleProps extends SwitchProps {
  label: string;
  spokenLabel?: string;
  children: ReactNode;
}

const inkOf = (on: boolean) => (on ? 'onAccent' : 'muted');

function Toggle({ on, onToggle, label, spokenLabel = label, children }: ToggleProps) {
  const styles = useStyles();

  function press() {
    haptics.select();
    onToggle();
  }

  return (
    <Touchable
      role="switch"
      aria-checked={on}
      aria-label={spokenLabel}
      onPress={press}
      style={[styles.toggle, on && styles.on]}
    >
      {children}
      <Text preset="small" color={inkOf(on)} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

export function EasierToggle(props: SwitchProps) {
  const { t } = useTranslation();
  return (
    <Toggle {...props} label={t('player.easier')}>
      <Icon name={props.on ? 'leaf' : 'leaf-outline'} color={inkOf(props.on)} />
    </Toggle>
  );
}

export function SlowToggle() {
  const { t } = useTranslation();
  const playback = usePlayback();
  const slow = useRun((run) => run.slow);
  const speed = `${useFormats().number(SLOW_SPEED)}×`;
  return (
    <Toggle
      on={slow}
      onToggle={() => playback.send({ type: 'toggleSlow' })}
      label={t('player.slow')}
      spokenLabel={t('player.slowLabel', { speed })}
    >
      <Text preset="strong" color={inkOf(slow)} allowFontScaling={false}>
        {speed}
      </Text>
    </Toggle>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  toggle: { width: 54, height: 54, alignItems: 'center', justifyContent: 'center', borderRadius: radius.card },
  on: { backgroundColor: colors.accent },
}));
