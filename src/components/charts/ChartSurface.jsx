import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const SCRUB_START_DISTANCE = 6;

/**
 * Measures the space of a chart and tracks the finger on it. Vertical drags still scroll the page.
 *
 * @param {object} props
 * @param {string} props.summary The chart in words, for screen readers.
 * @param {number} props.height
 * @param {(share: number) => void} [props.onScrub] Gets the finger's position, from 0 to 1.
 * @param {(surface: { width: number, touchX: number | null }) => import('react').ReactNode} props.children
 */
export function ChartSurface({ summary, height, onScrub, children }) {
  const [width, setWidth] = useState(0);
  const [touchX, setTouchX] = useState(null);

  function trackTouch({ x }) {
    setTouchX(Math.min(Math.max(x, 0), width - 1));
    onScrub?.(Math.min(Math.max(x / width, 0), 1));
  }
  const scrub = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SCRUB_START_DISTANCE, SCRUB_START_DISTANCE])
    .onBegin(trackTouch)
    .onUpdate(trackTouch)
    .onFinalize(() => setTouchX(null));

  const handleLayout = ({ nativeEvent }) => setWidth(nativeEvent.layout.width);

  return (
    <GestureDetector gesture={scrub} touchAction="pan-y">
      <View accessible role="img" aria-label={summary} onLayout={handleLayout} style={{ height }}>
        {width > 0 ? children({ width, touchX }) : null}
      </View>
    </GestureDetector>
  );
}
