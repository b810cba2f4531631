import { ActivityIndicator, StyleSheet } from 'react-native';
import { radii, shadows, spacing, TOUCH_TARGET_SIZE, useTheme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'button', foreground: 'onButton' },
  secondary: { background: 'inset', foreground: 'text' },
  tinted: { background: 'accentTint', foreground: 'accent' },
  raised: { background: 'card', foreground: 'text' },
  plain: { background: 'transparent', foreground: 'accent' },
  quiet: { background: 'transparent', foreground: 'secondary' },
  danger: { background: 'inset', foreground: 'danger' },
};

/**
 * @param {object} props
 * @param {string} props.label
 * @param {() => void} props.onPress
 * @param {keyof typeof VARIANTS} [props.variant]
 * @param {import('react').ComponentType} [props.icon]
 * @param {boolean} [props.isCompact]
 * @param {boolean} [props.isBusy] Shows a spinner and ignores presses.
 * @param {boolean} [props.isDisabled]
 * @param {boolean} [props.fill] Takes the free width of a row.
 * @param {string} [props.accessibilityLabel] Where the label alone would be ambiguous.
 */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isBusy,
  isDisabled,
  fill,
  accessibilityLabel,
}) {
  const { colors } = useTheme();
  const { background, foreground } = isDisabled
    ? { background: variant === 'plain' ? 'transparent' : 'hairline', foreground: 'secondary' }
    : VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        background === 'button' && styles.primary,
        isCompact && styles.compact,
        fill && styles.fill,
        isCompact && fill && styles.compactFill,
      ]}
    >
      {isBusy ? <ActivityIndicator aria-hidden color={colors[foreground]} /> : null}
      {icon && !isBusy ? <Icon glyph={icon} color={foreground} size={18} /> : null}
      <Text
        variant={isCompact ? 'strong' : 'rowTitle'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/**
 * A round button without visible text.
 *
 * @param {object} props
 * @param {string} props.label Read by screen readers.
 * @param {import('react').ComponentType} props.icon
 * @param {() => void} props.onPress
 * @param {keyof typeof VARIANTS} [props.variant]
 * @param {boolean} [props.isDisabled]
 */
export function IconButton({ label, icon, onPress, variant = 'raised', isDisabled }) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.round, { backgroundColor: colors[background] }]}
    >
      <Icon glyph={icon} color={isDisabled ? 'muted' : foreground} />
    </Touchable>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill };

const styles = StyleSheet.create({
  button: {
    ...centered,
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: 54,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
  primary: { boxShadow: shadows.button },
  compact: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: spacing.lg },
  // A filling button gets its margins from the row, so two fit side by side on a narrow phone.
  compactFill: { paddingHorizontal: spacing.sm },
  fill: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
  round: { ...centered, width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE },
});
