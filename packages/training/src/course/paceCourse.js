import {
  BIKE_MASS_KG,
  calculateRideS,
  estimateSustainableShare,
  getTerrainPowerShare,
  PACING_ITERATION_COUNT,
} from '../load/finishTime.js';
import { clampNumber, HOUR_S, MINUTE_S } from '../units.js';
import { sumField } from '../values.js';
import { getStepM, sliceProfile } from './profile.js';

/** @import { ClimbPacing, Course } from './types.js' */

/**
 * A climb's target lies between the day's power and what the rider could hold for that climb alone.
 * The shorter the climb, the more of that headroom it gets; linear in log time between the points.
 */
const SHORT_CLIMB = { durationS: 5 * MINUTE_S, headroomShare: 0.5 };
const LONG_CLIMB = { durationS: HOUR_S, headroomShare: 0.2 };

const GRADE_BIN_WIDTH = 0.01;

/**
 * Simulates the course at the power that the rider can hold to the finish.
 *
 * @param {Course} course With elevation.
 * @param {{ ftpW: number, weightKg: number, surface: 'road' | 'gravel' }} rider
 * @returns {{ finishS: number, climbs: ClimbPacing[] }}
 */
export function paceCourse(course, { ftpW, weightKg, surface }) {
  const bike = { massKg: weightKg + BIKE_MASS_KG, surface };
  const measureSlicesS = (slices, getPowerW) =>
    slices.reduce(
      (sumS, { lengthM, grade }) =>
        sumS + calculateRideS(lengthM, { ...bike, grade, powerW: getPowerW(grade) }),
      0,
    );

  function paceSection(section, dayShare) {
    const { isClimb, slices, durationS } = section;
    const targetW = isClimb ? Math.round(ftpW * getClimbShare(durationS, dayShare)) : null;
    const getPowerW = (grade) => targetW ?? ftpW * dayShare * getTerrainPowerShare(grade);
    return { ...section, targetW, durationS: measureSlicesS(slices, getPowerW) };
  }

  let sections = listSections(course);
  for (let iteration = 0; iteration < PACING_ITERATION_COUNT; iteration += 1) {
    const dayShare = estimateSustainableShare(sumField(sections, 'durationS'));
    sections = sections.map((section) => paceSection(section, dayShare));
  }

  const climbs = [];
  let elapsedS = 0;
  for (const { isClimb, durationS, targetW } of sections) {
    if (isClimb) {
      climbs.push({ arrivalS: Math.round(elapsedS), durationS: Math.round(durationS), targetW });
    }
    elapsedS += durationS;
  }
  return { finishS: elapsedS, climbs };
}

// Returns the climbs and the road before, between and after them, in course order.
function listSections(course) {
  const createSection = (startM, endM, isClimb) => {
    const lengthM = endM - startM;
    const slices = sliceProfile(course, { startM, lengthM }, Math.ceil(lengthM / getStepM(course)));
    return { isClimb, durationS: 0, slices: mergeByGrade(slices) };
  };
  const sections = [];
  let topM = 0;
  for (const { startM, lengthM } of course.climbs) {
    sections.push(createSection(topM, startM, false));
    topM = startM + lengthM;
    sections.push(createSection(startM, topM, true));
  }
  return [...sections, createSection(topM, course.distanceM, false)];
}

// Solving for the speed is the costly step, so slices of about the same grade share one solution.
function mergeByGrade(slices) {
  const totalsByBin = new Map();
  for (const { lengthM, grade } of slices) {
    const bin = Math.round(grade / GRADE_BIN_WIDTH);
    const totals = totalsByBin.get(bin) ?? { lengthM: 0, riseM: 0 };
    totals.lengthM += lengthM;
    totals.riseM += lengthM * grade;
    totalsByBin.set(bin, totals);
  }
  return [...totalsByBin.values()].map(({ lengthM, riseM }) => ({
    lengthM,
    grade: riseM / lengthM,
  }));
}

function getClimbShare(durationS, dayShare) {
  const clampedS = clampNumber(durationS, SHORT_CLIMB.durationS, LONG_CLIMB.durationS);
  const position =
    Math.log(clampedS / SHORT_CLIMB.durationS) /
    Math.log(LONG_CLIMB.durationS / SHORT_CLIMB.durationS);
  const headroomShare =
    SHORT_CLIMB.headroomShare + (LONG_CLIMB.headroomShare - SHORT_CLIMB.headroomShare) * position;
  return dayShare + (estimateSustainableShare(durationS) - dayShare) * headroomShare;
}
