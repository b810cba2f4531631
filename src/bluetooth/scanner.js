import { SERVICE } from './uuids.js';

/** @import { Advertisement, BluetoothTransport, Device, Role } from './types.js' */

/** @typedef {Device & { roles: Role[] }} FoundDevice */

/** Trainers without FTMS may advertise only the power service, as a power meter does. */
const TRAINER_NAME_PATTERN = /kickr|tacx/i;

/** @type {(advertisement: Advertisement) => Role[]} */
function findRoles({ name, serviceUuids }) {
  const hasService = (uuid) => serviceUuids.includes(uuid);
  const hasPower = hasService(SERVICE.cyclingPower);
  const isTrainer =
    hasService(SERVICE.fitnessMachine) ||
    hasService(SERVICE.fec) ||
    (hasPower && TRAINER_NAME_PATTERN.test(name ?? ''));
  if (isTrainer) return ['trainer'];
  return [
    hasPower && 'powerMeter',
    hasService(SERVICE.speedAndCadence) && 'cadence',
    hasService(SERVICE.heartRate) && 'heartRate',
  ].filter(Boolean);
}

/**
 * Lists nearby devices in the order found, so that rows do not move under the rider's finger.
 *
 * @param {BluetoothTransport} transport
 * @param {() => void} onChange
 * @returns {{
 *   setEnabled: (isEnabled: boolean) => void,
 *   getState: () => { scanStatus: 'idle' | 'scanning' | 'failed', foundDevices: FoundDevice[] }
 * }}
 */
export function createScanner(transport, onChange) {
  const advertisementById = new Map();
  let foundDevices = [];
  let scanStatus = 'idle';
  let stopScan = null;

  // The name and the services may arrive in separate packets.
  function mergeAdvertisement({ id, name, serviceUuids }) {
    const knownAdvertisement = advertisementById.get(id);
    const mergedAdvertisement = {
      id,
      name: name ?? knownAdvertisement?.name ?? null,
      serviceUuids: [...new Set([...(knownAdvertisement?.serviceUuids ?? []), ...serviceUuids])],
    };
    if (JSON.stringify(mergedAdvertisement) === JSON.stringify(knownAdvertisement)) return;
    advertisementById.set(id, mergedAdvertisement);
    foundDevices = [...advertisementById.values()]
      .map((found) => ({ id: found.id, name: found.name, roles: findRoles(found) }))
      .filter(({ roles }) => roles.length > 0);
    onChange();
  }

  function reportFailure() {
    scanStatus = 'failed';
    onChange();
  }

  return {
    getState: () => ({ scanStatus, foundDevices }),
    setEnabled(isEnabled) {
      if (isEnabled && scanStatus === 'scanning') return;
      stopScan?.();
      stopScan = null;
      scanStatus = isEnabled ? 'scanning' : 'idle';
      if (!isEnabled) return;
      advertisementById.clear();
      foundDevices = [];
      stopScan = transport.scan(Object.values(SERVICE), mergeAdvertisement, reportFailure);
    },
  };
}
