import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../../context/ThemeContext';
import type { RenditionToggleState } from '../../../hooks/player/useRenditionControls';
import { Icon } from '../../common/Icon';
import { getForegroundColor, LabelledButton } from './LabelledButton';

const ICONS = {
  easier: { on: 'leaf', off: 'leaf-outline' },
  angle: { on: 'videocam', off: 'videocam-outline' },
} as const;

/** The Easier or Angle switch. */
export function RenditionToggle({ type, isOn, isLoading, needsNetwork, onToggle }: RenditionToggleState) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const color = getForegroundColor(isOn);
  const label = t(`player.${type}.label`);
  const icon = needsNetwork ? 'cloud-offline-outline' : ICONS[type][isOn ? 'on' : 'off'];
  return (
    <LabelledButton
      label={label}
      aria-label={needsNetwork ? t('player.notDownloadedLabel', { label }) : label}
      aria-busy={isLoading}
      isOn={isOn}
      onPress={onToggle}
    >
      {isLoading ? <ActivityIndicator color={colors[color]} /> : <Icon name={icon} color={color} />}
    </LabelledButton>
  );
}
