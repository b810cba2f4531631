import { createPlan } from '@peakward/training';

export const TODAY = '2027-03-02';

/** Eight hours on Tuesday, Thursday, Saturday and Sunday, for a goal in twelve weeks. */
export const SETTINGS = {
  sport: 'cycle',
  hoursPerWeek: 8,
  availableDays: [0, 2, 4, 6],
  maxDurationSByWeekday: {},
  ftpW: 250,
  weightKg: 75,
  startFitness: 45,
  longestSessionS: 9000,
  goalEvent: {
    name: 'Spring Fondo',
    date: '2027-05-23',
    type: 'road',
    distanceM: 120_000,
    ascentM: null,
    estFinishS: null,
    focus: null,
  },
};

/**
 * @param {object} [userOverrides]
 * @returns {import('../../src/api').Schemas['RiderState']} A subscriber whose plan starts today.
 */
export function buildRiderState(userOverrides) {
  return {
    user: {
      id: 'rider-1',
      email: 'rider@example.com',
      weightKg: 75,
      ftpW: 250,
      units: 'metric',
      hasPowerMeter: true,
      timeZone: 'Europe/London',
      subscription: 'active',
      isTrialAvailable: false,
      ...userOverrides,
    },
    planId: 'plan-0001',
    plan: createPlan(SETTINGS, { today: TODAY, activities: [] }),
    activities: [],
    ftpEntries: [],
  };
}

/**
 * @param {object} [goalOverrides]
 * @returns {import('@peakward/training').Plan} Four hours a week from today, for a 10 km race.
 */
export function buildRunningPlan(goalOverrides) {
  const goalEvent = { ...SETTINGS.goalEvent, type: 'run', distanceM: 10_000, ...goalOverrides };
  const settings = { ...SETTINGS, sport: 'run', hoursPerWeek: 4, goalEvent };
  return createPlan(settings, { today: TODAY, activities: [] });
}
