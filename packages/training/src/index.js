export { addActivity } from './activity/addActivity.js';
export { buildActivity } from './activity/buildActivity.js';
export { LOAD_METHODS } from './activity/calculateLoad.js';
export { findFtpOn } from './activity/findFtpOn.js';
export { findSessionOfActivity } from './activity/findSessionOfActivity.js';
export {
  CHANGE_CODES,
  DAY_BLOCKER_CODES,
  ERROR_CODES,
  EXPLANATION_CODES,
  SETTINGS_ERROR_CODES,
  WARNING_CODES,
} from './codes.js';
export * from './coach/index.js';
export { analyzeCourse, MAX_ESTIMATED_RUN_M } from './course/analyzeCourse.js';
export { applyGoalEstimate } from './course/applyGoalEstimate.js';
export { findClimbs } from './course/findClimbs.js';
export {
  attachCourse,
  canAttachCourse,
  preserveCourse,
  detachCourse,
} from './course/goalCourse.js';
export { interpolateAltitudeM, sliceProfile } from './course/profile.js';
export { addDays, countDaysBetween, getWeekday, getWeekStartDate, isLocalDate } from './dates.js';
export { getHistoryStartDate } from './draft/draft.js';
export * from './group/index.js';
export { LIMITS, TRIAL_DAY_COUNT } from './limits.js';
export { BIKE_MASS_KG, calculateSpeedKmh, estimateFinishS } from './load/finishTime.js';
export { estimateStartFitness } from './load/fitness.js';
export { calculateFitnessHistory, summarizeHistory } from './load/fitnessHistory.js';
export { getHeartRateTarget } from './load/heartRate.js';
export { calculateIntensityFactor, calculateTss, getPowerZone } from './load/intensity.js';
export { getIntensityZone } from './load/intensity.js';
export * from './load/runningPace.js';
export { createPlan } from './plan/createPlan.js';
export { findSettingsErrors } from './plan/findSettingsErrors.js';
export { rollOverPlan } from './plan/rollOverPlan.js';
export { calculateStrengthProfile } from './power/calculateStrengthProfile.js';
export { estimateFtp } from './power/estimateFtp.js';
export {
  calculatePowerCurve,
  mergePowerCurves,
  POWER_CURVE_DURATIONS_S,
} from './power/powerCurve.js';
export { analyzeRace } from './race/analyzeRace.js';
export { WARMUP_GAP_S } from './race/buildRaceWarmup.js';
export {
  classifyRace,
  matchesSessionFocus,
  RACE_PROFILES,
  RACE_TYPES,
} from './race/classifyRace.js';
export { RACE_LESSON_CODES } from './race/listLessons.js';
export { summarizeRaceRoom } from './race/summarizeRaceRoom.js';
export * from './recovery/index.js';
export { diffPlans } from './replan/diffPlans.js';
export { findMoveRefusal } from './replan/findMoveRefusal.js';
export { replanSessions } from './replan/replanSessions.js';
export { isPaidTrigger } from './replan/triggers/index.js';
export {
  calculateSplits,
  calculateSplitsByUnits,
  getSplitLengthM,
} from './ride/calculateSplits.js';
export { calculateTimeInZones } from './ride/calculateTimeInZones.js';
export { calculateMean, countSamples } from './ride/channels.js';
export { downsampleRide } from './ride/downsampleRide.js';
export { measureTimerS, resampleDistanceM, resampleRecords } from './ride/resampleRecords.js';
export { summarizeSamples } from './ride/summarizeSamples.js';
export { isActiveSession, isHardSession, isKeySession } from './sessions.js';
export { getWorkoutSport, RULES_BY_SPORT } from './sports/sportRules.js';
export { explainSession } from './summaries/explainSession.js';
export { projectFitness } from './summaries/projectFitness.js';
export { summarizeOutlook } from './summaries/summarizeOutlook.js';
export { summarizeRecentTraining } from './summaries/summarizeRecentTraining.js';
export { summarizeTaper } from './summaries/summarizeTaper.js';
export { summarizeWeeks } from './summaries/summarizeWeeks.js';
export { clampNumber, MINUTE_S } from './units.js';
export { isInRange } from './values.js';
export { WORKOUT_IDS } from './workouts/library.js';
