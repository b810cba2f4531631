import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { LineChart } from '../../components/charts/LineChart';
import { SectionCard } from '../../components/SectionCard';
import { formatClock } from '../../format';
import { useTheme } from '../../theme';

const CHANNELS = {
  power: { field: 'powerW', color: 'accent', unitKey: 'common.watts', startsAtZero: true },
  heartRate: { field: 'heartRateBpm', color: 'danger', unitKey: 'common.bpm', startsAtZero: false },
};

/**
 * Power or heart rate over the time of a ride.
 *
 * @param {{ channel: keyof typeof CHANNELS, series: object, average: number, max: number }} props
 */
export function ChannelChart({ channel, series, average, max }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { field, color, unitKey, startsAtZero } = CHANNELS[channel];
  const { [field]: values, stepS } = series;
  const formatValue = (value) =>
    value === null ? t('rides.noReading') : t(unitKey, { value: Math.round(value) });
  const title = t('rides.channelSummary', { average: formatValue(average), max: formatValue(max) });

  const chart = useMemo(() => {
    const lastIndex = values.length - 1;
    return {
      startsAtZero,
      series: [
        {
          points: values.map((y, x) => ({ x, y })),
          color: colors[color],
          width: 1.5,
          hasArea: true,
        },
      ],
      xTicks: [
        { x: 0, label: t('charts.start') },
        { x: lastIndex / 2, label: formatClock((values.length * stepS) / 2) },
        { x: lastIndex, label: formatClock(values.length * stepS) },
      ],
    };
  }, [values, stepS, startsAtZero, colors, color, t]);

  return (
    <SectionCard eyebrow={t(`rides.channels.${channel}.title`)} title={title}>
      <LineChart
        chart={chart}
        plotHeight={110}
        summary={`${t(`rides.channels.${channel}.title`)}: ${title}`}
        legend={t(stepS > 1 ? 'rides.averagedLegend' : 'rides.legend', {
          unit: t(`rides.channels.${channel}.legend`),
          stepS: Math.round(stepS),
        })}
        describePoint={(index) => `${formatClock(index * stepS)} · ${formatValue(values[index])}`}
      />
    </SectionCard>
  );
}
