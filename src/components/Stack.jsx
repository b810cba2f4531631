import { View } from 'react-native';
import { spacing } from '../theme';

/**
 * @typedef {import('react-native').ViewProps & { gap?: keyof typeof spacing, fill?: boolean }} StackProps
 */

/**
 * Lays children out in a column. `fill` takes the free space of the parent.
 *
 * @param {StackProps} props
 */
export function Stack({ gap, fill = false, style, ...props }) {
  return <View style={[{ gap: spacing[gap] }, fill && { flex: 1 }, style]} {...props} />;
}

/**
 * Lays children out in a row.
 *
 * @param {StackProps & { align?: string, justify?: string, wrap?: boolean }} props
 */
export function Row({ align = 'center', justify, wrap = false, style, ...props }) {
  const layout = {
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    alignItems: align,
    justifyContent: justify,
  };
  return <Stack style={[layout, style]} {...props} />;
}
