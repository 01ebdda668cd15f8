import { useState } from 'react';
import { View } from 'react-native';
import { usePlaybackController, usePlaybackState } from '../../../context/PlaybackContext';
import { makeStyles } from '../../../context/ThemeContext';
import type { Exercise } from '../../../domain/catalogue/exercise';
import { useControlsVisibility } from '../../../hooks/player/useControlsVisibility';
import { useFollowPracticeChoice } from '../../../hooks/player/useFollowPracticeChoice';
import { useMirror } from '../../../hooks/player/useMirror';
import { useOpenPractice } from '../../../hooks/player/useOpenPractice';
import { useRenditionControls } from '../../../hooks/player/useRenditionControls';
import { DoubleTapGuard } from '../../common/DoubleTapGuard';
import { PlayerSettingsSheet } from '../settings/PlayerSettings';
import { Stage } from '../stage/Stage';
import { getCentredLayout, type StageLayout } from '../stage/stageLayout';
import { StreamFailure } from '../stage/StreamFailure';
import { usePlayerWindow } from '../usePlayerWindow';
import { ExerciseAnnouncement } from './ExerciseAnnouncement';
import { LandscapeCaption } from './LandscapeCaption';
import { LandscapeControls } from './LandscapeControls';
import { getLandscapeLayout, RAIL_WIDTH, type LandscapeLayout } from './landscapeLayout';
import { PortraitFooter } from './PortraitFooter';
import { PortraitHeader } from './PortraitHeader';

export function ClassView({ onLeave }: { onLeave: () => void }) {
  const { exercises } = usePlaybackController().playlist;
  const exercise = usePlaybackState((state) => exercises[state.stepIndex]);
  return exercise && <ExerciseView exercise={exercise} onLeave={onLeave} />;
}

/** Both orientations share one `Stage`, so that rotating the device does not remount the video. */
function ExerciseView({ exercise, onLeave }: { exercise: Exercise; onLeave: () => void }) {
  const styles = useStyles();
  const controller = usePlaybackController();
  const { isLandscape, margins } = usePlayerWindow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const controls = useRenditionControls(exercise);
  const visibility = useControlsVisibility({ canHide: isLandscape && !isSheetOpen });
  const mirror = useMirror();
  const onPractice = useOpenPractice(exercise);
  useFollowPracticeChoice(exercise, controls.easier);
  const controlsProps = { exercise, controls, onLeave, onPractice, onOpenSettings: () => setIsSheetOpen(true) };
  // In landscape the picture extends under the home indicator.
  const stageMargins = isLandscape
    ? { marginRight: RAIL_WIDTH, marginBottom: -margins.marginBottom }
    : styles.portraitStage;

  return (
    <DoubleTapGuard transitionKey={visibility.isVisible}>
      <View
        style={[styles.fill, margins]}
        onStartShouldSetResponderCapture={visibility.handleTouchCapture}
        onMagicTap={() => controller.dispatch({ type: 'togglePause' })}
        onAccessibilityEscape={onLeave}
      >
        {!isLandscape && <PortraitHeader {...controlsProps} />}
        <ExerciseAnnouncement exercise={exercise} />
        <Stage<StageLayout | LandscapeLayout>
          exercise={exercise}
          getLayout={isLandscape ? getLandscapeLayout : getCentredLayout}
          isMirrorOn={mirror.isOn}
          style={[styles.fill, stageMargins]}
          renderOverlay={(layout) => (
            <>
              {'caption' in layout && (
                <LandscapeCaption
                  exercise={exercise}
                  controls={controls}
                  layout={layout}
                  areControlsVisible={visibility.isVisible}
                />
              )}
              <StreamFailure rect={layout.message} canSkip />
            </>
          )}
        />
        {isLandscape ? (
          <LandscapeControls {...controlsProps} visibility={visibility} />
        ) : (
          <PortraitFooter {...controlsProps} />
        )}
      </View>
      <PlayerSettingsSheet visible={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </DoubleTapGuard>
  );
}

const useStyles = makeStyles(({ space }) => ({
  fill: { flex: 1 },
  portraitStage: { marginHorizontal: space.sm },
}));
