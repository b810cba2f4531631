import { RECOVERY_LIMITS } from '@peakward/training';
import { createCommandSchema } from '../schemas/common.js';
import {
  recoveryPreviewSchema,
  recoverySummarySchema,
  recoverySwitchSchema,
  recoveryUploadSchema,
} from '../schemas/recovery.js';
import { riderStateSchema } from '../schemas/rider.js';
import {
  assertRecoveryEnabled,
  ignoreRecoverySuggestion,
  listRecoveryDays,
  previewRecoveryFile,
} from '../services/recovery.js';
import { disableRecovery, enableRecovery, getRecoverySwitch } from '../services/recoveryConsent.js';
import { saveRecoveryDays } from '../services/recoveryStore.js';

const MAX_DAYS_BODY_BYTES = 128 * 1024;

/** @type {(import('./index.js').Route & import('../middleware/parseUpload.js').UploadOptions)[]} */
export const recoveryRoutes = [
  {
    operationId: 'getRecoverySwitch',
    summary: 'Get whether this server offers recovery, whether it is on, and how much is stored',
    method: 'get',
    path: '/v1/recovery',
    status: 200,
    response: recoverySwitchSchema,
    handle: (dependencies, { userId }) => getRecoverySwitch(dependencies, userId),
  },
  {
    operationId: 'enableRecovery',
    summary: 'Consent to recovery data; commandId becomes recoveryConsentId',
    method: 'post',
    path: '/v1/recovery/consent',
    body: createCommandSchema({}),
    status: 200,
    response: riderStateSchema,
    errorCodes: ['recoveryUnavailable'],
    handle: (dependencies, { userId, body }) => enableRecovery(dependencies, { userId, ...body }),
  },
  {
    operationId: 'disableRecovery',
    summary: 'Withdraw the consent and delete all recovery data',
    method: 'post',
    path: '/v1/recovery/deletion',
    body: createCommandSchema({}),
    status: 200,
    response: riderStateSchema,
    handle: (dependencies, { userId, body }) => disableRecovery(dependencies, { userId, ...body }),
  },
  {
    operationId: 'listRecoveryDays',
    summary: 'List the recovery days, oldest first, with norms, trends and responses to rides',
    method: 'get',
    path: '/v1/recovery/days',
    status: 200,
    response: recoverySummarySchema,
    handle: (dependencies, { userId }) => listRecoveryDays(dependencies, userId),
  },
  {
    operationId: 'saveRecoveryDays',
    summary: 'Store days from the health store or a previewed file; null never blanks a value',
    method: 'post',
    path: '/v1/recovery/days',
    body: recoveryUploadSchema,
    maxBodyBytes: MAX_DAYS_BODY_BYTES,
    status: 204,
    errorCodes: ['recoveryOff', 'recoveryUnavailable'],
    handle: (dependencies, { userId, body }) => saveRecoveryDays(dependencies, { userId, ...body }),
  },
  {
    operationId: 'previewRecoveryFile',
    summary: 'Read the days of a CSV file without storing them',
    method: 'post',
    path: '/v1/recovery/previews',
    maxUploadBytes: RECOVERY_LIMITS.maxFileBytes,
    checkUpload: (dependencies, { userId }) => assertRecoveryEnabled(dependencies, userId),
    status: 200,
    response: recoveryPreviewSchema,
    errorCodes: ['recoveryOff', 'recoveryUnavailable', 'fileTooLarge', 'invalidRecoveryFile'],
    handle: (dependencies, { userId, upload }) =>
      previewRecoveryFile(dependencies, { userId, upload }),
  },
  {
    operationId: 'ignoreRecoverySuggestion',
    summary: "Hide today's suggestion",
    method: 'delete',
    path: '/v1/recovery/suggestion',
    status: 204,
    handle: (dependencies, { userId }) => ignoreRecoverySuggestion(dependencies, userId),
  },
];
