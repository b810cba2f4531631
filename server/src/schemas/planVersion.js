import { z } from 'zod';
import { instantSchema, localDateSchema } from './common.js';
import { changeSchema } from './plan.js';
import { triggerSchema } from './trigger.js';

const causeSchema = triggerSchema
  .or(
    z.object({
      type: z.enum(['createPlan', 'saveActivity', 'deleteActivity', 'updateProfile', 'dailyCheck']),
    }),
  )
  .meta({ id: 'PlanVersionCause' });

const outlookSchema = z
  .looseObject({ weekDurationS: z.number(), raceDayFitness: z.number(), raceDayForm: z.number() })
  .meta({ id: 'Outlook' });

const planVersionSummarySchema = z
  .object({
    version: z.int(),
    createdAt: instantSchema,
    appliedOn: localDateSchema,
    cause: causeSchema,
    changeCount: z.int(),
  })
  .meta({ id: 'PlanVersionSummary' });

export const planVersionPageSchema = z
  .object({ versions: z.array(planVersionSummarySchema), nextBeforeVersion: z.int().nullable() })
  .meta({ id: 'PlanVersionPage' });

export const planVersionSchema = z
  .object({
    ...planVersionSummarySchema.shape,
    changes: z.array(changeSchema),
    outlookBefore: outlookSchema.or(z.null()),
    outlookAfter: outlookSchema,
  })
  .meta({ id: 'PlanVersion' });
