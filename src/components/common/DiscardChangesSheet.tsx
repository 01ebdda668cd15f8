import { useNavigation, type NavigationAction } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

interface DiscardChangesSheetProps {
  /** The action that `usePreventRemove` blocked. It is dispatched on confirmation, and null hides the sheet. */
  blockedAction: NavigationAction | null;
  onClose: () => void;
}

export function DiscardChangesSheet({ blockedAction, onClose }: DiscardChangesSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ConfirmSheet
      visible={blockedAction !== null}
      title={t('saved.editor.discardTitle')}
      message={t('saved.editor.discardMessage')}
      confirmLabel={t('saved.editor.discard')}
      cancelLabel={t('saved.editor.keepEditing')}
      destructive
      onClose={onClose}
      onConfirm={() => {
        onClose();
        if (blockedAction) navigation.dispatch(blockedAction);
      }}
    />
  );
}
