import { TEST_ACCOUNTS } from './accounts';
import { page } from './page';

const accountButtons = Object.values(TEST_ACCOUNTS).map(
  ({ email, name, about }) =>
    `<button class="account" name="email" value="${email}"><b>${name}</b> <small>${about}</small></button>`,
);

// A form with no action posts to the page's own address, query and all.
export const SIGN_IN_PAGE = page(
  'Choose a test account',
  `<p>This page stands in for Google while you develop Aplomb.</p>
  <form method="post" class="card">${accountButtons.join('')}</form>
  <form method="post" class="card">
    <label for="email">Or any address at example.com</label>
    <input id="email" name="email" type="email" required pattern=".+@example\\.com" title="An address at example.com" />
    <button class="primary">Continue</button>
  </form>`,
);
