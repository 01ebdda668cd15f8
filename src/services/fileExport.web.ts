/** Safari cancels a download whose object URL is revoked at once. */
const REVOKE_DELAY_MS = 60_000;

/** Saves the file as a browser download. */
export function exportJsonFile(fileName: string, json: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), REVOKE_DELAY_MS);
  return Promise.resolve();
}

/** A browser download leaves no copy in the app's storage. */
export function removeExportedFiles(): void {}
