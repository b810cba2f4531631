import { errorCodes, saveDocuments } from '@react-native-documents/picker';
import { File, Paths } from 'expo-file-system';
import { keepAwake } from './keepAwake';

// iOS suspends the app when the screen locks, which fails a download that is still running.
async function downloadWithScreenOn(url, file, headers) {
  try {
    await keepAwake.activate();
    await File.downloadFileAsync(url, file, { headers, idempotent: true });
  } finally {
    await keepAwake.deactivate();
  }
}

/** @type {import('../accountServices').Downloads} */
export const downloads = {
  async saveFile({ url, headers, fileName, mimeType }) {
    const file = new File(Paths.cache, fileName);
    try {
      await downloadWithScreenOn(url, file, headers);
      const request = { sourceUris: [file.uri], fileName, mimeType, copy: true };
      const [{ error }] = await saveDocuments(request);
      if (error) throw new Error(`Saving ${fileName} failed: ${error}`);
      return true;
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) return false;
      throw error;
    } finally {
      // It may hold recovery values, which must not stay in the app's storage.
      if (file.exists) file.delete();
    }
  },
};
