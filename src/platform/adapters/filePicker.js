import { errorCodes, keepLocalCopy, pick } from '@react-native-documents/picker';
import { File } from 'expo-file-system';

async function uploadFile({ uri, name }, { url, headers, signal, onProgress }) {
  // Android's content:// documents may live in a cloud drive, so the upload reads a local copy.
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: name }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') throw new Error(`Copying ${name} failed: ${copy.copyError}`);

  const file = new File(copy.localUri);
  try {
    return await file.upload(url, {
      headers,
      signal,
      // A background session waits for a connection without ever failing.
      sessionType: 'foreground',
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    });
  } finally {
    file.delete();
  }
}

/** The system's document picker. It offers every type, because neither system knows FIT or TCX. */
export const filePicker = {
  async pickFiles({ allowsMultiple = true } = {}) {
    try {
      const documents = await pick({ allowMultiSelection: allowsMultiple });
      return documents.map(({ uri, name, size }) => {
        const document = { uri, name: name ?? uri.split('/').pop() };
        return {
          name: document.name,
          sizeBytes: size,
          upload: (request) => uploadFile(document, request),
        };
      });
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) return [];
      throw error;
    }
  },
};
