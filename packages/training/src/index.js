export { addActivity } from './activity/addActivity.js';
export { buildActivity } from './activity/buildActivity.js';
export {
  CHANGE_CODES,
  DAY_BLOCKER_CODES,
  ERROR_CODES,
  EXPLANATION_CODES,
  SETTINGS_ERROR_CODES,
  WARNING_CODES,
} from './codes.js';
export { addDays, countDaysBetween, getWeekday, getWeekStartDate, isLocalDate } from './dates.js';
export { getHistoryStartDate } from './draft/draft.js';
export { LIMITS, TRIAL_DAY_COUNT } from './limits.js';
export { calculateSpeedKmh, estimateFinishS } from './load/finishTime.js';
export { estimateStartFitness } from './load/fitness.js';
export { calculateIntensityFactor, calculateTss, getPowerZone } from './load/intensity.js';
export { createPlan } from './plan/createPlan.js';
export { findSettingsErrors } from './plan/findSettingsErrors.js';
export { diffPlans } from './replan/diffPlans.js';
export { findMoveRefusal } from './replan/findMoveRefusal.js';
export { replanSessions } from './replan/replanSessions.js';
export { isPaidTrigger } from './replan/triggers/index.js';
export { isActiveSession, isHardSession, isKeySession } from './sessions.js';
export { explainSession } from './summaries/explainSession.js';
export { projectFitness } from './summaries/projectFitness.js';
export { summarizeOutlook } from './summaries/summarizeOutlook.js';
export { summarizeRecentTraining } from './summaries/summarizeRecentTraining.js';
export { summarizeTaper } from './summaries/summarizeTaper.js';
export { summarizeWeeks } from './summaries/summarizeWeeks.js';
export { WORKOUT_IDS } from './workouts/library.js';
