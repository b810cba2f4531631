const MESSAGE_BY_CODE = {
  emptyFile: 'The file has no content.',
  fileTooLarge: 'The file exceeds RECOVERY_LIMITS.maxFileBytes.',
  tooManyLines: 'The file exceeds RECOVERY_LIMITS.maxFileLineCount.',
  noMeasureColumn: 'No header names an HRV, resting heart rate, sleep or breathing measurement.',
  noDateColumn: 'The header has no date column.',
  duplicateColumn: 'The header has facts.column more than once.',
  malformedRow: 'The cells of facts.line do not match the header.',
  missingDate: 'facts.line has values and no date.',
  unreadableDate: 'facts.text in facts.line is not a date that exists.',
  ambiguousDates: 'Day and month can be read in either order, as in facts.text.',
  dateInFuture: 'facts.text in facts.line is after today.',
  unreadableValue: 'facts.text in facts.line and facts.column is not a measurement.',
  ambiguousUnit: 'facts.column does not say whether it holds hours, minutes or seconds.',
  implausibleColumn: 'Most values of facts.column are outside the range of its measure.',
  conflictingRows: 'facts.line repeats facts.date with other values.',
  noRecentDays: 'The file has no value within RECOVERY_LIMITS.retentionDayCount days.',
};

const MAX_QUOTED_LENGTH = 40;

export const RECOVERY_FILE_ERROR_CODES = Object.keys(MESSAGE_BY_CODE);

/** A file that the rider must correct. Its content appears only in `facts`, which is never logged. */
export class RecoveryFileError extends Error {
  /**
   * @param {string} code One of RECOVERY_FILE_ERROR_CODES.
   * @param {{ line?: number, column?: string, text?: string, date?: string }} [facts]
   */
  constructor(code, facts = {}) {
    super(MESSAGE_BY_CODE[code]);
    this.name = 'RecoveryFileError';
    this.code = code;
    this.facts = facts.text ? { ...facts, text: facts.text.slice(0, MAX_QUOTED_LENGTH) } : facts;
  }
}
