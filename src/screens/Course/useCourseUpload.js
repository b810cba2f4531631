import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../../platform/services';
import { uploadCourse } from '../../store/courseActions';

/**
 * @typedef {object} CourseUpload
 * @property {string} [fileName]
 * @property {number} [share] Of the file that has been sent.
 * @property {{ code: string, facts: object }} [error]
 */

/**
 * Lets the rider pick a GPX file, uploads it, and opens the new course.
 *
 * @returns {{ upload: CourseUpload | null, pickCourse: () => Promise<void> }}
 */
export function useCourseUpload() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { filePicker } = useServices();
  const [upload, setUpload] = useState(null);

  async function pickCourse() {
    const [file] = await filePicker.pickFiles({ allowsMultiple: false }).catch(() => {
      setUpload({ error: { code: 'pickerFailed', facts: {} } });
      return [];
    });
    if (!file) return;

    const fileName = file.name;
    const reportProgress = (share) => setUpload({ fileName, share });
    const { data, error } = await dispatch(uploadCourse(file, reportProgress));
    setUpload(error ? { fileName, error } : null);
    if (data && navigation.isFocused()) navigation.navigate('Course', { courseId: data.id });
  }

  return { upload, pickCourse };
}
