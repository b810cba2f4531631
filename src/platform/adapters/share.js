import { Directory, File, Paths } from 'expo-file-system';
import Share from 'react-native-share';

// The receiving app may read a file after the sheet has closed, so it stays until the next share.
const getDirectory = () => new Directory(Paths.cache, 'shared');

async function deleteSharedFiles() {
  const directory = getDirectory();
  if (directory.exists) directory.delete();
}

/** The system's share sheet. */
export const share = {
  async shareFile({ fileName, mimeType, base64 }) {
    await deleteSharedFiles();
    getDirectory().create();
    // Given a data URL, the library derives the extension from the type, and knows none for FIT.
    const file = new File(getDirectory(), fileName);
    file.write(base64, { encoding: 'base64' });
    await Share.open({ url: file.uri, type: mimeType, failOnCancel: false });
  },
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
  deleteSharedFiles,
};
