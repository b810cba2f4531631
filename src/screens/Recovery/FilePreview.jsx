import { RECOVERY_LIMITS } from '@peakward/training';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { List } from '../../components/ListRow';
import { SectionCard } from '../../components/SectionCard';
import { Row, Stack } from '../../components/Stack';
import { Stat, StatRow } from '../../components/Stat';
import { Text } from '../../components/Text';
import { formatDayRange, formatShortDate } from '../../format';
import { spacing, tabularFigures } from '../../theme';
import { formatValue } from './measureText';

const SHOWN_DAY_COUNT = 7;

/**
 * What a file holds and what saving it would add.
 *
 * @param {{ fileName: string, preview: import('../../api').Schemas['RecoveryPreview'] }} props
 */
export function FilePreview({ fileName, preview }) {
  const { t } = useTranslation();
  const { days, columns, newDayCount, completedDayCount } = preview;
  const omissions = ['expiredDayCount', 'implausibleValueCount']
    .filter((key) => preview[key] > 0)
    .map((key) =>
      t(`recovery.file.${key}`, {
        count: preview[key],
        dayCount: RECOVERY_LIMITS.retentionDayCount,
      }),
    );

  return (
    <>
      <Stack gap="xs">
        <Text role="heading" variant="title">
          {t('recovery.file.found', { count: days.length })}
        </Text>
        <Text color="secondary">
          {`${formatDayRange(days[0].date, days[days.length - 1].date)} · ${fileName}`}
        </Text>
      </Stack>
      <Card>
        <StatRow>
          <Stat label={t('recovery.file.newDays')} value={String(newDayCount)} />
          <Stat label={t('recovery.file.completedDays')} value={String(completedDayCount)} />
          <Stat
            label={t('recovery.file.knownDays')}
            value={String(days.length - newDayCount - completedDayCount)}
          />
        </StatRow>
        <Text variant="caption" color="secondary">
          {t('recovery.file.mergeNote')}
        </Text>
      </Card>
      {omissions.length > 0 ? (
        <Banner
          tone="caution"
          icon={Info}
          title={t('recovery.file.omitted')}
          body={omissions.join(' ')}
        />
      ) : null}
      <SectionCard eyebrow={t('recovery.file.latestDays')}>
        <DayTable days={days.slice(-SHOWN_DAY_COUNT).reverse()} columns={columns} />
      </SectionCard>
      <SectionCard eyebrow={t('recovery.file.columns')}>
        {columns.map(({ measure, name }) => (
          <Row key={measure} accessible gap="md" align="flex-start">
            <Text variant="label">{t(`recovery.measures.${measure}.name`)}</Text>
            <Text variant="caption" color="secondary" align="right" style={styles.cell}>
              {name}
            </Text>
          </Row>
        ))}
      </SectionCard>
    </>
  );
}

function DayTable({ days, columns }) {
  const { t } = useTranslation();
  return (
    <List>
      <TableRow
        variant="axis"
        color="secondary"
        heading={t('recovery.file.date')}
        cells={columns.map(({ measure }) => t(`recovery.measures.${measure}.column`))}
      />
      {days.map((day) => (
        <TableRow
          key={day.date}
          variant="label"
          heading={formatShortDate(day.date)}
          cells={columns.map(({ measure }) => formatValue(measure, day[measure]))}
        />
      ))}
    </List>
  );
}

function TableRow({ heading, cells, variant, color }) {
  return (
    <Row accessible gap="xs" align="flex-end" style={styles.row}>
      <Text variant={variant} color="secondary" style={styles.cell}>
        {heading}
      </Text>
      {cells.map((text, index) => (
        <Text key={index} variant={variant} color={color} align="right" style={styles.cell}>
          {text}
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  cell: { flex: 1, ...tabularFigures },
});
