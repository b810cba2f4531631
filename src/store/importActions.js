import { LIMITS } from '@peakward/training';
import { nanoid } from '@reduxjs/toolkit';
import { fetchOnce, uploadFile } from '../api';
import { selectIsOnline } from './deviceSlice';
import { importProgressed, importsStarted, selectImports } from './importSlice';
import { refreshRiderState } from './syncActions';

const POLL_INTERVAL_MS = 500;
const RETRY_DELAY_MS = 1000;
const MAX_UPLOAD_ATTEMPT_COUNT = 4;

const sleep = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs));

// Signing out empties the batch, which stops the rest of it from reaching the next rider's account.
const selectIsInBatch = (state, id) => selectImports(state).some((entry) => entry.id === id);

const failImport = ({ id, fileName }, errorCode) =>
  importProgressed({
    id,
    status: 'finished',
    totalCount: 1,
    results: [{ fileName, outcome: 'failed', errorCode, activity: null }],
  });

// Repeating an upload is harmless, because the server knows it by its id. Time offline is waited out.
const retryUpload = (id, upload) => async (dispatch, getState) => {
  for (let attempt = 1; ; attempt += 1) {
    const answer = await dispatch(upload);
    if (!answer.error || answer.error.isRefusal || attempt === MAX_UPLOAD_ATTEMPT_COUNT) {
      return answer;
    }
    await sleep(attempt * RETRY_DELAY_MS);
    while (!selectIsOnline(getState())) await sleep(POLL_INTERVAL_MS);
    if (!selectIsInBatch(getState(), id)) return answer;
  }
};

const uploadImport = (entry, file) => async (dispatch, getState) => {
  const { id, fileName } = entry;
  if (!selectIsInBatch(getState(), id)) return false;
  if (file.sizeBytes > LIMITS.archiveBytes.max) {
    dispatch(failImport(entry, 'fileTooLarge'));
    return false;
  }

  const path = `/v1/imports?${new URLSearchParams({ importId: id, fileName })}`;
  const reportProgress = (uploadedShare) =>
    dispatch(importProgressed({ id, status: 'uploading', uploadedShare }));
  const { data, error } = await dispatch(retryUpload(id, uploadFile(path, file, reportProgress)));
  dispatch(error ? failImport(entry, error.code) : importProgressed(data));
  return !error;
};

const pollImport = (entry) => async (dispatch, getState) => {
  while (selectIsInBatch(getState(), entry.id)) {
    const { data, error } = await dispatch(fetchOnce('getImport', { importId: entry.id }));
    if (error?.isRefusal) {
      dispatch(failImport(entry, error.code));
      return;
    }
    // The server goes on reading through a lost connection, so any other error is only waited out.
    if (!error) dispatch(importProgressed(data));
    if (data?.status === 'finished') return;
    await sleep(POLL_INTERVAL_MS);
  }
};

/** Lets the rider pick ride files, uploads them one by one, and follows the server's reading. */
export const importFiles =
  () =>
  async (dispatch, _getState, { filePicker }) => {
    const files = await filePicker.pickFiles();
    if (files.length === 0) return;

    const entries = files.map((file) => ({ id: nanoid(), fileName: file.name }));
    dispatch(importsStarted(entries));
    // The server reads each file while the next one uploads, and is polled for one at a time.
    let polling = Promise.resolve();
    for (const [index, entry] of entries.entries()) {
      const isUploaded = await dispatch(uploadImport(entry, files[index]));
      if (isUploaded) polling = polling.then(() => dispatch(pollImport(entry)));
    }
    await polling;
    await dispatch(refreshRiderState());
  };
