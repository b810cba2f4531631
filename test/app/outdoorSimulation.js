import { createSimulatedGps } from '../../dev/fakes/gps/receiver';
import { createRide } from '../../src/recording/ride';
import { startSimulation } from './rideSimulation';

/**
 * @param {[durationS: number, targetPct: number, role?: string][]} steps
 * @returns {import('@peakward/training').Interval[]}
 */
export const buildIntervals = (steps) =>
  steps.map(([durationS, targetPctFtp, role = 'work']) => ({
    durationS,
    targetPctFtp,
    cadence: null,
    gradePct: null,
    role,
  }));

/**
 * A ride simulation with a phone that moves at 3 m/s under an open sky.
 *
 * @param {string[]} [roles] The roles that have a remembered device.
 * @returns {Promise<object>}
 */
export async function startOutdoorSimulation(roles = []) {
  const simulation = await startSimulation(roles);
  const gps = createSimulatedGps(simulation.dependencies.clock);
  simulation.dependencies.location = gps.location;

  async function advanceSeconds(durationS, options) {
    for (let second = 0; second < durationS; second += 1) {
      await simulation.advanceSeconds(1, options);
      gps.advanceSecond();
    }
  }
  return { ...simulation, gps, advanceSeconds };
}

/**
 * A simulation in which a run with a threshold pace of 5:00 /km has just started.
 *
 * @param {object} [options] Fields of `OutdoorSetup`, and:
 * @param {Parameters<typeof buildIntervals>[0]} [options.steps] None for a free run.
 * @param {string} [options.workoutId]
 * @param {string[]} [options.roles]
 * @returns {Promise<object>}
 */
export async function startOutdoors({ steps, workoutId = 'tempoRun', roles, ...overrides } = {}) {
  const simulation = await startOutdoorSimulation(roles);
  await simulation.advanceSeconds(2);
  const outdoor = {
    sport: 'run',
    hasGps: true,
    hasAutoPause: true,
    targetMetric: 'pace',
    thresholdPaceSPerKm: 300,
    thresholdHr: 165,
    units: 'metric',
    ...overrides,
  };
  const session = steps && {
    id: 'session-1',
    intervals: buildIntervals(steps),
    workout: { id: workoutId },
  };
  const ride = createRide({ id: 'ride-1', session, ftpW: 250, outdoor }, simulation.dependencies);
  ride.resume();
  return { ...simulation, ride };
}

/**
 * @param {number} actual
 * @param {number} expected
 * @param {number} tolerance
 */
export function expectNear(actual, expected, tolerance) {
  expect(actual).toBeGreaterThanOrEqual(expected - tolerance);
  expect(actual).toBeLessThanOrEqual(expected + tolerance);
}
