import { createSlice } from '@reduxjs/toolkit';
import { selectPairedDevices } from './pairedDevicesSlice';
import { selectUser } from './riderSlice';

/** How this phone records outdoors. Signing out keeps it. */
export const outdoorSlice = createSlice({
  name: 'outdoor',
  initialState: { hasVoice: true, hasAutoPause: true },
  reducers: { outdoorOptionsChanged: (state, { payload }) => ({ ...state, ...payload }) },
});

export const { outdoorOptionsChanged } = outdoorSlice.actions;
export const selectOutdoorOptions = outdoorSlice.selectSlice;

// A target needs both a threshold and something that measures against it.
function selectTargetMetric(state, sport) {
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
