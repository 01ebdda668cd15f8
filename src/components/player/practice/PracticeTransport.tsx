import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlaybackController } from '../../../context/PlaybackContext';
import type { Exercise } from '../../../domain/catalogue/exercise';
import { hasCounts } from '../../../domain/player/counts';
import { getAdjacentStopPosition, type Phrase } from '../../../domain/player/phrases';
import type { RenditionControls } from '../../../hooks/player/useRenditionControls';
import { space } from '../../../theme/tokens';
import { Icon } from '../../common/Icon';
import { LabelledButton } from '../controls/LabelledButton';
import { PauseButton } from '../controls/PauseButton';
import { RenditionToggle } from '../controls/RenditionToggle';

const ICONS = { previous: 'chevron-back', next: 'chevron-forward' } as const;

interface PracticeTransportProps {
  exercise: Exercise;
  phrases: Phrase[];
  controls: RenditionControls;
}

interface StepButtonProps {
  phrases: Phrase[];
  unit: 'count' | 'second';
  direction: keyof typeof ICONS;
}

export function PracticeTransport({ exercise, phrases, controls }: PracticeTransportProps) {
  const unit = hasCounts(exercise) ? 'count' : 'second';
  return (
    <View style={styles.row}>
      <View style={styles.slot}>
        <RenditionToggle {...controls.easier} />
      </View>
      <StepButton phrases={phrases} unit={unit} direction="previous" />
      <PauseButton size="lg" />
      <StepButton phrases={phrases} unit={unit} direction="next" />
      <View style={styles.slot}>{controls.angle && <RenditionToggle {...controls.angle} />}</View>
    </View>
  );
}

/** Pauses on the adjacent count or second. */
function StepButton({ phrases, unit, direction }: StepButtonProps) {
  const { t } = useTranslation();
  const controller = usePlaybackController();

  function handlePress() {
    controller.dispatch({ type: 'pause' });
    const { loopRange, positionSec } = controller.getSnapshot().state;
    if (!loopRange) return;
    controller.dispatch({
      type: 'seek',
      positionSec: getAdjacentStopPosition(phrases, loopRange, positionSec, direction),
    });
  }

  return (
    <LabelledButton
      label={t(`practice.step.${unit}.label`)}
      aria-label={t(`practice.step.${unit}.${direction}`)}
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
