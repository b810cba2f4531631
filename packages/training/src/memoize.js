/** About 11 years of dates. The limit keeps a long-running server's memory bounded. */
const MAX_ENTRY_COUNT = 4096;

/**
 * @template {string | number} Key
 * @template {string | number} Value
 * @param {(key: Key) => Value} calculateValue A pure function.
 * @returns {(key: Key) => Value} The same function, with its recent results cached.
 */
export function memoize(calculateValue) {
  const valueByKey = new Map();
  return (key) => {
    let value = valueByKey.get(key);
    if (value === undefined) {
      if (valueByKey.size >= MAX_ENTRY_COUNT) valueByKey.clear();
      value = calculateValue(key);
      valueByKey.set(key, value);
    }
    return value;
  };
}
