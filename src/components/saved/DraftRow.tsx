import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { canPlayExercise } from '../../domain/access';
import { localize } from '../../domain/language';
import { useCatalogue } from '../../hooks/catalogue/useCatalogue';
import { useHasPremium } from '../../hooks/subscription/useEntitlement';
import { useLanguage } from '../../i18n/I18nProvider';
import { haptics } from '../common/haptics';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { ExerciseRow } from '../library/ExerciseRow';

interface DraftRowProps {
  exerciseId: string;
  index: number;
  total: number;
  /** Shows the controls that move and remove it. */
  open: boolean;
  onToggle: () => void;
  onMove: (index: number) => void;
  onRemove: () => void;
  onHeightChange: (height: number) => void;
}

/** Buttons move an exercise, so a finger, a keyboard and a screen reader all do it the same way. */
export function DraftRow({
  exerciseId,
  index,
  total,
  open,
  onToggle,
  onMove,
  onRemove,
  onHeightChange,
}: DraftRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const premium = useHasPremium();
  const exercise = useCatalogue().getExercise(exerciseId);
  const name = exercise ? localize(exercise.title, language) : t('saved.editor.goneTitle');
  const formatPosition = (rowIndex: number) => t('saved.editor.place', { place: rowIndex + 1, total });
  const remove = (
    <IconButton icon="trash-outline" color="danger" label={t('saved.editor.remove', { name })} onPress={onRemove} />
  );

  function moveRow(toIndex: number) {
    haptics.select();
    onMove(toIndex);
    AccessibilityInfo.announceForAccessibility(formatPosition(toIndex));
  }

  if (!exercise)
    return (
      <ListRow icon="help" tone="muted" title={name} subtitle={t('saved.editor.goneMessage')} accessory={remove} />
    );

  return (
    <View style={open && styles.open} onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}>
      <ExerciseRow
        exercise={exercise}
        locked={!canPlayExercise(exercise, premium)}
        aria-expanded={open}
        onPress={onToggle}
        trailing={<Icon name="swap-vertical" color={open ? 'accent' : 'muted'} />}
      />
      {open && (
        <Row gap="sm" style={styles.controls}>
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
            disabled={index === total - 1}
            onPress={() => moveRow(index + 1)}
          />
          {remove}
        </Row>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, shadow }) => ({
  open: { backgroundColor: colors.card, boxShadow: shadow },
  controls: { paddingLeft: space.lg, paddingRight: space.xs, paddingBottom: space.md },
  position: { flex: 1 },
}));
