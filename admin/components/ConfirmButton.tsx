import { useId, useRef, type ComponentProps, type ReactNode } from 'react';
import { Button } from './Button';

interface ConfirmButtonProps extends Omit<ComponentProps<typeof Button>, 'onClick'> {
  dialogTitle: string;
  message: ReactNode;
  confirmLabel: string;
  onConfirm: () => void;
}

export function ConfirmButton({ dialogTitle, message, confirmLabel, onConfirm, ...button }: ConfirmButtonProps) {
  const dialog = useRef<HTMLDialogElement>(null);
  const titleId = useId();
  const closeDialog = () => dialog.current?.close();
  function handleConfirm() {
    closeDialog();
    onConfirm();
  }
  return (
    <>
      <Button {...button} aria-haspopup="dialog" onClick={() => dialog.current?.showModal()} />
      <dialog ref={dialog} aria-labelledby={titleId}>
        <div className="stack">
          <h2 id={titleId}>{dialogTitle}</h2>
          <p>{message}</p>
          <div className="row end">
            <Button variant="text" onClick={closeDialog}>
              Cancel
            </Button>
            <Button variant="primary" onClick={handleConfirm}>
              {confirmLabel}
            </Button>
          </div>
        </div>
      </dialog>
    </>
  );
}
