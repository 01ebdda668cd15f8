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
  const { draft, change, unsaved, problems, refusals, save, saved } = useClassDraft(route.params);
  const [picking, setPicking] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(picking || unsaved, ({ data }) => (picking ? setPicking(false) : setBlockedAction(data.action)));

  // Leaving waits for the render after the save, in which there is no longer anything to guard.
  useEffect(() => {
    if (!saved) return;
    if (isNew) navigation.replace('SavedClass', { classId: draft.id });
    else navigation.goBack();
  }, [saved, isNew, draft.id, navigation]);

  if (picking) {
    return (
      <ExercisePicker
        exerciseIds={draft.exerciseIds}
        onChange={(exerciseIds) => change({ exerciseIds })}
        onDone={() => setPicking(false)}
      />
    );
  }

  return (
    <Screen
      exit="close"
      title={t(isNew ? 'saved.newClass' : 'saved.editor.title')}
      scroll={false}
      footer={<Button label={t('common.actions.save')} onPress={save} />}
    >
      {/* Each refusal starts the form from its top, where the reasons are. */}
      <DraftForm key={refusals} draft={draft} problems={problems} onChange={change} onAdd={() => setPicking(true)} />
      <DiscardChangesSheet blockedAction={blockedAction} onClose={() => setBlockedAction(null)} />
    </Screen>
  );
}
