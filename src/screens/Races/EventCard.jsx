import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { createStylesHook, radii, tabularFigures, TOUCH_TARGET_SIZE } from '../../theme';

const MAX_NAME_LINE_COUNT = 3;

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
      <Row gap="md" align="flex-start">
        <Stack style={styles.time}>
          <Text variant="rowTitle" style={tabularFigures}>
            {time}
          </Text>
          <Text variant="caption" color="secondary">
            {timeCaption}
          </Text>
        </Stack>
        <Stack gap="xs" fill>
          <Row gap="sm">
            <Stack fill>
              <Text variant="rowTitle" numberOfLines={MAX_NAME_LINE_COUNT}>
                {name}
              </Text>
              <Text variant="caption" color="secondary">
                {details}
              </Text>
            </Stack>
            <View style={styles.action}>
              <Icon glyph={icon} />
            </View>
          </Row>
          {badge ? <Row>{badge}</Row> : null}
        </Stack>
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  time: {
    minWidth: 48,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  action: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.inset,
  },
}));
