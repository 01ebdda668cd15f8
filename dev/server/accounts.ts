import * as v from 'valibot';

export const TEST_ACCOUNTS = {
  learner: { email: 'learner@example.com', name: 'New learner', about: 'No history and no subscription' },
  subscriber: { email: 'subscriber@example.com', name: 'Subscriber', about: 'Three months of classes, yearly plan' },
  editor: { email: 'editor@example.com', name: 'Editor', about: 'May use the editors’ console' },
};

export const TestEmailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.regex(/^[\w.+-]{1,64}@example\.com$/, 'Use an address at example.com'),
);

/** What Google would say of the account. */
export function claimsOf(email: string) {
  const name = Object.values(TEST_ACCOUNTS).find((account) => account.email === email)?.name ?? 'Learner';
  return { sub: email, email, email_verified: true, name };
}
