import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { StatusBar, StyleSheet, View } from 'react-native';
import { darkColors, ThemeProvider } from '../../theme';
import { RideContext, useRide } from './RideContext';
import { useOpenRide } from './useOpenRide';

/**
 * Opens a ride, and provides it to `children` once it has loaded. It is dark in both schemes.
 *
 * @param {{ options: import('./useOpenRide').RideOptions, children: import('react').ReactNode }} props
 */
export function RecordingFrame({ options, children }) {
  const ride = useOpenRide(options);
  const isFocused = useIsFocused();
  return (
    <ThemeProvider scheme="dark">
      <View style={styles.screen}>
        {isFocused ? <StatusBar barStyle="light-content" /> : null}
        {ride ? <RideContext value={ride}>{children}</RideContext> : null}
      </View>
    </ThemeProvider>
  );
}

/**
 * Prevents the removal of the screen until its ride is saved or discarded.
 *
 * @param {() => void} onPrevented
 */
export function useExitGuard(onPrevented) {
  const navigation = useNavigation();
  const ride = useRide();
  usePreventRemove(true, ({ data: { action } }) => {
    if (ride.getSnapshot().status === 'ended') navigation.dispatch(action);
    else onPrevented();
  });
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: darkColors.page } });
