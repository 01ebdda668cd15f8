import { StyleSheet } from 'react-native';
import ballet from '../../../assets/covers/ballet.webp';
import bed from '../../../assets/covers/bed.webp';
import flexibility from '../../../assets/covers/flexibility.webp';
import posture from '../../../assets/covers/posture.webp';
import splits from '../../../assets/covers/splits.webp';
import strength from '../../../assets/covers/strength.webp';
import type { Interest, Programme, TimeOfDay } from '../../domain/catalogue/programme';
import { Picture, type PictureFrameProps } from './Picture';

export const COVER_ASPECT_RATIO = 3 / 2;

const ART: Record<Interest | TimeOfDay, number> = {
  splits,
  posture,
  flexibility,
  ballet,
  strength,
  morning: flexibility,
  daytime: posture,
  evening: bed,
};

interface ProgrammeCoverProps extends PictureFrameProps {
  programme: Pick<Programme, 'coverId' | 'interest' | 'timeOfDay'>;
}

/** As wide as its parent, at 3:2. */
export function ProgrammeCover({ programme, style, children }: ProgrammeCoverProps) {
  const fallback = ART[programme.interest ?? programme.timeOfDay ?? 'ballet'];
  return (
    <Picture mediaId={programme.coverId} fallback={fallback} style={[styles.cover, style]}>
      {children}
    </Picture>
  );
}

const styles = StyleSheet.create({ cover: { width: '100%', aspectRatio: COVER_ASPECT_RATIO } });
