import { createCommandSchema } from '../schemas/common.js';
import { profileSchema, riderStateSchema } from '../schemas/rider.js';
import { updateProfile } from '../services/profile.js';
import { getRiderState } from '../services/riderState.js';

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
];
