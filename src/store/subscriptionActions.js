import { mutateOnce } from '../api';
import { selectUserId } from './authSlice';
import { riderStateChanged, selectUser } from './riderSlice';
import { selectIsAdaptationLocked, selectSubscriptionStatus } from './selectors';
import { refreshRiderState } from './syncActions';

/** @typedef {'entitled' | 'cancelled' | 'pending' | 'nothingToRestore'} BillingOutcome */

const createError = (code, facts = {}) =>
  Object.assign(new Error(`Billing failed with code ${code}.`), { code, facts });

function callStore(request) {
  return request.catch((error) => {
    throw createError(error.code === 'timeout' ? 'storeTimeout' : 'storeFailed');
  });
}

// The rest of the server's answer does not include what still waits in the outbox.
const requestEntitlement = (operationId, body) => async (dispatch, getState) => {
  const { user } = await dispatch(mutateOnce(operationId, { body })).unwrap();
  if (user.id !== selectUserId(getState())) return;
  const { subscription, subscriptionExpiresAt, willSubscriptionRenew, isTrialAvailable } = user;
  const fields = { subscription, subscriptionExpiresAt, willSubscriptionRenew, isTrialAvailable };
  dispatch(riderStateChanged({ user: { ...selectUser(getState()), ...fields } }));
};

/**
 * Has the server verify a receipt. The thunk resolves to a `BillingOutcome`. Its error carries
 * `facts.receipt` while a retry can help, so that the rider is not sent to pay again.
 *
 * @param {string} receipt
 */
export const verifyReceipt = (receipt) => async (dispatch, getState) => {
  try {
    await dispatch(requestEntitlement('verifyPurchase', { receipt }));
  } catch (error) {
    if (error.code === 'purchasePending') return 'pending';
    throw createError(error.code, { ...error.facts, ...(!error.isRefusal && { receipt }) });
  }
  return selectIsAdaptationLocked(getState()) ? 'nothingToRestore' : 'entitled';
};

/** The thunk resolves to a `BillingOutcome`, or rejects with an `ApiError`. */
export const startTrial =
  () =>
  async (dispatch, _getState, { billing }) => {
    const { status, receipt } = await callStore(billing.startTrial());
    if (status !== 'purchased') return status;
    if (receipt) return dispatch(verifyReceipt(receipt));
    await dispatch(requestEntitlement('startTrial'));
    return 'entitled';
  };

/**
 * The thunk resolves to a `BillingOutcome`, or rejects with an `ApiError`.
 *
 * @param {string} planId
 */
export const purchasePlan =
  (planId) =>
  async (dispatch, _getState, { billing }) => {
    const { status, receipt } = await callStore(billing.purchase(planId));
    return status === 'purchased' ? dispatch(verifyReceipt(receipt)) : status;
  };

/** The thunk resolves to a `BillingOutcome`, or rejects with an `ApiError`. */
export const restorePurchases =
  () =>
  async (dispatch, getState, { billing }) => {
    const receipts = await callStore(billing.restore());
    const results = await Promise.allSettled(
      receipts.map((receipt) => dispatch(verifyReceipt(receipt))),
    );
    // A trial also entitles, but it is no purchase.
    if (selectSubscriptionStatus(getState()) === 'active') return 'entitled';
    const failure = results.find(({ reason }) => reason);
    if (failure) throw failure.reason;
    return 'nothingToRestore';
  };

/**
 * Takes in a change that the store reports by itself. After a failure, Restore repeats it.
 *
 * @param {string | null} receipt
 */
export const acceptEntitlementChange = (receipt) => async (dispatch) => {
  if (receipt) await Promise.allSettled([dispatch(verifyReceipt(receipt))]);
  await dispatch(refreshRiderState());
};
