const expandUuid = (shortUuid) => `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;

/** The GATT services that devices advertise. */
export const SERVICE = {
  fitnessMachine: expandUuid('1826'),
  cyclingPower: expandUuid('1818'),
  speedAndCadence: expandUuid('1816'),
  heartRate: expandUuid('180d'),
  fec: '6e40fec1-b5a3-f393-e0a9-e50e24dcca9e',
};

/** The GATT characteristics that the app reads, writes or subscribes to. */
export const CHARACTERISTIC = {
  indoorBikeData: expandUuid('2ad2'),
  machineControl: expandUuid('2ad9'),
  machineStatus: expandUuid('2ada'),
  machineFeatures: expandUuid('2acc'),
  powerRange: expandUuid('2ad8'),
  cyclingPower: expandUuid('2a63'),
  cyclingPowerControl: expandUuid('2a66'),
  speedAndCadence: expandUuid('2a5b'),
  heartRate: expandUuid('2a37'),
  fecData: '6e40fec2-b5a3-f393-e0a9-e50e24dcca9e',
  fecControl: '6e40fec3-b5a3-f393-e0a9-e50e24dcca9e',
  wahooControl: 'a026e005-0a7d-4ab3-97fa-f1500f9feb8b',
};
