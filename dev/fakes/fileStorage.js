/**
 * Files as entries of a Web Storage object. With `localStorage`, they survive a page reload.
 *
 * @param {Pick<Storage, 'getItem' | 'setItem' | 'removeItem' | 'key' | 'length'>} storage
 * @param {string} [prefix] Of every key.
 * @returns {import('../../src/recording/types').FileStorage}
 */
export function createFileStorage(storage, prefix = '') {
  const readText = (path) => storage.getItem(prefix + path);
  return {
    readFile: async (path) => readText(path),
    writeFile: async (path, text) => storage.setItem(prefix + path, text),
    appendFile: async (path, text) => storage.setItem(prefix + path, (readText(path) ?? '') + text),
    deleteFile: async (path) => storage.removeItem(prefix + path),
    async listFileNames(directoryPath) {
      const directoryKey = `${prefix}${directoryPath}/`;
      return Array.from({ length: storage.length }, (_, index) => storage.key(index))
        .filter((key) => key.startsWith(directoryKey))
        .map((key) => key.slice(directoryKey.length));
    },
  };
}

/** @returns {import('../../src/recording/types').FileStorage} For tests and benchmarks. */
export function createMemoryFileStorage() {
  const textByKey = new Map();
  return createFileStorage({
    getItem: (key) => textByKey.get(key) ?? null,
    setItem: (key, text) => textByKey.set(key, text),
    removeItem: (key) => textByKey.delete(key),
    key: (index) => [...textByKey.keys()][index],
    get length() {
      return textByKey.size;
    },
  });
}
