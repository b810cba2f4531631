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

/** @typedef {import('zod').infer<typeof import('../schemas/recovery.js').recoveryValuesSchema>} ProviderRecoveryDay */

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
 * @property {number} durationS Expected, in whole seconds.
 * @property {'race' | 'group'} type
 * @property {'flat' | 'punchy' | 'climb' | 'timeTrial'} profile
 * @property {string | null} category An event with several is listed once for each.
 * @property {number | null} distanceM
 * @property {number | null} ascentM
 */

/**
 * @typedef {object} ProviderRaceResult
 * @property {string} activityExternalId Of the rider's recording, which may start earlier.
 * @property {string} start The start of the race, as an ISO 8601 instant.
 * @property {number} durationS The rider's finish time, in whole seconds.
 * @property {string | null} category
 * @property {number} position Within the category, from 1.
 * @property {number} finisherCount Of the category, the rider included.
 * @property {number | null} weightKg The rider's weight in that race.
 * @property {number[] | null} packWPerKg The mean of the category's main group, for each second
 *   from `start`. Null if the platform does not publish it.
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
 * @property {(
 *   account: ProviderAccount, range: { firstDate: string, lastDate: string }
 * ) => Promise<ProviderRecoveryDay[]>} listRecoveryDays By date of waking. Empty if it has no such data.
 * @property {(account: ProviderAccount, session: ProviderSession) => Promise<void>} sendSession
 * @property {(account: ProviderAccount, sessionId: string) => Promise<void>} deleteSession
 * @property {(
 *   account: ProviderAccount, period: { from: Date, until: Date }
 * ) => Promise<ProviderEvent[]>} listEvents Those that start in `period`.
 * @property {(
 *   account: ProviderAccount, filter: { since: Date | null }
 * ) => Promise<ProviderRaceResult[]>} listRaceResults Those that were published or corrected since
 *   `since`, or whose recording was received since then.
 */

export {};
