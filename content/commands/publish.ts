import { createInterface } from 'node:readline/promises';
import { parseArgs } from 'node:util';
import { createAdminClient } from '../../admin/client';
import type { Change } from '../../src/domain/admin/changes';
import { formatItemKey } from '../../src/domain/admin/item';
import type { ImportReport } from '../../src/domain/admin/protocol';
import { buildStarterCatalogue } from '../catalogue';

const USAGE = `Usage: npm run content:publish [-- --yes]

Set APLOMB_API_URL and APLOMB_EDITOR_TOKEN. The console's Publish page copies the whole command.`;

function formatChange(change: Change): string {
  return `${change.type.padEnd(8)}${formatItemKey(change)} ${change.fields.join(', ')}`.trimEnd();
}

function printReport({ published, drafted, kept }: ImportReport): void {
  const publishedKeys = new Set(published.map(formatItemKey));
  const draftOnly = drafted.filter((change) => !publishedKeys.has(formatItemKey(change)));
  const sections = {
    'Learners will see': published.map(formatChange),
    'Only in the draft, for an editor to publish': draftOnly.map(formatChange),
    'Wholly or partly left as the editors have it': kept.map(formatItemKey),
  };
  for (const [heading, lines] of Object.entries(sections)) {
    if (lines.length > 0) console.log([`${heading} (${lines.length}):`, ...lines].join('\n  '));
  }
}

async function askForConfirmation(): Promise<boolean> {
  if (!process.stdin.isTTY) throw new Error('Nothing was published. Without a terminal, confirm with --yes.');
  const terminal = createInterface({ input: process.stdin, output: process.stdout });
  const answer = await terminal.question('Go ahead? (y/N) ');
  terminal.close();
  return /^y(es)?$/i.test(answer.trim());
}

async function publishContent(): Promise<string> {
  const { values } = parseArgs({ options: { yes: { type: 'boolean' } } });
  const { APLOMB_API_URL: apiUrl, APLOMB_EDITOR_TOKEN: token } = process.env;
  if (!apiUrl || !token) throw new Error(USAGE);
  const client = createAdminClient(apiUrl, () => Promise.resolve(token));
  const catalogue = buildStarterCatalogue();

  const preview = await client.importCatalogue(catalogue, { dryRun: true });
  printReport(preview);
  if (preview.published.length + preview.drafted.length === 0) return 'There is nothing new to publish.';
  if (!values.yes && !(await askForConfirmation())) return 'Nothing was published.';
  const { published } = await client.importCatalogue(catalogue, { dryRun: false });
  return `Done. Changes published: ${published.length}.`;
}

try {
  console.log(await publishContent());
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
