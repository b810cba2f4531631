import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectSubscriptionStatus, verifyReceipt } from '../../store';

const IDLE = { isBusy: false, outcome: null, error: null, action: null };

/**
 * Runs a trial, a purchase or a restore, and keeps what a retry needs.
 *
 * @param {() => void} onEntitled
 * @returns {{
 *   isBusy: boolean, isPaid: boolean, error: object | null,
 *   outcome: import('../../store/subscriptionActions').BillingOutcome | null,
 *   runAction: (action: Function) => Promise<void>, retryAction: () => Promise<void>, reset: () => void
 * }} `isPaid` means that the store took the payment, and `error` is the server's.
 */
export function useBillingTask(onEntitled) {
  const dispatch = useDispatch();
  const [{ action: failedAction, ...state }, setState] = useState(IDLE);

  // The store reports a pending or timed-out purchase by itself once it has been paid.
  const isSubscribed = useSelector(selectSubscriptionStatus) === 'active';
  const isPaidLate = isSubscribed && !state.isBusy && state.outcome !== 'entitled';
  const reportEntitled = useEffectEvent(onEntitled);
  useEffect(() => {
    if (isPaidLate) reportEntitled();
  }, [isPaidLate]);

  async function runAction(action) {
    setState({ ...IDLE, isBusy: true });
    try {
      const outcome = await dispatch(action);
      setState({ ...IDLE, outcome });
      if (outcome === 'entitled') onEntitled();
    } catch (error) {
      // A rider who has paid must not be sent to the store again.
      const receipt = error.facts?.receipt;
      setState({ ...IDLE, error, action: receipt ? verifyReceipt(receipt) : action });
    }
  }

  return {
    ...state,
    isPaid: Boolean(state.error?.facts?.receipt),
    runAction,
    retryAction: () => runAction(failedAction),
    resetTask: () => setState(IDLE),
  };
}
