import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { describeApiError } from '../../api';
import { Button, IconButton } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { Row } from '../../components/Stack';
import { useTask } from '../../hooks/useTask';
import { selectIsAdaptationLocked, selectRider, sendSession } from '../../store';

/**
 * The button that sends a session to a linked bike computer, with its children beside it.
 *
 * @param {{ session: import('@peakward/training').Session, children?: import('react').ReactNode }} props
 */
export function SendRow({ session, children }) {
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

  return (
    <>
      <Row gap="sm" wrap>
        <Button
          fill
          isCompact
          variant="secondary"
          icon={isSent ? CircleCheck : Send}
          label={t(isSent ? 'export.sent' : 'export.send')}
          isBusy={isBusy}
          onPress={sendToDevice}
        />
        {children}
      </Row>
      {error && error.code !== 'noDeviceLinked' ? (
        <ErrorText>{describeApiError(error, rider)}</ErrorText>
      ) : null}
    </>
  );
}

/**
 * Opens the export of a session as a workout file or, for a free rider, the paywall.
 *
 * @param {{ sessionId: string }} props
 */
export function ExportButton({ sessionId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLocked = useSelector(selectIsAdaptationLocked);

  function openExport() {
    const nextRoute = { name: 'Export', params: { sessionId } };
    if (isLocked) navigation.navigate('Paywall', { feature: 'export', nextRoute });
    else navigation.navigate(nextRoute.name, nextRoute.params);
  }

  return (
    <IconButton variant="secondary" icon={Share} label={t('export.open')} onPress={openExport} />
  );
}
