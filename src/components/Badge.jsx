import { StyleSheet } from 'react-native';
import { radii, spacing, useTheme } from '../theme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

/** Theme colour names of each tone that badges and banners take. */
export const TONES = {
  accent: { foreground: 'accent', background: 'accentTint' },
  good: { foreground: 'good', background: 'goodTint' },
  caution: { foreground: 'caution', background: 'cautionTint' },
  neutral: { foreground: 'secondary', background: 'inset' },
};

/**
 * @param {{ label: string, tone?: keyof typeof TONES, icon?: import('react').ComponentType }} props
 */
export function Badge({ label, tone = 'accent', icon }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon ? <Icon glyph={icon} color={foreground} size={13} /> : null}
      <Text variant="label" color={foreground} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1, fontSize: 12 },
});
