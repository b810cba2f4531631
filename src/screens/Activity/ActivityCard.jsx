import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { EntryCard } from '../../components/EntryCard';
import { Icon } from '../../components/Icon';
import { ICON_BY_SPORT } from '../../components/sportIcons';
import { formatDistance, formatDuration, formatLoad, formatPace } from '../../format';
import { selectRider } from '../../store';
import { getActivityColor, getActivityTitle } from './activityText';

function listDetails(activity, units) {
  const { sport, distanceM, durationS } = activity;
  if (!distanceM) return [formatLoad(activity)];
  const distance = formatDistance(distanceM, units, sport);
  if (sport !== 'run') return [distance, formatLoad(activity)];
  return [distance, formatDuration(durationS), formatPace(durationS / (distanceM / 1000), units)];
}

/**
 * A ride in a list. A tap opens it.
 *
 * @param {{ activity: import('@peakward/training').Activity, isDone?: boolean }} props
 *   `isDone` adds a tick, to set it apart among planned sessions.
 */
export function ActivityCard({ activity, isDone }) {
  const navigation = useNavigation();
  const { units } = useSelector(selectRider);
  return (
    <EntryCard
      isDone={isDone}
      title={getActivityTitle(activity)}
      subtitle={listDetails(activity, units).join(' · ')}
      tint={getActivityColor(activity)}
      accessory={<Icon glyph={ICON_BY_SPORT[activity.sport]} color="secondary" />}
      onPress={() => navigation.navigate('Activity', { activityId: activity.id })}
    />
  );
}
