/**
 * Shapes that the engine, the server and the app exchange. All of them are plain JSON.
 *
 * @typedef {string} LocalDate The rider's calendar date, `YYYY-MM-DD`.
 * @typedef {number} Weekday 0 is Sunday and 6 is Saturday.
 * @typedef {'cycle' | 'run'} Sport
 * @typedef {'base' | 'build' | 'peak' | 'taper' | 'maintenance'} Phase
 */

/**
 * A stable code with the computed values that the app needs to word it.
 *
 * @typedef {object} Reason
 * @property {string} code
 * @property {Record<string, unknown>} facts
 */

/**
 * @typedef {object} GoalEvent
 * @property {string} name
 * @property {LocalDate} date
 * @property {'road' | 'gravel' | 'custom' | 'run'} type 'run' exactly in a running plan.
 * @property {number | null} [distanceM] Only a custom challenge may omit it.
 * @property {number | null} [estFinishS] Estimated from the distance when omitted.
 * @property {number | null} [ascentM]
 * @property {string | null} [courseId] The course that gave the three values above.
 * @property {object | null} [enteredSize] Those values as they were before the course.
 * @property {'endurance' | 'climbing' | 'speed' | 'punch' | null} [focus] For a custom challenge.
 */

/**
 * @typedef {object} PlanSettings
 * @property {Sport} sport
 * @property {number} hoursPerWeek
 * @property {Weekday[]} availableDays
 * @property {Record<Weekday, number>} [maxDurationSByWeekday]
 * @property {number | null} [ftpW]
 * @property {number | null} [thresholdPaceSPerKm]
 * @property {number | null} [weightKg]
 * @property {number} startFitness
 * @property {number} longestSessionS
 * @property {GoalEvent} goalEvent
 */

/**
 * @typedef {object} Interval
 * @property {number} durationS
 * @property {number} targetPctFtp 95 means 95% of FTP or, in a run, of threshold speed.
 * @property {number | null} cadence
 * @property {number | null} gradePct
 * @property {'warmup' | 'work' | 'rest' | 'steady' | 'cooldown'} role
 */

/**
 * The library workout that a session's intervals come from, and its main set.
 *
 * @typedef {object} Workout
 * @property {string} id The app has a name, a purpose and outdoor advice for each id.
 * @property {number | null} step Index in the progression of the session's kind.
 * @property {number} repetitionCount 0 for a ride without a main set.
 * @property {number} repetitionS
 * @property {number} targetPctFtp Of the main set, else of the steady riding.
 */

/**
 * @typedef {'endurance' | 'tempo' | 'threshold' | 'vo2' | 'recovery' | 'long' | 'race' | 'warmup' | 'rest'} SessionKind
 * @typedef {'planned' | 'sent' | 'done' | 'missed' | 'skipped' | 'replaced'} SessionStatus
 * @typedef {'finalLongRide' | 'sharpener' | 'openers' | 'ftpTest' | 'goalEvent' | 'illness' | 'afterIllness'} SessionRole
 */

/**
 * An ordinary rest day has no session.
 *
 * @typedef {object} Session
 * @property {string} id
 * @property {LocalDate} date
 * @property {SessionKind} kind
 * @property {SessionStatus} status
 * @property {Interval[]} intervals Empty on a day without riding.
 * @property {number} durationS The sum of the intervals.
 * @property {number} plannedTss
 * @property {Workout | null} workout Null on a day without riding.
 * @property {SessionRole | null} role
 * @property {boolean} isPinned
 * @property {LocalDate | null} movedFromDate
 * @property {number | null} targetDistanceM
 * @property {string | null} raceEntryId On a virtual race and its warm-up.
 * @property {import('./race/types.js').RaceEntry} [raceEntry] On a virtual race and its warm-up.
 * @property {import('./race/types.js').WarmupBasis} [warmupBasis] On a race's warm-up.
 * @property {string | null} originalSessionId On the moved copy of a missed or skipped session.
 * @property {string | null} replacedSessionId On a virtual race.
 * @property {boolean} isComeback Reduced as the first hard session or long ride after an illness.
 * @property {number | null} preTaperTss The load before the taper cut it.
 */

/**
 * @typedef {{ startDate: LocalDate, dayCount: number }} DateRange
 * @typedef {'tooEasy' | 'justRight' | 'tooHard' | 'notFinished'} Rating
 */

/**
 * @typedef {object} Adjustment
 * @property {string} cause The event or rule that changed a session.
 * @property {string[] | null} indirectCauses The events to which a rule was reacting, else null.
 * @property {Session | null} before Null for a session that it added.
 */

/**
 * @typedef {object} Plan
 * @property {number} version
 * @property {LocalDate} startDate A rollover moves it forward.
 * @property {CarryOver} [carryOver] Only after a rollover.
 * @property {PlanSettings} settings
 * @property {Session[]} sessions In date order.
 * @property {{ startDate: LocalDate, phase: Phase, isRecoveryWeek: boolean }[]} weeks Up to the goal's week.
 * @property {Reason[]} warnings
 * @property {number} startForm Form on the morning of `startDate`.
 * @property {LocalDate | null} previousGoalDate The goal of an earlier plan, to recover from.
 * @property {DateRange[]} illnesses
 * @property {DateRange[]} timeOff
 * @property {Record<string, Reason>} reasonBySessionId Why each session last changed.
 * @property {Record<string, string>} activityIdBySessionId The activity that completed each session.
 * @property {Record<string, Rating>} ratingBySessionId
 * @property {LocalDate} endDate The last day that has been planned, some weeks after the goal.
 * @property {Record<string, Adjustment[]>} adjustmentsBySessionId
 *   What each future session was before an event changed it, for when that event is withdrawn.
 * @property {string[]} handledActivityIds Unplanned rides that were checked for fatigue.
 * @property {string[]} handledBreakCauses Long breaks after which the plan was rebuilt.
 * @property {string[]} unhandledMissIds Missed sessions that wait for a subscription.
 * @property {Session[]} unhandledDrops Hard sessions lost to illness that wait for one.
 * @property {{ kind: SessionKind, ratedDates: LocalDate[] } | null} ftpCheck Why one is suggested.
 */

/**
 * What later replans need of the weeks that rollovers have retired.
 *
 * @typedef {object} CarryOver
 * @property {LocalDate} originalStartDate
 * @property {number} startFitness On the morning of the plan's `startDate`.
 * @property {number[]} meanLoadWeekSByLongWeekday Of the season, of which maintenance is a share.
 * @property {Partial<Record<SessionKind, { date: LocalDate, rating: Rating }>>} lastRatingByKind
 */

/**
 * What one rollover took out of a plan.
 *
 * @typedef {Pick<Plan, 'startDate' | 'endDate' | 'sessions' | 'weeks' | 'illnesses' | 'timeOff'
 *   | 'reasonBySessionId' | 'activityIdBySessionId' | 'ratingBySessionId'>} RetiredPeriod
 */

/**
 * @typedef {object} Change
 * @property {LocalDate} date
 * @property {Session | null} before
 * @property {Session | null} after
 * @property {Reason} reason
 */

/**
 * @typedef {{ type: 'reconcileActivities' }
 *   | { type: 'skipSession' | 'reduceIntensity', sessionId: string }
 *   | { type: 'reportIllness' | 'addTimeOff', startDate: LocalDate, dayCount: number }
 *   | { type: 'moveSession', sessionId: string, date: LocalDate }
 *   | { type: 'shortenSession', sessionId: string, durationS: number }
 *   | { type: 'addSession', date: LocalDate, durationS: number }
 *   | { type: 'rateSession', sessionId: string, rating: Rating }
 *   | { type: 'addRace', race: { id: string, date: LocalDate, durationS: number, entry?: import('./race/types.js').RaceEntry } }
 *   | { type: 'removeRace', raceId: string }
 *   | { type: 'changeSettings', settings: PlanSettings }
 *   | { type: 'restoreVersion', previousPlan: Plan }} Trigger
 */

/**
 * What a rider, a file or a platform reports about a ride.
 *
 * @typedef {object} ActivityInput
 * @property {string} id
 * @property {'app' | 'manual' | 'bikeComputerA' | 'bikeComputerB' | 'analysisSite' | 'health' | 'file'} source
 * @property {Sport} sport
 * @property {string} start An ISO 8601 instant with an offset.
 * @property {number} durationS Timer time.
 * @property {string | null} [name]
 * @property {number | null} [elapsedS]
 * @property {number | null} [distanceM]
 * @property {number | null} [ascentM]
 * @property {number | null} [avgPowerW]
 * @property {number | null} [normPowerW]
 * @property {number | null} [hrAvg]
 * @property {'easy' | 'hard' | null} [perceivedEffort]
 * @property {string | null} [sessionId]
 */

/**
 * The rider's own values, for the load of an activity without power.
 *
 * @typedef {object} Athlete
 * @property {number | null} [restingHr]
 * @property {number | null} [maxHr]
 * @property {number | null} [thresholdHr]
 * @property {number | null} [thresholdPaceSPerKm]
 */

/** @typedef {'power' | 'pace' | 'heartRate' | 'plan' | 'duration'} LoadMethod */

/**
 * An input with its local date and load. The engine reads only `id`, `date`, `sport`, `durationS`,
 * `tss`, `rideType` and `sessionId`, and on the day of a virtual race `start` and `elapsedS`.
 *
 * @typedef {ActivityInput & {
 *   date: LocalDate, tss: number, isLoadEstimated: boolean, rideType: 'hard' | 'long' | 'easy',
 *   loadMethod: LoadMethod, ftpW: number | null, hasSamples: boolean
 * }} Activity
 */

/**
 * @typedef {object} PlanContext
 * @property {LocalDate} today
 * @property {Activity[]} activities At least those since `getHistoryStartDate(plan)`.
 * @property {boolean} [isAdaptationLocked] True for a rider without a subscription.
 * @property {Plan | null} [previousPlan] For createPlan: the plan that the new one replaces.
 */

export {};
