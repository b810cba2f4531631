import { addDays, countDaysBetween, RECOVERY_LIMITS } from '@peakward/training';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card';
import { LineChart } from '../../components/charts/LineChart';
import { Segmented } from '../../components/Segmented';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDay, formatShortDate } from '../../format';
import { selectToday } from '../../store';
import { useTheme } from '../../theme';
import { describeNorm, formatValue, formatValueWithUnit, locateValue } from './measureText';

/** The horizontal axis counts days from today. */
const FIRST_X = 1 - RECOVERY_LIMITS.trendDayCount;

function buildChart(summary, { today, colors, t }) {
  const { measure, norm, trend } = summary;
  const points = trend.map(({ date, value }) => ({ x: countDaysBetween(today, date), y: value }));
  const lastPoint = points[points.length - 1];
  const lastColor = locateValue({ ...summary, value: lastPoint.y })?.color ?? 'good';
  return {
    series: [{ points, color: colors.good }],
    xDomain: [FIRST_X, 0],
    band: norm && { min: norm.min, max: norm.max, color: colors.goodTint },
    dot: { ...lastPoint, color: colors[lastColor] },
    formatY: (value) => formatValue(measure, value),
    xTicks: [
      { x: FIRST_X, label: formatShortDate(addDays(today, FIRST_X)) },
      { x: 0, label: t('recovery.trend.today') },
    ],
  };
}

/**
 * Eight weeks of one measure over its normal range.
 *
 * @param {{ measures: import('../../api').Schemas['RecoveryMeasure'][] }} props Each has a trend.
 */
export function TrendCard({ measures }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const today = useSelector(selectToday);
  const [selectedMeasure, setSelectedMeasure] = useState(null);
  const summary = measures.find(({ measure }) => measure === selectedMeasure) ?? measures[0];
  const chart = useMemo(
    () => buildChart(summary, { today, colors, t }),
    [summary, today, colors, t],
  );

  const { measure, trend } = summary;
  const title = t('recovery.trend.title', { name: t(`recovery.measures.${measure}.name`) });
  const values = trend.map(({ value }) => value);

  function describePoint(x) {
    const { date, value } = trend.find((point) => point.date === addDays(today, x));
    return `${formatDay(date)} · ${formatValueWithUnit(measure, value)}`;
  }

  return (
    <Card>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <LineChart
        chart={chart}
        plotHeight={110}
        legend={t(`recovery.measures.${measure}.axis`)}
        summary={t('recovery.trend.summary', {
          title,
          min: formatValue(measure, Math.min(...values)),
          max: formatValueWithUnit(measure, Math.max(...values)),
          norm: describeNorm(summary),
        })}
        describePoint={describePoint}
      />
      {measures.length > 1 ? (
        <Row justify="center">
          <Segmented
            label={t('recovery.trend.measure')}
            options={measures.map((option) => ({
              value: option.measure,
              label: t(`recovery.measures.${option.measure}.shortName`),
            }))}
            value={measure}
            onChange={setSelectedMeasure}
          />
        </Row>
      ) : null}
    </Card>
  );
}
