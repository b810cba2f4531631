import { useNavigation } from '@react-navigation/native';
import FlagOff from 'lucide-react-native/icons/flag-off';
import Layers from 'lucide-react-native/icons/layers';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { List, ListRow } from '../../components/ListRow';
import { useGoalCourse } from './useGoalCourse';

/**
 * The goal's course must be detached before it can be deleted, so one row offers each in turn.
 *
 * @param {{ course: import('../../api').Schemas['Course'], onDelete: () => void }} props
 */
export function CourseActions({ course: { id: courseId, name }, onDelete }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAttached, detachFromGoal } = useGoalCourse(courseId);
  return (
    <Card isFlush>
      <List>
        <ListRow
          icon={Layers}
          title={t('course.manage.all')}
          subtitle={t('course.manage.allHint')}
          onPress={() => navigation.popTo('Courses')}
        />
        <ListRow
          icon={Pencil}
          title={t('course.manage.rename')}
          onPress={() => navigation.navigate('RenameCourse', { courseId, name })}
        />
        {isAttached ? (
          <ListRow
            icon={FlagOff}
            title={t('course.goal.detach')}
            subtitle={t('course.goal.detachHint')}
            onPress={detachFromGoal}
          />
        ) : (
          <ListRow icon={Trash} title={t('course.manage.delete')} onPress={onDelete} />
        )}
      </List>
    </Card>
  );
}
