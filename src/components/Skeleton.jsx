import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radii, spacing, useTheme } from '../theme';

const PULSE_DURATION_MS = 800;

/**
 * Pulsing blocks in the shape of the content that is loading.
 *
 * @param {{ heights: number[] }} props
 */
export function Skeleton({ heights }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[{ gap: spacing.md }, pulseStyle]}
    >
      {heights.map((height, index) => (
        <View
          key={index}
          style={{ height, borderRadius: radii.card, backgroundColor: colors.hairline }}
        />
      ))}
    </Animated.View>
  );
}
