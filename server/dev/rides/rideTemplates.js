/** @import { Random } from './random.js' */
/** @import { Step } from './simulateRide.js' */

/** @typedef {{ name: string, isOutdoor: boolean, steps: Step[] }} RideTemplate */

function createStep(minutes, targetPctFtp) {
  return { durationS: Math.round(minutes * 60), targetPctFtp };
}

function repeatSteps(count, buildSteps) {
  return Array.from({ length: count }, buildSteps).flat();
}

function pickItem(random, items) {
  return items[Math.floor(random(0, items.length))];
}

/**
 * @param {Random} random
 * @returns {RideTemplate}
 */
export function buildEasyRide(random) {
  return {
    name: pickItem(random, ['Easy spin', 'River path loop', 'Coffee ride', 'Evening lanes']),
    isOutdoor: true,
    steps: [createStep(random(50, 80), random(58, 66))],
  };
}

/**
 * @param {Random} random
 * @returns {RideTemplate}
 */
export function buildTrainerRide(random) {
  const { name, count, minutes, pctFtp } = pickItem(random, [
    { name: 'Sweet spot on the trainer', count: 3, minutes: 12, pctFtp: 89 },
    { name: 'Threshold on the trainer', count: 3, minutes: 9, pctFtp: 98 },
    { name: 'Tempo on the trainer', count: 2, minutes: 20, pctFtp: 82 },
  ]);
  const mainSet = repeatSteps(count, () => [createStep(minutes, pctFtp), createStep(4, 52)]);
  return { name, isOutdoor: false, steps: [createStep(12, 58), ...mainSet, createStep(6, 50)] };
}

/**
 * @param {Random} random
 * @returns {RideTemplate} With the rider's best efforts of 5 seconds, 1 minute and 5 minutes.
 */
export function buildHillRide(random) {
  return {
    name: pickItem(random, ['Club ride', 'Hills and sprints', 'Quarry hill loop']),
    isOutdoor: true,
    steps: [
      createStep(random(14, 20), 62),
      createStep(5, random(118, 132)),
      createStep(random(10, 16), 60),
      createStep(1, random(180, 212)),
      createStep(random(10, 16), 60),
      ...repeatSteps(2, () => [createStep(0.15, random(320, 395)), createStep(random(6, 11), 58)]),
    ],
  };
}

/**
 * @param {Random} random
 * @returns {RideTemplate}
 */
export function buildLongRide(random) {
  return {
    name: pickItem(random, [
      'Three valleys loop',
      'Out to the coast',
      'Over the moor',
      'Lakes loop',
    ]),
    isOutdoor: true,
    steps: [
      createStep(random(45, 60), random(62, 67)),
      createStep(random(10, 18), random(82, 88)),
      createStep(random(85, 105), random(61, 66)),
    ],
  };
}

/**
 * @param {number} durationS
 * @returns {RideTemplate} With 20 minutes that are too good for the rider's FTP.
 */
export function buildBestEffortRide(durationS) {
  const easyMinutes = (durationS / 60 - 20) / 2;
  return {
    name: '20 minutes flat out',
    isOutdoor: true,
    steps: [createStep(easyMinutes, 56), createStep(20, 110), createStep(easyMinutes, 50)],
  };
}
