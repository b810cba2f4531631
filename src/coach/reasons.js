import { addDays } from '@peakward/training';
import { formatDayRange, formatList } from '../format';
import { t } from '../i18n';
import { describeBlockedDays } from './blockedDays';
import { formatFacts, translateCode } from './facts';

/** @import { Rider, VariantSelector } from './facts' */

const selectByCause = ({ cause }) => ({ context: cause });
const selectIfDropped = ({ toDurationS }) => ({ context: toDurationS === 0 ? 'dropped' : '' });
const selectIfWithdrawn = ({ dayCount }) => ({ context: dayCount === 0 ? 'withdrawn' : '' });

function selectDrop({ passedOverDays }) {
  const blockedDays = describeBlockedDays(passedOverDays);
  if (blockedDays) return { blockedDays };
  return { context: passedOverDays.length > 0 ? 'noRidingDay' : 'weekOver' };
}

function selectIllnessRest({ dayIndex, dayCount, isAdaptationLocked }) {
  if (isAdaptationLocked) return { context: 'locked' };
  return dayCount > 1 ? { context: 'ofSeveral', dayNumber: dayIndex + 1, total: dayCount } : {};
}

function selectIllnessEasyDay({ dayIndex, easyDayCount, durationS }) {
  return {
    context: durationS === 0 ? 'noRiding' : '',
    position: t(dayIndex === 0 ? 'coach.positions.first' : 'coach.positions.second'),
    total: easyDayCount,
  };
}

function selectDayRange({ startDate, dayCount }) {
  return { range: formatDayRange(startDate, addDays(startDate, dayCount - 1)) };
}

function selectSettingsChange(facts, rider) {
  const values = { ...formatFacts(facts, rider), count: facts.hoursPerWeek };
  const clauses = facts.changedFields.map((field) =>
    t([`coach.changedSettings.${field}`, 'coach.changedSettings.unknown'], values),
  );
  return { changes: formatList(clauses) || t('coach.changedSettings.unknown') };
}

/** @type {Record<string, VariantSelector>} */
const SELECTOR_BY_CODE = {
  keySessionMoved: ({ passedOverDays }) => ({ blockedDays: describeBlockedDays(passedOverDays) }),
  movedToFreeDay: ({ status }) => ({ context: status }),
  keySessionDropped: selectDrop,
  eventNotRidden: ({ isGoalEvent, status }) => ({ context: isGoalEvent ? 'goal' : status }),
  illnessRest: selectIllnessRest,
  illnessEasyDay: selectIllnessEasyDay,
  raceWithdrawn: selectByCause,
  illnessUpdated: selectIfWithdrawn,
  timeOff: selectDayRange,
  firstRideBack: ({ isStillLong }) => ({ context: isStillLong ? 'stillLong' : '' }),
  recoveryWeekReplaced: selectDayRange,
  rebuiltAfterBreak: selectByCause,
  timeOffUpdated: selectIfWithdrawn,
  swappedByMove: ({ limitS }) => ({ context: limitS ? 'shortened' : '' }),
  shortenedByRider: ({ fromRepetitionCount, toRepetitionCount }) => ({
    context: toRepetitionCount > 0 && toRepetitionCount < fromRepetitionCount ? 'fewerEfforts' : '',
    count: toRepetitionCount,
  }),
  easedByRider: ({ method, fromWorkS, toWorkS }) => ({
    context: fromWorkS > 0 && toWorkS === 0 ? 'noEfforts' : method,
  }),
  addedByRider: ({ limitedBy }) => ({ context: limitedBy }),
  ratedTooHard: ({ rating }) => ({ context: rating }),
  longRideHeld: ({ rating }) => ({ context: rating }),
  easedForHardDayLimit: ({ hardDayLimit }) =>
    hardDayLimit === 0 ? { context: 'recoveryWeek' } : { count: hardDayLimit },
  weeklyHoursLimit: selectIfDropped,
  rampLimit: selectIfDropped,
  longRideLimit: ({ isFinalLongRide }) => ({ context: isFinalLongRide ? 'final' : '' }),
  taperCut: ({ fromForm, toForm }) => ({
    context: Math.round(fromForm) === Math.round(toForm) ? 'smallGain' : '',
  }),
  raceWeekLimit: selectIfDropped,
  settingsChanged: selectSettingsChange,
};

/**
 * @param {{ code: string, facts: object }} reason Of a change to the plan.
 * @param {Rider} rider
 * @returns {string} One or two sentences that name the cause.
 */
export function describeReason(reason, rider) {
  // A reason is read again after the FTP has changed, when watts from the new FTP would be wrong.
  return translateCode(
    'reasons',
    reason,
    { ...rider, ftpW: null, thresholdHr: null },
    SELECTOR_BY_CODE,
  ).trim();
}
