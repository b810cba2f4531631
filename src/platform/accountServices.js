/**
 * @typedef {object} BillingPlan
 * @property {string} id
 * @property {'month' | 'year'} period
 * @property {string} priceText The renewal price, as the store formats it.
 * @property {number} price In the store's currency, to compare plans.
 */

/**
 * @typedef {object} PurchaseResult
 * @property {'purchased' | 'pending' | 'cancelled'} status
 * @property {string | null} receipt Only the server can turn it into an entitlement.
 */

/**
 * The phone's app store. A method rejects with the `code` `timeout` if the store does not answer.
 *
 * @typedef {object} Billing
 * @property {() => Promise<BillingPlan[]>} getPlans
 * @property {() => Promise<PurchaseResult>} startTrial Without a receipt, the server grants the trial.
 * @property {(planId: string) => Promise<PurchaseResult>} purchase
 * @property {() => Promise<string[]>} restore The receipts of the phone's store account.
 * @property {(onChange: (receipt: string | null) => void) => () => void} onEntitlementChange For a
 *   renewal, a pending purchase that has been paid, or one that the app did not get to verify.
 */

/**
 * @typedef {object} Push
 * @property {() => Promise<string | null>} registerToken Null without a push service.
 * @property {(onMessage: (message: { type: string, isOpened: boolean }) => void) => () => void} onMessage
 *   `isOpened` is true if the rider tapped it.
 */

/**
 * @typedef {{ id: string, timestampMs: number, title: string, body: string, sessionId: string }} Reminder
 *
 * @typedef {object} Notifications
 * @property {() => Promise<boolean>} hasPermission
 * @property {() => Promise<boolean>} requestPermission
 * @property {(reminders: Reminder[], channelName: string) => Promise<void>} replaceReminders
 * @property {(onOpen: (sessionId: string) => void) => () => void} onReminderOpen Also reports the
 *   tap that launched the app.
 */

/**
 * Both methods take WebAuthn options as JSON, and resolve to null if the rider cancels. They reject
 * with the `code` `noPasskey`, `passkeyExists` or `passkeyFailed`.
 *
 * @typedef {object} Passkeys
 * @property {() => boolean} isSupported
 * @property {(options: object) => Promise<object | null>} create
 * @property {(options: object) => Promise<object | null>} sign
 */

/**
 * @typedef {object} Downloads
 * @property {(request: { url: string, headers: object, fileName: string, mimeType: string }) => Promise<boolean>} saveFile
 *   Downloads to a location that the rider picks. False if the rider cancels.
 */

export {};
