import { useState } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, spacing } from '../theme';

/**
 * The frame of a screen: safe areas, a fixed header and footer, and keyboard avoidance.
 *
 * @param {object} props
 * @param {import('react').ReactNode} props.children
 * @param {import('react').ReactNode} [props.header]
 * @param {import('react').ReactNode} [props.footer]
 * @param {boolean} [props.hasOwnList] The children scroll by themselves.
 * @param {boolean} [props.isAboveTabBar] The tab bar already clears the bottom inset.
 * @param {() => Promise<unknown>} [props.onRefresh] Enables pull to refresh.
 */
export function Screen({ children, header, footer, hasOwnList, isAboveTabBar, onRefresh }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshProps = useRefreshProps(onRefresh);
  const bottomPadding = { paddingBottom: spacing.lg + (isAboveTabBar ? 0 : insets.bottom) };

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      {header ? <View style={styles.header}>{header}</View> : null}
      {hasOwnList ? (
        children
      ) : (
        <ScrollView
          contentContainerStyle={[styles.content, !footer && bottomPadding]}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          refreshControl={onRefresh ? <RefreshControl {...refreshProps} /> : undefined}
        >
          {children}
        </ScrollView>
      )}
      {footer ? <View style={[styles.footer, bottomPadding]}>{footer}</View> : null}
    </KeyboardAvoidingView>
  );
}

/**
 * @param {() => Promise<unknown>} refresh
 * @returns {{ refreshing: boolean, onRefresh: () => Promise<void> }} Props for a list or a RefreshControl.
 */
export function useRefreshProps(refresh) {
  const [refreshing, setRefreshing] = useState(false);
  async function onRefresh() {
    setRefreshing(true);
    await refresh();
    setRefreshing(false);
  }
  return { refreshing, onRefresh };
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  footer: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));
