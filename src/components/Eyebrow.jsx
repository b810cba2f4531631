import { StyleSheet, View } from 'react-native';
import { Row } from './Stack';
import { Text } from './Text';

/**
 * The coloured first line of a hero card. Zone colours are legible as text only on dark surfaces.
 *
 * @param {{ label: string, tint: string }} props
 */
export function Eyebrow({ label, tint }) {
  return (
    <Row gap="sm">
      <View style={[styles.dot, { backgroundColor: tint }]} />
      <Text variant="eyebrow" style={[styles.label, { color: tint }]}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { width: 7, height: 7, borderRadius: 4 },
  label: { flexShrink: 1 },
});
