import { LIMITS } from '@peakward/training';
import { z } from 'zod';
import { commandIdSchema, printableTextSchema } from '../schemas/common.js';
import { importSchema } from '../schemas/import.js';
import { assertImportCapacity, createImport, getImport } from '../services/imports.js';

const MAX_FILE_NAME_LENGTH = 255;

const importKeySchema = z.object({ importId: commandIdSchema });

/** @type {(import('./index.js').Route & import('../middleware/parseUpload.js').UploadOptions)[]} */
export const importRoutes = [
  {
    operationId: 'createImport',
    summary: 'Upload an activity file or a zip archive; a repeated importId changes nothing',
    method: 'post',
    path: '/v1/imports',
    query: importKeySchema.extend({
      fileName: printableTextSchema.min(1).max(MAX_FILE_NAME_LENGTH),
    }),
    maxUploadBytes: LIMITS.archiveBytes.max,
    checkUpload: (dependencies, { userId, query, byteCount }) =>
      assertImportCapacity(dependencies, { userId, importId: query.importId, byteCount }),
    status: 202,
    response: importSchema,
    errorCodes: ['fileTooLarge', 'rateLimited'],
    handle: (dependencies, { userId, query, upload }) =>
      createImport(dependencies, { userId, ...query, upload }),
  },
  {
    operationId: 'getImport',
    summary: 'Get the progress of an import, and the result of each file so far',
    method: 'get',
    path: '/v1/imports/{importId}',
    params: importKeySchema,
    status: 200,
    response: importSchema,
    errorCodes: ['notFound'],
    handle: (dependencies, { userId, params }) => getImport(dependencies, { userId, ...params }),
  },
];
