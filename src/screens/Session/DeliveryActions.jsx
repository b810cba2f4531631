import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { describeApiError } from '../../api';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { Row } from '../../components/Stack';
import { useTask } from '../../hooks/useTask';
import { selectIsAdaptationLocked, selectRider, sendSession } from '../../store';

/**
 * The ways to take a session elsewhere: to a linked bike computer, or as a file.
 *
 * @param {{ session: import('@peakward/training').Session }} props
 */
export function DeliveryActions({ session }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const rider = useSelector(selectRider);
  const isLocked = useSelector(selectIsAdaptationLocked);
  const { runTask, isBusy, error } = useTask();
  const isSent = session.status === 'sent';

  async function send() {
    const result = await runTask(() => dispatch(sendSession(session.id)));
    if (result.error?.code === 'noDeviceLinked')
      navigation.navigate('Connections', { needsDevice: true });
  }

  function openExport() {
    const nextRoute = { name: 'Export', params: { sessionId: session.id } };
    if (isLocked) navigation.navigate('Paywall', { feature: 'export', nextRoute });
    else navigation.navigate(nextRoute.name, nextRoute.params);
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
          onPress={send}
        />
        <Button
          fill
          isCompact
          variant="secondary"
          icon={Share}
          label={t('export.open')}
          onPress={openExport}
        />
      </Row>
      {error && error.code !== 'noDeviceLinked' ? (
        <ErrorText>{describeApiError(error, rider)}</ErrorText>
      ) : null}
    </>
  );
}
