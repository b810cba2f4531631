import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { LineChart } from '../../components/charts/LineChart';
import { SectionCard } from '../../components/SectionCard';
import { formatDuration, formatShortDate } from '../../format';
import { useTheme } from '../../theme';

const TICK_DURATIONS_S = [5, 60, 300, 3600];
const HEADLINE_DURATION_S = 1200;

const toPoints = (curve) => curve.map(({ durationS, powerW }) => ({ x: durationS, y: powerW }));
const findEffort = (curve, durationS) => curve.find((effort) => effort.durationS === durationS);

/**
 * The best power for each duration, in the last 90 days and ever.
 *
 * @param {{ recentCurve: object[], allTimeCurve: object[] }} props
 */
export function PowerCurveCard({ recentCurve, allTimeCurve }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const chart = useMemo(
    () => ({
      isLogX: true,
      startsAtZero: true,
      series: [
        { points: toPoints(allTimeCurve), color: colors.muted, width: 1.5 },
        { points: toPoints(recentCurve), color: colors.accent, width: 2.5, hasArea: true },
      ],
      xTicks: TICK_DURATIONS_S.filter((durationS) => findEffort(allTimeCurve, durationS)).map(
        (x) => ({ x, label: formatDuration(x) }),
      ),
    }),
    [recentCurve, allTimeCurve, colors],
  );
  if (allTimeCurve.length === 0) {
    return (
      <SectionCard
        eyebrow={t('progress.curve')}
        title={t('progress.noCurveTitle')}
        body={t('progress.noCurveBody')}
      />
    );
  }

  function describeEffort(durationS) {
    const effort = findEffort(recentCurve, durationS) ?? findEffort(allTimeCurve, durationS);
    return t('progress.effort', {
      powerW: Math.round(effort.powerW),
      duration: formatDuration(durationS),
      day: formatShortDate(effort.date),
    });
  }

  const describePoint = (durationS) =>
    t('progress.curveReadout', {
      effort: describeEffort(durationS),
      bestW: Math.round(findEffort(allTimeCurve, durationS).powerW),
    });
  const title = describeEffort(
    Math.min(HEADLINE_DURATION_S, allTimeCurve[allTimeCurve.length - 1].durationS),
  );
  return (
    <SectionCard
      eyebrow={t('progress.curve')}
      title={title}
      body={recentCurve.length === 0 ? t('progress.noRecentCurve') : undefined}
    >
      <LineChart
        chart={chart}
        summary={`${t('progress.curve')}: ${title}`}
        legend={t('progress.curveLegend')}
        describePoint={describePoint}
      />
    </SectionCard>
  );
}
