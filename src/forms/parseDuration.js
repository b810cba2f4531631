/** @typedef {{ hours: string, minutes: string, seconds: string }} DurationParts As typed. */

/**
 * @param {DurationParts} parts A blank part is 0. Without hours, minutes may exceed 59.
 * @returns {number} Seconds, or NaN for text that is not a time.
 */
export function parseDuration(parts) {
  const [hours, minutes, seconds] = [parts.hours, parts.minutes, parts.seconds].map((text) =>
    /^\d*$/.test(text.trim()) ? Number(text) : NaN,
  );
  if (seconds >= 60 || (hours > 0 && minutes >= 60)) return NaN;
  return hours * 3600 + minutes * 60 + seconds;
}

/**
 * @param {number | null} durationS In whole seconds.
 * @returns {DurationParts} A part of 0 is blank.
 */
export function splitDuration(durationS) {
  const formatPart = (value) => (value ? String(value) : '');
  return {
    hours: formatPart(Math.floor(durationS / 3600)),
    minutes: formatPart(Math.floor(durationS / 60) % 60),
    seconds: formatPart(durationS % 60),
  };
}
