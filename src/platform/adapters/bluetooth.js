import { fromByteArray, toByteArray } from 'base64-js';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import { BleManager, ScanMode } from 'react-native-ble-plx';

const RESTORE_IDENTIFIER = 'app.peakward.bluetooth';
const ANDROID_12_API_LEVEL = 31;
const ANDROID_CONNECT_TIMEOUT_MS = 15_000;
// Android's default mode listens for only a fraction of the time, and so finds devices late.
const SCAN_OPTIONS = { allowDuplicates: false, scanMode: ScanMode.LowLatency };

const RADIO_STATES = {
  PoweredOn: 'on',
  PoweredOff: 'off',
  Unauthorized: 'denied',
  Unsupported: 'unsupported',
};

function getAndroidPermissions() {
  const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
    PermissionsAndroid.PERMISSIONS;
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
    : [ACCESS_FINE_LOCATION];
}

async function openConnection(manager, deviceId) {
  const device = await manager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
  const services = await device.services();
  const characteristics = await Promise.all(services.map((service) => service.characteristics()));
  const characteristicByUuid = new Map(characteristics.flat().map((item) => [item.uuid, item]));

  return {
    hasCharacteristic: (uuid) => characteristicByUuid.has(uuid),
    read: async (uuid) => toByteArray((await characteristicByUuid.get(uuid).read()).value ?? ''),
    async write(uuid, bytes) {
      const characteristic = characteristicByUuid.get(uuid);
      const value = fromByteArray(bytes);
      if (characteristic.isWritableWithResponse) await characteristic.writeWithResponse(value);
      else await characteristic.writeWithoutResponse(value);
    },
    subscribe(uuid, onPacket) {
      const { serviceUUID, isIndicatable } = characteristicByUuid.get(uuid);
      // A monitor ends with an error at each disconnection, which `onDisconnect` already reports.
      const handleValue = (error, update) => {
        if (update?.value) onPacket(toByteArray(update.value));
      };
      // Control points answer by indication, and Android prefers notifications unless told.
      const type = isIndicatable ? 'indication' : 'notification';
      manager.monitorCharacteristicForDevice(deviceId, serviceUUID, uuid, handleValue, null, type);
    },
  };
}

/** @returns {import('../../bluetooth/types').BluetoothTransport} */
export function createBluetooth() {
  const isAndroid = Platform.OS === 'android';
  const stateReporters = new Set();
  let manager = null;
  let restoredDeviceIds = new Set();
  // Android never reports `Unauthorized`, so its permission is tracked here. Null until asked.
  let isPermitted = isAndroid ? null : true;

  // Creating the manager shows the iOS permission prompt, so it waits until Bluetooth is needed.
  function getManager() {
    manager ??= new BleManager({
      restoreStateIdentifier: RESTORE_IDENTIFIER,
      restoreStateFunction(restored) {
        restoredDeviceIds = new Set(restored?.connectedPeripherals.map(({ id }) => id));
      },
    });
    return manager;
  }

  async function checkAndroidPermissions() {
    const grants = await Promise.all(
      getAndroidPermissions().map((name) => PermissionsAndroid.check(name)),
    );
    isPermitted = grants.every(Boolean);
    stateReporters.forEach((reportState) => reportState());
  }

  async function disconnectDevice(deviceId) {
    // The library rejects when the device is already disconnected.
    await Promise.allSettled([getManager().cancelDeviceConnection(deviceId)]);
  }

  return {
    disconnect: disconnectDevice,

    async requestPermission() {
      if (!isAndroid) return;
      await PermissionsAndroid.requestMultiple(getAndroidPermissions());
      await checkAndroidPermissions();
    },

    subscribeToState(onChange) {
      let radioState = 'unknown';
      function reportState() {
        if (isPermitted || radioState === 'unsupported') onChange(radioState);
        else onChange(isPermitted === null ? 'unknown' : 'denied');
      }
      stateReporters.add(reportState);
      const radioSubscription = getManager().onStateChange((state) => {
        radioState = RADIO_STATES[state] ?? 'unknown';
        reportState();
      }, true);
      // The rider may return from granting the permission in the system's settings.
      const appSubscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active' && isPermitted === false) checkAndroidPermissions();
      });
      return () => {
        stateReporters.delete(reportState);
        radioSubscription.remove();
        appSubscription.remove();
      };
    },

    scan(serviceUuids, onFound, onError) {
      getManager()
        .startDeviceScan(serviceUuids, SCAN_OPTIONS, (error, device) => {
          if (error) return onError(error);
          const name = device.localName ?? device.name;
          return onFound({ id: device.id, name, serviceUuids: device.serviceUUIDs ?? [] });
        })
        .catch(onError);
      return () => getManager().stopDeviceScan().catch(onError);
    },

    async connect(deviceId, onDisconnect) {
      const isRestored =
        restoredDeviceIds.delete(deviceId) && (await getManager().isDeviceConnected(deviceId));
      // Without a timeout, iOS completes the connection whenever the device returns, and wakes a
      // suspended app to say so.
      const options = isAndroid ? { timeout: ANDROID_CONNECT_TIMEOUT_MS } : {};
      if (!isRestored) await getManager().connectToDevice(deviceId, options);

      const subscription = getManager().onDeviceDisconnected(deviceId, () => {
        subscription.remove();
        onDisconnect();
      });
      try {
        return await openConnection(getManager(), deviceId);
      } catch (error) {
        subscription.remove();
        await disconnectDevice(deviceId);
        throw error;
      }
    },
  };
}
