import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row, Stack } from '../../components/Stack';
import { Stat } from '../../components/Stat';
import { Text } from '../../components/Text';
import { createStylesHook, radii, spacing } from '../../theme';
import { formatMessageFacts } from './formatMessageFacts';

/**
 * A power record, over a bar that shows the previous best in grey and the gain in green.
 *
 * @param {object} props
 * @param {{ effortS: number, powerW: number, previousPowerW: number }} props.record
 * @param {import('../../coach/facts').Rider} props.rider
 */
export function PowerRecord({ record, rider }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const values = formatMessageFacts(record, rider);
  return (
    <Stack gap="sm" style={styles.panel}>
      <Row justify="space-between" align="flex-end" gap="sm" wrap>
        <Stat label={t('coachFeed.activity.best', values)} value={values.powerW} />
        <Text variant="label" color="secondary">
          {t('coachFeed.activity.previousBest', values)}
        </Text>
      </Row>
      <View style={styles.bar}>
        <View style={[styles.previous, { flex: record.previousPowerW }]} />
        <View style={[styles.gain, { flex: record.powerW - record.previousPowerW }]} />
      </View>
    </Stack>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: { padding: spacing.md, borderRadius: radii.row, backgroundColor: colors.inset },
  bar: { flexDirection: 'row', gap: 2, height: 10, borderRadius: 5, overflow: 'hidden' },
  previous: { backgroundColor: colors.secondary, opacity: 0.35 },
  gain: { minWidth: 6, backgroundColor: colors.good },
}));
