import { estimateFinishS, estimateSustainableShare, getSurface } from '../load/finishTime.js';
import { predictRaceS } from '../load/runningPace.js';
import { MINUTE_S } from '../units.js';
import { calculateFlatDistanceM } from './calculateFlatDistance.js';
import { findDecisiveClimbs } from './findDecisiveClimbs.js';
import { paceCourse } from './paceCourse.js';
import { predictDecision } from './predictDecision.js';

/** @import { Course, CourseAnalysis, CourseRider } from './types.js' */

const FINISH_RANGE = { minShare: 0.95, maxShare: 1.1 };
const REQUIRED_RIDER_FIELDS = ['ftpW', 'weightKg'];

/** The longest running goal, with a margin for the file's error. Beyond it, predictions do not hold. */
export const MAX_ESTIMATED_RUN_M = 55_000;

/**
 * What a course means for a rider. It is never stored, so it follows the rider's present values.
 *
 * @param {Course} course
 * @param {CourseRider} rider
 * @returns {CourseAnalysis}
 */
export function analyzeCourse(course, rider) {
  const isRun = rider.goalType === 'run';
  const surface = isRun ? null : getSurface(rider.goalType);
  const missingFields = isRun ? [] : REQUIRED_RIDER_FIELDS.filter((field) => !rider[field]);
  const pacing =
    isRun || missingFields.length > 0 ? null : estimatePacing(course, { ...rider, surface });
  const finish = pacing && buildFinishEstimate(pacing.finishS, rider.ftpW);
  const runFinish = isRun ? estimateRunFinish(course, rider) : null;

  const decisiveClimbs = findDecisiveClimbs(course);
  const climbs = course.climbs.map((climb, index) => ({
    ...climb,
    number: index + 1,
    ascentPct: Math.round((climb.gainM / course.ascentM) * 100),
    toFinishM: course.distanceM - climb.startM - climb.lengthM,
    decisiveReason: decisiveClimbs.find((entry) => entry.index === index)?.reason ?? null,
    pacing: pacing?.climbs[index] ?? null,
  }));
  const decisiveClimb = climbs[decisiveClimbs[0]?.index];
  const decision = predictDecision(course, { climbs, decisive: decisiveClimb, finish });
  return { surface, missingFields, finish, runFinish, climbs, decision };
}

// Without elevation, the estimate is the plan's own for a goal of that distance.
function estimatePacing(course, rider) {
  if (course.altitudesM) return paceCourse(course, rider);
  const goalEvent = { type: rider.goalType, distanceM: course.distanceM };
  return { finishS: estimateFinishS(goalEvent, rider), climbs: [] };
}

function roundToMinutes(durationS) {
  return Math.max(1, Math.round(durationS / MINUTE_S)) * MINUTE_S;
}

function buildFinishRange(finishS) {
  return {
    estimateS: roundToMinutes(finishS),
    minS: roundToMinutes(finishS * FINISH_RANGE.minShare),
    maxS: roundToMinutes(finishS * FINISH_RANGE.maxShare),
  };
}

function buildFinishEstimate(finishS, ftpW) {
  const range = buildFinishRange(finishS);
  // In whole percent, like the target of the goal's session, so that both give the same watts.
  const targetPctFtp = Math.round(estimateSustainableShare(range.estimateS) * 100);
  return { ...range, powerW: Math.round((ftpW * targetPctFtp) / 100) };
}

function estimateRunFinish(course, { thresholdPaceSPerKm }) {
  if (!thresholdPaceSPerKm || course.distanceM > MAX_ESTIMATED_RUN_M) return null;
  return {
    ...buildFinishRange(predictRaceS(calculateFlatDistanceM(course), thresholdPaceSPerKm)),
    flatS: roundToMinutes(predictRaceS(course.distanceM, thresholdPaceSPerKm)),
  };
}
