import { File, Paths } from 'expo-file-system';
import Share from 'react-native-share';

/** The system's share sheet. */
export const share = {
  async shareFile({ fileName, mimeType, base64 }) {
    // Given a data URL, the library derives the extension from the type, and knows none for FIT.
    const file = new File(Paths.cache, fileName);
    file.write(base64, { encoding: 'base64' });
    await Share.open({ url: file.uri, type: mimeType, failOnCancel: false });
  },
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
};
