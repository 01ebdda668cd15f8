import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_SAVED_CLASSES, moveTo, type ClassDraft, type DraftProblem } from '../../domain/classes/saved';
import { MAX_CLASS_NAME_LENGTH } from '../../domain/records/personalRecords';
import { useCatalogue } from '../../hooks/catalogue/useCatalogue';
import { useClassLength } from '../../hooks/classes/useClassLength';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { SectionHeader } from '../common/SectionHeader';
import { TextField } from '../common/TextField';
import { RowList } from '../library/RowList';
import { DraftRow } from './DraftRow';
import { useScrollWithRow } from './useScrollWithRow';

interface DraftFormProps {
  draft: ClassDraft;
  problems: DraftProblem[];
  onChange: (change: Partial<ClassDraft>) => void;
  onAdd: () => void;
}

export function DraftForm({ draft: { name, exerciseIds }, problems, onChange, onAdd }: DraftFormProps) {
  const { t } = useTranslation();
  const formatLength = useClassLength();
  const exercises = useCatalogue().getExercises(exerciseIds);
  const [openId, setOpenId] = useState<string | null>(null);
  const { listRef, recordScrollOffset, recordRowHeight, scrollPastRow } = useScrollWithRow();

  function moveExercise(id: string, toIndex: number) {
    const displacedId = exerciseIds[toIndex];
    if (displacedId) scrollPastRow(displacedId, toIndex - exerciseIds.indexOf(id));
    onChange({ exerciseIds: moveTo(exerciseIds, id, toIndex) });
  }

  const header = (
    <>
      <TextField
        label={t('saved.editor.name')}
        value={name}
        onChangeText={(text) => onChange({ name: text })}
        maxLength={MAX_CLASS_NAME_LENGTH}
        enterKeyHint="done"
        error={problems.includes('noName') ? t('saved.problems.noName') : undefined}
      />
      <Button label={t('saved.editor.add')} icon="add" variant="secondary" compact onPress={onAdd} />
      {problems
        .filter((problem) => problem !== 'noName')
        .map((problem) => (
          <Notice key={problem} tone="danger" message={t(`saved.problems.${problem}`, { limit: MAX_SAVED_CLASSES })} />
        ))}
      {exercises.length > 0 && <SectionHeader title={formatLength(exercises)} subtitle={t('saved.editor.hint')} />}
    </>
  );

  return (
    <RowList
      ref={listRef}
      onScroll={recordScrollOffset}
      header={header}
      data={exerciseIds}
      keyExtractor={(id) => id}
      renderItem={({ item: id, index }) => (
        <DraftRow
          exerciseId={id}
          index={index}
          total={exerciseIds.length}
          open={id === openId}
          onToggle={() => setOpenId(id === openId ? null : id)}
          onMove={(toIndex) => moveExercise(id, toIndex)}
          onHeightChange={(height) => recordRowHeight(id, height)}
          onRemove={() => onChange({ exerciseIds: exerciseIds.filter((other) => other !== id) })}
        />
      )}
    />
  );
}
