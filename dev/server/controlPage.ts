import type { Switches } from '../sandbox';
import { page } from './page';
import type { SubscriptionStatus } from './subscription';

const OUTCOMES: Record<Switches['purchaseOutcome'], string> = {
  purchased: 'Go through',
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
  expired: 'Expired',
  refunded: 'Refunded',
};

function each(labels: Record<string, string>, markup: (key: string, label: string) => string): string {
  return Object.entries(labels)
    .map(([key, label]) => markup(key, label))
    .join('');
}

export const CONTROL_PAGE = page(
  'Stand-in controls',
  `<p>Make the store, the media and the device behave as they sometimes do.</p>
  <p id="problem" role="alert" hidden>The stand-in server did not answer. Is <code>npm run dev</code> running?</p>
  <section class="card">
    <h2>Subscription</h2>
    <p id="subscription" role="status"></p>
    <div class="choices">${each(STATUSES, (key, label) => `<button name="status" value="${key}">${label}</button>`)}</div>
    <div class="choices">
      <button id="renew" class="primary">Renew now</button>
      <button id="forget">Become a new buyer</button>
    </div>
    <small>Reload the app to see a change. If the app did not make the purchase, tap “Restore purchases”.</small>
  </section>
  <section class="card" role="radiogroup" aria-labelledby="purchases">
    <h2 id="purchases">Purchases</h2>
    ${each(OUTCOMES, (key, label) => `<label><input type="radio" name="purchaseOutcome" value="${key}" />${label}</label>`)}
  </section>
  <section class="card">
    <h2>Faults</h2>
    ${each(FAULTS, (key, label) => `<label><input type="checkbox" name="${key}" />${label}</label>`)}
  </section>
  <section class="card"><h2>Mail</h2><div id="mail"></div></section>
  <script type="module" src="/pages/control.js"></script>`,
);
