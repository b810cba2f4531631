/**
 * Compares JSON values regardless of key order, which a database does not preserve.
 *
 * @param {unknown} left
 * @param {unknown} right
 * @returns {boolean}
 */
export function isDeepEqual(left, right) {
  if (left === right) return true;
  if (!isObject(left) || !isObject(right)) return false;
  const keys = Object.keys(left);
  if (keys.length !== Object.keys(right).length) return false;
  // Most values are equal primitives, which need no call.
  for (const key of keys) {
    if (left[key] !== right[key] && !isDeepEqual(left[key], right[key])) return false;
  }
  return true;
}

/**
 * @param {unknown} value
 * @returns {boolean}
 */
export function isObject(value) {
  return typeof value === 'object' && value !== null;
}

/**
 * @param {unknown} value
 * @param {{ min: number, max: number }} range Inclusive.
 * @returns {boolean}
 */
export function isInRange(value, { min, max }) {
  return typeof value === 'number' && value >= min && value <= max;
}

/**
 * Orders strings by code unit, the same in every locale.
 *
 * @param {string} left
 * @param {string} right
 * @returns {number}
 */
export function compareStrings(left, right) {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/**
 * @template Item
 * @param {Item[]} items
 * @param {keyof Item} field
 * @returns {number}
 */
export function sumField(items, field) {
  let total = 0;
  for (const item of items) total += item[field];
  return total;
}
