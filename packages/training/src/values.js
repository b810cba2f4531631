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
  if (Array.isArray(left) !== Array.isArray(right)) return false;
  if (Array.isArray(left)) {
    return (
      left.length === right.length && left.every((item, index) => isDeepEqual(item, right[index]))
    );
  }
  if (Object.keys(left).length !== Object.keys(right).length) return false;
  // Most values are equal primitives, which need no call.
  for (const key in left) {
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
  for (let index = 0; index < items.length; index += 1) total += items[index][field];
  return total;
}
