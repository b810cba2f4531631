import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { Text } from '../../components/Text';
import { selectToast, toastExpired } from '../../store';
import { createStylesHook, radii, shadows, spacing } from '../../theme';

const VISIBLE_DURATION_MS = 3000;

/** A short confirmation at the top of the screen. */
export function Toast() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useSelector(selectToast);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(t(toast.messageKey));
    const timer = setTimeout(() => dispatch(toastExpired()), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [dispatch, t, toast]);

  if (!toast) return null;
  return (
    <Animated.View
      key={toast.id}
      entering={FadeInUp}
      style={[styles.toast, { top: insets.top + spacing.sm }]}
    >
      <Text variant="strong" color="page" align="center">
        {t(toast.messageKey)}
      </Text>
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    pointerEvents: 'none',
    padding: spacing.lg,
    borderRadius: radii.row,
    backgroundColor: colors.text,
    boxShadow: shadows.lifted,
  },
}));
