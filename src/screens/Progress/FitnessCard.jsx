import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card';
import { LineChart } from '../../components/charts/LineChart';
import { Stat, StatRow } from '../../components/Stat';
import { formatDay, formatNumber, formatShortDate, formatSigned } from '../../format';
import { t } from '../../i18n';
import { selectTaper, selectToday } from '../../store';
import { useTheme } from '../../theme';
import { selectPeriodDays, downsampleDays } from './fitnessPeriods';

const PROJECTED_OPACITY = 0.4;
const PROJECTED_BAR_OPACITY = 0.6;
/** The part of the axis where "Today" does not collide with the labels at its ends. */
const TODAY_LABEL_SHARE = { min: 0.2, max: 0.68 };

const formatValues = ({ fitness, fatigue, form }) => ({
  fitness: formatNumber(fitness),
  fatigue: formatNumber(fatigue),
  form: formatSigned(form),
});

function buildChart({ days, today, taper, colors }) {
  const lastIndex = days.length - 1;
  const todayIndex = Math.max(
    0,
    days.findIndex(({ date }) => date === today),
  );
  const toPoints = (field) => days.map((day, x) => ({ x, y: day[field] }));
  const splitAtToday = (points) => [points.slice(0, todayIndex + 1), points.slice(todayIndex)];
  const [pastFitness, futureFitness] = splitAtToday(toPoints('fitness'));
  const [pastFatigue, futureFatigue] = splitAtToday(toPoints('fatigue'));
  const endsOnGoal = days[lastIndex].date === taper.days[taper.days.length - 1].date;
  const todayShare = todayIndex / lastIndex;

  return {
    markerX: todayIndex,
    flagX: endsOnGoal ? lastIndex : undefined,
    series: [
      { points: pastFatigue, color: colors.caution, width: 1.2 },
      { points: futureFatigue, color: colors.caution, width: 1.2, opacity: PROJECTED_OPACITY },
      { points: pastFitness, color: colors.accent, width: 2.5, hasArea: true },
      { points: futureFitness, color: colors.accent, width: 2.5, isDashed: true },
    ],
    bars: splitAtToday(toPoints('form')).flatMap((points, partIndex) => {
      const opacity = partIndex === 0 ? 1 : PROJECTED_BAR_OPACITY;
      return [
        { points: points.filter(({ y }) => y >= 0), color: colors.good, opacity },
        { points: points.filter(({ y }) => y < 0), color: colors.muted, opacity },
      ];
    }),
    xTicks: [
      { x: 0, label: todayIndex === 0 ? t('today.title') : formatShortDate(days[0].date) },
      ...(todayShare > TODAY_LABEL_SHARE.min && todayShare < TODAY_LABEL_SHARE.max
        ? [{ x: todayIndex, label: t('today.title') }]
        : []),
      {
        x: lastIndex,
        label: endsOnGoal
          ? t('progress.raceDay', { form: formatSigned(taper.raceDayForm) })
          : formatShortDate(days[lastIndex].date),
      },
    ],
  };
}

/**
 * Fitness and fatigue as lines and form as bars, ridden up to today and projected beyond.
 *
 * @param {{ period: string, planDays: object[], pastDays?: object[] }} props
 */
export function FitnessCard({ period, planDays, pastDays }) {
  const { colors } = useTheme();
  const today = useSelector(selectToday);
  const taper = useSelector(selectTaper);
  const days = useMemo(
    () =>
      downsampleDays(
        selectPeriodDays(period, { pastDays: pastDays ?? [], planDays, today }),
        today,
      ),
    [period, pastDays, planDays, today],
  );
  const chart = useMemo(
    () => buildChart({ days, today, taper, colors }),
    [days, today, taper, colors],
  );
  const values = formatValues(days[chart.markerX]);

  return (
    <Card>
      <StatRow>
        <Stat
          term="fitness"
          dotColor="accent"
          label={t('glossary.fitness.title')}
          value={values.fitness}
        />
        <Stat
          term="fatigue"
          dotColor="caution"
          label={t('glossary.fatigue.title')}
          value={values.fatigue}
        />
        <Stat term="form" dotColor="good" label={t('glossary.form.title')} value={values.form} />
      </StatRow>
      <LineChart
        chart={chart}
        summary={t('progress.chartSummary', {
          ...values,
          endFitness: formatNumber(days[days.length - 1].fitness),
        })}
        legend={t('progress.legend')}
        describePoint={(index) =>
          t('progress.readout', { day: formatDay(days[index].date), ...formatValues(days[index]) })
        }
      />
    </Card>
  );
}
