import { Text as NativeText } from 'react-native';
import { joinUnits } from '../format';
import { typography, useTheme } from '../theme';

const LARGE_FONT_SIZE = 20;
const MAX_LARGE_FONT_SCALE = 1.3;
const MAX_FONT_SCALE = 2;

/**
 * Text in the theme's type. A number never wraps away from its unit.
 *
 * @param {import('react-native').TextProps & {
 *   variant?: keyof typeof typography, color?: string, align?: 'center' | 'right'
 * }} props `color` names a theme colour.
 */
export function Text({ variant = 'body', color = 'text', align, style, children, ...props }) {
  const { colors } = useTheme();
  const isLarge = typography[variant].fontSize >= LARGE_FONT_SIZE;
  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? MAX_LARGE_FONT_SCALE : MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    >
      {typeof children === 'string' ? joinUnits(children) : children}
    </NativeText>
  );
}
