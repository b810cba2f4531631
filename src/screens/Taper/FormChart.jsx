import { getWeekday } from '@peakward/training';
import {
  Canvas,
  Circle,
  DashPathEffect,
  Line,
  Path,
  RoundedRect,
} from '@shopify/react-native-skia';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AxisLabel } from '../../components/charts/AxisLabel';
import { ChartSurface } from '../../components/charts/ChartSurface';
import { Icon } from '../../components/Icon';
import { formatDay, formatNumber, formatSigned, getWeekdayNames } from '../../format';
import { getKindColor, useTheme } from '../../theme';
import { FORM_CHART, layOutFormChart } from './layOutFormChart';
import { getFormColor } from './taperText';

const FLAG_SIZE = 20;

const toSvgPath = (points) =>
  points.map(({ x, formY }, index) => `${index ? 'L' : 'M'}${x} ${formY}`).join('');

/**
 * Form rising into its band above each day's load. Days still to come are dashed.
 *
 * @param {{ taper: object, today: string }} props
 */
export function FormChart({ taper, today }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { days, formBand, raceDayForm } = taper;
  const bandLabel = t('taper.band', {
    min: formatSigned(formBand.min),
    max: formatSigned(formBand.max),
  });

  function renderPlot({ width, touchX }) {
    const { points, band, columnWidth, ticks } = layOutFormChart(taper, width);
    const goalPoint = points[points.length - 1];
    const todayPoint = points.find(({ day }) => day.date === today);
    const touchedPoint =
      touchX === null ? null : (points[Math.floor(touchX / columnWidth)] ?? goalPoint);
    const markedPoint = touchedPoint ?? todayPoint;
    const barWidth = columnWidth * 0.72;
    const plotWidth = columnWidth * points.length;
    const lineProps = {
      style: 'stroke',
      strokeWidth: 2.5,
      strokeJoin: 'round',
      strokeCap: 'round',
      color: colors.text,
    };
    const pastPoints = points.filter(({ day }) => day.date <= today);
    const futurePoints = points.filter(({ day }) => day.date >= today);

    return (
      <>
        <Canvas style={{ width, height: FORM_CHART.height }}>
          <RoundedRect
            x={0}
            y={band.y}
            width={plotWidth}
            height={band.height}
            r={6}
            color={colors.goodTint}
          />
          {markedPoint ? (
            <Line
              p1={{ x: markedPoint.x, y: FORM_CHART.formTop }}
              p2={{ x: markedPoint.x, y: FORM_CHART.baseline }}
              color={colors.muted}
              strokeWidth={1}
            />
          ) : null}
          {points.slice(0, -1).map(({ x, barHeight, day, kind }) => (
            <RoundedRect
              key={day.date}
              x={x - barWidth / 2}
              y={FORM_CHART.baseline - barHeight}
              width={barWidth}
              height={barHeight}
              r={4}
              color={day.tss > 0 ? getKindColor(kind) : colors.track}
            />
          ))}
          {pastPoints.length > 1 ? <Path path={toSvgPath(pastPoints)} {...lineProps} /> : null}
          {futurePoints.length > 1 ? (
            <Path path={toSvgPath(futurePoints)} {...lineProps}>
              <DashPathEffect intervals={[5, 6]} />
            </Path>
          ) : null}
          {markedPoint ? (
            <Circle cx={markedPoint.x} cy={markedPoint.formY} r={4} color={colors.text} />
          ) : null}
          <Circle cx={goalPoint.x} cy={goalPoint.formY} r={6} color={colors[getFormColor(taper)]} />
        </Canvas>
        <AxisLabel top={0} left={0} color={touchedPoint ? 'text' : 'secondary'}>
          {touchedPoint
            ? t('taper.dayReadout', {
                day: formatDay(touchedPoint.day.date),
                form: formatSigned(touchedPoint.day.form),
                tss: formatNumber(touchedPoint.day.tss),
              })
            : t('taper.legend')}
        </AxisLabel>
        <AxisLabel top={band.y + 5} left={8} color="good">
          {bandLabel}
        </AxisLabel>
        {ticks.map(({ form, y }) => (
          <AxisLabel key={form} top={y - 7} right={0}>
            {formatSigned(form)}
          </AxisLabel>
        ))}
        <View style={[styles.flag, { left: goalPoint.x - FLAG_SIZE / 2 }]}>
          <Icon glyph={Flag} size={FLAG_SIZE} />
        </View>
        {points.map(({ x, day }) => (
          <AxisLabel
            key={day.date}
            bottom={0}
            centerX={x}
            color={day.date === today ? 'accent' : 'secondary'}
          >
            {getWeekdayNames(getWeekday(day.date)).initial}
          </AxisLabel>
        ))}
      </>
    );
  }

  const summary = t('taper.chartSummary', {
    from: formatSigned(days[0].form),
    day: formatDay(days[0].date),
    to: formatSigned(raceDayForm),
    band: bandLabel,
  });
  return (
    <ChartSurface summary={summary} height={FORM_CHART.height}>
      {renderPlot}
    </ChartSurface>
  );
}

const styles = StyleSheet.create({
  flag: { position: 'absolute', top: FORM_CHART.baseline - FLAG_SIZE },
});
