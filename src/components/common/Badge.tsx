import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radius, space, toneTints, type Tone } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Leaves the label to screen readers, where room is short. */
  iconOnly?: boolean;
}

export function Badge({ label, tone = 'accent', icon, iconOnly }: BadgeProps) {
  const { colors } = useTheme();
  const wash = { backgroundColor: colors[toneTints[tone]] };
  const glyph = icon && <Icon name={icon} color={tone} size="sm" />;
  if (iconOnly) {
    return (
      <View accessible role="img" aria-label={label} style={[styles.round, wash]}>
        {glyph}
      </View>
    );
  }
  return (
    <View style={styles.hug}>
      <View style={[styles.pill, wash]}>
        {glyph}
        <Text preset="small" color={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

export function LockBadge({ iconOnly }: Pick<BadgeProps, 'iconOnly'>) {
  const { t } = useTranslation();
  return <Badge label={t('common.premium')} tone="premium" icon="lock-closed" iconOnly={iconOnly} />;
}

const styles = StyleSheet.create({
  hug: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
  },
  round: { width: 28, height: 28, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  label: { flexShrink: 1 },
});
