/** The server's own error codes. Any other code is a refusal by the engine. */
export const ERRORS = {
  invalidRequest: { status: 400, message: 'The request does not match the API schema.' },
  invalidCode: { status: 400, message: 'The sign-in code is wrong, expired or used up.' },
  invalidState: { status: 400, message: 'state is unknown, expired or already used.' },
  invalidPasskey: { status: 400, message: 'The credential or its challenge failed verification.' },
  unknownPasskey: { status: 400, message: 'No account has a passkey with this id.' },
  invalidReceipt: { status: 400, message: 'The store does not know this receipt.' },
  unauthorized: { status: 401, message: 'The bearer token is missing, revoked or expired.' },
  subscriptionRequired: { status: 402, message: 'This action requires a subscription.' },
  hostOnly: { status: 403, message: 'Only the host of the group ride may do this.' },
  inviteNotFound: { status: 404, message: 'No group ride has this inviteCode.' },
  notFound: { status: 404, message: 'The resource does not exist.' },
  courseInUse: { status: 409, message: 'The course is attached to the upcoming goal.' },
  tooManyCourses: { status: 409, message: 'The rider already has facts.maxCount courses.' },
  alreadyInGroupRide: { status: 409, message: 'Set leavesCurrentRide to change group rides.' },
  groupRideFull: { status: 409, message: 'The group ride has its maximum of riders.' },
  groupRideStarted: { status: 409, message: 'The settings of a live group ride are fixed.' },
  groupRideEnded: { status: 410, message: 'The group ride has ended.' },
  inviteExpired: { status: 410, message: 'The invite is older than 24 hours.' },
  noDeviceLinked: { status: 409, message: 'No linked provider accepts sessions.' },
  passkeysNotConfigured: { status: 409, message: 'Passkeys require PUBLIC_URL.' },
  tooManyPasskeys: { status: 409, message: 'The rider has the maximum number of passkeys.' },
  purchaseInUse: { status: 409, message: 'The purchase belongs to another account.' },
  purchasePending: { status: 409, message: 'The store has not received the payment yet.' },
  storeNotConfigured: { status: 409, message: 'This server has no billing verifier.' },
  planReplaced: { status: 409, message: 'planId is not the current plan.' },
  providerNotConfigured: { status: 409, message: 'This server has no such provider.' },
  recoveryOff: { status: 409, message: 'The rider has no such consent to recovery data.' },
  recoveryUnavailable: { status: 409, message: 'DATA_REGION is not in the EU.' },
  sessionNotRideable: { status: 409, message: 'The session has no steps left to ride.' },
  trialAlreadyUsed: { status: 409, message: 'The free trial is no longer available.' },
  undoOutdated: { status: 409, message: 'undoneCommandId is not the latest change to the plan.' },
  fileTooLarge: { status: 413, message: 'The upload exceeds facts.maxBytes.' },
  activityInFuture: { status: 422, message: 'activity.start is in the future.' },
  invalidCourseFile: { status: 422, message: 'The file is refused for facts.reason.' },
  invalidRecoveryFile: { status: 422, message: 'The file cannot be read; see facts.cause.' },
  invalidSettings: { status: 422, message: 'No plan can be built from these settings.' },
  rateLimited: { status: 429, message: 'Too many requests. Retry after facts.retryAfterS.' },
  resendTooSoon: { status: 429, message: 'A code was just sent. Retry after facts.retryAfterS.' },
  internalError: { status: 500, message: 'The server failed to process the request.' },
  mailUnavailable: { status: 503, message: 'The sign-in code could not be sent.' },
  storeUnavailable: { status: 503, message: 'The store did not answer.' },
  providerUnavailable: { status: 503, message: 'The provider failed or refused the request.' },
};

const ENGINE_REFUSAL = { status: 422, message: 'The plan rules do not allow this change.' };

/** An error that is reported to the client as `{ error: { code, message, facts } }`. */
export class ApiError extends Error {
  /**
   * @param {string} code A key of `ERRORS`, or the code of an engine refusal.
   * @param {Record<string, unknown>} [facts]
   */
  constructor(code, facts = {}) {
    const { status, message } = ERRORS[code] ?? ENGINE_REFUSAL;
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.facts = facts;
  }
}
