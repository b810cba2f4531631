/**
 * @typedef {{ now: () => Date }} Clock
 * @typedef {{ to: string, subject: string, text: string, html: string }} MailMessage
 * @typedef {{ send: (message: MailMessage) => Promise<unknown> }} Mailer
 * @typedef {import('pg').Pool | import('pg').PoolClient} Database
 */

/**
 * What every service receives as its first parameter.
 *
 * @typedef {object} Dependencies
 * @property {import('pg').Pool} pool
 * @property {Mailer} mailer
 * @property {Clock} clock
 * @property {import('pino').Logger} logger
 * @property {{ signInSecret: string, trustedProxyCount: number, clientLimitFactor: number }} config
 */

/**
 * A row of `users`. Clients get the `User` that `toPublicUser` derives from it.
 *
 * @typedef {object} UserRecord
 * @property {string} id
 * @property {string} email
 * @property {Date} createdAt
 * @property {number | null} weightKg
 * @property {number | null} ftpW
 * @property {'metric' | 'imperial'} units
 * @property {string} timeZone
 * @property {'trial' | 'active' | null} subscriptionKind
 * @property {Date | null} subscriptionExpiresAt
 * @property {string | null} lastCommandDate
 */

/**
 * @typedef {object} CurrentPlan
 * @property {string} planId
 * @property {object} plan The engine's `Plan`.
 * @property {number} lastCommandVersion
 * @property {string} reconciledOn
 */

/**
 * The fields that every outbox command has.
 *
 * @typedef {{ userId: string, commandId: string, raisedOn: string }} Command
 */

/**
 * An open transaction that holds the lock on one rider.
 *
 * @typedef {object} RiderTransaction
 * @property {import('pg').PoolClient} client
 * @property {UserRecord} user
 * @property {Date} now
 * @property {string} today The local date that the engine gets.
 * @property {string | null} commandId Null in the daily check.
 */

/** @typedef {import('zod').infer<typeof import('./schemas/rider.js').userSchema>} User */
/** @typedef {import('zod').infer<typeof import('./schemas/rider.js').riderStateSchema>} RiderState */

export {};
