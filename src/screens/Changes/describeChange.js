import { isActiveSession } from '@peakward/training';
import { describeReason, getSessionTitle } from '../../coach';
import { formatDay, formatDuration, formatLoad } from '../../format';
import { t } from '../../i18n';

// A day counts as a rest day on one side of a diff only if no other row has a session there.
const hasSessionOn = (changes, side, date) =>
  changes.some((change) => change[side]?.date === date && isActiveSession(change[side]));

function describeEdit(before, after) {
  const [beforeTitle, afterTitle] = [before, after].map(getSessionTitle);
  if (!isActiveSession(after)) {
    return { from: beforeTitle, to: t(`session.status.${after.status}`) };
  }
  if (!isActiveSession(before)) {
    return { from: t(`session.status.${before.status}`), to: afterTitle };
  }
  if (before.date !== after.date) {
    return { subject: afterTitle, from: formatDay(before.date), to: formatDay(after.date) };
  }
  if (beforeTitle !== afterTitle) return { from: beforeTitle, to: afterTitle };

  const [from, to] = [before, after].map((session) =>
    before.durationS === after.durationS
      ? formatLoad({ durationS: session.durationS, tss: session.plannedTss })
      : formatDuration(session.durationS),
  );
  return from === to ? { to: afterTitle } : { subject: afterTitle, from, to };
}

/**
 * Picks what to show on each side of a row's arrow: the part of the session that differs.
 *
 * @param {import('@peakward/training').Change} change
 * @param {import('@peakward/training').Change[]} changes All rows of the diff.
 * @returns {{ subject?: string, from?: string, to: string }}
 */
export function describeChange({ date, before, after }, changes) {
  if (!before && !isActiveSession(after)) return describeEdit(after, after);
  if (!before) {
    return {
      from: hasSessionOn(changes, 'before', date) ? undefined : t('plan.restDay'),
      to: getSessionTitle(after),
    };
  }
  if (!after) {
    return {
      from: getSessionTitle(before),
      to: t(hasSessionOn(changes, 'after', date) ? 'changes.removed' : 'plan.restDay'),
    };
  }
  return describeEdit(before, after);
}

/**
 * @param {import('@peakward/training').Change} change
 * @param {object} rider The result of `selectRider`.
 * @returns {string}
 */
export function describeChangeReason(change, rider) {
  return change.isMissedTwice ? t('changes.missedTwice') : describeReason(change.reason, rider);
}
