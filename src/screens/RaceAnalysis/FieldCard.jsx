import { useTranslation } from 'react-i18next';
import { ProgressBar } from '../../components/ProgressBar';
import { SectionCard } from '../../components/SectionCard';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatPlacing } from './analysisText';

/**
 * The rider's place among the category's finishers, or why it is unknown.
 *
 * @param {{ analysis: import('./analysisText').RaceAnalysis }} props
 */
export function FieldCard({ analysis: { race, fieldPercentile } }) {
  const { t } = useTranslation();
  const eyebrow = t('races.analysis.field.title');
  if (!race.placing) {
    return <SectionCard eyebrow={eyebrow} body={t('races.analysis.field.unavailable')} />;
  }

  const { category } = race.placing;
  const placing = formatPlacing(race.placing);
  const title = category ? t('races.analysis.field.answer', { placing, category }) : placing;
  if (fieldPercentile === null) {
    return <SectionCard eyebrow={eyebrow} title={title} body={t('races.analysis.field.alone')} />;
  }
  return (
    <SectionCard
      eyebrow={eyebrow}
      title={title}
      body={t('races.analysis.field.body', { pct: fieldPercentile })}
    >
      <Stack aria-hidden gap="xs">
        <ProgressBar share={fieldPercentile / 100} height={10} />
        <Row justify="space-between">
          <Text variant="axis" color="secondary">
            {t('races.analysis.field.last')}
          </Text>
          <Text variant="axis" color="secondary">
            {t('races.analysis.field.first')}
          </Text>
        </Row>
      </Stack>
    </SectionCard>
  );
}
