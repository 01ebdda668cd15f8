import type { Switches } from '../sandbox';
import { page } from './page';
import type { SubscriptionStatus } from './subscription';

const OUTCOMES: Record<Switches['purchaseOutcome'], string> = {
  purchased: 'Go through',
  pending: 'Wait for approval',
  cancelled: 'Are cancelled by the buyer',
  failed: 'Fail',
};

const FAULTS: Record<Exclude<keyof Switches, 'purchaseOutcome'>, string> = {
  brokenVideo: 'Video streams fail',
  brokenVoice: 'Voice streams fail',
  diskFull: 'The disk is full',
  notificationsDenied: 'Notifications are denied',
};

const STATUSES: Record<SubscriptionStatus, string> = {
  trial: 'Trial',
  intro: 'Welcome month',
  active: 'Active',
  grace: 'Grace period',
  onHold: 'On hold',
  paused: 'Paused',
  expired: 'Expired',
  purged: 'Expired 60 days ago',
  refunded: 'Refunded',
};

function renderEach(labels: Record<string, string>, render: (key: string, label: string) => string): string {
  return Object.entries(labels)
    .map(([key, label]) => render(key, label))
    .join('');
}

export const CONTROL_PAGE = page(
  'Stand-in controls',
  `<p>Make the store, the media and the device behave as they sometimes do.</p>
  <p id="problem" role="alert" hidden>The stand-in server did not answer. Is <code>npm run dev</code> running?</p>
  <section class="card">
    <h2>Subscription</h2>
    <p id="subscription" role="status"></p>
    <div class="choices">${renderEach(STATUSES, (key, label) => `<button name="status" value="${key}">${label}</button>`)}</div>
    <div class="choices">
      <button id="renew" class="primary">Renew now</button>
      <button id="forget">Become a new buyer</button>
    </div>
    <small>The app sees a change when you reload it, or open Settings or the paywall.</small>
  </section>
  <section class="card">
    <h2>Pending purchase</h2>
    <p id="pending" role="status"></p>
    <div class="choices">
      <button id="approve" class="primary">Approve</button>
      <button id="decline">Decline</button>
    </div>
  </section>
  <section class="card" role="radiogroup" aria-labelledby="purchases">
    <h2 id="purchases">Purchases</h2>
    ${renderEach(OUTCOMES, (key, label) => `<label><input type="radio" name="purchaseOutcome" value="${key}" />${label}</label>`)}
  </section>
  <section class="card">
    <h2>Faults</h2>
    ${renderEach(FAULTS, (key, label) => `<label><input type="checkbox" name="${key}" />${label}</label>`)}
  </section>
  <section class="card"><h2>Mail</h2><div id="mail"></div></section>
  <script type="module" src="/pages/control.js"></script>`,
);
