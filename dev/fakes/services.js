import {
  apiUrl,
  FILE_STORAGE_PREFIX,
  isOffline,
  KEY_VALUE_STORAGE_PREFIX,
  SECURE_STORAGE_PREFIX,
  subscribeToPreviewState,
} from '../previewState';
import { accountServices } from './accountServices';
import { browser } from './browser';
import { DatePicker } from './DatePicker';
import { addFailureSwitches } from './failureSwitches';
import { filePicker, share } from './files';
import { createFileStorage } from './fileStorage';
import { healthStore } from './healthStore';
import { links } from './links';
import { getRideNowMs, rideServices } from './rideServices';
import { RouteMap } from './RouteMap';

const IMPERIAL_REGIONS = ['US', 'LR', 'MM'];

const ignoreCall = () => {};

function createBrowserStorage(prefix) {
  return {
    getItem: async (key) => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async (key) => localStorage.removeItem(prefix + key),
  };
}

async function connectBluetoothDevice(deviceId, onDisconnect) {
  const link = await rideServices.bluetooth.connect(deviceId, onDisconnect);
  return addFailureSwitches('bluetoothLink', link, ['write']);
}

/** @type {import('../../src/platform/services').Services} */
export const services = {
  http: {
    baseUrl: apiUrl,
    fetch: (request) =>
      isOffline() ? Promise.reject(new TypeError('The preview is offline.')) : fetch(request),
  },
  clock: { now: getRideNowMs, subscribe: subscribeToPreviewState },
  network: {
    subscribe(onChange) {
      const reportConnection = () => onChange(!isOffline());
      reportConnection();
      return subscribeToPreviewState(reportConnection);
    },
  },
  locale: {
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    getUnits: () =>
      IMPERIAL_REGIONS.includes(new Intl.Locale(navigator.language).region) ? 'imperial' : 'metric',
  },
  haptics: {
    playSelection: ignoreCall,
    playSuccess: ignoreCall,
    playWarning: ignoreCall,
    vibrate: ignoreCall,
  },
  launchScreen: { hide: () => document.getElementById('launch')?.remove() },
  keyValueStorage: addFailureSwitches(
    'keyValueStorage',
    createBrowserStorage(KEY_VALUE_STORAGE_PREFIX),
    ['setItem'],
  ),
  secureStorage: createBrowserStorage(SECURE_STORAGE_PREFIX),
  fileStorage: addFailureSwitches(
    'fileStorage',
    createFileStorage(localStorage, FILE_STORAGE_PREFIX),
    ['writeFile', 'appendFile'],
  ),
  ...accountServices,
  ...rideServices,
  bluetooth: { ...rideServices.bluetooth, connect: connectBluetoothDevice },
  browser,
  DatePicker,
  filePicker: addFailureSwitches('filePicker', filePicker, ['pickFiles']),
  healthStore: addFailureSwitches('healthStore', healthStore, ['requestAccess', 'readWorkouts']),
  links,
  RouteMap,
  share: addFailureSwitches('share', share, ['shareFile', 'shareText']),
};
