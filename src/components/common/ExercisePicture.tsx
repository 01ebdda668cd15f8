import { StyleSheet } from 'react-native';
import kneeling from '../../../assets/covers/kneeling.webp';
import lying from '../../../assets/covers/lying.webp';
import seated from '../../../assets/covers/seated.webp';
import standing from '../../../assets/covers/standing.webp';
import type { Exercise } from '../../domain/catalogue/exercise';
import type { Position } from '../../domain/catalogue/vocabulary';
import { radius } from '../../theme/tokens';
import { Picture, type PictureFrameProps } from './Picture';

const ART: Record<Position, number> = { standing, kneeling, seated, lying };

interface ExercisePictureProps extends PictureFrameProps {
  exercise: Pick<Exercise, 'posterId' | 'position'>;
  /** The side of the square. Without it, the picture is as wide as its parent. */
  size?: number;
}

export function ExercisePicture({ exercise, size, style, children }: ExercisePictureProps) {
  return (
    <Picture
      mediaId={exercise.posterId}
      fallback={ART[exercise.position]}
      style={[styles.square, { width: size ?? '100%' }, style]}
    >
      {children}
    </Picture>
  );
}

const styles = StyleSheet.create({ square: { aspectRatio: 1, borderRadius: radius.md } });
