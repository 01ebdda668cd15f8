import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space, type Tone } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { IconChip } from './IconChip';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { useIsLargeText } from './windowLayout';

export interface ListRowProps extends Partial<Omit<TouchableProps, 'children' | 'style'>> {
  title: string;
  subtitle?: string;
  /** The current setting. It moves under the title when both do not fit. */
  value?: string;
  /** Sits where the value does. */
  badge?: ReactNode;
  /** Sits under the subtitle. */
  note?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  /** Takes the icon's place: a picture, say. It moves above large text. */
  leading?: ReactNode;
  /** Takes the chevron's place: a badge, say, or `null` for nothing. Never a control. */
  trailing?: ReactNode;
  /** A second control, which sits beside the row's own target. */
  accessory?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  value,
  badge,
  note,
  icon,
  tone,
  leading,
  trailing,
  accessory,
  onPress,
  ...props
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  const chevron = onPress && !accessory && <Icon name="chevron-forward" size="sm" color="muted" />;
  const content = (
    <>
      {!isLargeText && (leading ?? (icon && <IconChip icon={icon} tone={tone} />))}
      <Column gap="xxs" fill>
        {isLargeText && leading ? <View style={styles.stackedLeading}>{leading}</View> : null}
        <View style={styles.titleLine}>
          <Text preset="strong" color={tone === 'danger' ? 'danger' : 'text'} style={styles.wrapping}>
            {title}
          </Text>
          {value ? (
            <Text preset="caption" color="muted" style={styles.wrapping}>
              {value}
            </Text>
          ) : null}
          {badge}
        </View>
        {subtitle ? (
          <Text preset="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
        {note}
      </Column>
      {trailing === undefined ? chevron : trailing}
    </>
  );
  const style = [styles.main, accessory ? styles.besideAccessory : null];
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={onPress} style={style} {...props}>
          {content}
        </Touchable>
      ) : (
        <View style={style}>{content}</View>
      )}
      {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.touch + space.sm,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    // The card around a row would clip a focus ring drawn outside it.
    outlineOffset: -space.xs,
  },
  stackedLeading: { alignItems: 'flex-start', marginBottom: space.xs },
  besideAccessory: { paddingRight: space.xs },
  accessory: { flexDirection: 'row', alignItems: 'center', paddingRight: space.sm },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  wrapping: { flexShrink: 1, maxWidth: '100%' },
});
