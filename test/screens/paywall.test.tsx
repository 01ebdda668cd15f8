import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { act, screen, within } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';
import { signIn } from '../../src/state/actions/account';
import { createSubscription } from '../support/builders';
import { createFakeBilling } from '../support/fakeBilling';
import { createFakeServer } from '../support/fakeServer';
import { createReturningDevice, openApp, tap } from './support/openApp';

/** With an `entitlement`, the phone is signed in to the account that has it. */
async function createPhoneWithBilling({ entitlement, ...options } = {}) {
  const server = createFakeServer();
  const billing = createFakeBilling(server);
  if (entitlement) server.entitlements.set('learner', entitlement);
  const prepare = (store) => entitlement && store.dispatch(signIn());
  return { billing, phone: await createReturningDevice({ server, adapters: { billing }, prepare, ...options }) };
}

async function openPaywall(phone) {
  await openApp(phone);
  await tap(/Title of bedtime/);
}

const findPauseButton = () => screen.findByRole('button', { name: 'Pause' });

const DEFAULT_WINDOW = Dimensions.get('window');
beforeEach(() => Dimensions.set({ window: DEFAULT_WINDOW }));

describe('the plans', () => {
  it('state every price of the selected plan beside the button', async () => {
    const { phone } = await createPhoneWithBilling();
    await openPaywall(phone);
    expect(
      await screen.findByText(/^7 days free, then \$4.99 for the first month, then \$12.99 a month/),
    ).toBeOnTheScreen();
    await tap(/1 year/, 'radio');
    expect(screen.getByText(/^7 days free, then \$79.99 a year/)).toBeOnTheScreen();
  });

  it('omit the welcome price once the account has used it, even if the store offers it', async () => {
    const { phone } = await createPhoneWithBilling({
      entitlement: createSubscription({ status: 'expired', introUsed: true }),
    });
    await openPaywall(phone);
    expect(await screen.findAllByRole('radio')).toHaveLength(3);
    expect(screen.queryAllByText(/\$4.99/)).toEqual([]);
  });

  it('promise no trial that the store does not offer', async () => {
    const { phone, billing } = await createPhoneWithBilling();
    billing.setStatus('expired');
    await openPaywall(phone);
    expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
    expect(screen.queryAllByText(/days free/)).toEqual([]);
  });

  it('state the price of the monthly plan once on its card', async () => {
    const { phone } = await createPhoneWithBilling();
    await openPaywall(phone);
    const card = await screen.findByRole('radio', { name: /1 month/ });
    expect(within(card).getAllByText(/\$12.99/)).toHaveLength(1);
  });

  it.each([
    [568, '1 month'],
    [844, 'All the specials'],
  ])('in a window of height %i lead with "%s"', async (height, expectedText) => {
    const { phone } = await createPhoneWithBilling();
    await openPaywall(phone);
    await screen.findAllByRole('radio');
    act(() => Dimensions.set({ window: { ...DEFAULT_WINDOW, width: 320, height, fontScale: 1 } }));
    expect(screen.getAllByText(/^(1 month|All the specials)$/)[0]).toHaveTextContent(expectedText);
  });

  it('link to the configured terms', async () => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const { phone } = await createPhoneWithBilling({ links: { terms: 'https://example.com/terms' } });
    await openPaywall(phone);
    await tap('Terms of use', 'link');
    expect(openURL).toHaveBeenCalledWith('https://example.com/terms');
  });
});

describe('the checkout', () => {
  it('buys the selected plan and starts the class that was tapped', async () => {
    const { phone, billing } = await createPhoneWithBilling();
    await openPaywall(phone);
    await tap(/3 months/, 'radio');
    await tap('Start my free trial');
    expect(await findPauseButton()).toBeOnTheScreen();
    expect(billing.charges).toMatchObject([{ planId: 'm3' }]);
  });

  it('returns to Settings when it was opened from there', async () => {
    const { phone } = await createPhoneWithBilling();
    await openApp(phone);
    await tap('Settings');
    await tap(/Subscription/);
    await tap('Start my free trial');
    expect(await screen.findByText('Free trial until 8 March 2027')).toBeOnTheScreen();
  });

  it('tells an existing subscriber who signs in that there is no new charge', async () => {
    const { phone } = await createPhoneWithBilling();
    phone.server.entitlements.set('learner', createSubscription());
    await openPaywall(phone);
    await tap('Start my free trial');
    expect(await screen.findByText(/You already have Premium/)).toBeOnTheScreen();
  });

  it('reports a store that rejects', async () => {
    const { phone, billing } = await createPhoneWithBilling();
    billing.purchase = () => Promise.reject(new Error('The store is unreachable'));
    await openPaywall(phone);
    await tap('Start my free trial');
    expect(await screen.findByRole('alert')).toHaveTextContent(/The store couldn’t complete this/);
  });

  it('clears a failure when another plan is selected', async () => {
    const { phone, billing } = await createPhoneWithBilling();
    billing.purchaseOutcome = 'failed';
    await openPaywall(phone);
    await tap('Start my free trial');
    await screen.findByRole('alert');
    await tap(/1 year/, 'radio');
    expect(await screen.findByText(/^7 days free, then \$79.99 a year/)).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('starts the class once a pending purchase is approved', async () => {
    const { phone, billing } = await createPhoneWithBilling();
    billing.purchaseOutcome = 'pending';
    await openPaywall(phone);
    await tap('Start my free trial');
    expect(await screen.findByText('Your purchase is waiting')).toBeOnTheScreen();
    await act(async () => billing.approvePendingOrder());
    expect(await findPauseButton()).toBeOnTheScreen();
  });

  it('leads back to the plans from a pending purchase', async () => {
    const { phone, billing } = await createPhoneWithBilling();
    billing.purchaseOutcome = 'pending';
    await openPaywall(phone);
    await tap('Start my free trial');
    await tap('Back to the plans');
    expect(await screen.findAllByRole('radio')).toHaveLength(3);
  });

  it('is skipped when the account has just subscribed on another device', async () => {
    const { phone } = await createPhoneWithBilling({ entitlement: createSubscription({ status: 'expired' }) });
    await openApp(phone);
    phone.server.entitlements.set('learner', createSubscription());
    await tap(/Title of bedtime/);
    expect(await findPauseButton()).toBeOnTheScreen();
  });

  it('starts the class once an interrupted purchase is confirmed', async () => {
    const { phone, billing } = await createPhoneWithBilling();
    billing.onCharged = () => phone.setOnline(false);
    await openPaywall(phone);
    await tap('Start my free trial');
    expect(await screen.findByText(/Your purchase is safe/)).toBeOnTheScreen();
    await act(async () => phone.setOnline(true));
    expect(await findPauseButton()).toBeOnTheScreen();
  });

  it('reports that there is nothing to restore', async () => {
    const { phone } = await createPhoneWithBilling();
    await openPaywall(phone);
    await tap('Restore purchases');
    expect(await screen.findByRole('alert')).toHaveTextContent(/no active subscription/);
  });
});

describe('without plans', () => {
  it('shows the offline message until the connection returns', async () => {
    const { phone } = await createPhoneWithBilling();
    phone.online = false;
    await openPaywall(phone);
    expect(await screen.findByText('Connect to the internet to see the plans.')).toBeOnTheScreen();
    await act(async () => phone.setOnline(true));
    expect(await screen.findAllByRole('radio')).toHaveLength(3);
  });

  it('loads the plans again on Retry after the store has failed', async () => {
    const { phone, billing } = await createPhoneWithBilling();
    jest.spyOn(billing, 'getPlans').mockRejectedValueOnce(new Error('The store is unreachable'));
    await openPaywall(phone);
    await tap('Retry');
    expect(await screen.findAllByRole('radio')).toHaveLength(3);
  });

  it.each([
    ['onHold', /On hold/, 'Your subscription is on hold'],
    ['paused', /Paused/, 'Your subscription is paused'],
  ])('sends a subscriber who is %s to the store', async (suspension, settingsRow, title) => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const { phone } = await createPhoneWithBilling({
      entitlement: createSubscription({ status: 'expired', suspension }),
      links: { manageSubscription: `https://example.com/${suspension}` },
    });
    await openApp(phone);
    await tap('Settings');
    await tap(settingsRow);
    await screen.findByText(title);
    await tap('Manage subscription');
    expect(openURL).toHaveBeenCalledWith(`https://example.com/${suspension}`);
  });

  it('says that a build without billing has no Premium', async () => {
    await openPaywall(await createReturningDevice());
    expect(await screen.findByText('Premium isn’t available in this version')).toBeOnTheScreen();
  });

  it('asks a subscriber to reconnect, not to buy, after the three offline days', async () => {
    const { phone } = await createPhoneWithBilling({
      entitlement: createSubscription({ expiresAt: '2027-03-02T00:00:00.000Z' }),
    });
    phone.online = false;
    phone.clock.set('2027-03-06T00:00:00Z');
    await openApp(phone);
    await tap('Settings');
    await tap(/Subscription/);
    expect(await screen.findByText('Let’s check your subscription')).toBeOnTheScreen();
    expect(screen.queryAllByRole('radio')).toEqual([]);
  });
});
