export { createStylesHook, ThemeProvider, useTheme } from './ThemeProvider';
export { darkColors, radii, shadows, spacing, TOUCH_TARGET_SIZE } from './tokens';
export { FONT_FILES, tabularFigures, typography } from './typography';
export { getKindColor, getZoneColor } from './zoneColors';
