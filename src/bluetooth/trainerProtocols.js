import { BIKE_MASS_KG, clampNumber } from '@peakward/training';
import { fec } from './codecs/fec.js';
import { ftms } from './codecs/ftms.js';
import { wahoo } from './codecs/wahoo.js';
import { CHARACTERISTIC } from './uuids.js';

/** @import { Connection, TrainerTarget } from './types.js' */

/**
 * Each method rejects when the trainer refuses or does not answer.
 *
 * @typedef {object} TrainerProtocol
 * @property {(target: TrainerTarget) => Promise<void>} takeControl Prepares the target's mode.
 * @property {(powerW: number) => Promise<void>} sendPower
 * @property {(gradePct: number) => Promise<void>} sendGrade
 */

/** Wide enough not to cap a sprint on a trainer that states no range. */
const DEFAULT_POWER_RANGE = { minW: 0, maxW: 4000, incrementW: 1 };

async function requestSuccess(queue, uuid, bytes) {
  const { opcode, isSuccess } = await queue.request(uuid, bytes);
  if (!isSuccess) throw new Error(`The trainer refused opcode ${opcode} on ${uuid}.`);
}

// Some trainers omit or refuse these reads, and can still be controlled.
const readOptional = (connection, uuid, decode) => connection.read(uuid).then(decode, () => null);

async function openFtms({ connection, queue, onControlLost }) {
  const { machineControl, machineFeatures, machineStatus, powerRange } = CHARACTERISTIC;
  const features = await readOptional(connection, machineFeatures, ftms.decodeFeatures);
  const range = await readOptional(connection, powerRange, ftms.decodePowerRange);
  const { minW, maxW, incrementW } = range?.maxW > 0 ? range : DEFAULT_POWER_RANGE;
  const stepW = Math.max(incrementW, 1);
  const isErgOnly = features !== null && features.hasErg && !features.hasSimulation;

  connection.subscribe(machineControl, (bytes) =>
    queue.receiveResponse(machineControl, ftms.decodeResponse(bytes)),
  );
  if (connection.hasCharacteristic(machineStatus)) {
    connection.subscribe(machineStatus, (bytes) => {
      if (ftms.isControlLost(bytes)) onControlLost();
    });
  }

  function sendPower(powerW) {
    const supportedW = clampNumber(Math.round(powerW / stepW) * stepW, minW, maxW);
    return requestSuccess(queue, machineControl, ftms.encodePower(supportedW));
  }

  return {
    // Some trainers refuse a repeated request, or any start, and obey all the same. The response
    // to the target decides whether control is held.
    async takeControl() {
      await queue.request(machineControl, ftms.encodeRequestControl());
      await Promise.allSettled([queue.request(machineControl, ftms.encodeStart())]);
    },
    sendPower,
    // A flat road is how resistance is released, which must work without simulation too.
    sendGrade: (gradePct) =>
      isErgOnly && gradePct === 0
        ? sendPower(minW)
        : requestSuccess(queue, machineControl, ftms.encodeGrade(gradePct)),
  };
}

function openFec({ queue }) {
  const writeFrame = (bytes) => queue.write(CHARACTERISTIC.fecControl, bytes);
  return {
    async takeControl({ mode, riderMassKg }) {
      if (mode === 'gradient') await writeFrame(fec.encodeRiderMass(riderMassKg));
    },
    sendPower: (powerW) => writeFrame(fec.encodePower(powerW)),
    sendGrade: (gradePct) => writeFrame(fec.encodeGrade(gradePct)),
  };
}

function openWahoo({ connection, queue }) {
  const { wahooControl } = CHARACTERISTIC;
  const sendCommand = (bytes) => requestSuccess(queue, wahooControl, bytes);
  connection.subscribe(wahooControl, (bytes) =>
    queue.receiveResponse(wahooControl, wahoo.decodeResponse(bytes)),
  );
  return {
    async takeControl({ mode, riderMassKg }) {
      // As with FTMS, the response to the target decides whether control is held.
      await Promise.allSettled([sendCommand(wahoo.encodeUnlock())]);
      if (mode === 'gradient') {
        await sendCommand(wahoo.encodeSimulation(riderMassKg + BIKE_MASS_KG));
      }
    },
    sendPower: (powerW) => sendCommand(wahoo.encodePower(powerW)),
    sendGrade: (gradePct) => sendCommand(wahoo.encodeGrade(gradePct)),
  };
}

/** In order of preference, because one trainer may offer several. */
const PROTOCOLS = [
  { uuid: CHARACTERISTIC.machineControl, open: openFtms },
  { uuid: CHARACTERISTIC.fecControl, open: openFec },
  { uuid: CHARACTERISTIC.wahooControl, open: openWahoo },
];

/**
 * @param {{
 *   connection: Connection, queue: import('./commandQueue.js').CommandQueue, onControlLost: () => void
 * }} options
 * @returns {Promise<TrainerProtocol | null>} Null for a device that cannot be controlled.
 */
export async function openTrainerProtocol(options) {
  const protocol = PROTOCOLS.find(({ uuid }) => options.connection.hasCharacteristic(uuid));
  return protocol ? protocol.open(options) : null;
}
