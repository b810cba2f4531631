/**
 * @typedef {{ now: () => Date }} Clock
 * @typedef {{ to: string, subject: string, text: string, html: string }} MailMessage
 * @typedef {{ send: (message: MailMessage) => Promise<unknown> }} Mailer
 * @typedef {import('pg').Pool | import('pg').PoolClient} Database
 */

/**
 * What a store says about a subscription now.
 *
 * @typedef {object} VerifiedPurchase
 * @property {string} purchaseId The same through all renewals.
 * @property {string} planId
 * @property {Date} expiresAt Includes a grace period. After a refund, the time of the refund.
 * @property {boolean} willRenew
 * @property {boolean} isPending Not paid yet.
 */

/**
 * `verifyReceipt` gives null for a receipt that is not genuine, and rejects if the store fails.
 *
 * @typedef {{ verifyReceipt: (receipt: string) => Promise<VerifiedPurchase | null> }} BillingVerifier
 */

/**
 * @typedef {{ type: string, title: string, body: string }} PushMessage
 * @typedef {{ send: (pushToken: string, message: PushMessage) => Promise<{ isTokenValid: boolean }> }} Push
 */

/**
 * What every service receives as its first parameter.
 *
 * @typedef {object} Dependencies
 * @property {import('pg').Pool} pool
 * @property {Mailer} mailer
 * @property {Clock} clock
 * @property {import('pino').Logger} logger
 * @property {import('pg-boss')} jobQueue
 * @property {import('./workers/fileReader.js').FileReader} fileReader
 * @property {Record<string, import('./providers/types.js').Provider>} providers The configured ones, by id.
 * @property {BillingVerifier | null} billingVerifier
 * @property {Push | null} push
 * @property {Config} config
 */

/**
 * @typedef {object} Config
 * @property {string} signInSecret
 * @property {Buffer | null} credentialsKey Required as soon as there is a provider.
 * @property {string | null} publicUrl The origin that riders reach. Without it there are no
 *   passkeys, and links use the app's own scheme.
 * @property {string | null} appleAppId
 * @property {string[]} androidFingerprints
 * @property {string} contactEmail
 * @property {string} authorizationReturnUrl
 * @property {string | null} dataRegion The country of the database.
 * @property {number} trustedProxyCount
 * @property {number} clientLimitFactor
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
 * @property {number | null} restingHr
 * @property {number | null} maxHr
 * @property {number | null} thresholdHr
 * @property {number | null} thresholdPaceSPerKm
 * @property {'men' | 'women' | null} strengthTable
 * @property {boolean} hasPowerMeter
 * @property {'metric' | 'imperial'} units
 * @property {string} timeZone
 * @property {'trial' | 'active' | null} subscriptionKind
 * @property {Date | null} subscriptionExpiresAt
 * @property {boolean} willSubscriptionRenew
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
 * @property {import('pg-boss')} jobQueue
 * @property {UserRecord} user
 * @property {Date} now
 * @property {string} today The local date that the engine gets.
 * @property {string | null} commandId Null in a job.
 */

/**
 * What a file or a provider reports about one activity.
 *
 * @typedef {object} RecordedActivity
 * @property {string} start An ISO 8601 instant.
 * @property {'cycle' | 'run'} sport
 * @property {number} durationS Timer time.
 * @property {string | null} [name]
 * @property {number | null} [elapsedS]
 * @property {number | null} [distanceM]
 * @property {number | null} [ascentM]
 * @property {number | null} [avgPowerW]
 * @property {number | null} [normPowerW]
 * @property {number | null} [hrAvg]
 * @property {object | null} [samples] The engine's `RideSamples`.
 * @property {string | null} [route] An encoded polyline.
 */

/** @typedef {{ userId: string, providerId: string }} ConnectionKey */

/** @typedef {import('zod').infer<typeof import('./schemas/rider.js').userSchema>} User */
/** @typedef {import('zod').infer<typeof import('./schemas/rider.js').riderStateSchema>} RiderState */

export {};
