import { countDaysBetween } from '@peakward/training';
import { createSelector } from '@reduxjs/toolkit';
import { toLocalDate } from '../../format';
import { selectPreferences, selectSubscriptionStatus, selectToday, selectUser } from '../../store';

/** Includes the day of the expiry. */
const DAY_COUNT_BEFORE_EXPIRY = 3;
const DAY_COUNT_AFTER_EXPIRY = 14;

/**
 * @typedef {object} ExpiryNotice
 * @property {string} id Differs by status and expiry, so that a dismissal hides no later notice.
 * @property {'trial' | 'active' | 'expired'} status
 * @property {string} expiryDate
 * @property {number} remainingDayCount 0 on `expiryDate`, and negative after it.
 */

/** @type {(state: object) => ExpiryNotice | null} */
export const selectExpiryNotice = createSelector(
  [selectUser, selectSubscriptionStatus, selectToday, selectPreferences],
  ({ subscriptionExpiresAt, willSubscriptionRenew }, status, today, preferences) => {
    if (!subscriptionExpiresAt) return null;

    const expiryDate = toLocalDate(subscriptionExpiresAt);
    const remainingDayCount = countDaysBetween(today, expiryDate);
    const isDue =
      status === 'expired'
        ? -remainingDayCount <= DAY_COUNT_AFTER_EXPIRY
        : !willSubscriptionRenew && remainingDayCount < DAY_COUNT_BEFORE_EXPIRY;
    const id = `${status}:${subscriptionExpiresAt}`;
    if (!isDue || id === preferences.dismissedExpiryNoticeId) return null;
    return { id, status, expiryDate, remainingDayCount };
  },
);
