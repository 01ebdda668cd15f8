import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const getExportDirectory = () => new Directory(Paths.cache, 'exports');

/** Opens the share sheet. The file stays afterwards, because the receiving app may read it later. */
export async function exportJsonFile(fileName: string, json: string): Promise<void> {
  removeExportedFiles();
  const directory = getExportDirectory();
  directory.create();
  const file = new File(directory, fileName);
  file.create();
  file.write(json);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

export function removeExportedFiles(): void {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}
