import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/common/Button';
import { DiscardChangesSheet } from '../components/common/DiscardChangesSheet';
import { Screen } from '../components/common/Screen';
import { DraftForm } from '../components/saved/DraftForm';
import { ExercisePicker } from '../components/saved/ExercisePicker';
import { useClassDraft } from '../hooks/classes/useClassDraft';
import type { ScreenProps } from '../types/routes';

export function ClassEditorScreen({ route, navigation }: ScreenProps<'ClassEditor'>) {
  const { t } = useTranslation();
  const isNew = !('classId' in route.params);
  const editor = useClassDraft(route.params);
  const { draft, hasUnsavedChanges, failedSaveCount, saveDraft, isSaved } = editor;
  const [isPicking, setIsPicking] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isPicking || hasUnsavedChanges, ({ data }) =>
    isPicking ? setIsPicking(false) : setBlockedAction(data.action),
  );

  // Navigates in the render after the save, when `usePreventRemove` no longer blocks it.
  useEffect(() => {
    if (!isSaved) return;
    if (isNew) navigation.replace('SavedClass', { classId: draft.id });
    else navigation.goBack();
  }, [isSaved, isNew, draft.id, navigation]);

  if (isPicking) return <ExercisePicker editor={editor} onDone={() => setIsPicking(false)} />;

  return (
    <Screen
      exit="close"
      title={t(isNew ? 'saved.newClass' : 'saved.editor.title')}
      scroll={false}
      footer={<Button label={t('common.actions.save')} onPress={saveDraft} />}
    >
      {/* Each failed save remounts the form, which scrolls it to the errors at its top. */}
      <DraftForm key={failedSaveCount} editor={editor} onAdd={() => setIsPicking(true)} />
      <DiscardChangesSheet blockedAction={blockedAction} onClose={() => setBlockedAction(null)} />
    </Screen>
  );
}
