import { ConfirmButton } from '../components/ConfirmButton';

export function RevertButton({ title, ...button }: { title: string; disabled: boolean; onConfirm: () => void }) {
  return (
    <ConfirmButton
      variant="text"
      icon="undo"
      aria-label={`Revert ${title}`}
      dialogTitle={`Revert “${title}”?`}
      message="It goes back to what learners see now. Every change to it that is not published is lost, whoever made it."
      confirmLabel="Revert to the live version"
      {...button}
    >
      Revert
    </ConfirmButton>
  );
}
