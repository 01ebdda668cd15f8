import { createAdminClient } from '../../../admin/client';
import { setEditor } from '../../../functions/commands/roles';
import type { AuthoredCatalogue } from '../../../src/domain/catalogue/edition';
import { LOCAL } from '../../addresses';
import { TEST_ACCOUNTS } from '../../server/accounts';
import { adminApp } from '../adminApp';
import { signInAs } from './signIn';

/** Gives the test editor the role and publishes as them. Whatever an editor has changed since the last time stays. */
export async function publishAsEditor(catalogue: AuthoredCatalogue): Promise<void> {
  const { email } = TEST_ACCOUNTS.editor;
  const { idToken } = await signInAs(email);
  await setEditor(adminApp, email, true);
  await createAdminClient(LOCAL.api, () => Promise.resolve(idToken)).importCatalogue(catalogue, { dryRun: false });
}
