import { CrcCalculator, Decoder, Stream } from '@garmin/fitsdk';
import { FileError } from './fileError.js';

const DATA_SIZE_OFFSET = 4;
const HEADER_CHECKSUM_OFFSET = 12;
const CHECKSUM_BYTES = 2;

// The bits of a record's header byte.
const COMPRESSED_FLAG = 0x80;
const DEFINITION_FLAG = 0x40;
const DEVELOPER_FIELDS_FLAG = 0x20;
const LOCAL_TYPE_MASK = 0x0f;
const COMPRESSED_LOCAL_TYPE_MASK = 0x60;
const COMPRESSED_LOCAL_TYPE_SHIFT = 5;
const TIME_OFFSET_MASK = 0x1f;

// The layout of a definition record. A field is defined by its number, size and base type.
const ARCHITECTURE_OFFSET = 2;
const FIELD_COUNT_OFFSET = 5;
const FIELD_DEFINITION_BYTES = 3;

const TIMESTAMP_FIELD = { number: 253, byteCount: 4, baseType: 0x86 };
const INVALID_TIMESTAMP = 0xffffffff;

function readFields(records, countOffset) {
  const fields = Array.from({ length: records.readUInt8(countOffset) }, (_item, index) => {
    const offset = countOffset + 1 + index * FIELD_DEFINITION_BYTES;
    return { number: records.readUInt8(offset), byteCount: records.readUInt8(offset + 1) };
  });
  return { fields, endOffset: countOffset + 1 + fields.length * FIELD_DEFINITION_BYTES };
}

const sumBytes = (fields) => fields.reduce((sum, { byteCount }) => sum + byteCount, 0);

function readDefinition(records, offset) {
  const { fields, endOffset } = readFields(records, offset + FIELD_COUNT_OFFSET);
  const hasDeveloperFields = records[offset] & DEVELOPER_FIELDS_FLAG;
  const developer = hasDeveloperFields ? readFields(records, endOffset) : { fields: [], endOffset };
  const timestampIndex = fields.findIndex(({ number }) => number === TIMESTAMP_FIELD.number);
  return {
    record: records.subarray(offset, developer.endOffset),
    isLittleEndian: records[offset + ARCHITECTURE_OFFSET] === 0,
    contentBytes: sumBytes(fields) + sumBytes(developer.fields),
    timestampOffset: timestampIndex === -1 ? null : sumBytes(fields.slice(0, timestampIndex)),
  };
}

function expandDefinition({ record }) {
  const { number, byteCount, baseType } = TIMESTAMP_FIELD;
  return [
    record.subarray(0, FIELD_COUNT_OFFSET),
    Buffer.from([record[FIELD_COUNT_OFFSET] + 1, number, byteCount, baseType]),
    record.subarray(FIELD_COUNT_OFFSET + 1),
  ];
}

function readTimestamp(content, { timestampOffset, isLittleEndian }) {
  if (timestampOffset === null) return INVALID_TIMESTAMP;
  return isLittleEndian
    ? content.readUInt32LE(timestampOffset)
    : content.readUInt32BE(timestampOffset);
}

function buildMessageStart(localType, timestamp, { isLittleEndian }) {
  const bytes = Buffer.alloc(1 + TIMESTAMP_FIELD.byteCount, localType);
  if (isLittleEndian) bytes.writeUInt32LE(timestamp, 1);
  else bytes.writeUInt32BE(timestamp, 1);
  return bytes;
}

// A compressed header holds the low 5 bits of a time that is up to 31 s after the previous one.
function expandTimestamp(header, previousTimestamp) {
  if (previousTimestamp === INVALID_TIMESTAMP) return INVALID_TIMESTAMP;
  return previousTimestamp + ((header - previousTimestamp) & TIME_OFFSET_MASK);
}

function expandRecords(records, maxRecordCount) {
  const definitionByLocalType = [];
  const chunks = [];
  let previousTimestamp = INVALID_TIMESTAMP;

  for (let offset = 0, recordCount = 0; offset < records.length; recordCount += 1) {
    if (recordCount === maxRecordCount) throw new FileError('fileTooLarge');
    const header = records[offset];
    const isCompressed = header & COMPRESSED_FLAG;
    const localType = isCompressed
      ? (header & COMPRESSED_LOCAL_TYPE_MASK) >> COMPRESSED_LOCAL_TYPE_SHIFT
      : header & LOCAL_TYPE_MASK;

    if (!isCompressed && header & DEFINITION_FLAG) {
      const definition = readDefinition(records, offset);
      definitionByLocalType[localType] = definition;
      chunks.push(...expandDefinition(definition));
      offset += definition.record.length;
      continue;
    }

    const definition = definitionByLocalType[localType];
    if (!definition) throw new FileError('damagedFile');
    const content = records.subarray(offset + 1, offset + 1 + definition.contentBytes);
    const timestamp = isCompressed
      ? expandTimestamp(header, previousTimestamp)
      : readTimestamp(content, definition);
    if (timestamp !== INVALID_TIMESTAMP) previousTimestamp = timestamp;
    chunks.push(buildMessageStart(localType, timestamp, definition), content);
    offset += 1 + content.length;
  }
  return Buffer.concat(chunks);
}

/**
 * Garmin's decoder refuses compressed timestamp headers, which older devices write. This gives
 * each message a normal header and a leading timestamp field instead.
 *
 * @param {Buffer} buffer A FIT file. Files that are chained to it are left out.
 * @param {number} maxRecordCount Of definitions and messages together.
 * @returns {Buffer} A FIT file.
 * @throws {FileError | RangeError} `RangeError` if a record is cut short.
 */
export function expandFitTimestamps(buffer, maxRecordCount) {
  if (!new Decoder(Stream.fromBuffer(buffer)).checkIntegrity()) throw new FileError('damagedFile');
  const headerBytes = buffer[0];
  const endOffset = headerBytes + buffer.readUInt32LE(DATA_SIZE_OFFSET);
  const records = expandRecords(buffer.subarray(headerBytes, endOffset), maxRecordCount);

  // The header's own checksum is optional, so the shorter form of the header is written.
  const header = buffer.subarray(0, HEADER_CHECKSUM_OFFSET);
  const file = Buffer.concat([header, records, Buffer.alloc(CHECKSUM_BYTES)]);
  file.writeUInt8(header.length);
  file.writeUInt32LE(records.length, DATA_SIZE_OFFSET);
  const checksumOffset = file.length - CHECKSUM_BYTES;
  file.writeUInt16LE(CrcCalculator.calculateCRC(file, 0, checksumOffset), checksumOffset);
  return file;
}
