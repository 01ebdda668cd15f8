import { View, type ViewProps } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { Text } from '../common/Text';

const LINE_HEIGHT = 1.3;

interface DialProps extends ViewProps {
  diameter: number;
  figure: string | number;
  /** The figure's size, as a share of the diameter. */
  figureShare: number;
  filled?: boolean;
}

/** A figure on a disc, legible over any picture. It is already large, so it follows the disc and not the text size. */
export function Dial({ diameter, figure, figureShare, filled, children, ...props }: DialProps) {
  const styles = useStyles();
  const fontSize = Math.round(diameter * figureShare);
  return (
    <View style={[styles.disc, filled && styles.filled, { width: diameter, height: diameter }]} {...props}>
      {children}
      <Text
        preset="figure"
        color={filled ? 'onAccent' : 'text'}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT }}
      >
        {figure}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow }) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    boxShadow: shadow,
  },
  filled: { backgroundColor: colors.accent },
}));
