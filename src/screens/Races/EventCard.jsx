import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { createStylesHook, radii, spacing, tabularFigures, TOUCH_TARGET_SIZE } from '../../theme';

/**
 * A race in the calendar or in the plan. The whole card is the button.
 *
 * @param {object} props
 * @param {string} props.time
 * @param {string} props.timeCaption
 * @param {string} props.name
 * @param {string} props.details
 * @param {import('react').ReactNode} [props.badge]
 * @param {import('react').ComponentType} props.icon Says what a tap does.
 * @param {string} [props.hint] The same for screen readers.
 * @param {() => void} props.onPress
 */
export function EventCard({ time, timeCaption, name, details, badge, icon, hint, onPress }) {
  const styles = useStyles();
  return (
    <Card accessibilityHint={hint} onPress={onPress}>
      <Row gap="md">
        <Stack style={styles.time}>
          <Text variant="rowTitle" style={tabularFigures}>
            {time}
          </Text>
          <Text variant="caption" color="secondary">
            {timeCaption}
          </Text>
        </Stack>
        <Stack fill>
          <Text variant="rowTitle">{name}</Text>
          <Text variant="caption" color="secondary">
            {details}
          </Text>
          {badge ? <Row style={styles.badge}>{badge}</Row> : null}
        </Stack>
        <View style={styles.action}>
          <Icon glyph={icon} />
        </View>
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  time: { minWidth: 48, alignItems: 'center' },
  badge: { marginTop: spacing.xs },
  action: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.inset,
  },
}));
