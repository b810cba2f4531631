/** Without 0, 1, I, L and O, which are misread when a code is typed from another screen. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_CODE_LENGTH = 8;

const INVITE_CODE_PATTERN = new RegExp(`^[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`);

/**
 * @param {string} text In either case, with or without spaces and hyphens.
 * @returns {string | null} The code as it is stored, or null if `text` cannot be one.
 */
export function parseInviteCode(text) {
  const code = text.replace(/[\s-]/g, '').toUpperCase();
  return INVITE_CODE_PATTERN.test(code) ? code : null;
}

/**
 * @param {string} code
 * @returns {string} "K7QM-4XWD"
 */
export function formatInviteCode(code) {
  return `${code.slice(0, INVITE_CODE_LENGTH / 2)}-${code.slice(INVITE_CODE_LENGTH / 2)}`;
}
