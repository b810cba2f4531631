import { registerRootComponent } from 'expo';
import { preventAutoHideAsync, hide } from 'expo-splash-screen';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from './src/App';
import { browser } from './src/platform/adapters/browser';
import { clock } from './src/platform/adapters/clock';
import { DatePicker } from './src/platform/adapters/DatePicker';
import { filePicker } from './src/platform/adapters/filePicker';
import { haptics } from './src/platform/adapters/haptics';
import { keyValueStorage } from './src/platform/adapters/keyValueStorage';
import { locale } from './src/platform/adapters/locale';
import { network } from './src/platform/adapters/network';
import { RouteMap } from './src/platform/adapters/RouteMap';
import { secureStorage } from './src/platform/adapters/secureStorage';
import { share } from './src/platform/adapters/share';

const baseUrl = process.env.EXPO_PUBLIC_API_URL;
if (!baseUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built.');

/** @type {import('./src/platform/services').Services} */
const services = {
  http: { baseUrl, fetch: (request) => fetch(request) },
  launchScreen: { hide },
  browser,
  clock,
  DatePicker,
  filePicker,
  haptics,
  keyValueStorage,
  locale,
  network,
  RouteMap,
  secureStorage,
  share,
};

preventAutoHideAsync();

registerRootComponent(() => (
  <SafeAreaProvider initialMetrics={initialWindowMetrics}>
    <App services={services} />
  </SafeAreaProvider>
));
