import { Image } from 'expo-image';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import type { TermId } from '../../domain/glossary/glossary';
import { TERM_IMAGES } from './termImages';

/** A square as wide as its parent. Screen readers skip it, since the definition describes what it shows. */
export function TermPicture({ termId, style }: { termId: TermId; style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Image source={TERM_IMAGES[termId]} style={styles.image} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  frame: { width: '100%', aspectRatio: 1, borderRadius: radius.card, overflow: 'hidden', backgroundColor: colors.tint },
  image: { flex: 1 },
}));
