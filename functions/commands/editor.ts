import { initializeApp } from 'firebase-admin/app';
import * as v from 'valibot';
import { setEditor } from './roles';

const USAGE = `Usage: npm run editor -- grant|revoke EMAIL

Set GOOGLE_CLOUD_PROJECT to the project's id, and GOOGLE_APPLICATION_CREDENTIALS to its service account's key file.`;

const CommandSchema = v.object({
  words: v.strictTuple([v.picklist(['grant', 'revoke']), v.pipe(v.string(), v.rfcEmail())]),
  projectId: v.pipe(v.string(), v.nonEmpty()),
});

try {
  const command = { words: process.argv.slice(2), projectId: process.env.GOOGLE_CLOUD_PROJECT };
  if (!v.is(CommandSchema, command)) throw new Error(USAGE);
  const [action, email] = command.words;
  await setEditor(initializeApp({ projectId: command.projectId }), email, action === 'grant');
  console.log(`${email} is ${action === 'grant' ? 'now' : 'no longer'} an editor of ${command.projectId}.`);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
