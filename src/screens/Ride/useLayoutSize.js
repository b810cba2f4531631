import { useState } from 'react';

/**
 * @returns {{
 *   size: { width: number, height: number } | null,
 *   onLayout: (event: import('react-native').LayoutChangeEvent) => void
 * }} `size` is null until the view with `onLayout` is laid out.
 */
export function useLayoutSize() {
  const [size, setSize] = useState(null);
  const onLayout = ({ nativeEvent }) => setSize(nativeEvent.layout);
  return { size, onLayout };
}
