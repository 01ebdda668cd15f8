import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Exercise } from '../../../domain/catalogue/exercise';
import { localize } from '../../../domain/language';
import type { Phrase } from '../../../domain/player/phrases';
import { useMirror } from '../../../hooks/player/useMirror';
import { useRenditionControls } from '../../../hooks/player/useRenditionControls';
import { useLanguage } from '../../../i18n/I18nProvider';
import { space } from '../../../theme/tokens';
import { IconButton } from '../../common/IconButton';
import { TopBar } from '../../common/ScreenHeader';
import { CaptionPanel } from '../caption/CaptionPanel';
import { getCaptionPanelHeight } from '../caption/captionTypography';
import { PlayerSettingsSheet } from '../settings/PlayerSettings';
import { Stage } from '../stage/Stage';
import { getCentredLayout } from '../stage/stageLayout';
import { StreamFailure } from '../stage/StreamFailure';
import { usePlayerWindow } from '../usePlayerWindow';
import { CountStrip } from './CountStrip';
import { PhrasePicker } from './PhrasePicker';
import { PracticeTransport } from './PracticeTransport';
import { SpeedPicker } from './SpeedPicker';

const LANDSCAPE_PANEL_WIDTH = 320;
const MAX_PANEL_WIDTH = 440;

export function PracticeView({ exercise, phrases }: { exercise: Exercise; phrases: Phrase[] }) {
  const { t } = useTranslation();
  const { width, fontScale, isLandscape, margins } = usePlayerWindow();
  const controls = useRenditionControls(exercise);
  const mirror = useMirror();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const panelWidth = isLandscape ? LANDSCAPE_PANEL_WIDTH : Math.min(MAX_PANEL_WIDTH, width);
  const topBar = (
    <TopBar
      exit="back"
      title={localize(exercise.title, useLanguage())}
      actions={<IconButton icon="options-outline" label={t('sound.title')} onPress={() => setIsSheetOpen(true)} />}
    />
  );

  return (
    <View style={[styles.fill, margins, isLandscape && styles.landscape]}>
      {!isLandscape && topBar}
      <Stage
        exercise={exercise}
        getLayout={getCentredLayout}
        isMirrorOn={mirror.isOn}
        style={styles.stage}
        renderOverlay={(layout) => <StreamFailure rect={layout.message} canSkip={false} />}
      />
      <ScrollView
        style={[styles.panel, { width: panelWidth }, !isLandscape && styles.portraitPanel]}
        contentContainerStyle={styles.panelContent}
      >
        {isLandscape && topBar}
        <CountStrip exercise={exercise} />
        <CaptionPanel
          exercise={exercise}
          controls={controls}
          showsTitle={false}
          placement="centre"
          style={{ height: getCaptionPanelHeight('caption', panelWidth, fontScale) }}
        />
        <PracticeTransport exercise={exercise} phrases={phrases} controls={controls} />
        <PhrasePicker exercise={exercise} phrases={phrases} />
        <SpeedPicker />
      </ScrollView>
      <PlayerSettingsSheet visible={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  landscape: { flexDirection: 'row' },
  stage: { flex: 1, marginHorizontal: space.sm },
  panel: { flexGrow: 0, maxHeight: '100%', alignSelf: 'center' },
  portraitPanel: { maxHeight: '55%', marginTop: space.sm },
  panelContent: { gap: space.xs, paddingBottom: space.sm },
});
