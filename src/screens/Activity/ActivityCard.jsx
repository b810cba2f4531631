import { useNavigation } from '@react-navigation/native';
import Bike from 'lucide-react-native/icons/bike';
import Footprints from 'lucide-react-native/icons/footprints';
import { useSelector } from 'react-redux';
import { EntryCard } from '../../components/EntryCard';
import { Icon } from '../../components/Icon';
import { formatDistance, formatLoad } from '../../format';
import { selectRider } from '../../store';
import { getActivityColor, getActivityTitle } from './activityText';

/**
 * A ride in a list. A tap opens it.
 *
 * @param {{ activity: import('@peakward/training').Activity, isDone?: boolean }} props
 *   `isDone` adds a tick, to set it apart among planned sessions.
 */
export function ActivityCard({ activity, isDone }) {
  const navigation = useNavigation();
  const { units } = useSelector(selectRider);
  const distance = activity.distanceM ? formatDistance(activity.distanceM, units) : null;
  return (
    <EntryCard
      isDone={isDone}
      title={getActivityTitle(activity)}
      subtitle={[distance, formatLoad(activity)].filter(Boolean).join(' · ')}
      tint={getActivityColor(activity)}
      accessory={<Icon glyph={activity.sport === 'run' ? Footprints : Bike} color="secondary" />}
      onPress={() => navigation.navigate('Activity', { activityId: activity.id })}
    />
  );
}
