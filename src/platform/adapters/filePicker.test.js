import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { filePicker } from './filePicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

const REQUEST = { url: 'https://api.test' };
const LOCAL_URI = 'file:///cache/ride.fit';
const PICKED_URI_BY_OS = { ios: 'file:///tmp/Inbox/ride.fit', android: 'content://rides/1' };

// As in the library's native code, `keepLocalCopy` moves the file on iOS and copies it on Android.
async function pickFileOn(os) {
  jest.replaceProperty(Platform, 'OS', os);
  const existingUris = new Set([PICKED_URI_BY_OS[os]]);
  const respond = jest.fn().mockResolvedValue({ status: 200, body: '{}' });
  pick.mockResolvedValue([{ uri: PICKED_URI_BY_OS[os], name: 'ride.fit', size: 10 }]);
  keepLocalCopy.mockImplementation(async ({ files: [{ uri }] }) => {
    if (!existingUris.has(uri)) return [{ status: 'error', copyError: 'No such file' }];
    if (os === 'ios') existingUris.delete(uri);
    existingUris.add(LOCAL_URI);
    return [{ status: 'success', localUri: LOCAL_URI }];
  });
  File.mockImplementation((uri) => ({
    upload: () => (existingUris.has(uri) ? respond() : Promise.reject(new Error('No such file'))),
    delete: () => existingUris.delete(uri),
  }));
  const [file] = await filePicker.pickFiles();
  return { file, existingUris, respond };
}

test('a cancelled picker gives no files', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await filePicker.pickFiles()).toEqual([]);
});

describe.each(['ios', 'android'])('on %s', (os) => {
  test('an upload can be repeated after a lost connection', async () => {
    const { file, respond } = await pickFileOn(os);
    respond.mockRejectedValueOnce(new Error('Connection lost'));
    await expect(file.upload(REQUEST)).rejects.toThrow('Connection lost');

    expect(await file.upload(REQUEST)).toMatchObject({ status: 200 });
  });

  test('an upload can be repeated after a server error', async () => {
    const { file, respond } = await pickFileOn(os);
    respond.mockResolvedValueOnce({ status: 503, body: '' });
    await file.upload(REQUEST);

    expect(await file.upload(REQUEST)).toMatchObject({ status: 200 });
  });

  test('a successful upload leaves no copy in the app', async () => {
    const { file, existingUris } = await pickFileOn(os);
    await file.upload(REQUEST);

    expect([...existingUris].filter((uri) => uri.startsWith('file:'))).toEqual([]);
  });
});

test('a failed upload on Android leaves no copy in the app', async () => {
  const { file, existingUris, respond } = await pickFileOn('android');
  respond.mockRejectedValue(new Error('Connection lost'));
  await expect(file.upload(REQUEST)).rejects.toThrow('Connection lost');

  expect(existingUris.has(LOCAL_URI)).toBe(false);
});
