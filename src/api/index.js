import { generatedApi } from './generated/endpoints';

/** @typedef {import('./generated/schema').components['schemas']} Schemas */

export const api = generatedApi.enhanceEndpoints({
  endpoints: {
    listPlanVersions: {
      // All pages of a plan share one cache entry, and a first page starts it again.
      serializeQueryArgs: ({ queryArgs }) => ({ planId: queryArgs.planId }),
      merge: (cached, page, { arg }) =>
        arg.beforeVersion ? { ...page, versions: [...cached.versions, ...page.versions] } : page,
      keepUnusedDataFor: 0,
    },
  },
});

export { describeApiError } from './describeApiError';
