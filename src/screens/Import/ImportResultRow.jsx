import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { describeApiError } from '../../api';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { formatFullDate, formatLoad } from '../../format';
import { selectPlan } from '../../store';
import { spacing } from '../../theme';
import { IMPORT_LIMITS } from './importLimits';

const TONE_BY_OUTCOME = { imported: 'good', merged: 'accent', failed: 'caution' };

/**
 * What became of one file: the ride that it gave, or why it gave none.
 *
 * @param {{ result: import('../../api').Schemas['Import']['results'][number] }} props
 */
export function ImportResultRow({ result: { fileName, outcome, errorCode, activity } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The ride screen exists only after onboarding.
  const hasPlan = useSelector(selectPlan) !== null;
  const subtitle = activity
    ? [formatFullDate(activity.date), formatLoad(activity)].join(' · ')
    : t(`import.errors.${errorCode}`, {
        ...IMPORT_LIMITS,
        defaultValue: describeApiError({ code: errorCode, facts: {} }),
      });
  return (
    <Card isFlush style={styles.card}>
      <ListRow
        title={activity?.name || fileName}
        subtitle={subtitle}
        onPress={
          activity && hasPlan
            ? () => navigation.navigate('Activity', { activityId: activity.id })
            : undefined
        }
        accessory={
          <Badge tone={TONE_BY_OUTCOME[outcome]} label={t(`import.outcomes.${outcome}`)} />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: spacing.sm, paddingVertical: 0 } });
