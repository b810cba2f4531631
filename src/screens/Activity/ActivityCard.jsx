import { useNavigation } from '@react-navigation/native';
import Bike from 'lucide-react-native/icons/bike';
import { useTranslation } from 'react-i18next';
import { EntryCard } from '../../components/EntryCard';
import { Icon } from '../../components/Icon';
import { formatLoad } from '../../format';
import { getKindColor } from '../../theme';

const KIND_BY_RIDE_TYPE = { hard: 'threshold', long: 'long', easy: 'endurance' };

/**
 * A ride in a list. A tap opens it.
 *
 * @param {{ activity: import('@peakward/training').Activity }} props
 */
export function ActivityCard({ activity }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EntryCard
      isDone
      title={t(`ride.types.${activity.rideType}`)}
      subtitle={t('ride.ridden', { load: formatLoad(activity) })}
      tint={getKindColor(KIND_BY_RIDE_TYPE[activity.rideType])}
      accessory={<Icon glyph={Bike} color="secondary" />}
      onPress={() => navigation.navigate('Activity', { activityId: activity.id })}
    />
  );
}
