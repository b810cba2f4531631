import { useTheme } from '../theme';

/**
 * A decorative lucide icon. The control around it carries the label.
 *
 * @param {{ glyph: import('react').ComponentType, color?: string, size?: number }} props
 */
export function Icon({ glyph: Glyph, color = 'text', size = 20 }) {
  const { colors } = useTheme();
  return <Glyph aria-hidden color={colors[color]} size={size} style={{ flexShrink: 0 }} />;
}
