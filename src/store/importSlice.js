import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { sessionExpired, signedOut } from './authSlice';

/**
 * One picked file. An archive has a result for each ride in it.
 *
 * @typedef {object} FileImport
 * @property {string} id
 * @property {string} fileName
 * @property {'waiting' | 'uploading' | 'queued' | 'running' | 'finished'} status
 * @property {number} uploadedShare
 * @property {number | null} totalCount
 * @property {import('../api').Schemas['Import']['results']} results
 */

/** The latest batch of picked files. It lives in the store so that the rider can leave the screen. */
export const importSlice = createSlice({
  name: 'imports',
  /** @type {FileImport[]} */
  initialState: [],
  reducers: {
    importsStarted: (_imports, { payload: files }) =>
      files.map((file) => ({
        ...file,
        status: 'waiting',
        uploadedShare: 0,
        totalCount: null,
        results: [],
      })),
    importProgressed: (imports, { payload }) =>
      imports.map((entry) => (entry.id === payload.id ? { ...entry, ...payload } : entry)),
  },
  extraReducers: (builder) => builder.addMatcher(isAnyOf(signedOut, sessionExpired), () => []),
  selectors: { selectImports: (imports) => imports },
});

export const { importsStarted, importProgressed } = importSlice.actions;
export const { selectImports } = importSlice.selectors;
