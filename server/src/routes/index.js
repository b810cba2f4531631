import { accountRoutes } from './account.js';
import { activityRoutes } from './activities.js';
import { authRoutes } from './auth.js';
import { coachRoutes } from './coach.js';
import { connectionRoutes } from './connections.js';
import { courseRoutes } from './courses.js';
import { gameRunRoutes } from './gameRuns.js';
import { groupRideRoutes } from './groupRides.js';
import { healthRoutes } from './health.js';
import { healthWorkoutRoutes } from './healthWorkouts.js';
import { importRoutes } from './imports.js';
import { passkeyRoutes } from './passkeys.js';
import { planRoutes } from './plans.js';
import { progressRoutes } from './progress.js';
import { raceRoutes } from './races.js';
import { recoveryRoutes } from './recovery.js';
import { riderRoutes } from './rider.js';
import { sessionRoutes } from './sessions.js';
import { subscriptionRoutes } from './subscription.js';

/**
 * One declaration, from which both the Express route and its OpenAPI operation are built.
 *
 * @typedef {object} Route
 * @property {string} operationId
 * @property {string} summary
 * @property {'get' | 'post' | 'patch' | 'delete'} method
 * @property {string} path In OpenAPI syntax: `/v1/plans/{planId}`.
 * @property {boolean} [isPublic] A route requires a bearer token unless this is true.
 * @property {number} [hourlyLimitPerClient]
 * @property {import('zod').ZodObject} [params]
 * @property {import('zod').ZodObject} [query]
 * @property {import('zod').ZodObject} [body]
 * @property {number} [maxBodyBytes] For a JSON `body` that may exceed the default limit.
 * @property {number} [maxUploadBytes] Makes the body a file, which the handler gets as `upload`.
 * @property {number} status Of a successful response.
 * @property {import('zod').ZodType} [response]
 * @property {string} [downloadType] The media type of a response for which `handle` gives a `Download`.
 * @property {string[]} [errorCodes] Besides `invalidRequest`, `unauthorized` and `internalError`.
 * @property {(dependencies: import('../types.js').Dependencies, input: RouteInput) => Promise<unknown>} handle
 */

/**
 * The validated parts of a request. A public route has no `userId` and no `token`.
 *
 * @typedef {{
 *   userId?: string, token?: string, params?: object, query?: object, body?: object, upload?: Buffer
 * }} RouteInput
 */

/** @typedef {{ fileName: string, stream: import('node:stream').Readable }} Download */

/** @type {Route[]} */
export const ROUTES = [
  ...healthRoutes,
  ...authRoutes,
  ...passkeyRoutes,
  ...accountRoutes,
  ...subscriptionRoutes,
  ...riderRoutes,
  ...planRoutes,
  ...sessionRoutes,
  ...activityRoutes,
  ...gameRunRoutes,
  ...importRoutes,
  ...courseRoutes,
  ...progressRoutes,
  ...raceRoutes,
  ...recoveryRoutes,
  ...healthWorkoutRoutes,
  ...coachRoutes,
  ...connectionRoutes,
  ...groupRideRoutes,
];
