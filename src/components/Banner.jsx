import { StyleSheet } from 'react-native';
import { radii, spacing, useTheme } from '../theme';
import { TONES } from './Badge';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';

/**
 * A tinted message, with optional actions as children.
 *
 * @param {object} props
 * @param {import('react').ComponentType} props.icon
 * @param {string} props.title
 * @param {string} [props.body]
 * @param {keyof typeof TONES} [props.tone]
 * @param {import('react').ReactNode} [props.children]
 */
export function Banner({ icon, title, body, tone = 'accent', children }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <Stack gap="md" style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Row gap="md" align="flex-start">
        <Icon glyph={icon} color={foreground} />
        <Stack gap="xs" fill>
          <Text variant="strong" color={foreground}>
            {title}
          </Text>
          {body ? <Text variant="caption">{body}</Text> : null}
        </Stack>
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ banner: { padding: spacing.lg, borderRadius: radii.card } });
