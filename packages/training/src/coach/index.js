export { listActivityMessages, RECORD_DURATIONS_S } from './activityMessages.js';
export { answerQuestion, listQuestions, QUESTIONS } from './answerQuestion.js';
export {
  buildBriefing,
  CHECKLIST_ITEMS,
  isObsoleteBriefing,
  listDueEvents,
} from './buildBriefing.js';
export { buildReplanMessage, getReplanKey, listFtpMessages } from './changeMessages.js';
export { listDueSessions } from './measureAdherence.js';
export { buildWeekAhead, listWeekReviews } from './weekMessages.js';
