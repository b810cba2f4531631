import { errorCodes, keepLocalCopy, pick } from '@react-native-documents/picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

function uploadFile(file, { url, headers, signal, onProgress }) {
  return file.upload(url, {
    headers,
    signal,
    // A background session waits for a connection without ever failing.
    sessionType: 'foreground',
    onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
  });
}

// A content:// document may live in a cloud drive, so the upload reads a local copy.
async function uploadAndroidDocument({ uri, name }, request) {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: name }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') throw new Error(`Copying ${name} failed: ${copy.copyError}`);

  const file = new File(copy.localUri);
  try {
    return await uploadFile(file, request);
  } finally {
    file.delete();
  }
}

// iOS hands over one temporary copy, which `keepLocalCopy` would move. A retry needs it, so after a
// failure it is left for the system to remove.
async function uploadIosDocument({ uri }, request) {
  const file = new File(uri);
  const response = await uploadFile(file, request);
  if (response.status < 300) file.delete();
  return response;
}

/** The system's document picker. It offers every type, because neither system knows FIT or TCX. */
export const filePicker = {
  async pickFiles({ allowsMultiple = true } = {}) {
    const uploadDocument = Platform.OS === 'ios' ? uploadIosDocument : uploadAndroidDocument;
    try {
      const documents = await pick({ allowMultiSelection: allowsMultiple });
      return documents.map(({ uri, name, size }) => {
        const document = { uri, name: name ?? uri.split('/').pop() };
        return {
          name: document.name,
          sizeBytes: size,
          upload: (request) => uploadDocument(document, request),
        };
      });
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) return [];
      throw error;
    }
  },
};
