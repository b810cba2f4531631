const INVITE_LINK_PATTERN = /^(?:peakward:\/\/|https?:\/\/[^/]+\/)join\/([^/?#]{1,64})/i;

/**
 * @param {string} url
 * @returns {string | null} What an invite link holds in place of a code; the server checks it.
 */
export function findInviteCodeInUrl(url) {
  return url.match(INVITE_LINK_PATTERN)?.[1] ?? null;
}

/**
 * @param {{ inviteUrl: string | null, inviteCode: string }} ride
 * @param {string} baseUrl The API's address, which also serves the invite page.
 * @returns {string} Always a web link, because messengers do not link custom schemes.
 */
export function getInviteUrl({ inviteUrl, inviteCode }, baseUrl) {
  return inviteUrl ?? `${baseUrl}/join/${inviteCode}`;
}
