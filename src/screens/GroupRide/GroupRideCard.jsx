import { useFocusEffect, useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { api } from '../../api';
import { ListRow } from '../../components/ListRow';
import { selectPlan } from '../../store';

/** The way into group rides, and back into the one that the rider is in. */
export function GroupRideCard() {
  const isRunner = useSelector((state) => selectPlan(state).settings.sport === 'run');
  return isRunner ? null : <CyclistCard />;
}

function CyclistCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [loadMembership, { data }] = api.endpoints.getCurrentGroupRide.useLazyQuery();
  const ride = data?.membership?.ride;

  useFocusEffect(useCallback(() => void loadMembership(), [loadMembership]));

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
