import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { getSessionTitle } from '../../coach';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { createStylesHook, radii, shadows, spacing } from '../../theme';

/** Keeps the label clear of the thumb. */
const TOUCH_OFFSET_Y = 64;

/**
 * The dragged session, following the finger.
 *
 * @param {{ session: import('@peakward/training').Session, touchY: object }} props
 */
export function DragPreview({ session, touchY }) {
  const styles = useStyles();
  const position = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(0, touchY.get() - TOUCH_OFFSET_Y) }, { rotate: '-2deg' }],
  }));
  return (
    <Animated.View style={[styles.preview, position]}>
      <Icon glyph={GripVertical} color="onButton" size={16} />
      <Text variant="strong" color="onButton">
        {getSessionTitle(session)}
      </Text>
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  preview: {
    position: 'absolute',
    top: 0,
    left: 56,
    pointerEvents: 'none',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.row,
    backgroundColor: colors.button,
    boxShadow: shadows.lifted,
  },
}));
