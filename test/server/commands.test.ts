import { execa } from 'execa';
import { expect } from 'vitest';
import { buildStarterCatalogue } from '../../content/catalogue';
import { test } from './support/serverTest';

function runScript(script, args, env) {
  return execa('npm', ['run', '--silent', script, '--', ...args], { env, reject: false, stdin: 'ignore' });
}

const runEditorCommand = (server, ...args) => runScript('editor', args, { GOOGLE_CLOUD_PROJECT: server.projectId });

const runPublishCommand = (server, editor, ...args) =>
  runScript('content:publish', args, { APLOMB_API_URL: server.url, APLOMB_EDITOR_TOKEN: editor.token });

test('`editor grant` gives access to the admin API', async ({ server, learner }) => {
  await runEditorCommand(server, 'grant', learner.email);

  expect((await learner.http.get('/admin/changes')).status).toBe(200);
});

test('`editor revoke` removes access to the admin API', async ({ server, editor }) => {
  await runEditorCommand(server, 'revoke', editor.email);

  expect((await editor.http.get('/admin/changes')).status).toBe(403);
});

test('`editor grant` fails and names an unknown email address', async ({ server }) => {
  const result = await runEditorCommand(server, 'grant', 'nobody@example.com');

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('nobody@example.com') });
});

test('`content:publish` without confirmation lists the changes and publishes nothing', async ({ server, editor }) => {
  const [{ id }] = buildStarterCatalogue().exercises;

  const result = await runPublishCommand(server, editor);

  expect(result).toMatchObject({ exitCode: 1, stdout: expect.stringContaining(`exercises/${id}`) });
  expect(await editor.admin.listPublications()).toEqual([]);
});

test('`content:publish --yes` publishes the starter catalogue', async ({ server, editor }) => {
  const { exercises, programmes } = buildStarterCatalogue();

  await runPublishCommand(server, editor, '--yes');

  expect(await editor.admin.listPublications()).toMatchObject([
    { exercises: exercises.length, programmes: programmes.length },
  ]);
});
