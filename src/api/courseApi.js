import { api, RIDER_DATA_TAG } from '.';

export const COURSE_LIST_TAG = 'CourseList';
const COURSE_TAG = 'Course';

/** A course that was opened once stays readable without a connection while the app is running. */
const COURSE_RETENTION_S = 7 * 24 * 3600;

const getCourseTag = ({ courseId }) => ({ type: COURSE_TAG, id: courseId });

const invalidatesCourse = {
  invalidatesTags: (_data, error, args) => (error ? [] : [COURSE_LIST_TAG, getCourseTag(args)]),
};

/** The API, with the cache rules of courses. */
export const courseApi = api.enhanceEndpoints({
  addTagTypes: [COURSE_LIST_TAG, COURSE_TAG],
  endpoints: {
    listCourses: { providesTags: [COURSE_LIST_TAG, RIDER_DATA_TAG] },
    getCourse: {
      keepUnusedDataFor: COURSE_RETENTION_S,
      // A course that failed to load is tried again after the next sync.
      providesTags: (_data, error, args) => [error ? RIDER_DATA_TAG : getCourseTag(args)],
    },
    renameCourse: invalidatesCourse,
    deleteCourse: invalidatesCourse,
  },
});
