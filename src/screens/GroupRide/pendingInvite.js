import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { findInviteCodeInUrl } from '../../groupRide/inviteLinks';
import { useServices } from '../../platform/services';
import { selectIsAuthRestored, selectIsRideOpen } from '../../store';
import { inviteOpened, inviteReceived, selectPendingInviteCode } from '../../store/inviteSlice';

/** Stores the code of each invite link that opens the app. Each mount reads the launch link. */
export function InviteLinkListener() {
  const { links } = useServices();
  const dispatch = useDispatch();
  // Loading the cache would overwrite a code that is stored earlier.
  const isCacheLoaded = useSelector(selectIsAuthRestored);
  useEffect(() => {
    if (!isCacheLoaded) return undefined;
    function receiveUrl(url) {
      const code = url && findInviteCodeInUrl(url);
      if (code) dispatch(inviteReceived(code));
    }
    links.getInitialUrl().then(receiveUrl);
    return links.subscribe(receiveUrl);
  }, [dispatch, isCacheLoaded, links]);
  return null;
}

/** Opens the stored invite, unless a ride is open. Call it where the rider has a plan. */
export function usePendingInvite() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const inviteCode = useSelector(selectPendingInviteCode);
  const isRideOpen = useSelector(selectIsRideOpen);
  useEffect(() => {
    if (!inviteCode || isRideOpen) return;
    navigation.push('GroupInvite', { inviteCode });
    dispatch(inviteOpened());
  }, [dispatch, inviteCode, isRideOpen, navigation]);
}
