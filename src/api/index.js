import { generatedApi } from './generated/endpoints';

/** @typedef {import('./generated/schema').components['schemas']} Schemas */

/** Marks queries that are computed from the rider's data, so that each sync reloads them. */
export const RIDER_DATA_TAG = 'RiderData';

const PASSKEYS_TAG = 'Passkeys';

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

// A plan is on sale only if the server can verify its purchase.
async function fetchBillingPlans(_args, { dispatch, extra: { billing } }) {
  const { data, error } = await dispatch(fetchOnce('getCapabilities'));
  if (error) return { error };
  if (!data.hasStore) return { data: [] };
  return billing.getPlans().then(
    (plans) => ({ data: plans }),
    () => ({ error: { code: 'storeUnavailable', facts: {} } }),
  );
}

export const api = generatedApi
  .enhanceEndpoints({
    addTagTypes: [RIDER_DATA_TAG, PASSKEYS_TAG],
    endpoints: {
      listPasskeys: { providesTags: [PASSKEYS_TAG] },
      registerPasskey: { invalidatesTags: [PASSKEYS_TAG] },
      deletePasskey: { invalidatesTags: [PASSKEYS_TAG] },
      getActivity: providesRiderData,
      getFtpHistory: providesRiderData,
      getProgress: providesRiderData,
      getRaceAnalysis: providesRiderData,
      getRaceCalendar: providesRiderData,
      listRaces: providesRiderData,
      getRecoverySwitch: providesRiderData,
      // Switching recovery off must leave none of its values in memory.
      listRecoveryDays: { ...providesRiderData, keepUnusedDataFor: 0 },
      getTrainingHistory: providesRiderData,
      listConnections: providesRiderData,
      completeAuthorization: { invalidatesTags: [RIDER_DATA_TAG] },
      syncConnection: { invalidatesTags: [RIDER_DATA_TAG] },
      deleteConnection: { invalidatesTags: [RIDER_DATA_TAG] },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getBillingPlans: build.query({ queryFn: fetchBillingPlans }),
      planVersionPages: definePagedQuery(build, {
        operationId: 'listPlanVersions',
        cursorName: 'beforeVersion',
        nextCursorName: 'nextBeforeVersion',
      }),
      coachMessagePages: definePagedQuery(build, {
        operationId: 'listCoachMessages',
        cursorName: 'beforeKey',
        nextCursorName: 'nextBeforeKey',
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
