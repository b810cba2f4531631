import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { RootNavigator } from './navigation/RootNavigator';
import { ServicesContext } from './platform/services';
import { createStore, watchDevice } from './store';
import { FONT_FILES, ThemeProvider } from './theme';

/**
 * The whole app. The entry point supplies the device services and the safe-area provider.
 *
 * @param {{ services: import('./platform/services').Services }} props
 */
export function App({ services }) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const [store] = useState(() => createStore(services));

  useEffect(() => watchDevice(store, services), [store, services]);

  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <Provider store={store}>
          <ThemeProvider scheme={scheme}>
            <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
            {areFontsLoaded || fontError ? <RootNavigator /> : null}
          </ThemeProvider>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
