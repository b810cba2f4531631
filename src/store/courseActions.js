import { LIMITS } from '@peakward/training';
import { nanoid } from '@reduxjs/toolkit';
import { uploadFile } from '../api';
import { COURSE_LIST_TAG, courseApi } from '../api/courseApi';

/**
 * @param {import('../platform/services').PickedFile} file
 * @param {(share: number) => void} onProgress
 * @returns {Function} A thunk that resolves to `{ data }`, the new course, or to `{ error }`.
 */
export const uploadCourse = (file, onProgress) => async (dispatch) => {
  if (file.sizeBytes > LIMITS.courseFileBytes.max) {
    return { error: { code: 'fileTooLarge', facts: {} } };
  }
  const courseId = nanoid();
  const path = `/v1/courses?${new URLSearchParams({ courseId, fileName: file.name })}`;
  const answer = await dispatch(uploadFile(path, file, onProgress));
  if (answer.data) {
    await dispatch(courseApi.util.upsertQueryData('getCourse', { courseId }, answer.data));
  }
  // The course may also have been stored when only the answer was lost.
  dispatch(courseApi.util.invalidateTags([COURSE_LIST_TAG]));
  return answer;
};
