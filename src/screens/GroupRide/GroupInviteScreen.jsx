import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { api } from '../../api';
import { Button } from '../../components/Button';
import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { selectIsOnline } from '../../store';
import { JoinFallback } from './JoinFallback';
import { ICON_BY_REFUSAL, RefusalState } from './RefusalState';
import { showGroupScreen } from './showGroupScreen';

/**
 * Accepts an invite and goes on to its lobby, or says why not.
 *
 * @param {{ navigation: object, route: { params: { inviteCode: string } } }} props
 */
export function GroupInviteScreen({ navigation, route }) {
  const { inviteCode } = route.params;
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  const [acceptInvite, { data, error }] = api.endpoints.acceptInvite.useMutation();
  const joinRide = useCallback(
    (leavesCurrentRide = false) => acceptInvite({ body: { inviteCode, leavesCurrentRide } }),
    [acceptInvite, inviteCode],
  );

  useEffect(() => {
    if (isOnline) joinRide();
  }, [isOnline, joinRide]);

  useEffect(() => {
    if (data) showGroupScreen(navigation, 'GroupLobby', { rideId: data.ride.id });
  }, [data, navigation]);

  const actionsByRefusal = {
    alreadyInGroupRide: (
      <>
        <Button label={t('groupRide.refusals.switch')} onPress={() => joinRide(true)} />
        <Button variant="plain" label={t('groupRide.refusals.stay')} onPress={navigation.goBack} />
      </>
    ),
    groupRideFull: (
      <>
        <Button label={t('common.retry')} onPress={joinRide} />
        <Button
          variant="plain"
          label={t('groupRide.refusals.open')}
          onPress={() => showGroupScreen(navigation, 'GroupRide')}
        />
      </>
    ),
    inviteNotFound: (
      <Button
        label={t('groupRide.refusals.checkCode')}
        onPress={() => navigation.popTo('GroupRide')}
      />
    ),
  };

  return (
    <Screen header={<BackHeader title={t('groupRide.title')} onBack={navigation.goBack} />}>
      {error?.code in ICON_BY_REFUSAL ? (
        <RefusalState code={error.code}>{actionsByRefusal[error.code]}</RefusalState>
      ) : (
        <JoinFallback error={error} onRetry={joinRide} />
      )}
    </Screen>
  );
}
