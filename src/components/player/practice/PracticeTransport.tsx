import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlaybackController } from '../../../context/PlaybackContext';
import { getAdjacentCountPosition, type Phrase } from '../../../domain/player/phrases';
import type { RenditionControls } from '../../../hooks/player/useRenditionControls';
import { space } from '../../../theme/tokens';
import { Icon } from '../../common/Icon';
import { LabelledButton } from '../controls/LabelledButton';
import { PauseButton } from '../controls/PauseButton';
import { RenditionToggle } from '../controls/RenditionToggle';

const ICONS = { previous: 'chevron-back', next: 'chevron-forward' } as const;

export function PracticeTransport({ phrases, controls }: { phrases: Phrase[]; controls: RenditionControls }) {
  return (
    <View style={styles.row}>
      <View style={styles.slot}>
        <RenditionToggle {...controls.easier} />
      </View>
      <StepButton phrases={phrases} direction="previous" />
      <PauseButton size="lg" />
      <StepButton phrases={phrases} direction="next" />
      <View style={styles.slot}>{controls.angle && <RenditionToggle {...controls.angle} />}</View>
    </View>
  );
}

/** Pauses on the adjacent count. */
function StepButton({ phrases, direction }: { phrases: Phrase[]; direction: keyof typeof ICONS }) {
  const { t } = useTranslation();
  const controller = usePlaybackController();

  function handlePress() {
    controller.dispatch({ type: 'pause' });
    const { loopRange, positionSec } = controller.getSnapshot().state;
    if (!loopRange) return;
    controller.dispatch({
      type: 'seek',
      positionSec: getAdjacentCountPosition(phrases, loopRange, positionSec, direction),
    });
  }

  return (
    <LabelledButton
      label={t('practice.step')}
      aria-label={t(`practice.${direction}Count`)}
      isTinted
      onPress={handlePress}
    >
      <Icon name={ICONS[direction]} />
    </LabelledButton>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingBottom: space.xs,
  },
  slot: { flex: 1, alignItems: 'center' },
});
