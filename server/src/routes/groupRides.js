import { z } from 'zod';
import { inviteCodeSchema, membershipSchema, sessionChoiceSchema } from '../schemas/groupRide.js';
import {
  acceptInvite,
  createGroupRide,
  getCurrentGroupRide,
} from '../services/groupRideInvites.js';

/** @type {import('./index.js').Route[]} */
export const groupRideRoutes = [
  {
    operationId: 'createGroupRide',
    summary: 'Open a lobby, or get the open group ride that the rider is in',
    method: 'post',
    path: '/v1/group-rides',
    hourlyLimitPerClient: 120,
    body: z.object({ session: sessionChoiceSchema }),
    status: 200,
    response: membershipSchema,
    errorCodes: ['notFound', 'planReplaced', 'sessionNotRideable', 'rateLimited'],
    handle: (dependencies, { userId, body }) => createGroupRide(dependencies, userId, body),
  },
  {
    operationId: 'getCurrentGroupRide',
    summary: 'Get the open group ride that the rider is in, if any',
    method: 'get',
    path: '/v1/group-rides/current',
    status: 200,
    response: z.object({ membership: membershipSchema.or(z.null()) }),
    handle: (dependencies, { userId }) => getCurrentGroupRide(dependencies, userId),
  },
  {
    operationId: 'acceptInvite',
    summary: 'Become a rider of the group ride that has this invite code',
    method: 'post',
    path: '/v1/group-rides/riders',
    hourlyLimitPerClient: 120,
    body: z.object({ inviteCode: inviteCodeSchema, leavesCurrentRide: z.boolean().optional() }),
    status: 200,
    response: membershipSchema,
    errorCodes: [
      'inviteNotFound',
      'alreadyInGroupRide',
      'groupRideFull',
      'groupRideEnded',
      'inviteExpired',
      'rateLimited',
    ],
    handle: (dependencies, { userId, body }) => acceptInvite(dependencies, userId, body),
  },
];
