import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { isAdjustableSession } from '../../plan/sessionStatus';
import { useServices } from '../../platform/services';

const LONG_PRESS_DURATION_MS = 350;
const REENABLE_DELAY_MS = 100;
const EDGE_ZONE_HEIGHT = 64;
const MAX_EDGE_SCROLL_STEP = 14;
const EDGE_SCROLL_INTERVAL_MS = 32;
const MIN_EDGE_SCROLL_TRAVEL = 12;

// The speed grows with the square of the depth, so a day near the edge can still be aimed at.
function getEdgeScrollStep(y, listHeight) {
  const getDepth = (distance) => Math.min(1, Math.max(0, 1 - distance / EDGE_ZONE_HEIGHT));
  return Math.trunc(MAX_EDGE_SCROLL_STEP * (getDepth(listHeight - y) ** 2 - getDepth(y) ** 2));
}

function findItemAt(list, items, y) {
  const contentY = y + list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
  return items.find((_item, index) => {
    const layout = list.getLayout(index);
    return layout && contentY < layout.y + layout.height;
  });
}

/**
 * Long-press to lift a session, drag it over the days, and release to drop it. The gesture belongs
 * to the list rather than to a row, because a row is recycled when the list scrolls under the finger.
 *
 * @param {object} options
 * @param {import('react').RefObject} options.listRef The FlashList.
 * @param {import('./selectPlanItems').DayItem[]} options.items
 * @param {string} options.today
 * @param {(session: object, date: string) => void} options.onDrop
 * @returns {{ gesture: object, touchY: object, drag: { session: object, targetDate: string } | null }}
 */
export function useSessionDrag({ listRef, items, today, onDrop }) {
  const { haptics } = useServices();
  const [drag, setDrag] = useState(null);
  const [isEnabled, setIsEnabled] = useState(true);
  // Gesture callbacks can fire faster than React renders, so they read the drag from a ref.
  const dragRef = useRef(null);
  const touchY = useSharedValue(0);

  function storeDrag(nextDrag) {
    dragRef.current = nextDrag;
    setDrag(nextDrag);
    if (nextDrag) haptics.playSelection();
  }

  function findMovableSession(y) {
    const day = findItemAt(listRef.current, items, y);
    return day?.entries?.find((entry) => isAdjustableSession(entry.session, today))?.session;
  }

  // An active gesture takes the touch from the list. Disabling it cancels it before it activates,
  // so a finger that rests on a row without a movable session can still scroll.
  function cancelUnlessMovable({ y }) {
    if (!findMovableSession(y)) setIsEnabled(false);
  }

  useEffect(() => {
    if (isEnabled) return undefined;
    const timer = setTimeout(() => setIsEnabled(true), REENABLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isEnabled]);

  function startDrag({ y }) {
    const session = findMovableSession(y);
    if (!session) return;
    touchY.set(y);
    storeDrag({ session, targetDate: session.date, startY: y });
  }

  function updateDrag({ y }) {
    if (!dragRef.current) return;
    touchY.set(y);
    const item = findItemAt(listRef.current, items, y);
    if (item?.type === 'day' && item.date !== dragRef.current.targetDate) {
      storeDrag({ ...dragRef.current, targetDate: item.date });
    }
  }

  function endDrag(_event, isReleased) {
    const endedDrag = dragRef.current;
    storeDrag(null);
    if (endedDrag && isReleased) onDrop(endedDrag.session, endedDrag.targetDate);
  }

  const scrollAtEdge = useEffectEvent(() => {
    const list = listRef.current;
    const y = touchY.get();
    if (!dragRef.current || Math.abs(y - dragRef.current.startY) < MIN_EDGE_SCROLL_TRAVEL) return;
    const step = getEdgeScrollStep(y, list.getWindowSize().height);
    if (step === 0) return;
    list.scrollToOffset({
      offset: list.getAbsoluteLastScrollOffset() + step,
      animated: false,
    });
    updateDrag({ y });
  });

  const isDragging = drag !== null;
  useEffect(() => {
    if (!isDragging) return undefined;
    const timer = setInterval(() => scrollAtEdge(), EDGE_SCROLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isDragging]);

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activateAfterLongPress(LONG_PRESS_DURATION_MS)
    .enabled(isEnabled)
    .onBegin(cancelUnlessMovable)
    .onStart(startDrag)
    .onUpdate(updateDrag)
    .onEnd(endDrag);

  return { gesture, touchY, drag };
}
