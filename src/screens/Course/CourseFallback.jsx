import { useNavigation } from '@react-navigation/native';
import Mountain from 'lucide-react-native/icons/mountain';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { BackHeader } from '../../components/Header';
import { MessageState } from '../../components/MessageState';
import { Screen } from '../../components/Screen';
import { selectIsAdaptationLocked } from '../../store';
import { QueryFallback } from '../Loading/QueryFallback';
import { CourseLockedState } from './CourseLockedState';
import { useGoalCourse } from './useGoalCourse';

const CARD_HEIGHTS = [40, 320, 200, 120];

/**
 * The screen of a course that is locked, deleted or not yet loaded.
 *
 * @param {{ courseId: string, query: object }} props
 */
export function CourseFallback({ courseId, query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLocked = useSelector(selectIsAdaptationLocked);
  const { isAttached, detachFromGoal } = useGoalCourse(courseId);

  function renderContent() {
    if (isLocked) return <CourseLockedState />;
    if (query.error?.code !== 'notFound') {
      return <QueryFallback query={query} heights={CARD_HEIGHTS} />;
    }
    // An undo can attach a course again after its deletion.
    return (
      <MessageState
        icon={Mountain}
        title={t('course.missing.title')}
        body={t('course.missing.body')}
      >
        <Button label={t('course.manage.all')} onPress={() => navigation.popTo('Courses')} />
        {isAttached ? (
          <Button variant="plain" label={t('course.goal.detach')} onPress={detachFromGoal} />
        ) : null}
      </MessageState>
    );
  }

  return (
    <Screen header={<BackHeader title={t('course.title')} onBack={navigation.goBack} />}>
      {renderContent()}
    </Screen>
  );
}
