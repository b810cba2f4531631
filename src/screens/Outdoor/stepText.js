import { describeEffort } from '../../coach';
import { formatDuration } from '../../format';
import { t } from '../../i18n';
import { getStepKind, getStepZone } from '../../recording/outdoor/stepKinds';

/** @import { RideSetup } from '../../recording/types' */

const isWork = ({ role }) => role === 'work';

/**
 * @param {RideSetup} setup
 * @param {number} stepIndex
 * @returns {string} "Warm-up", or "Effort 2 of 3".
 */
export function getOutdoorStepName(setup, stepIndex) {
  const { intervals } = setup;
  const step = intervals[stepIndex];
  if (getStepKind(step, setup) === 'test') return t('outdoor.steps.test');
  if (step.role === 'steady') return t('outdoor.steps.steady');
  if (!isWork(step)) return t(`indoor.steps.${step.role}`);
  return t('outdoor.steps.work', {
    count: intervals.filter(isWork).length,
    number: intervals.slice(0, stepIndex + 1).filter(isWork).length,
  });
}

/**
 * @param {RideSetup} setup
 * @param {number} stepIndex
 * @param {(durationS: number) => string} [formatLength]
 * @returns {string} "Run 5 min easy"
 */
export function describeStep(setup, stepIndex, formatLength = formatDuration) {
  const { sport } = setup.outdoor;
  const step = setup.intervals[stepIndex];
  const kind = getStepKind(step, setup);
  const duration = formatLength(step.durationS);
  if (kind === 'walk') return t('outdoor.instructions.walk', { duration });
  const effortKey = kind === 'test' ? 'test' : `${sport}.${getStepZone(step, sport)}`;
  return t(`outdoor.instructions.${sport}`, {
    duration,
    effort: t(`outdoor.efforts.${effortKey}`),
  });
}

/**
 * @param {RideSetup} setup
 * @param {number} stepIndex
 * @returns {string} How a step without a target should feel: "Easy, you can chat".
 */
export function describeStepFeel(setup, stepIndex) {
  const step = setup.intervals[stepIndex];
  const kind = getStepKind(step, setup);
  if (kind === 'test' || kind === 'walk') return t(`outdoor.feel.${kind}`);
  if (setup.outdoor.sport === 'cycle') return describeEffort(step.targetPctFtp);
  return t(`outdoor.feel.run.${getStepZone(step, 'run')}`);
}
