import { addDays } from '@peakward/training';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { AxisLabel } from '../../components/charts/AxisLabel';
import { ChartSurface } from '../../components/charts/ChartSurface';
import { SectionCard } from '../../components/SectionCard';
import { formatDayRange, formatNumber, formatShortDate } from '../../format';
import { selectWeekTotals } from '../../plan/selectWeekTotals';
import { selectToday } from '../../store';
import { createStylesHook } from '../../theme';

const MAX_WEEK_COUNT = 12;
const UPCOMING_WEEK_COUNT = 3;
const PLOT = { top: 22, height: 96, bottom: 20, axisWidth: 32, gap: 5 };

/** Each week's ridden load inside the outline of its planned load. */
export function WeeklyLoadCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useSelector(selectToday);
  const allWeeks = useSelector(selectWeekTotals);
  const startedWeekCount = allWeeks.filter(({ startDate }) => startDate <= today).length;
  const weeks = allWeeks.slice(0, startedWeekCount + UPCOMING_WEEK_COUNT).slice(-MAX_WEEK_COUNT);
  const currentWeek = allWeeks[Math.max(0, startedWeekCount - 1)];
  const maxTss = Math.max(
    1,
    ...weeks.flatMap(({ plannedTss, riddenTss }) => [plannedTss, riddenTss]),
  );
  const describeWeek = ({ riddenTss, plannedTss }) =>
    t('progress.weekLoad', { ridden: formatNumber(riddenTss), planned: formatNumber(plannedTss) });
  const title = t('progress.thisWeek', { load: describeWeek(currentWeek) });

  function renderPlot({ width, touchX }) {
    const columnWidth = (width - PLOT.axisWidth) / weeks.length;
    const touchedWeek = touchX === null ? null : weeks[Math.floor(touchX / columnWidth)];
    const getBarStyle = (index, tss) => ({
      left: index * columnWidth,
      width: columnWidth - PLOT.gap,
      height: (tss / maxTss) * PLOT.height,
    });
    const currentIndex = weeks.indexOf(currentWeek);
    return (
      <>
        <AxisLabel top={0} left={0} color={touchedWeek ? 'text' : 'secondary'}>
          {touchedWeek
            ? `${formatDayRange(touchedWeek.startDate, addDays(touchedWeek.startDate, 6))} · ${describeWeek(touchedWeek)}`
            : t('progress.weeksLegend')}
        </AxisLabel>
        {weeks.map((week, index) => (
          <View
            key={`planned:${week.startDate}`}
            style={[styles.bar, styles.planned, getBarStyle(index, week.plannedTss)]}
          />
        ))}
        {weeks.map((week, index) => (
          <View
            key={`ridden:${week.startDate}`}
            style={[styles.bar, styles.ridden, getBarStyle(index, week.riddenTss)]}
          />
        ))}
        <AxisLabel top={PLOT.top - 5} right={0}>
          {formatNumber(maxTss)}
        </AxisLabel>
        <AxisLabel bottom={PLOT.bottom - 5} right={0}>
          {t('charts.start')}
        </AxisLabel>
        {currentIndex > 1 ? (
          <AxisLabel bottom={0} left={0}>
            {formatShortDate(weeks[0].startDate)}
          </AxisLabel>
        ) : null}
        <AxisLabel
          bottom={0}
          centerX={(currentIndex + 0.5) * columnWidth - PLOT.gap / 2}
          color="accent"
        >
          {t('progress.now')}
        </AxisLabel>
      </>
    );
  }

  return (
    <SectionCard eyebrow={t('progress.weeks')} title={title}>
      <ChartSurface
        summary={`${t('progress.weeks')}: ${title}`}
        height={PLOT.top + PLOT.height + PLOT.bottom}
      >
        {renderPlot}
      </ChartSurface>
    </SectionCard>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { position: 'absolute', bottom: PLOT.bottom, borderRadius: 5 },
  planned: { backgroundColor: colors.track },
  ridden: { backgroundColor: colors.accent, transform: [{ scaleX: 0.56 }] },
}));
