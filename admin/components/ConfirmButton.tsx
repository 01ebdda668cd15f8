import { useId, useRef, type ComponentProps, type ReactNode } from 'react';
import { Button } from './Button';

interface ConfirmButtonProps extends Omit<ComponentProps<typeof Button>, 'onClick'> {
  dialogTitle: string;
  message: ReactNode;
  /** Shown below `message`, in a wider dialog. */
  details?: ReactNode;
  confirmLabel: string;
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
}

export function ConfirmButton(props: ConfirmButtonProps) {
  const { dialogTitle, message, details, confirmLabel, isConfirmDisabled, onConfirm, ...button } = props;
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
      <dialog ref={dialog} className={details ? 'wide' : undefined} aria-labelledby={titleId}>
        <div className="stack">
          <h2 id={titleId}>{dialogTitle}</h2>
          <p>{message}</p>
          {details}
          <div className="row end">
            <Button variant="text" onClick={closeDialog}>
              Cancel
            </Button>
            <Button variant="primary" disabled={isConfirmDisabled} onClick={handleConfirm}>
              {confirmLabel}
            </Button>
          </div>
        </div>
      </dialog>
    </>
  );
}
