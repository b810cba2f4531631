import { errorCodes, saveDocuments } from '@react-native-documents/picker';
import { File, Paths } from 'expo-file-system';

/** @type {import('../accountServices').Downloads} */
export const downloads = {
  async saveFile({ url, headers, fileName, mimeType }) {
    const file = new File(Paths.cache, fileName);
    try {
      await File.downloadFileAsync(url, file, { headers, idempotent: true });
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
