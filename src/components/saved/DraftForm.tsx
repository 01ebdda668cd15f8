import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';
import type { DraftEntry } from '../../domain/classes/draft';
import { MAX_SAVED_CLASSES } from '../../domain/classes/saved';
import { MAX_CLASS_NAME_LENGTH } from '../../domain/records/personalRecords';
import type { DraftEditor } from '../../hooks/classes/useClassDraft';
import { useClassLength } from '../../hooks/classes/useClassLength';
import { size, space } from '../../theme/tokens';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { SectionHeader } from '../common/SectionHeader';
import { TextField } from '../common/TextField';
import { useRowListProps } from '../library/RowList';
import { DraftRow } from './DraftRow';
import { useScrollWithRow } from './useScrollWithRow';

/** The column of drag handles. A pan over the whole list would block the swipe that goes back. */
const DRAG_AREA = { right: 0, width: size.touch + space.xl };

export function DraftForm({ editor, onAdd }: { editor: DraftEditor; onAdd: () => void }) {
  const { draft, slots, errors, updateDraft, insertExercise } = editor;
  const { name, entries } = draft;
  const { t } = useTranslation();
  const formatLength = useClassLength();
  const [expandedKey, setExpandedKey] = useState<string | null>(null);
  const [panGesture] = useState(() => Gesture.Pan().hitSlop(DRAG_AREA));
  const { listRef, recordScrollOffset, recordRowHeight, scrollPastRow } = useScrollWithRow<DraftEntry>();

  function moveEntry(fromIndex: number, toIndex: number) {
    updateDraft({ entries: reorderItems(entries, fromIndex, toIndex) });
  }

  function moveEntryWithScroll(fromIndex: number, toIndex: number) {
    const displacedEntry = entries[toIndex];
    if (displacedEntry) scrollPastRow(displacedEntry.key, toIndex - fromIndex);
    moveEntry(fromIndex, toIndex);
  }

  const header = (
    <>
      <TextField
        label={t('saved.editor.name')}
        value={name}
        onChangeText={(text) => updateDraft({ name: text })}
        maxLength={MAX_CLASS_NAME_LENGTH}
        enterKeyHint="done"
        error={errors.includes('noName') ? t('saved.problems.noName') : undefined}
      />
      <Button label={t('saved.editor.add')} icon="add" variant="secondary" compact onPress={onAdd} />
      {errors
        .filter((error) => error !== 'noName')
        .map((error) => (
          <Notice key={error} tone="danger" message={t(`saved.problems.${error}`, { limit: MAX_SAVED_CLASSES })} />
        ))}
      {slots.length > 0 && (
        <SectionHeader title={formatLength(slots.map(({ exercise }) => exercise))} subtitle={t('saved.editor.hint')} />
      )}
    </>
  );
  const listProps = useRowListProps({ header });

  return (
    <ReorderableList
      {...listProps}
      ref={listRef}
      data={entries}
      keyExtractor={({ key }) => key}
      panGesture={panGesture}
      shouldUpdateActiveItem
      onScroll={recordScrollOffset}
      onReorder={({ from, to }) => moveEntry(from, to)}
      renderItem={({ item: { key, exerciseId }, index }) => (
        <DraftRow
          slot={slots.find(({ original }) => original.id === exerciseId)}
          index={index}
          rowCount={entries.length}
          isExpanded={key === expandedKey}
          onToggle={() => setExpandedKey(key === expandedKey ? null : key)}
          onMove={(toIndex) => moveEntryWithScroll(index, toIndex)}
          onRepeat={() => insertExercise(exerciseId, index + 1)}
          onRemove={() => updateDraft({ entries: entries.filter((entry) => entry.key !== key) })}
          onHeightChange={(height) => recordRowHeight(key, height)}
        />
      )}
    />
  );
}
