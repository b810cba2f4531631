const POSITION_UNAVAILABLE = 2;
const COORDS = {
  latitude: 51.4,
  longitude: -0.2,
  accuracy: 5,
  altitude: 40,
  altitudeAccuracy: 3,
  speed: 3,
};

const flushPromises = () => new Promise(setImmediate);

// The library's own JavaScript runs above a mock of its native module.
async function subscribeOn(os, { status = 'granted' } = {}) {
  jest.resetModules();
  const {
    AppState,
    DeviceEventEmitter,
    NativeModules,
    PermissionsAndroid,
    Platform,
  } = require('react-native');
  const native = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    requestAuthorization: async () => status,
    startObserving: jest.fn(),
    stopObserving: jest.fn(),
  };
  Platform.OS = os;
  NativeModules.RNFusedLocation = native;
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(status === 'granted');
  const { location } = require('./location');
  const listeners = { onFix: jest.fn(), onAccess: jest.fn() };
  const unsubscribe = location.subscribe(listeners);
  await flushPromises();

  return {
    ...listeners,
    location,
    native,
    permissions: PermissionsAndroid,
    unsubscribe,
    reportPosition: (position) => DeviceEventEmitter.emit('geolocationDidChange', position),
    reportError: (code) => DeviceEventEmitter.emit('geolocationError', { code }),
    async returnToForeground() {
      AppState.addEventListener.mock.calls.findLast(([type]) => type === 'change')[1]('active');
      await flushPromises();
    },
  };
}

test('the watch asks for a precise fix every second, however short the distance', async () => {
  const { native } = await subscribeOn('android');
  expect(native.startObserving.mock.lastCall[0]).toMatchObject({
    accuracy: { android: 'high', ios: 'best' },
    distanceFilter: 0,
    interval: 1000,
    fastestInterval: 1000,
  });
});

test("iOS's negative markers become missing values", async () => {
  const { onFix, reportPosition } = await subscribeOn('ios');
  reportPosition({ timestamp: 1000, coords: { ...COORDS, altitudeAccuracy: -1, speed: -1 } });
  expect(onFix).toHaveBeenCalledWith({
    latitude: 51.4,
    longitude: -0.2,
    timeMs: 1000,
    accuracyM: 5,
    altitudeM: null,
    speedMps: null,
  });
});

test.each([
  ['ios', 'restricted', 'denied'],
  ['ios', 'disabled', 'off'],
  ['android', 'denied', 'denied'],
])('on %s the status %s is reported as %s, without a watch', async (os, status, access) => {
  const { native, onAccess } = await subscribeOn(os, { status });
  expect(onAccess.mock.calls).toEqual([[access]]);
  expect(native.startObserving).not.toHaveBeenCalled();
});

test('a permission granted in the settings starts the watch without another prompt', async () => {
  const { native, permissions, returnToForeground } = await subscribeOn('android', {
    status: 'denied',
  });
  permissions.check.mockResolvedValue(true);
  await returnToForeground();
  expect(native.startObserving).toHaveBeenCalledTimes(1);
  expect(permissions.requestMultiple).toHaveBeenCalledTimes(1);
});

test('a running watch survives a return to the foreground', async () => {
  const { native, returnToForeground } = await subscribeOn('ios');
  await returnToForeground();
  expect(native.stopObserving).not.toHaveBeenCalled();
});

test("a watch that failed on Android's location switch is started again", async () => {
  const { native, onAccess, reportError, returnToForeground } = await subscribeOn('android');
  reportError(POSITION_UNAVAILABLE);
  await returnToForeground();
  expect(onAccess.mock.calls).toEqual([['granted'], ['off'], ['granted']]);
  expect(native.startObserving).toHaveBeenCalledTimes(2);
});

test('a moment without a position on iOS is no loss of access', async () => {
  const { onAccess, reportError } = await subscribeOn('ios');
  reportError(POSITION_UNAVAILABLE);
  expect(onAccess.mock.calls).toEqual([['granted']]);
});

test("closing the set-up screen leaves the recording's watch running", async () => {
  const { location, native, unsubscribe } = await subscribeOn('ios');
  location.subscribe({ onFix: jest.fn(), onAccess: jest.fn() });
  await flushPromises();
  unsubscribe();
  expect(native.stopObserving).not.toHaveBeenCalled();
});

test('unsubscribing switches the receiver off', async () => {
  const { native, unsubscribe } = await subscribeOn('ios');
  unsubscribe();
  expect(native.stopObserving).toHaveBeenCalled();
});
