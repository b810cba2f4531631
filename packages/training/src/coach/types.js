/** @import { LocalDate, Plan, PlanContext } from '../types.js' */

/** @typedef {'onTrack' | 'whySession' | 'skipSession' | 'raceRoom' | 'briefing'} Question */

/**
 * A message has no text. The app words it from `facts`, whose names carry their units.
 *
 * @typedef {object} CoachMessage
 * @property {string} key Equal for two messages that say the same, so a feed holds each key once.
 * @property {Question | 'weekAhead' | 'weekReview' | 'replan' | 'activity' | 'ftpChange'} type
 * @property {LocalDate} date
 * @property {Record<string, any>} facts
 */

/**
 * Everything that the coach reads about the present. It has no recovery values.
 *
 * @typedef {object} CoachInput
 * @property {Plan} plan
 * @property {PlanContext} context
 * @property {CoachProfile} profile
 * @property {import('../course/types.js').Course | null} course The goal's, if it is at hand.
 */

/**
 * @typedef {object} CoachProfile
 * @property {number | null} ftpW
 * @property {number | null} weightKg
 * @property {boolean} hasPowerMeter
 * @property {number | null} thresholdHr
 * @property {number | null} thresholdPaceSPerKm
 */

export {};
