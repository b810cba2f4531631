import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatNumber } from '../../format';
import { typography } from '../../theme';
import { countSurges, formatFieldStanding } from './analysisText';

/**
 * A race in three numbers. One that the data does not allow says so.
 *
 * @param {{ analysis: import('./analysisText').RaceAnalysis }} props
 */
export function RaceStats({ analysis }) {
  const { t } = useTranslation();
  const { surges, sprint } = analysis;
  const surgeKey = surges?.length > 0 ? 'surgeCount' : 'noSurges';
  const valueByKey = {
    surges: surges && t(`races.analysis.stats.${surgeKey}`, countSurges(surges)),
    sprint: sprint && formatNumber(sprint.best5sW),
    field: formatFieldStanding(analysis),
  };
  return (
    <Row gap="sm" align="flex-start" justify="space-between" wrap>
      {Object.entries(valueByKey).map(([key, value]) => (
        <Stack key={key} accessible>
          <Text variant="caption" color="secondary">
            {t(`races.analysis.stats.${key}`)}
          </Text>
          {value ? (
            <Text variant="headline">{value}</Text>
          ) : (
            <Text variant="strong" color="secondary" style={styles.missing}>
              {t('races.analysis.noValue')}
            </Text>
          )}
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ missing: { lineHeight: typography.headline.lineHeight } });
