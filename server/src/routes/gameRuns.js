import { z } from 'zod';
import { createCommandSchema, entityIdSchema } from '../schemas/common.js';
import { gameRunInputSchema, gameRunSchema, guessSchema } from '../schemas/gameRun.js';
import { riderStateSchema } from '../schemas/rider.js';
import { getGameRun, saveGameGuess, saveGameRun } from '../services/gameRuns.js';

/** @type {import('./index.js').Route[]} */
export const gameRunRoutes = [
  {
    operationId: 'getGameRun',
    summary: "Get the game of a ride, if it had one; runId may be the id of the ride's activity",
    method: 'get',
    path: '/v1/game-runs/{runId}',
    params: z.object({ runId: entityIdSchema }),
    status: 200,
    response: z.object({ gameRun: gameRunSchema.or(z.null()) }),
    handle: (dependencies, { userId, params }) => getGameRun(dependencies, { userId, ...params }),
  },
  {
    operationId: 'saveGameRun',
    summary: 'Save the game of a ride, unless that ride already has one',
    method: 'post',
    path: '/v1/game-runs',
    body: createCommandSchema({ gameRun: gameRunInputSchema }),
    status: 200,
    response: riderStateSchema,
    handle: (dependencies, { userId, body }) => saveGameRun(dependencies, { userId, ...body }),
  },
  {
    operationId: 'saveGameGuess',
    summary: 'Save the guess and score of a Secret Stage, unless it already has them',
    method: 'post',
    path: '/v1/game-runs/{runId}/guess',
    params: z.object({ runId: entityIdSchema }),
    body: createCommandSchema({ guess: guessSchema }),
    status: 200,
    response: riderStateSchema,
    errorCodes: ['notFound'],
    handle: (dependencies, { userId, params, body }) =>
      saveGameGuess(dependencies, { userId, ...params, ...body }),
  },
];
