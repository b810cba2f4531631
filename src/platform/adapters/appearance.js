import { Appearance } from 'react-native';

/** Makes the system's own views, such as pickers, maps and the keyboard, follow the app's scheme. */
export const appearance = {
  /** @param {'system' | 'light' | 'dark'} scheme */
  setScheme: (scheme) => Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
};
