import { saveDocuments } from '@react-native-documents/picker';
import { Directory, File } from 'expo-file-system';
import Share from 'react-native-share';
import { downloads } from './downloads';
import { share } from './share';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  saveDocuments: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  Directory: jest.fn(),
  File: Object.assign(jest.fn(), { downloadFileAsync: jest.fn() }),
  Paths: { cache: 'file:///cache' },
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

let directory;
let file;

beforeEach(() => {
  directory = { exists: true, create: jest.fn(), delete: jest.fn() };
  Directory.mockImplementation((...segments) =>
    Object.assign(directory, { toString: () => segments.join('/') }),
  );
  file = { exists: true, write: jest.fn(), delete: jest.fn() };
  File.mockImplementation((...segments) => Object.assign(file, { uri: segments.join('/') }));
});

test('a shared file keeps its name and extension', async () => {
  await share.shareFile({
    fileName: 'threshold.fit',
    mimeType: 'application/vnd.ant.fit',
    base64: 'AAEC',
  });

  expect(file.write).toHaveBeenCalledWith('AAEC', { encoding: 'base64' });
  expect(Share.open.mock.lastCall[0].url).toBe('file:///cache/shared/threshold.fit');
});

test('deleting the shared files removes their directory', async () => {
  await share.deleteSharedFiles();

  expect(directory.delete).toHaveBeenCalled();
});

test('text is shared as a message, and closing the sheet is no error', async () => {
  await share.shareText('Ride with me');

  expect(Share.open).toHaveBeenLastCalledWith({ message: 'Ride with me', failOnCancel: false });
});

test('a download that the rider does not save leaves no copy', async () => {
  saveDocuments.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await downloads.saveFile({ url: 'https://api.test', fileName: 'a.zip' })).toBe(false);
  expect(file.delete).toHaveBeenCalled();
});
