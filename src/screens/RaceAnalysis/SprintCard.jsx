import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { LineChart } from '../../components/charts/LineChart';
import { SectionCard } from '../../components/SectionCard';
import { useTheme } from '../../theme';

/**
 * The power of a race's last minute.
 *
 * @param {{ sprint: NonNullable<import('./analysisText').RaceAnalysis['sprint']>, hasResult: boolean }} props
 *   Without a result, the finish line is unknown.
 */
export function SprintCard({ sprint, hasResult }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { powerW, best5sW, best15sW } = sprint;
  const title = t('races.analysis.sprint.answer', { best5sW, best15sW });

  const chart = useMemo(() => {
    const createTick = (x) => ({
      x,
      label: t('races.analysis.sprint.toGo', { value: powerW.length - x }),
    });
    return {
      startsAtZero: true,
      series: [{ points: powerW.map((y, x) => ({ x, y })), color: colors.accent, hasArea: true }],
      xTicks: [
        createTick(0),
        createTick(powerW.length / 2),
        { x: powerW.length - 1, label: t('races.analysis.sprint.finish') },
      ],
    };
  }, [powerW, colors, t]);

  function describePoint(index) {
    const remainingText = t('races.analysis.sprint.toGo', { value: powerW.length - index });
    return `${remainingText} · ${t('common.watts', { value: Math.round(powerW[index]) })}`;
  }

  return (
    <SectionCard
      eyebrow={t('races.analysis.sprint.title')}
      title={title}
      body={t(hasResult ? 'races.analysis.sprint.body' : 'races.analysis.sprint.bodyWithoutResult')}
    >
      <LineChart
        chart={chart}
        plotHeight={90}
        summary={`${t('races.analysis.sprint.title')}: ${title}`}
        legend={t('races.analysis.sprint.legend')}
        describePoint={describePoint}
      />
    </SectionCard>
  );
}
