import { generatedApi } from './generated/endpoints';

/** @typedef {import('./generated/schema').components['schemas']} Schemas */

/** Marks queries that are computed from the rider's data, so that each sync reloads them. */
export const RIDER_DATA_TAG = 'RiderData';

const providesRiderData = { providesTags: [RIDER_DATA_TAG] };

// The generator emits one-page queries. This chains one of them by its cursor.
function definePagedQuery(build, { operationId, cursorName, nextCursorName }) {
  return build.infiniteQuery({
    ...providesRiderData,
    infiniteQueryOptions: {
      initialPageParam: {},
      getNextPageParam: (page) =>
        page[nextCursorName] ? { [cursorName]: page[nextCursorName] } : undefined,
    },
    async queryFn({ queryArg, pageParam }, { dispatch }) {
      const { data, error } = await dispatch(fetchOnce(operationId, { ...queryArg, ...pageParam }));
      return error ? { error } : { data };
    },
  });
}

export const api = generatedApi
  .enhanceEndpoints({
    addTagTypes: [RIDER_DATA_TAG],
    endpoints: {
      getActivity: providesRiderData,
      getFtpHistory: providesRiderData,
      getProgress: providesRiderData,
      getTrainingHistory: providesRiderData,
      listConnections: providesRiderData,
      completeAuthorization: { invalidatesTags: [RIDER_DATA_TAG] },
      syncConnection: { invalidatesTags: [RIDER_DATA_TAG] },
      deleteConnection: { invalidatesTags: [RIDER_DATA_TAG] },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      planVersionPages: definePagedQuery(build, {
        operationId: 'listPlanVersions',
        cursorName: 'beforeVersion',
        nextCursorName: 'nextBeforeVersion',
      }),
      activityPages: definePagedQuery(build, {
        operationId: 'listActivities',
        cursorName: 'beforeDate',
        nextCursorName: 'nextBeforeDate',
      }),
    }),
  });

/**
 * @param {string} operationId A query of the API.
 * @param {object} [args]
 * @returns {Function} A thunk that runs it now, past the cache.
 */
export function fetchOnce(operationId, args) {
  return generatedApi.endpoints[operationId].initiate(args, {
    subscribe: false,
    forceRefetch: true,
  });
}

/**
 * @param {string} operationId A mutation of the API.
 * @param {object} [args]
 * @returns {Function} A thunk that runs it without keeping its result in the store.
 */
export function mutateOnce(operationId, args) {
  return generatedApi.endpoints[operationId].initiate(args, { track: false });
}

export { describeApiError } from './describeApiError';
export { uploadFile } from './uploadFile';
