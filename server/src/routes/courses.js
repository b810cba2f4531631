import { LIMITS } from '@peakward/training';
import { z } from 'zod';
import { commandIdSchema, nameSchema, printableTextSchema } from '../schemas/common.js';
import { courseListSchema, courseSchema } from '../schemas/course.js';
import {
  createCourse,
  deleteCourse,
  getCourse,
  listCourses,
  renameCourse,
} from '../services/courses.js';

const MAX_FILE_NAME_LENGTH = 255;

const courseKeySchema = z.object({ courseId: commandIdSchema });

/** @type {import('./index.js').Route[]} */
export const courseRoutes = [
  {
    operationId: 'createCourse',
    summary: 'Upload a GPX file as a course; a repeated courseId changes nothing',
    method: 'post',
    path: '/v1/courses',
    query: courseKeySchema.extend({ fileName: printableTextSchema.max(MAX_FILE_NAME_LENGTH) }),
    maxUploadBytes: LIMITS.courseFileBytes.max,
    status: 201,
    response: courseSchema,
    errorCodes: ['fileTooLarge', 'invalidCourseFile', 'tooManyCourses'],
    handle: (dependencies, { userId, query, upload }) =>
      createCourse(dependencies, { userId, ...query, upload }),
  },
  {
    operationId: 'listCourses',
    summary: "List the rider's courses, newest first",
    method: 'get',
    path: '/v1/courses',
    status: 200,
    response: courseListSchema,
    handle: (dependencies, { userId }) => listCourses(dependencies, userId),
  },
  {
    operationId: 'getCourse',
    summary: 'Get a course with its profile, route and climbs',
    method: 'get',
    path: '/v1/courses/{courseId}',
    params: courseKeySchema,
    status: 200,
    response: courseSchema,
    errorCodes: ['notFound'],
    handle: (dependencies, { userId, params }) => getCourse(dependencies, { userId, ...params }),
  },
  {
    operationId: 'renameCourse',
    summary: 'Rename a course',
    method: 'patch',
    path: '/v1/courses/{courseId}',
    params: courseKeySchema,
    body: z.object({ name: nameSchema.regex(/\S/) }),
    status: 200,
    response: courseSchema,
    errorCodes: ['notFound'],
    handle: (dependencies, { userId, params, body }) =>
      renameCourse(dependencies, { userId, ...params, ...body }),
  },
  {
    operationId: 'deleteCourse',
    summary: 'Delete a course that is not attached to the upcoming goal',
    method: 'delete',
    path: '/v1/courses/{courseId}',
    params: courseKeySchema,
    status: 204,
    errorCodes: ['courseInUse'],
    handle: (dependencies, { userId, params }) => deleteCourse(dependencies, { userId, ...params }),
  },
];
