import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useIsActive } from 'react-native-reorderable-list';
import { makeStyles } from '../../context/ThemeContext';
import { canPlayExercise } from '../../domain/access';
import type { Slot } from '../../domain/adaptation/adaptClass';
import { localize } from '../../domain/language';
import { useHasPremium } from '../../hooks/subscription/useEntitlement';
import { useLanguage } from '../../i18n/I18nProvider';
import { Badge } from '../common/Badge';
import { haptics } from '../common/haptics';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { ExerciseRow } from '../library/ExerciseRow';
import { DragHandle } from './DragHandle';
import { SuitabilityBadges } from './SuitabilityBadges';

interface DraftRowProps {
  /** Undefined for an exercise that has left the catalogue. */
  slot: Slot | undefined;
  index: number;
  rowCount: number;
  /** Shows the buttons that move, repeat and remove the exercise. */
  isExpanded: boolean;
  onToggle: () => void;
  onMove: (toIndex: number) => void;
  onRepeat: () => void;
  onRemove: () => void;
  onHeightChange: (height: number) => void;
}

export function DraftRow({
  slot,
  index,
  rowCount,
  isExpanded,
  onToggle,
  onMove,
  onRepeat,
  onRemove,
  onHeightChange,
}: DraftRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const premium = useHasPremium();
  const isDragged = useIsActive();
  const name = slot ? localize(slot.original.title, language) : t('saved.editor.goneTitle');
  const formatPosition = (rowIndex: number) => t('saved.editor.place', { place: rowIndex + 1, total: rowCount });
  const removeButton = (
    <IconButton icon="trash-outline" color="danger" label={t('saved.editor.remove', { name })} onPress={onRemove} />
  );

  function moveRow(toIndex: number) {
    haptics.select();
    onMove(toIndex);
    AccessibilityInfo.announceForAccessibility(formatPosition(toIndex));
  }

  if (!slot)
    return (
      <ListRow
        icon="help"
        tone="muted"
        title={name}
        subtitle={t('saved.editor.goneMessage')}
        accessory={removeButton}
      />
    );

  const { original, exercise } = slot;
  const badges = (
    <>
      <SuitabilityBadges exercise={original} />
      {exercise !== original && (
        <Badge tone="success" label={t('saved.editor.replacedBy', { name: localize(exercise.title, language) })} />
      )}
    </>
  );

  return (
    <View
      style={(isExpanded || isDragged) && styles.raised}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
    >
      <ExerciseRow
        exercise={original}
        locked={!canPlayExercise(original, premium)}
        aria-expanded={isExpanded}
        onPress={onToggle}
        note={badges}
        accessory={<DragHandle />}
      />
      {isExpanded && (
        <Row gap="sm" wrap style={styles.controls}>
          <Text preset="label" color="muted" role="status" style={styles.position}>
            {formatPosition(index)}
          </Text>
          <IconButton
            icon="arrow-up"
            variant="tinted"
            label={t('saved.editor.moveUp', { name })}
            disabled={index === 0}
            onPress={() => moveRow(index - 1)}
          />
          <IconButton
            icon="arrow-down"
            variant="tinted"
            label={t('saved.editor.moveDown', { name })}
            disabled={index === rowCount - 1}
            onPress={() => moveRow(index + 1)}
          />
          <IconButton
            icon="duplicate-outline"
            variant="tinted"
            label={t('saved.editor.repeat', { name })}
            onPress={onRepeat}
          />
          {removeButton}
        </Row>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, shadow }) => ({
  raised: { backgroundColor: colors.card, boxShadow: shadow },
  controls: { paddingLeft: space.lg, paddingRight: space.xs, paddingBottom: space.md },
  position: { flexGrow: 1 },
}));
