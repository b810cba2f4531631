import { fec } from './codecs/fec.js';
import { ftms } from './codecs/ftms.js';
import { sensors } from './codecs/sensors.js';
import { createCommandQueue } from './commandQueue.js';
import { createCadenceCalculator } from './crankCadence.js';
import { openTrainerControl } from './trainerControl.js';
import { CHARACTERISTIC } from './uuids.js';

const ZERO_OFFSET_TIMEOUT_MS = 15_000;

/**
 * @typedef {object} DeviceSession
 * @property {import('./trainerControl.js').TrainerControl} control
 * @property {(() => Promise<number | null>) | null} zeroOffset Null if the device has none.
 * @property {() => void} close
 */

function subscribeToMeasurements(connection, scheduler, onValues) {
  const calculateMeterCadenceRpm = createCadenceCalculator();
  const calculateSensorCadenceRpm = createCadenceCalculator();

  // A trainer may offer all three. They repeat one measurement, so only the first is used.
  const powerSources = [
    { uuid: CHARACTERISTIC.indoorBikeData, decode: ftms.decodeBikeData },
    { uuid: CHARACTERISTIC.fecData, decode: fec.decodeTrainerData },
    {
      uuid: CHARACTERISTIC.cyclingPower,
      decode: sensors.decodePower,
      getValues: (packet) => ({
        powerW: packet.powerW,
        cadenceRpm: calculateMeterCadenceRpm(packet, scheduler.now()),
      }),
    },
  ];
  const otherSources = [
    {
      uuid: CHARACTERISTIC.speedAndCadence,
      decode: sensors.decodeCadence,
      getValues: (packet) => ({
        sensorCadenceRpm: calculateSensorCadenceRpm(packet, scheduler.now()),
      }),
    },
    {
      uuid: CHARACTERISTIC.heartRate,
      decode: sensors.decodeHeartRate,
      getValues: (packet) => (packet.isContactLost ? {} : packet),
    },
  ];

  const isOffered = ({ uuid }) => connection.hasCharacteristic(uuid);
  const sources = [
    ...powerSources.filter(isOffered).slice(0, 1),
    ...otherSources.filter(isOffered),
  ];
  for (const { uuid, decode, getValues = (packet) => packet } of sources) {
    connection.subscribe(uuid, (bytes) => {
      const packet = decode(bytes);
      onValues(packet ? getValues(packet) : {});
    });
  }
}

function openZeroOffset(connection, queue) {
  const uuid = CHARACTERISTIC.cyclingPowerControl;
  if (!connection.hasCharacteristic(uuid)) return null;
  connection.subscribe(uuid, (bytes) =>
    queue.receiveResponse(uuid, sensors.decodePowerResponse(bytes)),
  );

  return async function zeroOffset() {
    const response = await queue.request(uuid, sensors.encodeZeroOffset(), ZERO_OFFSET_TIMEOUT_MS);
    if (!response.isSuccess) throw new Error('The power meter refused the zero offset.');
    return response.offset ?? null;
  };
}

/**
 * Sets up everything that lasts for one connection to a device.
 *
 * @param {object} options
 * @param {import('./types.js').Connection} options.connection
 * @param {import('./scheduler.js').Scheduler} options.scheduler
 * @param {(values: Record<string, number | undefined>) => void} options.onValues For each packet.
 * @param {() => void} options.onStatusChange
 * @returns {Promise<DeviceSession>}
 */
export async function openDeviceSession({ connection, scheduler, onValues, onStatusChange }) {
  const queue = createCommandQueue(connection, scheduler);
  subscribeToMeasurements(connection, scheduler, onValues);
  const zeroOffset = openZeroOffset(connection, queue);
  const control = await openTrainerControl({ connection, queue, scheduler, onStatusChange });
  return {
    control,
    zeroOffset,
    close() {
      control.close();
      queue.close();
    },
  };
}
