import { isOffline } from '../previewState';

const SHARED_TEXT_KEY = 'preview:sharedText';

function uploadFile(file, { url, headers, signal, onProgress }) {
  // Unlike fetch, XMLHttpRequest reports upload progress.
  return new Promise((resolve, reject) => {
    if (isOffline()) throw new TypeError('The preview is offline.');
    const request = new XMLHttpRequest();
    request.open('POST', url);
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = request.onabort = () =>
      reject(new TypeError(`Uploading ${file.name} failed.`));
    signal.addEventListener('abort', () => request.abort());
    request.send(file);
  });
}

/** Picks files with the browser's own dialog. */
export const filePicker = {
  pickFiles: ({ allowsMultiple = true } = {}) =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        multiple: allowsMultiple,
      });
      input.oncancel = () => resolve([]);
      input.onchange = () =>
        resolve(
          [...input.files].map((file) => ({
            name: file.name,
            sizeBytes: file.size,
            upload: (request) => uploadFile(file, request),
          })),
        );
      input.click();
    }),
};

/** @returns {string | null} What the app shared last. */
export const getSharedText = () => localStorage.getItem(SHARED_TEXT_KEY);

/** Shares a file by downloading it, and text by showing it in the dev panel. */
export const share = {
  async shareFile({ fileName, mimeType, base64 }) {
    const href = `data:${mimeType};base64,${base64}`;
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },
  shareText: async (text) => localStorage.setItem(SHARED_TEXT_KEY, text),
  deleteSharedFiles: async () => {},
};
