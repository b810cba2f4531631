import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { createStylesHook, radii, shadows, spacing } from '../theme';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A session or a ride in a day list.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string} props.subtitle
 * @param {string} props.tint Colour of the bar on the left.
 * @param {boolean} [props.isDone]
 * @param {boolean} [props.isCancelled]
 * @param {boolean} [props.isInset] For use on a card or a sheet.
 * @param {import('react').ReactNode} [props.badge]
 * @param {import('react').ReactNode} [props.accessory]
 * @param {() => void} [props.onPress]
 */
export function EntryCard({
  title,
  subtitle,
  tint,
  isDone,
  isCancelled,
  isInset,
  badge,
  accessory,
  onPress,
}) {
  const styles = useStyles();
  return (
    <Touchable
      disabled={!onPress}
      onPress={onPress}
      style={[styles.card, (isCancelled || isInset) && styles.insetCard]}
    >
      <View style={[styles.bar, !isCancelled && { backgroundColor: tint }]} />
      <Stack fill>
        <Row wrap style={styles.titleRow}>
          <Text
            variant="rowTitle"
            color={isCancelled ? 'secondary' : 'text'}
            style={[styles.title, isCancelled && styles.struck]}
          >
            {title}
          </Text>
          {isDone ? <Icon glyph={Check} color="good" size={16} /> : null}
          {badge}
        </Row>
        <Text variant="caption" color="secondary">
          {subtitle}
        </Text>
      </Stack>
      {accessory}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 62,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.row,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  insetCard: { backgroundColor: colors.inset, boxShadow: 'none' },
  bar: { width: 4, height: 36, borderRadius: 2, backgroundColor: colors.muted },
  titleRow: { columnGap: 6 },
  title: { flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
}));
