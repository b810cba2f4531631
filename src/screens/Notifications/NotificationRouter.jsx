import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { useServices } from '../../platform/services';
import {
  acceptEntitlementChange,
  refreshRiderState,
  selectIsRideOpen,
  selectSessionById,
} from '../../store';

/** Acts on what reaches a rider with a plan from outside the app: reminders, push and the store. */
export function NotificationRouter() {
  const { billing, notifications, push } = useServices();
  const navigation = useNavigation();
  const { dispatch, getState } = useStore();

  useEffect(() => {
    function openScreen(name, params) {
      if (!selectIsRideOpen(getState())) navigation.navigate(name, params, { pop: true });
    }

    const unsubscribers = [
      billing.onEntitlementChange((receipt) => dispatch(acceptEntitlementChange(receipt))),
      notifications.onReminderOpen((sessionId) => {
        // A replan may have removed the session since the reminder appeared.
        if (selectSessionById(getState(), sessionId)) openScreen('Session', { sessionId });
        else openScreen('Tabs', { screen: 'Today' });
      }),
      push.onMessage(({ isOpened }) => {
        // The sync shows the changes with their reasons.
        dispatch(refreshRiderState());
        if (isOpened) openScreen('Tabs', { screen: 'Plan' });
      }),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [billing, dispatch, getState, navigation, notifications, push]);

  return null;
}
