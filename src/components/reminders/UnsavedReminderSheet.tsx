import { useNavigation, type NavigationAction } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';

interface UnsavedReminderSheetProps {
  /** The action that `usePreventRemove` blocked. It is dispatched if the learner declines, and null hides the sheet. */
  blockedAction: NavigationAction | null;
  canSave: boolean;
  onSave: () => void;
  onClose: () => void;
}

/** Also appears for the untouched default after enrolling, so it offers to save and does not speak of changes. */
export function UnsavedReminderSheet({ blockedAction, canSave, onSave, onClose }: UnsavedReminderSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function leaveWithoutSaving() {
    onClose();
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <Sheet visible={blockedAction !== null} title={t('reminders.unsaved.title')} onClose={onClose}>
      <Text color="muted">{t('reminders.unsaved.message')}</Text>
      <Column gap="sm">
        <Button label={t('reminders.unsaved.save')} disabled={!canSave} onPress={onSave} />
        <Button label={t('reminders.unsaved.leave')} variant="text" onPress={leaveWithoutSaving} />
      </Column>
    </Sheet>
  );
}
