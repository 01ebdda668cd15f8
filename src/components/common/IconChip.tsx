import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radius, toneTints, type Tone } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { useIsLargeText } from './windowLayout';

interface IconChipProps {
  icon: IconName;
  tone?: Tone;
  size?: 'md' | 'lg' | 'xl';
}

/** An icon on a wash of its own colour. The sizes that sit beside text are left out when that text is large. */
export function IconChip({ icon, tone = 'accent', size = 'md' }: IconChipProps) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  if (isLargeText && size !== 'xl') return null;
  return (
    <View style={[styles.chip, styles[size], { backgroundColor: colors[toneTints[tone]] }]}>
      <Icon name={icon} color={tone} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { alignItems: 'center', justifyContent: 'center' },
  md: { width: 40, height: 40, borderRadius: radius.md },
  lg: { width: 52, height: 52, borderRadius: radius.card },
  xl: { width: 80, height: 80, borderRadius: radius.pill },
});
