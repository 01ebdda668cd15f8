import type { Exercise } from '../../domain/catalogue/exercise';
import { Column, Row } from '../common/Stack';
import { VariantPicture } from './VariantPicture';

/** Fractions of the class's length. Most classes open and close alike, so both ends are skipped. */
const SAMPLE_POSITIONS = [0.25, 0.5, 0.75];
/** Below this count, `SAMPLE_POSITIONS` would select an exercise twice. */
export const MIN_COLLAGE_EXERCISE_COUNT = SAMPLE_POSITIONS.length;

/** The cover of a class that belongs to no programme. */
export function ClassCollage({ exercises }: { exercises: readonly Exercise[] }) {
  const samples = SAMPLE_POSITIONS.flatMap((position) => exercises[Math.floor(position * exercises.length)] ?? []);
  return (
    <Row gap="sm">
      {samples.map((exercise, index) => (
        <Column key={index} fill>
          <VariantPicture exercise={exercise} />
        </Column>
      ))}
    </Row>
  );
}
