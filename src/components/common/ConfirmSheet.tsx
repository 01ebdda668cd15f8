import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { Column } from './Stack';
import { Text } from './Text';

interface ConfirmSheetProps extends SheetProps {
  message: string;
  confirmLabel: string;
  /** The sheet stays open until its owner hides it. */
  onConfirm: () => void;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  onConfirm,
  cancelLabel,
  destructive,
  busy,
  children,
  ...sheet
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet}>
      <Text color="muted">{message}</Text>
      {children}
      <Column gap="sm">
        <Button label={confirmLabel} onPress={onConfirm} variant={destructive ? 'danger' : 'primary'} busy={busy} />
        <Button label={cancelLabel ?? t('common.actions.cancel')} onPress={sheet.onClose} variant="text" />
      </Column>
    </Sheet>
  );
}
