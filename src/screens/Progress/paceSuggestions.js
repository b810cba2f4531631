import { addDays, estimateThresholdPace } from '@peakward/training';

/** @import { Rider } from '../../coach/facts' */

const RECENT_DAY_COUNT = 42;

/** Less than this is within the error of a GPS distance. */
const MIN_GAIN_S_PER_KM = 3;

/** Less than this changes no session enough to be worth a rebuild. */
const MIN_PLAN_DIFFERENCE_S_PER_KM = 10;

/**
 * @param {import('@peakward/training').Activity[]} activities
 * @param {Rider} rider
 * @returns {ReturnType<typeof estimateThresholdPace>} Null without a threshold pace, since an
 *   ordinary run says only that the threshold is at least that fast.
 */
export function findFasterPace(activities, { thresholdPaceSPerKm, today }) {
  const firstDate = addDays(today, -RECENT_DAY_COUNT);
  const estimate = estimateThresholdPace(activities.filter(({ date }) => date >= firstDate));
  if (!thresholdPaceSPerKm || !estimate) return null;
  return thresholdPaceSPerKm - estimate.thresholdPaceSPerKm >= MIN_GAIN_S_PER_KM ? estimate : null;
}

/**
 * @param {import('@peakward/training').PlanSettings} settings
 * @param {Rider} rider
 * @returns {boolean} The plan was sized without the runner's pace, or for a clearly different one.
 */
export function isPlanPaceOutdated(settings, { thresholdPaceSPerKm }) {
  if (!thresholdPaceSPerKm) return false;
  if (!settings.thresholdPaceSPerKm) return true;
  return (
    Math.abs(settings.thresholdPaceSPerKm - thresholdPaceSPerKm) >= MIN_PLAN_DIFFERENCE_S_PER_KM
  );
}
