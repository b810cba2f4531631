import { getPowerZone } from '@peakward/training';
import { formatDuration, formatPower } from '../../format';
import { t } from '../../i18n';

/** @import { RideSnapshot } from '../../recording/types' */

/**
 * @param {{ role: string, targetPctFtp: number }[]} steps
 * @param {number} stepIndex
 * @returns {string} "Warm-up", or "Threshold · 2 of 3" for one of several efforts.
 */
export function getStepName(steps, stepIndex) {
  const { role, targetPctFtp } = steps[stepIndex];
  if (role !== 'work' && role !== 'steady') return t(`indoor.steps.${role}`);

  const name = t(`indoor.zones.${getPowerZone(targetPctFtp)}`);
  const countEfforts = (range) => range.filter((step) => step.role === 'work').length;
  const count = countEfforts(steps);
  if (role === 'steady' || count === 1) return name;
  return t('indoor.steps.numbered', {
    name,
    count,
    number: countEfforts(steps.slice(0, stepIndex + 1)),
  });
}

/**
 * @param {RideSnapshot} snapshot
 * @returns {string} What the rider is doing now.
 */
export function describeCurrentStep({ intervals, stepIndex, isTestStep, isWorkoutComplete }) {
  if (isTestStep) return t('indoor.steps.test');
  if (isWorkoutComplete) return t('indoor.steps.complete');
  return stepIndex === null ? t('indoor.freeRide') : getStepName(intervals, stepIndex);
}

/**
 * @param {RideSnapshot} snapshot
 * @returns {string | null} "Next: 5 min easy at 130 W". Null without a current step.
 */
export function describeNextStep({
  intervals,
  stepIndex,
  nextStepIndex,
  intensityPct,
  referenceFtpW,
}) {
  if (stepIndex === null) return null;
  if (nextStepIndex === null) return t('indoor.lastStep');

  const { role, durationS, targetPctFtp } = intervals[nextStepIndex];
  return t(role === 'rest' || role === 'cooldown' ? 'indoor.nextEasy' : 'indoor.next', {
    duration: formatDuration(durationS),
    power: formatPower((targetPctFtp * intensityPct) / 100, referenceFtpW),
  });
}
