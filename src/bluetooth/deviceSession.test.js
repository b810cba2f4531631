import fc from 'fast-check';
import { flushPromises, installFakeTimers, parseHex } from '../../test/app/rideSimulation';
import { openDeviceSession } from './deviceSession';
import { createReadingStore } from './readings';
import { createScheduler } from './scheduler';
import { CHARACTERISTIC } from './uuids';

const { fecControl, machineControl, machineFeatures, machineStatus, powerRange, wahooControl } =
  CHARACTERISTIC;

const GRADIENT = { mode: 'gradient', gradePct: 5, riderMassKg: 75 };
const buildErgTarget = (powerW) => ({ mode: 'erg', powerW });

const acceptFtmsCommand = (opcode) => [0x80, opcode, 0x01];
const refuseFtmsOpcode = (refusedOpcode) => (opcode) => [
  0x80,
  opcode,
  opcode === refusedOpcode ? 0x05 : 0x01,
];

const formatHex = (bytes) =>
  Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0').toUpperCase()).join(' ');

async function openSession({
  uuids = [machineControl, machineStatus],
  hexByUuid = {},
  buildResponse = acceptFtmsCommand,
  onValues = jest.fn(),
} = {}) {
  installFakeTimers();
  const listenerByUuid = new Map();
  const writes = [];
  const sendPacket = (uuid, bytes) => listenerByUuid.get(uuid)?.(Uint8Array.from(bytes));
  const connection = {
    hasCharacteristic: (uuid) => uuids.includes(uuid),
    subscribe: (uuid, onPacket) => listenerByUuid.set(uuid, onPacket),
    read: (uuid) =>
      hexByUuid[uuid]
        ? Promise.resolve(parseHex(hexByUuid[uuid]))
        : Promise.reject(new Error('No value.')),
    async write(uuid, bytes) {
      writes.push(formatHex(bytes));
      const response = buildResponse(bytes[0]);
      if (response) sendPacket(uuid, response);
    },
  };
  const scheduler = createScheduler(Date);
  const { control } = await openDeviceSession({
    connection,
    scheduler,
    onValues,
    onStatusChange: jest.fn(),
  });

  async function holdTarget(target, durationS = 1) {
    control.setTarget(target);
    await flushPromises();
    for (let second = 0; second < durationS; second += 1) {
      jest.advanceTimersByTime(1000);
      await flushPromises();
    }
  }
  return { control, writes, sendPacket, holdTarget };
}

describe('an FTMS trainer', () => {
  test('is asked for control and started before its first target only', async () => {
    const { writes, holdTarget } = await openSession();
    await holdTarget(buildErgTarget(250));
    await holdTarget(buildErgTarget(100));
    expect(writes).toEqual(['00', '07', '05 FA 00', '05 64 00']);
  });

  test('is asked for control again when the mode changes', async () => {
    const { writes, holdTarget } = await openSession();
    await holdTarget(buildErgTarget(250));
    await holdTarget(GRADIENT);
    expect(writes.slice(3)).toEqual(['00', '07', '11 00 00 F4 01 28 33']);
  });

  test('gets no command before it has answered the previous opcode', async () => {
    const { writes, holdTarget } = await openSession({ buildResponse: () => [0x80, 0x11, 0x01] });
    await holdTarget(buildErgTarget(250), 2);
    expect(writes).toEqual(['00']);
  });

  test('is asked again after 3 s without an answer', async () => {
    const { writes, holdTarget } = await openSession({ buildResponse: () => null });
    await holdTarget(buildErgTarget(250), 3);
    expect(writes).toEqual(['00', '00']);
  });

  test('gets only the newest of the targets set within a second', async () => {
    const { writes, holdTarget } = await openSession();
    await holdTarget(buildErgTarget(1), 0);
    await holdTarget(buildErgTarget(2), 0);
    await holdTarget(buildErgTarget(3));
    expect(writes.slice(2)).toEqual(['05 01 00', '05 03 00']);
  });

  test('gets targets within its power range', async () => {
    const { writes, holdTarget } = await openSession({
      hexByUuid: { [powerRange]: '00 00 20 03 01 00' },
    });
    await holdTarget(buildErgTarget(1200));
    expect(writes.at(-1)).toBe('05 20 03');
  });

  test('without simulation is released by its lowest power', async () => {
    const { writes, holdTarget } = await openSession({
      hexByUuid: { [machineFeatures]: '00 00 00 00 08 00 00 00' },
    });
    await holdTarget({ ...GRADIENT, gradePct: 0 });
    expect(writes.at(-1)).toBe('05 00 00');
  });

  test.each([0x00, 0x07])('is controlled although it refuses opcode %i', async (opcode) => {
    const { control, holdTarget } = await openSession({ buildResponse: refuseFtmsOpcode(opcode) });
    await holdTarget(buildErgTarget(250));
    expect(control.getStatus()).toBe('active');
  });

  test('that refuses targets is tried three times', async () => {
    const { control, writes, holdTarget } = await openSession({
      buildResponse: refuseFtmsOpcode(0x05),
    });
    await holdTarget(buildErgTarget(250), 10);
    expect(writes.filter((hex) => hex === '05 FA 00')).toHaveLength(3);
    expect(control.getStatus()).toBe('refused');
  });

  test('that refuses ERG can still be ridden in gradient mode', async () => {
    const { control, holdTarget } = await openSession({ buildResponse: refuseFtmsOpcode(0x05) });
    await holdTarget(buildErgTarget(250), 10);
    await holdTarget(GRADIENT);
    expect(control.getStatus()).toBe('active');
  });

  test('that another app controls gets no commands', async () => {
    const { writes, sendPacket, holdTarget } = await openSession();
    await holdTarget(buildErgTarget(250));
    sendPacket(machineStatus, [0xff]);
    await holdTarget(buildErgTarget(100), 5);
    expect(writes).toHaveLength(3);
  });

  test('gets the newest target when control is retaken from another app', async () => {
    const { control, writes, sendPacket, holdTarget } = await openSession();
    await holdTarget(buildErgTarget(250));
    sendPacket(machineStatus, [0xff]);
    await holdTarget(buildErgTarget(100), 5);
    control.retakeControl();
    await flushPromises();
    expect(writes.slice(3)).toEqual(['00', '07', '05 64 00']);
  });

  test('is preferred to the other protocols of the same trainer', async () => {
    const { writes, holdTarget } = await openSession({ uuids: Object.values(CHARACTERISTIC) });
    await holdTarget(buildErgTarget(250));
    expect(writes).toEqual(['00', '07', '05 FA 00']);
  });
});

test("an FE-C trainer gets the rider's mass before a grade", async () => {
  const { writes, holdTarget } = await openSession({ uuids: [fecControl] });
  await holdTarget(GRADIENT);
  const pages = writes.map((hex) => formatHex(parseHex(hex).subarray(4, -1)));
  // 7500 is 75 kg, 20500 is 5% above the offset of 200%, and 80 is a rolling resistance of 0.004.
  expect(pages).toEqual(['37 4C 1D FF FF FF FF FF', '33 FF FF FF FF 14 50 50']);
});

test('an older Wahoo trainer is unlocked, and enters simulation before a grade', async () => {
  const { writes, holdTarget } = await openSession({
    uuids: [wahooControl],
    buildResponse: (opcode) => [0x01, opcode],
  });
  await holdTarget(buildErgTarget(250));
  await holdTarget(GRADIENT);
  expect(writes).toEqual(['20 EE FC', '42 FA 00', '20 EE FC', '43 D0 20 28 00 FE 01', '46 66 86']);
});

test('a device without a control protocol is reported as unsupported', async () => {
  const { control } = await openSession({ uuids: [CHARACTERISTIC.cyclingPower] });
  expect(control.getStatus()).toBe('unsupported');
});

test('malformed packets leave every reading null or a whole number of at least 0', async () => {
  const uuids = Object.values(CHARACTERISTIC);
  const packetsArbitrary = fc.array(
    fc.tuple(fc.constantFrom(...uuids), fc.uint8Array({ maxLength: 20, size: 'max' })),
  );
  const property = fc.asyncProperty(
    fc.subarray(uuids),
    packetsArbitrary,
    async (offeredUuids, packets) => {
      const store = createReadingStore();
      const onValues = (values) => store.recordValues('a', values, 0);
      const { sendPacket } = await openSession({ uuids: offeredUuids, onValues });
      packets.forEach(([uuid, bytes]) => sendPacket(uuid, bytes));
      return Object.values(store.getReadings({ trainer: { id: 'a' } }, 0)).every(
        (value) => value === null || (Number.isInteger(value) && value >= 0),
      );
    },
  );
  await fc.assert(property, { numRuns: 500 });
});
