import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../../format';
import { useTheme } from '../../theme';
import { AxisLabel } from './AxisLabel';
import { findPhaseLabels } from './findPhaseLabels';

const LABEL_SIZE = { width: 42, height: 20 };
const MIN_BAR_HEIGHT = 3;
const DENSE_WEEK_COUNT = 24;

/**
 * The season as one bar per week, by hours, with the phases named below.
 *
 * @param {object} props
 * @param {{ startDate: string, phase: string, plannedDurationS: number }[]} props.weeks
 * @param {string} [props.currentStartDate] Earlier weeks are drawn as past.
 * @param {string} [props.selectedStartDate] The highlighted week; the current one by default.
 * @param {number} [props.barHeight]
 * @param {boolean} [props.isPreview] Highlights the load weeks of a season that has not begun.
 */
export function SeasonStrip({
  weeks,
  currentStartDate,
  selectedStartDate = currentStartDate,
  barHeight = 44,
  isPreview = false,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const maxDurationS = Math.max(1, ...weeks.map((week) => week.plannedDurationS));
  const gap = weeks.length > DENSE_WEEK_COUNT ? 1.5 : 4;

  function getBarColor({ startDate, phase, isRecoveryWeek }) {
    if (isPreview && phase === 'taper') return colors.good;
    if (isPreview) return isRecoveryWeek ? colors.muted : colors.accent;
    if (startDate === selectedStartDate) return colors.accent;
    return startDate < currentStartDate ? colors.muted : colors.track;
  }

  return (
    <View
      role="img"
      aria-label={t('charts.seasonSummary', {
        count: weeks.length,
        peak: formatDuration(maxDurationS),
      })}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      style={[styles.strip, { gap, height: barHeight + LABEL_SIZE.height }]}
    >
      {weeks.map((week) => (
        <View
          key={week.startDate}
          style={[
            styles.bar,
            {
              height: Math.max(MIN_BAR_HEIGHT, (week.plannedDurationS / maxDurationS) * barHeight),
              backgroundColor: getBarColor(week),
            },
          ]}
        />
      ))}
      {findPhaseLabels(weeks, { width, labelWidth: LABEL_SIZE.width }).map(({ phase, left }) => (
        <AxisLabel key={left} bottom={0} left={left}>
          {t(`common.phase.${phase}`)}
        </AxisLabel>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'flex-end', paddingBottom: LABEL_SIZE.height },
  bar: { flex: 1, borderRadius: 4 },
});
