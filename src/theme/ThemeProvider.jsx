import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { darkColors, lightColors } from './tokens';

const THEMES = {
  light: { scheme: 'light', colors: lightColors },
  dark: { scheme: 'dark', colors: darkColors },
};

const ThemeContext = createContext(THEMES.light);

/**
 * Sets the colours below it. Hero cards nest a dark provider inside the light one.
 *
 * @param {{ scheme: 'light' | 'dark', children: import('react').ReactNode }} props
 */
export function ThemeProvider({ scheme, children }) {
  return <ThemeContext value={THEMES[scheme]}>{children}</ThemeContext>;
}

/** @returns {{ scheme: 'light' | 'dark', colors: typeof lightColors }} */
export function useTheme() {
  return useContext(ThemeContext);
}

/**
 * Builds a component's style sheet once per scheme.
 *
 * @template T
 * @param {(colors: typeof lightColors) => T} buildStyles
 * @returns {() => T} A hook that returns the styles of the current scheme.
 */
export function createStylesHook(buildStyles) {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(lightColors)),
    dark: StyleSheet.create(buildStyles(darkColors)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
