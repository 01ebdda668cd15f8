import { StyleSheet } from 'react-native';
import type { Term } from '../../domain/catalogue/term';
import { radius } from '../../theme/tokens';
import { Picture, type PictureFrameProps } from '../common/Picture';

/** A square as wide as its parent. It has no fallback art, since any other pose would teach the wrong thing. */
export function TermPicture({ term, style }: { term: Term } & Pick<PictureFrameProps, 'style'>) {
  return <Picture mediaId={term.pictureId} style={[styles.square, style]} />;
}

const styles = StyleSheet.create({ square: { width: '100%', aspectRatio: 1, borderRadius: radius.card } });
