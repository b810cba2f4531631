import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { describeApiError } from '../../api';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorText } from '../../components/ErrorText';
import { Sheet } from '../../components/Sheet';
import { useTask } from '../../hooks/useTask';

/**
 * Leaves a lobby. A host with guests can end the ride instead.
 *
 * @param {import('./Lobby').LobbyProps & { onEnd: () => void, onClose: () => void }} props
 */
export function LeaveSheet({ connection, ride, self, onEnd, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runTask, isBusy, error } = useTask();
  const hasGuests = self.isHost && ride.riders.length > 1;
  const hostBodyKey = hasGuests ? 'hostBody' : 'aloneBody';

  async function leaveRide() {
    await connection.send('leave');
    navigation.goBack();
  }

  return (
    <Sheet
      title={t('groupRide.leave.title')}
      body={t(`groupRide.leave.${self.isHost ? hostBodyKey : 'guestBody'}`)}
      onClose={onClose}
      footer={
        <>
          <Button fill variant="secondary" label={t('common.cancel')} onPress={onClose} />
          <Button
            fill
            variant="danger"
            label={t('groupRide.leave.confirm')}
            isBusy={isBusy}
            onPress={() => runTask(leaveRide)}
          />
        </>
      }
    >
      {error ? <ErrorText>{describeApiError(error)}</ErrorText> : null}
      {hasGuests ? (
        <Button isCompact variant="danger" label={t('groupRide.end.action')} onPress={onEnd} />
      ) : null}
    </Sheet>
  );
}

/**
 * @param {{ connection: import('../../groupRide/groupConnection').GroupConnection, onClose: () => void }} props
 */
export function EndGroupRideSheet({ connection, onClose }) {
  const { t } = useTranslation();
  const { runTask, isBusy, error } = useTask();
  return (
    <ConfirmSheet
      title={t('groupRide.end.title')}
      body={t('groupRide.end.body')}
      confirmLabel={t('groupRide.end.action')}
      isBusy={isBusy}
      onConfirm={() => runTask(() => connection.send('end').then(onClose))}
      onCancel={onClose}
    >
      {error ? <ErrorText>{describeApiError(error)}</ErrorText> : null}
    </ConfirmSheet>
  );
}
