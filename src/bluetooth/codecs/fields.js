import { clampNumber } from '@peakward/training';

/**
 * One little-endian integer of a packet.
 *
 * @typedef {object} Field
 * @property {string} name
 * @property {keyof typeof TYPES} type
 * @property {number} [scale] Integer steps per unit: 100 for a resolution of 0.01.
 * @property {number} [ifBit] Present only when this bit of the `flags` field is set.
 * @property {number} [unlessBit] Present only when this bit of the `flags` field is clear.
 */

const TYPES = {
  u8: { byteCount: 1, min: 0, max: 0xff },
  u16: { byteCount: 2, min: 0, max: 0xffff },
  s16: { byteCount: 2, min: -0x8000, max: 0x7fff },
  u24: { byteCount: 3, min: 0, max: 0xffffff },
  u32: { byteCount: 4, min: 0, max: 0xffffffff },
};

/**
 * @param {number} flags
 * @param {number} bit
 * @returns {boolean}
 */
export const isBitSet = (flags, bit) => ((flags >>> bit) & 1) === 1;

function isPresent({ ifBit, unlessBit }, flags) {
  if (ifBit !== undefined) return isBitSet(flags, ifBit);
  return unlessBit === undefined || !isBitSet(flags, unlessBit);
}

/**
 * @param {Field[]} fields In packet order.
 * @param {Uint8Array} bytes Bytes after the last field are ignored.
 * @returns {Record<string, number> | null} The present fields, or null if `bytes` is truncated.
 */
export function decodeFields(fields, bytes) {
  const values = {};
  let offset = 0;
  for (const field of fields) {
    if (!isPresent(field, values.flags)) continue;
    const { byteCount, max } = TYPES[field.type];
    if (offset + byteCount > bytes.length) return null;
    const unsignedValue = bytes
      .subarray(offset, offset + byteCount)
      .reduceRight((total, byte) => total * 256 + byte, 0);
    const integer = unsignedValue > max ? unsignedValue - 256 ** byteCount : unsignedValue;
    values[field.name] = integer / (field.scale ?? 1);
    offset += byteCount;
  }
  return values;
}

/**
 * @param {Field[]} fields In packet order.
 * @param {Record<string, number>} values Each saturates at its type's range instead of wrapping.
 * @returns {number[]} Bytes.
 */
export function encodeFields(fields, values) {
  return fields.flatMap(({ name, type, scale = 1 }) => {
    const { byteCount, min, max } = TYPES[type];
    const integer = clampNumber(Math.round(values[name] * scale), min, max);
    return Array.from({ length: byteCount }, (_, index) => (integer >> (8 * index)) & 0xff);
  });
}
