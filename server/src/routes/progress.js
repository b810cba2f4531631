import { ftpHistorySchema, progressSchema, trainingHistorySchema } from '../schemas/progress.js';
import { getFtpHistory } from '../services/ftp.js';
import { getProgress, getTrainingHistory } from '../services/progress.js';

/** @type {import('./index.js').Route[]} */
export const progressRoutes = [
  {
    operationId: 'getTrainingHistory',
    summary: 'Summarize the stored rides, as the starting point of a plan',
    method: 'get',
    path: '/v1/training-history',
    status: 200,
    response: trainingHistorySchema,
    handle: (dependencies, { userId }) => getTrainingHistory(dependencies, userId),
  },
  {
    operationId: 'getFtpHistory',
    summary: 'List the FTP changes, oldest first, with an estimate that updateProfile can confirm',
    method: 'get',
    path: '/v1/ftp',
    status: 200,
    response: ftpHistorySchema,
    handle: (dependencies, { userId }) => getFtpHistory(dependencies, userId),
  },
  {
    operationId: 'getProgress',
    summary: 'Get the fitness before the plan, the power curves and the strength profile',
    method: 'get',
    path: '/v1/progress',
    status: 200,
    response: progressSchema,
    handle: (dependencies, { userId }) => getProgress(dependencies, userId),
  },
];
