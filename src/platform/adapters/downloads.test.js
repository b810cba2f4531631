import { saveDocuments } from '@react-native-documents/picker';
import { File } from 'expo-file-system';
import { downloads } from './downloads';
import { keepAwake } from './keepAwake';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  saveDocuments: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  File: Object.assign(jest.fn(), { downloadFileAsync: jest.fn() }),
  Paths: { cache: 'file:///cache' },
}));
jest.mock('./keepAwake', () => ({ keepAwake: { activate: jest.fn(), deactivate: jest.fn() } }));

const REQUEST = { url: 'https://api.test', fileName: 'a.zip' };

let isScreenKeptOn;

beforeEach(() => {
  isScreenKeptOn = false;
  keepAwake.activate.mockImplementation(() => (isScreenKeptOn = true));
  keepAwake.deactivate.mockImplementation(() => (isScreenKeptOn = false));
  saveDocuments.mockResolvedValue([{ error: null }]);
});

test('the screen stays on during a download', async () => {
  let wasScreenKeptOn;
  File.downloadFileAsync.mockImplementation(() => (wasScreenKeptOn = isScreenKeptOn));

  await downloads.saveFile(REQUEST);

  expect(wasScreenKeptOn).toBe(true);
});

test('the screen may lock again after a failed download', async () => {
  File.downloadFileAsync.mockRejectedValue(new Error('The network connection was lost.'));

  await expect(downloads.saveFile(REQUEST)).rejects.toThrow('connection was lost');

  expect(isScreenKeptOn).toBe(false);
});
