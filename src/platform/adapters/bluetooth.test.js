const BLUETOOTH_SCAN = 'android.permission.BLUETOOTH_SCAN';
const BLUETOOTH_CONNECT = 'android.permission.BLUETOOTH_CONNECT';
const ACCESS_FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const SCAN_MODE_LOW_LATENCY = 2;

const DEVICE = { id: 'trainer' };
const CONTROL_POINT = {
  id: 2,
  uuid: 'control',
  serviceUUID: 'service',
  isIndicatable: true,
  isWritableWithResponse: true,
};

const flushPromises = () => new Promise(setImmediate);

function createNativeModule(nativeState) {
  return {
    DisconnectionEvent: 'DisconnectionEvent',
    ReadEvent: 'ReadEvent',
    RestoreStateEvent: 'RestoreStateEvent',
    ScanEvent: 'ScanEvent',
    StateChangeEvent: 'StateChangeEvent',
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    cancelDeviceConnection: jest.fn().mockResolvedValue(DEVICE),
    characteristicsForService: async () => [CONTROL_POINT],
    connectToDevice: jest.fn().mockResolvedValue(DEVICE),
    createClient: jest.fn(),
    discoverAllServicesAndCharacteristicsForDevice: jest.fn().mockResolvedValue(DEVICE),
    isDeviceConnected: jest.fn().mockResolvedValue(false),
    // It settles only when the monitor ends.
    monitorCharacteristicForDevice: jest.fn(() => new Promise(() => {})),
    servicesForDevice: async () => [{ id: 1, uuid: 'service' }],
    startDeviceScan: jest.fn(),
    state: async () => nativeState,
    writeCharacteristic: jest.fn().mockResolvedValue(CONTROL_POINT),
  };
}

// The library's own JavaScript runs above a mock of its native module.
function setUpBluetooth({ os = 'ios', apiLevel = 34, nativeState = 'PoweredOn' } = {}) {
  jest.resetModules();
  const reactNative = require('react-native');
  const { DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform } = reactNative;
  Platform.OS = os;
  NativeModules.BlePlx = createNativeModule(nativeState);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  return {
    appState: reactNative.AppState,
    bluetooth: require('./bluetooth').createBluetooth(),
    emitter: DeviceEventEmitter,
    native: NativeModules.BlePlx,
    permissions: PermissionsAndroid,
  };
}

async function observeState(bluetooth) {
  const onChange = jest.fn();
  bluetooth.subscribeToState(onChange);
  await flushPromises();
  return onChange;
}

test('creating the adapter does not trigger the iOS permission prompt', () => {
  expect(setUpBluetooth().native.createClient).not.toHaveBeenCalled();
});

test.each([
  ['PoweredOn', 'on'],
  ['PoweredOff', 'off'],
  ['Unauthorized', 'denied'],
  ['Unsupported', 'unsupported'],
  ['Resetting', 'unknown'],
])('the iOS state %s is reported as %s', async (nativeState, expected) => {
  const { bluetooth } = setUpBluetooth({ nativeState });
  expect(await observeState(bluetooth)).toHaveBeenLastCalledWith(expected);
});

test.each([
  [30, [ACCESS_FINE_LOCATION]],
  [31, [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]],
])('Android API level %i asks for %j', async (apiLevel, expected) => {
  const { bluetooth, permissions } = setUpBluetooth({ os: 'android', apiLevel });
  await bluetooth.requestPermission();
  expect(permissions.requestMultiple).toHaveBeenLastCalledWith(expected);
});

test('a refused Android permission is reported as denied although the radio is on', async () => {
  const { bluetooth } = setUpBluetooth({ os: 'android' });
  const onChange = await observeState(bluetooth);
  await bluetooth.requestPermission();
  expect(onChange.mock.calls).toEqual([['unknown'], ['denied']]);
});

test('a permission granted in the Android settings is noticed on return', async () => {
  const { appState, bluetooth, permissions } = setUpBluetooth({ os: 'android' });
  const onChange = await observeState(bluetooth);
  await bluetooth.requestPermission();
  permissions.check.mockResolvedValue(true);
  appState.addEventListener.mock.lastCall[1]('active');
  await flushPromises();
  expect(onChange).toHaveBeenLastCalledWith('on');
});

test('a scan reports the advertised name and services', () => {
  const { bluetooth, emitter } = setUpBluetooth();
  const onFound = jest.fn();
  bluetooth.scan(['service'], onFound, jest.fn());
  const device = { id: 'a', name: 'Cached', localName: 'KICKR', serviceUUIDs: ['service'] };
  emitter.emit('ScanEvent', [null, device]);
  expect(onFound).toHaveBeenCalledWith({ id: 'a', name: 'KICKR', serviceUuids: ['service'] });
});

test('an Android scan listens continuously', () => {
  const { bluetooth, native } = setUpBluetooth({ os: 'android' });
  bluetooth.scan(['service'], jest.fn(), jest.fn());
  expect(native.startDeviceScan.mock.lastCall[1].scanMode).toBe(SCAN_MODE_LOW_LATENCY);
});

test('bytes are written as base64, with a response', async () => {
  const { bluetooth, native } = setUpBluetooth();
  const connection = await bluetooth.connect(DEVICE.id, jest.fn());
  await connection.write('control', Uint8Array.of(0x05, 0xfa, 0x00));
  const [, value, hasResponse] = native.writeCharacteristic.mock.lastCall;
  expect([value, hasResponse]).toEqual(['BfoA', true]);
});

test('Android monitors a control point by indication', async () => {
  const { bluetooth, native } = setUpBluetooth({ os: 'android' });
  (await bluetooth.connect(DEVICE.id, jest.fn())).subscribe('control', jest.fn());
  expect(native.monitorCharacteristicForDevice.mock.lastCall.at(-1)).toBe('indication');
});

test('a monitor delivers bytes', async () => {
  const { bluetooth, emitter, native } = setUpBluetooth();
  const onPacket = jest.fn();
  (await bluetooth.connect(DEVICE.id, jest.fn())).subscribe('control', onPacket);
  const [, , , transactionId] = native.monitorCharacteristicForDevice.mock.lastCall;
  emitter.emit('ReadEvent', [null, { ...CONTROL_POINT, value: 'gAUB' }, transactionId]);
  expect([...onPacket.mock.lastCall[0]]).toEqual([0x80, 0x05, 0x01]);
});

test('a monitor that ends with an error delivers nothing', async () => {
  const { bluetooth, native } = setUpBluetooth();
  const onPacket = jest.fn();
  native.monitorCharacteristicForDevice.mockRejectedValue(new Error('{"errorCode":201}'));
  (await bluetooth.connect(DEVICE.id, jest.fn())).subscribe('control', onPacket);
  await flushPromises();
  expect(onPacket).not.toHaveBeenCalled();
});

test('a disconnection is reported once', async () => {
  const { bluetooth, emitter } = setUpBluetooth();
  const onDisconnect = jest.fn();
  await bluetooth.connect(DEVICE.id, onDisconnect);
  emitter.emit('DisconnectionEvent', [null, DEVICE]);
  emitter.emit('DisconnectionEvent', [null, DEVICE]);
  expect(onDisconnect).toHaveBeenCalledTimes(1);
});

test('a connection that iOS restored is reused', async () => {
  const { bluetooth, emitter, native } = setUpBluetooth();
  await observeState(bluetooth);
  native.isDeviceConnected.mockResolvedValue(true);
  emitter.emit('RestoreStateEvent', { connectedPeripherals: [DEVICE] });
  const connection = await bluetooth.connect(DEVICE.id, jest.fn());
  expect(native.connectToDevice).not.toHaveBeenCalled();
  expect(connection.hasCharacteristic('control')).toBe(true);
});

test('a failed discovery closes the connection', async () => {
  const { bluetooth, native } = setUpBluetooth();
  const error = new Error('{"errorCode":300}');
  native.discoverAllServicesAndCharacteristicsForDevice.mockRejectedValue(error);
  await expect(bluetooth.connect(DEVICE.id, jest.fn())).rejects.toMatchObject({ errorCode: 300 });
  expect(native.cancelDeviceConnection).toHaveBeenCalledWith(DEVICE.id);
});
