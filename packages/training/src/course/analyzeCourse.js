import { estimateFinishS, estimateSustainableShare, getSurface } from '../load/finishTime.js';
import { MINUTE_S } from '../units.js';
import { findDecisiveClimbs } from './findDecisiveClimbs.js';
import { paceCourse } from './paceCourse.js';
import { predictDecision } from './predictDecision.js';

/** @import { Course, CourseAnalysis, CourseRider } from './types.js' */

const FINISH_RANGE = { minShare: 0.95, maxShare: 1.1 };
const REQUIRED_RIDER_FIELDS = ['ftpW', 'weightKg'];

/**
 * What a course means for a rider. It is never stored, so it follows the present FTP and weight.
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
  return { surface, missingFields, finish, climbs, decision };
}

// Without elevation, the estimate is the plan's own for a goal of that distance.
function estimatePacing(course, rider) {
  if (course.altitudesM) return paceCourse(course, rider);
  const goalEvent = { type: rider.goalType, distanceM: course.distanceM };
  return { finishS: estimateFinishS(goalEvent, rider), climbs: [] };
}

function buildFinishEstimate(finishS, ftpW) {
  const roundToMinutes = (durationS) => Math.max(1, Math.round(durationS / MINUTE_S)) * MINUTE_S;
  const estimateS = roundToMinutes(finishS);
  // In whole percent, like the target of the goal's session, so that both give the same watts.
  const targetPctFtp = Math.round(estimateSustainableShare(estimateS) * 100);
  return {
    estimateS,
    minS: roundToMinutes(finishS * FINISH_RANGE.minShare),
    maxS: roundToMinutes(finishS * FINISH_RANGE.maxShare),
    powerW: Math.round((ftpW * targetPctFtp) / 100),
  };
}
