import { toChangeFacts } from './sharedFacts.js';

/** @import { Change, LocalDate, PlanSettings } from '../types.js' */
/** @import { CoachMessage } from './types.js' */

const MAX_CHARTED_FTP_COUNT = 6;

/**
 * @param {string} planId
 * @param {number} version
 * @returns {string}
 */
export function getReplanKey(planId, version) {
  return `replan:${planId}:${version}`;
}

/**
 * @param {{ planId: string, settings: PlanSettings }} plan
 * @param {{ version: number, appliedOn: LocalDate, cause: object, changes: Change[],
 *   outlookBefore: object, outlookAfter: object }} planVersion
 * @returns {CoachMessage}
 */
export function buildReplanMessage({ planId, settings }, planVersion) {
  const { version, appliedOn, changes, outlookBefore, outlookAfter } = planVersion;
  // Only what words the cause: a trigger can also hold whole settings.
  const { type, startDate, dayCount, date, durationS, rating } = planVersion.cause;
  return {
    key: getReplanKey(planId, version),
    type: 'replan',
    date: appliedOn,
    facts: {
      planId,
      version,
      cause: { type, startDate, dayCount, date, durationS, rating },
      isGoalAhead: appliedOn <= settings.goalEvent.date,
      outlookBefore,
      outlookAfter,
      ...toChangeFacts(changes, settings.sport),
    },
  };
}

/**
 * @param {{ date: LocalDate, ftpW: number }[]} entries The whole FTP history, oldest first.
 * @param {LocalDate} firstDate
 * @returns {CoachMessage[]} For each change from `firstDate` on. The first FTP is no change.
 */
export function listFtpMessages(entries, firstDate) {
  return entries.flatMap(({ date, ftpW }, index) => {
    const previous = entries[index - 1];
    if (date < firstDate || !previous || previous.ftpW === ftpW) return [];
    const facts = {
      ftpW,
      previousFtpW: previous.ftpW,
      previousDate: previous.date,
      differenceW: Math.abs(ftpW - previous.ftpW),
      history: entries.slice(0, index + 1).slice(-MAX_CHARTED_FTP_COUNT),
    };
    return [{ key: `ftpChange:${date}`, type: 'ftpChange', date, facts }];
  });
}
