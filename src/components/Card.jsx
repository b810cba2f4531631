import { View } from 'react-native';
import { createStylesHook, radii, shadows, spacing, ThemeProvider } from '../theme';
import { Touchable } from './Touchable';

/**
 * @param {import('react-native').ViewProps & { onPress?: () => void, isFlush?: boolean }} props
 *   `isFlush` removes the vertical padding, for a list of rows.
 */
export function Card({ onPress, isFlush = false, style, ...props }) {
  const styles = useStyles();
  const cardStyle = [styles.card, isFlush && styles.flush, style];
  if (onPress) return <Touchable onPress={onPress} style={cardStyle} {...props} />;
  return <View style={cardStyle} {...props} />;
}

/**
 * The lead card of a screen, dark in both schemes.
 *
 * @param {{ children: import('react').ReactNode, isFlush?: boolean }} props
 */
export function HeroCard({ children, isFlush = false }) {
  const styles = useStyles();
  return (
    <View style={[styles.hero, isFlush && styles.flush]}>
      <ThemeProvider scheme="dark">{children}</ThemeProvider>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  flush: { gap: 0, paddingVertical: spacing.xs },
  hero: {
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.hero,
  },
}));
