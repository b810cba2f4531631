/*
 * Every code that the engine emits, with its facts. Dates are local dates, `...S` is seconds and
 * `kind` is a session kind. A change also carries the session before and after it.
 */

/** Why a day cannot take a key session. Each entry of `passedOverDays` is `{ date, code, ...facts }`. */
export const DAY_BLOCKER_CODES = [
  'unavailable', // No facts. Not one of the rider's days.
  'illness', // No facts. Includes the days without key sessions after an illness.
  'timeOff', // No facts.
  'firstRideBack', // No facts. It would be the first ride after time off.
  'taper', // No facts. Race week, or the easy days after the goal.
  'keySession', // kind
  'finishedRide', // No facts.
  'pinnedSession', // kind
  'dayLimit', // limitS
  'spacing', // neighborDate, neighborKind (a kind, or 'hardRide' for an unplanned ride)
  'hardDayLimit', // hardDayLimit
];

/** Codes of `change.reason`. */
export const CHANGE_CODES = [
  // Missed and skipped sessions. `status` is 'missed' or 'skipped'.
  'keySessionMoved', // status, kind, fromDate, toDate, passedOverDays. On the original.
  'movedToFreeDay', // status, kind, fromDate, toDate, passedOverDays. On the copy.
  'keySessionDropped', // status, kind, date, passedOverDays (empty if the week is over), offeredDates
  'droppedAfterMove', // status, kind, date, originalDate, offeredDates. A session moves only once.
  'droppedInRaceWeek', // status, kind, date
  'easySessionDropped', // status, kind, date
  'eventNotRidden', // status, date, isGoalEvent. A race, its warm-up or the goal event.
  'missedWhileIll', // kind, date
  'missedWhileLocked', // kind, date. Nothing moves without a subscription.
  'replacedByKeySession', // date, kind, fromDate (both of the key session that took this day)
  'progressionStepCarried', // kind, droppedDate, fromStep, toStep

  // Activities
  'restoredAfterLateImport', // kind, date (both of the session that was ridden after all)
  'activityDeleted', // date (of the deleted ride, or of the session that it had completed)
  'easedAfterHardRide', // date, kind, rideDate, rideDurationS, rideTss
  'easedForFatigue', // date, kind, rideDate, rideTss, form, formLimit

  // Illness
  'illnessRest', // date, startDate, dayCount, dayIndex (from 0), isAdaptationLocked
  'illnessEasyDay', // date, startDate, dayCount, dayIndex (0 or 1), easyDayCount, durationS (0: no riding)
  'illnessNoKeySession', // date, kind, illDayCount (recent illnesses added up), keyFromDate
  'illnessFirstHardSession', // date, kind, illDayCount, fromWorkS, toWorkS
  'illnessFirstLongRide', // date, illDayCount, fromDurationS, toDurationS
  'raceWithdrawn', // raceDate, cause ('illness' | 'timeOff' | 'goalChanged')
  'illnessUpdated', // startDate, dayCount (0: withdrawn). The session is back as it was planned.

  // Time off
  'timeOff', // startDate, endDate, dayCount
  'firstRideBack', // kind, date, dayCount, endDate, isStillLong (a long ride that only loses its efforts)
  'recoveryWeekReplaced', // startDate, endDate, dayCount (all of the time off), weekStartDate
  'rebuiltAfterBreak', // cause ('illness' | 'timeOff' | 'unreported'), dayCount, endDate, fitness
  'breakDisproved', // startDate. Late imports show that an unreported break was none.
  'timeOffUpdated', // startDate, dayCount (0: cancelled). The session is back as it was planned.

  // The rider's own edits
  'movedByRider', // kind, fromDate, toDate
  'restoredAfterMove', // kind, fromDate, toDate. The rider rides a dropped session after all, so its step is not repeated.
  'swappedByMove', // kind, fromDate, toDate, movedKind, limitS (null unless it was shortened)
  'shortenedByRider', // kind, date, fromDurationS, toDurationS, fromRepetitionCount, toRepetitionCount
  'easedByRider', // kind, date, method ('lessWork' | 'lowerPower' | 'shorter'), fromWorkS, toWorkS, fromPctFtp, toPctFtp, fromDurationS, toDurationS
  'addedByRider', // date, kind, requestedS, durationS, limitedBy (null | 'ramp' | 'longestRide' | 'taper' | 'fatigue')
  'ratedTooHard', // kind, rating, ratedDate, fromStep, toStep
  'ratedTooEasy', // kind, ratedDate, fromStep, toStep
  'longRideHeld', // rating, ratedDate, fromDurationS, toDurationS
  'ratingUpdated', // rating, ratedDate. The session is back as it was planned.

  // Races
  'raceAdded', // raceDate, durationS, replacedKind, replacedDate
  'raceWarmupAdded', // raceDate, durationS
  'replacedByRace', // kind, raceDate
  'raceRemoved', // raceDate

  // Spacing and ceilings
  'movedForSpacing', // kind, fromDate, toDate, neighborDate, neighborKind (a kind or 'hardRide')
  'movedToMakeRoom', // kind, fromDate, toDate, movedKind (of the session or race that took its day)
  'easedForSpacing', // date, kind, neighborDate, neighborKind
  'easedForHardDayLimit', // date, kind, hardDayLimit, hardDates (the hard days that stay)
  'dayUnavailable', // kind, date
  'restDayKept', // kind, date, weekStartDate
  'dayLimit', // kind, date, limitS, fromDurationS
  'weeklyHoursLimit', // kind, date, hoursPerWeek, fromDurationS, toDurationS (0: dropped)
  'rampLimit', // kind, date, fitnessGain, maxFitnessGain, fromDurationS, toDurationS (0: dropped)
  'longRideLimit', // date, longestRideS, isFinalLongRide, fromDurationS, toDurationS

  // Taper
  'taperCut', // kind, date, fromForm, toForm (both on race day), fromDurationS, toDurationS
  'raceWeekLimit', // kind, date, meanWeekS, fromDurationS, toDurationS (0: dropped)

  // The whole plan
  'settingsChanged', // changedFields ('hoursPerWeek' | 'availableDays' | 'maxDurationSByWeekday' | 'goalDate' | 'goalEvent' | 'courseAttached' | 'courseDetached'), hoursPerWeek, dayCount, goalDate, previousGoalDate, fitness; with a course also distanceM, estFinishS
  'versionRestored', // version
  'planExtended', // endDate, maintenancePct
  'changedElsewhere', // No facts. Only from diffPlans.
];

/** Codes of `error` from replanSessions, and of findMoveRefusal. */
export const ERROR_CODES = [
  'invalidTrigger', // field
  'subscriptionRequired', // triggerType
  'unknownSession', // sessionId
  'sessionNotOpen', // status, date. Ridden, past, replaced, already moved, or a day without riding.
  'sessionNotRidden', // date. A rating for a session that lies ahead.
  'goalEventFixed', // date
  'raceFixed', // date. A race cannot be moved, shortened or eased.
  'sameDate', // date
  'dateInPast', // date
  'dateOnOrAfterGoal', // date, goalDate
  'dateOutsidePlan', // date, endDate
  'dateInIllness', // date, firstAllowedDate
  'dateInTimeOff', // date, endDate
  'dateHoldsRace', // date
  'dateHoldsFinishedRide', // date
  'dateHoldsSession', // date, kind
  'spacingConflict', // date, neighborDate, neighborKind, neighborState ('done' | 'pinned' | 'finalLongRide' | 'goalEvent')
  'notShorter', // durationS (of the session as it is)
  'alreadyEasiest', // No facts.
  'rampLimitReached', // maxFitnessGain
  'noRestDayLeft', // weekStartDate
  'unknownRace', // raceId
  'duplicateRace', // raceId
  'racesNeedCycling', // No facts. A running plan has no virtual races.
  'noHardSessionLeft', // weekStartDate
  'raceLimitReached', // maxRaceCount
  'secondRaceNeedsForm', // form
  'secondRaceNearGoal', // daysToGoal
  'raceInRaceWeek', // date, goalDate
  'invalidSettings', // errors (from findSettingsErrors)
  'goalPassed', // goalDate. The next goal is a new plan.
  'differentPlan', // No facts. The version to restore belongs to another plan.
];

/** Codes of `plan.warnings`. */
export const WARNING_CODES = [
  'finalLongRideShort', // reachedPct, targetPct, cause ('illness' | 'timeOff' | 'dayLimit' | 'riderChoice' | 'dayPassed' | 'longestRide'), durationS, targetDurationS, date
  'formOutOfBand', // form, min, max, direction ('low' | 'high')
  'taperOnly', // dayCount (from the plan's start to the goal)
  'finalWeekExceedsHours', // weekStartDate, durationS, hoursPerWeek
  'goalIsStretch', // estFinishS, longestRideS (the longest before the goal), peakWeekS
  'illnessNearGoal', // endDate, daysBeforeGoal (0: ill on the day), illDayCount
  'ftpCheckSuggested', // kind, ratedDates
];

/** Codes of explainSession. All have the facts date, phase, daysToGoal, goalType and durationS. */
export const EXPLANATION_CODES = [
  'thresholdProgression', // workoutId, focus, step, stepCount, workS, targetPctFtp, previousWorkS, previousPctFtp, previousDate (those three null for the first), daysSinceKeySession (or null)
  'vo2Progression', // The same facts.
  'comebackSession', // kind, workS. The first hard session or long ride after an illness.
  'longRide', // eventPct, previousDurationS (or null), finalLongRideS (or null), workS, isLongDay
  'finalLongRide', // eventPct, targetDistanceM (or null)
  'tempoRide', // workS, targetPctFtp
  'enduranceRide', // weekPct, previousKeyKind, nextKeyKind (of the day before and after, or null)
  'recoverySpin', // previousKeyKind, nextKeyKind
  'runWalk', // workS, repetitionS
  'recoveryWeekRide', // previousWeekPct (or null)
  'raceWeekRide', // hoursCutPct
  'sharpener', // workS, targetPctFtp
  'openers', // repetitionCount
  'ftpTest', // testS
  'illnessRest', // No further facts.
  'afterIllness', // No further facts. durationS is 0 on a day without riding.
  'race', // replacedKind (or null)
  'raceWarmup', // No further facts.
  'goalEvent', // distanceM (or null), targetPctFtp
  'afterGoalRide', // daysSinceGoal
  'maintenanceRide', // kind, maintenancePct
  'unknownSession', // Only sessionId.
];

/** Codes of findSettingsErrors. */
export const SETTINGS_ERROR_CODES = [
  'required', // No facts.
  'invalid', // No facts. The wrong type, or not one of the allowed values.
  'outOfRange', // min, max (in the field's unit; characters for a name)
  'sportFixed', // sport (of the plan). Only from changeSettings: another sport is a new plan.
  'goalTooSoon', // earliestDate
  'goalTooFar', // latestDate
];
