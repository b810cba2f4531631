import { useState } from 'react';

/**
 * @returns {{
 *   size: { width: number, height: number } | null,
 *   onLayout: (event: import('react-native').LayoutChangeEvent) => void
 * }} `size` is null until the view with `onLayout` is laid out.
 */
export function useLayoutSize() {
  const [size, setSize] = useState(null);
  // A screen that is covered by another reports a width of 0, and keeps its last size.
  const onLayout = ({ nativeEvent: { layout } }) => setSize(layout.width > 0 ? layout : size);
  return { size, onLayout };
}
