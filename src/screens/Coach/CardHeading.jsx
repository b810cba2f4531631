import { StyleSheet, View } from 'react-native';
import { TONES } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useTheme } from '../../theme';

/**
 * The first line of a coach's card: an icon on a tile, and what the card is about.
 *
 * @param {{ icon: import('react').ComponentType, label: string, tone?: keyof typeof TONES }} props
 */
export function CardHeading({ icon, label, tone = 'accent' }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <Row gap="sm">
      <View style={[styles.tile, { backgroundColor: colors[background] }]}>
        <Icon glyph={icon} color={foreground} size={16} />
      </View>
      <Text variant="eyebrow" color={foreground} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ tile: { padding: 7, borderRadius: 10 }, label: { flex: 1 } });
