import { PLAN_IDS } from '../../src/domain/entitlement';
import type { Language } from '../../src/domain/language';
import type { Plan } from '../../src/services/BillingService';
import { grantsWelcomePrice, PLAN_MONTHS, TRIAL_DAYS, type Subscription } from './subscription';

/** A real store prices by the buyer's country. Here the device's language stands in for it. */
const STOREFRONTS = {
  en: { locale: 'en-US', currency: 'USD', prices: { m1: 12.99, m3: 29.99, y1: 79.99 }, welcome: 4.99 },
  nl: { locale: 'nl-NL', currency: 'EUR', prices: { m1: 12.99, m3: 29.99, y1: 79.99 }, welcome: 4.99 },
  ru: { locale: 'ru-RU', currency: 'RUB', prices: { m1: 790, m3: 1790, y1: 4790 }, welcome: 290 },
};

export function listPlans(current: Subscription | null, language: Language): Plan[] {
  const { locale, currency, prices, welcome } = STOREFRONTS[language];
  const maximumFractionDigits = Number.isInteger(welcome) ? 0 : 2;
  const money = new Intl.NumberFormat(locale, { style: 'currency', currency, maximumFractionDigits });
  return PLAN_IDS.map((id) => ({
    id,
    price: money.format(prices[id]),
    pricePerMonth: money.format(prices[id] / PLAN_MONTHS[id]),
    trialDays: current ? 0 : TRIAL_DAYS,
    welcomePrice: grantsWelcomePrice(current, id) ? money.format(welcome) : null,
  }));
}
