import { COVER_ASPECT_RATIO } from './ProgrammeCover';
import { Skeleton, SkeletonGroup } from './Skeleton';

const ROW_HEIGHT = 88;

/** One large card above two rows. */
export function ScreenSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton aspectRatio={COVER_ASPECT_RATIO} />
      <Skeleton height={ROW_HEIGHT} />
      <Skeleton height={ROW_HEIGHT} />
    </SkeletonGroup>
  );
}
