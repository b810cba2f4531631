import { AppState, PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import { createBluetooth } from './bluetooth';

jest.mock('react-native-ble-plx', () => ({ BleManager: jest.fn() }));

const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } = PermissionsAndroid.PERMISSIONS;

function setUpBluetooth({ os = 'ios', apiLevel = 34 } = {}) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  const characteristic = {
    uuid: 'control',
    serviceUUID: 'service',
    isIndicatable: true,
    isWritableWithResponse: true,
    writeWithResponse: jest.fn(),
  };
  const device = { services: async () => [{ characteristics: async () => [characteristic] }] };
  const manager = {
    cancelDeviceConnection: jest.fn(),
    connectToDevice: jest.fn(),
    discoverAllServicesAndCharacteristicsForDevice: jest.fn().mockResolvedValue(device),
    isDeviceConnected: jest.fn().mockResolvedValue(true),
    monitorCharacteristicForDevice: jest.fn(),
    onDeviceDisconnected: jest.fn(() => ({ remove: jest.fn() })),
    onStateChange: jest.fn(),
    startDeviceScan: jest.fn().mockResolvedValue(),
  };
  BleManager.mockClear().mockImplementation(() => manager);
  return { bluetooth: createBluetooth(), manager, characteristic };
}

function observeState({ bluetooth, manager }, nativeState) {
  const onChange = jest.fn();
  bluetooth.subscribeToState(onChange);
  manager.onStateChange.mock.lastCall[0](nativeState);
  return onChange;
}

test('creating the adapter does not trigger the iOS permission prompt', () => {
  setUpBluetooth();
  expect(BleManager).not.toHaveBeenCalled();
});

test.each([
  ['PoweredOn', 'on'],
  ['PoweredOff', 'off'],
  ['Unauthorized', 'denied'],
  ['Unsupported', 'unsupported'],
  ['Resetting', 'unknown'],
])('the iOS state %s is reported as %s', (nativeState, expected) => {
  expect(observeState(setUpBluetooth(), nativeState)).toHaveBeenLastCalledWith(expected);
});

test.each([
  [30, [ACCESS_FINE_LOCATION]],
  [31, [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]],
])('Android API level %i asks for %j', async (apiLevel, expected) => {
  await setUpBluetooth({ os: 'android', apiLevel }).bluetooth.requestPermission();
  expect(PermissionsAndroid.requestMultiple).toHaveBeenLastCalledWith(expected);
});

test('a refused Android permission is reported as denied although the radio is on', async () => {
  const setup = setUpBluetooth({ os: 'android' });
  const onChange = observeState(setup, 'PoweredOn');
  await setup.bluetooth.requestPermission();
  expect(onChange.mock.calls).toEqual([['unknown'], ['denied']]);
});

test('a permission granted in the Android settings is noticed on return', async () => {
  const setup = setUpBluetooth({ os: 'android' });
  const onChange = observeState(setup, 'PoweredOn');
  await setup.bluetooth.requestPermission();
  PermissionsAndroid.check.mockResolvedValue(true);
  AppState.addEventListener.mock.lastCall[1]('active');
  await new Promise(setImmediate);
  expect(onChange).toHaveBeenLastCalledWith('on');
});

test('a scan reports the advertised name and services', () => {
  const { bluetooth, manager } = setUpBluetooth();
  const onFound = jest.fn();
  bluetooth.scan(['service'], onFound, jest.fn());
  const device = { id: 'a', name: 'Cached', localName: 'KICKR', serviceUUIDs: ['service'] };
  manager.startDeviceScan.mock.lastCall[2](null, device);
  expect(onFound).toHaveBeenCalledWith({ id: 'a', name: 'KICKR', serviceUuids: ['service'] });
});

test('bytes are written as base64', async () => {
  const { bluetooth, characteristic } = setUpBluetooth();
  const connection = await bluetooth.connect('a', jest.fn());
  await connection.write('control', Uint8Array.of(0x05, 0xfa, 0x00));
  expect(characteristic.writeWithResponse).toHaveBeenCalledWith('BfoA');
});

test('a control point is monitored by indication and delivers bytes', async () => {
  const { bluetooth, manager } = setUpBluetooth();
  const onPacket = jest.fn();
  (await bluetooth.connect('a', jest.fn())).subscribe('control', onPacket);
  const [, , , listener, , type] = manager.monitorCharacteristicForDevice.mock.lastCall;
  listener(null, { value: 'gAUB' });
  listener(new Error('Disconnected'), null);
  expect(type).toBe('indication');
  expect(onPacket.mock.calls.map(([bytes]) => [...bytes])).toEqual([[0x80, 0x05, 0x01]]);
});

test('a connection that iOS restored is reused', async () => {
  const setup = setUpBluetooth();
  observeState(setup, 'PoweredOn');
  BleManager.mock.lastCall[0].restoreStateFunction({ connectedPeripherals: [{ id: 'a' }] });
  const connection = await setup.bluetooth.connect('a', jest.fn());
  expect(setup.manager.connectToDevice).not.toHaveBeenCalled();
  expect(connection.hasCharacteristic('control')).toBe(true);
});

test('a failed discovery closes the connection', async () => {
  const { bluetooth, manager } = setUpBluetooth();
  manager.discoverAllServicesAndCharacteristicsForDevice.mockRejectedValue(new Error('GATT 133'));
  await expect(bluetooth.connect('a', jest.fn())).rejects.toThrow('GATT 133');
  expect(manager.cancelDeviceConnection).toHaveBeenCalledWith('a');
});
