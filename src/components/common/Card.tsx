import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, useTheme } from '../../context/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText } from './windowLayout';

interface CardHeader {
  title: string;
  subtitle?: string;
  icon?: IconName;
}

interface CardProps {
  header?: CardHeader;
  /** A picture that runs to the card's edges, above its content. */
  picture?: ReactNode;
  padded?: boolean;
  /** Makes the whole card one button, which must then hold no other control. */
  onPress?: () => void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Card({ header, picture, padded = true, onPress, style, children, ...props }: CardProps) {
  const styles = useStyles();
  const content = (
    <View style={styles.clip}>
      {header && <GradientHeader {...header} leadsOn={onPress !== undefined} />}
      {picture}
      {children ? <View style={padded && styles.body}>{children}</View> : null}
    </View>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={[styles.card, style]} {...props}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.card, style]} {...props}>
      {content}
    </View>
  );
}

function GradientHeader({ title, subtitle, icon, leadsOn }: CardHeader & { leadsOn: boolean }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <LinearGradient
      colors={[colors.gradientStart, colors.gradientEnd]}
      start={[0, 0]}
      end={[1, 1]}
      style={styles.header}
    >
      {icon && !isLargeText && <Icon name={icon} color="onGradient" size="lg" />}
      <Column gap="xxs" fill>
        <Text preset="heading" color="onGradient" role="heading">
          {title}
        </Text>
        {subtitle ? (
          <Text preset="caption" color="onGradient">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {leadsOn && <Icon name="chevron-forward" color="onGradient" />}
    </LinearGradient>
  );
}

const useStyles = makeStyles(({ colors, space, radius, shadow }) => ({
  card: { backgroundColor: colors.card, borderRadius: radius.card, boxShadow: shadow },
  clip: { borderRadius: radius.card, overflow: 'hidden' },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.lg },
  body: { padding: space.lg, gap: space.md },
}));
