import { TRIAL_DAY_COUNT } from '@peakward/training';
import { t } from '../../i18n';

/**
 * @typedef {object} Offer
 * @property {string | null} planId Null for the trial.
 * @property {string} title
 * @property {string} subtitle
 * @property {string} priceText
 * @property {string} [badge]
 * @property {string} action The label of the button that takes it.
 * @property {string} terms
 */

const MONTHS_PER_YEAR = 12;

function describeSaving(plan, plans) {
  const monthly = plans.find(({ period }) => period === 'month');
  if (plan.period !== 'year' || !monthly) return undefined;
  const savingPct = Math.floor(100 * (1 - plan.price / (monthly.price * MONTHS_PER_YEAR)));
  return savingPct > 0 ? t('paywall.saving', { savingPct }) : undefined;
}

function describeOffer(key, values) {
  const parts = ['title', 'subtitle', 'action', 'terms'];
  return Object.fromEntries(
    parts.map((part) => [part, t(`paywall.offers.${key}.${part}`, values)]),
  );
}

/**
 * @param {import('../../platform/accountServices').BillingPlan[]} plans
 * @param {boolean} isTrialAvailable
 * @returns {Offer[]} The trial first.
 */
export function listOffers(plans, isTrialAvailable) {
  const trial = {
    ...describeOffer('trial', { dayCount: TRIAL_DAY_COUNT }),
    planId: null,
    priceText: t('paywall.free'),
  };
  const paidOffers = plans.map((plan) => ({
    ...describeOffer(plan.period, { price: plan.priceText }),
    planId: plan.id,
    priceText: plan.priceText,
    badge: describeSaving(plan, plans),
  }));
  return isTrialAvailable ? [trial, ...paidOffers] : paidOffers;
}
