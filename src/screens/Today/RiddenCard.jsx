import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useSelector } from 'react-redux';
import { getActivityName } from '../../coach';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useSportTranslation } from '../../hooks/useSportTranslation';
import { selectActivitySession, selectPlan } from '../../store';
import { ActivityStats } from '../Activity/ActivityStats';
import { getActivityTitle } from '../Activity/activityText';

/**
 * A ride done today, named after the session that it completed.
 *
 * @param {{ activity: import('@peakward/training').Activity }} props
 */
export function RiddenCard({ activity }) {
  const { t } = useSportTranslation(activity.sport);
  const navigation = useNavigation();
  const session = useSelector((state) => selectActivitySession(state, activity.id));
  const { goalEvent } = useSelector(selectPlan).settings;

  return (
    <Card>
      <Touchable onPress={() => navigation.navigate('Activity', { activityId: activity.id })}>
        <Row gap="md">
          <Stack gap="xs" fill>
            <Text variant="eyebrow" color="good">
              {t(session ? 'today.done' : 'today.ridden')}
            </Text>
            <Text variant="heading">
              {session ? getActivityName(session, goalEvent) : getActivityTitle(activity)}
            </Text>
          </Stack>
          <Icon glyph={CircleCheck} color="good" size={32} />
        </Row>
      </Touchable>
      <ActivityStats activity={activity} />
    </Card>
  );
}
