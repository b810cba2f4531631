/** @import { PairedDevices, Readings } from './types.js' */

/** A reading older than this lapses to null. */
export const READING_LIFETIME_MS = 3000;

/** Values outside these ranges are noise. A heart rate of 0 means that no strap is linked. */
const PLAUSIBLE_RANGES = {
  powerW: { min: -100, max: 3000 },
  cadenceRpm: { min: 0, max: 250 },
  sensorCadenceRpm: { min: 0, max: 250 },
  heartRateBpm: { min: 30, max: 240 },
};

/**
 * Keeps the newest value of each field of each device, because a packet may carry only some.
 *
 * @returns {{
 *   recordValues: (deviceId: string, values: Record<string, number | undefined>, nowMs: number) => void,
 *   getReadings: (pairedDevices: PairedDevices, nowMs: number) => Readings
 * }}
 */
export function createReadingStore() {
  const entriesByDeviceId = {};

  return {
    recordValues(deviceId, values, nowMs) {
      entriesByDeviceId[deviceId] ??= {};
      for (const [name, { min, max }] of Object.entries(PLAUSIBLE_RANGES)) {
        const value = values[name];
        if (value >= min && value <= max) {
          // Backpedalling gives slightly negative power.
          entriesByDeviceId[deviceId][name] = {
            value: Math.max(Math.round(value), 0),
            atMs: nowMs,
          };
        }
      }
    },

    getReadings(pairedDevices, nowMs) {
      function getValue(role, name) {
        const entry = entriesByDeviceId[pairedDevices[role]?.id]?.[name];
        return entry && Math.abs(nowMs - entry.atMs) <= READING_LIFETIME_MS ? entry.value : null;
      }
      const getCadenceRpm = (role) =>
        getValue(role, 'cadenceRpm') ?? getValue(role, 'sensorCadenceRpm');

      const meterPowerW = getValue('powerMeter', 'powerW');
      const trainerPowerW = getValue('trainer', 'powerW');
      return {
        powerW: meterPowerW ?? trainerPowerW,
        cadenceRpm:
          getCadenceRpm('cadence') ?? getCadenceRpm('powerMeter') ?? getCadenceRpm('trainer'),
        heartRateBpm: getValue('heartRate', 'heartRateBpm') ?? getValue('trainer', 'heartRateBpm'),
        meterPowerW,
        trainerPowerW,
      };
    },
  };
}
