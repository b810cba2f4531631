/** The credentials are expired, revoked or unreadable. Only linking again can replace them. */
export class CredentialsRejectedError extends Error {
  name = 'CredentialsRejectedError';
}
