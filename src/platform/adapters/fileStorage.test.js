import { Directory, File } from 'expo-file-system';
import { fileStorage } from './fileStorage';

jest.mock('expo-file-system', () => ({
  Directory: jest.fn(),
  File: jest.fn(),
  Paths: { document: 'documents' },
}));

function mockFile(exists) {
  const file = { exists, create: jest.fn(), write: jest.fn(), delete: jest.fn() };
  File.mockImplementation(() => file);
  return file;
}

test('the first write creates the file and its directories among the documents', async () => {
  const file = mockFile(false);
  await fileStorage.writeFile('rides/a.json', '{}');
  expect(File).toHaveBeenLastCalledWith('documents', 'rides/a.json');
  expect(file.create).toHaveBeenCalledWith({ intermediates: true });
});

test('appending keeps the existing content', async () => {
  const file = mockFile(true);
  await fileStorage.appendFile('a', 'line');
  expect(file.create).not.toHaveBeenCalled();
  expect(file.write).toHaveBeenCalledWith('line', { append: true });
});

test('a missing file reads as null', async () => {
  mockFile(false);
  expect(await fileStorage.readFile('a')).toBeNull();
});

test('deleting a missing file does nothing', async () => {
  const file = mockFile(false);
  await fileStorage.deleteFile('a');
  expect(file.delete).not.toHaveBeenCalled();
});

test.each([
  [true, ['a.json']],
  [false, []],
])('a directory with exists %s lists %j', async (exists, expected) => {
  Directory.mockImplementation(() => ({ exists, list: () => [{ name: 'a.json' }] }));
  expect(await fileStorage.listFileNames('rides')).toEqual(expected);
});
