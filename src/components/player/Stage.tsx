import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useRun } from '../../context/PlaybackContext';
import { useServices } from '../../context/ServicesContext';
import type { Exercise } from '../../domain/catalogue/exercise';
import { radius, space } from '../../theme/tokens';
import { Badge } from '../common/Badge';
import { ExercisePicture } from '../common/ExercisePicture';
import { Buffering } from './Buffering';
import { Count } from './Count';
import { Countdown } from './Countdown';
import { VideoStack } from './VideoStack';
import { MomentBanner } from './MomentBanner';
import { getStageLayout, VIDEO_ASPECT, type Size } from './stageLayout';
import { StreamFailure } from './StreamFailure';

const ART_ASPECT = 1;
const LARGE_BANNER_FROM_WIDTH = 260;
const FAILURE_ICON_MIN_HEIGHT = 400;
/** The banner hangs over the picture's lower edge, clear of the dancer's feet. */
const BANNER_OVERHANG = 20;

/** The dancer, as large as the layout allows, with the countdown and the count. */
export function Stage({ exercise }: { exercise: Exercise }) {
  const { t } = useTranslation();
  const { media } = useServices();
  const failed = useRun((run) => run.media === 'failed');
  const { fontScale } = useWindowDimensions();
  const [layout, setLayout] = useState<Size>({ width: 0, height: 0 });
  const { picture, ring, count, dialsBeside } = getStageLayout(layout, media ? VIDEO_ASPECT : ART_ASPECT);

  return (
    <View style={styles.container} onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}>
      <View style={[styles.stage, failed && styles.gone, layout.width === 0 && styles.unmeasured]}>
        <View style={picture}>
          <View style={styles.frame}>
            <VideoStack backdrop={!media && <ExercisePicture exercise={exercise} />} />
            <Buffering />
          </View>
          <View style={styles.banner}>
            <MomentBanner
              exercise={exercise}
              large={picture.width >= LARGE_BANNER_FROM_WIDTH}
              otherwise={!media && <Badge label={t('player.noVideo')} />}
            />
          </View>
        </View>
        <View style={dialsBeside ? styles.dialsBeside : styles.dialsInCorners}>
          <Countdown diameter={ring} />
          <Count exercise={exercise} diameter={count} />
        </View>
      </View>
      {failed && <StreamFailure hasIcon={layout.height >= FAILURE_ICON_MIN_HEIGHT * fontScale} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', marginBottom: BANNER_OVERHANG + space.xxs },
  stage: { position: 'absolute', flexDirection: 'row', gap: space.sm },
  gone: { display: 'none' },
  unmeasured: { opacity: 0 },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.sheet, overflow: 'hidden' },
  banner: { position: 'absolute', left: 0, right: 0, bottom: -BANNER_OVERHANG, alignItems: 'center' },
  dialsBeside: { alignItems: 'center', gap: space.md },
  dialsInCorners: {
    position: 'absolute',
    top: space.sm,
    left: space.sm,
    right: space.sm,
    flexDirection: 'row-reverse',
    justifyContent: 'space-between',
  },
});
