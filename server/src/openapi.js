import { OpenApiGeneratorV31, OpenAPIRegistry } from '@asteasolutions/zod-to-openapi';
import { ERRORS } from './errors.js';
import { findPaidFeature } from './paidFeatures.js';
import { errorResponseSchema } from './schemas/common.js';

const SECURITY_SCHEME = 'bearerToken';

function describeJson(schema) {
  return schema && { 'application/json': { schema } };
}

function describeFile(mediaType) {
  return { [mediaType]: { schema: { type: 'string', format: 'binary' } } };
}

function describeSuccess({ response, downloadType }) {
  const content = downloadType ? describeFile(downloadType) : describeJson(response);
  return { description: 'Success', content };
}

function describeBody({ body, maxUploadBytes }) {
  if (maxUploadBytes) return { required: true, content: describeFile('application/octet-stream') };
  return body && { required: true, content: describeJson(body) };
}

function describeErrors({ operationId, isPublic, params, query, body, errorCodes = [] }) {
  const codes = [
    ...(params || query || body ? ['invalidRequest'] : []),
    ...(isPublic ? [] : ['unauthorized']),
    ...(findPaidFeature(operationId) ? ['subscriptionRequired'] : []),
    ...errorCodes,
  ];
  const content = describeJson(errorResponseSchema);
  const responses = { default: { description: 'Any other error', content } };
  for (const code of codes) {
    const { status } = ERRORS[code];
    const description = codes.filter((other) => ERRORS[other].status === status).join(', ');
    responses[status] = { description, content };
  }
  return responses;
}

/**
 * @param {import('./routes/index.js').Route[]} routes
 * @returns {object} An OpenAPI 3.1 document.
 */
export function buildOpenapiDocument(routes) {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', SECURITY_SCHEME, {
    type: 'http',
    scheme: 'bearer',
  });
  for (const route of routes) {
    const { operationId, summary, method, path, params, query } = route;
    registry.registerPath({
      operationId,
      summary,
      method,
      path,
      security: route.isPublic ? [] : [{ [SECURITY_SCHEME]: [] }],
      request: { params, query, body: describeBody(route) },
      responses: {
        [route.status]: describeSuccess(route),
        ...describeErrors(route),
      },
    });
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Peakward API', version: '1' },
  });
}
