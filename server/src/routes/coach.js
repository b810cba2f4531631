import { CHECKLIST_ITEMS, QUESTIONS } from '@peakward/training';
import { z } from 'zod';
import { coachMessagePageSchema, messageKeySchema } from '../schemas/coach.js';
import { createCommandSchema } from '../schemas/common.js';
import { riderStateSchema } from '../schemas/rider.js';
import { askCoach, listCoachMessages, tickChecklistItem } from '../services/coach.js';

/** @type {import('./index.js').Route[]} */
export const coachRoutes = [
  {
    operationId: 'listCoachMessages',
    summary: "List the coach's messages, newest first",
    method: 'get',
    path: '/v1/coach/messages',
    query: z.object({ beforeKey: messageKeySchema.optional() }),
    status: 200,
    response: coachMessagePageSchema,
    handle: (dependencies, { userId, query }) =>
      listCoachMessages(dependencies, { userId, ...query }),
  },
  {
    operationId: 'askCoach',
    summary: 'Add the answer to a question to the feed',
    method: 'post',
    path: '/v1/coach/questions',
    body: createCommandSchema({ question: z.enum(QUESTIONS) }),
    status: 200,
    response: riderStateSchema,
    errorCodes: ['notFound'],
    handle: (dependencies, { userId, body }) => askCoach(dependencies, { userId, ...body }),
  },
  {
    operationId: 'tickChecklistItem',
    summary: "Tick or untick an item of a briefing's checklist",
    method: 'post',
    path: '/v1/coach/checklist-ticks',
    body: createCommandSchema({
      key: messageKeySchema,
      item: z.enum(CHECKLIST_ITEMS),
      isChecked: z.boolean(),
    }),
    status: 200,
    response: riderStateSchema,
    errorCodes: ['notFound'],
    handle: (dependencies, { userId, body }) =>
      tickChecklistItem(dependencies, { userId, ...body }),
  },
];
