import { Directory, File, Paths } from 'expo-file-system';

const getFile = (path) => new File(Paths.document, path);

function writeText(path, text, options) {
  const file = getFile(path);
  if (!file.exists) file.create({ intermediates: true });
  file.write(text, options);
}

/**
 * The documents directory, which the system never purges, unlike the cache.
 *
 * @type {import('../../recording/types').FileStorage}
 */
export const fileStorage = {
  async readFile(path) {
    const file = getFile(path);
    return file.exists ? file.text() : null;
  },
  writeFile: async (path, text) => writeText(path, text, { append: false }),
  appendFile: async (path, text) => writeText(path, text, { append: true }),
  async deleteFile(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },
  async listFileNames(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
};
