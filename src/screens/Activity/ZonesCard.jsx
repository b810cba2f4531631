import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ProgressBar } from '../../components/ProgressBar';
import { SectionCard } from '../../components/SectionCard';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatClock } from '../../format';
import { useTheme } from '../../theme';

/**
 * Time in each power or heart-rate zone.
 *
 * @param {{ basis: 'power' | 'heartRate', durationsS: number[] }} props
 */
export function ZonesCard({ basis, durationsS }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const maxDurationS = Math.max(...durationsS);
  const totalS = durationsS.reduce((sum, durationS) => sum + durationS, 0);
  const title = t('rides.zoneSummary', {
    pct: Math.round((maxDurationS / totalS) * 100),
    zone: durationsS.indexOf(maxDurationS) + 1,
  });

  return (
    <SectionCard eyebrow={t(`rides.zoneTitles.${basis}`)} title={title}>
      {durationsS.map((durationS, index) => (
        <Row key={index} accessible gap="sm">
          <Text variant="caption" style={styles.name}>
            {t(`rides.zones.${index + 1}`)}
          </Text>
          <Stack fill>
            <ProgressBar share={durationS / maxDurationS} tint={colors.zones[index]} height={12} />
          </Stack>
          <Text variant="label" align="right" style={styles.time}>
            {formatClock(durationS)}
          </Text>
        </Row>
      ))}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  name: { width: '38%' },
  time: { minWidth: 52, fontVariant: ['tabular-nums'] },
});
