import { addDays, countDaysBetween } from '@peakward/training';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card';
import { LineChart } from '../../components/charts/LineChart';
import { SectionCard } from '../../components/SectionCard';
import { Stat, StatRow } from '../../components/Stat';
import { Text } from '../../components/Text';
import { formatFullDate, formatShortDate, formatSigned } from '../../format';
import { selectToday, selectUser } from '../../store';
import { useTheme } from '../../theme';

/**
 * The rider's FTP now, and each value that it has had.
 *
 * @param {{ entries: { date: string, ftpW: number }[] }} props Oldest first.
 */
export function FtpHistoryCard({ entries }) {
  const { t } = useTranslation();
  const { ftpW, weightKg } = useSelector(selectUser);
  if (!ftpW) {
    return (
      <SectionCard
        eyebrow={t('form.ftp')}
        title={t('progress.noFtpTitle')}
        body={t('progress.noFtpBody')}
      />
    );
  }

  const hasHistory = entries.length > 1;
  return (
    <Card>
      <StatRow>
        <Stat term="ftp" label={t('progress.ftpStat')} value={String(ftpW)} />
        {weightKg ? (
          <Stat label={t('progress.wattsPerKg')} value={(ftpW / weightKg).toFixed(2)} />
        ) : null}
        {hasHistory ? (
          <Stat
            label={t('progress.ftpChange', { day: formatShortDate(entries[0].date) })}
            value={formatSigned(ftpW - entries[0].ftpW)}
          />
        ) : null}
      </StatRow>
      {hasHistory ? (
        <FtpChart entries={entries} />
      ) : (
        <Text variant="caption" color="secondary">
          {t('progress.ftpHint')}
        </Text>
      )}
    </Card>
  );
}

function FtpChart({ entries }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const today = useSelector(selectToday);
  const [first] = entries;
  const latest = entries[entries.length - 1];

  const chart = useMemo(() => {
    // The line runs through today, so that a value set today has a visible step.
    const points = [...entries, { ...latest, date: addDays(today, 1) }].map(({ date, ftpW }) => ({
      x: countDaysBetween(first.date, date),
      y: ftpW,
    }));
    return {
      series: [{ points, color: colors.accent, width: 2.5, isStepped: true, hasArea: true }],
      xTicks: [
        { x: 0, label: formatShortDate(first.date) },
        { x: points[points.length - 1].x, label: t('today.title') },
      ],
    };
  }, [entries, first, latest, today, colors, t]);

  function describePoint(dayCount) {
    const { date, ftpW } =
      entries.find((entry) => entry.date === addDays(first.date, dayCount)) ?? latest;
    return t('progress.ftpReadout', { ftpW, day: formatFullDate(date) });
  }

  return (
    <LineChart
      chart={chart}
      plotHeight={80}
      summary={t('progress.ftpSummary', { from: first.ftpW, to: latest.ftpW })}
      legend={t('rides.channels.power.legend')}
      describePoint={describePoint}
    />
  );
}
