import { useNavigation } from '@react-navigation/native';
import Mountain from 'lucide-react-native/icons/mountain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card';
import { List, ListRow } from '../../components/ListRow';
import { Touchable } from '../../components/Touchable';
import { selectPlan, selectSport } from '../../store';
import { spacing } from '../../theme';

/**
 * A card that ends in the way to the goal's course, or to the upload of one.
 *
 * @param {import('react-native').PressableProps} props For the part above, if there are children.
 */
export function GoalCourseCard({ children, ...touchableProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { courseId } = useSelector(selectPlan).settings.goalEvent;
  const openCourse = () =>
    courseId ? navigation.navigate('Course', { courseId }) : navigation.navigate('Courses');
  const hasCourses = useSelector(selectSport) === 'cycle';
  if (!hasCourses && !children) return null;
  return (
    <Card isFlush>
      <List>
        {children ? (
          <Touchable style={styles.content} {...touchableProps}>
            {children}
          </Touchable>
        ) : null}
        {hasCourses ? (
          <ListRow
            icon={Mountain}
            title={t('course.title')}
            subtitle={t(courseId ? 'course.entry.attached' : 'course.entry.none')}
            onPress={openCourse}
          />
        ) : null}
      </List>
    </Card>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.sm, paddingVertical: spacing.md } });
