import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';

/**
 * Opens group rides, or the rider's current one.
 *
 * @param {{ ride?: object }} props
 */
export function GroupRideRow({ ride }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
