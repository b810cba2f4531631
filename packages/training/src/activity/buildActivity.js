import { summarizeSamples } from '../ride/summarizeSamples.js';
import { calculateLoad } from './calculateLoad.js';
import { classifyRide } from './classifyRide.js';

/** @import { RideSamples } from '../ride/types.js' */
/** @import { Activity, ActivityInput, Athlete, LocalDate, Session } from '../types.js' */

/**
 * Adds the load and the ride type, and the averages that only `samples` has.
 *
 * @param {ActivityInput} input
 * @param {{ date: LocalDate, ftpW?: number | null, session?: Session | null,
 *   samples?: RideSamples | null, athlete?: Athlete }} options `ftpW` is the FTP on `date`.
 * @returns {Activity}
 */
export function buildActivity(
  input,
  { date, ftpW = null, session = null, samples = null, athlete = {} },
) {
  const summary = samples ? addAverages(input, samples) : input;
  const { tss, loadMethod } = calculateLoad(summary, { ftpW, session, samples, athlete });
  const isMeasured =
    loadMethod === 'pace' || (loadMethod === 'power' && summary.normPowerW != null);
  const activity = {
    ...summary,
    sessionId: input.sessionId ?? null,
    date,
    tss,
    loadMethod,
    isLoadEstimated: !isMeasured,
    ftpW: loadMethod === 'power' ? ftpW : null,
    hasSamples: samples !== null,
  };
  return { ...activity, rideType: classifyRide(activity, { session, samples, athlete }) };
}

function addAverages(input, samples) {
  const { avgPowerW, normPowerW, hrAvg } = summarizeSamples(samples);
  return {
    ...input,
    avgPowerW: input.avgPowerW ?? avgPowerW,
    normPowerW: input.normPowerW ?? normPowerW,
    hrAvg: input.hrAvg ?? hrAvg,
  };
}
