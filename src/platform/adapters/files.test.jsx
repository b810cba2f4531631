import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { render } from '@testing-library/react-native';
import { Directory, File } from 'expo-file-system';
import { openAuthSessionAsync } from 'expo-web-browser';
import MapView from 'react-native-maps';
import Share from 'react-native-share';
import { browser } from './browser';
import { filePicker } from './filePicker';
import { RouteMap } from './RouteMap';
import { share } from './share';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  Directory: jest.fn(),
  File: jest.fn(),
  Paths: { cache: 'file:///cache' },
}));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  Polyline: () => null,
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

let directory;
let file;

beforeEach(() => {
  directory = { exists: true, create: jest.fn(), delete: jest.fn() };
  Directory.mockImplementation((...segments) =>
    Object.assign(directory, { toString: () => segments.join('/') }),
  );
  file = { write: jest.fn(), upload: jest.fn(), delete: jest.fn() };
  File.mockImplementation((...segments) => Object.assign(file, { uri: segments.join('/') }));
});

test('a cancelled picker gives no files', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await filePicker.pickFiles()).toEqual([]);
});

test('the local copy is deleted when its upload fails', async () => {
  pick.mockResolvedValue([{ uri: 'content://rides/1', name: 'ride.fit', size: 10 }]);
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///cache/ride.fit' }]);
  file.upload.mockRejectedValue(new Error('Connection lost'));
  const [pickedFile] = await filePicker.pickFiles();

  await expect(pickedFile.upload({ url: 'http://api.test' })).rejects.toThrow('Connection lost');
  expect(file.delete).toHaveBeenCalled();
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

test('a closed authorization browser gives null', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
  expect(await browser.authorize('https://provider.test', 'peakward://connections')).toBeNull();
});

test('the map opens centred on the route', () => {
  const coordinates = [
    { latitude: 45, longitude: 6 },
    { latitude: 46, longitude: 8 },
  ];
  render(<RouteMap coordinates={coordinates} color="blue" />);
  expect(MapView.mock.lastCall[0].initialRegion).toMatchObject({ latitude: 45.5, longitude: 7 });
});
