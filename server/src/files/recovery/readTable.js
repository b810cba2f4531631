import { RECOVERY_LIMITS } from '@peakward/training';
import Papa from 'papaparse';
import { countKnownFields } from './columns.js';
import { RecoveryFileError } from './recoveryFileError.js';

/** @typedef {{ line: number, cells: string[] }} Row */

const DELIMITERS = [',', ';', '\t', '|'];
/** A title or notes may stand above the header. */
const MAX_HEADER_LINE = 20;

// The header is the row that names the most fields, under the delimiter that makes it do so.
function locateHeader(text) {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse(text, { delimiter, preview: MAX_HEADER_LINE }).data.map((cells, index) => ({
      delimiter,
      index,
      fieldCount: countKnownFields(cells),
    })),
  );
  return candidates.reduce((best, other) => (other.fieldCount > best.fieldCount ? other : best));
}

// A surplus cell, as from an unquoted decimal comma, has shifted the values after it.
function findShiftedRow(rows, header) {
  return rows.find(({ cells }) => cells.slice(header.length).some(Boolean));
}

// A file that ends inside a row may end inside a number.
function findTruncatedRow(rows, lineCount) {
  if (rows.length < 2) return undefined;
  const [previous, last] = rows.slice(-2);
  return last.line === lineCount && last.cells.length < previous.cells.length ? last : undefined;
}

/**
 * @param {Uint8Array} bytes
 * @returns {{ header: string[], rows: Row[] }} With trimmed cells, and without empty rows or
 *   repetitions of the header.
 * @throws {RecoveryFileError}
 */
export function readTable(bytes) {
  // One file may mix line endings, which the parser does not expect.
  const text = new TextDecoder().decode(bytes).replaceAll(/\r\n?/g, '\n');
  if (text.trim() === '') throw new RecoveryFileError('emptyFile');

  const { delimiter, index: headerIndex, fieldCount } = locateHeader(text);
  if (fieldCount === 0) throw new RecoveryFileError('noMeasureColumn');
  const normalizeCell = (cell) => cell.normalize('NFKC').trim();
  const { maxFileLineCount } = RECOVERY_LIMITS;
  const { data, errors } = Papa.parse(text, {
    delimiter,
    transform: normalizeCell,
    preview: maxFileLineCount + 1,
  });
  if (data.length > maxFileLineCount) throw new RecoveryFileError('tooManyLines');
  if (errors.length > 0) throw new RecoveryFileError('malformedRow', { line: errors[0].row + 1 });

  const header = data[headerIndex];
  const rows = [];
  for (let index = headerIndex + 1; index < data.length; index += 1) {
    const cells = data[index];
    const isData = cells.some((cell, cellIndex) => cell !== '' && cell !== header[cellIndex]);
    if (isData) rows.push({ line: index + 1, cells });
  }
  const malformedRow = findShiftedRow(rows, header) ?? findTruncatedRow(rows, data.length);
  if (malformedRow) throw new RecoveryFileError('malformedRow', { line: malformedRow.line });
  return { header, rows };
}
