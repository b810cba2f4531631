import { addListener, createAction, createSlice } from '@reduxjs/toolkit';
import { getStoredState } from 'redux-persist';

/** The failures to read the cache at this launch. */
export const cacheReadSlice = createSlice({
  name: 'cacheRead',
  initialState: { failureCount: 0 },
  reducers: {
    cacheReadFailed: ({ failureCount }) => ({ failureCount: failureCount + 1 }),
  },
  selectors: { selectCacheReadFailureCount: (state) => state.failureCount },
});

const { cacheReadFailed } = cacheReadSlice.actions;
export const { selectCacheReadFailureCount } = cacheReadSlice.selectors;

export const cacheRetryRequested = createAction('cacheRead/retryRequested');

/** The rider gives up a cache that cannot be read, with the unsent commands in it. */
export const cacheDiscarded = createAction('cacheRead/discarded');

/**
 * Reads the persisted slices. redux-persist overwrites them as soon as its read settles, even with
 * an error, so the thunk's promise stays pending until a read succeeds or `cacheDiscarded` arrives.
 *
 * @param {import('redux-persist').PersistConfig} persistConfig
 */
export const readCache = (persistConfig) => (dispatch) =>
  new Promise((resolve) => {
    const reportFailure = () => dispatch(cacheReadFailed());
    const startEmpty = () => resolve(undefined);

    async function retryRead() {
      const slices = await getStoredState(persistConfig).catch(() => undefined);
      // After one failed read, AsyncStorage on iOS reports the key as missing until the next launch.
      if (slices) resolve(slices);
      else reportFailure();
    }

    dispatch(addListener({ actionCreator: cacheRetryRequested, effect: retryRead }));
    dispatch(addListener({ actionCreator: cacheDiscarded, effect: startEmpty }));
    getStoredState(persistConfig).then(resolve, reportFailure);
  });
