/**
 * A rider's account at a provider.
 *
 * @typedef {object} ProviderAccount
 * @property {object} credentials What `link` returned.
 * @property {(credentials: object) => Promise<void>} saveCredentials Stores refreshed tokens.
 */

/**
 * @typedef {import('../types.js').RecordedActivity & { externalId: string }} ProviderActivity
 * @typedef {{ activities: ProviderActivity[], nextCursor: string | null }} ProviderActivityPage
 */

/**
 * @typedef {object} ProviderSession
 * @property {string} id Sending the same id again replaces the workout.
 * @property {string} date The rider's local date.
 * @property {object} workout The result of `buildWorkout`.
 */

/**
 * @typedef {object} ProviderEvent
 * @property {string} externalId
 * @property {string} name
 * @property {string} start An ISO 8601 instant.
 * @property {number} durationS
 */

/**
 * An external platform. A method rejects with `CredentialsRejectedError` when the rider must link
 * again, and with any other error when it is worth retrying.
 *
 * @typedef {object} Provider
 * @property {string} name
 * @property {boolean} canSendSessions If false, `sendSession` and `deleteSession` are never called.
 * @property {(request: { state: string, returnUrl: string }) => string} getAuthorizationUrl
 * @property {(grant: { code: string, returnUrl: string }) => Promise<object>} link Gives JSON credentials.
 * @property {(account: ProviderAccount) => Promise<void>} unlink
 * @property {(
 *   account: ProviderAccount, page: { since: Date | null, cursor: string | null }
 * ) => Promise<ProviderActivityPage>} listActivities Those that the provider received since `since`.
 * @property {(account: ProviderAccount, session: ProviderSession) => Promise<void>} sendSession
 * @property {(account: ProviderAccount, sessionId: string) => Promise<void>} deleteSession
 * @property {(account: ProviderAccount) => Promise<ProviderEvent[]>} listEvents
 */

export {};
