import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider, useSelector } from 'react-redux';
import { RootNavigator } from './navigation/RootNavigator';
import { ServicesContext, useServices } from './platform/services';
import { CrashBoundary } from './screens/Crash/CrashBoundary';
import { InviteLinkListener } from './screens/GroupRide/pendingInvite';
import { createStore, syncWordingWithSport, selectPreferences, watchDevice } from './store';
import { FONT_FILES, ThemeProvider } from './theme';

/**
 * The whole app. The entry point supplies the device services and the safe-area provider.
 *
 * @param {{ services: import('./platform/services').Services }} props
 */
export function App({ services }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const [store] = useState(() => createStore(services));

  useEffect(() => watchDevice(store, services), [store, services]);
  useEffect(() => syncWordingWithSport(store), [store]);

  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <Provider store={store}>
          {/* Outside the boundary, so that recovering from a crash does not reopen the link. */}
          <InviteLinkListener />
          <PreferredTheme>
            {areFontsLoaded || fontError ? (
              <CrashBoundary>
                <RootNavigator />
              </CrashBoundary>
            ) : null}
          </PreferredTheme>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

function PreferredTheme({ children }) {
  const { appearance } = useServices();
  const preference = useSelector((state) => selectPreferences(state).appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;

  useEffect(() => appearance.setScheme(preference), [appearance, preference]);

  return (
    <ThemeProvider scheme={scheme}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeProvider>
  );
}
