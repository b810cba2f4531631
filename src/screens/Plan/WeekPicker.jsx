import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { SeasonStrip } from '../../components/charts/SeasonStrip';
import { formatShortDate } from '../../format';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * The season strip as a control: touching or sliding along it jumps to that week.
 *
 * @param {{ weeks: object[], currentStartDate: string, selectedStartDate: string, onSelect: (startDate: string) => void }} props
 */
export function WeekPicker({ weeks, currentStartDate, selectedStartDate, onSelect }) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const selectedIndex = weeks.filter((week) => week.startDate <= selectedStartDate).length - 1;

  const selectIndex = (index) =>
    onSelect(weeks[Math.min(Math.max(index, 0), weeks.length - 1)].startDate);
  const selectTouchedWeek = ({ x }) => selectIndex(Math.floor((x / width) * weeks.length));
  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .onBegin(selectTouchedWeek)
    .onUpdate(selectTouchedWeek);

  return (
    <GestureDetector gesture={panGesture}>
      <View
        accessible
        role="slider"
        aria-label={t('plan.weekPicker')}
        aria-valuetext={formatShortDate(selectedStartDate)}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <SeasonStrip
          weeks={weeks}
          currentStartDate={currentStartDate}
          selectedStartDate={selectedStartDate}
        />
      </View>
    </GestureDetector>
  );
}
