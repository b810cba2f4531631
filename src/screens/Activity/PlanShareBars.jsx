import { useTranslation } from 'react-i18next';
import { ProgressBar } from '../../components/ProgressBar';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDuration, formatNumber } from '../../format';

/**
 * A ride's time and load, each as a share of what its session planned.
 *
 * @param {{ session: { durationS: number, plannedTss: number }, durationS: number, tss: number }} props
 */
export function PlanShareBars({ session, durationS, tss }) {
  const { t } = useTranslation();
  const rows = [
    { key: 'time', planned: session.durationS, ridden: durationS, format: formatDuration },
    { key: 'load', planned: session.plannedTss, ridden: tss, format: formatNumber },
  ];
  return rows.map(({ key, planned, ridden, format }) => (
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
  ));
}
