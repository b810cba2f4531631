import { useFocusEffect, useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { api } from '../../api';
import { ListRow } from '../../components/ListRow';
import { selectSport } from '../../store';

/** Opens group rides, or the rider's current one. A runner sees it only after accepting an invite. */
export function GroupRideRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isRunner = useSelector(selectSport) === 'run';
  const [loadMembership, { data }] = api.endpoints.getCurrentGroupRide.useLazyQuery();
  const ride = data?.membership?.ride;

  useFocusEffect(useCallback(() => void loadMembership(), [loadMembership]));

  if (isRunner && !ride) return null;
  return (
    <ListRow
      icon={Users}
      title={t('groupRide.title')}
      subtitle={t(`groupRide.row.${ride?.state ?? 'none'}`, { count: ride?.riders.length })}
      onPress={() =>
        ride
          ? navigation.navigate('GroupLobby', { rideId: ride.id })
          : navigation.navigate('GroupRide')
      }
    />
  );
}
