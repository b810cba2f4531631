import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flag from 'lucide-react-native/icons/flag';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { selectUser } from '../../store';
import { describeCourseSummary } from './courseText';
import { ProfileThumbnail } from './ProfileThumbnail';
import { useGoalCourse } from './useGoalCourse';

/**
 * A course in the list.
 *
 * @type {import('react').ComponentType<{ summary: import('../../api').Schemas['CourseSummary'] }>}
 */
export const CourseCard = memo(function CourseCard({ summary }) {
  const { id: courseId, name, distanceM, thumbnailAltitudesM } = summary;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { units } = useSelector(selectUser);
  const { isAttached } = useGoalCourse(courseId);
  return (
    <Card onPress={() => navigation.navigate('Course', { courseId })}>
      <Row gap="md">
        <Stack fill>
          <Text variant="rowTitle">{name}</Text>
          <Text variant="caption" color="secondary">
            {describeCourseSummary(summary, units)}
          </Text>
        </Stack>
        <Icon glyph={ChevronRight} color="secondary" size={18} />
      </Row>
      {isAttached ? (
        <Row>
          <Badge icon={Flag} label={t('course.goal.badge')} />
        </Row>
      ) : null}
      {thumbnailAltitudesM ? (
        <ProfileThumbnail distanceM={distanceM} altitudesM={thumbnailAltitudesM} height={64} />
      ) : null}
    </Card>
  );
});
