/**
 * What a subscription unlocks, as the operations of each feature. Every other operation is free.
 *
 * @type {Record<string, string[]>}
 */
export const OPERATION_IDS_BY_PAID_FEATURE = {
  // Paid for the triggers that the engine's `isPaidTrigger` names, and judged on the command's date.
  adaptation: ['replanSessions'],

  coach: ['listCoachMessages', 'askCoach', 'tickChecklistItem'],

  races: ['getRaceCalendar', 'listRaces', 'getRaceAnalysis', 'markRace'],

  course: ['createCourse', 'listCourses', 'getCourse', 'renameCourse'],

  recovery: [
    'enableRecovery',
    'ignoreRecoverySuggestion',
    'listRecoveryDays',
    'previewRecoveryFile',
    'saveRecoveryDays',
  ],

  progress: ['getProgress'],
  exports: ['exportSession'],
};

/**
 * @param {string} operationId
 * @returns {string | undefined} Undefined for a free operation.
 */
export function findPaidFeature(operationId) {
  return Object.keys(OPERATION_IDS_BY_PAID_FEATURE).find((feature) =>
    OPERATION_IDS_BY_PAID_FEATURE[feature].includes(operationId),
  );
}
