import { createCommandSchema } from '../schemas/common.js';
import { profileSchema, riderStateSchema } from '../schemas/rider.js';
import { updateProfile } from '../services/profile.js';
import { getRiderState } from '../services/riderState.js';
import { startTrial } from '../services/trial.js';

/** @type {import('./index.js').Route[]} */
export const riderRoutes = [
  {
    operationId: 'getRiderState',
    summary: 'Get the user, the current plan and its activities',
    method: 'get',
    path: '/v1/rider',
    status: 200,
    response: riderStateSchema,
    handle: (dependencies, { userId }) => getRiderState(dependencies, userId),
  },
  {
    operationId: 'updateProfile',
    summary: 'Change the given profile fields',
    method: 'patch',
    path: '/v1/profile',
    body: createCommandSchema({ profile: profileSchema.partial() }),
    status: 200,
    response: riderStateSchema,
    handle: (dependencies, { userId, body }) => updateProfile(dependencies, { userId, ...body }),
  },
  {
    operationId: 'startTrial',
    summary: 'Start the free trial',
    method: 'post',
    path: '/v1/subscription/trial',
    status: 200,
    response: riderStateSchema,
    errorCodes: ['trialAlreadyUsed'],
    handle: (dependencies, { userId }) => startTrial(dependencies, userId),
  },
];
