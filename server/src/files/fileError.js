const MESSAGE_BY_CODE = {
  emptyFile: 'The file has no content.',
  truncatedFile: 'The file ends before its content is complete.',
  damagedFile: 'The file fails its checksum or is not well-formed.',
  unsupportedFormat: 'The file is not in a format that this reader accepts.',
  notAnActivity: 'The file has no timed records. It may be a workout or a course.',
  unsupportedSport: 'The sport is neither cycling nor running.',
  fileTooLarge: 'The file exceeds the size in LIMITS for its kind.',
  activityTooLong: 'The recorded time exceeds LIMITS.activityDurationS.',
  activityTooShort: 'The recorded time is below LIMITS.activityDurationS.',
  archiveTooLarge: 'The archive exceeds its limit on size, unpacked size or file count.',
  damagedArchive: 'The zip archive cannot be read.',
  noActivitiesInArchive: 'The archive has no FIT, TCX or GPX file.',
  tooFewPoints: 'The course has fewer than 2 distinct track or route points.',
  courseTooLong: 'The distance exceeds LIMITS.courseDistanceM.',
};

export const FILE_ERROR_CODES = Object.keys(MESSAGE_BY_CODE);

/** A file that the rider must replace, as opposed to a failure of the server. */
export class FileError extends Error {
  /**
   * @param {string} code One of FILE_ERROR_CODES.
   * @param {ErrorOptions} [options]
   */
  constructor(code, options) {
    super(MESSAGE_BY_CODE[code], options);
    this.name = 'FileError';
    this.code = code;
  }
}
