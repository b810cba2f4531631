import { createSelector } from '@reduxjs/toolkit';
import { selectPairedDevices } from './pairedDevicesSlice';
import { selectPreferences } from './preferencesSlice';
import { selectUser } from './riderSlice';

/** The preferences for recording outdoors. Both are on until the user has changed them. */
export const selectOutdoorOptions = createSelector(
  [selectPreferences],
  ({ hasVoice = true, hasAutoPause = true }) => ({ hasVoice, hasAutoPause }),
);

/**
 * @param {object} state
 * @param {'run' | 'cycle'} sport
 * @returns {import('../recording/types').OutdoorSetup['targetMetric']} A cyclist's target needs
 *   both a threshold and a sensor that measures against it.
 */
export function selectTargetMetric(state, sport) {
  const { ftpW, thresholdHr, thresholdPaceSPerKm } = selectUser(state);
  const { powerMeter, heartRate } = selectPairedDevices(state);
  if (sport === 'run') return thresholdPaceSPerKm ? 'pace' : null;
  if (ftpW && powerMeter) return 'power';
  return thresholdHr && heartRate ? 'heartRate' : null;
}

/**
 * @param {object} state
 * @param {{ sport: 'run' | 'cycle', hasGps: boolean }} choice
 * @returns {import('../recording/types').OutdoorSetup} A new object on each call.
 */
export function selectOutdoorSetup(state, { sport, hasGps }) {
  const { units, thresholdHr = null, thresholdPaceSPerKm = null } = selectUser(state);
  return {
    sport,
    hasGps,
    hasAutoPause: selectOutdoorOptions(state).hasAutoPause,
    targetMetric: selectTargetMetric(state, sport),
    thresholdPaceSPerKm,
    thresholdHr,
    units,
  };
}
