import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';

/**
 * One step of a finished session against its target.
 *
 * @param {{
 *   name: string, tint: string, target: string, average: string | null, result: string | null,
 *   isOnTarget: boolean
 * }} props
 */
export function StepResultRow({ name, tint, target, average, result, isOnTarget }) {
  const { t } = useTranslation();
  return (
    <Row accessible gap="md" style={styles.row}>
      <View style={[styles.bar, { backgroundColor: tint }]} />
      <Stack fill>
        <Text variant="strong">{name}</Text>
        <Text variant="caption" color="secondary">
          {target}
        </Text>
      </Stack>
      <Stack>
        <Text variant="rowTitle" align="right">
          {average ?? t('indoor.noValue')}
        </Text>
        {result ? (
          <Text variant="label" align="right" color={isOnTarget ? 'good' : 'caution'}>
            {result}
          </Text>
        ) : null}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  bar: { width: 4, alignSelf: 'stretch', borderRadius: 2 },
});
