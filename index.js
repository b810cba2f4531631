import { registerRootComponent } from 'expo';
import { preventAutoHideAsync, hide } from 'expo-splash-screen';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from './src/App';
import { appearance } from './src/platform/adapters/appearance';
import { appSettings } from './src/platform/adapters/appSettings';
import { audio } from './src/platform/adapters/audio';
import { createBluetooth } from './src/platform/adapters/bluetooth';
import { browser } from './src/platform/adapters/browser';
import { clock } from './src/platform/adapters/clock';
import { DatePicker } from './src/platform/adapters/DatePicker';
import { downloads } from './src/platform/adapters/downloads';
import { filePicker } from './src/platform/adapters/filePicker';
import { fileStorage } from './src/platform/adapters/fileStorage';
import { foregroundService } from './src/platform/adapters/foregroundService';
import { haptics } from './src/platform/adapters/haptics';
import { healthStore } from './src/platform/adapters/healthStore';
import { keepAwake } from './src/platform/adapters/keepAwake';
import { keyValueStorage } from './src/platform/adapters/keyValueStorage';
import { links } from './src/platform/adapters/links';
import { locale } from './src/platform/adapters/locale';
import { location } from './src/platform/adapters/location';
import { network } from './src/platform/adapters/network';
import { createNotifications } from './src/platform/adapters/notifications';
import { orientation } from './src/platform/adapters/orientation';
import { passkeys } from './src/platform/adapters/passkeys';
import { RouteMap } from './src/platform/adapters/RouteMap';
import { secureStorage } from './src/platform/adapters/secureStorage';
import { share } from './src/platform/adapters/share';
import { speech } from './src/platform/adapters/speech';
import { billing, push } from './src/platform/adapters/unconfiguredVendors';

const baseUrl = process.env.EXPO_PUBLIC_API_URL;
if (!baseUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built.');

/** @type {import('./src/platform/services').Services} */
const services = {
  http: { baseUrl, fetch: (request) => fetch(request) },
  launchScreen: { hide },
  bluetooth: createBluetooth(),
  notifications: createNotifications(),
  appearance,
  billing,
  downloads,
  passkeys,
  push,
  appSettings,
  audio,
  browser,
  clock,
  DatePicker,
  filePicker,
  fileStorage,
  foregroundService,
  haptics,
  healthStore,
  keepAwake,
  keyValueStorage,
  links,
  locale,
  location,
  network,
  orientation,
  RouteMap,
  secureStorage,
  share,
  speech,
};

preventAutoHideAsync();

registerRootComponent(() => (
  <SafeAreaProvider initialMetrics={initialWindowMetrics}>
    <App services={services} />
  </SafeAreaProvider>
));
