import { useMutation } from '@tanstack/react-query';
import { Button } from '../components/Button';
import { useSession } from '../session/session';

export function CommandCopier() {
  const { apiUrl, refreshIdToken } = useSession();
  const copyMutation = useMutation({
    mutationFn: async () =>
      navigator.clipboard.writeText(
        `APLOMB_API_URL=${apiUrl} APLOMB_EDITOR_TOKEN=${await refreshIdToken()} npm run content:publish`,
      ),
  });
  return (
    <details>
      <summary>For developers: publish from the repository</summary>
      <div className="stack">
        <p className="hint">The command holds a token that acts as you for an hour. Give it to nobody else.</p>
        <div className="row">
          <Button icon="copy" busy={copyMutation.isPending} onClick={() => copyMutation.mutate()}>
            Copy the command
          </Button>
          <p className="hint" role="status">
            {copyMutation.isSuccess && 'Copied.'}
            {copyMutation.isError && 'It could not be copied. Allow this page to use the clipboard and try again.'}
          </p>
        </div>
      </div>
    </details>
  );
}
