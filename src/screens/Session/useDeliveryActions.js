import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { describeApiError } from '../../api';
import { useTask } from '../../hooks/useTask';
import { selectIsAdaptationLocked, selectRider, sendSession } from '../../store';

/**
 * @typedef {{ icon: import('react').ComponentType, label: string, isBusy?: boolean, onPress: () => void }} Action
 *   The props of a button.
 */

/**
 * Sends a session to a linked bike computer or, without one, opens Connections.
 *
 * @param {import('@peakward/training').Session} session
 * @returns {{ sendAction: Action, errorMessage: string | null }}
 */
export function useSendAction(session) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const rider = useSelector(selectRider);
  const { runTask, isBusy, error } = useTask();
  const isSent = session.status === 'sent';

  async function sendToDevice() {
    const result = await runTask(() => dispatch(sendSession(session.id)));
    if (result.error?.code === 'noDeviceLinked') {
      navigation.navigate('Connections', { needsDevice: true });
    }
  }

  return {
    sendAction: {
      icon: isSent ? CircleCheck : Send,
      label: t(isSent ? 'export.sent' : 'export.send'),
      isBusy,
      onPress: sendToDevice,
    },
    errorMessage: error && error.code !== 'noDeviceLinked' ? describeApiError(error, rider) : null,
  };
}

/**
 * Opens the export of a session as a workout file or, for a free rider, the paywall.
 *
 * @param {string} sessionId
 * @returns {Action}
 */
export function useExportAction(sessionId) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLocked = useSelector(selectIsAdaptationLocked);

  function openExport() {
    const nextRoute = { name: 'Export', params: { sessionId } };
    if (isLocked) navigation.navigate('Paywall', { feature: 'export', nextRoute });
    else navigation.navigate(nextRoute.name, nextRoute.params);
  }

  return { icon: Share, label: t('export.open'), onPress: openExport };
}
