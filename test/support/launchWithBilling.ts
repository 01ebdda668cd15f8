import { onTestFinished } from 'vitest';
import { signIn, signOut } from '../../src/state/actions/account';
import { getCurrentPremiumAccess } from '../../src/state/actions/planningContext';
import { purchasePlan } from '../../src/state/actions/subscription';
import { selectUid } from '../../src/state/selectors/learner';
import { createFakeBilling } from './fakeBilling';
import { createFakeDevice, flushPromises } from './fakeDevice';
import { createFakeServer } from './fakeServer';
import { dispatchAndWait, launchApp } from './launchApp';

/** A device with a store account, which outlasts relaunches. Pass another's `server` and `billing` to share them. */
export async function launchWithBilling({
  server = createFakeServer(),
  billing = createFakeBilling(server),
  googleAccount = 'learner',
  signedIn = true,
  media = undefined,
} = {}) {
  const phone = Object.assign(createFakeDevice({ server, adapters: { billing, media } }), { googleAccount });
  const app = {
    server,
    billing,
    phone,
    store: await launchApp(phone),
    dispatch: (action) => dispatchAndWait(app.store, action),
    close: () => app.store.close(),
    async relaunch() {
      app.close();
      app.store = await launchApp(phone);
    },
    async returnToApp() {
      phone.setForeground(false);
      phone.setForeground(true);
      await flushPromises();
    },
    async switchAccount(name) {
      await app.dispatch(signOut());
      phone.googleAccount = name;
      await app.dispatch(signIn());
    },
    buyPlan: () => app.dispatch(purchasePlan(billing, 'm3')),
    getUid: () => app.store.select(selectUid),
    getEntitlement: () => app.store.services.serverData.getEntitlement(app.getUid()),
    getAccess: () => app.store.dispatch(getCurrentPremiumAccess()),
  };
  onTestFinished(app.close);
  if (signedIn) await app.dispatch(signIn());
  return app;
}
