import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { courseApi } from '../../api/courseApi';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { Sheet } from '../../components/Sheet';
import { selectUser, toastShown } from '../../store';
import { describeCourseError } from './courseText';

/**
 * Asks before deleting a course, and stays open if the server does not delete it.
 *
 * @param {{ course: import('../../api').Schemas['Course'], onClose: () => void }} props
 */
export function DeleteCourseSheet({ course, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { units } = useSelector(selectUser);
  const [deleteCourse, { isLoading, error }] = courseApi.endpoints.deleteCourse.useMutation();

  async function confirmDeletion() {
    const result = await deleteCourse({ courseId: course.id });
    if (result.error) return;
    if (navigation.isFocused()) navigation.popTo('Courses');
    dispatch(toastShown('course.manage.deleted'));
  }

  return (
    <Sheet
      title={t('course.manage.deleteTitle', { name: course.name })}
      body={t('course.manage.deleteBody')}
      onClose={onClose}
      footer={
        <>
          <Button fill variant="secondary" label={t('common.cancel')} onPress={onClose} />
          <Button
            fill
            variant="danger"
            label={t('course.manage.deleteConfirm')}
            isBusy={isLoading}
            onPress={confirmDeletion}
          />
        </>
      }
    >
      {error ? <ErrorText>{describeCourseError(error, units)}</ErrorText> : null}
    </Sheet>
  );
}
