import { useTranslation } from 'react-i18next';
import { getSessionTitle } from '../../coach';
import { ProgressBar } from '../../components/ProgressBar';
import { SectionCard } from '../../components/SectionCard';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDuration, formatNumber } from '../../format';

/**
 * What was planned against what was ridden.
 *
 * @param {{ session: import('@peakward/training').Session, activity: import('@peakward/training').Activity }} props
 */
export function ComparisonCard({ session, activity }) {
  const { t } = useTranslation();
  const rows = [
    { key: 'time', planned: session.durationS, ridden: activity.durationS, format: formatDuration },
    { key: 'load', planned: session.plannedTss, ridden: activity.tss, format: formatNumber },
  ];
  return (
    <SectionCard
      eyebrow={t('rides.planned', { title: getSessionTitle(session) })}
      title={t('rides.plannedShare', {
        pct: Math.round((activity.tss / session.plannedTss) * 100),
      })}
    >
      {rows.map(({ key, planned, ridden, format }) => (
        <Stack key={key} accessible gap="xs">
          <Row justify="space-between" wrap>
            <Text variant="caption" color="secondary">
              {t(`rides.comparison.${key}`)}
            </Text>
            <Text variant="label">
              {t('rides.riddenOfPlanned', { ridden: format(ridden), planned: format(planned) })}
            </Text>
          </Row>
          <ProgressBar share={Math.min(1, ridden / planned)} />
        </Stack>
      ))}
    </SectionCard>
  );
}
